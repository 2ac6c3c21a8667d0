import { expect, test } from "vitest";
import { routes } from "@shared/contract";
import { serverForFile } from "../../support/file-server";

const server = await serverForFile();

test("an accept that waits for the request until after the close is refused", async () => {
  const [vendor, operator] = await Promise.all([server.vendor(), server.operator()]);
  const request = await server.post(vendor);
  const bid = await server.bid(operator, request);

  const holder = await server.context.database.engine.pool.connect();
  await holder.query("begin");
  await holder.query("select from requests where id = $1 for no key update", [request.id]);
  const answer = vendor.call(routes.acceptBid, { params: { id: bid.id }, body: { version: bid.version } });
  await expect
    .poll(
      () =>
        server.sql(
          "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'",
        ),
      { timeout: 30_000 },
    )
    .not.toEqual([]);
  server.clock.set(request.bidding_closes_at);
  await holder.query("commit");
  holder.release();

  expect((await answer).error).toMatchObject({
    code: "request_not_open",
    message: expect.stringContaining("expired"),
  });
});

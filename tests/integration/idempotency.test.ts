import { expect, test, vi } from "vitest";
import { routes } from "@shared/contract";
import { DAY } from "@shared/rules/time";
import { purgeOldData } from "../../server/services/schedule";
import { lookUpKey, writeOnce } from "../../server/services/work";
import { serverForFile } from "../support/file-server";

const server = await serverForFile();

test("ten simultaneous calls with one key have one effect and one answer", async () => {
  const [vendor, operator] = await Promise.all([server.vendor(), server.operator()]);
  const tenTimes = async <T>(call: () => Promise<T>) => Promise.all(Array.from({ length: 10 }, call));
  const body = server.requestBody();
  const posts = await tenTimes(() => vendor.ok(routes.postRequest, { body, key: "post" }));
  expect(new Set(posts.map(({ id }) => id)).size).toBe(1);
  expect((await vendor.ok(routes.listRequests)).items).toHaveLength(1);

  const { id } = await server.bid(operator, posts[0]!);
  const [awarded] = await tenTimes(() =>
    vendor.ok(routes.acceptBid, { params: { id }, body: { version: 1 }, key: "accept" }),
  );
  const wrong = {
    params: { id: awarded!.id },
    body: { step: "picked_up", code: awarded!.delivery_code },
    key: "wrong",
  };
  const refusals = await tenTimes(() => operator.call(routes.move, wrong));
  expect(new Set(refusals.map(({ error }) => error?.attempts_left))).toEqual(new Set([4]));
  expect((await server.detail(operator, awarded!)).handover?.pickup.attempts_left).toBe(4);
});

test("a key is looked up before any rule, for at least a week, and belongs to its user and its call", async () => {
  const [vendor, other] = await Promise.all([server.vendor(), server.vendor()]);
  const call = { body: server.requestBody(), key: "one" };
  const first = await vendor.ok(routes.postRequest, call);
  expect((await other.ok(routes.postRequest, call)).id).not.toBe(first.id);
  server.clock.advance(8 * DAY);
  await purgeOldData(server.context);
  expect(await vendor.call(routes.postRequest, call)).toMatchObject({
    status: 201,
    body: { id: first.id, status: "expired" },
  });
  expect(
    (await vendor.call(routes.postRequest, { body: server.requestBody(), key: "one" })).error?.code,
  ).toBe("idempotency_key_reused");
});

test("a refusal is replayed as it was, and no outcome holds a secret", async () => {
  const { operator, request } = await server.job();
  const early = { params: { id: request.id }, body: { step: "in_transit" }, key: "early" };
  const refusal = await operator.call(routes.move, early);
  await server.drive(operator, request, "picked_up");
  expect((await operator.call(routes.move, early)).text).toBe(refusal.text);
  const stored = JSON.stringify(await server.sql("select ids, error from write_outcomes"));
  expect(stored).not.toMatch(/\+44|\/pass\/|"\d{4}"/);
});

test("a retry is answered from its key, before any rule runs", async () => {
  const { id } = await server.vendor();
  const write = vi.fn(async () => ["made"]);
  for (let sent = 0; sent < 2; sent++) {
    const attempt = { ...(await lookUpKey(server.context, id, "once")), fingerprint: "the same call" };
    expect(await writeOnce(server.context, attempt, write)).toEqual(["made"]);
  }
  expect(write).toHaveBeenCalledOnce();
});

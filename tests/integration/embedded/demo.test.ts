import { afterAll, expect, test, vi } from "vitest";
import { routes } from "@shared/contract";
import { MINUTE } from "@shared/rules/time";
import { startDemo } from "../../../server/demo";
import { checkLogs } from "../../../server/storage/log-check";
import { apiAt } from "../../support/api";
import { serverForFile } from "../../support/file-server";

const server = await serverForFile();
const failures: unknown[] = [];
const demo = await startDemo(server.context, (error) => failures.push(error));
afterAll(() => demo.stop());

async function signInAs(role: string) {
  const printed = (label: string) => new RegExp(`^ +${label} +(.+)$`, "m").exec(demo.greeting)?.[1];
  const body = { email: printed(role), password: printed("Password") };
  return apiAt(server.url, (await server.anonymous.ok(routes.signIn, { body })).token);
}

test.each(["Vendor", "Operator"])("the printed %s has 90 days of history", async (role) => {
  const metrics = await (await signInAs(role)).ok(routes.metrics, { query: { days: 90 } });
  expect(metrics.jobs_delivered).toBeGreaterThan(30);
  expect(metrics.weeks.filter(({ jobs }) => jobs > 0).length).toBeGreaterThan(10);
});

test("simulated couriers bid on a new request and deliver it, leaving sound logs", async () => {
  const vendor = await signInAs("Vendor");
  const params = { id: (await server.post(vendor)).id };
  const hurry = <T>(check: () => Promise<T>) =>
    vi.waitFor(
      () => {
        server.clock.advance(MINUTE / 20);
        return check();
      },
      { timeout: MINUTE, interval: 200 },
    );

  const { items } = await hurry(async () => {
    const bids = await vendor.ok(routes.listRequestBids, { params });
    expect(bids.items).toHaveLength(3);
    return bids;
  });
  await server.accept(vendor, items[0]!);
  await hurry(async () => expect((await server.detail(vendor, params)).status).toBe("delivered"));

  expect((await checkLogs(server.context.database.db, () => {})).faults).toEqual([]);
  expect(failures).toEqual([]);
});

import { describe, expect, test } from "vitest";
import { routes } from "@shared/contract";
import { HOUR, MINUTE } from "@shared/rules/time";
import { sweepDeadlines } from "../../server/services/schedule";
import { serverForFile } from "../support/file-server";
import type { User } from "../support/world";

const server = await serverForFile({ frozenAt: "2031-03-17T09:00:00Z" });

async function openRequest(fields = {}) {
  const [vendor, operator] = await Promise.all([server.vendor(), server.operator()]);
  const request = await server.post(vendor, fields);
  return { vendor, operator, request, params: { id: request.id } };
}
const tryBid = (operator: User, { id }: { id: string }, fields = {}) =>
  operator.call(routes.placeBid, { params: { id }, body: server.bidBody(fields) });
const tryAccept = (vendor: User, { id, version }: { id: string; version: number }) =>
  vendor.call(routes.acceptBid, { params: { id }, body: { version } });
const alertsOf = async (user: User) => (await user.ok(routes.listAlerts)).items.map(({ kind }) => kind);

describe("a bid", () => {
  test("is one for each Operator, until it is withdrawn", async () => {
    const { operator, request } = await openRequest();
    const first = await server.bid(operator, request);
    expect((await tryBid(operator, request)).error).toMatchObject({ code: "bid_exists", bid_id: first.id });
    await operator.ok(routes.withdrawBid, { params: { id: first.id } });
    const second = await server.bid(operator, request, { amount: 17 });
    expect((await server.detail(operator, request)).my_bid?.id).toBe(second.id);
  });

  test("is checked on both sides of each bound", async () => {
    const { operator, request } = await openRequest();
    const faults = async (fields: object) =>
      Object.keys((await tryBid(operator, request, fields)).error?.fields ?? {});
    for (const amount of [0, -1, 10_000_000.01, 12.345, "12"])
      expect(await faults({ amount })).toEqual(["amount"]);
    expect(await faults({ pickup_eta: server.fromNow(-1) })).toEqual(["pickup_eta"]);
    expect(await faults({ delivery_eta: server.fromNow(HOUR) })).toEqual(["delivery_eta"]);
    const widest = {
      amount: 10_000_000,
      pickup_eta: server.fromNow(0),
      delivery_eta: server.fromNow(99 * HOUR),
    };
    expect(await tryBid(operator, request, widest)).toMatchObject({ status: 201, body: widest });
  });

  test("keeps what an edit leaves out, and its version if the edit changes nothing", async () => {
    const { operator, request } = await openRequest();
    const params = { id: (await server.bid(operator, request, { note: "Ring first" })).id };
    const edit = () => operator.ok(routes.editBid, { params, body: { amount: 20 } });
    expect(await edit()).toMatchObject({ amount: 20, note: "Ring first", version: 2 });
    expect(await edit()).toMatchObject({ version: 2 });
  });

  test("names the version of the request that it priced", async () => {
    const { vendor, operator, request, params } = await openRequest();
    const edited = await vendor.ok(routes.editRequest, { params, body: { version: 1, size: "XL" } });
    expect((await tryBid(operator, request)).error?.code).toBe("request_changed");
    const bid = await server.bid(operator, edited);
    const edit = () => vendor.call(routes.editRequest, { params, body: { version: 2, size: "S" } });
    expect((await edit()).error?.code).toBe("request_has_bids");
    await operator.ok(routes.withdrawBid, { params: { id: bid.id } });
    expect((await edit()).body.version).toBe(3);
  });

  test("is hidden from rivals, who cannot touch it, as other Vendors cannot", async () => {
    const { operator, request, params } = await openRequest();
    const [rival, otherVendor] = await Promise.all([server.operator(), server.vendor()]);
    const bid = await server.bid(operator, request);
    expect((await rival.ok(routes.listRequestBids, { params })).items).toEqual([]);
    expect(await server.detail(rival, request)).not.toHaveProperty("lowest_bid");
    expect((await rival.call(routes.withdrawBid, { params: { id: bid.id } })).status).toBe(404);
    expect((await rival.call(routes.editBid, { params: { id: bid.id }, body: { amount: 99 } })).status).toBe(
      404,
    );
    expect((await tryAccept(otherVendor, bid)).status).toBe(404);
    expect((await tryAccept(operator, bid)).status).toBe(403);
  });
});

describe("the award", () => {
  test("is at the terms that the Vendor saw, or not at all", async () => {
    const { vendor, operator, request } = await openRequest();
    const seen = await server.bid(operator, request);
    const raised = await operator.ok(routes.editBid, { params: { id: seen.id }, body: { amount: 40 } });
    expect((await tryAccept(vendor, seen)).error?.code).toBe("bid_changed");
    expect((await server.detail(vendor, request)).status).toBe("open");
    expect((await server.accept(vendor, raised)).agreed_amount).toBe(40);
    expect(
      (await operator.call(routes.editBid, { params: { id: seen.id }, body: { amount: 50 } })).status,
    ).toBe(409);
  });

  test("of a withdrawn bid is refused in the specification's words", async () => {
    const { vendor, operator, request } = await openRequest();
    const bid = await server.bid(operator, request);
    await operator.ok(routes.withdrawBid, { params: { id: bid.id } });
    expect((await tryAccept(vendor, bid)).error).toEqual({
      code: "bid_unavailable",
      message: "This bid is no longer available",
    });
  });

  test("stops at five active jobs, as do bidding and editing, until one ends", async () => {
    const { vendor, operator, request, params } = await openRequest();
    const surplus = await server.bid(operator, request);
    const jobs = [];
    for (let count = 0; count < 5; count++) jobs.push(await server.job("awarded", { vendor, operator }));

    expect((await tryAccept(vendor, surplus)).error?.code).toBe("at_capacity");
    expect((await tryBid(operator, await server.post(vendor))).error?.code).toBe("at_capacity");
    expect(
      (await operator.call(routes.editBid, { params: { id: surplus.id }, body: { amount: 9 } })).error?.code,
    ).toBe("at_capacity");
    expect((await vendor.ok(routes.listRequestBids, { params })).items).toMatchObject([
      { status: "pending", operator: { at_capacity: true } },
    ]);
    await server.move(operator, jobs[0]!.request, { step: "failed", reason: "Van broke down" });
    expect((await tryAccept(vendor, surplus)).status).toBe(200);
  });

  test("leaves a loser a summary that never moves on, and other Operators nothing", async () => {
    const { vendor, operator, request, params } = await openRequest();
    const [loser, passerBy] = await Promise.all([server.operator(), server.operator()]);
    await server.bid(loser, request, { amount: 30 });
    await server.drive(
      operator,
      await server.accept(vendor, await server.bid(operator, request)),
      "delivered",
    );

    const summary = {
      id: request.id,
      reference: request.reference,
      status: "awarded",
      size: "M",
      pickup_area: "Leeds",
      dropoff_area: "Bradford",
      currency: "GBP",
    };
    expect(await server.detail(loser, request)).toEqual({
      ...summary,
      my_bid: expect.objectContaining({ amount: 30, status: "rejected" }),
    });
    expect((await loser.ok(routes.listOwnBids)).items[0]?.request).toEqual(summary);
    expect(await loser.ok(routes.countOwnBids)).toEqual({ pending: 0, accepted: 0, rejected: 1 });
    expect((await loser.call(routes.listEvents, { params })).status).toBe(404);
    expect((await passerBy.call(routes.getRequest, { params })).status).toBe(404);
  });
});

describe("expiry", () => {
  test("holds from the closing instant and is logged once, at that instant, by nobody", async () => {
    const closes = server.fromNow(30 * MINUTE);
    const { vendor, operator, request, params } = await openRequest({ bidding_closes_at: closes });
    const late = await server.operator();
    server.clock.advance(30 * MINUTE - 1);
    const bid = await server.bid(operator, request);
    server.clock.advance(1);

    expect((await tryAccept(vendor, bid)).error).toMatchObject({
      code: "request_not_open",
      message: expect.stringMatching(/expired/),
    });
    expect((await tryBid(late, request)).error?.code).toBe("request_not_open");
    expect((await vendor.call(routes.cancelRequest, { params })).status).toBe(409);
    expect(
      (await late.ok(routes.marketplace, { query: { limit: 100 } })).items.map(({ id }) => id),
    ).not.toContain(request.id);
    server.clock.advance(MINUTE);
    const [listed, own] = await Promise.all([
      vendor.ok(routes.listRequests),
      operator.ok(routes.listOwnBids),
      sweepDeadlines(server.context),
    ]);
    expect(listed).toMatchObject({ items: [{ status: "expired" }], counts: { open: 0 } });
    expect(own.items).toMatchObject([{ status: "rejected", request: { status: "expired" } }]);
    expect(await server.detail(late, request)).toEqual({ id: request.id, status: "expired" });
    expect(await server.events(vendor, request)).toMatchObject([
      { kind: "created" },
      { kind: "expired", actor_id: null, at: closes },
    ]);
  });

  test("is stored by the schedule with nobody looking, after one reminder", async () => {
    const { vendor, request } = await openRequest();
    for (const [wait, alerts] of [
      [50 * MINUTE - 1, []],
      [1, ["closing_soon"]],
      [MINUTE, ["closing_soon"]],
    ] as const) {
      server.clock.advance(wait);
      await sweepDeadlines(server.context);
      await expect.poll(() => alertsOf(vendor)).toEqual(alerts);
    }
    server.clock.advance(9 * MINUTE);
    await expect
      .poll(() => server.sql("select status from requests where id = $1", [request.id]), { timeout: 30_000 })
      .toEqual([{ status: "expired" }]);
  });
});

describe("cancelling", () => {
  test("an open request rejects its bids", async () => {
    const { vendor, operator, request, params } = await openRequest();
    await server.bid(operator, request);
    expect((await vendor.ok(routes.cancelRequest, { params })).status).toBe("cancelled");
    expect((await server.detail(operator, request)).my_bid?.status).toBe("rejected");
    expect(await alertsOf(operator)).toEqual(["bid_lost"]);
  });

  test("after the award needs a reason, which the Operator is told, and the bid stays accepted", async () => {
    const { vendor, operator, request } = await server.job();
    const cancel = (reason: string) =>
      vendor.call(routes.cancelRequest, { params: { id: request.id }, body: { reason } });
    expect((await cancel("  ")).error?.fields).toHaveProperty("reason");
    expect((await cancel("Shop flooded")).body).toMatchObject({
      cancel_reason: "Shop flooded",
      awarded_bid: { status: "accepted" },
    });
    expect((await operator.ok(routes.listAlerts)).items[0]).toMatchObject({
      kind: "cancelled",
      body: expect.stringContaining("Shop flooded"),
    });
  });

  test.each(["picked_up", "in_transit", "delivered", "failed", "cancelled"] as const)(
    "is refused once %s",
    async (status) => {
      const { vendor, request } = await server.job(status);
      const answer = await vendor.call(routes.cancelRequest, {
        params: { id: request.id },
        body: { reason: "Too late" },
      });
      expect(answer.error?.code).toBe("illegal_move");
    },
  );
});

import { expect, test } from "vitest";
import { routes } from "@shared/contract";
import { serverForFile } from "../support/file-server";
import { openSocket } from "../support/socket";
import { LEEDS } from "../support/world";

const server = await serverForFile();

test("a request goes from posting to delivery against both codes", async () => {
  const [vendor, winner, loser] = await Promise.all([server.vendor(), server.operator(), server.operator()]);
  const posted = await server.post(vendor);
  const params = { id: posted.id };
  expect(posted).toMatchObject({
    status: "open",
    pickup_area: "Leeds",
    dropoff_area: "Bradford",
    currency: "GBP",
  });
  expect(posted.reference).toMatch(/^\w{3}-\w{3}$/);
  expect((await winner.ok(routes.marketplace)).items.map(({ id }) => id)).toEqual([posted.id]);

  const socket = await openSocket(server.url, vendor.token);
  await socket.subscribe(posted.id);
  await server.bid(loser, posted, { amount: 21 });
  const best = await server.bid(winner, posted, { amount: 18.5 });
  expect(await socket.next("bid")).toEqual({ type: "bid", request_id: posted.id });
  expect((await vendor.ok(routes.listRequestBids, { params })).items.map(({ amount }) => amount)).toEqual([
    18.5, 21,
  ]);
  expect(await vendor.ok(routes.listRequests)).toMatchObject({
    items: [{ bid_count: 2, lowest_bid: 18.5 }],
    counts: { open: 1, active: 0 },
  });

  const awarded = await server.accept(vendor, best);
  expect(awarded).toMatchObject({ status: "awarded", agreed_amount: 18.5, operator_id: winner.id });
  expect((await loser.ok(routes.listOwnBids)).items).toMatchObject([{ status: "rejected" }]);
  expect((await loser.ok(routes.listAlerts)).items).toMatchObject([{ kind: "bid_lost" }]);
  expect(await (await fetch(awarded.delivery_pass_url!)).text()).toContain(`>${awarded.delivery_code}<`);

  await winner.ok(routes.move, { params, body: { step: "arrived" } });
  await server.drive(winner, awarded, "in_transit");
  await winner.ok(routes.postPings, { body: { pings: [{ ...LEEDS, recorded_at: server.fromNow(0) }] } });
  expect(await socket.next("ping")).toMatchObject(LEEDS);
  expect(await vendor.ok(routes.getLocation, { params })).toMatchObject({ ping: LEEDS, ping_count: 1 });
  await server.drive(winner, await server.detail(vendor, posted), "delivered");
  await vendor.ok(routes.rate, { params, body: { stars: 4 } });

  const delivered = await server.detail(vendor, posted);
  expect(delivered).toMatchObject({
    status: "delivered",
    ratings: [{ stars: 4 }],
    operator: { completed_jobs: 1, rating_avg: 4 },
  });
  expect((await vendor.call(routes.getPhoto, { params: { path: delivered.proof_photo_path! } })).status).toBe(
    200,
  );
  expect((await server.events(winner, posted)).map(({ kind }) => kind)).toEqual([
    "created",
    "awarded",
    "arrived",
    "picked_up",
    "in_transit",
    "delivered",
  ]);
  socket.close();
});

test("/openapi.json describes every route", async () => {
  const { paths } = await server.anonymous.ok(routes.openApi);
  const described = Object.values(paths as object).flatMap((methods) =>
    Object.values<{ operationId: string }>(methods),
  );
  expect(described.map(({ operationId }) => operationId).sort()).toEqual(Object.keys(routes).sort());
});

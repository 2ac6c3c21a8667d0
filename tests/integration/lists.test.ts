import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { routes } from "@shared/contract";
import type { Page } from "@shared/contract/common";
import { metresBetween, pinOf } from "@shared/rules/distance";
import { SIZES } from "@shared/rules/request";
import { serverForFile } from "../support/file-server";

const server = await serverForFile();

async function readAll<Item>(
  read: (cursor?: string) => Promise<Page<Item>>,
  between = async (): Promise<unknown> => undefined,
) {
  const items: Item[] = [];
  for (let page = await read(); ; page = await read(page.next_cursor)) {
    items.push(...page.items);
    if (!page.next_cursor) return items;
    await between();
  }
}

describe("the marketplace", () => {
  test("pages through exactly what a plain search finds, nearest first, across the date line and among ties", async () => {
    const [vendor, operator] = await Promise.all([server.vendor(), server.operator()]);
    const spot = fc.record({
      lat: fc.integer({ min: -8, max: 8 }),
      lng: fc.integer({ min: -3, max: 3 }),
      size: fc.constantFrom(...SIZES),
    });
    const requests = fc.sample(spot, { seed: 7, numRuns: 150 }).map(({ lat, lng, size }) =>
      server.requestBody({
        size,
        pickup_lat: -16.8 + lat / 20,
        pickup_lng: ((lng / 10 + 360) % 360) - 180,
      }),
    );
    const { items: posted } = await vendor.ok(routes.postBatch, { body: { requests } });
    const here = { lat: -16.81, lng: 179.97 };
    const distance = (request: Parameters<typeof pinOf>[0]) => metresBetween(here, pinOf(request, "pickup"));

    for (const [radius_km, size] of [
      [50, undefined],
      [25, "L"],
      [10, undefined],
      [1, undefined],
    ] as const) {
      const found = await readAll((cursor) =>
        operator.ok(routes.marketplace, { query: { ...here, radius_km, size, cursor, limit: 7 } }),
      );
      const expected = posted.filter(
        (request) => distance(request) <= radius_km * 1000 && (!size || request.size === size),
      );
      expect(found.map(({ id }) => id).sort()).toEqual(expected.map(({ id }) => id).sort());
      expect(found.map(distance)).toEqual(expected.map(distance).sort((a, b) => a - b));
    }
  });

  test("starts from the base city, and shows an Operator their own bid", async () => {
    const [vendor, inLeeds, inYork] = await Promise.all([
      server.vendor(),
      server.operator(),
      server.operator({ base_city: "York, UK" }),
    ]);
    const request = await server.post(vendor);
    await server.bid(inLeeds, request);
    const query = { radius_km: 5 };
    expect((await inLeeds.ok(routes.marketplace, { query })).items).toMatchObject([
      { id: request.id, my_bid: { amount: 18.5 } },
    ]);
    expect((await inYork.ok(routes.marketplace, { query })).items).toEqual([]);
    expect((await inYork.ok(routes.marketplace)).items).toMatchObject([{ id: request.id, my_bid: null }]);
  });
});

describe("the list of requests", () => {
  test("runs open, under way, ended, and skips or repeats nothing while more are posted", async () => {
    const [vendor, operator] = await Promise.all([server.vendor(), server.operator()]);
    const ids = [];
    for (const status of ["failed", "awarded", "delivered", "picked_up"] as const)
      ids.push((await server.job(status, { vendor, operator })).request.id);
    const open = [await server.post(vendor), await server.post(vendor), await server.post(vendor)]
      .map(({ id }) => id)
      .reverse();
    const listed = await readAll(
      (cursor) => vendor.ok(routes.listRequests, { query: { cursor, limit: 2 } }),
      () => server.post(vendor),
    );
    expect(listed.map(({ id }) => id)).toEqual([...open, ids[3], ids[1], ids[2], ids[0]]);
    expect(await operator.ok(routes.listRequests, { query: { status: "awarded,picked_up" } })).toMatchObject({
      items: [{ id: ids[3] }, { id: ids[1] }],
      counts: { open: 0, active: 2 },
    });
  });

  test("is searched without case or accents, and with no character special", async () => {
    const { vendor, request } = await server.job("awarded", { request: { recipient_name: "Café Noël" } });
    const other = await server.post(vendor, { description: "100% wool" });
    const search = async (q: string) =>
      (await vendor.ok(routes.listRequests, { query: { q } })).items.map(({ id }) => id);
    for (const q of ["cafe NOEL", "aire valley", request.reference.toLowerCase().replace("-", "")])
      expect(await search(q)).toEqual([request.id]);
    expect(await search("%")).toEqual([other.id]);
    expect(await search("' or 1=1 --")).toEqual([]);
  });

  test("refuses a cursor that is not its own", async () => {
    const vendor = await server.vendor();
    for (const cursor of ["nonsense", Buffer.from('{"id":1}').toString("base64url")]) {
      expect((await vendor.call(routes.listRequests, { query: { cursor } })).error?.code).toBe("malformed");
    }
  });
});

test("alerts are stored, counted and marked read", async () => {
  const { vendor } = await server.job("picked_up");
  const { items, unread } = await vendor.ok(routes.listAlerts);
  expect([items.map(({ kind }) => kind), unread]).toEqual([["picked_up", "bid_received"], 2]);
  await vendor.ok(routes.markAlertsRead, { body: { up_to: items[1]!.id } });
  expect(await vendor.ok(routes.listAlerts)).toMatchObject({
    items: [{ read_at: null }, { read_at: expect.any(String) }],
    unread: 1,
  });
});

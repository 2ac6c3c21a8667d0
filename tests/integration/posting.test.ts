import { describe, expect, it } from "vitest";
import { routes } from "@shared/contract";
import { metresBetween } from "@shared/rules/distance";
import { NEEDS_STREET_OR_PIN } from "@shared/rules/request";
import { MINUTE, SECOND } from "@shared/rules/time";
import { serverForFile } from "../support/file-server";
import { REQUEST_BOUNDS } from "../support/request-cases";
import { BRADFORD, LEEDS, type User } from "../support/world";

const server = await serverForFile({ frozenAt: "2031-03-17T10:00:00Z" });
const [shop, courier] = await Promise.all([server.vendor(), server.operator()]);

const tryPost = (vendor: User, fields: Record<string, unknown>) =>
  vendor.call(routes.postRequest, { body: server.requestBody(fields) });

const edit = ({ id, version }: { id: string; version: number }, changes: object) =>
  shop.call(routes.editRequest, { params: { id }, body: { ...changes, version } });

describe("a request's rules, when it is posted and when it is edited", () => {
  it.each(REQUEST_BOUNDS)("$rule", async ({ field, taken, refused, says }) => {
    const now = server.now();
    const refusal = {
      status: 422,
      error: { code: "invalid", fields: { [field]: expect.stringMatching(says) } },
    };
    expect(await tryPost(shop, refused(now))).toMatchObject(refusal);
    expect((await tryPost(shop, taken(now))).status).toBe(201);

    const request = await server.post(shop, { bidding_closes_at: server.fromNow(12 * MINUTE) });
    expect(await edit(request, refused(now))).toMatchObject(refusal);
    expect((await edit(request, taken(now))).status).toBe(200);
  });

  it("refuses a town with its pin untouched, and takes it with a street or a placed pin", async () => {
    const town = { dropoff_address: "Bradford", dropoff_precision: "city" };
    expect((await tryPost(shop, town)).error?.fields).toEqual({ dropoff_address: NEEDS_STREET_OR_PIN });
    expect((await tryPost(shop, { ...town, dropoff_address: "12 Dock Rd, Bradford" })).status).toBe(201);
    expect((await tryPost(shop, { ...town, dropoff_precision: "exact" })).status).toBe(201);
  });

  it("lets an edit keep a pickup that has come too close to choose", async () => {
    const request = await server.post(shop, { pickup_from: server.fromNow(15 * MINUTE) });
    server.clock.advance(10 * MINUTE);
    expect((await edit(request, { description: "Maps" })).body).toMatchObject({
      description: "Maps",
      version: 2,
    });
  });
});

describe("the address book", () => {
  it("lists each pickup and recipient once, as last used, newest first", async () => {
    const vendor = await server.vendor();
    for (const fields of [
      { recipient_name: "Noor Haddad" },
      { recipient_name: "Tom Ellis", pickup_address: "Unit 2, Canal Rd, Leeds" },
      { recipient_name: "NOOR HADDAD", recipient_phone: "+441632960777", dropoff_lat: 53.79 },
    ]) {
      await server.post(vendor, fields);
      server.clock.advance(SECOND);
    }
    const dropoff = { address: "12 Dock Rd, Bradford", ...BRADFORD, precision: "exact" };
    expect(await vendor.ok(routes.addressBook)).toEqual({
      pickups: ["4 Kirkgate, Leeds", "Unit 2, Canal Rd, Leeds"].map((address) => ({
        address,
        ...LEEDS,
        precision: "exact",
      })),
      recipients: [
        { ...dropoff, name: "NOOR HADDAD", phone: "+441632960777", lat: 53.79 },
        { ...dropoff, name: "Tom Ellis", phone: "+441632960001" },
      ],
    });
  });

  it("holds nothing of another Vendor's, and is closed to Operators", async () => {
    await server.post(shop);
    expect(await (await server.vendor()).ok(routes.addressBook)).toEqual({ pickups: [], recipients: [] });
    expect((await courier.call(routes.addressBook)).status).toBe(403);
  });

  it("stops at 500 recipients", async () => {
    const vendor = await server.vendor();
    const requests = Array.from({ length: 501 }, (_, index) =>
      server.requestBody({ recipient_name: `Reader ${index}` }),
    );
    await vendor.ok(routes.postBatch, { body: { requests } });
    const { recipients } = await vendor.ok(routes.addressBook);
    expect([recipients.length, recipients[0]?.name]).toEqual([500, "Reader 500"]);
  });
});

describe("the price guide", () => {
  const metres = metresBetween(LEEDS, BRADFORD);
  const guideFor = async (vendor: User, query = {}) =>
    (await vendor.ok(routes.priceGuide, { query: { size: "M", metres, ...query } })).guide;

  it("comes from three of the Vendor's own jobs of that size, a like distance and the present currency", async () => {
    const vendor = await server.vendor();
    const job = (status: "delivered" | "cancelled" | "failed", amount: number, request = {}) =>
      server.job(status, { vendor, operator: courier, request, bid: { amount } });
    await job("delivered", 24);
    await job("delivered", 17.25);
    await job("delivered", 90, { size: "XL" });
    await job("delivered", 91, { dropoff_lng: -2.2 });
    await job("cancelled", 92);
    await job("failed", 93);
    await server.job("delivered", { vendor: shop, operator: courier });
    expect(await guideFor(vendor)).toBeNull();

    await job("delivered", 19.5);
    expect(await guideFor(vendor)).toEqual({
      jobs: 3,
      lowest: 17.25,
      typical: 19.5,
      highest: 24,
      currency: "GBP",
    });
    expect(await guideFor(vendor, { metres: metres / 1.24 })).toMatchObject({ jobs: 3 });
    expect(await guideFor(vendor, { metres: metres / 1.26 })).toBeNull();

    await vendor.ok(routes.editProfile, { body: { currency: "EUR" } });
    expect(await guideFor(vendor)).toBeNull();
  });
});

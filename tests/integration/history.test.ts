import { parse } from "csv-parse/sync";
import { describe, expect, test } from "vitest";
import { routes } from "@shared/contract";
import { HOUR, MINUTE } from "@shared/rules/time";
import type { Api } from "../support/api";
import { serverForFile } from "../support/file-server";
import { PASSWORD } from "../support/world";

const server = await serverForFile({ frozenAt: "2031-07-14T09:00:00Z" });

const historyIds = async (user: Api, query = {}) =>
  (await user.ok(routes.listHistory, { query })).items.map(({ id }) => id);

async function exported(user: Api, query = {}, delimiter = ",") {
  const { bytes } = await user.call(routes.exportHistory, { query });
  return parse(bytes, { bom: true, columns: true, delimiter }) as Record<string, string>[];
}

describe("metrics", () => {
  test("of a new account have no rates and empty weeks", async () => {
    const metrics = await (await server.operator()).ok(routes.metrics, { query: { days: 7 } });
    expect(metrics).toMatchObject({
      bids_placed: 0,
      win_rate: null,
      on_time_rate: null,
      rating_avg: null,
      money: [],
    });
    expect(metrics.weeks).toMatchObject([
      { start: "2031-07-07", jobs: 0, partial: true },
      { start: "2031-07-14", jobs: 0, partial: true },
    ]);
  });

  test("sum cents exactly, and round half a cent of an average up", async () => {
    const { vendor, operator } = await server.job("delivered", { bid: { amount: 0.1 } });
    await server.job("delivered", { vendor, operator, bid: { amount: 1.91 } });
    expect((await vendor.ok(routes.metrics)).money).toMatchObject([
      { total_spend: 2.01, average_winning_price: 1.01 },
    ]);
  });

  test.each([
    [{ days: 12 }, "days"],
    [{ from: "2031-02-30", to: "2031-03-01" }, "from"],
    [{ from: "2031-03-02", to: "2031-03-01" }, "to"],
    [{ from: "0001-01-01", to: "2031-03-01" }, "from"],
  ])("refuse the period %o, as do the history and its file", async (query, field) => {
    const vendor = await server.vendor();
    for (const route of [routes.metrics, routes.listHistory, routes.exportHistory]) {
      const { status, error } = await vendor.call(route, { query });
      expect([status, Object.keys(error!.fields!)]).toEqual([422, [field]]);
    }
  });

  test("list no rows for the other role's figure", async () => {
    const { error } = await (
      await server.operator()
    ).call(routes.listFigureRows, { query: { figure: "total_requests" } });
    expect(error?.fields).toHaveProperty("figure");
  });
});

describe("history", () => {
  test("is found by reference, place, recipient or other party, and by outcome", async () => {
    const vendor = await server.vendor();
    const operator = await server.operator({ business_name: "Pédal Post" });
    const wanted = { recipient_name: "Zoë Brontë", dropoff_address: "100% Mill Lane, Bradford" };
    const { request } = await server.job("delivered", { vendor, operator, request: wanted });
    const failed = await server.job("failed", { vendor });

    for (const q of [request.reference.toLowerCase(), "mill lane", "%", "zoe bronte", "PEDAL"]) {
      expect(await historyIds(vendor, { q }), q).toEqual([request.id]);
    }
    expect(await historyIds(vendor, { party_id: operator.id })).toEqual([request.id]);
    expect(await historyIds(vendor, { status: "failed" })).toEqual([failed.request.id]);
    expect(await historyIds(operator, { q: "kirkgate books" })).toEqual([request.id]);
    expect(await historyIds(operator, { party_id: failed.operator.id })).toEqual([]);
    expect((await exported(vendor, { q: "zoe" })).map((line) => line.Reference)).toEqual([request.reference]);
  });

  test("pages skip and repeat nothing while new rows arrive, at one instant too", async () => {
    const vendor = await server.vendor();
    const end = async () => {
      const { id } = await server.post(vendor);
      return (await vendor.ok(routes.cancelRequest, { params: { id }, body: {} })).id;
    };
    const before = [await end(), await end(), await end(), await end(), await end()];
    const seen: string[] = [];
    let cursor: string | undefined;
    do {
      const page = await vendor.ok(routes.listHistory, { query: { limit: 2, cursor } });
      seen.push(...page.items.map(({ id }) => id));
      cursor = page.next_cursor ?? undefined;
      await end();
    } while (cursor);
    expect(seen).toEqual(before.reverse());
  });

  test("holds a request from the instant that it expires", async () => {
    const vendor = await server.vendor();
    const { id, bidding_closes_at } = await server.post(vendor);
    server.clock.set(bidding_closes_at);
    expect((await vendor.ok(routes.listHistory)).items).toMatchObject([
      { id, status: "expired", ended_at: bidding_closes_at },
    ]);
  });

  test("outlives the other party's account, without their name", async () => {
    const { vendor, operator } = await server.job("delivered");
    await operator.ok(routes.deleteAccount, { body: { password: PASSWORD } });
    const [line] = await exported(vendor);
    expect(line?.Spend).toBe("18.50");
    expect(line?.Operator).not.toBe(operator.profile.business_name);
    expect(await historyIds(vendor, { q: "aire valley" })).toEqual([]);
  });
});

describe("the export", () => {
  test("has a byte order mark, the profile's times, plain numbers and no formulas", async () => {
    const vendor = await server.vendor({ time_zone: "Asia/Kolkata" });
    const texts = {
      description: '=HYPERLINK("x")',
      recipient_name: "@Zoë, 김민준",
      dropoff_address: "-1;=2\nBradford",
    };
    server.clock.set("2031-07-15T17:00:00Z");
    const { operator, request } = await server.job("in_transit", {
      vendor,
      request: texts,
      bid: { amount: 1250.5 },
    });
    server.clock.advance(3 * HOUR + 11 * MINUTE + 30_000);
    await server.drive(operator, request, "delivered");

    const { bytes, headers } = await vendor.call(routes.exportHistory, { query: { days: 7 } });
    expect([...bytes.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
    expect(headers.get("content-type")).toBe("text/csv; charset=utf-8");
    expect(headers.get("content-disposition")).toContain("history-2031-07-10-to-2031-07-16.csv");
    expect(await exported(vendor)).toMatchObject([
      {
        Ended: "2031-07-16 01:41:30",
        Spend: "1250.50",
        "On time": "no",
        "Minutes late": "12",
        Description: `'${texts.description}`,
        Recipient: `'${texts.recipient_name}`,
        "Drop-off": `'${texts.dropoff_address}`,
      },
    ]);
    expect(await exported(operator, { decimal_mark: "," }, ";")).toMatchObject([{ Earnings: "1250,50" }]);
  });

  test("holds every row, past the size of a batch", async () => {
    const vendor = await server.vendor();
    await vendor.ok(routes.postBatch, { body: { requests: Array(1000).fill(server.requestBody()) } });
    await server.sql("update requests set status = 'cancelled', ended_at = created_at where vendor_id = $1", [
      vendor.id,
    ]);
    const references = (await exported(vendor)).map((line) => line.Reference);
    expect([references.length, new Set(references).size]).toEqual([1000, 1000]);
  });
});

describe("the receipt", () => {
  test("gives either party the facts, the photo and the log's last hash, and no phone", async () => {
    const { vendor, operator, request } = await server.job("delivered", {
      request: { recipient_name: "<b>Noor</b>" },
    });
    const params = { id: request.id };
    const { hash } = await vendor.ok(routes.addNote, { params, body: { note: "Thanks" } });
    const photo = await vendor.call(routes.getPhoto, { params: { path: request.proof_photo_path! } });
    for (const party of [vendor, operator]) {
      const { text } = await party.call(routes.receipt, { params });
      const facts = [
        request.reference,
        "Kirkgate Books",
        "Aire Valley Vans",
        "12 Dock Rd",
        "GBP 18.50",
        "on time",
        hash,
      ];
      for (const fact of [...facts, photo.bytes.toString("base64"), "&#60;b&#62;Noor"])
        expect(text).toContain(fact);
      expect(text).not.toMatch(/\+4416|<script|https?:\/\//);
    }
  });

  test("shows both times of a delivery recorded offline", async () => {
    server.clock.set("2031-07-16T10:00:00Z");
    const { vendor, operator, request } = await server.job("in_transit");
    const proof_photo_path = await server.upload(operator);
    server.clock.set("2031-07-16T13:20:00Z");
    await server.move(operator, request, {
      step: "delivered",
      code: request.delivery_code,
      proof_photo_path,
      occurred_at: "2031-07-16T12:55:00Z",
    });
    const { text } = await vendor.call(routes.receipt, { params: { id: request.id } });
    expect(text).toMatch(/on time.*13:55.*Recorded offline, received 16 Jul 2031, 14:20/s);
  });

  test("is for the two parties of a delivery alone", async () => {
    const { vendor, request } = await server.job("failed");
    const delivered = await server.job("delivered");
    expect((await vendor.call(routes.receipt, { params: { id: request.id } })).status).toBe(409);
    expect((await vendor.call(routes.receipt, { params: { id: delivered.request.id } })).status).toBe(404);
  });
});

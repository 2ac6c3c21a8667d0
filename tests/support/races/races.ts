import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { routes } from "@shared/contract";
import type { Bid, RequestView } from "@shared/contract/views";
import { PASSWORD } from "../world";
import { entry, type Lane, type Runner } from "./track";

const accept = (by: Runner, { id, version }: Bid, key?: string) =>
  entry(by, routes.acceptBid, { params: { id }, body: { version }, key });
const cancel = (by: Runner, id: string) =>
  entry(by, routes.cancelRequest, { params: { id }, body: { reason: "No longer needed" } });
const placeBid = (lane: Lane, by: Runner, id: string) =>
  entry(by, routes.placeBid, { params: { id }, body: lane.bidBody() });
const leave = (by: Runner) => entry(by, routes.deleteAccount, { body: { password: PASSWORD } });

const offer = async (lane: Lane, vendor = lane.vendor, operator = lane.operator) =>
  lane.bid(operator, await lane.post(vendor));

/** What the database holds: "awarded at 18.5; bids: accepted". */
async function stateOf(lane: Lane, id: string) {
  const [{ status, price, bids }] = await lane.sql(
    `select status, agreed_amount::float as price,
       (select string_agg(status::text, ' ' order by status) from bids where request_id = $1) as bids
     from requests where id = $1`,
    [id],
  );
  return `${status}${price ? ` at ${price}` : ""}; bids: ${bids ?? "none"}`;
}

/** Runs the calls, says how it ended, and frees the Operator for the next race. */
async function outcome(lane: Lane, id: string, calls: Parameters<Lane["race"]>, vendor = lane.vendor) {
  const { results } = await lane.race(...calls);
  const state = await stateOf(lane, id);
  if (state.startsWith("awarded"))
    await vendor.ok(routes.cancelRequest, { params: { id }, body: { reason: "Done" } });
  return `${results.join(", ")} → ${state}`;
}

const tally = (results: string[]) =>
  [...new Set(results)]
    .sort()
    .map((result) => `${results.filter((other) => other === result).length} ${result}`)
    .join(", ");

export interface Race {
  /** Each call's result in order, then the state. Any other outcome is a fault. */
  legal: string[];
  /** Runs in one round of this many, for a race that costs many calls. */
  every?: number;
  run(lane: Lane): Promise<string>;
}

const AWARDED = "awarded at 18.5; bids: accepted";

export const RACES: Record<string, Race> = {
  "50 accepts of different bids": {
    legal: ["1 ok, 49 request_not_open"],
    every: 5,
    async run(lane) {
      const request = await lane.post(lane.vendor);
      const bids = await Promise.all(
        lane.operators.map((by, index) => lane.bid(by, request, { amount: 10 + index })),
      );
      const { results } = await lane.race(...bids.map((bid) => accept(lane.vendor, bid)));
      const price = bids[results.indexOf("ok")]?.amount;
      assert.equal(
        await stateOf(lane, request.id),
        `awarded at ${price}; bids: accepted${" rejected".repeat(49)}`,
      );
      await lane.race(cancel(lane.vendor, request.id));
      return tally(results);
    },
  },

  "six awards to one Operator": {
    legal: ["1 at_capacity, 5 ok"],
    every: 2,
    async run(lane) {
      const bids = await Promise.all(Array.from({ length: 6 }, () => offer(lane)));
      const { results } = await lane.race(...bids.map((bid) => accept(lane.vendor, bid)));
      const states = await Promise.all(bids.map((bid) => stateOf(lane, bid.request_id)));
      assert.deepEqual(
        states,
        results.map((result) => (result === "ok" ? AWARDED : "open; bids: pending")),
      );
      await lane.race(...bids.map((bid) => cancel(lane.vendor, bid.request_id)));
      return tally(results);
    },
  },

  "one accept sent twice": {
    legal: [`ok, ok → ${AWARDED}`],
    async run(lane) {
      const bid = await offer(lane);
      const tap = accept(lane.vendor, bid, randomUUID());
      return outcome(lane, bid.request_id, [tap, tap]);
    },
  },

  "accept against withdraw": {
    legal: [`ok, request_not_open → ${AWARDED}`, "bid_unavailable, ok → open; bids: withdrawn"],
    async run(lane) {
      const bid = await offer(lane);
      const withdraw = entry(lane.operator, routes.withdrawBid, { params: { id: bid.id } });
      return outcome(lane, bid.request_id, [accept(lane.vendor, bid), withdraw]);
    },
  },

  "accept against a bid edit": {
    legal: [`ok, request_not_open → ${AWARDED}`, "bid_changed, ok → open; bids: pending"],
    async run(lane) {
      const bid = await offer(lane);
      const raise = entry(lane.operator, routes.editBid, { params: { id: bid.id }, body: { amount: 99 } });
      return outcome(lane, bid.request_id, [accept(lane.vendor, bid), raise]);
    },
  },

  "accept against cancel": {
    legal: ["ok, ok → cancelled at 18.5; bids: accepted", "request_not_open, ok → cancelled; bids: rejected"],
    async run(lane) {
      const bid = await offer(lane);
      return outcome(lane, bid.request_id, [accept(lane.vendor, bid), cancel(lane.vendor, bid.request_id)]);
    },
  },

  // The servers keep the real time, so the close is brought forward to the middle of the race.
  "accept against expiry": {
    legal: [`ok → ${AWARDED}`, "request_not_open → expired; bids: rejected"],
    async run(lane) {
      const bid = await offer(lane);
      const params = { id: bid.request_id };
      const look = entry(lane.vendor, routes.getRequest, { params });
      await lane.sql("update requests set bidding_closes_at = $2 where id = $1", [
        params.id,
        lane.fromNow(lane.random() * 30),
      ]);
      const { results, answers } = await lane.race(accept(lane.vendor, bid), look, look);
      const won = results[0] === "ok";
      const seen = answers.slice(1).map(({ text }) => (JSON.parse(text) as RequestView).status);
      assert.ok(
        !seen.includes(won ? "expired" : "awarded"),
        `Read as ${seen} while the accept was ${results[0]}`,
      );
      await lane.detail(lane.vendor, params);
      const state = await stateOf(lane, params.id);
      if (won) await lane.race(cancel(lane.vendor, params.id));
      return `${results[0]} → ${state}`;
    },
  },

  "a bid against a request edit": {
    legal: ["ok, request_has_bids → open; bids: pending", "request_changed, ok → open; bids: none"],
    async run(lane) {
      const { id, version } = await lane.post(lane.vendor);
      const edit = entry(lane.vendor, routes.editRequest, { params: { id }, body: { version, size: "XL" } });
      return outcome(lane, id, [placeBid(lane, lane.operator, id), edit]);
    },
  },

  "two bids by one Operator": {
    legal: ["ok, bid_exists → open; bids: pending", "bid_exists, ok → open; bids: pending"],
    async run(lane) {
      const { id } = await lane.post(lane.vendor);
      return outcome(lane, id, [placeBid(lane, lane.operator, id), placeBid(lane, lane.operator, id)]);
    },
  },

  "accept against a late bid": {
    legal: [`ok, request_not_open → ${AWARDED}`, `ok, ok → ${AWARDED} rejected`],
    async run(lane) {
      const bid = await offer(lane);
      return outcome(lane, bid.request_id, [
        accept(lane.vendor, bid),
        placeBid(lane, lane.operators[1]!, bid.request_id),
      ]);
    },
  },

  "a post against its Vendor's deletion": {
    legal: ["ok, ok → cancelled", "unauthenticated, ok → nothing posted"],
    async run(lane) {
      const vendor = await lane.runner("vendor");
      const { results } = await lane.race(
        entry(vendor, routes.postRequest, { body: lane.requestBody() }),
        leave(vendor),
      );
      const [posted] = await lane.sql("select status from requests where vendor_id = $1", [vendor.id]);
      return `${results.join(", ")} → ${posted?.status ?? "nothing posted"}`;
    },
  },

  "a bid against its Operator's deletion": {
    legal: ["ok, ok → open; bids: withdrawn", "unauthenticated, ok → open; bids: none"],
    async run(lane) {
      const [operator, { id }] = await Promise.all([lane.runner("operator"), lane.post(lane.vendor)]);
      return outcome(lane, id, [placeBid(lane, operator, id), leave(operator)]);
    },
  },

  "accept against the Operator's deletion": {
    legal: [`ok, has_active_jobs → ${AWARDED}`, "bid_unavailable, ok → open; bids: withdrawn"],
    async run(lane) {
      const operator = await lane.runner("operator");
      const bid = await offer(lane, lane.vendor, operator);
      return outcome(lane, bid.request_id, [accept(lane.vendor, bid), leave(operator)]);
    },
  },

  "accept against the Vendor's deletion": {
    legal: [
      `ok, has_active_jobs → ${AWARDED}`,
      "request_not_open, ok → cancelled; bids: rejected",
      "unauthenticated, ok → cancelled; bids: rejected",
    ],
    async run(lane) {
      const vendor = await lane.runner("vendor");
      const bid = await offer(lane, vendor);
      return outcome(lane, bid.request_id, [accept(vendor, bid), leave(vendor)], vendor);
    },
  },
};

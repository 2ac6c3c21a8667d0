import assert from "node:assert/strict";
import { setTimeout as pause } from "node:timers/promises";
import { routes } from "@shared/contract";
import { createDice } from "../../../server/demo/dice";
import { apiAt } from "../api";
import { LEEDS, worldAt, type User } from "../world";
import { PATIENCE_MS, until } from "./until";

const RETRY_MS = 100;

/** All that the server acknowledged about one delivery. */
export interface Delivery {
  id: string;
  vendor_id: string;
  operator_id: string;
  pence: number;
  awarded_bid_id: string;
  bids: string[];
  photo: string;
  /** Its own fix. The Operator's fixes for other jobs go to this one too. */
  ping: string;
  rating: string;
}

export type Traffic = Awaited<ReturnType<typeof startTraffic>>;

/** Vendors who each run one delivery after another. As the app does, they send a call again under its key until it is answered. */
export async function startTraffic(url: string, lanes: number, seed: number) {
  const world = worldAt(url);
  const dice = createDice(seed);
  const deliveries: Delivery[] = [];
  const calls = { acknowledged: 0, unavailable: 0, unanswered: 0 };
  let begun = 0;
  let limit = Infinity;

  async function insist(address: string, init: RequestInit) {
    const signal = AbortSignal.timeout(PATIENCE_MS);
    for (; ; await pause(RETRY_MS, undefined, { signal })) {
      const answer = await fetch(address, { ...init, signal })
        .then(async (response) => ({ response, text: await response.clone().text() }))
        .catch(() => undefined);
      if (!answer || answer.response.status === 502) calls.unanswered++;
      else if (answer.response.status === 503) calls.unavailable++;
      else {
        assert.ok(answer.response.status < 500, `${init.method} ${address}: ${answer.text}`);
        if (answer.response.ok && init.method !== "GET") calls.acknowledged++;
        return answer.response;
      }
    }
  }

  const patient = async (signingUp: Promise<User>): Promise<User> => {
    const user = await signingUp;
    return { ...user, ...apiAt(url, user.token, insist) };
  };

  async function deliver(vendor: User, rivals: User[]): Promise<Delivery> {
    const posted = await world.post(vendor);
    const params = { id: posted.id };
    const prices = rivals.map(() => Math.round(dice.between(500, 5000)));
    const bids = await Promise.all(
      rivals.map((rival, index) => world.bid(rival, posted, { amount: prices[index]! / 100 })),
    );
    const accepts = await Promise.all(
      bids.map(({ id, version }) => vendor.call(routes.acceptBid, { params: { id }, body: { version } })),
    );
    assert.deepEqual(accepts.map(({ status }) => status).toSorted(), [200, 409]);
    const winner = accepts.findIndex(({ status }) => status === 200);
    const operator = rivals[winner]!;

    await world.drive(operator, accepts[winner]!.body, "in_transit");
    const ping = world.fromNow(0);
    await operator.ok(routes.postPings, { body: { pings: [{ ...LEEDS, recorded_at: ping }] } });
    await vendor.ok(routes.addNote, { params, body: { note: "Side door" } });
    const photo = await world.upload(operator);
    const code = accepts[winner]!.body.delivery_code;
    await operator.ok(routes.move, { params, body: { step: "delivered", code, proof_photo_path: photo } });
    const rating = await vendor.ok(routes.rate, { params, body: { stars: 5 } });
    return {
      id: posted.id,
      vendor_id: vendor.id,
      operator_id: operator.id,
      pence: prices[winner]!,
      awarded_bid_id: bids[winner]!.id,
      bids: bids.map(({ id }) => id).toSorted(),
      photo,
      ping,
      rating: rating.id,
    };
  }

  // Each pair of lanes shares its Operators, so that writes also meet on their rows.
  const many = (count: number, signUp: () => Promise<User>) =>
    Promise.all(Array.from({ length: count }, () => patient(signUp())));
  const [vendors, operators] = await Promise.all([
    many(lanes, world.vendor),
    many(lanes + (lanes % 2), world.operator),
  ]);
  const running = Promise.all(
    vendors.map(async (vendor, lane) => {
      const rivals = operators.slice(lane - (lane % 2)).slice(0, 2);
      while (begun < limit) {
        begun++;
        deliveries.push(await deliver(vendor, rivals));
      }
    }),
  );
  running.catch(() => (limit = 0));

  /** Fails at once if a lane has. */
  const waitUntil = (what: string, holds: () => boolean) => Promise.race([until(what, holds), running]);

  return {
    users: [...vendors, ...operators],
    deliveries,
    calls,
    waitUntil,
    /** Waits until so many more calls have had that end. */
    async see(count: number, end: keyof typeof calls) {
      const target = calls[end] + count;
      await waitUntil(`${count} more calls are ${end}`, () => calls[end] >= target);
    },
    /** Completes the deliveries under way, and as many more as make `total`. */
    async finish(total = 0) {
      limit = total;
      await running;
    },
  };
}

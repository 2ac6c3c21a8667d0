import fc from "fast-check";
import { addDays, startOfDay } from "@shared/rules/periods";
import { DAY, HOUR, iso, MINUTE } from "@shared/rules/time";
import { acceptBid, placeBid, withdrawBid } from "../../server/services/bids";
import { makeMove } from "../../server/services/moves";
import { storePhoto } from "../../server/services/photos";
import { cancelRequest, postRequest } from "../../server/services/posting";
import { rate } from "../../server/services/ratings";
import { transact } from "../../server/services/work";
import { findCode } from "../../server/storage/codes";
import type { TestServer } from "./server";
import type { User } from "./world";

export const DECIMALS = { GBP: 2, EUR: 2, JPY: 0, KWD: 3 } as const;

/** What happened to one request, as the test itself wrote it down. Money is in minor units. */
export interface Entry {
  id: string;
  vendor: User;
  currency: keyof typeof DECIMALS;
  posted: number;
  deadline: number;
  status: string;
  bids: { id: string; operator: User; at: number; withdrawn: boolean; won: boolean }[];
  award?: { operator: User; at: number; price: number };
  ended?: number;
  stars?: number;
}

const side = fc.nat(1);

/** On, just beside or far from somebody's midnight. */
const moment = fc.record({
  daysLater: fc.nat(2),
  whose: fc.nat(3),
  offset: fc.oneof(fc.constantFrom(0, -1, 1, -HOUR, HOUR), fc.nat(DAY)),
});

export const plot = fc.record({
  vendor: side,
  winner: side,
  currency: fc.constantFrom("GBP", "GBP", "EUR", "JPY", "KWD"),
  price: fc.oneof(fc.integer({ min: 1, max: 3000 }), fc.integer({ min: 1, max: 10_000_000 })),
  daysAgo: fc.oneof(fc.constantFrom(1, 2, 7, 8, 14, 15, 30, 31, 60, 61, 90, 91), fc.nat(40), fc.nat(190)),
  moments: fc.tuple(moment, moment, moment, moment),
  rival: fc.constantFrom("none", "bids", "withdraws"),
  outcome: fc.oneof(
    fc.constant("delivered"),
    fc.constantFrom("delivered", "failed", "cancelled", "dropped", "lapsed", "awarded"),
  ),
  spare: fc.constantFrom(0, -1, 1, HOUR, -HOUR),
  offlineFor: fc.constantFrom(0, 0, 25 * MINUTE, 2 * DAY),
  stars: fc.option(fc.integer({ min: 1, max: 5 })),
});

type Plot = typeof plot extends fc.Arbitrary<infer Value> ? Value : never;

/** Plays a plot through the real services. `users` is two Vendors, then two Operators. */
export function play(server: TestServer, users: User[], story: Plot, mayStayActive: boolean) {
  const today = server.now();
  const [posted, bidAt, awarded, ended] = story.moments
    .map(({ daysLater, whose, offset }) => {
      const date = addDays(iso(today).slice(0, 10), daysLater - story.daysAgo);
      return Math.min(today, startOfDay(date, users[whose]!.profile.time_zone) + offset);
    })
    .sort((a, b) => a - b) as [number, number, number, number];
  const vendor = users[story.vendor]!;
  const [winner, rival] = [users[2 + story.winner]!, users[3 - story.winner]!];
  const { currency, outcome } = story;
  const closes = Math.max(awarded + 15 * MINUTE, outcome === "lapsed" ? ended : 0);
  const deadline = Math.max(closes + 1, ended + story.spare);
  let now = posted;

  return transact({ ...server.context, clock: () => now }, async (work): Promise<Entry> => {
    const shop = { ...vendor.profile, currency };
    const times = { pickup_from: iso(closes), deliver_by: iso(deadline) };
    const [id] = await postRequest(work, shop, { ...server.requestBody(times), size: "M" });
    const entry: Entry = { id, vendor, currency, posted, deadline, status: "open", bids: [] };

    now = bidAt;
    for (const operator of story.rival === "none" ? [winner] : [winner, rival]) {
      const [bidId] = await placeBid(work, operator.profile, id, {
        amount: story.price / 10 ** DECIMALS[currency],
        pickup_eta: times.pickup_from,
        delivery_eta: times.deliver_by,
        note: null,
        request_version: 1,
      });
      const withdrawn = operator === rival && story.rival === "withdraws";
      if (withdrawn) await withdrawBid(work, operator.profile, bidId);
      entry.bids.push({ id: bidId, operator, at: now, withdrawn, won: false });
    }

    now = awarded;
    if (outcome === "lapsed") return closes <= today ? { ...entry, status: "expired", ended: closes } : entry;
    if (outcome === "dropped") {
      await cancelRequest(work, shop, id, null);
      return { ...entry, status: "cancelled", ended: now };
    }
    await acceptBid(work, shop, entry.bids[0]!.id, 1);
    entry.bids[0]!.won = true;
    entry.award = { operator: winner, at: now, price: story.price };
    if (outcome === "awarded" && mayStayActive) return { ...entry, status: "awarded" };
    if (outcome === "awarded" || outcome === "cancelled") {
      now = ended;
      await cancelRequest(work, shop, id, "Not needed");
      return { ...entry, status: "cancelled", ended };
    }

    const step = (name: "picked_up" | "in_transit" | "delivered" | "failed", details = {}) =>
      makeMove(work, winner.profile, id, { step: name, reason: "Nobody in", ...details }, 0);
    await step("picked_up", { code: (await findCode(work.tx, id, "pickup")).code });
    await step("in_transit");
    now = Math.min(today, ended + story.offlineFor);
    await step(outcome, {
      occurred_at: iso(ended),
      code: (await findCode(work.tx, id, "delivery")).code,
      proof_photo_path: (await storePhoto(work, winner.profile, Buffer.from("photo")))[0],
    });
    const stars = (outcome === "delivered" && story.stars) || undefined;
    if (stars) await rate(work, shop, id, { stars, comment: null });
    return { ...entry, status: outcome, ended, stars };
  });
}

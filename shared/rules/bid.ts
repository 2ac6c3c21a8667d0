import { z } from "zod";
import { LIMITS } from "./limits";
import { amount, decimalsProblem } from "./money";
import type { Problems } from "./problems";
import { optionalText } from "./text";
import { instant } from "./time";

export const BID_STATUSES = ["pending", "accepted", "rejected", "withdrawn"] as const;
export type BidStatus = (typeof BID_STATUSES)[number];

export const BID_UNAVAILABLE = "This bid is no longer available";

export const bidFields = z.object({
  amount,
  pickup_eta: instant,
  delivery_eta: instant,
  note: optionalText(LIMITS.descriptionLength),
});
export type BidFields = z.output<typeof bidFields>;

/** The rules between a bid's fields. Over budget or past the deadline is flagged elsewhere, not refused. */
export function bidProblems(bid: Partial<BidFields>, context: { now: number; currency: string }): Problems {
  const problems: Problems = {};
  const decimals = bid.amount && decimalsProblem(bid.amount, context.currency);
  if (decimals) problems.amount = decimals;
  if (bid.pickup_eta && Date.parse(bid.pickup_eta) < context.now) {
    problems.pickup_eta = "That time has passed. Choose when you can be at the pickup.";
  }
  if (bid.pickup_eta && bid.delivery_eta && bid.delivery_eta <= bid.pickup_eta) {
    problems.delivery_eta = "Choose a delivery time later than the pickup.";
  }
  return problems;
}

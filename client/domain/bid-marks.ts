import type { OfferedBid } from "@shared/contract/bids";
import type { Listing } from "@shared/contract/views";
import type { BidStatus } from "@shared/rules/bid";
import type { Status } from "@shared/rules/lifecycle";
import { BID_STATUS_LOOK, type Look } from "./status";

type Terms = Pick<Listing, "budget" | "deliver_by">;

/** Expiry rejects what is pending, and the clock tells a screen of it before the server does. */
export function bidStatusIn(requestStatus: Status, bid: { status: BidStatus }): BidStatus {
  return requestStatus === "expired" && bid.status === "pending" ? "rejected" : bid.status;
}

/** Where a bid strays from what the Vendor asked for. Both sides are told; neither is stopped. */
export function straysFrom(
  { budget, deliver_by }: Terms,
  bid: { amount?: number; delivery_eta: string },
): { overBudget: boolean; late: boolean } {
  return { overBudget: budget !== null && (bid.amount ?? 0) > budget, late: bid.delivery_eta > deliver_by };
}

/** The pills of each of a request's bids. Lowest and Fastest go to all who tie, unless that is everyone. */
export function bidMarker(request: Terms, bids: readonly OfferedBid[]): (bid: OfferedBid) => Look[] {
  const leads = (measure: (bid: OfferedBid) => number): ((bid: OfferedBid) => boolean) => {
    const best = bids.reduce((least, bid) => Math.min(least, measure(bid)), Infinity);
    const differ = bids.some((bid) => measure(bid) !== best);
    return (bid) => differ && measure(bid) === best;
  };
  const isLowest = leads((bid) => bid.amount);
  const isFastest = leads((bid) => Date.parse(bid.delivery_eta));

  return (bid) => {
    const { overBudget, late } = straysFrom(request, bid);
    const pending = bid.status === "pending";
    const marks: [boolean, Look][] = [
      [!pending, BID_STATUS_LOOK[bid.status]],
      [isLowest(bid), { label: "Lowest", tone: "success" }],
      [isFastest(bid), { label: "Fastest", tone: "info" }],
      [overBudget, { label: "Over budget", tone: "warning" }],
      [late, { label: "After your deadline", tone: "warning" }],
      [pending && bid.operator.at_capacity, { label: "At capacity", tone: "danger" }],
    ];
    return marks.filter(([applies]) => applies).map(([, look]) => look);
  };
}

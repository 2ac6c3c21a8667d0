import { isDeepStrictEqual } from "node:util";
import { v7 as newId } from "uuid";
import type { Bid } from "@shared/contract/views";
import { BID_UNAVAILABLE, bidProblems, type BidFields } from "@shared/rules/bid";
import { LIMITS } from "@shared/rules/limits";
import { iso } from "@shared/rules/time";
import { notFound, Refusal, requireValid } from "../refusal";
import { awardBid, findBid, findPendingBid, insertBid, updateBid, type AwardRefusal } from "../storage/bids";
import { lockRequest, lockRequestOfBid, type RequestState } from "../storage/requests";
import type { Viewer } from "./context";
import { requireLive } from "./profiles";
import { alert, announce, announceChange, announceLoss, requireOpen } from "./transitions";
import type { Work } from "./work";

async function requireRoom(work: Work, viewer: Viewer): Promise<void> {
  if ((await requireLive(work, viewer)).active_jobs >= LIMITS.activeJobs) {
    throw new Refusal("at_capacity", `You have ${LIMITS.activeJobs} active jobs. Finish one before you bid.`);
  }
}

function announceBid(work: Work, request: RequestState, bid: Bid): void {
  announce(work, "bid", request.id, [request.vendor_id, bid.operator_id]);
}

export async function placeBid(
  work: Work,
  viewer: Viewer,
  requestId: string,
  terms: BidFields & { request_version: number },
): Promise<[string]> {
  const request = await lockRequest(work.tx, requestId);
  if (!request) throw notFound();
  const now = work.clock();
  requireOpen(request, now);
  if (terms.request_version !== request.version) {
    throw new Refusal("request_changed", "The Vendor has edited this request. Check it, then bid again.");
  }
  requireValid(bidProblems(terms, { now, currency: request.currency }));
  await requireRoom(work, viewer);

  const at = iso(now);
  const bid: Bid = {
    ...terms,
    id: newId(),
    request_id: request.id,
    operator_id: viewer.id,
    status: "pending",
    version: 1,
    created_at: at,
    updated_at: at,
  };
  if (!(await insertBid(work.tx, bid))) {
    const existing = await findPendingBid(work.tx, request.id, viewer.id);
    throw new Refusal("bid_exists", "You already have a bid on this request. Edit it instead.", {
      bid_id: existing?.id,
    });
  }
  announceBid(work, request, bid);
  alert(work, "bid_received", request.id, [request.vendor_id]);
  return [bid.id];
}

async function lockPendingBid(
  work: Work,
  viewer: Viewer,
  id: string,
): Promise<{ request: RequestState; bid: Bid }> {
  const request = await lockRequestOfBid(work.tx, id);
  const bid = request && (await findBid(work.tx, id));
  if (!request || bid?.operator_id !== viewer.id) throw notFound("bid");
  requireOpen(request, work.clock());
  if (bid.status !== "pending") throw new Refusal("bid_unavailable", BID_UNAVAILABLE);
  return { request, bid };
}

export async function editBid(
  work: Work,
  viewer: Viewer,
  id: string,
  changes: Partial<BidFields>,
): Promise<[]> {
  const { request, bid } = await lockPendingBid(work, viewer, id);
  const now = work.clock();
  requireValid(bidProblems({ ...bid, ...changes }, { now, currency: request.currency }));
  await requireRoom(work, viewer);
  // A new version would make the Vendor confirm again what has not changed.
  if (isDeepStrictEqual(bid, { ...bid, ...changes })) return [];
  await updateBid(work.tx, id, { ...changes, version: bid.version + 1, updated_at: iso(now) });
  announceBid(work, request, bid);
  return [];
}

/** For a pending bid on a locked request. */
export async function markWithdrawn(work: Work, request: RequestState, bid: Bid): Promise<void> {
  await updateBid(work.tx, bid.id, { status: "withdrawn", updated_at: iso(work.clock()) });
  announceBid(work, request, bid);
}

export async function withdrawBid(work: Work, viewer: Viewer, id: string): Promise<[]> {
  const { request, bid } = await lockPendingBid(work, viewer, id);
  await markWithdrawn(work, request, bid);
  return [];
}

const AWARD_REFUSALS: Record<AwardRefusal, string> = {
  not_found: "That bid was not found.",
  request_not_open: "This request is no longer open.",
  bid_unavailable: BID_UNAVAILABLE,
  bid_changed: "The courier has just changed this bid. Check the new terms.",
  at_capacity: `This courier has ${LIMITS.activeJobs} active jobs and cannot take another yet.`,
};

/** Gives the request's id. */
export async function acceptBid(work: Work, viewer: Viewer, id: string, version: number): Promise<[string]> {
  // The time is read under the lock, so that waiting for it cannot carry an award past the close.
  const request = await lockRequestOfBid(work.tx, id);
  if (request?.vendor_id !== viewer.id) throw notFound("bid");
  const now = work.clock();
  const { refusal, request_id, winner, losers } = await awardBid(work.tx, {
    id,
    version,
    vendorId: viewer.id,
    at: iso(now),
  });
  // Says in what way it is not open.
  if (refusal === "request_not_open") requireOpen(request, now);
  if (refusal) throw new Refusal(refusal, AWARD_REFUSALS[refusal]);
  announceChange(work, { id: request_id, vendor_id: viewer.id, operator_id: winner }, true);
  alert(work, "bid_won", request_id, [winner]);
  announceLoss(work, request_id, losers);
  return [request_id];
}

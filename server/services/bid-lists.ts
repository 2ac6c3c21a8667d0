import { z } from "zod";
import type { routes } from "@shared/contract";
import type { OfferedBid, OwnBid } from "@shared/contract/bids";
import type { Page, PageQuery } from "@shared/contract/common";
import type { Output, Parsed } from "@shared/contract/route";
import type { Bid } from "@shared/contract/views";
import { BID_STATUSES, type BidStatus } from "@shared/rules/bid";
import { notFound } from "../refusal";
import { countBidsByStatus, findBid, listOffers, listOwnBidRows } from "../storage/bids";
import { latestComments } from "../storage/ratings";
import type { Context, Viewer } from "./context";
import { expireLapsed } from "./expiry";
import { BEFORE_NEWEST, FIRST_ID, newestFirst, pageOf } from "./paging";
import { requireParty, standingAt } from "./reading";
import { offerOf, ownBidFor } from "./visibility";

const COMMENTS_SHOWN = 5;
const CHEAPEST_FIRST = {
  position: z.object({ amount: z.number(), id: z.guid() }),
  start: { amount: 0, id: FIRST_ID },
};

/** For a caller already known to be allowed the bid. */
export async function showBid({ database }: Context, id: string): Promise<Bid> {
  const bid = await findBid(database.db, id);
  if (!bid) throw notFound("bid");
  return bid;
}

export async function listRequestBids(
  context: Context,
  viewer: Viewer,
  requestId: string,
  query: PageQuery,
): Promise<Page<OfferedBid>> {
  const standing = await standingAt(context, viewer, requestId);
  if (standing === "stranger" || standing === "latecomer") throw notFound();
  const onlyOperator = standing === "vendor" ? null : viewer.id;
  return pageOf(
    query,
    CHEAPEST_FIRST,
    (after, limit) => listOffers(context.database.db, { requestId, onlyOperator, ...after, limit }),
    offerOf,
  );
}

export async function listOwnBids(
  context: Context,
  viewer: Viewer,
  query: Parsed<typeof routes.listOwnBids, "query">,
): Promise<Page<OwnBid>> {
  await expireLapsed(context, viewer.id);
  const filter = { viewer: viewer.id, statuses: query.status ?? BID_STATUSES };
  return pageOf(
    query,
    { position: newestFirst, start: BEFORE_NEWEST },
    (after, limit) => listOwnBidRows(context.database.db, { ...filter, ...after, limit }),
    (row) => ownBidFor(viewer, row, context.clock()),
  );
}

export async function countOwnBids(
  context: Context,
  viewer: Viewer,
): Promise<Output<typeof routes.countOwnBids>> {
  await expireLapsed(context, viewer.id);
  const rows = await countBidsByStatus(context.database.db, viewer.id);
  const totalOf = (status: BidStatus): number => rows.find((row) => row.status === status)?.total ?? 0;
  return { pending: totalOf("pending"), accepted: totalOf("accepted"), rejected: totalOf("rejected") };
}

export async function listBidderComments(
  context: Context,
  viewer: Viewer,
  bidId: string,
): Promise<Output<typeof routes.listBidderComments>> {
  const bid = await showBid(context, bidId);
  await requireParty(context, viewer, bid.request_id);
  return {
    items: await latestComments(context.database.db, bid.operator_id, COMMENTS_SHOWN),
    next_cursor: null,
  };
}

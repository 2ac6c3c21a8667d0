import { z } from "zod";
import { BID_STATUSES, bidFields } from "../rules/bid";
import { Party } from "./account";
import { page, pageQuery, queryList, version } from "./common";
import { route } from "./route";
import { Bid, Listing, Rating, RequestDetail, RequestSummary } from "./views";

export const OfferedBid = Bid.extend({ operator: Party.extend({ at_capacity: z.boolean() }) });
export type OfferedBid = z.output<typeof OfferedBid>;

/** The request is a listing while it is open or if you won it, and otherwise a summary. */
export const OwnBid = Bid.extend({ request: z.union([Listing, RequestSummary]) });
export type OwnBid = z.output<typeof OwnBid>;

export const bidRoutes = {
  placeBid: route({
    method: "post",
    path: "/requests/:id/bids",
    summary: "Bid on the version of the request that you saw",
    access: "operator",
    body: bidFields.extend({ request_version: version }),
    output: Bid,
    creates: true,
  }),
  listRequestBids: route({
    method: "get",
    path: "/requests/:id/bids",
    summary: "A request's bids by amount, without withdrawn ones. An Operator sees only their own",
    access: "profile",
    query: pageQuery,
    output: page(OfferedBid),
  }),
  listOwnBids: route({
    method: "get",
    path: "/bids",
    summary: "Your bids, newest first",
    access: "operator",
    query: pageQuery.extend({ status: queryList(BID_STATUSES).optional() }),
    output: page(OwnBid),
  }),
  countOwnBids: route({
    method: "get",
    path: "/bids/counts",
    summary: "How many of your bids are pending, won and lost",
    access: "operator",
    output: z.object({ pending: z.int(), accepted: z.int(), rejected: z.int() }),
  }),
  editBid: route({
    method: "patch",
    path: "/bids/:id",
    summary: "Change a pending bid",
    access: "operator",
    body: bidFields.partial(),
    output: Bid,
  }),
  withdrawBid: route({
    method: "post",
    path: "/bids/:id/withdraw",
    summary: "Withdraw a pending bid",
    access: "operator",
    output: Bid,
  }),
  acceptBid: route({
    method: "post",
    path: "/bids/:id/accept",
    summary: "Award the request to this bid, at the version that you saw",
    access: "vendor",
    body: z.object({ version }),
    output: RequestDetail,
  }),
  listBidderComments: route({
    method: "get",
    path: "/bids/:id/comments",
    summary: "What Vendors last said of this bidder",
    access: "vendor",
    output: page(Rating.pick({ id: true, stars: true, comment: true, created_at: true })),
  }),
};

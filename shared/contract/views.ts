import { z } from "zod";
import { BID_STATUSES } from "../rules/bid";
import { STATUSES } from "../rules/lifecycle";
import { PRECISIONS, SIZES } from "../rules/request";
import { Party } from "./account";
import { id, time } from "./common";

export const Bid = z.object({
  id,
  request_id: id,
  operator_id: id,
  amount: z.number(),
  pickup_eta: time,
  delivery_eta: time,
  note: z.string().nullable(),
  status: z.enum(BID_STATUSES),
  version: z.int(),
  request_version: z.int(),
  created_at: time,
  updated_at: time,
});
export type Bid = z.output<typeof Bid>;

export const Rating = z.object({
  id,
  request_id: id,
  rater_id: id,
  ratee_id: id,
  stars: z.int(),
  comment: z.string().nullable(),
  created_at: time,
});
export type Rating = z.output<typeof Rating>;

/** What a losing bidder keeps. Its status is the one that bidding closed with. */
export const RequestSummary = z.object({
  id,
  reference: z.string(),
  status: z.enum(STATUSES),
  size: z.enum(SIZES),
  pickup_area: z.string(),
  dropoff_area: z.string(),
  currency: z.string(),
  /** For an Operator: their latest bid on it. */
  my_bid: Bid.nullish(),
});
export type RequestSummary = z.output<typeof RequestSummary>;

/** A request as the marketplace lists it. */
export const Listing = RequestSummary.extend({
  version: z.int(),
  description: z.string(),
  pickup_address: z.string(),
  pickup_lat: z.number(),
  pickup_lng: z.number(),
  pickup_precision: z.enum(PRECISIONS),
  dropoff_address: z.string(),
  dropoff_lat: z.number(),
  dropoff_lng: z.number(),
  dropoff_precision: z.enum(PRECISIONS),
  pickup_from: time,
  deliver_by: time,
  bidding_closes_at: time,
  budget: z.number().nullable(),
});
export type Listing = z.output<typeof Listing>;

/** A request as its parties list it. Times of moves are when they occurred. */
export const DeliveryRequest = Listing.extend({
  vendor_id: id,
  operator_id: id.nullable(),
  awarded_bid_id: id.nullable(),
  agreed_amount: z.number().nullable(),
  weight_kg: z.number().nullable(),
  photo_path: z.string().nullable(),
  proof_photo_path: z.string().nullable(),
  recipient_name: z.string(),
  /** For the Vendor, and for the awarded Operator while the job is active. */
  recipient_phone: z.string().nullish(),
  failure_reason: z.string().nullable(),
  cancel_reason: z.string().nullable(),
  awarded_at: time.nullable(),
  arrived_at: time.nullable(),
  picked_up_at: time.nullable(),
  ended_at: time.nullable(),
  created_at: time,
  updated_at: time,
  /** For the Vendor: the bids that were not withdrawn. */
  bid_count: z.int().optional(),
  lowest_bid: z.number().nullish(),
});
export type DeliveryRequest = z.output<typeof DeliveryRequest>;

export const CodeState = z.object({
  used_at: time.nullable(),
  attempts_left: z.int(),
  /** Null unless a lock is running. */
  locked_until: time.nullable(),
  /** For the Vendor: the text of the QR. */
  qr: z.string().optional(),
  /** For the Operator: the SHA-256 of that text, in hex. */
  qr_hash: z.string().optional(),
});
export type CodeState = z.output<typeof CodeState>;

export const RequestDetail = DeliveryRequest.extend({
  vendor: Party,
  operator: Party.nullable(),
  awarded_bid: Bid.nullable(),
  handover: z.object({ pickup: CodeState, delivery: CodeState }).nullable(),
  /** These four are for the Vendor alone, once awarded. */
  pickup_code: z.string().optional(),
  delivery_code: z.string().optional(),
  pickup_pass_url: z.string().optional(),
  delivery_pass_url: z.string().optional(),
  ratings: z.array(Rating),
  rating_closes_at: time.nullable(),
});
export type RequestDetail = z.output<typeof RequestDetail>;

/** The detail; a losing bidder's summary; or all that other Operators learn of an expired request. */
export const RequestView = z.union([
  RequestDetail,
  RequestSummary,
  z.object({ id, status: z.literal("expired") }),
]);
export type RequestView = z.output<typeof RequestView>;

export function isDetail(view: RequestView): view is RequestDetail {
  return "vendor" in view;
}

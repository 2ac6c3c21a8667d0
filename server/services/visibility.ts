// Who sees which request, and which of its fields. Answers are built from allowed fields, never by
// deleting secret ones. Routes, photos, exports and sockets all ask here.
import { hash } from "node:crypto";
import { routes } from "@shared/contract";
import type { Party } from "@shared/contract/account";
import type { OfferedBid, OwnBid } from "@shared/contract/bids";
import { pathFor } from "@shared/contract/route";
import type {
  CodeState,
  DeliveryRequest,
  Listing,
  RequestDetail,
  RequestSummary,
  RequestView,
} from "@shared/contract/views";
import { qrText, runningLock } from "@shared/rules/handover";
import { isActive, ratingClosesAt, statusAt, type Status } from "@shared/rules/lifecycle";
import { LIMITS } from "@shared/rules/limits";
import type { OfferRow, OwnBidRow } from "../storage/bids";
import type { CodeRow, PassRow } from "../storage/codes";
import { PARTY_FIELDS, type PartyRow } from "../storage/profiles";
import {
  BID_FIELDS,
  FULL_FIELDS,
  LISTING_FIELDS,
  SUMMARY_FIELDS,
  type AccessRow,
  type DetailRow,
  type FullRow,
} from "../storage/request-views";
import { pick } from "../storage/slots";
import type { Pass } from "../templates/pass";
import type { Viewer } from "./context";

type Who = Pick<Viewer, "id" | "role">;

/** What someone is to a request. A `browser` is any Operator while it is open; a `latecomer`, once it has expired. */
export type Standing = "vendor" | "operator" | "browser" | "loser" | "latecomer" | "stranger";

export function standingOf(viewer: Who, request: AccessRow, hasBid: boolean, now: number): Standing {
  if (viewer.id === request.vendor_id) return "vendor";
  if (viewer.id === request.operator_id) return "operator";
  if (viewer.role !== "operator") return "stranger";
  const status = statusAt(request, now);
  if (status === "open") return "browser";
  if (hasBid) return "loser";
  return status === "expired" ? "latecomer" : "stranger";
}

/** Only the two parties see the log, the positions, the receipt and the proof photo. */
export function isParty(viewer: Who, request: Pick<AccessRow, "vendor_id" | "operator_id">): boolean {
  return viewer.id === request.vendor_id || viewer.id === request.operator_id;
}

/** Whether they see its details, and so its parcel photo. */
export function seesInFull(viewer: Who, request: AccessRow, now: number): boolean {
  return ["vendor", "operator", "browser"].includes(standingOf(viewer, request, false, now));
}

/** For a viewer who `seesInFull`. */
export function requestFor(viewer: Who, row: FullRow): DeliveryRequest {
  const request: DeliveryRequest = pick(row, FULL_FIELDS);
  if (viewer.id === row.vendor_id)
    return Object.assign(request, pick(row, ["recipient_phone", "bid_count", "lowest_bid"]));
  if (viewer.id === row.operator_id && isActive(row.status)) request.recipient_phone = row.recipient_phone;
  return request;
}

export function listingOf(row: Listing): Listing {
  const listing: Listing = pick(row, LISTING_FIELDS);
  listing.my_bid = row.my_bid;
  return listing;
}

function summaryOf(row: RequestSummary & AccessRow, now: number): RequestSummary {
  const closedWith: Status = row.operator_id ? "awarded" : statusAt(row, now);
  return { ...pick(row, SUMMARY_FIELDS), status: closedWith };
}

function partyOf(row: PartyRow, withPhone: boolean): Party {
  const party: Party = pick(row, PARTY_FIELDS);
  if (withPhone) party.phone = row.phone || null;
  return party;
}

function codeStateOf(code: CodeRow, forVendor: boolean, now: number): CodeState {
  const locked_until = runningLock(code, now);
  return {
    used_at: code.used_at,
    attempts_left: locked_until ? 0 : LIMITS.codeTries - code.wrong_entries,
    locked_until,
    ...(forVendor ? { qr: qrText(code) } : { qr_hash: hash("sha256", qrText(code)) }),
  };
}

export interface Setting {
  now: number;
  publicUrl: string;
}

/** For a viewer who `seesInFull`. Only its Vendor's copy holds the codes. */
export function detailFor(viewer: Who, row: DetailRow, { now, publicUrl }: Setting): RequestDetail {
  const isVendor = viewer.id === row.vendor_id;
  const pickup = row.codes.find(({ handover }) => handover === "pickup");
  const delivery = row.codes.find(({ handover }) => handover === "delivery");
  const detail: RequestDetail = Object.assign(requestFor(viewer, row), {
    vendor: partyOf(row.vendor, isParty(viewer, row)),
    operator: row.operator && partyOf(row.operator, true),
    awarded_bid: row.awarded_bid_id ? row.bid : null,
    handover:
      pickup && delivery
        ? { pickup: codeStateOf(pickup, isVendor, now), delivery: codeStateOf(delivery, isVendor, now) }
        : null,
    ratings: row.ratings,
    rating_closes_at: ratingClosesAt(row),
  });
  if (!isVendor) {
    detail.my_bid = row.bid;
    return detail;
  }
  for (const { handover, code, pass_token } of row.codes) {
    detail[`${handover}_code`] = code;
    detail[`${handover}_pass_url`] = publicUrl + pathFor(routes.pass, { token: pass_token });
  }
  return detail;
}

export function viewFor(viewer: Who, row: DetailRow, setting: Setting): RequestView | null {
  switch (standingOf(viewer, row, row.bid !== null, setting.now)) {
    case "stranger":
      return null;
    case "latecomer":
      return { id: row.id, status: "expired" };
    case "loser":
      return { ...summaryOf(row, setting.now), my_bid: row.bid };
    default:
      return detailFor(viewer, row, setting);
  }
}

export function offerOf(row: OfferRow): OfferedBid {
  const at_capacity = row.operator.active_jobs >= LIMITS.activeJobs;
  return Object.assign(pick(row, BID_FIELDS), {
    operator: Object.assign(pick(row.operator, PARTY_FIELDS), { at_capacity }),
  });
}

export function ownBidFor(viewer: Who, { request, ...bid }: OwnBidRow, now: number): OwnBid {
  return { ...bid, request: seesInFull(viewer, request, now) ? listingOf(request) : summaryOf(request, now) };
}

export function passOf({ code, request, vendor, courier }: PassRow): Pass {
  return {
    handover: code.handover,
    reference: request.reference,
    status: request.status,
    sender: vendor.business_name,
    courier,
    due: code.handover === "pickup" ? request.pickup_from : request.deliver_by,
    time_zone: vendor.time_zone,
    secret: isActive(request.status) && !code.used_at ? { code: code.code, qr: qrText(code) } : null,
  };
}

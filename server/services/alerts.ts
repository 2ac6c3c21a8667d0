import { z } from "zod";
import type { routes } from "@shared/contract";
import type { PageQuery } from "@shared/contract/common";
import type { Alert } from "@shared/contract/notifications";
import type { Output } from "@shared/contract/route";
import type { AlertKind } from "@shared/rules/alerts";
import { iso } from "@shared/rules/time";
import { countUnread, listAlertRows, markRead, type AlertRow } from "../storage/notifications";
import type { Context, Viewer } from "./context";
import { expireLapsed } from "./expiry";
import { pageOf } from "./paging";
import type { Work } from "./work";

const MAY_HAVE_MOVED = "The parcel may be with the courier. Call each other.";

/** A title, and any advice. With the reference and areas, that is no more than a losing bidder may see. */
const WORDS: Record<AlertKind, [string, string?]> = {
  bid_received: ["New bid"],
  bid_won: ["You won the job"],
  bid_lost: ["Your bid was not accepted"],
  closing_soon: ["Bidding closes soon", "Accept a bid before it does."],
  expired: ["Request expired", "You can post it again."],
  cancelled: ["Job cancelled"],
  arrived: ["The courier is at the pickup"],
  picked_up: ["Parcel picked up"],
  in_transit: ["Parcel on its way"],
  delivered: ["Parcel delivered"],
  failed: ["Delivery failed"],
  code_locked: ["Code entry locked", "Too many wrong codes were entered."],
  code_replaced: ["A code was replaced", "The old one no longer works."],
  pickup_after_cancel: ["Picked up, but cancelled", MAY_HAVE_MOVED],
  replaced_code_used: ["A replaced code was used", "The parcel may have changed hands. Call each other."],
  note: ["New note"],
  rated: ["You were rated"],
};

function alertOf({ request, ...row }: AlertRow): Alert {
  const [title, advice] = WORDS[row.kind];
  const reasons: Partial<Record<AlertKind, string | null>> = {
    cancelled: request.cancel_reason,
    failed: request.failure_reason,
  };
  const subject = `${request.reference} · ${request.pickup_area} → ${request.dropoff_area}`;
  const more = advice ?? reasons[row.kind];
  return { ...row, title, body: more ? `${subject}. ${more}` : subject };
}

const NEWEST_FIRST = { position: z.object({ id: z.int() }), start: { id: Number.MAX_SAFE_INTEGER } };

export async function listAlerts(
  context: Context,
  viewer: Viewer,
  query: PageQuery,
): Promise<Output<typeof routes.listAlerts>> {
  const { db } = context.database;
  await expireLapsed(context, viewer.id);
  const page = await pageOf(
    query,
    NEWEST_FIRST,
    (after, limit) => listAlertRows(db, viewer.id, after.id, limit),
    alertOf,
  );
  return { ...page, unread: await countUnread(db, viewer.id) };
}

export async function markAlertsRead({ tx, clock }: Work, viewer: Viewer, upTo: number): Promise<[]> {
  await markRead(tx, viewer.id, upTo, iso(clock()));
  return [];
}

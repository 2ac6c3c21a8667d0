import { and, eq, inArray, isNotNull, sql, type SQL } from "drizzle-orm";
import type { Role } from "@shared/rules/lifecycle";
import type { Db } from "./database";
import type { RequestRow } from "./requests";
import { bids, locationPings, requests } from "./schema";
import { pick } from "./slots";

type Touched = Pick<RequestRow, "id" | "status">;

/** The requests that deleting this account changes: a Vendor's own, or those an Operator has a pending bid on. */
function touchedBy(id: string, role: Role): SQL {
  return role === "vendor"
    ? eq(requests.vendor_id, id)
    : sql`${requests.id} in (select request_id from ${bids} where ${bids.operator_id} = ${id} and ${bids.status} = 'pending')`;
}

export function lockTouchedRequests(db: Db, id: string, role: Role): Promise<Touched[]> {
  return db
    .select(pick(requests, ["id", "status"]))
    .from(requests)
    .where(touchedBy(id, role))
    .orderBy(requests.id)
    .for("no key update");
}

export function findTouchedRequests(db: Db, id: string, role: Role): Promise<Touched[]> {
  return db
    .select(pick(requests, ["id", "status"]))
    .from(requests)
    .where(touchedBy(id, role));
}

export async function eraseRecipientPhones(db: Db, vendorId: string): Promise<void> {
  await db
    .update(requests)
    .set({ recipient_phone: null })
    .where(and(eq(requests.vendor_id, vendorId), isNotNull(requests.recipient_phone)));
}

export async function erasePings(db: Db, id: string, role: Role): Promise<void> {
  const jobs = db
    .select({ id: requests.id })
    .from(requests)
    .where(eq(requests[`${role}_id`], id));
  await db.delete(locationPings).where(inArray(locationPings.request_id, jobs));
}

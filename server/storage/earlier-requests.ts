import { and, desc, eq, isNotNull, notInArray, sql } from "drizzle-orm";
import type { KnownPlace, Recipient } from "@shared/contract/posting";
import type { Pins } from "@shared/rules/distance";
import type { Size } from "@shared/rules/request";
import type { Db } from "./database";
import { prepared } from "./prepared";
import { requests } from "./schema";
import { pick, slot } from "./slots";

/** How far back these queries look, so that their cost does not grow with an account's age. */
const LOOK_BACK = 2000;
const MOST_PICKUPS = 20;
const MOST_RECIPIENTS = 500;

const PINS = ["pickup_lat", "pickup_lng", "dropoff_lat", "dropoff_lng"] as const;

/** The newest use of each pickup, or of each recipient at each address. */
const lastUses = (
  end: "pickup" | "dropoff",
  most: number,
): ((db: Db) => { execute(values: { vendor: string }): Promise<Recipient[]> }) =>
  prepared((db) => {
    const recent = db
      .select({
        address: requests[`${end}_address`],
        lat: requests[`${end}_lat`],
        lng: requests[`${end}_lng`],
        precision: requests[`${end}_precision`],
        name: requests.recipient_name,
        phone: sql<string>`${requests.recipient_phone}`.as("phone"),
        ...pick(requests, ["created_at", "id"]),
      })
      .from(requests)
      .where(eq(requests.vendor_id, slot("vendor")))
      .orderBy(desc(requests.created_at), desc(requests.id))
      .limit(LOOK_BACK)
      .as("recent");
    const same = [recent.address, ...(end === "dropoff" ? [recent.name] : [])].map(
      (text) => sql`lower(${text}) collate "C"`,
    );
    const last = db
      .selectDistinctOn(same)
      .from(recent)
      .orderBy(...same, desc(recent.created_at), desc(recent.id))
      .as("last");
    return db
      .select(pick(last, ["address", "lat", "lng", "precision", "name", "phone"]))
      .from(last)
      .orderBy(desc(last.created_at), desc(last.id))
      .limit(most);
  });

const pickups = lastUses("pickup", MOST_PICKUPS);
const recipients = lastUses("dropoff", MOST_RECIPIENTS);

export async function findPickups(db: Db, vendor: string): Promise<KnownPlace[]> {
  return (await pickups(db).execute({ vendor })).map((use) =>
    pick(use, ["address", "lat", "lng", "precision"]),
  );
}

export function findRecipients(db: Db, vendor: string): Promise<Recipient[]> {
  return recipients(db).execute({ vendor });
}

const agreedPrices = prepared((db) => {
  const awarded = db
    .select(pick(requests, [...PINS, "agreed_amount", "size", "currency", "status", "awarded_at"]))
    .from(requests)
    .where(and(eq(requests.vendor_id, slot("vendor")), isNotNull(requests.awarded_at)))
    .orderBy(desc(requests.awarded_at))
    .limit(LOOK_BACK)
    .as("awarded");
  return db
    .select({ ...pick(awarded, PINS), amount: sql`${awarded.agreed_amount}`.mapWith(Number) })
    .from(awarded)
    .where(
      and(
        eq(awarded.size, slot("size")),
        eq(awarded.currency, slot("currency")),
        notInArray(awarded.status, ["cancelled", "failed"]),
      ),
    )
    .orderBy(desc(awarded.awarded_at));
});

/** The prices that stood, newest first. */
export function findAgreedPrices(
  db: Db,
  of: { vendor: string; size: Size; currency: string },
): Promise<(Pins & { amount: number })[]> {
  return agreedPrices(db).execute(of);
}

import { and, eq, gte, sql } from "drizzle-orm";
import type { Db } from "./database";
import { prepared } from "./prepared";
import { requests, STAGE } from "./schema";
import { pick, slot } from "./slots";

const FIELDS = ["reference", "recipient_phone", "dropoff_address", "description", "pickup_from"] as const;
export type PostedRequest = Pick<typeof requests.$inferSelect, (typeof FIELDS)[number]>;

const standingQuery = prepared((db) =>
  db
    .select(pick(requests, FIELDS))
    .from(requests)
    .where(
      and(
        eq(requests.vendor_id, slot("vendor")),
        gte(requests.stage, sql.raw(String(STAGE.active))),
        sql`(status <> 'open' or bidding_closes_at > ${slot("at")})`,
        sql`recipient_phone = any(${slot("phones")}::text[])`,
      ),
    )
    .orderBy(requests.created_at, requests.id),
);

/** A Vendor's requests to these recipients that are still open or under way. */
export function findStanding(db: Db, vendor: string, phones: string[], at: string): Promise<PostedRequest[]> {
  return standingQuery(db).execute({ vendor, phones, at });
}

import { and, inArray, lte, not, sql } from "drizzle-orm";
import type { Db } from "./database";
import { prepared } from "./prepared";
import { requests } from "./schema";
import { pick, slot } from "./slots";

const isOpen = sql`${requests.status} = 'open'`;

const lapsedQuery = prepared((db) =>
  db
    .select({ id: requests.id })
    .from(requests)
    .where(
      and(
        isOpen,
        lte(requests.bidding_closes_at, slot("at")),
        sql`(${slot("user")}::uuid is null or vendor_id = ${slot("user")} or exists (
          select from bids where request_id = requests.id and bids.operator_id = ${slot("user")}))`,
      ),
    )
    .orderBy(requests.bidding_closes_at)
    .limit(sql.placeholder("limit")),
);

/** Requests still stored as open though past their close: everyone's, or those a user posted or bid on. */
export async function findLapsed(db: Db, at: string, user: string | null, limit: number): Promise<string[]> {
  return (await lapsedQuery(db).execute({ at, user, limit })).map(({ id }) => id);
}

/** Marks open requests that close by `until` as reminded. Rows that are busy wait for the next round. */
export function claimReminders(
  db: Db,
  until: string,
  limit: number,
): Promise<{ id: string; vendor_id: string }[]> {
  const due = db
    .select({ id: requests.id })
    .from(requests)
    .where(and(isOpen, lte(requests.bidding_closes_at, until), not(requests.reminded)))
    .orderBy(requests.bidding_closes_at)
    .limit(limit)
    .for("no key update", { skipLocked: true });
  return db
    .update(requests)
    .set({ reminded: true })
    .where(inArray(requests.id, due))
    .returning(pick(requests, ["id", "vendor_id"]));
}

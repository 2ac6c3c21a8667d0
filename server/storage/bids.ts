import { and, count, desc, eq, ne, sql } from "drizzle-orm";
import type { Bid } from "@shared/contract/views";
import type { BidStatus } from "@shared/rules/bid";
import { LIMITS } from "@shared/rules/limits";
import type { Db } from "./database";
import { prepared } from "./prepared";
import { PARTY_FIELDS, type PartyRow } from "./profiles";
import { accessColumns, BID_FIELDS, LISTING_FIELDS, type AccessRow } from "./request-views";
import type { RequestRow } from "./requests";
import { bids, profiles, requests } from "./schema";
import { only, pick, slot, slots } from "./slots";

const insertQuery = prepared((db) =>
  db
    .insert(bids)
    .values(slots(...BID_FIELDS))
    .onConflictDoNothing(),
);

/** False if the Operator has a pending bid there already. */
export async function insertBid(db: Db, bid: Bid): Promise<boolean> {
  return (await insertQuery(db).execute(bid)).rowCount === 1;
}

const findQuery = prepared((db) =>
  db
    .select()
    .from(bids)
    .where(eq(bids.id, slot("id"))),
);

export async function findBid(db: Db, id: string): Promise<Bid | undefined> {
  return (await findQuery(db).execute({ id }))[0];
}

export async function findPendingBid(
  db: Db,
  requestId: string,
  operatorId: string,
): Promise<Bid | undefined> {
  const [bid] = await db
    .select()
    .from(bids)
    .where(and(eq(bids.request_id, requestId), eq(bids.operator_id, operatorId), eq(bids.status, "pending")));
  return bid;
}

export async function updateBid(db: Db, id: string, changes: Partial<Bid>): Promise<void> {
  await db.update(bids).set(changes).where(eq(bids.id, id));
}

export async function hasPendingBids(db: Db, requestId: string): Promise<boolean> {
  return (await db.$count(bids, and(eq(bids.request_id, requestId), eq(bids.status, "pending")))) > 0;
}

const rejectQuery = prepared((db) =>
  db
    .update(bids)
    .set({ status: "rejected", updated_at: slot("at") })
    .where(sql`${bids.request_id} = ${slot("requestId")} and ${bids.status} = 'pending'`)
    .returning({ id: bids.operator_id }),
);

/** Gives the Operators whose bids it rejected. */
export async function rejectPendingBids(db: Db, requestId: string, at: string): Promise<string[]> {
  return (await rejectQuery(db).execute({ requestId, at })).map(({ id }) => id);
}

export type AwardRefusal =
  "not_found" | "request_not_open" | "bid_unavailable" | "bid_changed" | "at_capacity";

interface Award {
  refusal: AwardRefusal | null;
  request_id: string;
  winner: string;
  losers: string[];
}

const awardQuery = prepared((db) =>
  db
    .select({
      refusal: sql<AwardRefusal | null>`refusal`,
      request_id: sql<string>`awarded_request`,
      winner: sql<string>`winner`,
      losers: sql<string[]>`losers`,
    })
    .from(
      sql`award_bid(${slot("id")}, ${slot("version")}, ${slot("vendorId")}, ${slot("at")}, ${LIMITS.activeJobs})`,
    ),
);

export async function awardBid(
  db: Db,
  choice: { id: string; version: number; vendorId: string; at: string },
): Promise<Award> {
  return only(await awardQuery(db).execute(choice));
}

export interface OfferRow extends Bid {
  operator: Omit<PartyRow, "phone"> & { active_jobs: number };
}

const offersQuery = prepared((db) =>
  db
    .select({ ...pick(bids, BID_FIELDS), operator: pick(profiles, [...PARTY_FIELDS, "active_jobs"]) })
    .from(bids)
    .innerJoin(profiles, eq(profiles.id, bids.operator_id))
    .where(
      and(
        eq(bids.request_id, slot("requestId")),
        ne(bids.status, "withdrawn"),
        sql`${bids.operator_id} = coalesce(${slot("onlyOperator")}, ${bids.operator_id})`,
        sql`(${bids.amount}, ${bids.id}) > (${slot("amount")}, ${slot("id")})`,
      ),
    )
    .orderBy(bids.amount, bids.id)
    .limit(sql.placeholder("limit")),
);

export function listOffers(
  db: Db,
  filter: { requestId: string; onlyOperator: string | null; amount: number; id: string; limit: number },
): Promise<OfferRow[]> {
  return offersQuery(db).execute(filter);
}

export interface OwnBidRow extends Bid {
  request: AccessRow & Pick<RequestRow, (typeof LISTING_FIELDS)[number]>;
}

const ownBidsQuery = prepared((db) =>
  db
    .select({ ...pick(bids, BID_FIELDS), request: { ...accessColumns, ...pick(requests, LISTING_FIELDS) } })
    .from(bids)
    .innerJoin(requests, eq(requests.id, bids.request_id))
    .where(
      and(
        eq(bids.operator_id, slot("viewer")),
        sql`${bids.status} = any(${slot("statuses")})`,
        sql`(${bids.created_at}, ${bids.id}) < (${slot("created_at")}, ${slot("id")})`,
      ),
    )
    .orderBy(desc(bids.created_at), desc(bids.id))
    .limit(sql.placeholder("limit")),
);

export function listOwnBidRows(
  db: Db,
  filter: { viewer: string; statuses: readonly BidStatus[]; created_at: string; id: string; limit: number },
): Promise<OwnBidRow[]> {
  return ownBidsQuery(db).execute(filter);
}

export function countBidsByStatus(
  db: Db,
  operatorId: string,
): Promise<{ status: BidStatus; total: number }[]> {
  return db
    .select({ status: bids.status, total: count() })
    .from(bids)
    .where(eq(bids.operator_id, operatorId))
    .groupBy(bids.status);
}

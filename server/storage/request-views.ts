import { and, count, desc, eq, gt, sql, type AnyColumn, type SQL } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import type { Bid, Rating } from "@shared/contract/views";
import type { Role, Status } from "@shared/rules/lifecycle";
import { codesOfRequest, type CodeRow } from "./codes";
import type { Db } from "./database";
import { prepared } from "./prepared";
import { PARTY_FIELDS, type PartyRow } from "./profiles";
import { ratingsOfRequest } from "./ratings";
import type { RequestRow } from "./requests";
import { bids, profiles, requests, STAGE } from "./schema";
import { pick, slot } from "./slots";

export const SUMMARY_FIELDS = [
  "id",
  "reference",
  "status",
  "size",
  "pickup_area",
  "dropoff_area",
  "currency",
] as const;

export const LISTING_FIELDS = [
  ...SUMMARY_FIELDS,
  "version",
  "description",
  "pickup_address",
  "pickup_lat",
  "pickup_lng",
  "pickup_precision",
  "dropoff_address",
  "dropoff_lat",
  "dropoff_lng",
  "dropoff_precision",
  "pickup_from",
  "deliver_by",
  "bidding_closes_at",
  "budget",
] as const;

export const FULL_FIELDS = [
  ...LISTING_FIELDS,
  "vendor_id",
  "operator_id",
  "awarded_bid_id",
  "agreed_amount",
  "weight_kg",
  "photo_path",
  "proof_photo_path",
  "recipient_name",
  "failure_reason",
  "cancel_reason",
  "awarded_at",
  "arrived_at",
  "picked_up_at",
  "ended_at",
  "created_at",
  "updated_at",
] as const;

export const BID_FIELDS = [
  "id",
  "request_id",
  "operator_id",
  "amount",
  "pickup_eta",
  "delivery_eta",
  "note",
  "status",
  "version",
  "request_version",
  "created_at",
  "updated_at",
] as const;

/** Rows hold more than any one viewer may see. Only the visibility rules turn them into answers. */
export interface FullRow extends Pick<
  RequestRow,
  (typeof FULL_FIELDS)[number] | "recipient_phone" | "stage"
> {
  bid_count: number;
  lowest_bid: number | null;
}

const STANDING_BIDS = sql`from bids standing where standing.request_id = requests.id and standing.status <> 'withdrawn'`;

const fullColumns = {
  ...pick(requests, [...FULL_FIELDS, "recipient_phone", "stage"]),
  bid_count: sql`(select count(*) ${STANDING_BIDS})`.mapWith(Number),
  lowest_bid: sql`(select min(amount) ${STANDING_BIDS})`.mapWith(Number) as SQL<number | null>,
};

/** The id of the `viewer` parameter's latest bid on the request. */
export const LATEST_OWN_BID = sql`(
  select own.id from bids own where own.request_id = requests.id and own.operator_id = ${slot("viewer")}
  order by own.status = 'withdrawn', own.created_at desc, own.id desc limit 1)`;

export interface DetailRow extends FullRow {
  end_received_at: string | null;
  vendor: PartyRow;
  operator: PartyRow | null;
  /** For its Vendor the accepted bid, and for an Operator their own latest. */
  bid: Bid | null;
  codes: CodeRow[];
  ratings: Rating[];
}

const detailQuery = prepared((db) => {
  const vendor = alias(profiles, "vendor");
  const operator = alias(profiles, "operator");
  return db
    .select({
      ...fullColumns,
      end_received_at: requests.end_received_at,
      vendor: pick(vendor, [...PARTY_FIELDS, "phone"]),
      operator: pick(operator, [...PARTY_FIELDS, "phone"]),
      bid: pick(bids, BID_FIELDS),
      codes: codesOfRequest,
      ratings: ratingsOfRequest,
    })
    .from(requests)
    .innerJoin(vendor, eq(vendor.id, requests.vendor_id))
    .leftJoin(operator, eq(operator.id, requests.operator_id))
    .leftJoin(
      bids,
      eq(
        bids.id,
        sql`case when ${requests.vendor_id} = ${slot("viewer")} then ${requests.awarded_bid_id} else ${LATEST_OWN_BID} end`,
      ),
    )
    .where(eq(requests.id, slot("id")));
});

export async function findDetail(db: Db, id: string, viewer: string): Promise<DetailRow | undefined> {
  return (await detailQuery(db).execute({ id, viewer }))[0];
}

/** The least that decides who may see a request. */
export type AccessRow = Pick<RequestRow, "id" | "vendor_id" | "operator_id" | "status" | "bidding_closes_at">;
export const accessColumns = pick(requests, [
  "id",
  "vendor_id",
  "operator_id",
  "status",
  "bidding_closes_at",
]);

const accessQuery = prepared((db) =>
  db
    .select({ ...accessColumns, has_bid: sql<boolean>`${LATEST_OWN_BID} is not null` })
    .from(requests)
    .where(eq(requests.id, slot("id"))),
);

export async function findAccess(
  db: Db,
  id: string,
  viewer: string,
): Promise<(AccessRow & { has_bid: boolean }) | undefined> {
  return (await accessQuery(db).execute({ id, viewer }))[0];
}

export function findFullRows(db: Db, ids: string[]): Promise<FullRow[]> {
  return db
    .select(fullColumns)
    .from(requests)
    .where(sql`${requests.id} = any(${sql.param(ids)})`)
    .orderBy(requests.id);
}

export function ownedBy(role: Role): SQL {
  return eq(requests[`${role}_id`], slot("viewer"));
}

export function otherPartyOf(role: Role): AnyColumn {
  return role === "vendor" ? requests.operator_id : requests.vendor_id;
}

/** Whether the folded `q` parameter is null, or is in the request or in the other party's names. */
export function matchesSearch(role: Role): SQL {
  return sql`(${slot("q")}::text is null or strpos(${requests.search_text}, ${slot("q")}) > 0 or coalesce(
    (select strpos(other.search_text, ${slot("q")}) > 0 from profiles other where other.id = ${otherPartyOf(role)}), false))`;
}

export interface ListFilter {
  viewer: string;
  statuses: readonly Status[];
  q: string | null;
  after: { stage: number; created_at: string; id: string };
  /** Lets a search for open or active requests stop before the ended ones. */
  lowestStage: number;
  limit: number;
}

function listQuery(
  role: Role,
  order: "status" | "newest",
): (db: Db, filter: ListFilter) => Promise<FullRow[]> {
  const keys =
    order === "status" ? (["stage", "created_at", "id"] as const) : (["created_at", "id"] as const);
  const columns = keys.map((key) => requests[key]);
  const query = prepared((db) =>
    db
      .select(fullColumns)
      .from(requests)
      .where(
        and(
          ownedBy(role),
          sql`${columns} < ${keys.map((key) => slot(key))}`,
          sql`${requests.stage} >= ${slot("lowestStage")}`,
          sql`${requests.status} = any(${slot("statuses")})`,
          matchesSearch(role),
        ),
      )
      .orderBy(...columns.map(desc))
      .limit(sql.placeholder("limit")),
  );
  return (db, { after, ...filter }) => query(db).execute({ ...filter, ...after });
}

export const listRequestRows = {
  vendor: { status: listQuery("vendor", "status"), newest: listQuery("vendor", "newest") },
  operator: { status: listQuery("operator", "status"), newest: listQuery("operator", "newest") },
};

function countQuery(role: Role): (db: Db, viewer: string) => Promise<{ open: number; active: number }> {
  const query = prepared((db) =>
    db
      .select({ stage: requests.stage, total: count() })
      .from(requests)
      .where(and(ownedBy(role), gt(requests.stage, sql.raw(`${STAGE.ended}`))))
      .groupBy(requests.stage),
  );
  return async (db, viewer) => {
    const rows = await query(db).execute({ viewer });
    const totalOf = (stage: number): number => rows.find((row) => row.stage === stage)?.total ?? 0;
    return { open: totalOf(STAGE.open), active: totalOf(STAGE.active) };
  };
}

export const countUnfinished = { vendor: countQuery("vendor"), operator: countQuery("operator") };

import { and, desc, eq, sql, type AnyColumn, type SQL } from "drizzle-orm";
import type { FigureRow, JobRow } from "@shared/contract/metrics";
import type { DeliveryRequest } from "@shared/contract/views";
import type { Role, Status } from "@shared/rules/lifecycle";
import type { Db } from "./database";
import { prepared } from "./prepared";
import { matchesSearch, otherPartyOf, ownedBy, type FULL_FIELDS, type SUMMARY_FIELDS } from "./request-views";
import { bids, profiles, ratings, requests } from "./schema";
import { pick, slot } from "./slots";

// These rows go out as they are read, so their columns are held to those that the viewer may always see.
type SeenByParties = (typeof FULL_FIELDS)[number];
type SeenByBidders = (typeof SUMMARY_FIELDS)[number];

const JOB_FIELDS = [
  "id",
  "reference",
  "status",
  "description",
  "pickup_area",
  "dropoff_area",
  "agreed_amount",
  "currency",
  "deliver_by",
  "ended_at",
  "failure_reason",
] satisfies SeenByParties[];

const EXPORTED_FIELDS = [
  "size",
  "pickup_address",
  "dropoff_address",
  "recipient_name",
  "cancel_reason",
  "created_at",
  "picked_up_at",
] satisfies SeenByParties[];

const BID_REQUEST_FIELDS = ["reference", "currency", "pickup_area", "dropoff_area"] satisfies SeenByBidders[];

export type ExportRow = JobRow & Pick<DeliveryRequest, (typeof EXPORTED_FIELDS)[number]>;

/** Up to `limit` of the viewer's rows, newest first: those older than `after`, back to `since`. */
export interface Slice {
  viewer: string;
  since: string;
  after: { at: string; id: string };
  limit: number;
}

export interface JobFilter {
  statuses: readonly Status[];
  /** Folded. */
  q: string | null;
  party: string | null;
  currency: string | null;
}

export type RowFinder<Row, Filter = unknown> = (db: Db, slice: Slice & Filter) => Promise<Row[]>;

function inSlice(time: AnyColumn, id: AnyColumn): SQL {
  return sql`${time} >= ${slot("since")} and (${time}, ${id}) < (${slot("at")}, ${slot("id")})`;
}

function finder<Row, Filter = unknown>(
  build: (db: Db) => { prepare(name: string): { execute(values: Record<string, unknown>): Promise<Row[]> } },
): RowFinder<Row, Filter> {
  const query = prepared(build);
  return (db, slice) => query(db).execute({ ...(slice as object), ...slice.after });
}

function nameOf(profileId: AnyColumn): SQL<string> {
  return sql`(select named.business_name from ${profiles} named where named.id = ${profileId})`;
}

function jobFinder<Extra extends SeenByParties = never>(
  role: Role,
  datedBy: "created_at" | "awarded_at" | "ended_at",
  extra: Extra[] = [],
): RowFinder<JobRow & Pick<DeliveryRequest, Extra>, JobFilter> {
  const time = requests[datedBy];
  const party = otherPartyOf(role);
  const fields: SeenByParties[] = [...JOB_FIELDS, ...extra];
  return finder((db) =>
    db
      .select({
        ...pick(requests, fields),
        at: sql`${time}`.mapWith(requests.created_at),
        party_name: nameOf(party),
      })
      .from(requests)
      .where(
        and(
          ownedBy(role),
          inSlice(time, requests.id),
          sql`${requests.status} = any(${slot("statuses")})`,
          sql`(${slot("party")}::uuid is null or ${party} = ${slot("party")})`,
          sql`(${slot("currency")}::text is null or ${requests.currency} = ${slot("currency")})`,
          matchesSearch(role),
        ),
      )
      .orderBy(desc(time), desc(requests.id))
      .limit(sql.placeholder("limit")),
  );
}

export const findPosted = jobFinder("vendor", "created_at");
export const findAwarded = jobFinder("vendor", "awarded_at");
export const findEnded = {
  vendor: jobFinder("vendor", "ended_at"),
  operator: jobFinder("operator", "ended_at"),
};
export const findExported: Record<Role, RowFinder<ExportRow, JobFilter>> = {
  vendor: jobFinder("vendor", "ended_at", EXPORTED_FIELDS),
  operator: jobFinder("operator", "ended_at", EXPORTED_FIELDS),
};

type RowOf<Kind> = Extract<FigureRow, { kind: Kind }>;

export const findPlacedBids = finder<RowOf<"bid">, { withdrawnToo: boolean }>((db) =>
  db
    .select({
      kind: sql<"bid">`'bid'`,
      ...pick(bids, ["id", "request_id", "status", "amount"]),
      ...pick(requests, BID_REQUEST_FIELDS),
      at: bids.created_at,
    })
    .from(bids)
    .innerJoin(requests, eq(requests.id, bids.request_id))
    .where(
      and(
        eq(bids.operator_id, slot("viewer")),
        inSlice(bids.created_at, bids.id),
        sql`(${slot("withdrawnToo")} or ${bids.status} <> 'withdrawn')`,
      ),
    )
    .orderBy(desc(bids.created_at), desc(bids.id))
    .limit(sql.placeholder("limit")),
);

export const findReceivedRatings = finder<RowOf<"rating">>((db) =>
  db
    .select({
      kind: sql<"rating">`'rating'`,
      ...pick(ratings, ["id", "request_id", "stars", "comment"]),
      reference: requests.reference,
      party_name: nameOf(ratings.rater_id),
      at: ratings.created_at,
    })
    .from(ratings)
    .innerJoin(requests, eq(requests.id, ratings.request_id))
    .where(and(eq(ratings.ratee_id, slot("viewer")), inSlice(ratings.created_at, ratings.id)))
    .orderBy(desc(ratings.created_at), desc(ratings.id))
    .limit(sql.placeholder("limit")),
);

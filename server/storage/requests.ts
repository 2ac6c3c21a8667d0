import { eq, getTableColumns, sql } from "drizzle-orm";
import type { Db } from "./database";
import { prepared } from "./prepared";
import { bids, requests } from "./schema";
import { pick, slot, slots } from "./slots";

export type RequestRow = typeof requests.$inferSelect;

/** What the Vendor sets, by posting or editing. */
const TERMS = [
  "pickup_address",
  "pickup_lat",
  "pickup_lng",
  "pickup_precision",
  "pickup_area",
  "dropoff_address",
  "dropoff_lat",
  "dropoff_lng",
  "dropoff_precision",
  "dropoff_area",
  "size",
  "weight_kg",
  "description",
  "photo_path",
  "pickup_from",
  "deliver_by",
  "bidding_closes_at",
  "budget",
  "recipient_name",
  "recipient_phone",
] as const;
export type Terms = Pick<RequestRow, (typeof TERMS)[number]>;

const NEW_FIELDS = [
  ...TERMS,
  "id",
  "reference",
  "vendor_id",
  "currency",
  "search_text",
  "created_at",
  "updated_at",
] as const;
export type NewRequest = Pick<RequestRow, (typeof NEW_FIELDS)[number]>;

const NEW_COLUMNS = sql.raw(NEW_FIELDS.join(", "));

const insertQuery = prepared((db) => {
  const posted = db.$with("posted", pick(requests, ["id"])).as(sql`
    insert into requests (${NEW_COLUMNS})
    select ${NEW_COLUMNS} from json_populate_recordset(null::requests, ${slot("rows")})
    on conflict (reference) do nothing
    returning id, vendor_id, created_at`);
  const logged = db.$with("logged", {}).as(sql`
    insert into status_events (request_id, kind, to_status, actor_id, at, occurred_at)
    select id, 'created', 'open', vendor_id, created_at, created_at from posted`);
  return db
    .with(posted, logged)
    .select({ id: sql<string>`id` })
    .from(sql`posted`);
});

/** Inserts each request with its first log entry, but for those whose reference is taken. Gives the ids inserted. */
export async function insertRequests(db: Db, rows: NewRequest[]): Promise<string[]> {
  return (await insertQuery(db).execute({ rows: JSON.stringify(rows) })).map(({ id }) => id);
}

/** What the moves of the lifecycle change. */
const PROGRESS = [
  "status",
  "arrived_at",
  "picked_up_at",
  "departed_at",
  "ended_at",
  "end_received_at",
  "proof_photo_path",
  "failure_reason",
  "cancel_reason",
  "updated_at",
] as const;
const STATE = [
  ...PROGRESS,
  "id",
  "version",
  "vendor_id",
  "operator_id",
  "currency",
  "bidding_closes_at",
  "awarded_at",
] as const;
export type RequestState = Pick<RequestRow, (typeof STATE)[number]>;

const lockQuery = prepared((db) =>
  db
    .select(pick(requests, STATE))
    .from(requests)
    .where(eq(requests.id, slot("id")))
    .for("no key update"),
);

/** Everything that changes a request, its bids, its codes or its log takes this lock first. */
export async function lockRequest(db: Db, id: string): Promise<RequestState | undefined> {
  return (await lockQuery(db).execute({ id }))[0];
}

const lockByBidQuery = prepared((db) =>
  db
    .select(pick(requests, STATE))
    .from(requests)
    .where(
      eq(
        requests.id,
        db
          .select({ id: bids.request_id })
          .from(bids)
          .where(eq(bids.id, slot("bidId"))),
      ),
    )
    .for("no key update"),
);

export async function lockRequestOfBid(db: Db, bidId: string): Promise<RequestState | undefined> {
  return (await lockByBidQuery(db).execute({ bidId }))[0];
}

const progressQuery = prepared((db) =>
  db
    .update(requests)
    .set(slots(...PROGRESS))
    .where(eq(requests.id, slot("id"))),
);

export async function saveProgress(db: Db, request: RequestState): Promise<void> {
  await progressQuery(db).execute(request);
}

export async function findRequestRow(db: Db, id: string): Promise<RequestRow | undefined> {
  return (await db.select(getTableColumns(requests)).from(requests).where(eq(requests.id, id)))[0];
}

export async function updateRequest(
  db: Db,
  id: string,
  changes: Partial<Omit<RequestRow, "stage">>,
): Promise<void> {
  await db.update(requests).set(changes).where(eq(requests.id, id));
}

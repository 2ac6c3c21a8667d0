import { sql } from "drizzle-orm";
import {
  boolean,
  char,
  check,
  doublePrecision,
  index,
  integer,
  numeric,
  pgTable,
  smallint,
  text,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core";
import { SIZES } from "@shared/rules/request";
import { profiles } from "./accounts";
import { bidStatus, bytes, instant, MONEY, precision, size, status } from "./columns";

export const photos = pgTable(
  "photos",
  {
    path: text().primaryKey(),
    owner_id: uuid()
      .notNull()
      .references(() => profiles.id),
    content: bytes().notNull(),
    /** When to see whether anything uses it. Null once something was found to. */
    review_at: instant(),
  },
  (t) => [
    index()
      .on(t.review_at)
      .where(sql`${t.review_at} is not null`),
    index().on(t.owner_id),
  ],
);

/** The groups of the Requests list. Higher comes first. */
export const STAGE = { open: 2, active: 1, ended: 0 } as const;

const PICKUP_POINT = sql`globe_point(pickup_lat, pickup_lng)`;

export const requests = pgTable(
  "requests",
  {
    id: uuid().primaryKey(),
    reference: text().notNull().unique(),
    version: integer().notNull().default(1),
    vendor_id: uuid()
      .notNull()
      .references(() => profiles.id),
    pickup_address: text().notNull(),
    pickup_lat: doublePrecision().notNull(),
    pickup_lng: doublePrecision().notNull(),
    pickup_precision: precision().notNull(),
    pickup_area: text().notNull(),
    dropoff_address: text().notNull(),
    dropoff_lat: doublePrecision().notNull(),
    dropoff_lng: doublePrecision().notNull(),
    dropoff_precision: precision().notNull(),
    dropoff_area: text().notNull(),
    size: size().notNull(),
    weight_kg: numeric({ mode: "number" }),
    description: text().notNull(),
    photo_path: text().references(() => photos.path),
    pickup_from: instant().notNull(),
    deliver_by: instant().notNull(),
    bidding_closes_at: instant().notNull(),
    budget: numeric(MONEY),
    currency: char({ length: 3 }).notNull(),
    recipient_name: text().notNull(),
    /** Null once the Vendor has deleted their account. */
    recipient_phone: text(),
    status: status().notNull().default("open"),
    stage: smallint()
      .notNull()
      .generatedAlwaysAs(
        sql.raw(
          `case when status = 'open' then ${STAGE.open} when ended_at is null then ${STAGE.active} else ${STAGE.ended} end`,
        ),
      ),
    /** A trigger holds these three to the accepted bid, for good. */
    awarded_bid_id: uuid(),
    operator_id: uuid().references(() => profiles.id),
    agreed_amount: numeric(MONEY),
    proof_photo_path: text().references(() => photos.path),
    failure_reason: text(),
    cancel_reason: text(),
    /** When each move occurred, which for an offline move is before the server heard of it. */
    awarded_at: instant(),
    arrived_at: instant(),
    picked_up_at: instant(),
    departed_at: instant(),
    ended_at: instant(),
    /** When the server took the move that ended it. */
    end_received_at: instant(),
    reminded: boolean().notNull().default(false),
    /** Reference, description, places and recipient, folded for searching. */
    search_text: text().notNull(),
    created_at: instant().notNull(),
    updated_at: instant().notNull(),
  },
  (t) => [
    index("requests_by_vendor_stage").on(t.vendor_id, t.stage, t.created_at, t.id),
    index("requests_by_vendor_created").on(t.vendor_id, t.created_at, t.id),
    // Columns after the id are there so that figures are counted without reading the table.
    index("requests_by_vendor_awarded")
      .on(t.vendor_id, t.awarded_at, t.id, t.status, t.currency, t.agreed_amount)
      .where(sql`awarded_at is not null`),
    index("requests_by_vendor_ended")
      .on(t.vendor_id, t.ended_at, t.id, t.status, t.currency, t.agreed_amount, t.deliver_by)
      .where(sql`ended_at is not null`),
    index("requests_by_operator_stage")
      .on(t.operator_id, t.stage, t.created_at, t.id)
      .where(sql`operator_id is not null`),
    index("requests_by_operator_ended")
      .on(t.operator_id, t.ended_at, t.id, t.status, t.currency, t.agreed_amount, t.deliver_by)
      .where(sql`operator_id is not null`),
    index("requests_by_close")
      .on(t.bidding_closes_at)
      .where(sql`status = 'open'`),
    index("requests_nearby")
      .using("gist", PICKUP_POINT)
      .where(sql`status = 'open'`),
    // One for each size, so that a search for a rare size does not walk past all the others.
    ...SIZES.map((parcel) =>
      index(`requests_nearby_${parcel.toLowerCase()}`)
        .using("gist", PICKUP_POINT)
        .where(sql.raw(`status = 'open' and size = '${parcel}'`)),
    ),
    index("requests_by_photo")
      .on(t.photo_path)
      .where(sql`photo_path is not null`),
    uniqueIndex("one_request_per_proof")
      .on(t.proof_photo_path)
      .where(sql`proof_photo_path is not null`),
    check("award_is_whole", sql`num_nulls(awarded_bid_id, operator_id, agreed_amount, awarded_at) in (0, 4)`),
    check(
      "award_matches_status",
      sql`status = 'cancelled' or (awarded_bid_id is null) = (status in ('open', 'expired'))`,
    ),
    check(
      "end_matches_status",
      sql`(ended_at is not null) = (status in ('delivered', 'failed', 'cancelled', 'expired'))`,
    ),
    check("delivery_has_proof", sql`(status = 'delivered') = (proof_photo_path is not null)`),
    check("failure_has_reason", sql`(status = 'failed') = (failure_reason is not null)`),
  ],
);

export const bids = pgTable(
  "bids",
  {
    id: uuid().primaryKey(),
    request_id: uuid()
      .notNull()
      .references(() => requests.id),
    operator_id: uuid()
      .notNull()
      .references(() => profiles.id),
    amount: numeric(MONEY).notNull(),
    pickup_eta: instant().notNull(),
    delivery_eta: instant().notNull(),
    note: text(),
    status: bidStatus().notNull().default("pending"),
    version: integer().notNull().default(1),
    request_version: integer().notNull(),
    created_at: instant().notNull(),
    updated_at: instant().notNull(),
  },
  (t) => [
    index("bids_by_request").on(t.request_id, t.operator_id),
    index("bids_by_operator").on(t.operator_id, t.created_at, t.id, t.status),
    uniqueIndex("one_pending_bid_each")
      .on(t.request_id, t.operator_id)
      .where(sql`status = 'pending'`),
    uniqueIndex("one_accepted_bid")
      .on(t.request_id)
      .where(sql`status = 'accepted'`),
    check("amount_is_positive", sql`amount > 0`),
  ],
);

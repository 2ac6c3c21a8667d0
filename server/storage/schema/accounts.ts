import { sql } from "drizzle-orm";
import {
  bigint,
  boolean,
  char,
  check,
  doublePrecision,
  index,
  integer,
  jsonb,
  numeric,
  pgTable,
  primaryKey,
  text,
  uuid,
} from "drizzle-orm/pg-core";
import type { ErrorBody } from "@shared/contract/errors";
import { instant, role, vehicle } from "./columns";

export const accounts = pgTable("accounts", {
  id: uuid().primaryKey(),
  email: text().notNull().unique(),
  password_hash: text().notNull(),
  created_at: instant().notNull(),
});

export const sessions = pgTable(
  "sessions",
  {
    token_hash: text().primaryKey(),
    account_id: uuid()
      .notNull()
      .references(() => accounts.id, { onDelete: "cascade" }),
    expires_at: instant().notNull(),
  },
  (t) => [index().on(t.account_id), index().on(t.expires_at)],
);

/** Shares its account's id, and outlives it anonymised so that the other party keeps their history. */
export const profiles = pgTable(
  "profiles",
  {
    id: uuid().primaryKey(),
    role: role().notNull(),
    display_name: text().notNull(),
    business_name: text().notNull(),
    phone: text().notNull(),
    base_city: text().notNull(),
    base_lat: doublePrecision().notNull(),
    base_lng: doublePrecision().notNull(),
    country: text().notNull(),
    time_zone: text().notNull(),
    currency: char({ length: 3 }).notNull(),
    vehicle_type: vehicle(),
    rating_avg: numeric({ precision: 2, scale: 1, mode: "number" }),
    rating_count: integer().notNull().default(0),
    /** A trigger on requests keeps these two. */
    active_jobs: integer().notNull().default(0),
    completed_jobs: integer().notNull().default(0),
    push_id: text(),
    notify_bids: boolean().notNull().default(true),
    notify_jobs: boolean().notNull().default(true),
    /** Both names, folded for searching. */
    search_text: text().notNull(),
    created_at: instant().notNull(),
    deleted_at: instant(),
  },
  (t) => [check("only_operators_drive", sql`${t.role} = 'operator' or ${t.vehicle_type} is null`)],
);

/** What each write with an idempotency key came to: the ids it made or its refusal, never its answer. */
export const writeOutcomes = pgTable(
  "write_outcomes",
  {
    account_id: uuid().notNull(),
    key: text().notNull(),
    fingerprint: text().notNull(),
    ids: text().array().notNull(),
    error: jsonb().$type<ErrorBody>(),
    created_at: instant().notNull(),
  },
  (t) => [primaryKey({ columns: [t.account_id, t.key] }), index().on(t.created_at)],
);

/** In the shape that rate-limiter-flexible expects. Unlogged: a crash may forget these counts. */
export const rateLimits = pgTable("rate_limits", {
  key: text().primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: "number" }),
});

import { sql } from "drizzle-orm";
import {
  bigint,
  char,
  check,
  doublePrecision,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from "drizzle-orm/pg-core";
import { profiles } from "./accounts";
import { alertKind, eventKind, handover, instant, status } from "./columns";
import { requests } from "./requests";

/** Apart from requests, so that no query for a list can carry a code by accident. */
export const handoverCodes = pgTable(
  "handover_codes",
  {
    request_id: uuid()
      .notNull()
      .references(() => requests.id),
    handover: handover().notNull(),
    code: char({ length: 4 }).notNull(),
    salt: text().notNull(),
    pass_token: text().notNull().unique(),
    wrong_entries: integer().notNull().default(0),
    locked_until: instant(),
    used_at: instant(),
  },
  (t) => [
    primaryKey({ columns: [t.request_id, t.handover] }),
    unique("codes_differ").on(t.request_id, t.code),
  ],
);

/** Kept to recognise an offline move that was made while its code still held. */
export const replacedCodes = pgTable(
  "replaced_codes",
  {
    id: bigint({ mode: "number" }).primaryKey().generatedByDefaultAsIdentity(),
    request_id: uuid()
      .notNull()
      .references(() => requests.id),
    handover: handover().notNull(),
    code: char({ length: 4 }).notNull(),
    replaced_at: instant().notNull(),
  },
  (t) => [index().on(t.request_id)],
);

/** Append-only. A trigger fills `position`, `facts` and `hash`, whatever the writer gives. */
export const statusEvents = pgTable(
  "status_events",
  {
    id: bigint({ mode: "number" }).primaryKey().generatedByDefaultAsIdentity(),
    request_id: uuid()
      .notNull()
      .references(() => requests.id),
    position: integer().notNull().default(0),
    kind: eventKind().notNull(),
    from_status: status(),
    to_status: status().notNull(),
    actor_id: uuid().references(() => profiles.id),
    at: instant().notNull(),
    occurred_at: instant().notNull(),
    note: text(),
    /** The digest of what a receipt would have printed of the request at this entry. */
    facts: text().notNull().default(""),
    hash: text().notNull().default(""),
  },
  (t) => [unique("one_chain").on(t.request_id, t.position)],
);

export const locationPings = pgTable(
  "location_pings",
  {
    id: bigint({ mode: "number" }).primaryKey().generatedByDefaultAsIdentity(),
    request_id: uuid()
      .notNull()
      .references(() => requests.id),
    operator_id: uuid().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    accuracy_m: doublePrecision(),
    recorded_at: instant().notNull(),
    /** Uncorrected, so it is the same however often the fix is sent. */
    device_time: instant().notNull(),
  },
  (t) => [
    unique("one_ping_per_fix").on(t.request_id, t.device_time),
    index().on(t.request_id, t.recorded_at),
    index().on(t.recorded_at),
  ],
);

export const ratings = pgTable(
  "ratings",
  {
    id: uuid().primaryKey(),
    request_id: uuid()
      .notNull()
      .references(() => requests.id),
    rater_id: uuid()
      .notNull()
      .references(() => profiles.id),
    ratee_id: uuid()
      .notNull()
      .references(() => profiles.id),
    stars: integer().notNull(),
    comment: text(),
    created_at: instant().notNull(),
  },
  (t) => [
    unique("one_rating_each").on(t.request_id, t.rater_id),
    index().on(t.ratee_id, t.created_at),
    check("one_to_five_stars", sql`stars between 1 and 5`),
  ],
);

export const notifications = pgTable(
  "notifications",
  {
    id: bigint({ mode: "number" }).primaryKey().generatedByDefaultAsIdentity(),
    profile_id: uuid().notNull(),
    request_id: uuid()
      .notNull()
      .references(() => requests.id),
    kind: alertKind().notNull(),
    created_at: instant().notNull(),
    read_at: instant(),
  },
  (t) => [index().on(t.profile_id, t.id), index().on(t.created_at)],
);

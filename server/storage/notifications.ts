import { and, desc, eq, isNull, lt, lte, sql } from "drizzle-orm";
import type { AlertKind } from "@shared/rules/alerts";
import type { Db } from "./database";
import { prepared } from "./prepared";
import type { RequestRow } from "./requests";
import { notifications, requests } from "./schema";
import { only, pick, slot } from "./slots";

export interface NewAlert {
  profile_id: string;
  request_id: string;
  kind: AlertKind;
}

const insertQuery = prepared((db) => {
  const stored = db.$with("stored", {}).as(sql`
    insert into notifications (profile_id, request_id, kind, created_at)
    select profile_id, request_id, kind, ${slot("at")} from json_populate_recordset(null::notifications, ${slot("alerts")})`);
  return db
    .with(stored)
    .select({ done: sql`true` })
    .from(sql`(values (1)) one`);
});

export async function insertAlerts(db: Db, alerts: NewAlert[], at: string): Promise<void> {
  await insertQuery(db).execute({ alerts: JSON.stringify(alerts), at });
}

export interface AlertRow extends Omit<typeof notifications.$inferSelect, "profile_id"> {
  request: Pick<
    RequestRow,
    "reference" | "pickup_area" | "dropoff_area" | "cancel_reason" | "failure_reason"
  >;
}

const own = eq(notifications.profile_id, slot("viewer"));

const listQuery = prepared((db) =>
  db
    .select({
      ...pick(notifications, ["id", "kind", "request_id", "created_at", "read_at"]),
      request: pick(requests, [
        "reference",
        "pickup_area",
        "dropoff_area",
        "cancel_reason",
        "failure_reason",
      ]),
    })
    .from(notifications)
    .innerJoin(requests, eq(requests.id, notifications.request_id))
    .where(and(own, lt(notifications.id, slot("before"))))
    .orderBy(desc(notifications.id))
    .limit(sql.placeholder("limit")),
);

export function listAlertRows(db: Db, viewer: string, before: number, limit: number): Promise<AlertRow[]> {
  return listQuery(db).execute({ viewer, before, limit });
}

// Alerts are read oldest first, so the unread ones are always among the newest.
const unreadQuery = prepared((db) =>
  db
    .select({ unread: sql`count(*) filter (where read_at is null)`.mapWith(Number) })
    .from(
      db
        .select({ read_at: notifications.read_at })
        .from(notifications)
        .where(own)
        .orderBy(desc(notifications.id))
        .limit(100)
        .as("newest"),
    ),
);

export async function countUnread(db: Db, viewer: string): Promise<number> {
  return only(await unreadQuery(db).execute({ viewer })).unread;
}

export async function markRead(db: Db, viewer: string, upTo: number, read_at: string): Promise<void> {
  await db
    .update(notifications)
    .set({ read_at })
    .where(
      and(eq(notifications.profile_id, viewer), lte(notifications.id, upTo), isNull(notifications.read_at)),
    );
}

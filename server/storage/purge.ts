import { lt, sql, type SQL } from "drizzle-orm";
import type { PgColumn } from "drizzle-orm/pg-core";
import type { Db } from "./database";
import {
  locationPings,
  notifications,
  photos,
  rateLimits,
  requests,
  sessions,
  writeOutcomes,
} from "./schema";

/** Small enough that the embedded engine's one connection is soon free again. */
const BATCH = 1000;
/** A photo is stored as a hundred rows or more. */
const PHOTO_BATCH = 10;

/** Runs `change` over the matching rows a batch at a time, along the index on `column`. Two servers take different rows. */
async function inBatches(db: Db, change: SQL, column: PgColumn, matching: SQL, size = BATCH): Promise<void> {
  const batch = sql`select ctid from ${column.table} where ${matching} order by ${column} limit ${size} for update skip locked`;
  let changed: number | null;
  do changed = (await db.execute(sql`${change} where ctid = any(array(${batch}))`)).rowCount;
  while (changed === size);
}

const AGED_BY = {
  pings: locationPings.recorded_at,
  alerts: notifications.created_at,
  outcomes: writeOutcomes.created_at,
  sessions: sessions.expires_at,
  rateLimits: rateLimits.expire,
};

export function purgeBefore(db: Db, kind: keyof typeof AGED_BY, before: string | number): Promise<void> {
  const column = AGED_BY[kind];
  return inBatches(db, sql`delete from ${column.table}`, column, lt(column, before));
}

/** Of the photos due for review, deletes those that no request shows and stops reviewing the others. */
export async function purgeUnusedPhotos(db: Db, at: string): Promise<void> {
  const due = lt(photos.review_at, at);
  const shown = sql`exists (select from ${requests} where photo_path = photos.path or proof_photo_path = photos.path)`;
  await inBatches(db, sql`update ${photos} set review_at = null`, photos.review_at, sql`${due} and ${shown}`);
  await inBatches(
    db,
    sql`delete from ${photos}`,
    photos.review_at,
    sql`${due} and not ${shown}`,
    PHOTO_BATCH,
  );
}

export async function reviewPhoto(db: Db, path: string, review_at: string): Promise<void> {
  await db
    .update(photos)
    .set({ review_at })
    .where(sql`${photos.path} = ${path}`);
}

import { and, eq, or, sql } from "drizzle-orm";
import type { Db } from "./database";
import { accessColumns, type AccessRow } from "./request-views";
import { photos, requests } from "./schema";
import { pick } from "./slots";

export async function insertPhoto(db: Db, photo: typeof photos.$inferInsert): Promise<void> {
  await db.insert(photos).values(photo);
}

export async function findPhoto(
  db: Db,
  path: string,
): Promise<{ owner_id: string; content: Buffer } | undefined> {
  return (
    await db
      .select(pick(photos, ["owner_id", "content"]))
      .from(photos)
      .where(eq(photos.path, path))
  )[0];
}

/** Those of `paths` that this user uploaded, held against the purge until the transaction ends. */
export async function holdOwnPhotos(db: Db, ownerId: string, paths: string[]): Promise<Set<string>> {
  const held = await db
    .select({ path: photos.path })
    .from(photos)
    .where(and(eq(photos.owner_id, ownerId), sql`${photos.path} = any(${sql.param(paths)})`))
    .for("key share");
  return new Set(held.map(({ path }) => path));
}

export function findRequestsShowing(db: Db, path: string): Promise<AccessRow[]> {
  return db
    .select(accessColumns)
    .from(requests)
    .where(or(eq(requests.photo_path, path), eq(requests.proof_photo_path, path)));
}

import { and, desc, eq, getTableColumns, isNotNull, sql } from "drizzle-orm";
import type { Rating } from "@shared/contract/views";
import type { Db } from "./database";
import { jsonRows } from "./json-rows";
import { profiles, ratings, requests } from "./schema";
import { only, pick } from "./slots";

export const ratingsOfRequest = jsonRows<Rating>(
  getTableColumns(ratings),
  sql`from ${ratings} where ${ratings.request_id} = ${requests.id}`,
);

/** False if this party has rated already. */
export async function insertRating(db: Db, rating: Rating): Promise<boolean> {
  return (await db.insert(ratings).values(rating).onConflictDoNothing()).rowCount === 1;
}

export async function findRating(db: Db, id: string): Promise<Rating> {
  return only(await db.select().from(ratings).where(eq(ratings.id, id)));
}

/** Call it holding the profile's lock, or a rating that commits meanwhile would be left out. */
export async function recomputeRating(db: Db, profileId: string): Promise<void> {
  await db.execute(sql`
    update ${profiles} set (rating_avg, rating_count) =
      (select round(avg(stars), 1), count(*) from ${ratings} where ratee_id = ${profileId})
    where id = ${profileId}`);
}

export function latestComments(
  db: Db,
  profileId: string,
  limit: number,
): Promise<Pick<Rating, "id" | "stars" | "comment" | "created_at">[]> {
  return db
    .select(pick(ratings, ["id", "stars", "comment", "created_at"]))
    .from(ratings)
    .where(and(eq(ratings.ratee_id, profileId), isNotNull(ratings.comment)))
    .orderBy(desc(ratings.created_at))
    .limit(limit);
}

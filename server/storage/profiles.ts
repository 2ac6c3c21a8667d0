import { and, eq, isNull } from "drizzle-orm";
import type { Profile } from "@shared/contract/account";
import type { Db } from "./database";
import { prepared } from "./prepared";
import { accounts, profiles } from "./schema";
import { pick, slot } from "./slots";

export type NewProfile = typeof profiles.$inferInsert;

export const PARTY_FIELDS = [
  "id",
  "display_name",
  "business_name",
  "vehicle_type",
  "rating_avg",
  "rating_count",
  "completed_jobs",
] as const;
export type PartyRow = Pick<typeof profiles.$inferSelect, (typeof PARTY_FIELDS)[number] | "phone">;

const profileQuery = prepared((db) =>
  db
    .select({
      ...pick(profiles, [
        ...PARTY_FIELDS,
        "role",
        "phone",
        "base_city",
        "base_lat",
        "base_lng",
        "country",
        "time_zone",
        "currency",
        "push_id",
        "notify_bids",
        "notify_jobs",
        "created_at",
      ]),
      email: accounts.email,
    })
    .from(profiles)
    .innerJoin(accounts, eq(accounts.id, profiles.id))
    .where(eq(profiles.id, slot("id"))),
);

export async function findProfile(db: Db, id: string): Promise<Profile | undefined> {
  return (await profileQuery(db).execute({ id }))[0];
}

const lockQuery = prepared((db) =>
  db
    .select({ active_jobs: profiles.active_jobs })
    .from(profiles)
    .where(and(eq(profiles.id, slot("id")), isNull(profiles.deleted_at)))
    .for("no key update"),
);

/** Nothing if it has been deleted. Take any request locks first. */
export async function lockLiveProfile(db: Db, id: string): Promise<{ active_jobs: number } | undefined> {
  return (await lockQuery(db).execute({ id }))[0];
}

export async function insertProfile(db: Db, profile: NewProfile): Promise<void> {
  await db.insert(profiles).values(profile);
}

export async function updateProfile(db: Db, id: string, changes: Partial<NewProfile>): Promise<void> {
  await db.update(profiles).set(changes).where(eq(profiles.id, id));
}

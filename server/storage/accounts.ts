import { and, eq, gt, ne } from "drizzle-orm";
import type { Db } from "./database";
import { prepared } from "./prepared";
import { accounts, notifications, profiles, sessions, writeOutcomes } from "./schema";
import { pick, slot } from "./slots";

export type AccountRow = typeof accounts.$inferSelect;

/** What nearly every call needs to know of its caller's profile. */
const CALLER_FIELDS = ["id", "role", "currency", "time_zone", "country", "base_lat", "base_lng"] as const;
export type Viewer = Pick<typeof profiles.$inferSelect, (typeof CALLER_FIELDS)[number]>;

interface SessionRow {
  account_id: string;
  expires_at: string;
  viewer: Viewer | null;
}

const sessionQuery = prepared((db) =>
  db
    .select({ ...pick(sessions, ["account_id", "expires_at"]), viewer: pick(profiles, CALLER_FIELDS) })
    .from(sessions)
    .leftJoin(profiles, eq(profiles.id, sessions.account_id))
    .where(and(eq(sessions.token_hash, slot("tokenHash")), gt(sessions.expires_at, slot("at")))),
);

export async function findSession(db: Db, tokenHash: string, at: string): Promise<SessionRow | undefined> {
  return (await sessionQuery(db).execute({ tokenHash, at }))[0];
}

export async function insertSession(db: Db, session: typeof sessions.$inferInsert): Promise<void> {
  await db.insert(sessions).values(session);
}

export async function extendSession(db: Db, tokenHash: string, expires_at: string): Promise<void> {
  await db.update(sessions).set({ expires_at }).where(eq(sessions.token_hash, tokenHash));
}

export async function deleteSession(db: Db, tokenHash: string): Promise<void> {
  await db.delete(sessions).where(eq(sessions.token_hash, tokenHash));
}

/** Gives the hashes of the sessions that it ended. */
export async function deleteSessionsOf(db: Db, accountId: string, keepHash = ""): Promise<string[]> {
  const ended = await db
    .delete(sessions)
    .where(and(eq(sessions.account_id, accountId), ne(sessions.token_hash, keepHash)))
    .returning({ hash: sessions.token_hash });
  return ended.map(({ hash }) => hash);
}

/** False if the e-mail is taken. */
export async function insertAccount(db: Db, account: AccountRow): Promise<boolean> {
  const inserted = await db
    .insert(accounts)
    .values(account)
    .onConflictDoNothing()
    .returning({ id: accounts.id });
  return inserted.length > 0;
}

export async function findAccount(
  db: Db,
  by: "id" | "email",
  value: string,
): Promise<AccountRow | undefined> {
  return (await db.select().from(accounts).where(eq(accounts[by], value)))[0];
}

export async function lockAccount(db: Db, id: string): Promise<AccountRow | undefined> {
  return (await db.select().from(accounts).where(eq(accounts.id, id)).for("no key update"))[0];
}

export async function setPasswordHash(db: Db, id: string, password_hash: string): Promise<void> {
  await db.update(accounts).set({ password_hash }).where(eq(accounts.id, id));
}

export async function deleteAccountRows(db: Db, id: string): Promise<void> {
  await db.delete(notifications).where(eq(notifications.profile_id, id));
  await db.delete(writeOutcomes).where(eq(writeOutcomes.account_id, id));
  await db.delete(accounts).where(eq(accounts.id, id));
}

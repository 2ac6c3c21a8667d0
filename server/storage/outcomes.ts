import { and, eq, getTableName } from "drizzle-orm";
import pg from "pg";
import type { Db } from "./database";
import { prepared } from "./prepared";
import { rootCause } from "./errors";
import { writeOutcomes } from "./schema";
import { pick, slot, slots } from "./slots";

const UNIQUE_VIOLATION = "23505";

type OutcomeRow = typeof writeOutcomes.$inferSelect;
export type Outcome = Pick<OutcomeRow, "fingerprint" | "ids" | "error">;

const findQuery = prepared((db) =>
  db
    .select(pick(writeOutcomes, ["fingerprint", "ids", "error"]))
    .from(writeOutcomes)
    .where(and(eq(writeOutcomes.account_id, slot("accountId")), eq(writeOutcomes.key, slot("key")))),
);

export async function findOutcome(db: Db, accountId: string, key: string): Promise<Outcome | undefined> {
  return (await findQuery(db).execute({ accountId, key }))[0];
}

const insertQuery = prepared((db) =>
  db.insert(writeOutcomes).values(slots("account_id", "key", "fingerprint", "ids", "error", "created_at")),
);

/** Fails if another call with this key got there first, having waited for that call to end. */
export async function insertOutcome(db: Db, outcome: OutcomeRow): Promise<void> {
  await insertQuery(db).execute(outcome);
}

export function isKeyTaken(error: unknown): boolean {
  const cause = rootCause(error);
  return (
    cause instanceof pg.DatabaseError &&
    cause.code === UNIQUE_VIOLATION &&
    cause.table === getTableName(writeOutcomes)
  );
}

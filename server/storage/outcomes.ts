import { and, eq } from "drizzle-orm";
import { prepared, type Db } from "./database";
import { writeOutcomes } from "./schema";
import { pick, slot, slots } from "./slots";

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
  db
    .insert(writeOutcomes)
    .values(slots("account_id", "key", "fingerprint", "ids", "error", "created_at"))
    .onConflictDoNothing(),
);

/** False if another call with this key got there first. It waits for that call to end. */
export async function insertOutcome(db: Db, outcome: OutcomeRow): Promise<boolean> {
  return (await insertQuery(db).execute(outcome)).rowCount === 1;
}

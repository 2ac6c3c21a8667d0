import type { Database } from "../../server/storage/database";
import { migrate } from "../../server/storage/migrate";
import { openDatabase } from "../../server/storage/open";

let spare: Database | undefined;

/**
 * An empty database in memory. Starting its engine costs more than most tests, so closing it keeps the engine
 * for the next one. That holds the process open: use it only under a runner that ends its workers.
 */
export async function borrowDatabase(): Promise<Database> {
  const kept = spare;
  spare = undefined;
  const database = kept ?? (await openDatabase({ memory: true }));
  if (kept) {
    const client = await kept.engine.pool.connect();
    await client.query("drop schema public cascade; create schema public");
    // A new connection has no settings or prepared statements.
    client.release(true);
    await kept.transaction((tx) => migrate(tx));
  }
  return { ...database, engine: { ...database.engine, close: async () => void (spare = database) } };
}

import { randomBytes } from "node:crypto";
import { sql } from "drizzle-orm";
import type { Progress } from "../../progress";
import type { Database, Db, Engine } from "../database";
import { schemaVersion } from "../migrate";
import { countRows, FORMAT, writeBackupFile, type Batch, type Header } from "./file";
import { commas, countOf, listTables, NO_TIME_LIMITS, type Table } from "./tables";

/** Every table at one moment, each behind a cursor. */
interface Snapshot {
  header: Header;
  cursors: { name: string; table: Table }[];
}

/** Rows a batch: few where each may hold a photo. */
const batchSize = ({ columns }: Table): number => (columns.some(({ type }) => type === "bytea") ? 8 : 500);

/** Drizzle would parse the values. */
const AS_SENT = { rowMode: "array", types: { getTypeParser: () => String } } as const;

async function takeSnapshot(tx: Db, now: number, hold: "with hold" | "without hold"): Promise<Snapshot> {
  await tx.execute(sql`set transaction isolation level repeatable read, read only`);
  await tx.execute(NO_TIME_LIMITS);
  const header: Header = {
    ...FORMAT,
    schema: await schemaVersion(tx),
    created_at: new Date(now).toISOString(),
    tables: [],
  };
  const cursors: Snapshot["cursors"] = [];
  for (const table of await listTables(tx)) {
    const name = `dump_${randomBytes(8).toString("hex")}`;
    const columns = table.columns.map((column) => column.name);
    await tx.execute(sql`
      declare ${sql.raw(name)} no scroll cursor ${sql.raw(hold)} for
      select ${commas(columns.map((column) => sql.identifier(column)))} from ${sql.identifier(table.name)}`);
    cursors.push({ name, table });
    header.tables.push({ name: table.name, columns, rows: await countOf(tx, table.name) });
  }
  return { header, cursors };
}

async function write(
  db: Db,
  { header, cursors }: Snapshot,
  path: string,
  progress: Progress,
): Promise<number> {
  async function* batches(): AsyncGenerator<Batch> {
    let done = 0;
    for (const { name, table } of cursors) {
      for (;;) {
        const { rows } = await db.$client.query({
          text: `fetch ${batchSize(table)} from ${name}`,
          ...AS_SENT,
        });
        if (rows.length === 0) break;
        yield { table: table.name, rows };
        progress("Backing up", (done += rows.length), countRows(header));
      }
    }
  }
  await writeBackupFile(path, header, batches());
  return countRows(header);
}

/** For the copy, and as much again for the backup and for those who go on writing. */
async function hasRoomForCopy({ pool, freeBytes }: Engine): Promise<boolean> {
  if (!freeBytes) return false;
  const { rows } = await pool.query<{ bytes: string }>(
    "select pg_database_size(current_database()) as bytes",
  );
  return freeBytes() > 2 * Number(rows[0]?.bytes);
}

/**
 * Writes every row as it stood at one moment, and gives their number. A transaction would keep the embedded engine's
 * one connection throughout, so that engine holds its cursors instead: the commit copies their rows to temporary
 * files, which is many times quicker, and they are then read between other users' calls.
 */
export async function dump(
  database: Database,
  path: string,
  now: number,
  progress: Progress,
): Promise<number> {
  if (!(await hasRoomForCopy(database.engine))) {
    return database.transaction(async (tx) =>
      write(tx, await takeSnapshot(tx, now, "without hold"), path, progress),
    );
  }
  const held = await database.transaction((tx) => takeSnapshot(tx, now, "with hold"));
  try {
    return await write(database.db, held, path, progress);
  } finally {
    // This fails only if the engine has restarted, which closed them.
    await database.engine.pool
      .query(held.cursors.map(({ name }) => `close ${name}`).join(";"))
      .catch(() => {});
  }
}

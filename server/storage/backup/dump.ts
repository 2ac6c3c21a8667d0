import { sql } from "drizzle-orm";
import type { Progress } from "../../progress";
import type { Database, Db } from "../database";
import { schemaVersion } from "../migrate";
import { countRows, FORMAT, writeBackupFile, type Batch, type Header } from "./file";
import { commas, countOf, listTables, NO_TIME_LIMITS, type Table } from "./tables";

/** Rows a batch: few where each may hold a photo. */
const batchSize = ({ columns }: Table): number => (columns.some(({ type }) => type === "bytea") ? 8 : 2000);

async function* readTable(tx: Db, table: Table): AsyncGenerator<Batch> {
  const values = commas(table.columns.map(({ name }) => sql`${sql.identifier(name)}::text`));
  await tx.execute(
    sql`declare dump no scroll cursor for select to_json(array[${values}]) as row from ${sql.identifier(table.name)}`,
  );
  for (;;) {
    const { rows } = await tx.execute<{ row: Batch["rows"][number] }>(
      sql.raw(`fetch ${batchSize(table)} from dump`),
    );
    if (rows.length === 0) break;
    yield { table: table.name, rows: rows.map(({ row }) => row) };
  }
  await tx.execute(sql`close dump`);
}

/** Writes every row as it stood at one moment, and gives their number. */
export function dump(database: Database, path: string, now: number, progress: Progress): Promise<number> {
  return database.transaction(async (tx) => {
    await tx.execute(sql`set transaction isolation level repeatable read, read only`);
    await tx.execute(NO_TIME_LIMITS);
    const tables = await listTables(tx);
    const header: Header = {
      ...FORMAT,
      schema: await schemaVersion(tx),
      created_at: new Date(now).toISOString(),
      tables: [],
    };
    for (const { name, columns } of tables) {
      header.tables.push({
        name,
        columns: columns.map((column) => column.name),
        rows: await countOf(tx, name),
      });
    }

    async function* batches(): AsyncGenerator<Batch> {
      let done = 0;
      for (const table of tables) {
        for await (const batch of readTable(tx, table)) {
          yield batch;
          progress("Backing up", (done += batch.rows.length), countRows(header));
        }
      }
    }
    await writeBackupFile(path, header, batches());
    return countRows(header);
  });
}

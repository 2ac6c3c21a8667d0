import { sql, type SQL } from "drizzle-orm";
import { HostError } from "../../host-error";
import type { Progress } from "../../progress";
import type { Database, Db } from "../database";
import { lockVersion, migrate } from "../migrate";
import { countRows, readBatches, type Batch, type Header } from "./file";
import { commas, countOf, listTables, NO_TIME_LIMITS, type Table } from "./tables";

async function refuseUnlessUnused(tx: Db, header: Header): Promise<void> {
  const version = await lockVersion(tx);
  const { rows: others } = await tx.execute(sql`
    select from pg_stat_activity
    where datname = current_database() and application_name = 'courier' and pid <> pg_backend_pid()`);
  if (others.length > 0)
    throw new HostError("A server is using this database. Stop it first. Nothing was changed.");
  for (const { name } of await listTables(tx)) {
    if ((await countOf(tx, name)) === 0) continue;
    throw new HostError(
      `This database already holds data (in ${name}). Restore into an empty one. Nothing was changed.`,
    );
  }
  if (version > header.schema) {
    throw new HostError(
      "This database was set up by a later release than the backup. Restore into a new one.",
    );
  }
}

/** The rows arrive in no order and already carry what the triggers gave them. Returns what puts the rules back. */
async function liftRules(tx: Db, tables: Table[]): Promise<SQL[]> {
  const { rows: keys } = await tx.execute<{ drop: string; add: string }>(sql`
    select format('alter table %s drop constraint %I', conrelid::regclass, conname) as drop,
      format('alter table %s add constraint %I %s', conrelid::regclass, conname, pg_get_constraintdef(oid)) as add
    from pg_constraint where contype = 'f' and connamespace = current_schema()::regnamespace`);
  for (const key of keys) await tx.execute(sql.raw(key.drop));
  for (const { name } of tables)
    await tx.execute(sql`alter table ${sql.identifier(name)} disable trigger user`);
  return [
    ...keys.map((key) => sql.raw(key.add)),
    ...tables.map(({ name }) => sql`alter table ${sql.identifier(name)} enable trigger user`),
  ];
}

function insert(batch: Batch, header: Header, tables: Table[]): SQL {
  const isThis = ({ name }: { name: string }): boolean => name === batch.table;
  const names = header.tables.find(isThis)?.columns ?? [];
  const values = names.map((name, index) => {
    const column = tables.find(isThis)?.columns.find((candidate) => candidate.name === name);
    if (!column)
      throw new HostError(`The backup holds ${batch.table}.${name}, which its schema version does not have.`);
    return sql.raw(`(row ->> ${index})::${column.type}`);
  });
  return sql`
    insert into ${sql.identifier(batch.table)} (${commas(names.map((name) => sql.identifier(name)))})
    overriding system value
    select ${commas(values)} from jsonb_array_elements(${JSON.stringify(batch.rows)}) as row`;
}

/** So that the next id follows the restored ones. */
function advanceCounters({ name: table, columns }: Table): SQL[] {
  return columns
    .filter((column) => column.counts_up)
    .map(
      ({ name }) =>
        sql`select setval(pg_get_serial_sequence(${table}, ${name}), max(${sql.identifier(name)})) from ${sql.identifier(table)}`,
    );
}

/** One transaction: builds the schema that the backup was made under, fills it, then migrates it on. */
export function load(database: Database, path: string, header: Header, progress: Progress): Promise<void> {
  return database.transaction(async (tx) => {
    await tx.execute(NO_TIME_LIMITS);
    await refuseUnlessUnused(tx, header);
    await migrate(tx, header.schema);
    const tables = await listTables(tx);
    const rules = await liftRules(tx, tables);
    let done = 0;
    for await (const batch of readBatches(path)) {
      await tx.execute(insert(batch, header, tables));
      progress("Restoring", (done += batch.rows.length), countRows(header));
    }
    const analyses = tables.map(({ name }) => sql`analyze ${sql.identifier(name)}`);
    for (const statement of [...analyses, ...rules, ...tables.flatMap(advanceCounters)])
      await tx.execute(statement);
    await migrate(tx);
  });
}

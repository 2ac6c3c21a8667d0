import { sql, type SQL, type SQLChunk } from "drizzle-orm";
import type { Db } from "../database";

export type Table = { name: string; columns: { name: string; type: string; counts_up: boolean }[] };

/** Asked of the database itself, so that no table can be forgotten. Unlogged ones hold nothing worth keeping. */
export async function listTables(db: Db): Promise<Table[]> {
  const { rows } = await db.execute<Table>(sql`
    select relname as name,
      json_agg(json_build_object(
        'name', attname,
        'type', format_type(atttypid, atttypmod),
        'counts_up', pg_get_serial_sequence(pg_class.oid::regclass::text, attname) is not null
      ) order by attnum) as columns
    from pg_class join pg_attribute on attrelid = pg_class.oid
    where relnamespace = current_schema()::regnamespace and relkind = 'r' and relpersistence = 'p'
      and relname <> 'schema_versions' and attnum > 0 and not attisdropped and attgenerated = ''
      and not exists (select from pg_depend where objid = pg_class.oid and deptype = 'e')
    group by relname order by relname`);
  return rows;
}

export async function countOf(db: Db, table: string): Promise<number> {
  const { rows } = await db.execute<{ count: string }>(sql`select count(*) from ${sql.identifier(table)}`);
  return Number(rows[0]?.count);
}

export const commas = (parts: SQLChunk[]): SQL => sql.join(parts, sql`, `);

/** A backup may wait on a slow disk for longer than any call should. */
export const NO_TIME_LIMITS = sql`set local idle_in_transaction_session_timeout = 0; set local statement_timeout = 0`;

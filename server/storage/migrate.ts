import { sql } from "drizzle-orm";
import { readMigrationFiles } from "drizzle-orm/migrator";
import { HostError } from "../host-error";
import { packagePath } from "../paths";
import type { Db } from "./database";

/** Any number that nothing else in the database locks. */
const MIGRATION_LOCK = 7_406_001;

const migrations = (): string[][] =>
  readMigrationFiles({ migrationsFolder: packagePath("migrations") }).map((migration) => migration.sql);

/** A schema's version is the number of migrations behind it. */
export const latestVersion = (): number => migrations().length;

/** The database's version, 0 when it is empty. Other servers wait here until the transaction ends. */
export async function lockVersion(tx: Db): Promise<number> {
  await tx.execute(sql`select pg_advisory_xact_lock(${MIGRATION_LOCK})`);
  await tx.execute(sql`create table if not exists schema_versions (version integer primary key)`);
  return schemaVersion(tx);
}

export async function schemaVersion(db: Db): Promise<number> {
  const { rowCount } = await db.execute(sql`select where to_regclass('schema_versions') is not null`);
  if (rowCount === 0) return 0;
  const { rows } = await db.execute<{ version: number | null }>(
    sql`select max(version) as version from schema_versions`,
  );
  return rows[0]?.version ?? 0;
}

export function refuseNewer(version: number): void {
  if (version <= latestVersion()) return;
  throw new HostError(
    `The database is from a newer release (schema ${version}; this one knows ${latestVersion()}). Upgrade courier to open it.`,
  );
}

export async function migrate(tx: Db, target = latestVersion()): Promise<void> {
  const current = await lockVersion(tx);
  refuseNewer(current);
  for (const [index, statements] of migrations().slice(current, target).entries()) {
    for (const statement of statements) await tx.execute(sql.raw(statement));
    await tx.execute(sql`insert into schema_versions values (${current + index + 1})`);
  }
}

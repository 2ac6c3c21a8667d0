import { HostError } from "../host-error";
import { connect, type Database, type Engine } from "./database";
import { requireCluster } from "./engines/data-directory";
import { openEmbedded } from "./engines/embedded";
import { openPostgres } from "./engines/postgres";
import { latestVersion, migrate, refuseNewer, schemaVersion } from "./migrate";

export type DatabaseSource = { url: string } | { directory: string } | { memory: true };

export function openEngine(source: DatabaseSource): Promise<Engine> {
  if ("url" in source) return openPostgres(source.url);
  return openEmbedded("directory" in source ? source.directory : undefined);
}

async function openChecked(
  source: DatabaseSource,
  check: (database: Database) => Promise<void>,
): Promise<Database> {
  const database = connect(await openEngine(source));
  try {
    await check(database);
    return database;
  } catch (error) {
    await database.engine.close();
    throw error;
  }
}

/** Opens the database, making it if need be, and brings its schema up to date. */
export function openDatabase(source: DatabaseSource): Promise<Database> {
  return openChecked(source, (database) => database.transaction((tx) => migrate(tx)));
}

/**
 * Opens the database as it is. A mistyped setting must not pass for an empty marketplace, and a backup
 * taken before an upgrade must not be the thing that upgrades it.
 */
export async function openExisting(source: DatabaseSource, { allowOlder = false } = {}): Promise<Database> {
  if ("directory" in source) requireCluster(source.directory);
  return openChecked(source, async ({ db }) => {
    const version = await schemaVersion(db);
    if (version === 0)
      throw new HostError(`The database is empty. Check ${"url" in source ? "DATABASE_URL" : "DATA_DIR"}.`);
    refuseNewer(version);
    if (version < latestVersion() && !allowOlder)
      throw new HostError("The database is from an earlier release. Start courier serve to upgrade it.");
  });
}

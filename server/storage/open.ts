import { connect, type Database, type Engine } from "./database";
import { openEmbedded } from "./engines/embedded";
import { openPostgres } from "./engines/postgres";
import { migrate } from "./migrate";

export type DatabaseSource = { url: string } | { directory: string } | { memory: true };

export function openEngine(source: DatabaseSource): Promise<Engine> {
  if ("url" in source) return openPostgres(source.url);
  return openEmbedded("directory" in source ? source.directory : undefined);
}

/** Opens the database and brings its schema up to date. */
export async function openDatabase(source: DatabaseSource): Promise<Database> {
  const database = connect(await openEngine(source));
  try {
    await database.transaction((tx) => migrate(tx));
    return database;
  } catch (error) {
    await database.engine.close();
    throw error;
  }
}

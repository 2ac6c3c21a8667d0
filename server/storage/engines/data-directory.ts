import { closeSync, existsSync, mkdirSync, openSync, readFileSync, statSync } from "node:fs";
import { join, resolve } from "node:path";
import { tryLock } from "fs-native-extensions";
import { HostError, reasonOf } from "../../host-error";
import { POSTGRES_VERSION } from "./empty-cluster";

const clusterIn = (directory: string): string => resolve(directory, "postgres");

export interface DataDirectory {
  cluster: string;
  release(): void;
}

/** Takes the directory for this process. The kernel holds the lock, so a paused process keeps it and a dead one does not. */
export function claimDirectory(directory: string): DataDirectory {
  const path = resolve(directory);
  const lock = openLock(path);
  try {
    if (!tryLock(lock))
      throw new HostError(`The data directory ${path} is in use by another courier process.`);
    const cluster = clusterIn(path);
    checkVersion(cluster);
    return { cluster, release: () => closeSync(lock) };
  } catch (error) {
    closeSync(lock);
    throw error;
  }
}

export function requireCluster(directory: string): void {
  // Unlike existsSync, this throws where the directory is there but closed to this user.
  if (statSync(clusterIn(directory), { throwIfNoEntry: false })) return;
  throw new HostError(
    `There is no database in ${directory}. Set DATA_DIR or DATABASE_URL as the server has it.`,
  );
}

function openLock(path: string): number {
  try {
    mkdirSync(path, { recursive: true, mode: 0o700 });
    return openSync(join(path, "lock"), "a", 0o600);
  } catch (error) {
    throw new HostError(`Cannot use DATA_DIR ${path}: ${reasonOf(error)}.`);
  }
}

function checkVersion(cluster: string): void {
  if (!existsSync(cluster)) return;
  const version = readFileSync(join(cluster, "PG_VERSION"), "utf8").trim();
  if (version === POSTGRES_VERSION) return;
  throw new HostError(
    `${cluster} holds PostgreSQL ${version} files, and this release opens ${POSTGRES_VERSION}. ` +
      "Back it up with the release that made it, and restore that here.",
  );
}

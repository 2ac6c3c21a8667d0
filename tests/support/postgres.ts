import { execFile, execFileSync } from "node:child_process";
import { randomUUID } from "node:crypto";
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { delimiter, join } from "node:path";
import { promisify } from "node:util";
import pg from "pg";
import { freePort } from "./free-port";

const DEBIAN = "/usr/lib/postgresql";

/** The folder of an installed PostgreSQL's programs, if there is one. */
export function findPostgres(): string | undefined {
  const versions = existsSync(DEBIAN) ? readdirSync(DEBIAN).sort((a, b) => Number(b) - Number(a)) : [];
  return [
    ...(process.env.PATH ?? "").split(delimiter),
    ...versions.map((version) => join(DEBIAN, version, "bin")),
  ].find((folder) => ["initdb", "pg_ctl", "postgres"].every((program) => existsSync(join(folder, program))));
}

/** PostgreSQL refuses to run as root. */
function owner() {
  if (process.getuid?.() !== 0) return undefined;
  const id = (flag: string) => Number(execFileSync("id", [flag, "postgres"], { encoding: "utf8" }));
  return { uid: id("-u"), gid: id("-g") };
}

/** A throwaway PostgreSQL on a free local port. `settings` are such as "fsync=off". */
export async function startCluster(settings: string[] = []) {
  const programs = findPostgres();
  if (!programs) throw new Error("PostgreSQL is not installed.");
  const user = owner();
  const directory = mkdtempSync(join(tmpdir(), "courier-postgres-"));
  if (user) chownSync(directory, user.uid, user.gid);
  const run = (program: string, ...args: string[]) =>
    promisify(execFile)(join(programs, program), ["-D", directory, ...args], { ...user, cwd: directory });

  const port = await freePort();
  const options = [
    `port=${port}`,
    "listen_addresses=127.0.0.1",
    "unix_socket_directories=",
    "max_connections=300",
    ...settings,
  ];
  const start = () =>
    run(
      "pg_ctl",
      "start",
      "-l",
      join(directory, "log"),
      "-o",
      options.map((option) => `-c ${option}`).join(" "),
    );
  /** "immediate" is a crash: the next start recovers from the log. */
  const stop = (mode: "fast" | "immediate" = "immediate") => run("pg_ctl", "stop", "-m", mode);

  await run("initdb", "-U", "postgres", "-A", "trust", "-E", "UTF8", "--locale=C.UTF-8", "--no-sync");
  await start();
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    start,
    stop,
    async remove() {
      if (existsSync(join(directory, "postmaster.pid"))) await stop();
      rmSync(directory, { recursive: true, force: true });
    },
  };
}

/** Runs one statement on a connection of its own. */
export async function runSql(url: string, text: string, values?: unknown[]) {
  const client = new pg.Client(url);
  await client.connect();
  try {
    return (await client.query(text, values)).rows;
  } finally {
    await client.end();
  }
}

/** Makes an empty database in the cluster, and gives its address. */
export async function createDatabase(clusterUrl: string): Promise<string> {
  const name = `test_${randomUUID().replaceAll("-", "")}`;
  await runSql(clusterUrl, `create database ${name}`);
  return new URL(name, clusterUrl).href;
}

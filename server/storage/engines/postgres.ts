import type { Socket } from "node:net";
import type pg from "pg";
import { HostError, reasonOf } from "../../host-error";
import type { Engine } from "../database";
import { createPool } from "./pool";

export async function openPostgres(url: string): Promise<Engine> {
  const pool = createPool({
    connectionString: url,
    application_name: "courier",
    max: 16,
    idleTimeoutMillis: 300_000,
    connectionTimeoutMillis: 10_000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
    // A server that freezes inside a transaction must not keep its row locks from the others.
    idle_in_transaction_session_timeout: 60_000,
  });
  try {
    await pool.query("select 1");
  } catch (error) {
    await pool.end();
    throw new HostError(`Cannot use the database in DATABASE_URL: ${reasonOf(error)}.`);
  }
  return { kind: "postgres", pool, close: () => pool.end() };
}

/**
 * A database that vanishes without closing its connections would keep their calls waiting until TCP gives up,
 * a quarter of an hour later. Not for migrations or backups, whose statements may rightly take long.
 */
export function hangUpOnSilence({ kind, pool }: Engine, afterMs = 30_000): void {
  if (kind !== "postgres") return;
  const socketOf = (client: pg.PoolClient): Socket =>
    (client as unknown as pg.Client).connection.stream as Socket;
  function hangUp(this: Socket): void {
    this.destroy();
  }
  pool
    .on("acquire", (client) => socketOf(client).setTimeout(afterMs, hangUp))
    .on("release", (_error, client) => socketOf(client).setTimeout(0, hangUp));
}

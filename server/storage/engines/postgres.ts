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

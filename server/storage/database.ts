import { drizzle, type NodePgDatabase } from "drizzle-orm/node-postgres";
import type pg from "pg";
import { isAfterAbort } from "./errors";
import { gatherWrites, shareTrips } from "./round-trips";

/** Somewhere to run a query: the pool, or the one connection of a transaction. */
export type Db = NodePgDatabase & { $client: Pick<pg.Pool, "query"> };

/** Either engine, behind the same driver. The embedded one has a single connection. */
export interface Engine {
  kind: "embedded" | "postgres";
  pool: pg.Pool;
  /** The room on the embedded engine's disk, or in memory if it has none. */
  freeBytes?(): number;
  close(): Promise<void>;
}

/**
 * Takes a statement whose result nobody needs. It keeps its place in the order, travels with the
 * statements after it, and fails the transaction if it fails.
 */
export type Unawaited = (statement: Promise<unknown>) => void;

export interface Database {
  engine: Engine;
  db: Db;
  /** Inside `work`, use only `tx`: on the embedded engine, `db` would wait for `tx` to end. */
  transaction<T>(work: (tx: Db, unawaited: Unawaited) => Promise<T>): Promise<T>;
}

export function connect(engine: Engine): Database {
  // One Drizzle handle a connection, so that prepared queries outlive a transaction.
  const handles = new WeakMap<pg.PoolClient, Db>();

  async function transaction<T>(work: (tx: Db, unawaited: Unawaited) => Promise<T>): Promise<T> {
    const client = await engine.pool.connect();
    const tx = handles.get(client) ?? drizzle({ client: gatherWrites(client) });
    handles.set(client, tx);
    // Failures come in no fixed order, and all but the cause only say that the transaction was aborted.
    const failures: unknown[] = [];
    const cause = (): unknown => failures.find((error) => !isAfterAbort(error)) ?? failures[0];
    const sent: Promise<unknown>[] = [];
    const unawaited: Unawaited = (statement) =>
      void sent.push(statement.catch((error) => failures.push(error)));
    let broken = false;
    try {
      unawaited(tx.$client.query("begin"));
      const result = await work(tx, unawaited);
      await Promise.all([...sent, tx.$client.query("commit")]);
      if (failures.length > 0) throw cause();
      return result;
    } catch (error) {
      await client.query("rollback").catch(() => (broken = true));
      failures.push(error);
      throw cause();
    } finally {
      client.release(broken);
    }
  }

  return { engine, db: drizzle({ client: shareTrips(engine.pool) }), transaction };
}

import { drizzle, type NodePgDatabase } from "drizzle-orm/node-postgres";
import type pg from "pg";

/** Somewhere to run a query: the pool, or the one connection of a transaction. */
export type Db = NodePgDatabase;

/** Either engine, behind the same driver. The embedded one has a single connection. */
export interface Engine {
  kind: "embedded" | "postgres";
  pool: pg.Pool;
  close(): Promise<void>;
}

export interface Database {
  engine: Engine;
  db: Db;
  /** Inside `work`, use only `tx`: on the embedded engine, `db` would wait for `tx` to end. */
  transaction<T>(work: (tx: Db) => Promise<T>): Promise<T>;
}

export function connect(engine: Engine): Database {
  // One Drizzle handle a connection, so that prepared queries outlive a transaction.
  const handles = new WeakMap<pg.PoolClient, Db>();

  async function transaction<T>(work: (tx: Db) => Promise<T>): Promise<T> {
    const client = await engine.pool.connect();
    const tx = handles.get(client) ?? drizzle(client);
    handles.set(client, tx);
    let broken = false;
    try {
      await client.query("begin");
      const result = await work(tx);
      await client.query("commit");
      return result;
    } catch (error) {
      await client.query("rollback").catch(() => (broken = true));
      throw error;
    } finally {
      client.release(broken);
    }
  }

  return { engine, db: drizzle(engine.pool), transaction };
}

let statementCount = 0;

/** A query that is built and planned once for each connection. */
export function prepared<Statement>(
  build: (db: Db) => { prepare(name: string): Statement },
): (db: Db) => Statement {
  const name = `s${++statementCount}`;
  const statements = new WeakMap<Db, Statement>();
  return (db) => {
    const statement = statements.get(db) ?? build(db).prepare(name);
    statements.set(db, statement);
    return statement;
  };
}

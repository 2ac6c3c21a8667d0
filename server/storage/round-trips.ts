// A round trip to the database costs more than most of our statements, so statements travel together.
import { setImmediate } from "node:timers/promises";
import type pg from "pg";

/** More would keep one database core busy while the others idle. */
const STATEMENTS_A_TRIP = 8;

type Query = (statement: string | pg.QueryConfig, values?: unknown[]) => Promise<pg.QueryResult>;

/** One connection, whose statements leave in one write when they are issued without waiting. */
export function gatherWrites(client: pg.PoolClient): pg.PoolClient {
  const { stream } = (client as pg.PoolClient & Pick<pg.Client, "connection">).connection;
  const query: Query = (statement, values) => {
    stream.cork();
    process.nextTick(() => stream.uncork());
    return client.query(statement, values);
  };
  return { query } as pg.PoolClient;
}

interface Trip {
  connection: Promise<pg.PoolClient>;
  answers: Promise<unknown>[];
}

/**
 * The pool, where prepared statements issued in one turn of the event loop share a connection and a write,
 * whichever calls they belong to. Each still commits or fails alone. Prepared statements are the frequent,
 * short ones; any other may be slow, and travels by itself.
 */
export function shareTrips(pool: pg.Pool): pg.Pool {
  let boarding: Trip | undefined;

  async function depart(answers: Trip["answers"]): Promise<pg.PoolClient> {
    await setImmediate();
    const client = await pool.connect().finally(() => {
      if (boarding?.answers === answers) boarding = undefined;
    });
    // As the pool does itself, a connection that saw a failure is not used again.
    void Promise.allSettled(answers).then((results) =>
      client.release(results.some(({ status }) => status === "rejected")),
    );
    return gatherWrites(client);
  }

  const query: Query = (statement, values) => {
    if (typeof statement === "string" || !statement.name) return pool.query(statement, values);
    if (!boarding || boarding.answers.length === STATEMENTS_A_TRIP) {
      const answers: Trip["answers"] = [];
      boarding = { answers, connection: depart(answers) };
    }
    const answer = boarding.connection.then((client) => client.query(statement, values));
    boarding.answers.push(answer);
    return answer;
  };
  return { query } as pg.Pool;
}

import { once } from "node:events";
import type { AddressInfo } from "node:net";
import pino from "pino";
import { createApp, type AppParts } from "../../server/app";
import { openDatabase, type DatabaseSource } from "../../server/storage/open";
import { borrowDatabase } from "./spare-engine";
import { worldAt } from "./world";

export interface ServerOptions extends Partial<AppParts["settings"]> {
  source?: DatabaseSource | "borrowed";
  /** Stops the clock at this time, so that a rule can be tried exactly on its bound. Otherwise it runs. */
  frozenAt?: string;
}

function movableClock(frozenAt?: string) {
  const base = frozenAt ? () => Date.parse(frozenAt) : Date.now;
  let offset = 0;
  return {
    now: () => base() + offset,
    advance: (ms: number) => void (offset += ms),
    set: (time: string | number) => void (offset = new Date(time).getTime() - base()),
  };
}

export type TestServer = Awaited<ReturnType<typeof startServer>>;

/** The real server in this process, on a free port, with a clock that the test can move. */
export async function startServer({ source = { memory: true }, frozenAt, ...settings }: ServerOptions = {}) {
  const clock = movableClock(frozenAt);
  const logLines: string[] = [];
  const database = await (source === "borrowed" ? borrowDatabase() : openDatabase(source));
  const app = await createApp({
    database,
    clock: clock.now,
    logger: pino({}, { write: (line) => void logLines.push(line) }),
    settings: { publicUrl: () => url, rateLimitFactor: 10_000, ...settings },
  });
  await once(app.server.listen(0, "127.0.0.1"), "listening");
  const url: string = `http://127.0.0.1:${(app.server.address() as AddressInfo).port}`;
  return {
    ...worldAt(url, clock.now),
    clock,
    logLines,
    context: app.context,
    /** Straight to the database, past every rule of the server. */
    sql: async (text: string, values?: unknown[]) => (await database.engine.pool.query(text, values)).rows,
    async close() {
      const closing = app.close();
      app.server.closeAllConnections();
      await closing;
      await database.engine.close();
    },
  };
}

import { randomUUID } from "node:crypto";
import { setTimeout as sleep } from "node:timers/promises";
import type pg from "pg";
import type { Engine } from "../storage/database";
import type { Notice } from "./notice";

const CHANNEL = "courier";
/** NOTIFY carries under 8,000 bytes, and a notice takes under 300. */
const NOTICES_PER_NOTIFY = 25;
/** NOTIFY takes a global lock, so notices gather this long and go in one statement, outside any write. */
const GATHER_MS = 10;
const RETRY_MS = 1000;
const CHECK_MS = 15_000;
/** Past this, the other servers have lost the database too, and make their sockets refetch. */
const MAX_WAITING = 50_000;

interface Receiver {
  deliver(notices: Notice[]): void;
  /** Notices may have been missed. */
  resync(): void;
}

export interface FanOut {
  publish(notices: Notice[]): void;
  close(): Promise<void>;
}

/** Brings each notice to this server's sockets at once, and to those of the others by LISTEN/NOTIFY. */
export async function startFanOut(engine: Engine, receiver: Receiver): Promise<FanOut> {
  if (engine.kind === "embedded") return { publish: receiver.deliver, close: async () => {} };

  const self = randomUUID();
  const closing = new AbortController();
  const pause = (ms: number): Promise<void> =>
    sleep(ms, undefined, { signal: closing.signal }).catch(() => {});
  let waiting: Notice[] = [];
  let sending: Promise<void> | undefined;

  async function send(): Promise<void> {
    while (waiting.length > 0) {
      await pause(GATHER_MS);
      const notices = waiting;
      waiting = [];
      const payloads: string[] = [];
      for (let at = 0; at < notices.length; at += NOTICES_PER_NOTIFY) {
        payloads.push(JSON.stringify([self, notices.slice(at, at + NOTICES_PER_NOTIFY)]));
      }
      try {
        const text = `select pg_notify('${CHANNEL}', payload) from unnest($1::text[]) payload`;
        await engine.pool.query({ name: "notify", text, values: [payloads] });
      } catch {
        if (closing.signal.aborted) break;
        waiting = notices.concat(waiting).slice(-MAX_WAITING);
        await pause(RETRY_MS);
      }
    }
    sending = undefined;
  }

  async function listen(): Promise<pg.PoolClient> {
    const client = await engine.pool.connect();
    client.on("notification", ({ payload = "[]" }) => {
      const [sender, notices = []] = JSON.parse(payload) as [string?, Notice[]?];
      if (sender !== self) receiver.deliver(notices);
    });
    try {
      await client.query(`listen ${CHANNEL}`);
      return client;
    } catch (error) {
      client.release(true);
      throw error;
    }
  }

  /** Resolves once the connection is lost, noisily or in silence, or the server closes. */
  function lost(client: pg.PoolClient): Promise<void> {
    return new Promise((resolve) => {
      let answered = true;
      const check = setInterval(() => {
        if (!answered) return end();
        answered = false;
        client.query("select").then(() => (answered = true), end);
      }, CHECK_MS);
      function end(): void {
        clearInterval(check);
        closing.signal.removeEventListener("abort", end);
        resolve();
      }
      client.once("error", end).once("end", end);
      closing.signal.addEventListener("abort", end);
      if (closing.signal.aborted) end();
    });
  }

  async function keepListening(first: pg.PoolClient): Promise<void> {
    let client: pg.PoolClient | undefined = first;
    for (;;) {
      if (client) {
        await lost(client);
        client.release(true);
      }
      await pause(RETRY_MS);
      if (closing.signal.aborted) return;
      client = await listen().catch(() => undefined);
      if (client) receiver.resync();
    }
  }

  const listening = keepListening(await listen());
  return {
    publish(notices) {
      if (notices.length === 0) return;
      receiver.deliver(notices);
      for (const notice of notices) waiting.push(notice);
      sending ??= send();
    },
    async close() {
      closing.abort();
      await Promise.all([sending, listening]);
    },
  };
}

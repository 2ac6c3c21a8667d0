import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { setTimeout as pause } from "node:timers/promises";
import bcrypt from "bcrypt";
import pg from "pg";
import { routes } from "@shared/contract";
import type { Route } from "@shared/contract/route";
import type { Role } from "@shared/rules/lifecycle";
import { apiAt, type Answer, type Api, type CallOptions } from "../api";
import { ILLEGAL_STATES } from "../legal-state";
import { runSql } from "../postgres";
import { runCourier, startServerProcess } from "../server-process";
import { PASSWORD, profileBody, worldAt } from "../world";

/** Calls start up to this far apart, so that either may come first and most overlap. */
const STAGGER_MS = 15;
/** At the real cost, checking the password would make every deletion lose its race. */
const QUICK_HASH = bcrypt.hashSync(PASSWORD, 4);

export type Runner = Api & { id: string; token: string };
export type Track = Awaited<ReturnType<typeof openTrack>>;
export type Lane = Awaited<ReturnType<Track["lane"]>>;

interface Entry {
  by: Runner;
  route: Route;
  options: CallOptions<Route>;
}

export const entry = <R extends Route>(by: Runner, route: R, options: CallOptions<R>) =>
  ({ by, route, options }) as Entry;

/** Park and Miller's generator. The seed fixes which server takes each call and when it starts. */
function seeded(seed: number) {
  let state = seed * 7919 + 1;
  return () => (state = (state * 48271) % 2147483647) / 2147483647;
}

/** Two `courier serve` processes on one PostgreSQL database. */
export async function openTrack(DATABASE_URL: string) {
  const servers = await Promise.all([1, 2].map(() => startServerProcess({ DATABASE_URL })));
  const world = worldAt(servers[0]!.url);
  const pool = new pg.Pool({ connectionString: DATABASE_URL });
  const sql = async (text: string, values?: unknown[]) => (await pool.query(text, values)).rows;

  async function runner(role: Role): Promise<Runner> {
    const id = randomUUID();
    const email = `${id}@example.com`;
    await sql("insert into accounts (id, email, password_hash, created_at) values ($1, $2, $3, now())", [
      id,
      email,
      QUICK_HASH,
    ]);
    const { token } = await world.anonymous.ok(routes.signIn, { body: { email, password: PASSWORD } });
    const api = apiAt(world.url, token);
    await api.ok(routes.createProfile, { body: profileBody(role) });
    return { ...api, id, token };
  }

  /** A Vendor and Operators of its own, so that lanes can run side by side. */
  async function lane(seed: number) {
    const random = seeded(seed);
    const vendor = await runner("vendor");
    const operators = await Promise.all(Array.from({ length: 50 }, () => runner("operator")));

    /** Sends the calls at once, to the two servers in turn. Each result is "ok" or the refusal's code. */
    async function race(...entries: Entry[]) {
      const first = Math.floor(random() * 2);
      const answers: Answer<Route>[] = await Promise.all(
        entries.map(async ({ by, route, options }, index) => {
          await pause(random() * STAGGER_MS);
          return apiAt(servers[(first + index) % 2]!.url, by.token).call(route, options);
        }),
      );
      for (const { status, text } of answers) assert.ok(status < 500, text);
      return { answers, results: answers.map(({ error }) => error?.code ?? "ok") };
    }

    return { ...world, sql, random, runner, race, vendor, operators, operator: operators[0]! };
  }

  /** Stops both servers, then reports whatever went wrong in any race. */
  async function close() {
    const logs = (await Promise.all(servers.map((server) => server.stop()))).flatMap(({ stdout, stderr }) =>
      (stdout + stderr).split("\n"),
    );
    const illegal = await sql(ILLEGAL_STATES);
    await pool.end();
    const verify = await runCourier(["verify"], { DATABASE_URL });
    const [{ deadlocks }] = await runSql(
      DATABASE_URL,
      "select deadlocks::int from pg_stat_database where datname = current_database()",
    );
    return { illegal, deadlocks, faults: logs.filter((line) => line.includes('"fault"')), verify };
  }

  return { lane, close };
}

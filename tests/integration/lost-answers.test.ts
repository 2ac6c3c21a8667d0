import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { connect, createServer, type AddressInfo } from "node:net";
import { afterAll, expect, test } from "vitest";
import { routes } from "@shared/contract";
import type { Route } from "@shared/contract/route";
import { apiAt, type CallOptions } from "../support/api";
import { serverForFile } from "../support/file-server";
import { actsOnAccount, ALL_ROUTES, callFor, stage } from "../support/scene";
import { otherCode, PASSWORD } from "../support/world";

const server = await serverForFile();
const [vendor, operator, loser, rival] = await Promise.all([
  server.vendor(),
  server.operator(),
  server.operator(),
  server.operator(),
]);
const cast = { vendor, operator, loser };

/** Passes a call on to the server, and hangs up as its answer begins. */
let lostStatus = 0;
const line = createServer((caller) => {
  const upstream = connect(Number(new URL(server.url).port), "127.0.0.1");
  caller.on("error", () => upstream.destroy()).pipe(upstream);
  upstream.once("data", (head) => {
    lostStatus = Number(String(head).split(" ")[1]);
    caller.destroy();
    upstream.destroy();
  });
});
await once(line.listen(0, "127.0.0.1"), "listening");
afterAll(() => void line.close());
const lineUrl = `http://127.0.0.1:${(line.address() as AddressInfo).port}`;

const tables: string[] = (
  await server.sql(
    "select tablename from pg_tables where schemaname = 'public' and tablename <> 'rate_limits'",
  )
).map(({ tablename }) => tablename);
const everything = async () =>
  (
    await server.sql(
      `select ${tables.map((table) => `(select md5(string_agg(t::text, '' order by t::text)) from ${table} t) as ${table}`)}`,
    )
  )[0];

/** Gives the status of the lost answer and of the retry, having checked that the retry changed nothing. */
async function loseThenRetry(token: string | undefined, route: Route, call: CallOptions<Route>) {
  const keyed = { ...call, key: randomUUID() };
  await expect(apiAt(lineUrl, token).call(route, keyed)).rejects.toThrow();
  const lost = lostStatus;
  const before = await everything();
  const retry = await apiAt(server.url, token).call(route, keyed);
  expect(await everything()).toEqual(before);
  return { lost, retry };
}

const WRITES = ALL_ROUTES.filter(([, route]) => route.method !== "get" && !actsOnAccount(route));

test.each(WRITES)("%s has one effect and the same status when its answer is lost", async (_name, route) => {
  const caller = route === routes.placeBid ? rival : route.access === "operator" ? operator : vendor;
  const statuses = [];
  for (const status of ["open", "awarded", "picked_up", "in_transit", "delivered"] as const) {
    const scene = await stage(server, cast, status);
    const { lost, retry } = await loseThenRetry(
      caller.token,
      route,
      await callFor(server, route, scene, caller),
    );
    expect(retry.status).toBe(lost);
    statuses.push(lost);
    if (lost < 300 && route !== routes.move) break;
  }
  expect(Math.min(...statuses)).toBeLessThan(300);
});

test("so have an arrival, a reported problem, and each wrong code up to the one that locks", async () => {
  const { request } = await stage(server, cast, "awarded");
  const move = async (body: Record<string, unknown>) =>
    (await loseThenRetry(operator.token, routes.move, { params: { id: request.id }, body })).retry;
  expect((await move({ step: "arrived" })).status).toBe(200);
  for (const attempts_left of [4, 3, 2, 1, 0]) {
    expect((await move({ step: "picked_up", code: otherCode(request.pickup_code) })).error).toMatchObject({
      attempts_left,
    });
  }
  expect((await move({ step: "failed", reason: "Nobody had the code" })).status).toBe(200);
});

test("a repeated write to the sign-in itself does nothing more", async () => {
  const scene = await stage(server, cast, "open");
  const body = { email: "lost@example.com", password: PASSWORD };
  expect(await loseThenRetry(undefined, routes.signUp, { body })).toMatchObject({
    lost: 201,
    retry: { status: 409 },
  });
  const { token } = await server.anonymous.ok(routes.signIn, { body });
  const setUp = await callFor(server, routes.createProfile, scene);
  expect(await loseThenRetry(token, routes.createProfile, setUp)).toMatchObject({
    lost: 201,
    retry: { status: 201 },
  });
  const change = { body: { password: PASSWORD, new_password: "another long password" } };
  expect(await loseThenRetry(token, routes.changePassword, change)).toMatchObject({
    lost: 204,
    retry: { status: 422 },
  });
  const erase = { body: { password: change.body.new_password } };
  expect(await loseThenRetry(token, routes.deleteAccount, erase)).toMatchObject({
    lost: 204,
    retry: { status: 401 },
  });
  expect(await loseThenRetry(rival.token, routes.signOut, {})).toMatchObject({
    lost: 204,
    retry: { status: 401 },
  });
});

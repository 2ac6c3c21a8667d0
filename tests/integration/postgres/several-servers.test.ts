import { expect, inject, onTestFinished, test } from "vitest";
import { routes } from "@shared/contract";
import { HOUR, MINUTE } from "@shared/rules/time";
import { sweepDeadlines } from "../../../server/services/schedule";
import { latestVersion } from "../../../server/storage/migrate";
import { apiAt } from "../../support/api";
import { createDatabase } from "../../support/postgres";
import { startServer, type ServerOptions } from "../../support/server";
import { openSocket } from "../../support/socket";
import { LEEDS, PASSWORD } from "../../support/world";

const SERVICE_RESTART = 1012;

/** Three servers that start at the same moment on one empty database. */
async function startTogether(options?: ServerOptions) {
  const source = { url: await createDatabase(inject("postgresUrl")) };
  const start = () => startServer({ source, ...options });
  const servers = await Promise.all([start(), start(), start()]);
  onTestFinished(async () => void (await Promise.all(servers.map((server) => server.close()))));
  return servers;
}

test("servers that start together run each migration once", async () => {
  const servers = await startTogether();
  for (const server of servers) await server.anonymous.ok(routes.health);
  expect(
    await servers[0].sql(
      "select count(*)::int, count(distinct xmin::text)::int as writers from schema_versions",
    ),
  ).toEqual([{ count: latestVersion(), writers: 1 }]);
});

test("a socket hears, once, what happens through another server", async () => {
  const [writer, listener] = await startTogether();
  const [vendor, operator] = await Promise.all([writer.vendor(), writer.operator()]);
  const request = await writer.post(vendor);
  const socket = await openSocket(listener.url, vendor.token);
  await socket.subscribe(request.id);

  const bid = await writer.bid(operator, request);
  expect(await socket.next("bid")).toEqual({ type: "bid", request_id: request.id });

  await writer.drive(operator, await writer.accept(vendor, bid), "picked_up");
  await operator.ok(routes.postPings, { body: { pings: [{ ...LEEDS, recorded_at: writer.fromNow(0) }] } });
  expect(await socket.next("ping")).toMatchObject({ request_id: request.id, ...LEEDS });

  await vendor.ok(routes.signOut);
  expect(await socket.closed).toBe(4401);
  expect(socket.heard.filter(({ type }) => type === "ping")).toHaveLength(1);
});

test("a server whose listener drops makes its sockets reconnect, and then hears the others again", async () => {
  const [writer, listener] = await startTogether();
  const [vendor, operator] = await Promise.all([writer.vendor(), writer.operator()]);
  const request = await writer.post(vendor);
  const before = await openSocket(listener.url, vendor.token);

  await writer.sql(`select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and query in ('listen courier', 'select')`);
  expect(await before.closed).toBe(SERVICE_RESTART);

  const after = await openSocket(listener.url, vendor.token);
  await writer.bid(operator, request);
  expect(await after.next("bid")).toEqual({ type: "bid", request_id: request.id });
});

test("each reminder and expiry happens once, though every server sweeps", async () => {
  const servers = await startTogether();
  const [first] = servers;
  const vendor = await first.vendor();
  await vendor.ok(routes.postBatch, { body: { requests: Array(40).fill(first.requestBody()) } });

  for (const wait of [HOUR - 5 * MINUTE, 10 * MINUTE]) {
    for (const { clock } of servers) clock.advance(wait);
    await Promise.all(servers.map(({ context }) => sweepDeadlines(context)));
  }

  const counts = (table: string) =>
    first.sql(`select kind::text, count(*)::int, count(distinct request_id)::int as requests
      from ${table} group by 1 order by 1`);
  const onceEach = (...kinds: string[]) => kinds.map((kind) => ({ kind, count: 40, requests: 40 }));
  expect(await counts("notifications")).toEqual(onceEach("closing_soon", "expired"));
  expect(await counts("status_events")).toEqual(onceEach("created", "expired"));
});

test("guesses at a password count together, whichever server takes them", async () => {
  const servers = await startTogether({ rateLimitFactor: 0.3 });
  const { email } = await servers[0].vendor();
  const signIn = async (url: string, password: string) =>
    (await apiAt(url).call(routes.signIn, { body: { email, password } })).status;

  expect(await Promise.all(servers.map(({ url }) => signIn(url, "a wrong guess")))).toEqual([401, 401, 401]);
  expect(await Promise.all(servers.map(({ url }) => signIn(url, PASSWORD)))).toEqual([429, 429, 429]);
});

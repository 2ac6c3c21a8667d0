import { expect, test } from "vitest";
import { routes } from "@shared/contract";
import { DAY, HOUR, MINUTE } from "@shared/rules/time";
import { purgeOldData } from "../../server/services/schedule";
import { serverForFile } from "../support/file-server";
import { openSocket } from "../support/socket";
import type { User } from "../support/world";

const server = await serverForFile({ frozenAt: "2031-03-17T09:00:00Z" });
const fix = (lat: number, fromNow: number) => ({
  lat,
  lng: -1.6,
  accuracy_m: 8,
  recorded_at: server.fromNow(fromNow),
});
const send = (operator: User, pings: object[], headers = {}) =>
  operator.ok(routes.postPings, { body: { pings }, headers });
const locate = ({ vendor, request }: { vendor: User; request: { id: string } }) =>
  vendor.ok(routes.getLocation, { params: { id: request.id } });

test("an older fix is stored but never moves the marker back", async () => {
  const job = await server.job("in_transit");
  const socket = await openSocket(server.url, job.vendor.token);
  await socket.subscribe(job.request.id);
  server.clock.advance(10 * MINUTE);
  await send(job.operator, [fix(53.5, -5 * MINUTE)]);
  await send(job.operator, [fix(53.1, -9 * MINUTE)]);
  await socket.drain();
  expect(await locate(job)).toEqual({ ping: fix(53.5, -5 * MINUTE), ping_count: 2 });
  expect(socket.heard.filter(({ type }) => type === "ping")).toEqual([
    { type: "ping", request_id: job.request.id, ...fix(53.5, -5 * MINUTE) },
  ]);
});

test("a batch sent three times is stored once, though the clock's correction differs each time", async () => {
  const job = await server.job("in_transit");
  server.clock.advance(10 * MINUTE);
  const batch = [fix(53.1, HOUR - 2 * MINUTE), fix(53.2, HOUR - MINUTE)];
  for (const delay of [0, 150, 900])
    await send(job.operator, batch, { "x-device-time": server.fromNow(HOUR - delay) });
  expect(await locate(job)).toEqual({ ping: fix(53.2, -MINUTE), ping_count: 2 });
});

test("a fix up to five minutes ahead counts as now, and one further ahead is dropped", async () => {
  const job = await server.job("in_transit");
  await send(job.operator, [fix(53.1, 5 * MINUTE), fix(53.2, 5 * MINUTE + 1)]);
  expect(await locate(job)).toEqual({ ping: fix(53.1, 0), ping_count: 1 });
});

test("a fix goes to each job that was in hand at its time, however late it is sent", async () => {
  const first = await server.job("in_transit");
  const { operator } = first;
  server.clock.advance(10 * MINUTE);
  const second = await server.job("picked_up", { operator });
  const waiting = await server.job("awarded", { operator });
  server.clock.advance(10 * MINUTE);
  await server.drive(operator, first.request, "delivered");
  server.clock.advance(10 * MINUTE);
  await send(operator, [fix(53.1, -25 * MINUTE), fix(53.2, -15 * MINUTE), fix(53.3, -5 * MINUTE)]);
  expect(await locate(first)).toMatchObject({ ping: { lat: 53.2 }, ping_count: 2 });
  expect(await locate(second)).toMatchObject({ ping: { lat: 53.3 }, ping_count: 2 });
  expect(await locate(waiting)).toEqual({ ping: null, ping_count: 0 });
});

test("an end that is reported late takes back the positions that followed it", async () => {
  const job = await server.job("in_transit");
  server.clock.advance(HOUR);
  await send(job.operator, [fix(53.1, -40 * MINUTE), fix(53.2, -5 * MINUTE)]);
  await server.move(job.operator, job.request, {
    step: "failed",
    reason: "Nobody in",
    occurred_at: server.fromNow(-30 * MINUTE),
  });
  expect(await locate(job)).toMatchObject({ ping: { lat: 53.1 }, ping_count: 1 });
});

test("a batch holds at most 500 fixes", async () => {
  const job = await server.job("in_transit");
  server.clock.advance(HOUR);
  const pings = Array.from({ length: 501 }, (_, at) => fix(53.123456789, -at * 1000));
  expect((await job.operator.call(routes.postPings, { body: { pings } })).status).toBe(422);
  await send(job.operator, pings.slice(1));
  expect((await locate(job)).ping_count).toBe(500);
});

test("fixes are purged after 30 days", async () => {
  const job = await server.job("in_transit");
  await send(job.operator, [fix(53.1, 0)]);
  for (const [wait, left] of [
    [30 * DAY, 1],
    [1, 0],
  ] as const) {
    server.clock.advance(wait);
    await purgeOldData(server.context);
    expect((await locate(job)).ping_count).toBe(left);
  }
});

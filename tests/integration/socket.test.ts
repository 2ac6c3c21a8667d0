import { expect, test } from "vitest";
import { routes } from "@shared/contract";
import { serverForFile } from "../support/file-server";
import { openSocket } from "../support/socket";
import { LEEDS } from "../support/world";

const server = await serverForFile();

test("a socket must sign in first, with a real token", async () => {
  for (const first of [{ type: "heartbeat" }, { type: "auth", token: "made up" }]) {
    const socket = await openSocket(server.url);
    socket.send(first);
    expect(await socket.closed).toBe(4401);
  }
});

test("a bad message gets an error and the socket goes on; an oversized one ends it", async () => {
  const socket = await openSocket(server.url, (await server.vendor()).token);
  socket.send("{");
  expect(await socket.next("error")).toMatchObject({ code: "malformed" });
  expect(await socket.subscribe((await server.job()).request.id)).toMatchObject({
    type: "error",
    code: "not_found",
  });
  socket.send("x".repeat(2000));
  expect(await socket.closed).toBeGreaterThan(1000);
});

test("each watcher hears only what they may see at that moment", async () => {
  const [vendor, winner, loser, watcher] = await Promise.all([
    server.vendor(),
    server.operator(),
    server.operator(),
    server.operator(),
  ]);
  const request = await server.post(vendor);
  const sockets = await Promise.all([loser, watcher].map(({ token }) => openSocket(server.url, token)));
  const [ofLoser, ofWatcher] = sockets as [(typeof sockets)[0], (typeof sockets)[0]];
  await ofWatcher.subscribe(request.id);

  const edited = await vendor.ok(routes.editRequest, {
    params: { id: request.id },
    body: { version: 1, size: "L" },
  });
  await ofWatcher.next("status");
  await server.bid(loser, edited);
  const awarded = await server.accept(vendor, await server.bid(winner, edited));
  expect(await ofWatcher.next("error")).toMatchObject({ code: "not_found", request_id: request.id });
  await ofLoser.subscribe(request.id);
  await server.drive(winner, awarded, "in_transit");
  await winner.ok(routes.postPings, { body: { pings: [{ ...LEEDS, recorded_at: server.fromNow(0) }] } });

  await Promise.all(sockets.map((socket) => socket.drain()));
  expect(ofWatcher.heard.map(({ type }) => type)).toEqual([
    "ready",
    "subscribed",
    "status",
    "error",
    "heartbeat",
  ]);
  expect(ofLoser.heard.map(({ type }) => type)).toEqual([
    "ready",
    "bid",
    "status",
    "notification",
    "subscribed",
    "heartbeat",
  ]);
});

test("a refused write publishes nothing", async () => {
  const { vendor, operator, request } = await server.job("delivered");
  await vendor.ok(routes.rate, { params: { id: request.id }, body: { stars: 5 } });
  const socket = await openSocket(server.url, operator.token);
  await vendor.call(routes.rate, { params: { id: request.id }, body: { stars: 1 } });
  await socket.drain();
  expect(socket.heard.map(({ type }) => type)).toEqual(["ready", "heartbeat"]);
});

import { onlineManager, QueryObserver, type QueryKey } from "@tanstack/react-query";
import { afterEach, beforeEach, expect, test, vi } from "vitest";
import { SOCKET_UNAUTHENTICATED } from "@shared/contract/socket";
import { queryClient } from "@/lib/query-client";
import { keys } from "@/lib/query-keys";
import { openSocket, watchRequest } from "@/lib/socket";
import { PATIENCE, QUIET } from "@/lib/socket-client";
import { expireSession } from "@/stores/session";
import { FakeSocket } from "../support/fake-socket";

vi.mock("@/stores/session", () => ({
  expireSession: vi.fn(),
  onSignOut: vi.fn(),
  useSessionStore: { subscribe: vi.fn() },
}));
vi.mock("@/lib/server-url", () => ({ serverUrl: () => "https://courier.test" }));
vi.mock("@/lib/connectivity", () => ({ checkServer: vi.fn() }));

type Script = ConstructorParameters<typeof FakeSocket>[0];

const READY = { type: "ready" } as const;
const DROP = { close: 1006 };
const pass = (milliseconds: number) => vi.advanceTimersByTimeAsync(milliseconds);
let stops: (() => void)[] = [];

/** Each connection plays the next script, and the last is repeated. */
function connect(...scripts: Script[]) {
  const sockets: (FakeSocket & { url: string; at: number })[] = [];
  const stop = openSocket("secret", (url) => {
    const socket = Object.assign(new FakeSocket(scripts[sockets.length] ?? scripts.at(-1)), {
      url,
      at: Date.now(),
    });
    sockets.push(socket);
    return socket;
  });
  stops.push(stop);
  return { sockets, stop };
}

/** A query as a screen holds it, whose answer takes `delay` to arrive. */
function onScreen(queryKey: QueryKey, answer: () => unknown = () => "data", delay = 0) {
  const queryFn = vi.fn(() => new Promise((resolve) => setTimeout(resolve, delay, answer())));
  stops.push(new QueryObserver(queryClient, { queryKey, queryFn }).subscribe(() => undefined));
  return queryFn;
}

beforeEach(() => void vi.useFakeTimers());
afterEach(async () => {
  for (const stop of stops) stop();
  stops = [];
  await pass(1000);
  queryClient.clear();
  vi.useRealTimers();
});

test("sends the token in the first message, never in the address", async () => {
  const { sockets } = connect([READY]);
  await pass(1);
  expect(sockets[0]!.url).toBe("wss://courier.test/socket");
  expect(sockets[0]!.sent).toEqual([{ type: "auth", token: "secret" }]);
});

test("a burst of bids refetches that request once, and no other", async () => {
  const bid = { type: "bid", request_id: "a" } as const;
  connect([READY, 1000, bid, bid, bid]);
  await pass(500);
  const [a, b] = [onScreen(keys.request("a")), onScreen(keys.request("b"))];
  await pass(1000);
  expect([a.mock.calls.length, b.mock.calls.length]).toEqual([2, 1]);
});

test("an event during a first load is not lost to that load's older answer", async () => {
  let status = "open";
  connect([READY, 1000, { type: "status", request_id: "a" }]);
  await pass(900);
  onScreen(keys.request("a"), () => status, 500);
  status = "awarded";
  await pass(2000);
  expect(queryClient.getQueryData(keys.request("a"))).toBe("awarded");
});

test("a ping reaches its request's listeners and refetches nothing", async () => {
  const ping = { lat: 53.8, lng: -1.5, recorded_at: "2031-03-17T14:00:00.000Z" };
  const [hearA, hearB] = [vi.fn(), vi.fn()];
  stops.push(watchRequest("a", hearA), watchRequest("b", hearB));
  connect([READY, 1000, { type: "ping", request_id: "a", ...ping }]);
  await pass(500);
  const fetches = onScreen(keys.request("a"));
  await pass(1000);
  expect(hearA).toHaveBeenCalledExactlyOnceWith(expect.objectContaining(ping));
  expect(hearB).not.toHaveBeenCalled();
  expect(fetches).toHaveBeenCalledOnce();
});

test("a request stays subscribed until its last screen closes", async () => {
  const { sockets } = connect([READY]);
  await pass(1);
  const [first, second] = [watchRequest("a", vi.fn()), watchRequest("a", vi.fn())];
  first();
  expect(sockets[0]!.sent.map(({ type }) => type)).toEqual(["auth", "subscribe"]);
  second();
  expect(sockets[0]!.sent.at(-1)).toEqual({ type: "unsubscribe", request_id: "a" });
});

test("after a drop it reconnects, subscribes again and refetches what it may have missed", async () => {
  stops.push(watchRequest("a", vi.fn()));
  const { sockets } = connect([READY, 1000, DROP], [READY]);
  await pass(500);
  const fetches = [keys.request("a"), keys.lists, keys.alerts].map((key) => onScreen(key));
  await pass(2000);
  expect(sockets[1]!.sent).toContainEqual({ type: "subscribe", request_id: "a" });
  expect(fetches.map(({ mock }) => mock.calls.length)).toEqual([2, 2, 2]);
});

test("waits longer after each failure, up to 15 seconds", async () => {
  vi.spyOn(Math, "random").mockReturnValue(1);
  const { sockets } = connect([DROP]);
  await pass(46_000);
  const waits = sockets.slice(1).map(({ at }, index) => Math.round((at - sockets[index]!.at) / 1000));
  expect(waits).toEqual([1, 2, 4, 8, 15, 15]);
  vi.restoreAllMocks();
});

test("replaces a socket that stops answering, and keeps one that is only quiet", async () => {
  const { sockets } = connect([READY, QUIET + 100, { type: "heartbeat" }]);
  await pass(QUIET + PATIENCE + 2000);
  expect(sockets).toHaveLength(1);
  await pass(QUIET);
  expect(sockets.map(({ closed }) => closed)).toEqual([true, false]);
});

test("rests while offline, and connects at once on return", async () => {
  const { sockets } = connect([READY]);
  await pass(1);
  onlineManager.setOnline(false);
  await pass(60_000);
  expect(sockets.map(({ closed }) => closed)).toEqual([true]);
  onlineManager.setOnline(true);
  expect(sockets).toHaveLength(2);
});

test("a socket that opens after it was given up is not signed in", async () => {
  const { sockets, stop } = connect([]);
  stop();
  sockets[0]!.closed = false;
  await pass(1);
  expect(sockets[0]).toMatchObject({ sent: [], closed: true });
});

test("a refused token ends the session and is not tried again", async () => {
  const { sockets } = connect([{ close: SOCKET_UNAUTHENTICATED }]);
  await pass(60_000);
  expect(expireSession).toHaveBeenCalledWith("secret");
  expect(sockets).toHaveLength(1);
});

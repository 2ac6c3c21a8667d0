import { once } from "node:events";
import { createServer, request, type RequestListener } from "node:http";
import type { AddressInfo } from "node:net";
import { beforeEach, expect, onTestFinished, test, vi } from "vitest";
import { SECOND } from "@shared/rules/time";
import { startHub } from "../../server/realtime/hub";
import { drainer } from "../../server/routes/http/drain";
import { openSocket } from "../support/socket";

const RECONNECT = 1012;
const CUT_OFF = 1006;

beforeEach(() => {
  vi.useFakeTimers({ toFake: ["setTimeout", "clearTimeout", "setInterval", "clearInterval"] });
  return () => vi.useRealTimers();
});

async function listen(handler?: RequestListener) {
  const server = createServer(handler);
  await once(server.listen(0, "127.0.0.1"), "listening");
  onTestFinished(() => server.close().closeAllConnections());
  return { server, url: `http://127.0.0.1:${(server.address() as AddressInfo).port}` };
}

/** A hub whose tokens are its users' ids. */
async function openHub() {
  const { server, url } = await listen();
  const hub = startHub(server, {
    identify: async (token) => ({ accountId: token, tokenHash: token }),
    maySee: async () => true,
  });
  onTestFinished(hub.close);
  return { hub, url };
}

test("a stopping server waits 30 seconds for running calls, and no longer", async () => {
  const { server, url } = await listen((call, answer) => call.resume().on("end", () => answer.end()));
  const drain = drainer(server);
  const upload = () => request(url, { method: "POST", headers: { expect: "100-continue" } });
  const [slow, stalled] = [upload(), upload()];
  await Promise.all([once(slow, "continue"), once(stalled, "continue")]);

  const drained = drain();
  vi.advanceTimersByTime(30 * SECOND - 1);
  const [answer] = await once(slow.end("the rest"), "response");
  expect(answer.resume().statusCode).toBe(200);

  vi.advanceTimersByTime(1);
  expect(await once(stalled, "error")).toMatchObject([{ code: "ECONNRESET" }]);
  await drained;
});

test("a socket has 10 seconds to sign in", async () => {
  const { url } = await openHub();
  const [late, silent] = await Promise.all([openSocket(url), openSocket(url)]);
  vi.advanceTimersByTime(10 * SECOND - 1);
  late.send({ type: "auth", token: "ada" });
  await late.next("ready");

  vi.advanceTimersByTime(1);
  expect(await silent.closed).toBe(RECONNECT);
  expect(await late.drain()).toEqual({ type: "heartbeat" });
});

test("a socket may fall 1 MB behind, and is cut off past that", async () => {
  const { hub, url } = await openHub();
  const [behind, lost] = await Promise.all([openSocket(url, "ada"), openSocket(url, "bob")]);
  // Neither can read until this returns, since they share its thread.
  function sendKilobytes(to: string, count: number) {
    const message = { type: "status", request_id: "x".repeat(990) } as const;
    hub.deliver(Array(count).fill({ to, message }));
  }
  sendKilobytes("ada", 1000);
  // The system's own buffers take some megabytes first.
  sendKilobytes("bob", 32_000);

  expect(await lost.closed).toBe(CUT_OFF);
  await behind.drain();
  expect(behind.heard.filter(({ type }) => type === "status")).toHaveLength(1000);
});

test("each socket is checked every 30 seconds from its own start, and cut off if it does not answer", async () => {
  const { url } = await openHub();
  const live = await openSocket(url, "ada");
  vi.advanceTimersByTime(5 * SECOND);
  const dead = await openSocket(url, "bob", { autoPong: false });

  vi.advanceTimersByTime(30 * SECOND);
  // The first round trip brings the check, and the second follows its answer.
  for (const socket of [live, live, dead]) await socket.drain();
  vi.advanceTimersByTime(30 * SECOND - 1);
  expect(await dead.drain()).toEqual({ type: "heartbeat" });

  vi.advanceTimersByTime(1);
  expect(await dead.closed).toBe(CUT_OFF);
  expect(await live.drain()).toEqual({ type: "heartbeat" });
});

import { gzipSync } from "node:zlib";
import { describe, expect, onTestFinished, test } from "vitest";
import { routes } from "@shared/contract";
import { serverForFile } from "../../support/file-server";
import { startServer } from "../../support/server";
import { openSocket } from "../../support/socket";
import { PASSWORD } from "../../support/world";

const server = await serverForFile();
const vendor = await server.vendor();
const OVER_LIMIT = 1008;

async function post(path: string, body: string | Uint8Array<ArrayBuffer>, headers = {}) {
  const answer = await fetch(server.url + path, {
    method: "POST",
    body,
    headers: { authorization: `Bearer ${vendor.token}`, ...headers },
  });
  return { status: answer.status, text: await answer.text() };
}

describe("a body", () => {
  const request = JSON.stringify(server.requestBody());
  const refused = (status: number, words: string) => ({ status, text: expect.stringContaining(words) });

  test("may be 256 kB, also once unpacked, and a batch 8 MB", async () => {
    expect((await post("/requests", request.padEnd(256 * 1024))).status).toBe(201);
    const over = request.padEnd(256 * 1024 + 1);
    expect(await post("/requests", over)).toEqual(refused(413, "256 kB"));
    expect(await post("/requests", new Uint8Array(gzipSync(over)), { "content-encoding": "gzip" })).toEqual(
      refused(413, "256 kB"),
    );
    const batch = `{"requests":[${request}]}`;
    expect((await post("/requests/batch", batch.padEnd(8 * 2 ** 20))).status).toBe(201);
    expect(await post("/requests/batch", batch.padEnd(8 * 2 ** 20 + 1))).toEqual(refused(413, "8 MB"));
  });

  test("may nest 8 levels and list 2,000 items", async () => {
    const nested = (levels: number) => `{"a":${"[".repeat(levels - 1)}${"]".repeat(levels - 1)}}`;
    expect((await post("/requests", nested(8))).status).toBe(422);
    for (const levels of [9, 100_000])
      expect(await post("/requests", nested(levels))).toEqual(refused(400, "8 levels"));
    expect(await post("/requests/batch", JSON.stringify({ requests: Array(2001).fill({}) }))).toEqual(
      refused(413, "2000 items"),
    );
  });
});

describe("a socket", () => {
  test("watches 200 requests, and another once it drops one", async () => {
    const { items } = await vendor.ok(routes.postBatch, {
      body: { requests: Array(201).fill(server.requestBody()) },
    });
    const [first, ...rest] = items.map(({ id }) => id);
    const socket = await openSocket(server.url, vendor.token);
    for (const id of rest) expect((await socket.subscribe(id)).type).toBe("subscribed");
    expect(await socket.subscribe(first!)).toMatchObject({ type: "error", code: "too_large" });
    socket.send({ type: "unsubscribe", request_id: rest[0] });
    expect((await socket.subscribe(first!)).type).toBe("subscribed");
  });

  test("is closed when it floods", async () => {
    const socket = await openSocket(server.url, vendor.token);
    // Twice the limit, in case the count starts again part of the way through.
    for (let sent = 0; sent <= 2000; sent++) socket.send({ type: "heartbeat" });
    expect(await socket.closed).toBe(OVER_LIMIT);
  });

  test("is one of at most 50 for its user", async () => {
    const { token } = await server.operator();
    await Promise.all(Array.from({ length: 50 }, () => openSocket(server.url, token)));
    const extra = await openSocket(server.url);
    extra.send({ type: "auth", token });
    expect(await extra.closed).toBe(OVER_LIMIT);
  });
});

test("without TRUST_PROXY, forwarded headers change neither the caller's address nor a pass link", async () => {
  const direct = await startServer({ rateLimitFactor: 0.1 });
  onTestFinished(direct.close);
  const { vendor: owner, request } = await direct.job();
  const headers = (n: number) => ({ "x-forwarded-for": `192.0.2.${n}`, "x-forwarded-host": "other.example" });
  const guess = async (n: number) =>
    (
      await direct.anonymous.call(routes.signIn, {
        body: { email: owner.email, password: "a guess" },
        headers: headers(n),
      })
    ).status;
  expect([await guess(1), await guess(2)]).toEqual([401, 429]);
  const { text } = await owner.call(routes.getRequest, { params: { id: request.id }, headers: headers(3) });
  expect(text).toContain(`"${direct.url}/pass/`);
});

test("the content policy names no outside host but the configured tiles", async () => {
  const tiled = await startServer({ mapTileUrl: "https://{s}.tiles.example.com/{z}/{x}/{y}.png?key=k" });
  onTestFinished(tiled.close);
  async function outsiders(url: string) {
    const policy = (await fetch(`${url}/welcome`)).headers.get("content-security-policy") ?? "";
    expect(policy).toContain("default-src 'self';script-src 'self';");
    return policy.split(";").flatMap((directive) => {
      const [name, ...sources] = directive.split(" ");
      return sources
        .filter((source) => !/^('.+'|data:|blob:)$/.test(source))
        .map((source) => `${name} ${source}`);
    });
  }
  expect(await outsiders(server.url)).toEqual([]);
  expect(await outsiders(tiled.url)).toEqual(["img-src https://*.tiles.example.com"]);
});

describe("the log", () => {
  const linesOf = (id: string | null, lines = server.logLines) =>
    lines.map((line) => JSON.parse(line)).filter(({ request_id }) => request_id === id);
  const COMMON = { time: expect.any(Number), pid: process.pid, hostname: expect.any(String) };

  test("has one line a call, with its request id and nothing that the caller sent", async () => {
    const { headers } = await server.anonymous.call(routes.signIn, {
      body: { email: vendor.email, password: PASSWORD },
    });
    const request_id = headers.get("x-request-id");
    expect(linesOf(request_id)).toEqual([
      {
        ...COMMON,
        level: 30,
        request_id,
        method: "POST",
        route: "/auth/sign-in",
        status: 200,
        ms: expect.any(Number),
      },
    ]);
  });

  test("names a fault without the row that caused it", async () => {
    const broken = await startServer();
    onTestFinished(broken.close);
    await broken.sql("alter table requests add constraint always_fails check (false)");
    const { status, headers } = await (
      await broken.vendor()
    ).call(routes.postRequest, { body: broken.requestBody() });
    expect(status).toBe(500);
    expect(linesOf(headers.get("x-request-id"), broken.logLines)[0].fault).toMatchObject({
      constraint: "always_fails",
    });
    expect(broken.logLines.join()).not.toMatch(/441632960|53\.79|Kirkgate/);
  });
});

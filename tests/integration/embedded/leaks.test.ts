import { afterAll, expect, test } from "vitest";
import { routes } from "@shared/contract";
import type { Route } from "@shared/contract/route";
import { RequestDetail, RequestView } from "@shared/contract/views";
import { isActive, STATUSES } from "@shared/rules/lifecycle";
import { apiAt, type Api } from "../../support/api";
import { serverForFile } from "../../support/file-server";
import { actsOnAccount, ALL_ROUTES, callFor, CODES, POSITION, stage, type Scene } from "../../support/scene";
import { openSocket } from "../../support/socket";
import { PASSWORD, type User } from "../../support/world";

const server = await serverForFile();
const [vendor, operator, loser, otherVendor, otherOperator, newcomer] = await Promise.all([
  server.vendor(),
  server.operator(),
  server.operator({ phone: "+441632960401" }),
  server.vendor({ phone: "+441632960402" }),
  server.operator({ phone: "+441632960403" }),
  server.anonymous.ok(routes.signUp, { body: { email: "new@example.com", password: PASSWORD } }),
]);
const cast = { vendor, operator, loser };
const users: Record<string, Api & Partial<User>> = {
  anonymous: server.anonymous,
  newcomer: { ...apiAt(server.url, newcomer.token), token: newcomer.token },
  otherVendor,
  otherOperator,
  ...cast,
};
const sockets = await Promise.all(Object.values(users).map(({ token }) => openSocket(server.url, token)));
afterAll(() => sockets.forEach((socket) => socket.close()));

const issued = new Set<string>();
const answered = new Set<Route>();

async function noteSecrets() {
  for (const row of await server.sql("select salt, pass_token from handover_codes"))
    issued.add(row.salt).add(row.pass_token);
}

/** Which kinds of secret a text holds. */
function secretsIn(text: string) {
  const holds = (code: string) => new RegExp(`(?<![\\w.-])${code}(?![\\w-])`).test(text);
  const found = {
    "pickup code": holds(CODES.pickup),
    "delivery code": holds(CODES.delivery),
    "salt or pass": (text.match(/[0-9a-f]{32,}/g) ?? []).some((hex) => issued.has(hex)),
    "recipient's phone": /163297\d{4}/.test(text),
    "party's phone": [vendor, operator].some(({ profile }) => text.includes(profile.phone.slice(3))),
    position: text.includes(String(POSITION.lat)),
  };
  return Object.entries(found).flatMap(([kind, held]) => (held ? [kind] : []));
}

async function mayHear(who: string, route: Route, scene: Scene, text: string) {
  if (route === routes.pass) return isActive(scene.request.status) ? ["delivery code"] : [];
  if (who === "vendor") {
    const ownView = route.output === RequestDetail || route.output === RequestView;
    return [
      "recipient's phone",
      "party's phone",
      "position",
      ...(ownView ? ["pickup code", "delivery code", "salt or pass"] : []),
    ];
  }
  const phones = (text.match(/163297\d{4}/g) ?? []).map((digits) => `+44${digits}`);
  // Another Vendor may post to the same recipient, and so sees the number that they typed.
  const theirs = await server.sql(
    "select recipient_phone from requests where vendor_id = $1 or (operator_id = $1 and ended_at is null)",
    [users[who]?.id],
  );
  const entitled = phones.every((phone) => theirs.some(({ recipient_phone }) => recipient_phone === phone));
  return [
    ...(entitled ? ["recipient's phone"] : []),
    ...(who === "operator" ? ["party's phone", "position"] : []),
  ];
}

async function leaksOf(name: string, route: Route, who: string, scene: Scene) {
  const user = users[who]!;
  const answer = await user.call(route, await callFor(server, route, scene, user as User));
  expect(answer.status, `${name} as ${who}`).toBeLessThan(500);
  const succeeded = answer.status < 300;
  if (succeeded) answered.add(route);
  if (succeeded && route.method !== "get") await noteSecrets();
  const text =
    answer.text + JSON.stringify([...answer.headers].filter(([header]) => header !== "content-length"));
  const found = secretsIn(text);
  const allowed = found.length > 0 ? await mayHear(who, route, scene, text) : [];
  const leaks = found
    .filter((kind) => !allowed.includes(kind))
    .map((kind) => `${name} gives ${who} the ${kind}`);
  return { leaks, succeeded };
}

test("the search finds every kind of secret where it belongs", async () => {
  const { request } = await stage(server, cast, "in_transit");
  await noteSecrets();
  const location = await vendor.ok(routes.getLocation, { params: { id: request.id } });
  expect(secretsIn(JSON.stringify([request, location]))).toHaveLength(6);
});

test.each(STATUSES)("no route or socket gives a secret away while a request is %s", async (status) => {
  async function freshScene() {
    const staged = await stage(server, cast, status);
    await noteSecrets();
    await Promise.all(sockets.slice(1).map((socket) => socket.subscribe(staged.request.id)));
    return staged;
  }
  let scene = await freshScene();
  const leaks: string[] = [];
  for (const [name, route] of ALL_ROUTES.filter(([, each]) => !actsOnAccount(each))) {
    if (route.method === "get") {
      const outcomes = await Promise.all(Object.keys(users).map((who) => leaksOf(name, route, who, scene)));
      leaks.push(...outcomes.flatMap((outcome) => outcome.leaks));
      continue;
    }
    for (const who of Object.keys(users)) {
      const outcome = await leaksOf(name, route, who, scene);
      leaks.push(...outcome.leaks);
      if (outcome.succeeded && route.path.includes(":id")) scene = await freshScene();
    }
  }

  await Promise.all(sockets.slice(1).map((socket) => socket.drain()));
  for (const [index, who] of Object.keys(users).entries()) {
    const heard = secretsIn(JSON.stringify(sockets[index]!.heard));
    const isParty = who === "vendor" || who === "operator";
    leaks.push(
      ...heard
        .filter((kind) => !(isParty && kind === "position"))
        .map((kind) => `The socket gives ${who} the ${kind}`),
    );
  }
  expect(leaks).toEqual([]);
});

test("nor does a route that acts on the sign-in, nor the server's log, and every route was seen to answer", async () => {
  const scene = await stage(server, cast, "in_transit");
  const last: Route[] = [routes.deleteAccount, routes.signOut];
  const walk = ALL_ROUTES.filter(([, route]) => actsOnAccount(route)).sort(
    ([, a], [, b]) => last.indexOf(a) - last.indexOf(b),
  );
  for (const [name, route] of walk) {
    const outcomes = await Promise.all(
      Object.keys(users).map(async (who) =>
        route.access === "public" && who !== "anonymous"
          ? []
          : (await leaksOf(name, route, who, scene)).leaks,
      ),
    );
    expect(outcomes.flat()).toEqual([]);
  }
  expect(ALL_ROUTES.filter(([, route]) => !answered.has(route)).map(([name]) => name)).toEqual([]);

  const log = server.logLines
    .map((line) => JSON.stringify({ ...JSON.parse(line), pid: undefined, ms: undefined }))
    .join("\n");
  expect(log).toContain("/pass/:token");
  expect(secretsIn(log)).toEqual([]);
  expect(log).not.toContain(vendor.token);
});

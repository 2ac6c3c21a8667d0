import { beforeEach, expect, test } from "vitest";
import { routes } from "@shared/contract";
import type { Route } from "@shared/contract/route";
import type { Answer } from "../support/api";
import { serverForFile } from "../support/file-server";
import { PASSWORD, photoBytes } from "../support/world";

/** A tenth of the usual limits: 60 writes, 30 uploads, 1 wrong password (10 from all new networks) and 20 sign-ins. */
const server = await serverForFile({ rateLimitFactor: 0.1, trustProxy: 1 });
const [vendor, other] = [await server.vendor(), await server.vendor()];

beforeEach(async () => void (await server.sql("delete from rate_limits")));

async function expectLimit<R extends Route>(
  allowed: number,
  seconds: number,
  call: (n: number) => Promise<Answer<R>>,
) {
  const answers = await Promise.all(Array.from({ length: allowed + 2 }, (_, n) => call(n)));
  const refused = answers.filter(({ status }) => status === 429);
  expect(refused.map(({ error }) => error?.code)).toEqual(["rate_limited", "rate_limited"]);
  const wait = Number(refused[0]?.headers.get("retry-after"));
  expect(wait).toBeGreaterThan(0);
  expect(wait).toBeLessThanOrEqual(seconds + 1);
}

const signIn = (email: string, password: string, from: string) =>
  server.anonymous.call(routes.signIn, { body: { email, password }, headers: { "x-forwarded-for": from } });

test("writes are limited for each user, which stops neither reading nor anyone else", async () => {
  const body = { display_name: "Ada" };
  await expectLimit(60, 60, () => vendor.call(routes.editProfile, { body }));
  expect((await vendor.call(routes.getProfile)).status).toBe(200);
  expect((await other.call(routes.editProfile, { body })).status).toBe(200);
});

test("uploads have a limit of their own", async () => {
  const file = await photoBytes();
  await expectLimit(30, 600, () => other.call(routes.uploadPhoto, { file }));
  expect((await other.call(routes.editProfile, { body: { display_name: "Ada" } })).status).toBe(200);
});

test("wrong passwords are limited alike for known and unknown e-mails, and lock nobody out from elsewhere", async () => {
  for (const email of [vendor.email, "nobody@example.com"])
    await expectLimit(1, 900, () => signIn(email, "not the password", "192.0.2.1"));
  expect((await signIn(vendor.email, PASSWORD, "192.0.2.1")).status).toBe(429);
  expect((await signIn(vendor.email, PASSWORD, "192.0.2.2")).status).toBe(200);
});

test("guesses from many networks share one limit, which spares sessions and the networks that the owner has used", async () => {
  expect((await signIn(vendor.email, PASSWORD, "192.0.2.1")).status).toBe(200);
  const guess = (email: string) => (n: number) => signIn(email, "not the password", `198.51.100.${n}`);
  await expectLimit(9, 900, guess(vendor.email));
  await expectLimit(10, 900, guess("nobody@example.com"));
  expect((await signIn(vendor.email, PASSWORD, "192.0.2.2")).status).toBe(429);
  expect((await signIn(vendor.email, PASSWORD, "::ffff:192.0.2.1")).status).toBe(200);
  expect((await vendor.call(routes.getProfile)).status).toBe(200);
});

test("all the IPv6 addresses of one subscriber are one network, which cannot use up that limit", async () => {
  const guesses = Array.from({ length: 12 }, (_, n) =>
    signIn(vendor.email, "not the password", `2001:db8:0:${n}::${n}`),
  );
  expect((await Promise.all(guesses)).filter(({ status }) => status === 401)).toHaveLength(1);
  expect((await signIn(vendor.email, PASSWORD, "2001:db8:0:100::1")).status).toBe(200);
});

test("sign-ins are limited for the address that the proxy saw, whatever the caller claims", async () => {
  await expectLimit(20, 900, (n) => signIn(`nobody${n}@example.com`, PASSWORD, `198.51.100.${n}, 192.0.2.3`));
});

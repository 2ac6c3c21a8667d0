import { describe, expect, test } from "vitest";
import { routes } from "@shared/contract";
import { DAY } from "@shared/rules/time";
import { apiAt } from "../support/api";
import { serverForFile } from "../support/file-server";
import { openSocket } from "../support/socket";
import { LEEDS, PASSWORD } from "../support/world";

const server = await serverForFile();
const signUp = (email: string, password = PASSWORD) =>
  server.anonymous.call(routes.signUp, { body: { email, password } });
const signIn = (email: string, password = PASSWORD) =>
  server.anonymous.call(routes.signIn, { body: { email, password } });

describe("signing in", () => {
  test("an e-mail is one account in any case or spacing, and has no profile at first", async () => {
    expect(await signUp(" Shop@Example.com ")).toMatchObject({ status: 201, body: { profile: null } });
    expect(await signUp("shop@example.com")).toMatchObject({ status: 409, error: { code: "email_taken" } });
    const api = apiAt(server.url, (await signIn("SHOP@example.com")).body.token);
    expect((await api.call(routes.getProfile)).status).toBe(404);
    expect((await api.call(routes.listRequests)).status).toBe(403);
  });

  test("a wrong password and an unknown e-mail get the same answer", async () => {
    const { email } = await server.vendor();
    const wrong = await signIn(email, "not the password");
    expect(wrong.status).toBe(401);
    expect((await signIn("nobody@example.com")).text).toBe(wrong.text);
  });

  test("a password is 8 characters to 72 bytes, since bcrypt would ignore the rest", async () => {
    expect((await signUp("a@example.com", "1234567")).error?.fields?.password).toMatch(/8/);
    expect((await signUp("a@example.com", "é".repeat(37))).error?.fields?.password).toMatch(/72/);
    expect((await signUp("a@example.com", "é".repeat(36))).status).toBe(201);
  });

  test("tokens are stored only as hashes", async () => {
    const { token } = await server.vendor();
    expect(JSON.stringify(await server.sql("select * from sessions"))).not.toContain(token);
  });

  test("signing out ends that session and its socket, and no other", async () => {
    const vendor = await server.vendor();
    const elsewhere = apiAt(server.url, (await signIn(vendor.email)).body.token);
    const socket = await openSocket(server.url, vendor.token);
    expect((await vendor.call(routes.signOut)).status).toBe(204);
    expect(await socket.closed).toBe(4401);
    expect((await vendor.call(routes.getProfile)).status).toBe(401);
    expect((await elsewhere.call(routes.getProfile)).status).toBe(200);
  });

  test("changing the password needs the old one and ends the other sessions", async () => {
    const vendor = await server.vendor();
    const elsewhere = apiAt(server.url, (await signIn(vendor.email)).body.token);
    const change = (password: string) =>
      vendor.call(routes.changePassword, { body: { password, new_password: "a new password" } });
    expect((await change("a guess")).error?.fields).toHaveProperty("password");
    expect((await change(PASSWORD)).status).toBe(204);
    expect((await vendor.call(routes.getProfile)).status).toBe(200);
    expect((await elsewhere.call(routes.getProfile)).status).toBe(401);
    expect((await signIn(vendor.email)).status).toBe(401);
    expect((await signIn(vendor.email, "a new password")).status).toBe(200);
  });

  test("a session in use lasts, and one left for 60 days ends", async () => {
    const [busy, idle] = await Promise.all([server.operator(), server.operator()]);
    for (let month = 0; month < 3; month++) {
      server.clock.advance(30 * DAY);
      expect((await busy.call(routes.getProfile)).status).toBe(200);
    }
    expect((await idle.call(routes.getProfile)).status).toBe(401);
  });
});

describe("the profile", () => {
  test("takes its country, currency and time zone from the base city unless told", async () => {
    expect((await server.vendor({ base_city: "München" })).profile).toMatchObject({
      country: "DE",
      currency: "EUR",
      time_zone: "Europe/Berlin",
    });
    expect((await server.vendor({ currency: "usd", time_zone: "Asia/Seoul" })).profile).toMatchObject({
      currency: "USD",
      time_zone: "Asia/Seoul",
    });
  });

  test("is made once, and an Operator's needs a vehicle", async () => {
    await expect(server.operator({ vehicle_type: null })).rejects.toThrow(/vehicle_type/);
    const vendor = await server.vendor();
    const again = await vendor.call(routes.createProfile, {
      body: { ...vendor.profile, role: "operator", vehicle_type: "van" },
    });
    expect(again.error?.code).toBe("profile_exists");
  });

  test.each([
    ["role", "operator"],
    ["base_city", "Qqqxzzy"],
    ["currency", "ZZZ"],
    ["time_zone", "+02:00"],
    ["phone", "01632 960001"],
    ["display_name", " "],
  ])("refuses %s = %j by name", async (field, value) => {
    const answer = await (await server.vendor()).call(routes.editProfile, { body: { [field]: value } });
    expect(Object.keys(answer.error?.fields ?? {})).toEqual([field]);
  });

  test("keeps its currency and time zone when the base city moves", async () => {
    const edited = await (
      await server.vendor()
    ).ok(routes.editProfile, { body: { base_city: "Paris, France", push_id: "local:1" } });
    expect(edited).toMatchObject({
      country: "FR",
      currency: "GBP",
      time_zone: "Europe/London",
      push_id: "local:1",
    });
  });
});

describe("deleting an account", () => {
  const body = { password: PASSWORD };

  test("needs the password, and waits for both parties' active job", async () => {
    const { vendor, operator } = await server.job("picked_up");
    expect((await vendor.call(routes.deleteAccount, { body: { password: "a guess" } })).status).toBe(422);
    for (const party of [vendor, operator])
      expect((await party.call(routes.deleteAccount, { body })).error?.code).toBe("has_active_jobs");
  });

  test("a Vendor's cancels open requests, forgets phones and frees the e-mail, and the courier keeps the history", async () => {
    const { vendor, operator, request } = await server.job("delivered");
    const open = await server.post(vendor);
    await server.bid(operator, open);
    const hashes = (await server.events(operator, request)).map(({ hash }) => hash);
    await vendor.ok(routes.deleteAccount, { body });

    expect((await vendor.call(routes.getProfile)).status).toBe(401);
    expect(await server.detail(operator, open)).toMatchObject({
      status: "cancelled",
      my_bid: { status: "rejected" },
    });
    expect(await server.detail(operator, request)).toMatchObject({
      agreed_amount: 18.5,
      vendor: { business_name: "Deleted account", phone: null },
    });
    expect((await server.events(operator, request)).map(({ hash }) => hash)).toEqual(hashes);
    expect(
      await server.sql("select distinct recipient_phone from requests where vendor_id = $1", [vendor.id]),
    ).toEqual([{ recipient_phone: null }]);
    expect((await signUp(vendor.email)).status).toBe(201);
  });

  test("an Operator's withdraws pending bids and removes positions", async () => {
    const { vendor, operator, request } = await server.job("in_transit");
    await operator.ok(routes.postPings, { body: { pings: [{ ...LEEDS, recorded_at: server.fromNow(0) }] } });
    await server.drive(operator, request, "delivered");
    const open = await server.post(vendor);
    await server.bid(operator, open);
    await operator.ok(routes.deleteAccount, { body });

    expect((await vendor.ok(routes.listRequestBids, { params: { id: open.id } })).items).toEqual([]);
    expect(await vendor.ok(routes.getLocation, { params: { id: request.id } })).toEqual({
      ping: null,
      ping_count: 0,
    });
    expect((await server.detail(vendor, request)).operator?.display_name).toBe("Deleted account");
  });
});

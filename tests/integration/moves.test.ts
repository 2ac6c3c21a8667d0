import { describe, expect, test } from "vitest";
import { routes } from "@shared/contract";
import { STEPS } from "@shared/rules/lifecycle";
import { DAY, HOUR, MINUTE } from "@shared/rules/time";
import { serverForFile } from "../support/file-server";
import { otherCode, type User } from "../support/world";

const server = await serverForFile({ frozenAt: "2031-03-17T09:00:00Z" });
const kindsOf = async (party: User, request: { id: string }) =>
  (await server.events(party, request)).map(({ kind }) => kind);
const newestAlert = async (user: User) => (await user.ok(routes.listAlerts)).items[0]?.kind;
const replace = (vendor: User, { id }: { id: string }, handover: string) =>
  vendor.call(routes.replaceCode, { params: { id }, body: { handover } });

describe("steps", () => {
  test.each([
    ["awarded", ["arrived", "picked_up", "failed"]],
    ["picked_up", ["in_transit", "failed"]],
    ["in_transit", ["delivered", "failed"]],
    ["delivered", []],
    ["failed", []],
    ["cancelled", []],
  ] as const)("from %s only %j are possible", async (status, expected) => {
    const [vendor, operator] = await Promise.all([server.vendor(), server.operator()]);
    const possible = [];
    for (const step of STEPS) {
      const { request } = await server.job(status, { vendor, operator });
      const code = step === "delivered" ? request.delivery_code : request.pickup_code;
      const answer = await server.move(operator, request, {
        step,
        code,
        reason: "Why",
        proof_photo_path: await server.upload(operator),
      });
      if (answer.status === 200) possible.push(step);
      else expect(answer.error?.code).toBe("illegal_move");
    }
    expect(possible).toEqual(expected);
  });

  test("arriving is logged once and changes no status", async () => {
    const { operator, request } = await server.job();
    expect((await server.move(operator, request, { step: "arrived" })).body.status).toBe("awarded");
    expect((await server.move(operator, request, { step: "arrived" })).error?.code).toBe("illegal_move");
    expect(await kindsOf(operator, request)).toEqual(["created", "awarded", "arrived"]);
  });

  test("only the awarded Operator moves a job, even with its code", async () => {
    const { vendor, request } = await server.job();
    const pickup = { step: "picked_up", code: request.pickup_code };
    expect((await server.move(await server.operator(), request, pickup)).status).toBe(404);
    expect((await server.move(vendor, request, pickup)).status).toBe(403);
  });

  test("delivery needs the Operator's own unused photo, and a malformed step spends no try", async () => {
    const { vendor, operator, request: earlier } = await server.job("delivered");
    const { request } = await server.job("in_transit", { vendor, operator });
    for (const proof_photo_path of [undefined, await server.upload(vendor), earlier.proof_photo_path]) {
      const answer = await server.move(operator, request, {
        step: "delivered",
        code: otherCode(request.delivery_code),
        proof_photo_path,
      });
      expect(answer.error?.fields).toHaveProperty("proof_photo_path");
    }
    expect(
      (await server.move(operator, request, { step: "delivered", code: "12" })).error?.fields,
    ).toHaveProperty("code");
    expect((await server.move(operator, request, { step: "failed" })).error?.fields).toHaveProperty("reason");
    expect((await server.detail(operator, request)).handover?.delivery.attempts_left).toBe(5);
  });

  test("a move's time is corrected by the device's error, and kept between the last move and now", async () => {
    const { operator, request } = await server.job();
    const awarded = server.fromNow(0);
    server.clock.advance(30 * MINUTE);
    // This device runs three hours fast.
    const send = (body: object, ago: number) =>
      operator.ok(routes.move, {
        params: { id: request.id },
        body: { ...body, occurred_at: server.fromNow(3 * HOUR - ago) },
        headers: { "x-device-time": server.fromNow(3 * HOUR) },
      });
    await send({ step: "arrived" }, DAY);
    await send({ step: "picked_up", code: request.pickup_code }, 20 * MINUTE);
    await send({ step: "in_transit" }, 25 * MINUTE);
    await send({ step: "failed", reason: "Nobody in" }, -HOUR);
    const moves = (await server.events(operator, request)).slice(2);
    expect(moves.map(({ occurred_at }) => occurred_at)).toEqual([
      awarded,
      server.fromNow(-20 * MINUTE),
      server.fromNow(-20 * MINUTE),
      server.fromNow(0),
    ]);
    expect(new Set(moves.map(({ at }) => at))).toEqual(new Set([server.fromNow(0)]));
  });
});

describe("the lock", () => {
  test("falls on the fifth wrong entry, holds for exactly ten minutes, then counts afresh", async () => {
    const { vendor, operator, request } = await server.job();
    const enter = async (code?: string, key?: string) =>
      (
        await operator.call(routes.move, {
          params: { id: request.id },
          body: { step: "picked_up", code },
          key,
        })
      ).error;
    // The other code is as wrong as any.
    for (const attempts_left of [4, 3, 2, 1])
      expect(await enter(request.delivery_code)).toMatchObject({ code: "wrong_code", attempts_left });
    const locked_until = server.fromNow(10 * MINUTE);
    const fifth = await enter(request.delivery_code, "fifth");
    expect(fifth).toMatchObject({ code: "code_locked", locked_until, attempts_left: 0 });
    expect(await newestAlert(vendor)).toBe("code_locked");

    server.clock.advance(10 * MINUTE - 1);
    expect(await enter(request.pickup_code, "waiting")).toEqual({
      code: "code_locked",
      message: expect.any(String),
      locked_until,
    });
    expect((await server.detail(vendor, request)).handover).toMatchObject({
      pickup: { locked_until },
      delivery: { attempts_left: 5 },
    });
    server.clock.advance(1);
    expect(await enter(request.delivery_code, "fifth")).toEqual(fifth);
    expect((await enter(request.delivery_code))?.attempts_left).toBe(4);
    expect(await enter(request.pickup_code, "waiting")).toBeUndefined();
    expect(await kindsOf(vendor, request)).toEqual(["created", "awarded", "code_locked", "picked_up"]);
  });
});

describe("replacing a code", () => {
  test("kills the old code, salt and pass, and leaves the other code and a running lock", async () => {
    const { vendor, operator, request } = await server.job();
    for (let count = 0; count < 5; count++)
      await server.move(operator, request, { step: "picked_up", code: request.delivery_code });
    const { body: renewed } = await replace(vendor, request, "pickup");
    expect(renewed.delivery_code).toBe(request.delivery_code);
    expect(renewed.handover?.pickup.qr?.split(":")[4]).not.toBe(request.handover?.pickup.qr?.split(":")[4]);
    expect((await fetch(request.pickup_pass_url!)).status).toBe(404);
    expect(
      (await server.move(operator, request, { step: "picked_up", code: renewed.pickup_code })).error?.code,
    ).toBe("code_locked");

    server.clock.advance(10 * MINUTE);
    expect(
      (await server.move(operator, request, { step: "picked_up", code: request.pickup_code })).error?.code,
    ).toBe("wrong_code");
    expect(
      (await server.move(operator, request, { step: "picked_up", code: renewed.pickup_code })).status,
    ).toBe(200);
    expect((await replace(vendor, request, "pickup")).error?.code).toBe("illegal_move");
    expect(await kindsOf(vendor, request)).toEqual([
      "created",
      "awarded",
      "code_locked",
      "code_replaced",
      "picked_up",
    ]);
  });

  test("after an offline move used it refuses that move and tells both parties", async () => {
    const { vendor, operator, request } = await server.job();
    const occurred_at = server.fromNow(MINUTE);
    server.clock.advance(5 * MINUTE);
    await replace(vendor, request, "pickup");
    const answer = await server.move(operator, request, {
      step: "picked_up",
      code: request.pickup_code,
      occurred_at,
    });
    expect(answer.error).toMatchObject({ code: "wrong_code", message: expect.stringMatching(/replaced/) });
    expect((await server.events(vendor, request)).at(-1)).toMatchObject({
      kind: "replaced_code_used",
      occurred_at,
      to_status: "awarded",
    });
    expect([await newestAlert(vendor), await newestAlert(operator)]).toEqual([
      "replaced_code_used",
      "replaced_code_used",
    ]);
  });
});

describe("a pickup that arrives after a cancellation", () => {
  test("with the right code is refused, logged once and told to both", async () => {
    const { vendor, operator, request } = await server.job("cancelled");
    for (let count = 0; count < 2; count++) {
      expect(
        (await server.move(operator, request, { step: "picked_up", code: request.pickup_code })).error?.code,
      ).toBe("illegal_move");
    }
    expect(await kindsOf(vendor, request)).toEqual([
      "created",
      "awarded",
      "cancelled",
      "pickup_after_cancel",
    ]);
    expect([await newestAlert(vendor), await newestAlert(operator)]).toEqual([
      "pickup_after_cancel",
      "pickup_after_cancel",
    ]);
  });

  test("cannot be found by guessing past the lock", async () => {
    const { vendor, operator, request } = await server.job("cancelled");
    for (const code of [...Array(5).fill(request.delivery_code), request.pickup_code])
      await server.move(operator, request, { step: "picked_up", code });
    expect(await kindsOf(vendor, request)).not.toContain("pickup_after_cancel");
  });
});

describe("a pass", () => {
  test("shows its own code as text that runs nothing, until the code is used", async () => {
    const vendor = await server.vendor({ business_name: "<script>alert(1)</script>" });
    const { operator, request } = await server.job("awarded", { vendor });
    const answer = await fetch(request.pickup_pass_url!);
    const page = await answer.text();
    expect(Object.fromEntries(answer.headers)).toMatchObject({
      "cache-control": "no-store",
      "referrer-policy": "no-referrer",
      "x-robots-tag": "noindex, nofollow",
    });
    for (const shown of [`>${request.pickup_code}<`, "<svg", request.reference, "Aire Valley Vans"])
      expect(page).toContain(shown);
    for (const hidden of ["<script", `>${request.delivery_code}<`, "+44", "£"])
      expect(page).not.toContain(hidden);

    await server.drive(operator, request, "picked_up");
    expect(await (await fetch(request.pickup_pass_url!)).text()).not.toMatch(/<svg|class="code"/);
    await server.move(operator, request, { step: "failed", reason: "Nobody in" });
    expect(await (await fetch(request.delivery_pass_url!)).text()).not.toMatch(/<svg|class="code"/);
  });
});

describe("a rating", () => {
  const rate = (party: User, { id }: { id: string }, stars: number) =>
    party.call(routes.rate, { params: { id }, body: { stars, comment: "On time" } });

  test("is given once by each party of a delivery, and moves the average", async () => {
    const { vendor, operator, request, bid } = await server.job("delivered");
    const second = await server.job("in_transit", { vendor, operator });
    expect((await rate(vendor, second.request, 4)).error?.code).toBe("illegal_move");
    await server.drive(operator, second.request, "delivered");
    expect((await rate(vendor, request, 6)).status).toBe(422);
    await Promise.all([
      rate(vendor, request, 5),
      rate(vendor, second.request, 4),
      rate(operator, request, 3),
    ]);
    expect((await rate(vendor, request, 1)).error?.code).toBe("already_rated");
    expect(await operator.ok(routes.getProfile)).toMatchObject({
      rating_avg: 4.5,
      rating_count: 2,
      completed_jobs: 2,
    });
    expect((await vendor.ok(routes.listBidderComments, { params: { id: bid.id } })).items).toHaveLength(2);
  });

  test("can be given until exactly 14 days after the delivery", async () => {
    const { vendor, operator, request } = await server.job("delivered");
    server.clock.advance(14 * DAY);
    expect((await rate(vendor, request, 5)).status).toBe(201);
    server.clock.advance(1);
    expect((await rate(operator, request, 5)).error?.code).toBe("rating_closed");
    expect((await server.detail(vendor, request)).ratings).toHaveLength(1);
  });
});

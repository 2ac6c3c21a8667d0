import fc from "fast-check";
import { describe, expect, test } from "vitest";
import type { DeliveryRequest } from "@shared/contract/views";
import { qrText } from "@shared/rules/handover";
import { STEPS, type Step } from "@shared/rules/lifecycle";
import { iso, MINUTE } from "@shared/rules/time";
import { countdown, digitsIn, triesLeft } from "@/domain/handover";
import { codeInQr, nextStep, pillOf } from "@/domain/jobs";
import {
  amend,
  enqueue,
  movesOf,
  predict,
  refuse,
  withProof,
  type MoveQueue,
  type NewMove,
} from "@/domain/move-queue";
import { oneAtATime } from "@/lib/one-at-a-time";

const NOON = Date.UTC(2031, 2, 17, 12);
const at = (minutes: number) => iso(NOON + minutes * MINUTE);
const AWARDED = { id: "a", status: "awarded", arrived_at: null, picked_up_at: null } as DeliveryRequest;
const WRONG = { fault: "code", message: "That code was wrong." } as const;

const move = (step: Step, minutes: number, more: Partial<NewMove> = {}) => ({
  key: `${step}-${minutes}`,
  request_id: "a",
  step,
  occurred_at: at(minutes),
  ...more,
});
const queueOf = (...moves: NewMove[]) => moves.reduce<MoveQueue>(enqueue, { moves: [], proofs: {} });
const wholeJob = () =>
  queueOf(
    move("picked_up", 0, { code: "1111" }),
    move("in_transit", 1),
    move("delivered", 30, { code: "2222" }),
  );

describe("the move queue", () => {
  test("a refusal reverts its move and parks the later ones until the code is corrected, at its first time", () => {
    const queue = wholeJob();
    expect(predict(AWARDED, queue.moves).status).toBe("delivered");
    const refused = refuse(queue, queue.moves[0]!, WRONG, NOON + MINUTE);
    expect(predict(AWARDED, refused.moves).status).toBe("awarded");

    const corrected = enqueue(refused, move("picked_up", 60, { code: "1112" }));
    expect(corrected.moves[0]).toMatchObject({
      key: "picked_up-60",
      code: "1112",
      occurred_at: at(0),
      state: "waiting",
    });
    expect(corrected.moves.slice(1)).toEqual(queue.moves.slice(1));
  });

  test("a problem reported before the refusal came is parked with the rest", () => {
    const queue = queueOf(move("picked_up", 0, { code: "1111" }), move("failed", 9, { reason: "Nobody in" }));
    expect(predict(AWARDED, refuse(queue, queue.moves[0]!, WRONG, NOON).moves).status).toBe("awarded");
  });

  test("a code refused at the door gives no early time to the one that is accepted later", () => {
    const queue = queueOf(move("delivered", 0, { code: "0000" }));
    const refused = refuse(queue, queue.moves[0]!, WRONG, NOON);
    expect(enqueue(refused, move("delivered", 60, { code: "2222" })).moves[0]?.occurred_at).toBe(at(60));
  });

  test("scanning a code that was already typed keeps its key, and typing another drops the proof", () => {
    const scanned = enqueue(wholeJob(), move("picked_up", 5, { code: "1111", verified: true }));
    expect(scanned.moves[0]).toMatchObject({ key: "picked_up-0", verified: true });
    expect(enqueue(scanned, move("picked_up", 6, { code: "9999" })).moves[0]).toMatchObject({
      key: "picked_up-6",
      verified: false,
    });
  });

  test("reporting a problem drops that job's refused and parked moves, and no other job's", () => {
    const queue = enqueue(wholeJob(), move("arrived", 2, { request_id: "b" }));
    const failed = enqueue(
      refuse(queue, queue.moves[0]!, WRONG, NOON),
      move("failed", 40, { reason: "No code" }),
    );
    expect(failed.moves.map(({ key }) => key)).toEqual(["arrived-2", "failed-40"]);
  });

  test("a new photo sends a delivery again under a new key, with its code", () => {
    const queue = wholeJob();
    const refused = refuse(queue, queue.moves[2]!, { fault: "photo", message: "Gone" }, NOON);
    expect(withProof(refused, "a", { photo: "p", key: "k" }, "fresh").moves[2]).toMatchObject({
      key: "fresh",
      code: "2222",
      state: "waiting",
    });
  });

  test("accepted moves carry a job on from a saved copy that is older than they are", () => {
    const queue = amend(queueOf(move("picked_up", 0)), "picked_up-0", { state: "accepted" });
    expect(nextStep(predict(AWARDED, queue.moves))).toBe("in_transit");
    expect(predict({ ...AWARDED, status: "cancelled" }, queue.moves).status).toBe("cancelled");
  });

  test("however often a step is tapped, it is queued once, in the order first made", () => {
    fc.assert(
      fc.property(fc.array(fc.tuple(fc.constantFrom("a", "b"), fc.constantFrom(...STEPS))), (taps) => {
        const queue = queueOf(...taps.map(([request_id, step], index) => move(step, index, { request_id })));
        const first = new Set(taps.filter(([id]) => id === "a").map(([, step]) => step));
        expect(movesOf(queue, "a").map(({ step }) => step)).toEqual([...first]);
      }),
      { seed: 1 },
    );
  });

  test("calls made during a send share one more, and a failure stops none", async () => {
    const ends: (() => void)[] = [];
    const send = oneAtATime(
      () => new Promise<void>((resolve, reject) => ends.push(ends.length ? resolve : reject)),
    );
    const first = send().catch(() => "failed");
    await expect.poll(() => ends.length).toBe(1);
    const later = [send(), send()];
    ends[0]!();
    await expect.poll(() => ends.length).toBe(2);
    ends[1]!();
    expect(await Promise.all([first, ...later])).toEqual(["failed", undefined, undefined]);
    expect(ends).toHaveLength(2);
  });
});

describe("code entry", () => {
  test.each([
    ["04", "0", "04"],
    ["0", "04", "0"],
    ["04x", "04", "04"],
    [" 0482\n", "", "0482"],
    ["04 82", "", "0482"],
    ["٠٤٨٢", "", "0482"],
    ["90482", "9", "0482"],
    ["The code for parcel 7K4-M2Q is 0482.\nhttp://localhost:3000/pass/1234abcd", "", "0482"],
    ["Studio 2000: the code is 0482", "", ""],
    ["+441632960001", "", ""],
  ])("%j after %j holds %j", (text, before, digits) => {
    expect(digitsIn(text, before)).toBe(digits);
  });

  test("a lock that has run out gives five new tries, with no word from the server", () => {
    const locked = { attempts_left: 0, locked_until: at(10) };
    expect([triesLeft(locked, NOON + 10 * MINUTE - 1), triesLeft(locked, NOON + 10 * MINUTE)]).toEqual([
      0, 5,
    ]);
    expect([600_400, 65_000, 1].map(countdown)).toEqual(["10:00", "1:05", "0:01"]);
  });

  test("a QR gives its code only for the job and step that it was made for", () => {
    const needed = { request_id: crypto.randomUUID(), handover: "pickup" } as const;
    const scan = (changes = {}) =>
      codeInQr(
        qrText({ ...needed, salt: "0".repeat(32), code: "0482", ...changes }),
        needed,
        () => undefined,
      );
    expect(scan()).toEqual({ code: "0482" });
    expect(scan({ request_id: crypto.randomUUID() })).toEqual({
      problem: expect.stringContaining("another job"),
    });
    expect(scan({ handover: "delivery" })).toEqual({ problem: expect.stringContaining("delivery QR") });
    expect(codeInQr("https://example.com/0482", needed, () => undefined)).toEqual({
      problem: "That is not a Courier handover QR.",
    });
  });
});

test("a refusal marks its job however soon it comes, since the Operator may have left the screen", () => {
  const queue = queueOf(move("picked_up", 0, { code: "0000" }));
  const { moves } = refuse(queue, queue.moves[0]!, WRONG, NOON + MINUTE);
  expect(pillOf({ request: AWARDED, pending: moves })?.label).toBe("Needs you");
});

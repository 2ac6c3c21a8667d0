import { runningLock } from "@shared/rules/handover";
import { isActive, type Handover } from "@shared/rules/lifecycle";
import { LIMITS } from "@shared/rules/limits";
import { iso, MINUTE } from "@shared/rules/time";
import { Refusal } from "../refusal";
import { findCode, findPass, reissueCode, saveCodeState, wasCodeAfter, type CodeRow } from "../storage/codes";
import { countEvents } from "../storage/events";
import type { RequestState } from "../storage/requests";
import { renderPass } from "../templates/pass";
import type { Context, Viewer } from "./context";
import { alert, lockAsParty, log } from "./transitions";
import { passOf } from "./visibility";
import type { Work } from "./work";

/** A code as the Operator entered it. */
export interface CodeEntry {
  handover: Handover;
  code: string;
  actor_id: string;
  at: string;
  occurred_at: string;
}

const LOCKED = `Too many wrong codes. Entry is locked for ${LIMITS.codeLock / MINUTE} minutes.`;

/** Logs something that both parties must hear of, because the parcel may not be where the status says. */
async function report(
  work: Work,
  request: RequestState,
  kind: "pickup_after_cancel" | "replaced_code_used",
  entry: CodeEntry,
): Promise<void> {
  await log(work, request, kind, { ...entry, note: entry.handover });
  alert(work, kind, request.id, [request.vendor_id, request.operator_id]);
}

/** The refusal is returned, not thrown, so that the count commits. */
async function spendTry(
  work: Work,
  request: RequestState,
  held: CodeRow,
  entry: CodeEntry,
  why: string,
): Promise<Refusal> {
  const wrong_entries = held.wrong_entries + 1;
  const attempts_left = LIMITS.codeTries - wrong_entries;
  if (attempts_left > 0) {
    await saveCodeState(work.tx, { ...held, wrong_entries });
    return new Refusal(
      "wrong_code",
      `${why} ${attempts_left} ${attempts_left === 1 ? "try" : "tries"} left.`,
      { attempts_left },
    );
  }
  const locked_until = iso(Date.parse(entry.at) + LIMITS.codeLock);
  await saveCodeState(work.tx, { ...held, wrong_entries: 0, locked_until });
  await log(work, request, "code_locked", { actor_id: entry.actor_id, at: entry.at, note: entry.handover });
  alert(work, "code_locked", request.id, [request.vendor_id]);
  return new Refusal("code_locked", LOCKED, { locked_until, attempts_left });
}

async function unlockedCode(work: Work, request: RequestState, entry: CodeEntry): Promise<CodeRow> {
  const held = await findCode(work.tx, request.id, entry.handover);
  const locked_until = runningLock(held, Date.parse(entry.at));
  if (locked_until) throw new Refusal("code_locked", LOCKED, { locked_until });
  return held;
}

/** Uses the code up, or gives the refusal to commit. The request must be locked. */
export async function redeemCode(
  work: Work,
  request: RequestState,
  entry: CodeEntry,
): Promise<Refusal | null> {
  const held = await unlockedCode(work, request, entry);
  if (entry.code === held.code) {
    work.unawaited(saveCodeState(work.tx, { ...held, used_at: entry.occurred_at }));
    return null;
  }
  if (!(await wasCodeAfter(work.tx, held, entry.code, entry.occurred_at))) {
    return spendTry(work, request, held, entry, "That code was wrong.");
  }
  await report(work, request, "replaced_code_used", entry);
  return spendTry(
    work,
    request,
    held,
    entry,
    "The Vendor replaced that code before it reached us. Ask them for the new one.",
  );
}

/** A pickup that lost the race with a cancellation. With the right code, the parcel has probably changed hands. */
export async function refuseLatePickup(
  work: Work,
  request: RequestState,
  entry: CodeEntry,
): Promise<Refusal> {
  const cancelled = "The Vendor cancelled this job before the pickup reached us.";
  const held = await findCode(work.tx, request.id, entry.handover);
  if (runningLock(held, Date.parse(entry.at))) return new Refusal("illegal_move", cancelled);
  if (entry.code !== held.code && !(await wasCodeAfter(work.tx, held, entry.code, entry.occurred_at))) {
    await spendTry(work, request, held, entry, cancelled);
    return new Refusal("illegal_move", cancelled);
  }
  if ((await countEvents(work.tx, request.id, "pickup_after_cancel")) === 0)
    await report(work, request, "pickup_after_cancel", entry);
  return new Refusal("illegal_move", `${cancelled} If you have the parcel, call them to arrange its return.`);
}

export async function replaceCode(work: Work, viewer: Viewer, id: string, handover: Handover): Promise<[]> {
  const request = await lockAsParty(work, viewer, id);
  if (!isActive(request.status))
    throw new Refusal("illegal_move", "Codes can be replaced only while the job is active.");
  const held = await findCode(work.tx, id, handover);
  if (held.used_at) throw new Refusal("illegal_move", `The ${handover} code has already been used.`);
  const at = iso(work.clock());
  await reissueCode(work.tx, held, at);
  await log(work, request, "code_replaced", { actor_id: viewer.id, at, note: handover });
  alert(work, "code_replaced", id, [request.operator_id]);
  return [];
}

export async function showPass({ database }: Context, token: string): Promise<string | null> {
  const row = /^[0-9a-f]{32}$/.test(token) ? await findPass(database.db, token) : undefined;
  return row ? renderPass(passOf(row)) : null;
}

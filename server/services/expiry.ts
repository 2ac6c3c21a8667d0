import { statusAt } from "@shared/rules/lifecycle";
import { LIMITS } from "@shared/rules/limits";
import { iso } from "@shared/rules/time";
import { claimReminders, findLapsed } from "../storage/deadlines";
import { lockRequest, type RequestState } from "../storage/requests";
import type { Context } from "./context";
import { advance, alert } from "./transitions";
import { transact, type Work } from "./work";

/** Small, so that other users get their turn between batches. */
const BATCH = 10;
const REMINDER_BATCH = 50;

export function hasLapsed(request: Pick<RequestState, "status" | "bidding_closes_at">, now: number): boolean {
  return statusAt(request, now) !== request.status;
}

/** Stores a locked request's expiry if it is due: with no actor, and at the closing time. */
export async function expireIfLapsed(work: Work, request: RequestState): Promise<boolean> {
  const lapsed = hasLapsed(request, work.clock());
  if (lapsed) await advance(work, request, "expired", { actor_id: null, at: request.bidding_closes_at });
  return lapsed;
}

export function expire(context: Context, ids: string[]): Promise<void> {
  return transact(context, async (work) => {
    for (const id of ids.toSorted()) {
      const request = await lockRequest(work.tx, id);
      if (request) await expireIfLapsed(work, request);
    }
  });
}

/** Stores every expiry that is due: everyone's, or before a list is read, those of its user. */
export async function expireLapsed(context: Context, userId: string | null): Promise<void> {
  for (;;) {
    const ids = await findLapsed(context.database.db, iso(context.clock()), userId, BATCH);
    if (ids.length > 0) await expire(context, ids);
    if (ids.length < BATCH) return;
  }
}

export async function remindOfClosing(context: Context): Promise<void> {
  let claimed: number;
  do {
    claimed = await transact(context, async (work) => {
      const due = await claimReminders(work.tx, iso(work.clock() + LIMITS.closingReminder), REMINDER_BATCH);
      for (const { id, vendor_id } of due) alert(work, "closing_soon", id, [vendor_id]);
      return due.length;
    });
  } while (claimed === REMINDER_BATCH);
}

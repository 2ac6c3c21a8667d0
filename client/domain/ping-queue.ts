import { Ping } from "@shared/contract/jobs";
import { metresBetween } from "@shared/rules/distance";
import { LIMITS } from "@shared/rules/limits";
import { SECOND } from "@shared/rules/time";

export interface PingQueue {
  /** Whether the Operator is carrying a parcel. A background task has no other way to know. */
  sharing: boolean;
  /** The newest fix taken, sent or not. */
  last: Ping | null;
  /** Oldest first. */
  unsent: Ping[];
  /** Sent while a pickup was still queued, so the server could not yet give them to that job. */
  early: Ping[];
}

/** Fixes come every few seconds, and one that is a moment early is better than the next. */
const LEEWAY = 2 * SECOND;

export function isDue(fix: Ping, last: Ping | null): boolean {
  if (!Ping.safeParse(fix).success) return false;
  if (!last) return true;
  // Either way round, so that setting the clock back does not silence the phone.
  const gap = Math.abs(Date.parse(fix.recorded_at) - Date.parse(last.recorded_at));
  return gap >= LIMITS.pingInterval - LEEWAY || (gap > 0 && metresBetween(fix, last) >= LIMITS.pingMetres);
}

/** Queues the fixes that are due. A full queue drops its oldest. */
export function withFixes(queue: PingQueue, fixes: Ping[]): PingQueue {
  if (!queue.sharing) return queue;
  let { last } = queue;
  const unsent = [...queue.unsent];
  for (const fix of fixes) if (isDue(fix, last)) unsent.push((last = fix));
  return { ...queue, last, unsent: unsent.slice(-LIMITS.pingBatch) };
}

/** What to upload next. `pickupAt` is the time of the earliest pickup that the server has yet to accept. */
export function nextBatch({ unsent, early }: PingQueue, pickupAt: string | undefined): Ping[] {
  return pickupAt || early.length === 0 ? unsent : early;
}

/** Takes out exactly what went up, since fixes may have been added or dropped meanwhile. */
export function afterUpload(queue: PingQueue, batch: Ping[], pickupAt: string | undefined): PingQueue {
  const sent = new Set(batch.map((ping) => ping.recorded_at));
  const isLeft = (ping: Ping): boolean => !sent.has(ping.recorded_at);
  const again = pickupAt ? batch.filter((ping) => ping.recorded_at >= pickupAt) : [];
  return {
    ...queue,
    unsent: queue.unsent.filter(isLeft),
    early: [...queue.early.filter(isLeft), ...again].slice(-LIMITS.pingBatch),
  };
}

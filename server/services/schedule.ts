import { LIMITS } from "@shared/rules/limits";
import { DAY, iso, MINUTE, SECOND } from "@shared/rules/time";
import { purgeBefore, purgeUnusedPhotos } from "../storage/purge";
import type { Context } from "./context";
import { expireLapsed, remindOfClosing } from "./expiry";

const KEEP_OUTCOMES = 30 * DAY;
const KEEP_ALERTS = 90 * DAY;

/** Any number of servers may run these at once: row locks see that each thing happens once. */
export async function sweepDeadlines(context: Context): Promise<void> {
  await expireLapsed(context, null);
  await remindOfClosing(context);
}

export async function purgeOldData({ database: { db }, clock }: Context): Promise<void> {
  const now = clock();
  await purgeBefore(db, "pings", iso(now - LIMITS.pingRetention));
  await purgeBefore(db, "outcomes", iso(now - KEEP_OUTCOMES));
  await purgeBefore(db, "alerts", iso(now - KEEP_ALERTS));
  await purgeBefore(db, "sessions", iso(now));
  // The limiter keeps the machine's time.
  await purgeBefore(db, "rateLimits", Date.now());
  await purgeUnusedPhotos(db, iso(now));
}

/** Runs `task` now and after each pause. The function it gives stops it, and waits for a run under way. */
export function repeat(
  task: () => Promise<void>,
  pause: number,
  onFailure: (error: unknown) => void,
): () => Promise<void> {
  let timer: NodeJS.Timeout | undefined;
  let running: Promise<void>;
  function run(): void {
    running = task()
      .catch(onFailure)
      .then(() => void (timer = setTimeout(run, pause)));
  }
  run();
  return async () => {
    await running;
    clearTimeout(timer);
  };
}

export function startSchedule(context: Context, onFailure: (error: unknown) => void): () => Promise<unknown> {
  const stops = [
    repeat(() => sweepDeadlines(context), 2 * SECOND, onFailure),
    repeat(() => purgeOldData(context), 10 * MINUTE, onFailure),
  ];
  return () => Promise.all(stops.map((stop) => stop()));
}

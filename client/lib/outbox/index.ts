import { onlineManager } from "@tanstack/react-query";
import { routes } from "@shared/contract";
import { SECOND } from "@shared/rules/time";
import { isPending, jobsIn } from "@/domain/move-queue";
import { afterUpload, nextBatch } from "@/domain/ping-queue";
import { moveQueue, pingQueue } from "@/stores/queues";
import { loadSession } from "@/stores/session";
import { api, ApiError } from "../api";
import { backoff } from "../backoff";
import { serverNow } from "../clock";
import { oneAtATime } from "../one-at-a-time";
import { finalAnswer, sendMoves } from "./send-moves";

const LONGEST_WAIT = 30 * SECOND;

const lanes = new Map<string, () => Promise<void>>();
let failures = 0;
let retry: ReturnType<typeof setTimeout> | undefined;

/** Each job has a lane of its own, so that one's photo or refusal holds up no other. */
export function sendJob(id: string): Promise<void> {
  const lane = lanes.get(id) ?? oneAtATime(() => sendMoves(id));
  lanes.set(id, lane);
  return lane();
}

const sendPings = oneAtATime(async () => {
  for (;;) {
    const { moves } = await moveQueue.read();
    const pickupAt = moves.find((move) => move.step === "picked_up" && isPending(move))?.occurred_at;
    const pings = nextBatch(await pingQueue.read(), pickupAt);
    if (pings.length === 0) return;
    // A batch that is refused for good is dropped too, or it would block all that follow.
    await api(routes.postPings, { body: { pings } }).catch(finalAnswer);
    await pingQueue.change((queue) => afterUpload(queue, pings, pickupAt));
  }
});

function retryIn(delay: number): void {
  clearTimeout(retry);
  if (Number.isFinite(delay)) retry = setTimeout(sendWaiting, delay);
}

/** Sends all that is waiting, and sees to its own retries. */
export async function sendWaiting(): Promise<void> {
  try {
    if (!(await loadSession()).token) return;
    // Moves go first: they tell the server which positions belong to which job.
    await Promise.all(jobsIn(await moveQueue.read()).map(sendJob));
    await sendPings();
    failures = 0;
    const locks = (await moveQueue.read()).moves
      .filter(({ state }) => state === "waiting")
      .map(({ locked_until }) => Date.parse(locked_until ?? "") - serverNow());
    retryIn(Math.min(...locks.filter((left) => left > 0)) + SECOND);
  } catch (error) {
    const asked = error instanceof ApiError ? error.retryAfter : 0;
    // Offline, the connection's return is the next try.
    if (onlineManager.isOnline()) retryIn(asked + backoff(failures++, LONGEST_WAIT));
  }
}

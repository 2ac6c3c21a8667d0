import { AppState } from "react-native";
import { routes } from "@shared/contract";
import { ACTIVE_STATUSES, isCarrying } from "@shared/rules/lifecycle";
import { isPending } from "@/domain/move-queue";
import { isDue, withFixes } from "@/domain/ping-queue";
import { onFixes, startFeed, stopFeed } from "@/platform/position-feed";
import { moveQueue, pingQueue, usePingQueue } from "@/stores/queues";
import { onSignOut, useSessionStore } from "@/stores/session";
import { api } from "./api";
import { oneAtATime } from "./one-at-a-time";
import { sendWaiting } from "./outbox";

const startOrStopFeed = oneAtATime(async () => ((await pingQueue.read()).sharing ? startFeed() : stopFeed()));

/** A feed that will not start shows as a lack of positions, and is started again when the app is next in front. */
export async function shareLocation(sharing: boolean): Promise<void> {
  await pingQueue
    .change((queue) => ({ ...queue, sharing, last: sharing ? queue.last : null }))
    .then(startOrStopFeed)
    .catch(() => undefined);
}

/** An open app follows its jobs by itself, and the server cannot know of a pickup that is still queued. */
async function serverKnowsBest(): Promise<boolean> {
  const { moves } = await moveQueue.read();
  return (
    AppState.currentState !== "active" && !moves.some((move) => move.step === "picked_up" && isPending(move))
  );
}

/** In the background, nothing else would tell of a last job that was ended on another device. */
async function stopIfEmptyHanded(): Promise<void> {
  if (!(await serverKnowsBest())) return;
  const query = { status: ACTIVE_STATUSES.filter(isCarrying).join(), limit: 1 };
  const carried = await api(routes.listRequests, { query }).catch(() => undefined);
  if (carried?.items.length === 0 && (await serverKnowsBest())) await shareLocation(false);
}

// A fix is stored before anything else can fail, such as reading the token on a locked phone.
onFixes(async (fixes) => {
  if (!fixes.some((fix) => isDue(fix, usePingQueue.getState().last))) return;
  const { sharing } = await pingQueue.change((queue) => withFixes(queue, fixes));
  if (!sharing) return startOrStopFeed();
  await sendWaiting();
  if (usePingQueue.getState().unsent.length === 0) await stopIfEmptyHanded();
});

onSignOut(stopFeed);
useSessionStore.subscribe((session, before) => {
  if (session.expired && !before.expired) void shareLocation(false);
});

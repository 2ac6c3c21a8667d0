import { isDue, withFixes } from "@/domain/ping-queue";
import { onFixes, startFeed, stopFeed } from "@/platform/position-feed";
import { pingQueue, usePingQueue } from "@/stores/queues";
import { onSignOut, useSessionStore } from "@/stores/session";
import { sendWaiting } from "./outbox";
import { oneAtATime } from "./outbox/one-at-a-time";

const followQueue = oneAtATime(async () => ((await pingQueue.read()).sharing ? startFeed() : stopFeed()));

/** A feed that will not start shows as a lack of positions, and is started again when the app is next in front. */
export async function shareLocation(sharing: boolean): Promise<void> {
  await pingQueue
    .change((queue) => ({ ...queue, sharing, last: sharing ? queue.last : null }))
    .then(followQueue)
    .catch(() => undefined);
}

// A fix is stored before anything else can fail, such as reading the token on a locked phone.
onFixes(async (fixes) => {
  if (!fixes.some((fix) => isDue(fix, usePingQueue.getState().last))) return;
  const { sharing } = await pingQueue.change((queue) => withFixes(queue, fixes));
  await (sharing ? sendWaiting() : followQueue());
});

onSignOut(stopFeed);
useSessionStore.subscribe((session, before) => {
  if (session.expired && !before.expired) void shareLocation(false);
});

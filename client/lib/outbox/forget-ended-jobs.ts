import type { RequestView } from "@shared/contract/views";
import { hasEnded } from "@shared/rules/lifecycle";
import { isPending, jobsIn, movesOf, withoutJob } from "@/domain/move-queue";
import { moveQueue } from "@/stores/queues";
import { isGone } from "../api-error";
import { queryClient } from "../query-client";
import { keys } from "../query-keys";

/** Clears the queue of jobs that are over, and so no longer among the `active` ones. */
export async function forgetEndedJobs(active: string[]): Promise<void> {
  const queue = await moveQueue.read();
  for (const id of jobsIn(queue).filter((queued) => !active.includes(queued))) {
    const { data, error } = queryClient.getQueryState<RequestView>(keys.detail(id)) ?? {};
    const isOver = data && hasEnded(data.status) && !movesOf(queue, id).some(isPending);
    if (isOver || isGone(error)) await moveQueue.change((now) => withoutJob(now, id));
  }
}

import { focusManager, onlineManager } from "@tanstack/react-query";
import { useEffect, useEffectEvent } from "react";
import { isDetail, type RequestView } from "@shared/contract/views";
import { hasEnded, isCarrying } from "@shared/rules/lifecycle";
import { isPending, jobsIn, movesOf, without, type QueuedMove } from "@/domain/move-queue";
import { shareLocation } from "@/lib/location-sharing";
import { sendWaiting } from "@/lib/outbox";
import { queryClient } from "@/lib/query-client";
import { keys } from "@/lib/query-keys";
import { forgetPhoto } from "@/platform/photos";
import { useLocationAccess } from "@/stores/location-access";
import { moveQueue, useMoveQueue } from "@/stores/queues";
import { useActiveRequests, useJobs } from "./useJobs";
import { eventsQuery, requestQuery } from "./useRequest";

/** Saves every active job on the device, so that it can be run, or its codes shown, from a cold start offline. */
export function useSavedJobs(withLogs: boolean): void {
  const { data, dataUpdatedAt } = useActiveRequests();
  useEffect(() => {
    let current = true;
    void (async () => {
      for (const { id } of data ?? []) {
        if (!current) return;
        // Fetches only what is missing, or what an event has marked as changed.
        await Promise.all([
          queryClient.prefetchQuery({ ...requestQuery(id), staleTime: Infinity }),
          withLogs && queryClient.prefetchQuery({ ...eventsQuery(id), staleTime: Infinity }),
        ]);
      }
    })();
    return () => {
      current = false;
    };
  }, [data, dataUpdatedAt, withLogs]);
}

/** Clears the queue of jobs that are over and no longer listed. */
async function tidy(listed: string[]): Promise<void> {
  const queue = await moveQueue.read();
  for (const id of jobsIn(queue).filter((queued) => !listed.includes(queued))) {
    const saved = queryClient.getQueryState<RequestView>(keys.detail(id));
    const isGone = saved?.error?.status === 404;
    const isOver = saved?.data && hasEnded(saved.data.status) && !movesOf(queue, id).some(isPending);
    if (!isGone && !isOver) continue;
    await moveQueue.change((now) => ({
      ...without(now, (move) => move.request_id === id),
      proofs: { ...now.proofs, [id]: undefined },
    }));
    const proof = queue.proofs[id];
    if (proof) await forgetPhoto(proof.photo);
  }
}

/** Runs an Operator's queues and location sharing, whatever screen is open. */
export function useOperatorQueues(onRefusal: (move: QueuedMove, reference?: string) => void): void {
  const { query, jobs } = useJobs();
  const access = useLocationAccess();
  const known = query.data !== undefined && access !== null;
  const sharing = access === "granted" && jobs.some(({ request }) => isCarrying(request.status));

  useEffect(() => {
    if (!known) return;
    void shareLocation(sharing);
    return focusManager.subscribe((focused) => focused && void shareLocation(sharing));
  }, [known, sharing]);

  useEffect(() => {
    const resume = (possible: boolean): void => void (possible && sendWaiting());
    const stops = [onlineManager.subscribe(resume), focusManager.subscribe(resume)];
    resume(true);
    return () => stops.forEach((stop) => stop());
  }, []);

  useEffect(() => {
    if (query.data) void tidy(query.data.map(({ id }) => id));
  }, [query.data, query.dataUpdatedAt]);

  const report = useEffectEvent((move: QueuedMove) => {
    const view = queryClient.getQueryData<RequestView>(keys.detail(move.request_id));
    onRefusal(move, view && isDetail(view) ? view.reference : undefined);
  });
  useEffect(
    () =>
      useMoveQueue.subscribe(({ moves }, before) => {
        const wasWaiting = ({ key }: QueuedMove): boolean =>
          before.moves.some((move) => move.key === key && move.state === "waiting");
        for (const move of moves) if (move.refusal && wasWaiting(move)) report(move);
      }),
    [],
  );
}

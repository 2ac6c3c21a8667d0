import { focusManager, onlineManager } from "@tanstack/react-query";
import { useEffect, useEffectEvent } from "react";
import { isDetail, type RequestView } from "@shared/contract/views";
import { isCarrying } from "@shared/rules/lifecycle";
import type { QueuedMove } from "@/domain/move-queue";
import { shareLocation } from "@/lib/location-sharing";
import { sendWaiting } from "@/lib/outbox";
import { forgetEndedJobs } from "@/lib/outbox/forget-ended-jobs";
import { queryClient } from "@/lib/query-client";
import { keys } from "@/lib/query-keys";
import { useLocationAccess } from "@/stores/location-access";
import { useMoveQueue } from "@/stores/queues";
import { useActiveRequests, useJobs } from "./useJobs";

type OnRefusal = (move: QueuedMove, reference?: string) => void;

function useSharingWhileCarrying(): void {
  const { query, jobs } = useJobs();
  const access = useLocationAccess();
  const known = query.data !== undefined && access !== null;
  const sharing = access === "granted" && jobs.some(({ request }) => isCarrying(request.status));
  useEffect(() => {
    if (!known) return;
    void shareLocation(sharing);
    return focusManager.subscribe((focused) => focused && void shareLocation(sharing));
  }, [known, sharing]);
}

function useOutbox(): void {
  useEffect(() => {
    const resume = (possible: boolean): void => void (possible && sendWaiting());
    const stops = [onlineManager.subscribe(resume), focusManager.subscribe(resume)];
    resume(true);
    return () => stops.forEach((stop) => stop());
  }, []);

  const { data: active, dataUpdatedAt } = useActiveRequests();
  useEffect(() => {
    if (active) void forgetEndedJobs(active.map(({ id }) => id));
  }, [active, dataUpdatedAt]);
}

function useRefusals(onRefusal: OnRefusal): void {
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

/** Runs an Operator's queues and location sharing, whatever screen is open. */
export function useOperatorQueues(onRefusal: OnRefusal): void {
  useSharingWhileCarrying();
  useOutbox();
  useRefusals(onRefusal);
}

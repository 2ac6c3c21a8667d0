import { useState } from "react";
import type { RequestDetail } from "@shared/contract/views";
import { iso, SECOND } from "@shared/rules/time";
import type { Job } from "@/domain/jobs";
import {
  enqueue,
  isPending,
  movesOf,
  predict,
  without,
  withProof,
  type NewMove,
  type Proof,
} from "@/domain/move-queue";
import { newKey } from "@/lib/api";
import { sendJob, sendWaiting } from "@/lib/outbox";
import { waitAtMost } from "@/lib/wait-at-most";
import { feel } from "@/platform/haptics";
import { forgetPhoto } from "@/platform/photos";
import { moveQueue, useMoveQueue } from "@/stores/queues";
import { useOnline } from "./useOnline";

/** How long the Operator is kept at the door for the server's verdict on a code. */
const PATIENCE = 6 * SECOND;

const NOT_SAVED = "That could not be saved on this device. Free some storage and try again.";

export interface JobRun extends Job<RequestDetail> {
  proof: Proof | undefined;
  /** The code that the server is being asked about. Until it answers, the job stays where it was. */
  checking: string | undefined;
  error: Error | null;
  /** Resolves to whether the move was saved. */
  move: (move: Omit<NewMove, "key" | "request_id" | "occurred_at">) => Promise<boolean>;
  setPhoto: (photo: string) => Promise<boolean>;
  /** Forgets the moves that the server has not accepted. */
  discard: () => Promise<boolean>;
}

/** Every move goes through the queue, with or without signal, so there is one way for it to reach the server. */
export function useJobRun(request: RequestDetail): JobRun {
  const { id } = request;
  const queue = useMoveQueue();
  const online = useOnline();
  const [asking, setAsking] = useState<Pick<NewMove, "step" | "code"> | null>(null);
  const [error, setError] = useState<Error | null>(null);

  const save = async (update: Parameters<typeof moveQueue.change>[0]): Promise<boolean> => {
    const saved = await moveQueue.change(update).then(Boolean, () => false);
    setError(saved ? null : new Error(NOT_SAVED));
    void sendWaiting();
    return saved;
  };

  const move: JobRun["move"] = async (made) => {
    const waitsForVerdict = made.code && online;
    if (waitsForVerdict) setAsking(made);
    const saved = await save((now) =>
      enqueue(now, { ...made, key: newKey(), request_id: id, occurred_at: iso(Date.now()) }),
    );
    if (saved && waitsForVerdict) await waitAtMost(PATIENCE, sendJob(id));
    setAsking(null);
    const outcome = movesOf(useMoveQueue.getState(), id).find(({ step }) => step === made.step);
    const unverified = outcome?.state === "waiting" && outcome.code && !outcome.verified;
    feel(!saved || outcome?.state === "refused" ? "error" : unverified ? "warning" : "success");
    return saved;
  };

  const setPhoto: JobRun["setPhoto"] = async (photo) => {
    const saved = await save((now) => withProof(now, id, { photo, key: newKey() }, newKey()));
    if (!saved) await forgetPhoto(photo);
    return saved;
  };

  const moves = movesOf(queue, id);
  const asked = moves.findIndex((queued) => queued.step === asking?.step && queued.state === "waiting");
  const shown = asked < 0 ? moves : moves.slice(0, asked);
  return {
    request: predict(request, shown),
    pending: shown.filter(isPending),
    proof: queue.proofs[id],
    checking: asking?.code,
    error,
    move,
    setPhoto,
    discard: () => save((now) => without(now, (queued) => queued.request_id === id && isPending(queued))),
  };
}

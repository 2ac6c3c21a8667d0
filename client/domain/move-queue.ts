import type { DeliveryRequest } from "@shared/contract/views";
import { allows, LIFECYCLE, type Step } from "@shared/rules/lifecycle";
import { LIMITS } from "@shared/rules/limits";

export interface NewMove {
  /** The idempotency key. Whatever changes the move's body renews it. */
  key: string;
  request_id: string;
  step: Step;
  /** By the device's own clock. */
  occurred_at: string;
  code?: string;
  /** The code came from a QR that matched the job's hash. */
  verified?: boolean;
  reason?: string;
}

export interface Refusal {
  /** What must be put right. A step that the job no longer allows cannot be. */
  fault: "code" | "photo" | "step";
  message: string;
}

export interface QueuedMove extends NewMove {
  /** An accepted move stays until its job has ended, as the saved copy of the job may be older than it. */
  state: "waiting" | "refused" | "accepted";
  /** `late` if the Operator had moved on by the time that it came. */
  refusal?: Refusal & { late: boolean };
  /** By the server's clock: the end of the lock that the move ran into. */
  locked_until?: string;
}

/** A job's proof photo, from the shutter until its delivery is accepted. */
export interface Proof {
  photo: string;
  /** The upload's idempotency key. */
  key: string;
  path?: string;
}

export interface MoveQueue {
  /** In the order in which they were made. */
  moves: QueuedMove[];
  proofs: Record<string, Proof | undefined>;
}

export function isPending(move: QueuedMove): boolean {
  return move.state !== "accepted";
}

export function movesOf({ moves }: MoveQueue, requestId: string): QueuedMove[] {
  return moves.filter((move) => move.request_id === requestId);
}

export function jobsIn({ moves, proofs }: MoveQueue): string[] {
  return [...new Set([...moves.map((move) => move.request_id), ...Object.keys(proofs)])];
}

export function amend(queue: MoveQueue, key: string, changes: Partial<QueuedMove>): MoveQueue {
  return { ...queue, moves: queue.moves.map((move) => (move.key === key ? { ...move, ...changes } : move)) };
}

export function without(queue: MoveQueue, unwanted: (move: QueuedMove) => boolean): MoveQueue {
  return { ...queue, moves: queue.moves.filter((move) => !unwanted(move)) };
}

/** Adds a move. One for a step that is already queued corrects that step, in its place. */
export function enqueue(queue: MoveQueue, move: NewMove): MoveQueue {
  const moves = movesOf(queue, move.request_id);
  const blocked = moves.findIndex(({ state }) => state === "refused");
  if (move.step === "failed" && blocked >= 0) {
    // Giving up is the one way past a refusal that cannot be put right.
    const abandoned = moves.slice(blocked);
    return enqueue(
      without(queue, (queued) => abandoned.includes(queued)),
      move,
    );
  }
  const earlier = moves.find(({ step }) => step === move.step);
  if (!earlier) return { ...queue, moves: [...queue.moves, { ...move, state: "waiting" }] };
  if (earlier.state === "accepted") return queue;
  if (earlier.state === "waiting" && earlier.code === move.code) {
    // It may have reached the server already, and under a new key a wrong code would cost a second try.
    return amend(queue, earlier.key, { verified: earlier.verified || move.verified });
  }
  // Turned away at the door, the handover has yet to happen. Otherwise it happened when first recorded.
  const { occurred_at } = earlier.refusal && !earlier.refusal.late ? move : earlier;
  return amend(queue, earlier.key, {
    verified: false,
    ...move,
    occurred_at,
    state: "waiting",
    refusal: undefined,
  });
}

export function refuse(queue: MoveQueue, move: QueuedMove, refusal: Refusal, deviceNow: number): MoveQueue {
  const wasFollowed = movesOf(queue, move.request_id).at(-1)?.key !== move.key;
  const late = wasFollowed || deviceNow - Date.parse(move.occurred_at) > LIMITS.recordedOfflineAfter;
  return amend(queue, move.key, { state: "refused", refusal: { ...refusal, late } });
}

function setProof(queue: MoveQueue, requestId: string, proof: Proof | undefined): MoveQueue {
  return { ...queue, proofs: { ...queue.proofs, [requestId]: proof } };
}

/** The server has the move, so its code, and a delivery's photo, need no longer be kept. */
export function accept(queue: MoveQueue, move: QueuedMove): MoveQueue {
  const accepted = amend(queue, move.key, { state: "accepted", code: undefined });
  return move.step === "delivered" ? setProof(accepted, move.request_id, undefined) : accepted;
}

export function withoutJob(queue: MoveQueue, requestId: string): MoveQueue {
  return without(setProof(queue, requestId, undefined), (move) => move.request_id === requestId);
}

/** Notes where an uploaded photo is, unless another has taken its place meanwhile. */
export function withUpload(queue: MoveQueue, requestId: string, uploaded: Proof): MoveQueue {
  return queue.proofs[requestId]?.key === uploaded.key ? setProof(queue, requestId, uploaded) : queue;
}

/** Sets a job's photo. Its delivery, if queued, then says something new and is sent afresh. */
export function withProof(queue: MoveQueue, requestId: string, proof: Proof, newKey: string): MoveQueue {
  const delivery = movesOf(queue, requestId).find((move) => move.step === "delivered" && isPending(move));
  const changed = setProof(queue, requestId, proof);
  if (!delivery) return changed;
  const mended = delivery.refusal?.fault === "photo";
  return amend(changed, delivery.key, {
    key: newKey,
    ...(mended && { state: "waiting", refusal: undefined }),
  });
}

/** The job as it will be once its moves are through. A refusal reverts its move and parks those after it. */
export function predict<Job extends DeliveryRequest>(request: Job, moves: QueuedMove[]): Job {
  let job = request;
  for (const { step, state, occurred_at, reason } of moves) {
    if (state === "refused") break;
    if (!allows(step, "operator", job)) continue;
    job = {
      ...job,
      status: LIFECYCLE[step].to,
      ...(step === "arrived" && { arrived_at: occurred_at }),
      ...(step === "picked_up" && { picked_up_at: occurred_at }),
      ...(step === "failed" && { failure_reason: reason ?? null }),
    };
  }
  return job;
}

/** Whether the server has the step already, as after a lost answer or from another device. */
export function hasHappened(step: Step, request: DeliveryRequest): boolean {
  if (step === "arrived") return request.arrived_at !== null;
  if (step === "picked_up") return request.picked_up_at !== null;
  return request.status === step || (step === "in_transit" && request.status === "delivered");
}

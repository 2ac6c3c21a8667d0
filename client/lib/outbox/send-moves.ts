import { routes } from "@shared/contract";
import { isDetail, type RequestDetail, type RequestView } from "@shared/contract/views";
import { LIFECYCLE } from "@shared/rules/lifecycle";
import {
  accept,
  amend,
  hasHappened,
  isPending,
  movesOf,
  refuse,
  without,
  withProof,
  withUpload,
  type MoveQueue,
  type Proof,
  type QueuedMove,
  type Refusal,
} from "@/domain/move-queue";
import { moveQueue } from "@/stores/queues";
import { api, ApiError, newKey } from "../api";
import { serverNow } from "../clock";
import { queryClient, refresh } from "../query-client";
import { keys } from "../query-keys";
import { uploadPhoto } from "../upload-photo";

/** The server's last word on a call. Anything else is thrown on, and the move waits for another try. */
export function finalAnswer(error: unknown): ApiError {
  if (error instanceof ApiError && !error.retryable && error.status !== 401) return error;
  throw error;
}

async function showAnswer(request: RequestView, move: QueuedMove): Promise<void> {
  // An answer can arrive after its account has signed out, which empties the queue.
  if (movesOf(await moveQueue.read(), move.request_id).length === 0) return;
  await queryClient.cancelQueries({ queryKey: keys.detail(request.id) });
  queryClient.setQueryData(keys.detail(request.id), request);
}

function markAccepted(move: QueuedMove): Promise<MoveQueue> {
  return moveQueue.change((queue) => accept(queue, move));
}

function markRefused(move: QueuedMove, fault: Refusal["fault"], message: string): Promise<MoveQueue> {
  return moveQueue.change((queue) => refuse(queue, move, { fault, message }, Date.now()));
}

/** Shows the tries left at once, as the refetch may be slow or never come. */
function countTry(move: QueuedMove, { attempts_left = 0, locked_until }: ApiError["details"]): void {
  const handover = LIFECYCLE[move.step].code;
  queryClient.setQueryData<RequestDetail>(keys.detail(move.request_id), (request) => {
    if (!request?.handover || !handover) return undefined;
    const state = { ...request.handover[handover], attempts_left, locked_until: locked_until ?? null };
    return { ...request, handover: { ...request.handover, [handover]: state } };
  });
}

async function settleRefusal(move: QueuedMove, error: ApiError): Promise<unknown> {
  const { locked_until, attempts_left } = error.details;
  if (error.code === "wrong_code" || error.code === "code_locked") {
    countTry(move, error.details);
    await moveQueue.change((queue) => amend(queue, move.key, { locked_until }));
    // With no try spent, the code was not even looked at, and goes again when the lock ends.
    return attempts_left === undefined && locked_until ? undefined : markRefused(move, "code", error.message);
  }
  const request = await api(routes.getRequest, { params: { id: move.request_id } }).catch(finalAnswer);
  if (!(request instanceof ApiError)) {
    await showAnswer(request, move);
    if (isDetail(request) && hasHappened(move.step, request)) return markAccepted(move);
  }
  // Arriving is optional, and must not hold back a pickup that the server needs to hear of.
  if (move.step === "arrived")
    return moveQueue.change((queue) => without(queue, ({ key }) => key === move.key));
  return markRefused(move, "step", error.message);
}

async function upload(requestId: string, proof: Proof): Promise<void> {
  const path = await uploadPhoto(proof.photo, { key: proof.key });
  await moveQueue.change((queue) => withUpload(queue, requestId, { ...proof, path }));
}

/** Sends one job's moves in order, until none is left or one must wait. Throws if the server has not decided. */
export async function sendMoves(id: string): Promise<void> {
  let justUploaded = false;
  for (;;) {
    const queue = await moveQueue.read();
    const move = movesOf(queue, id).find(isPending);
    const proof = queue.proofs[id];
    if (!move) {
      // The photo goes up while the recipient looks for the code. If it fails, the delivery tries again.
      if (proof && !proof.path) await upload(id, proof).catch(() => undefined);
      return;
    }
    if (move.state === "refused" || Date.parse(move.locked_until ?? "") > serverNow()) return;

    const { key, step, code, reason, occurred_at } = move;
    const { needsPhoto } = LIFECYCLE[step];
    if (needsPhoto && proof && !proof.path) {
      await upload(id, proof).catch((error) => markRefused(move, "photo", finalAnswer(error).message));
      justUploaded = true;
      continue;
    }

    const body = { step, code, reason, occurred_at, proof_photo_path: needsPhoto && proof?.path };
    const answer = await api(routes.move, { params: { id }, body, key }).catch(finalAnswer);
    if (!(answer instanceof ApiError)) {
      await showAnswer(answer, move);
      await markAccepted(move);
    } else if (!answer.fields.proof_photo_path) {
      await settleRefusal(move, answer);
    } else if (proof && !justUploaded) {
      // The server clears away a photo that nothing has used for a while.
      await moveQueue.change((now) => withProof(now, id, { photo: proof.photo, key: newKey() }, newKey()));
    } else {
      await markRefused(move, "photo", answer.fields.proof_photo_path);
    }
    void refresh(keys.request(id));
    void refresh(keys.lists);
  }
}

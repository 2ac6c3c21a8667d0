import type { DeliveryRequest, RequestDetail } from "@shared/contract/views";
import { readQr } from "@shared/rules/handover";
import { allows, type Handover, type Step } from "@shared/rules/lifecycle";
import type { QueuedMove } from "./move-queue";
import type { Look } from "./status";

/** A request as its Operator sees it: with the moves made on this device already applied. */
export interface Job<Request extends DeliveryRequest = DeliveryRequest & Partial<RequestDetail>> {
  request: Request;
  /** The moves that the server has not accepted, oldest first. */
  pending: QueuedMove[];
}

export const STEP_WORDS = {
  arrived: "Arrived at pickup",
  picked_up: "Enter pickup code",
  in_transit: "Start trip",
  delivered: "Enter delivery code",
} as const;

type NextStep = keyof typeof STEP_WORDS;

const ROAD_ORDER = Object.keys(STEP_WORDS) as NextStep[];

export function nextStep(request: DeliveryRequest): NextStep | undefined {
  return ROAD_ORDER.find((step) => allows(step, "operator", request));
}

export function refusedMove({ pending }: Job): QueuedMove | undefined {
  return pending.find(({ state }) => state === "refused");
}

/** When the Operator is next expected somewhere: at the pickup when they said they would be, then by the deadline. */
export function dueAt({ status, pickup_from, deliver_by, awarded_bid }: Job["request"]): string {
  if (status !== "awarded") return deliver_by;
  return awarded_bid && awarded_bid.pickup_eta > pickup_from ? awarded_bid.pickup_eta : pickup_from;
}

/** Refusals first, then by what is due next, and last what only waits to be sent. */
export function byUrgency(a: Job, b: Job): number {
  const rank = (job: Job): number => (refusedMove(job) ? 0 : nextStep(job.request) ? 1 : 2);
  return rank(a) - rank(b) || Date.parse(dueAt(a.request)) - Date.parse(dueAt(b.request));
}

/** How each move that is still on this device reads in the timeline. */
export function waitingSteps(pending: QueuedMove[]): { step: Step; occurred_at: string; hint: string }[] {
  const refusal = pending.findIndex(({ state }) => state === "refused");
  return pending.flatMap((move, index) => {
    if (index === refusal && !move.refusal?.late) return [];
    const waiting = move.step === "delivered" ? "Waiting to send, with photo" : "Waiting to send";
    const hint = refusal < 0 || index < refusal ? waiting : index === refusal ? "Refused" : "On hold";
    return { step: move.step, occurred_at: move.occurred_at, hint };
  });
}

/** The code in a scanned QR, or why it is not the one that is needed. */
export function codeInQr(
  scanned: string,
  needed: { request_id: string; handover: Handover },
  referenceOf: (requestId: string) => string | undefined,
): { code: string } | { problem: string } {
  const proof = readQr(scanned);
  if (!proof) return { problem: "That is not a Courier handover QR." };
  if (proof.request_id !== needed.request_id) {
    const reference = referenceOf(proof.request_id);
    return { problem: `That QR is for another job${reference ? `: ${reference}` : ""}. No try was used.` };
  }
  if (proof.handover !== needed.handover) {
    return {
      problem: `That is this job's ${proof.handover} QR, not its ${needed.handover} QR. No try was used.`,
    };
  }
  return { code: proof.code };
}

/** The status alone would claim more than the server has agreed to. */
export function pillOf(job: Job): Look | undefined {
  if (refusedMove(job)) return { label: "Needs you", tone: "danger" };
  return job.pending.some(({ state }) => state === "waiting")
    ? { label: "Waiting", tone: "warning" }
    : undefined;
}

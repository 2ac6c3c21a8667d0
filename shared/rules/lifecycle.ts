import { LIMITS } from "./limits";
import { iso, MINUTE } from "./time";

export const ROLES = ["vendor", "operator"] as const;
export type Role = (typeof ROLES)[number];

export const ACTIVE_STATUSES = ["awarded", "picked_up", "in_transit"] as const;
export const ENDED_STATUSES = ["delivered", "failed", "cancelled", "expired"] as const;
export const STATUSES = ["open", ...ACTIVE_STATUSES, ...ENDED_STATUSES] as const;
export type Status = (typeof STATUSES)[number];

/** The moves an Operator makes, in their order on the road. */
export const STEPS = ["arrived", "picked_up", "in_transit", "delivered", "failed"] as const;
export type Step = (typeof STEPS)[number];

export const HANDOVERS = ["pickup", "delivery"] as const;
export type Handover = (typeof HANDOVERS)[number];

export type Action = Step | "awarded" | "cancelled" | "expired";

interface Transition {
  from: readonly Status[];
  to: Status;
  by: Role | "clock";
  code?: Handover;
  needsPhoto?: true;
  /** The statuses from which it needs a reason. */
  reasonFrom?: readonly Status[];
}

/** The server enforces this table, screens draw their buttons from it, and the offline queue predicts with it. */
export const LIFECYCLE: Record<Action, Transition> = {
  awarded: { from: ["open"], to: "awarded", by: "vendor" },
  expired: { from: ["open"], to: "expired", by: "clock" },
  cancelled: { from: ["open", "awarded"], to: "cancelled", by: "vendor", reasonFrom: ["awarded"] },
  arrived: { from: ["awarded"], to: "awarded", by: "operator" },
  picked_up: { from: ["awarded"], to: "picked_up", by: "operator", code: "pickup" },
  in_transit: { from: ["picked_up"], to: "in_transit", by: "operator" },
  delivered: { from: ["in_transit"], to: "delivered", by: "operator", code: "delivery", needsPhoto: true },
  failed: { from: ACTIVE_STATUSES, to: "failed", by: "operator", reasonFrom: ACTIVE_STATUSES },
};

/** What the status log records: every action, and what happens between them. */
export const EVENT_KINDS = [
  "created",
  "edited",
  "awarded",
  "expired",
  "cancelled",
  ...STEPS,
  "code_locked",
  "code_replaced",
  "pickup_after_cancel",
  "replaced_code_used",
  "note",
] as const;
export type EventKind = (typeof EVENT_KINDS)[number];

export interface Progress {
  status: Status;
  arrived_at: string | null;
}

export function allows(action: Action, role: Role, request: Progress): boolean {
  const { from, by } = LIFECYCLE[action];
  return by === role && from.includes(request.status) && !(action === "arrived" && request.arrived_at);
}

export function needsReason(action: Action, status: Status): boolean {
  return LIFECYCLE[action].reasonFrom?.includes(status) ?? false;
}

export function isActive(status: Status): boolean {
  return ACTIVE_STATUSES.some((active) => active === status);
}

export function hasEnded(status: Status): boolean {
  return status !== "open" && !isActive(status);
}

/** While the Operator holds the parcel, their position is shared. */
export function isCarrying(status: Status): boolean {
  return status === "picked_up" || status === "in_transit";
}

/** Expiry has no grace: it holds from the closing instant, whether or not it has been stored yet. */
export function statusAt(request: { status: Status; bidding_closes_at: string }, now: number): Status {
  return request.status === "open" && Date.parse(request.bidding_closes_at) <= now
    ? "expired"
    : request.status;
}

export function isOverdue(request: { status: Status; deliver_by: string }, now: number): boolean {
  return isActive(request.status) && Date.parse(request.deliver_by) < now;
}

/** Rounded up, so that only a delivery on time has none. */
export function minutesLate(delivery: { deliver_by: string; ended_at: string }): number {
  return Math.max(0, Math.ceil((Date.parse(delivery.ended_at) - Date.parse(delivery.deliver_by)) / MINUTE));
}

export function wasRecordedOffline(event: { at: string; occurred_at: string }): boolean {
  return Date.parse(event.at) - Date.parse(event.occurred_at) > LIMITS.recordedOfflineAfter;
}

/** The last moment to rate a delivery, counted from when the server took it. */
export function ratingClosesAt(request: { status: Status; end_received_at: string | null }): string | null {
  const { status, end_received_at: taken } = request;
  return status === "delivered" && taken ? iso(Date.parse(taken) + LIMITS.ratingWindow) : null;
}

import type { AlertKind } from "@shared/rules/alerts";
import {
  hasEnded,
  LIFECYCLE,
  statusAt,
  type Action,
  type EventKind,
  type Status,
} from "@shared/rules/lifecycle";
import { notFound, Refusal } from "../refusal";
import { rejectPendingBids } from "../storage/bids";
import { insertEvent } from "../storage/events";
import { lockRequest, saveProgress, type RequestState } from "../storage/requests";
import type { Viewer } from "./context";
import { isParty } from "./visibility";
import type { Work } from "./work";

type Parties = Pick<RequestState, "id" | "vendor_id" | "operator_id">;

interface Entry {
  actor_id: string | null;
  at: string;
  occurred_at?: string;
  note?: string | null;
}

export async function lockAsParty({ tx }: Work, viewer: Viewer, id: string): Promise<RequestState> {
  const request = await lockRequest(tx, id);
  if (!request || !isParty(viewer, request)) throw notFound();
  return request;
}

export function notOpen(status: Status): Refusal {
  const why: Partial<Record<Status, string>> = {
    expired: "Bidding has closed, and this request has expired.",
    cancelled: "This request was cancelled.",
  };
  return new Refusal("request_not_open", why[status] ?? "This request has already been awarded.");
}

export function requireOpen(request: RequestState, now: number): void {
  const status = statusAt(request, now);
  if (status !== "open") throw notOpen(status === "expired" || !request.operator_id ? status : "awarded");
}

export function alert(work: Work, kind: AlertKind, request_id: string, profileIds: (string | null)[]): void {
  for (const profile_id of profileIds) if (profile_id) work.alerts.push({ profile_id, request_id, kind });
}

export function otherParty(request: Parties, actorId: string | null): string | null {
  return actorId === request.vendor_id ? request.operator_id : request.vendor_id;
}

/** Tells these users' sockets to refetch. */
export function announce(
  work: Work,
  type: "bid" | "status",
  request_id: string,
  users: (string | null)[],
): void {
  for (const to of users) if (to) work.notices.push({ to, message: { type, request_id } });
}

/** Tells the parties of a change, and the Operators who are watching if the request was open. */
export function announceChange(work: Work, request: Parties, wasOpen: boolean): void {
  const parties = [request.vendor_id, request.operator_id];
  announce(work, "status", request.id, parties);
  if (wasOpen) work.notices.push({ recheck: request.id, parties });
}

export function announceLoss(work: Work, requestId: string, losers: string[]): void {
  announce(work, "status", requestId, losers);
  alert(work, "bid_lost", requestId, losers);
}

/** Writes a log entry for a locked request, after any change that it records. */
export function log(
  work: Work,
  request: RequestState,
  kind: EventKind,
  entry: Entry,
  from = request.status,
): Promise<number> {
  announceChange(work, request, from === "open" && kind !== "note");
  return insertEvent(work.tx, {
    request_id: request.id,
    kind,
    from_status: from,
    to_status: request.status,
    actor_id: entry.actor_id,
    at: entry.at,
    occurred_at: entry.occurred_at ?? entry.at,
    note: entry.note ?? null,
  });
}

/** Where each action keeps its time, and its reason. */
const RECORDS = {
  arrived: { time: "arrived_at" },
  picked_up: { time: "picked_up_at" },
  in_transit: { time: "departed_at" },
  delivered: { time: "ended_at" },
  failed: { time: "ended_at", reason: "failure_reason" },
  cancelled: { time: "ended_at", reason: "cancel_reason" },
  expired: { time: "ended_at" },
} as const;

/** Carries out an allowed action on a locked request. Only the award, one SQL function, goes another way. */
export async function advance(
  work: Work,
  before: RequestState,
  action: Exclude<Action, "awarded">,
  entry: Entry,
): Promise<void> {
  const record = RECORDS[action];
  const after: RequestState = { ...before, status: LIFECYCLE[action].to, updated_at: entry.at };
  after[record.time] = entry.occurred_at ?? entry.at;
  if ("reason" in record) after[record.reason] = entry.note ?? null;
  if (hasEnded(after.status)) after.end_received_at = entry.at;

  work.unawaited(saveProgress(work.tx, after));
  work.unawaited(log(work, after, action, entry, before.status));
  alert(work, action, before.id, [otherParty(before, entry.actor_id)]);
  if (before.status === "open")
    announceLoss(work, before.id, await rejectPendingBids(work.tx, before.id, entry.at));
}

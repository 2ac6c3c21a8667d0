import type { StatusEvent } from "@shared/contract/jobs";
import { LIMITS } from "@shared/rules/limits";
import {
  hasEnded,
  LIFECYCLE,
  STATUSES,
  type EventKind,
  type Status,
  type Step,
} from "@shared/rules/lifecycle";
import { formatDuration } from "./format";

/** How an entry's dot is drawn. */
export type Mark = "done" | "note" | "warning" | "stopped" | "waiting" | "upcoming";

export const EVENT_TITLES: Record<EventKind, string> = {
  created: "Posted",
  edited: "Edited",
  awarded: "Awarded",
  expired: "Expired",
  cancelled: "Cancelled",
  arrived: "Arrived at pickup",
  picked_up: "Picked up",
  in_transit: "In transit",
  delivered: "Delivered",
  failed: "Failed",
  code_locked: "Code locked",
  code_replaced: "Code replaced",
  pickup_after_cancel: "Picked up after cancelling",
  replaced_code_used: "Replaced code used",
  note: "Note",
};

const MARKS: Partial<Record<EventKind, Mark>> = {
  edited: "note",
  note: "note",
  code_replaced: "note",
  code_locked: "warning",
  pickup_after_cancel: "warning",
  replaced_code_used: "warning",
  expired: "stopped",
  cancelled: "stopped",
  failed: "stopped",
};

export function markOf(kind: EventKind): Mark {
  return MARKS[kind] ?? "done";
}

const FIELD_WORDS: Record<string, string> = {
  pickup_from: "pickup time",
  deliver_by: "deadline",
  bidding_closes_at: "closing time",
  weight_kg: "weight",
  photo_path: "photo",
};

function editedFields(names: string): string {
  const words = names.split(", ").map(
    (name) =>
      FIELD_WORDS[name] ??
      name
        .replace(/_(lat|lng|precision)$/, " pin")
        .replace("dropoff", "drop-off")
        .replace("_", " "),
  );
  return [...new Set(words)].join(", ");
}

/** The why of an entry, in words. */
export function explain({ kind, note }: Pick<StatusEvent, "kind" | "note">): string | null {
  switch (kind) {
    case "edited":
      return note && `Changed: ${editedFields(note)}`;
    case "expired":
      return "Bidding closed with no bid accepted";
    case "picked_up":
    case "delivered":
      return "Code confirmed";
    case "code_locked":
      return `${LIMITS.codeTries} wrong tries locked the ${note} code for ${formatDuration(LIMITS.codeLock)}`;
    case "code_replaced":
      return `The old ${note} code and its pass no longer work`;
    case "pickup_after_cancel":
      return "The right pickup code came in after the cancellation. The parcel may be with the courier";
    case "replaced_code_used":
      return `The ${note} code was entered before it was replaced, and sent after. The step was refused`;
    default:
      return note;
  }
}

const ROAD = ["picked_up", "in_transit", "delivered"] as const satisfies Step[];

/** What is still to come, once the steps that wait on this device are counted. */
export function upcomingSteps(status: Status, waiting: readonly Step[]): Step[] {
  const last = waiting.at(-1);
  const reached = last ? LIFECYCLE[last].to : status;
  if (reached === "open" || hasEnded(reached)) return [];
  return ROAD.filter((step) => STATUSES.indexOf(step) > STATUSES.indexOf(reached));
}

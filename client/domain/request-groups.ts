import type { DeliveryRequest } from "@shared/contract/views";
import { ACTIVE_STATUSES, ENDED_STATUSES, statusAt, type Status } from "@shared/rules/lifecycle";

export type Group = "open" | "active" | "ended";

export const GROUPS: readonly { value: Group; label: string; statuses: readonly Status[] }[] = [
  { value: "open", label: "Open", statuses: ["open"] },
  { value: "active", label: "Under way", statuses: ACTIVE_STATUSES },
  { value: "ended", label: "Ended", statuses: ENDED_STATUSES },
];

interface Heading {
  title: string;
  count?: number;
}

/** The latest close that has passed among requests still listed as open, or 0. Groups change only with it. */
export function lastClose(requests: readonly DeliveryRequest[], now: number): number {
  return requests
    .filter((request) => statusAt(request, now) !== request.status)
    .reduce((latest, request) => Math.max(latest, Date.parse(request.bidding_closes_at)), 0);
}

/** The rows of the Requests list. One that has expired since it was fetched moves at once. */
export function groupRequests(
  requests: readonly DeliveryRequest[],
  now: number,
  counts?: { open: number; active: number },
): (Heading | DeliveryRequest)[] {
  const lapsed = requests.filter((request) => statusAt(request, now) !== request.status).length;
  const sizes = { open: counts && counts.open - lapsed, active: counts?.active, ended: undefined };
  return GROUPS.flatMap(({ value, label, statuses }) => {
    const members = requests.filter((request) => statuses.includes(statusAt(request, now)));
    return members.length > 0 ? [{ title: label, count: sizes[value] }, ...members] : [];
  });
}

import type { DeliveryRequest } from "@shared/contract/views";
import { hasEnded, isActive, statusAt, type Status } from "@shared/rules/lifecycle";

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
  const group = (heading: Heading, holds: (status: Status) => boolean): (Heading | DeliveryRequest)[] => {
    const members = requests.filter((request) => holds(statusAt(request, now)));
    return members.length > 0 ? [heading, ...members] : [];
  };
  return [
    ...group({ title: "Open", count: counts && counts.open - lapsed }, (status) => status === "open"),
    ...group({ title: "Under way", count: counts?.active }, isActive),
    ...group({ title: "Ended" }, hasEnded),
  ];
}

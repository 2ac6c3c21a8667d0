import { useQuery, type QueryKey, type UseQueryResult } from "@tanstack/react-query";
import { routes } from "@shared/contract";
import type { OfferedBid } from "@shared/contract/bids";
import type { StatusEvent } from "@shared/contract/jobs";
import type { RequestView } from "@shared/contract/views";
import { statusAt, type Status } from "@shared/rules/lifecycle";
import { api } from "@/lib/api";
import { everyPage } from "@/lib/every-page";
import { queryClient } from "@/lib/query-client";
import { keys } from "@/lib/query-keys";
import { useClock } from "./useClock";

interface Read<Data> {
  queryKey: QueryKey;
  queryFn: (context: { signal: AbortSignal }) => Promise<Data>;
}

export function requestQuery(id: string): Read<RequestView> {
  return {
    queryKey: keys.detail(id),
    queryFn: ({ signal }) => api(routes.getRequest, { params: { id }, signal }),
  };
}

export function eventsQuery(id: string): Read<StatusEvent[]> {
  return {
    queryKey: [...keys.request(id), "events"],
    queryFn: ({ signal }) => everyPage((query) => api(routes.listEvents, { params: { id }, query, signal })),
  };
}

export function useRequest(id: string): UseQueryResult<RequestView> {
  return useQuery(requestQuery(id));
}

/** Shows a write's answer at once, ahead of the refetch. */
export function showRequest(request: RequestView): void {
  queryClient.setQueryData(requestQuery(request.id).queryKey, request);
}

/** Every bid that was not withdrawn, by amount. */
export function useBids(id: string): UseQueryResult<OfferedBid[]> {
  return useQuery({
    queryKey: [...keys.request(id), "bids"],
    queryFn: ({ signal }) =>
      everyPage((query) => api(routes.listRequestBids, { params: { id }, query, signal })),
  });
}

/** The status as of now: an open request turns expired at its closing second, with or without a connection. */
export function useStatus({
  status,
  bidding_closes_at,
}: {
  status: Status;
  bidding_closes_at?: string;
}): Status {
  return useClock((now) => (bidding_closes_at ? statusAt({ status, bidding_closes_at }, now) : status));
}

import { useEffect } from "react";
import { queryClient } from "@/lib/query-client";
import { useActiveRequests } from "./useJobs";
import { eventsQuery, requestQuery } from "./useRequest";

/** Saves every active job on the device, so that it can be run, or its codes shown, from a cold start offline. */
export function useSavedJobs(withLogs: boolean): void {
  const { data, dataUpdatedAt } = useActiveRequests();
  useEffect(() => {
    let current = true;
    void (async () => {
      for (const { id } of data ?? []) {
        if (!current) return;
        // Fetches only what is missing, or what an event has marked as changed.
        await Promise.all([
          queryClient.prefetchQuery({ ...requestQuery(id), staleTime: Infinity }),
          withLogs && queryClient.prefetchQuery({ ...eventsQuery(id), staleTime: Infinity }),
        ]);
      }
    })();
    return () => {
      current = false;
    };
  }, [data, dataUpdatedAt, withLogs]);
}

import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { routes } from "@shared/contract";
import type { Ping } from "@shared/contract/jobs";
import { api } from "@/lib/api";
import { queryClient } from "@/lib/query-client";
import { keys } from "@/lib/query-keys";
import { useLiveRequest } from "./useLiveRequest";

/** A job's newest position. Fixes arrive by two ways and in any order, and an older one never wins. */
export function useLastPing(id: string): UseQueryResult<Ping | null> {
  const queryKey = [...keys.request(id), "ping"];
  const newest = (ping: Ping): Ping => {
    const known = queryClient.getQueryData<Ping | null>(queryKey);
    return known && known.recorded_at > ping.recorded_at ? known : ping;
  };
  useLiveRequest(id, (ping) => queryClient.setQueryData(queryKey, newest(ping)));
  return useQuery({
    queryKey,
    queryFn: async ({ signal }) => {
      const { ping } = await api(routes.getLocation, { params: { id }, signal });
      return ping ? newest(ping) : (queryClient.getQueryData<Ping | null>(queryKey) ?? null);
    },
  });
}

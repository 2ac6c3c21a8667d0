import { useQuery } from "@tanstack/react-query";
import { routes } from "@shared/contract";
import type { MapBounds, MapTown } from "@shared/contract/geo";
import { HOUR } from "@shared/rules/time";
import { api } from "@/lib/api";
import { queryClient } from "@/lib/query-client";

/** The host's own map tiles, if it has any, and the credit that they ask for. */
export function useTiles(): { url: string | null; credit: string | null } {
  const config = useQuery({ queryKey: ["config"], queryFn: () => api(routes.config), staleTime: HOUR });
  return { url: config.data?.map_tile_url ?? null, credit: config.data?.map_tile_credit ?? null };
}

export function fetchMapTowns(bounds: MapBounds): Promise<MapTown[]> {
  return queryClient.fetchQuery({
    queryKey: ["map-towns", bounds],
    queryFn: async () => (await api(routes.mapTowns, { query: bounds })).items,
    staleTime: HOUR,
    gcTime: HOUR,
  });
}

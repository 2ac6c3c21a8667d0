import { useQuery } from "@tanstack/react-query";
import type { Point } from "@shared/rules/distance";
import { MINUTE } from "@shared/rules/time";
import { useProfile } from "@/contexts/SessionContext";
import { keys } from "@/lib/query-keys";
import { currentPosition } from "@/platform/location";
import { useLocationAccess } from "@/stores/location-access";

export interface SearchOrigin {
  point: Point;
  source: "device" | "base city" | "locating";
}

/** To about 100 m: a fix that drifts at a standstill must not start the list afresh. */
const coarse = (degrees: number): number => Number(degrees.toFixed(3));

/** Where the Marketplace measures from: the device, or the base city when it cannot or may not say. */
export function useSearchOrigin(active: boolean): SearchOrigin {
  const { base_lat, base_lng } = useProfile();
  const access = useLocationAccess();
  const granted = access === "granted";
  const { data, isLoading } = useQuery({
    // Saved with the lists and paused with them, so that offline the saved list is the one that is asked for.
    queryKey: [...keys.lists, "origin"],
    queryFn: async () => {
      const fix = await currentPosition();
      return fix && { lat: coarse(fix.lat), lng: coarse(fix.lng) };
    },
    enabled: granted && active,
    staleTime: MINUTE,
    refetchInterval: 2 * MINUTE,
  });
  if (granted && data) return { point: data, source: "device" };
  return {
    point: { lat: base_lat, lng: base_lng },
    source: access === null || isLoading ? "locating" : "base city",
  };
}

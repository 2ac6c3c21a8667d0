import { keepPreviousData, useQuery, type UseQueryResult } from "@tanstack/react-query";
import { routes } from "@shared/contract";
import type { Place } from "@shared/contract/geo";
import type { Point } from "@shared/rules/distance";
import { plusCodeTown, readPin } from "@shared/rules/pin";
import type { Reading } from "@shared/rules/problems";
import { MINUTE } from "@shared/rules/time";
import { api, ApiError } from "@/lib/api";
import { useDebounced } from "./useDebounced";

const SHORTEST_SEARCH = 2;

/** Places that a part-typed address may name, best first. */
export function usePlaces(typed: string): UseQueryResult<Place[]> {
  const q = useDebounced(typed.trim());
  const enabled = q.length >= SHORTEST_SEARCH;
  return useQuery({
    queryKey: ["places", q],
    queryFn: async ({ signal }) => (await api(routes.searchAddresses, { query: { q }, signal })).items,
    enabled,
    placeholderData: enabled ? keepPreviousData : undefined,
    staleTime: MINUTE,
    gcTime: MINUTE,
  });
}

/** Null if the address names no place. Throws ApiError if the server cannot say. */
export async function resolvePlace(q: string): Promise<Place | null> {
  try {
    return await api(routes.resolveAddress, { query: { q } });
  } catch (error) {
    if (error instanceof ApiError && error.code === "address_not_found") return null;
    throw error;
  }
}

/** Reads a pasted pin. Only a short plus code with its town needs the server. */
export async function findPin(typed: string, near?: Point): Promise<Reading<Point>> {
  const town = plusCodeTown(typed);
  try {
    const reference = town ? await resolvePlace(town) : near;
    if (reference === null) return { problem: "The town after the plus code was not found." };
    return (
      readPin(typed, reference) ?? {
        problem: "Paste coordinates like 53.7966, -1.5403, a map link or a plus code.",
      }
    );
  } catch (error) {
    if (error instanceof ApiError) return { problem: error.message };
    throw error;
  }
}

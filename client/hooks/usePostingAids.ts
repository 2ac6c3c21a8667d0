import { useIsFocused } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import { routes } from "@shared/contract";
import type { AddressBook, PriceGuide } from "@shared/contract/posting";
import type { Size } from "@shared/rules/request";
import { api } from "@/lib/api";
import { keys } from "@/lib/query-keys";

const NO_ENTRIES: AddressBook = { pickups: [], recipients: [] };

/** It is searched on the device, so suggestions come at once, and offline too. */
export function useAddressBook(): AddressBook {
  const { data } = useQuery({
    queryKey: keys.addressBook,
    queryFn: ({ signal }) => api(routes.addressBook, { signal }),
    // The Post tab stays mounted, so this is what fetches it anew on each visit.
    subscribed: useIsFocused(),
  });
  return data ?? NO_ENTRIES;
}

export function usePriceGuide(size: Size | null, metres: number | null): PriceGuide | null {
  const query = size && metres !== null ? { size, metres: Math.round(metres) } : undefined;
  const { data } = useQuery({
    queryKey: [routes.priceGuide.path, query],
    queryFn: ({ signal }) => api(routes.priceGuide, { query, signal }),
    enabled: query !== undefined,
  });
  return data?.guide ?? null;
}

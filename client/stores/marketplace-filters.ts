import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";
import type { Size } from "@shared/rules/request";
import { onSignOut } from "./session";

interface MarketplaceFilters {
  radius_km: number;
  /** Undefined for every size. */
  size: Size | undefined;
}

const AT_FIRST: MarketplaceFilters = { radius_km: 10, size: undefined };

/** What the signed-in Operator last chose. It leaves the device with the account. */
export const useMarketplaceFilters = create<MarketplaceFilters>()(
  persist(() => AT_FIRST, {
    name: "marketplace-filters",
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function filterMarketplace(changes: Partial<MarketplaceFilters>): void {
  useMarketplaceFilters.setState(changes);
}

onSignOut(() => filterMarketplace(AT_FIRST));

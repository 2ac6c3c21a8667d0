import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

export type ThemeChoice = "system" | "light" | "dark";

interface Preferences {
  theme: ThemeChoice;
  /** The address typed at sign-in, in place of the build's. */
  serverUrl: string | null;
}

/** What belongs to the device, not to an account, and so outlives a sign-out. */
export const usePreferences = create<Preferences>()(
  persist((): Preferences => ({ theme: "system", serverUrl: null }), {
    name: "preferences",
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

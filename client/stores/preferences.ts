import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

export const PREFERENCES_KEY = "preferences";

export type ThemeChoice = "system" | "light" | "dark";

interface Preferences {
  theme: ThemeChoice;
  /** The address typed at sign-in, in place of the build's. */
  serverUrl: string | null;
  /** How far the server's clock is ahead of this device's, in milliseconds. */
  clockOffset: number;
}

/** What belongs to the device, not to an account, and so outlives a sign-out. Read with the session. */
export const usePreferences = create<Preferences>()(
  persist((): Preferences => ({ theme: "system", serverUrl: null, clockOffset: 0 }), {
    name: PREFERENCES_KEY,
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

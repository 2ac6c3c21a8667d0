import { AppState } from "react-native";
import { create } from "zustand";
import { askLocationAccess, readLocationAccess, type LocationAccess } from "@/platform/location";

/** Null until the device has answered. */
export const useLocationAccess = create<LocationAccess | null>(() => null);

export async function checkLocation(): Promise<void> {
  useLocationAccess.setState(await readLocationAccess());
}

/** Shows the system's prompt, if it still will. Say why first. */
export async function askForLocation(): Promise<LocationAccess> {
  const access = await askLocationAccess();
  useLocationAccess.setState(access);
  return access;
}

void checkLocation();
// The person may be coming back from the settings.
AppState.addEventListener("change", (state) => state === "active" && void checkLocation());

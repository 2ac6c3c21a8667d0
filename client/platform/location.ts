import * as Location from "expo-location";
import { Linking } from "react-native";
import type { Ping } from "@shared/contract/jobs";
import { iso } from "@shared/rules/time";

/** "undetermined" means that asking would show the system's prompt. */
export type LocationAccess = "granted" | "undetermined" | "denied";

/** Android reports a lapsed "Only this time" as it does a first refusal, so a refusal counts only if we heard it. */
let refused = false;

function accessOf({ granted, canAskAgain, status }: Location.PermissionResponse): LocationAccess {
  if (granted) return "granted";
  return status === Location.PermissionStatus.DENIED && (refused || !canAskAgain) ? "denied" : "undetermined";
}

export async function readLocationAccess(): Promise<LocationAccess> {
  return accessOf(await Location.getForegroundPermissionsAsync());
}

/** "While using the app" is enough: sharing begun on screen goes on in the background, under a system notice. */
export async function askLocationAccess(): Promise<LocationAccess> {
  const answer = await Location.requestForegroundPermissionsAsync();
  refused = !answer.granted;
  return accessOf(answer);
}

export function toPing({ coords, timestamp }: Location.LocationObject): Ping {
  const { latitude: lat, longitude: lng, accuracy } = coords;
  // iOS gives a negative accuracy for "unknown".
  return { lat, lng, accuracy_m: accuracy && accuracy > 0 ? accuracy : null, recorded_at: iso(timestamp) };
}

/** A fresh fix, or null when the device has none to give. Needs access. */
export function currentPosition(): Promise<Ping | null> {
  return Location.getCurrentPositionAsync({
    accuracy: Location.Accuracy.High,
    // The Marketplace asks every two minutes, and Android would put up its dialog each time.
    mayShowUserSettingsDialog: false,
  }).then(toPing, () => null);
}

/** How to undo a denial. A browser has no settings page that an app can open. */
export const locationSettings: { directions: string; open?: () => Promise<void> } = {
  directions: "Allow location for Courier in your phone's settings.",
  open: () => Linking.openSettings(),
};

import { Linking, Platform } from "react-native";

/** Hands an address, or "lat,lng", to the device's own maps. */
export function openDirections(destination: string): Promise<void> {
  const to = encodeURIComponent(destination);
  return Linking.openURL(
    Platform.select({
      ios: `https://maps.apple.com/?daddr=${to}`,
      default: `https://www.google.com/maps/dir/?api=1&destination=${to}`,
    }),
  );
}

export function callPhone(phone: string): void {
  // A tablet has no dialler, and the number is on the screen.
  Linking.openURL(`tel:${phone}`).catch(() => undefined);
}

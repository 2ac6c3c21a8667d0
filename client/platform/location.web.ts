import type { Ping } from "@shared/contract/jobs";
import { iso, SECOND } from "@shared/rules/time";
import type * as Phone from "./location";

const FRESH: PositionOptions = { enableHighAccuracy: true, maximumAge: 0, timeout: 15 * SECOND };

/** Safari goes on reporting "prompt" after the person has answered. */
let answered: Phone.LocationAccess = "undetermined";

export async function readLocationAccess(): Promise<Phone.LocationAccess> {
  const { state } = await navigator.permissions.query({ name: "geolocation" });
  return state === "prompt" ? answered : state;
}

/** A browser asks only when it is asked for a position. With no time to find one, it answers at once. */
export async function askLocationAccess(): Promise<Phone.LocationAccess> {
  answered = await new Promise((resolve) =>
    navigator.geolocation.getCurrentPosition(
      () => resolve("granted"),
      (error) => resolve(error.code === error.PERMISSION_DENIED ? "denied" : "granted"),
      { maximumAge: Infinity, timeout: SECOND },
    ),
  );
  return answered;
}

export function toPing({
  coords,
}: {
  coords: Pick<GeolocationCoordinates, "latitude" | "longitude" | "accuracy">;
}): Ping {
  // Browsers disagree on the epoch of a position's own timestamp, and every fix asked for here is fresh.
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracy_m: coords.accuracy,
    recorded_at: iso(Date.now()),
  };
}

export function currentPosition(): Promise<Ping | null> {
  return new Promise((resolve) =>
    navigator.geolocation.getCurrentPosition(
      (position) => resolve(toPing(position)),
      () => resolve(null),
      FRESH,
    ),
  );
}

export const locationSettings: typeof Phone.locationSettings = {
  directions: "Allow location for this site: open the site settings beside the address bar.",
};

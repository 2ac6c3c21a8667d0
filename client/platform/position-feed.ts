import * as Location from "expo-location";
import * as TaskManager from "expo-task-manager";
import type { Ping } from "@shared/contract/jobs";
import { SECOND } from "@shared/rules/time";
import { toPing } from "./location";

const TASK = "courier-location";

/** Far more often than a ping is due, so that 100 m is noticed on a fast road. */
const FIX_INTERVAL = 5 * SECOND;

export const FEEDS_IN_BACKGROUND = true;

/** Call once as the bundle loads: the system may start the app for a fix alone, with no screen mounted. */
export function onFixes(handle: (fixes: Ping[]) => Promise<void>): void {
  TaskManager.defineTask<{ locations: Location.LocationObject[] } | null>(TASK, async ({ data }) => {
    if (data?.locations) await handle(data.locations.map(toPing));
  });
}

/** Android refuses this unless the app is on screen, and iOS while location services are off. */
export function startFeed(): Promise<void> {
  return Location.startLocationUpdatesAsync(TASK, {
    accuracy: Location.Accuracy.High,
    timeInterval: FIX_INTERVAL,
    deferredUpdatesInterval: FIX_INTERVAL,
    // Any distance filter, or iOS's pausing, would silence a van that is standing still.
    distanceInterval: 0,
    pausesUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
    foregroundService: {
      notificationTitle: "Sharing your location",
      notificationBody: "It stops when you have delivered your last parcel.",
    },
  });
}

export async function stopFeed(): Promise<void> {
  if (await Location.hasStartedLocationUpdatesAsync(TASK)) await Location.stopLocationUpdatesAsync(TASK);
}

import type { Ping } from "@shared/contract/jobs";
import { LIMITS } from "@shared/rules/limits";
import { SECOND } from "@shared/rules/time";
import { toPing } from "./location.web";

const QUIET_AFTER = 5 * SECOND;

export const FEEDS_IN_BACKGROUND = false;

let handle: (fixes: Ping[]) => Promise<void>;
let watch: number | undefined;
let renewal: ReturnType<typeof setTimeout> | undefined;

export function onFixes(handler: typeof handle): void {
  handle = handler;
}

function renewIn(delay: number): void {
  clearTimeout(renewal);
  renewal = setTimeout(startFeed, delay);
}

/** A watch reports only movement, and may go silent for good, but a new one always starts with a fix. */
export async function startFeed(): Promise<void> {
  if (watch !== undefined) navigator.geolocation.clearWatch(watch);
  renewIn(LIMITS.pingInterval);
  watch = navigator.geolocation.watchPosition(
    (position) => {
      renewIn(QUIET_AFTER);
      void handle([toPing(position)]);
    },
    null,
    { enableHighAccuracy: true, maximumAge: 0 },
  );
}

export async function stopFeed(): Promise<void> {
  if (watch !== undefined) navigator.geolocation.clearWatch(watch);
  watch = undefined;
  clearTimeout(renewal);
}

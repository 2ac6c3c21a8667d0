import { MINUTE } from "@shared/rules/time";
import { zoneOffset } from "@shared/rules/wall-time";

/** "New York time", where the device's own clock would show something else. */
export function zoneNote(epochMs: number, zone: string): string | undefined {
  if (zoneOffset(epochMs, zone) === -new Date(epochMs).getTimezoneOffset() * MINUTE) return undefined;
  return `${zone.split("/").pop()?.replaceAll("_", " ")} time`;
}

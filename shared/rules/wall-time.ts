import { DAY, MINUTE } from "./time";

/** Names newer than some Android phones in use, each with an old one whose clocks show the same. */
const OLDER_NAMES = new Map([
  ["Europe/Kyiv", "Europe/Kiev"],
  ["America/Nuuk", "America/Godthab"],
  ["Pacific/Kanton", "Pacific/Enderbury"],
  ["America/Ciudad_Juarez", "America/Denver"],
  ["America/Coyhaique", "America/Punta_Arenas"],
]);

/** The name to give Intl, which throws on a zone that the device does not know. */
export function intlZone(zone: string): string {
  return OLDER_NAMES.get(zone) ?? zone;
}

const clocks = new Map<string, Intl.DateTimeFormat>();

/**
 * What the clocks in `zone` show at an instant, as the UTC instant that reads the same. It asks Intl
 * for plain figures only, which is all that Hermes can be relied on for.
 */
function reading(epochMs: number, zone: string): number {
  const clock =
    clocks.get(zone) ??
    new Intl.DateTimeFormat("en-US", {
      timeZone: intlZone(zone),
      hour12: false,
      year: "numeric",
      month: "numeric",
      day: "numeric",
      hour: "numeric",
      minute: "numeric",
    });
  clocks.set(zone, clock);
  const figures = clock.format(epochMs).match(/\d+/g) ?? [];
  const [month = 1, day = 1, year = 0, hour = 0, minute = 0] = figures.map(Number);
  return Date.UTC(year, month - 1, day, hour % 24, minute);
}

/** How far the zone's clocks are ahead of UTC at an instant, in milliseconds. */
export function zoneOffset(epochMs: number, zone: string): number {
  return reading(epochMs, zone) - Math.floor(epochMs / MINUTE) * MINUTE;
}

/** An instant as the zone's clocks show it: "2031-03-17T14:00". */
export function wallTime(epochMs: number, zone: string): string {
  return new Date(reading(epochMs, zone)).toISOString().slice(0, 16);
}

/** When the clocks show `wall`: never if they skip it, and twice, in order, if they go back over it. */
export function instantsShowing(wall: string, zone: string): number[] {
  const shown = Date.parse(`${wall}Z`);
  const offsets = new Set([zoneOffset(shown - DAY, zone), zoneOffset(shown + DAY, zone)]);
  return [...offsets]
    .map((offset) => shown - offset)
    .filter((instant) => instant + zoneOffset(instant, zone) === shown);
}

/** The first time that the clocks show `wall`. One that they skip moves forward with them. */
export function fromWallTime(wall: string, zone: string): number {
  const shown = Date.parse(`${wall}Z`);
  return instantsShowing(wall, zone)[0] ?? shown - zoneOffset(shown - DAY, zone);
}

/** The date, as "2031-03-17", that is `days` after the one the zone has at an instant. */
export function wallDate(epochMs: number, zone: string, days = 0): string {
  return new Date(reading(epochMs, zone) + days * DAY).toISOString().slice(0, 10);
}

import { LIMITS } from "@shared/rules/limits";
import { HOUR, iso } from "@shared/rules/time";
import { MORNING, SLACK, soon, usualWindow } from "@shared/rules/usual-times";
import { fromWallTime, wallDate, wallTime } from "@shared/rules/wall-time";

export type Preset = "soon" | "later" | "tomorrow";

const LAST_PICKUP_HOUR = "20";

export interface Times {
  /** The preset that these came from, until a time is set by hand. */
  preset: Preset | null;
  /** How far the deadline follows behind the pickup, until it is set by hand. */
  window: number | null;
  pickup_from: string;
  deliver_by: string;
  /** "" closes bidding at the pickup time. */
  bidding_closes_at: string;
}

export const NO_TIMES: Times = {
  preset: null,
  window: null,
  pickup_from: "",
  deliver_by: "",
  bidding_closes_at: "",
};

/** The presets that make sense now, each with its pickup time. */
export function presetsAt(now: number, zone: string): { value: Preset; label: string; pickup: number }[] {
  const later = `${wallTime(now + 3 * HOUR, zone).slice(0, 13)}:00`;
  const isToday = later <= `${wallDate(now, zone)}T${LAST_PICKUP_HOUR}:00`;
  return [
    { value: "soon", label: "Soon", pickup: soon(now) },
    ...(isToday
      ? [{ value: "later" as const, label: "Later today", pickup: fromWallTime(later, zone) }]
      : []),
    {
      value: "tomorrow",
      label: "Tomorrow",
      pickup: fromWallTime(`${wallDate(now, zone, 1)}T${MORNING}`, zone),
    },
  ];
}

export function presetTimes(preset: Preset, pickup: number, window: number): Times {
  return {
    preset,
    window,
    pickup_from: iso(pickup),
    deliver_by: iso(pickup + window),
    bidding_closes_at: "",
  };
}

export function soonTimes(now: number, window: number): Times {
  return presetTimes("soon", soon(now), window);
}

/** "Soon" is counted from now, so it moves on when a draft has been left lying. Other times never move. */
export function renewedTimes(times: Times, now: number, metres: number | null): Times | null {
  const isBlank = !times.pickup_from && !times.deliver_by;
  const isStale =
    times.preset === "soon" && Date.parse(times.pickup_from) < now + LIMITS.pickupLead + SLACK / 2;
  return isBlank || isStale ? soonTimes(now, times.window ?? usualWindow(metres)) : null;
}

import type { End, Point } from "@shared/rules/distance";

export interface PinMapProps {
  pickup?: Point | null;
  dropoff?: Point | null;
  /** The courier. A new position moves this marker and nothing else, unless it would leave the view. */
  live?: Point | null;
  height?: number;
  /** The pin that a drag or a tap moves. The map centres on it. */
  editing?: End;
  /** `onStreets` is false when the map showed no streets to aim by, so that the pin is a guess. */
  onPin?: (point: Point, onStreets: boolean) => void;
}

export const MARKER_NAMES = { pickup: "Pickup pin", dropoff: "Drop-off pin", live: "Courier" } as const;

export const PIN = {
  width: 30,
  height: 40,
  path: "M15 39C15 39 2 24.5 2 14.5a13 13 0 0 1 26 0C28 24.5 15 39 15 39Z",
  pickup: { letter: "A", color: "accent" },
  dropoff: { letter: "B", color: "warning" },
} as const;

export const LIVE_SIZE = 22;

/** From this zoom level, a map that has streets shows them. */
export const STREET_ZOOM = 13;

/** What the map should keep in view. */
export function pointsInView({ editing, ...props }: PinMapProps): Point[] {
  const edited = editing && props[editing];
  return edited ? [edited] : [props.pickup, props.dropoff, props.live].filter((point) => !!point);
}

/** A tenth of a metre is as fine as a finger gets. */
export function roundPin(lat: number, lng: number): Point {
  return { lat: Number(lat.toFixed(6)), lng: Number(lng.toFixed(6)) };
}

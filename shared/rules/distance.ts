import { z } from "zod";

export interface Point {
  lat: number;
  lng: number;
}

export const EARTH_RADIUS_METRES = 6_371_008.8;

/** Under a micrometre. PostgreSQL refuses arithmetic whose result is too small to hold, so less than this is 0. */
const LEAST_DEGREES = 1e-12;

function degrees(name: string, most: number): z.ZodNumber {
  const error = `${name} must be a number from -${most} to ${most}.`;
  return z
    .number({ error })
    .min(-most, error)
    .max(most, error)
    .overwrite((value) => (Math.abs(value) < LEAST_DEGREES ? 0 : value));
}

export const latitude = degrees("Latitude", 90);
export const longitude = degrees("Longitude", 180);

const RADIANS = Math.PI / 180;

/** The straight line over the globe (haversine). */
export function metresBetween(a: Point, b: Point): number {
  const half =
    Math.sin(((b.lat - a.lat) * RADIANS) / 2) ** 2 +
    Math.cos(a.lat * RADIANS) * Math.cos(b.lat * RADIANS) * Math.sin(((b.lng - a.lng) * RADIANS) / 2) ** 2;
  return 2 * EARTH_RADIUS_METRES * Math.asin(Math.min(1, Math.sqrt(half)));
}

/** Roughly how far a town of this size reaches from its centre. */
export function townRadiusMetres(population: number): number {
  return 150 + 7 * Math.sqrt(population);
}

export const ENDS = ["pickup", "dropoff"] as const;
export type End = (typeof ENDS)[number];
export type Pins = Record<`${End}_${"lat" | "lng"}`, number>;

export function pinOf(request: Pins, end: End): Point {
  return { lat: request[`${end}_lat`], lng: request[`${end}_lng`] };
}

export function routeMetres(request: Pins): number {
  return metresBetween(pinOf(request, "pickup"), pinOf(request, "dropoff"));
}

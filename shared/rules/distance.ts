import { z } from "zod";

export interface Point {
  lat: number;
  lng: number;
}

export const EARTH_RADIUS_METRES = 6_371_008.8;

const LATITUDE = "Latitude must be a number from -90 to 90.";
const LONGITUDE = "Longitude must be a number from -180 to 180.";
export const latitude = z.number({ error: LATITUDE }).min(-90, LATITUDE).max(90, LATITUDE);
export const longitude = z.number({ error: LONGITUDE }).min(-180, LONGITUDE).max(180, LONGITUDE);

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

import { z } from "zod";
import { latitude, longitude } from "../rules/distance";
import { LIMITS } from "../rules/limits";
import { PRECISIONS } from "../rules/request";
import { text } from "../rules/text";
import { page, queryNumber } from "./common";
import { route } from "./route";

export const Place = z.object({
  address: z.string(),
  lat: z.number(),
  lng: z.number(),
  area: z.string(),
  /** Tells towns of one name apart. */
  region: z.string(),
  country: z.string(),
  precision: z.enum(PRECISIONS),
  /** The text names a town and nothing within it. */
  town_only: z.boolean(),
});
export type Place = z.output<typeof Place>;

/** Ties go to the place nearest `lat` and `lng`, or else the caller's base city. */
const query = z.object({
  q: text(LIMITS.addressLength, "Enter an address."),
  lat: queryNumber(latitude).optional(),
  lng: queryNumber(longitude).optional(),
});

const mapBounds = z.object({
  south: queryNumber(latitude),
  west: queryNumber(longitude),
  north: queryNumber(latitude),
  east: queryNumber(longitude),
});
export type MapBounds = z.output<typeof mapBounds>;

const MapTown = z.object({ name: z.string(), lat: z.number(), lng: z.number(), population: z.int() });
export type MapTown = z.output<typeof MapTown>;

export const geoRoutes = {
  resolveAddress: route({
    method: "get",
    path: "/geo/resolve",
    summary: "The one place that an address names",
    access: "account",
    query,
    output: Place,
  }),
  searchAddresses: route({
    method: "get",
    path: "/geo/search",
    summary: "Places that a part-typed address may name",
    access: "account",
    query,
    output: page(Place),
  }),
  mapTowns: route({
    method: "get",
    path: "/geo/towns",
    summary: "The largest towns in a box, to label a map",
    access: "account",
    query: mapBounds,
    output: page(MapTown),
  }),
};

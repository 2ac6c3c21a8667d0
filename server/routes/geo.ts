import { routes } from "@shared/contract";
import type { Place } from "@shared/contract/geo";
import type { Point } from "@shared/rules/distance";
import { ADDRESS_NOT_FOUND } from "@shared/rules/request";
import { Refusal } from "../refusal";
import type { Caller } from "../services/sessions";
import type { RouteKit } from "./http/registry";

function vantageOf({ viewer }: Caller, { lat, lng }: Partial<Point>): Point | undefined {
  if (lat !== undefined && lng !== undefined) return { lat, lng };
  return viewer ? { lat: viewer.base_lat, lng: viewer.base_lng } : undefined;
}

function placeOf({ address, lat, lng, area, region, country, precision, town_only }: Place): Place {
  return { address, lat, lng, area, region, country, precision, town_only };
}

export function geoRoutes({ on, context: { geocoder } }: RouteKit): void {
  on(routes.resolveAddress, ({ caller, query }) => {
    const place = geocoder.resolve(query.q, vantageOf(caller, query));
    if (!place) throw new Refusal("address_not_found", ADDRESS_NOT_FOUND);
    return placeOf(place);
  });

  on(routes.searchAddresses, ({ caller, query }) => ({
    items: geocoder.search(query.q, vantageOf(caller, query)).map(placeOf),
    next_cursor: null,
  }));

  on(routes.mapTowns, ({ query }) => ({ items: geocoder.townsWithin(query), next_cursor: null }));
}

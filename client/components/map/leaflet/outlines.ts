import * as L from "leaflet";
import { feature } from "topojson-client";
import type { Position } from "geojson";
import type { GeometryCollection, Topology } from "topojson-specification";
import atlas from "world-atlas/countries-50m.json";
import type { Theme } from "@/constants/theme";

/** The coast is right to a few kilometres. Any closer, it would put quayside pins in the sea. */
const CLOSEST_ZOOM = 9.5;

/** Russia and Fiji cross the date line, which would otherwise draw a band around the world. */
function unbroken(ring: Position[]): L.LatLngTuple[] {
  const crosses = ring.some(([lng = 0], at) => Math.abs(lng - (ring[at - 1]?.[0] ?? lng)) > 180);
  return ring.map(([lng = 0, lat = 0]) => [lat, crosses && lng < 0 ? lng + 360 : lng]);
}

const world = atlas as unknown as Topology<{ countries: GeometryCollection }>;
const countries = feature(world, world.objects.countries).features.map(({ geometry }) => {
  if (geometry.type === "Polygon") return [geometry.coordinates.map(unbroken)];
  return geometry.type === "MultiPolygon" ? geometry.coordinates.map((rings) => rings.map(unbroken)) : [];
});

/** Land, sea and borders, while the map is far enough out for them to be true. */
export function addOutlines(map: L.Map, { colors }: Theme): void {
  map.createPane("land").style.zIndex = "200";
  const style = { pane: "land", fillColor: colors.land, fillOpacity: 1, color: colors.builtUp, weight: 1 };
  const land = L.layerGroup(countries.map((shape) => L.polygon(shape, { ...style, interactive: false })));
  map.on("moveend", () => {
    const isFarOut = map.getZoom() <= CLOSEST_ZOOM;
    if (isFarOut) land.addTo(map);
    else land.remove();
    map.getContainer().style.background = isFarOut ? colors.sea : colors.land;
  });
}

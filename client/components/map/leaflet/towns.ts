import * as L from "leaflet";
import type { MapBounds, MapTown } from "@shared/contract/geo";
import { townRadiusMetres } from "@shared/rules/distance";
import type { Theme } from "@/constants/theme";

export type FetchTowns = (bounds: MapBounds) => Promise<MapTown[]>;

const CITY = 100_000;
const LETTER_WIDTH = 7;
const LINE_HEIGHT = 18;
const GAP = 6;
/** The least distance between two named towns, in pixels. */
const SPACING = 44;

/** The view, grown to a grid, so that small moves ask for the same towns again and are answered from memory. */
function boundsToFetch(view: L.LatLngBounds): MapBounds {
  const step = 2 ** Math.floor(Math.log2(Math.max(view.getNorth() - view.getSouth(), 0.05) / 2));
  const snap = (round: (value: number) => number, degrees: number, limit: number): number =>
    Math.max(-limit, Math.min(limit, round(degrees / step) * step));
  return {
    south: snap(Math.floor, view.getSouth(), 90),
    west: snap(Math.floor, view.getWest(), 180),
    north: snap(Math.ceil, view.getNorth(), 90),
    east: snap(Math.ceil, view.getEast(), 180),
  };
}

/** Where a name's top left corner may go from its town's dot: below, above, left or right. */
function cornersFor(width: number): L.Point[] {
  return [
    L.point(-width / 2, 3),
    L.point(-width / 2, -LINE_HEIGHT - 3),
    L.point(-width - 2, -LINE_HEIGHT / 2),
    L.point(2, -LINE_HEIGHT / 2),
  ];
}

function label(town: MapTown, width: number, corner: L.Point, { colors }: Theme): L.Marker {
  const text = document.createElement("div");
  text.textContent = town.name;
  text.ariaHidden = "true";
  Object.assign(text.style, {
    font: `${town.population >= CITY ? "600 13px" : "12px"}/${LINE_HEIGHT}px system-ui, sans-serif`,
    color: town.population >= CITY ? colors.text : colors.muted,
    textAlign: "center",
    whiteSpace: "nowrap",
  });
  const icon = L.divIcon({
    className: "",
    html: text,
    iconSize: [width, LINE_HEIGHT],
    iconAnchor: corner.multiplyBy(-1),
  });
  return L.marker(town, { icon, pane: "shadowPane", interactive: false, keyboard: false });
}

/** Towns as patches of their size, with as many names as fit, the largest first. */
export function addTowns(map: L.Map, theme: Theme, fetchTowns: FetchTowns, pins: () => L.Marker[]): void {
  const layer = L.layerGroup().addTo(map);
  map.createPane("towns").style.zIndex = "300";
  const flat = { pane: "towns", stroke: false, fillOpacity: 1, interactive: false };
  let latest = 0;

  const draw = (towns: MapTown[]): void => {
    const frame = L.bounds([GAP, 0], map.getSize().subtract([GAP, 0]));
    const taken = pins().map((pin) => {
      const foot = map.latLngToContainerPoint(pin.getLatLng());
      return L.bounds(foot.subtract([10, 38]), foot.add([10, 0]));
    });
    // The scale and the zoom buttons.
    taken.push(L.bounds([0, map.getSize().y - 26], [110, map.getSize().y]));
    taken.push(L.bounds([map.getSize().x - 54, 0], [map.getSize().x, 98]));

    const named: L.Point[] = [];
    layer.clearLayers();
    for (const town of towns) {
      const radius = townRadiusMetres(town.population);
      L.circle(town, { ...flat, radius, fillColor: theme.colors.builtUp }).addTo(layer);
    }
    for (const town of towns) {
      const at = map.latLngToContainerPoint(town);
      const width = town.name.length * LETTER_WIDTH + 2 * GAP;
      const boxAt = (corner: L.Point): L.Bounds =>
        L.bounds(at.add(corner), at.add(corner).add([width, LINE_HEIGHT]));
      const isFree = (box: L.Bounds): boolean =>
        frame.contains(box) && !taken.some((other) => other.intersects(box));
      const isCrowded = named.some((other) => other.distanceTo(at) < SPACING);
      const corner = isCrowded ? undefined : cornersFor(width).find((place) => isFree(boxAt(place)));
      if (!corner) continue;
      named.push(at);
      taken.push(boxAt(corner), L.bounds(at.subtract([3, 3]), at.add([3, 3])));
      L.circleMarker(town, { ...flat, radius: 2.5, fillColor: theme.colors.outline }).addTo(layer);
      label(town, width, corner, theme).addTo(layer);
    }
  };

  map.on("unload", () => (latest += 1));
  map.on("moveend", () => {
    const mine = ++latest;
    fetchTowns(boundsToFetch(map.getBounds())).then(
      (towns) => mine === latest && draw(towns),
      // Offline, the map keeps the names it has. The pins need none.
      () => undefined,
    );
  });
}

import * as L from "leaflet";
import "leaflet/dist/leaflet.css";
import { ENDS, type Point } from "@shared/rules/distance";
import type { Theme } from "@/constants/theme";
import { MARKER_NAMES, PIN, pointsInView, roundPin, STREET_ZOOM, type PinMapProps } from "../map-props";
import { liveIcon, pinIcon } from "./icons";
import { addOutlines } from "./outlines";
import { addTowns, type FetchTowns } from "./towns";

interface Options {
  theme: Theme;
  tileUrl: string | null;
  fetchTowns: FetchTowns;
  onPin: NonNullable<PinMapProps["onPin"]>;
}

type MarkerName = keyof typeof MARKER_NAMES;

/** How close the map starts on one pin. With no streets, it stays far enough out to show the towns around. */
const CLOSE_UP = { tiles: 16, outlines: 11 };
/** Room for a pin's head, and for the zoom buttons. */
const PADDING: L.FitBoundsOptions = { paddingTopLeft: [36, PIN.height + 16], paddingBottomRight: [76, 36] };

/** The browser's map. It lives outside React, so that a new position moves one marker and draws nothing else. */
export class LeafletMap {
  private readonly map: L.Map;
  private readonly route: L.Polyline;
  private readonly resizes: ResizeObserver;
  private readonly markers = new Map<MarkerName, L.Marker>();
  private shown: PinMapProps = {};
  private placedByHand?: Point;
  private hasTiles = false;
  private isRemoved = false;

  constructor(
    element: HTMLElement,
    private readonly options: Options,
  ) {
    const { theme, tileUrl, fetchTowns } = options;
    element.style.background = theme.colors.land;
    element.style.fontFamily = "system-ui, sans-serif";
    this.map = L.map(element, {
      zoomControl: false,
      attributionControl: false,
      // The wheel scrolls the page, and Leaflet's zoom animation throws if the map closes during it.
      scrollWheelZoom: false,
      zoomAnimation: false,
      // Its own watch misses a change of layout, and fires once more after the map has closed.
      trackResize: false,
      zoomSnap: 0.25,
      minZoom: 1,
      maxZoom: 19,
    });
    L.control.scale({ imperial: false }).addTo(this.map);
    const scale = element.querySelector<HTMLElement>(".leaflet-control-scale-line");
    const plain = { background: "none", textShadow: "none", fontSize: "12px", marginLeft: "8px" };
    Object.assign(scale?.style ?? {}, plain, {
      color: theme.colors.muted,
      borderColor: theme.colors.outline,
    });

    if (tileUrl) this.addTiles(tileUrl);
    else {
      addOutlines(this.map, theme);
      addTowns(this.map, theme, fetchTowns, () => [...this.markers.values()]);
    }
    const line = { color: theme.colors.outline, weight: 2, dashArray: "2 6", interactive: false };
    this.route = L.polyline([], line).addTo(this.map);
    this.map.on("click", ({ latlng }) => this.place(latlng));

    // A screen that is out of sight has no size, and gets one when it comes forward.
    this.resizes = new ResizeObserver(() => {
      if (element.clientWidth === 0) return;
      this.map.invalidateSize();
      if (!this.placedByHand) this.fit();
    });
    this.resizes.observe(element);
  }

  show(next: PinMapProps): void {
    if (this.isRemoved) return;
    const [before, after] = [pointsInView(this.shown), pointsInView(next)];
    const hasNewPins = this.shown.editing !== next.editing || before.length !== after.length;
    const moved = after.filter((point) => !before.some((old) => L.latLng(old).equals(point)));
    this.shown = next;

    const isOwnMove = moved.every((point) => this.placedByHand && L.latLng(point).equals(this.placedByHand));
    const isCourierInView = moved.every((point) => point === next.live && this.isInView(point));
    if (before.length === 0 || hasNewPins || !(isOwnMove || isCourierInView)) this.fit();
    // The names around make way for a pin that was moved.
    else if (isOwnMove && moved.length > 0) this.map.fire("moveend");

    for (const name of [...ENDS, "live"] as const) this.showMarker(name, next[name]);
    this.route.setLatLngs(next.pickup && next.dropoff ? [next.pickup, next.dropoff] : []);
  }

  zoomBy(steps: number): void {
    this.map.setZoom(this.map.getZoom() + steps);
  }

  remove(): void {
    this.isRemoved = true;
    this.resizes.disconnect();
    this.map.remove().off();
  }

  private isInView(point: Point): boolean {
    return this.markers.size > 0 && this.map.getBounds().pad(-0.05).contains(point);
  }

  private addTiles(url: string): void {
    const tiles = L.tileLayer(url, { maxZoom: 19 }).addTo(this.map);
    tiles.on({ tileload: () => (this.hasTiles = true), tileerror: () => (this.hasTiles = false) });
    const pane = this.map.getPane("tilePane");
    if (pane && this.options.theme.dark) pane.style.filter = "invert(1) hue-rotate(180deg) saturate(0.6)";
  }

  private fit(): void {
    const points = pointsInView(this.shown);
    const [only] = points;
    const closeUp = this.options.tileUrl ? CLOSE_UP.tiles : CLOSE_UP.outlines;
    if (!only) return;
    if (points.length === 1 || this.map.getSize().x === 0)
      this.map.setView(only, closeUp, { animate: false });
    else this.map.fitBounds(L.latLngBounds(points), { ...PADDING, maxZoom: CLOSE_UP.tiles, animate: false });
  }

  private showMarker(name: MarkerName, point: Point | null | undefined): void {
    if (!point) {
      this.markers.get(name)?.remove();
      this.markers.delete(name);
      return;
    }
    const marker = this.markers.get(name) ?? this.addMarker(name, point);
    if (!marker.getLatLng().equals(point)) marker.setLatLng(point);
    const isEdited = this.shown.editing === name;
    if (isEdited) marker.dragging?.enable();
    else marker.dragging?.disable();
    marker.setZIndexOffset(isEdited || name === "live" ? 1000 : 0);
  }

  private addMarker(name: MarkerName, point: Point): L.Marker {
    const { theme } = this.options;
    const icon = name === "live" ? liveIcon(theme) : pinIcon(name, theme);
    const marker = L.marker(point, { icon, keyboard: false, autoPan: true }).addTo(this.map);
    marker.getElement()?.setAttribute("role", "img");
    marker.getElement()?.setAttribute("aria-label", MARKER_NAMES[name]);
    marker.on("dragend", () => this.place(marker.getLatLng()));
    this.markers.set(name, marker);
    return marker;
  }

  private place(position: L.LatLng): void {
    if (!this.shown.editing) return;
    const { lat, lng } = position.wrap();
    this.placedByHand = roundPin(lat, lng);
    this.options.onPin(this.placedByHand, this.hasTiles && this.map.getZoom() >= STREET_ZOOM);
  }
}

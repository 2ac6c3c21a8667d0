import { readFile } from "node:fs/promises";
import type { MapBounds, MapTown, Place as PlaceView } from "@shared/contract/geo";
import { metresBetween, townRadiusMetres, type Point } from "@shared/rules/distance";
import { plusCodeTown, readPin, splitLink } from "@shared/rules/pin";
import type { Reading } from "@shared/rules/problems";
import { AddressReader, type Match } from "./address-reader";
import { Gazetteer, type Town } from "./gazetteer";
import { GAZETTEER_PATH } from "./gazetteer-file";

export type { Town };

const SUGGESTIONS = 8;
const NEIGHBOURS = 6;
const MAP_TOWNS = 150;
/** A named town is believed while the pin is within this many of its radii. */
const NAMED_REACH = 3;

export type Place = PlaceView & { town: Town };

export class Geocoder {
  constructor(private readonly gazetteer: Gazetteer) {}

  /** The one place that an address names, with the text as typed. */
  resolve(address: string, near?: Point): Place | null {
    if (readPin(address)) return this.pinned(address, near);
    const [best] = new AddressReader(this.gazetteer, address, near).forgiving();
    return best ? this.place(address.trim(), best) : null;
  }

  /** Places that a part-typed address may name. A town's name is finished or corrected; the rest stays. */
  search(address: string, near?: Point): Place[] {
    if (readPin(address)) return [this.pinned(address, near)].filter((place) => !!place);
    const reader = new AddressReader(this.gazetteer, address, near);
    const named = reader.forgiving();
    const sure = named.filter((match) => match.isLikely && match.spelling === "exact");
    const matches = [...sure, ...reader.begun(SUGGESTIONS), ...named];
    return matches
      .filter((match, at) => matches.findIndex(({ town }) => town === match.town) === at)
      .slice(0, SUGGESTIONS)
      .map((match) => {
        const name =
          match.spelling === "exact"
            ? address.slice(match.start, match.end)
            : this.gazetteer.name(match.town);
        return this.place((address.slice(0, match.start) + name + address.slice(match.end)).trim(), match);
      });
  }

  /** Like the shared `readPin`, but it also finds the town written beside a short plus code. */
  readPin(typed: string, near?: Point): Reading<Point> | null {
    const named = plusCodeTown(typed);
    if (!named) return readPin(typed, near);
    const [match] = new AddressReader(this.gazetteer, named, near).forgiving();
    return readPin(typed, match && this.gazetteer.point(match.town));
  }

  nearest(point: Point): Town {
    return this.gazetteer.describe(this.townAt(point));
  }

  /** The town that the text names if the pin bears it out, or else the town that the pin is in. */
  areaOf(address: string, pin: Point): string {
    const named = new AddressReader(this.gazetteer, address, pin)
      .exact()
      .find(({ town }) => this.remoteness(town, pin) <= NAMED_REACH);
    return this.gazetteer.name(named?.town ?? this.townAt(pin));
  }

  /** The largest towns in a box, largest first. */
  townsWithin(bounds: MapBounds): MapTown[] {
    const { gazetteer } = this;
    const towns = gazetteer.within(bounds);
    // Towns are stored largest first.
    return [...Int32Array.from(towns).sort().subarray(0, MAP_TOWNS)].map((town) => ({
      name: gazetteer.name(town),
      population: gazetteer.population(town),
      ...gazetteer.point(town),
    }));
  }

  /** Coordinates, a map link or a plus code, typed where an address was asked for. */
  private pinned(address: string, near?: Point): Place | null {
    const pin = this.readPin(address, near)?.value;
    if (!pin) return null;
    // A link is no address for a courier to read.
    const text = splitLink(address).words || `${pin.lat}, ${pin.lng}`;
    const place = this.place(text, { town: this.townAt(pin), townOnly: false });
    return { ...place, ...pin, precision: "exact" };
  }

  private townAt(point: Point): number {
    const towns = this.gazetteer.around(point, NEIGHBOURS);
    return towns.reduce((best, town) =>
      this.remoteness(town, point) < this.remoteness(best, point) ? town : best,
    );
  }

  /** How far a point is from a town's centre, in that town's radii: a city reaches further than a village. */
  private remoteness(town: number, point: Point): number {
    const radius = 1500 + townRadiusMetres(this.gazetteer.population(town));
    return metresBetween(this.gazetteer.point(town), point) / radius;
  }

  private place(address: string, match: Pick<Match, "town" | "townOnly">): Place {
    const town = this.gazetteer.describe(match.town);
    const { lat, lng, name: area, region, country } = town;
    return { address, lat, lng, area, region, country, precision: "city", town_only: match.townOnly, town };
  }
}

let loading: Promise<Geocoder> | undefined;

export function loadGeocoder(): Promise<Geocoder> {
  return (loading ??= readFile(GAZETTEER_PATH).then((file) => new Geocoder(new Gazetteer(file))));
}

import { readFile } from "node:fs/promises";
import { metresBetween, type Point } from "@shared/rules/distance";
import type { Precision } from "@shared/rules/request";
import { AddressReader, type Match } from "./address-reader";
import { Gazetteer, type Town } from "./gazetteer";
import { GAZETTEER_PATH } from "./gazetteer-file";

export type { Town };

const SUGGESTIONS = 8;
const NEIGHBOURS = 6;

export interface Place extends Point {
  address: string;
  area: string;
  region: string;
  country: string;
  precision: Precision;
  /** The text names a town and nothing within it. */
  town_only: boolean;
  town: Town;
}

export class Geocoder {
  constructor(private readonly gazetteer: Gazetteer) {}

  /** The one place that an address names, with the text as typed. */
  resolve(address: string, near?: Point): Place | null {
    const [best] = new AddressReader(this.gazetteer, address, near).forgiving();
    return best ? this.place(address.trim(), best) : null;
  }

  /** Places that a part-typed address may name. A town's name is finished or corrected; the rest stays. */
  search(address: string, near?: Point): Place[] {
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

  nearest(point: Point): Town {
    return this.gazetteer.describe(this.townAt(point));
  }

  /** The town that the text names if the pin bears it out, or else the town that the pin is in. */
  areaOf(address: string, pin: Point): string {
    const named = new AddressReader(this.gazetteer, address, pin)
      .exact()
      .find(({ town }) => this.remoteness(town, pin) <= 3);
    return this.gazetteer.name(named?.town ?? this.townAt(pin));
  }

  private townAt(point: Point): number {
    const towns = this.gazetteer.around(point, NEIGHBOURS);
    return towns.reduce((best, town) =>
      this.remoteness(town, point) < this.remoteness(best, point) ? town : best,
    );
  }

  /** How far a point is from a town's centre, in that town's radii: a city reaches further than a village. */
  private remoteness(town: number, point: Point): number {
    const radius = 1500 + 5 * Math.sqrt(this.gazetteer.population(town));
    return metresBetween(this.gazetteer.point(town), point) / radius;
  }

  private place(address: string, match: Match): Place {
    const town = this.gazetteer.describe(match.town);
    const { lat, lng, name: area, region, country } = town;
    return { address, lat, lng, area, region, country, precision: "city", town_only: match.townOnly, town };
  }
}

let loading: Promise<Geocoder> | undefined;

export function loadGeocoder(): Promise<Geocoder> {
  return (loading ??= readFile(GAZETTEER_PATH).then((file) => new Geocoder(new Gazetteer(file))));
}

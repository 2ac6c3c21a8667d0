import type { MapBounds } from "@shared/contract/geo";
import type { Point } from "@shared/rules/distance";
import { around } from "geokdbush";
import KDBush from "kdbush";
import { DEGREE, HAS_NAMESAKE, IS_DISTRICT, splitSections, TOWN_COLUMNS, type Lists } from "./gazetteer-file";
import { NameIndex } from "./name-index";

export interface Town extends Point {
  name: string;
  /** Tells towns of one name apart: "Maine, United States". */
  region: string;
  /** ISO 3166 alpha-2. */
  country: string;
  time_zone: string;
  currency: string;
}

/** A copy, so that the file's own buffer can be freed once its text is decoded. */
const ownBytes = (section: Buffer): ArrayBuffer => new Uint8Array(section).buffer;
const numbers = (section: Buffer): Int32Array => new Int32Array(ownBytes(section));

/** The world's towns. A town is its row number until `describe` is asked for it. */
export class Gazetteer {
  readonly townNames: NameIndex;
  readonly regionNames: NameIndex;
  private readonly columns: Record<(typeof TOWN_COLUMNS)[number], Int32Array>;
  private readonly names: string;
  private readonly lists: Lists;
  private readonly tree: KDBush;

  constructor(file: Buffer) {
    const sections = splitSections(file);
    const index = (kind: "town" | "region"): NameIndex =>
      new NameIndex({
        keys: sections[`${kind}_keys`].toString("utf16le"),
        starts: numbers(sections[`${kind}_starts`]),
        values: numbers(sections[`${kind}_values`]),
      });
    this.townNames = index("town");
    this.regionNames = index("region");
    this.columns = Object.fromEntries(
      TOWN_COLUMNS.map((name) => [name, numbers(sections[name])]),
    ) as typeof this.columns;
    this.names = sections.names.toString("utf16le");
    this.lists = JSON.parse(sections.lists.toString());
    this.tree = KDBush.from(ownBytes(sections.tree));
  }

  name(town: number): string {
    return this.names.slice(this.columns.name_starts[town], this.columns.name_starts[town + 1]);
  }

  point(town: number): Point {
    return { lat: (this.columns.lat[town] ?? 0) / DEGREE, lng: (this.columns.lng[town] ?? 0) / DEGREE };
  }

  population(town: number): number {
    return this.columns.population[town] ?? 0;
  }

  isDistrict(town: number): boolean {
    return this.hasFlag(town, IS_DISTRICT);
  }

  /** The regions that hold the town, its country first. */
  regionsOf(town: number): number[] {
    return this.lineOf(this.columns.region[town] ?? -1);
  }

  /** A region and those that hold it, its country first. */
  lineOf(region: number): number[] {
    const parent = this.lists.regions[region]?.[1];
    return parent === undefined ? [] : [...this.lineOf(parent), region];
  }

  /** Up to `count` towns within `km`, nearest first. */
  around({ lat, lng }: Point, count: number, km = Infinity): number[] {
    return around(this.tree, lng, lat, count, km);
  }

  within({ south, west, north, east }: MapBounds): number[] {
    return this.tree.range(west, south, east, north);
  }

  describe(town: number): Town {
    const name = this.name(town);
    const regions = this.regionsOf(town);
    const words = regions
      .slice(0, this.hasFlag(town, HAS_NAMESAKE) ? 3 : 2)
      .map((region) => this.lists.regions[region]?.[0])
      .filter((word, depth) => depth === 0 || word !== name);
    const country = this.lists.countries[regions[0] ?? -1];
    return {
      name,
      region: [...new Set(words)].reverse().join(", "),
      country: country?.code ?? "",
      currency: country?.currency ?? "",
      time_zone: this.lists.zones[this.columns.zone[town] ?? 0] ?? "UTC",
      ...this.point(town),
    };
  }

  private hasFlag(town: number, flag: number): boolean {
    return ((this.columns.flags[town] ?? 0) & flag) !== 0;
  }
}

import { packagePath } from "../../paths";

export const GAZETTEER_PATH = packagePath("dist/gazetteer.bin");

/** Degrees are stored as whole numbers of this fraction, about a metre. */
export const DEGREE = 100_000;

/** Columns with a row for each town. `name_starts` points into `names`. */
export const TOWN_COLUMNS = ["lat", "lng", "population", "region", "zone", "flags", "name_starts"] as const;

/** A district of a larger town. */
export const IS_DISTRICT = 1;
/** Another town in its state has its name, so its county is needed to tell them apart. */
export const HAS_NAMESAKE = 2;

/** A country, state or county. `parent` is a row of the same list, or -1 for a country. */
export type RegionRow = [name: string, parent: number];

export interface Lists {
  regions: RegionRow[];
  zones: string[];
  /** By the country's row in `regions`. */
  countries: Record<number, { code: string; currency: string }>;
}

/** The file is these sections in this order, each after its length and padded to eight bytes. */
const SECTIONS = [
  ...TOWN_COLUMNS,
  "names",
  "lists",
  "tree",
  "town_keys",
  "town_starts",
  "town_values",
  "region_keys",
  "region_starts",
  "region_values",
] as const;
export type Sections = Record<(typeof SECTIONS)[number], Buffer>;

const ALIGN = 8;
const padding = (length: number): number => (ALIGN - (length % ALIGN)) % ALIGN;

export function joinSections(sections: Sections): Buffer {
  return Buffer.concat(
    SECTIONS.flatMap((name) => {
      const header = Buffer.alloc(ALIGN);
      header.writeUInt32LE(sections[name].length);
      return [header, sections[name], Buffer.alloc(padding(sections[name].length))];
    }),
  );
}

export function splitSections(file: Buffer): Sections {
  let at = 0;
  const entries = SECTIONS.map((name) => {
    const section = file.subarray(at + ALIGN, at + ALIGN + file.readUInt32LE(at));
    at += ALIGN + section.length + padding(section.length);
    return [name, section];
  });
  return Object.fromEntries(entries) as Sections;
}

/** The name index holds a town's row, and whether the name is another one than the town's own. */
export function packName(town: number, isAlias: boolean): number {
  return town * 2 + Number(isAlias);
}

export function unpackName(value: number): { town: number; isAlias: boolean } {
  return { town: value >> 1, isAlias: (value & 1) === 1 };
}

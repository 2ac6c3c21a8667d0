import type { Gazetteer } from "./gazetteer";
import { isPostcode, type Word } from "./words";

const LONGEST_REGION_WORDS = 6;
/** A county, a state and a country, with one to spare. More is a list of names, and costly to weigh. */
const MOST_REGIONS = 4;
/** People still write the county that surrounds a city: "Leicester, Leicestershire". */
const BESIDE_KM = 20;
const BESIDE_TOWNS = 40;

/** What follows a town's name in an address. */
export interface Tail {
  /** For each region that it names, the regions of that name. */
  regions: { rows: number[]; isAbbreviation: boolean }[];
  /** Every word of it is a region or a postcode. */
  isComplete: boolean;
  /** It starts with such a word, or is empty. */
  startsKnown: boolean;
}

function longestRegionAt(
  gazetteer: Gazetteer,
  words: Word[],
  from: number,
): { key: string; to: number } | null {
  let key = "";
  let longest = null;
  for (const [offset, word] of words.slice(from, from + LONGEST_REGION_WORDS).entries()) {
    if (word.part !== words[from]?.part) break;
    key += word.key;
    if (gazetteer.regionNames.exactly(key).length > 0) longest = { key, to: from + offset + 1 };
  }
  return longest;
}

export function readTail(gazetteer: Gazetteer, words: Word[], from: number): Tail {
  const tail: Tail = { regions: [], isComplete: true, startsKnown: true };
  let skippedPart = -1;
  for (let at = from, word = words[at]; word; word = words[at]) {
    const isCode = word.part === skippedPart || isPostcode(word, words[at - 1]);
    const region = isCode ? null : longestRegionAt(gazetteer, words, at);
    const next = region && words[region.to];
    const isStreet =
      next?.part === word.part &&
      !isPostcode(next, word) &&
      !longestRegionAt(gazetteer, words, region?.to ?? at);
    if (region && !isStreet) {
      if (tail.regions.length === MOST_REGIONS) return { regions: [], isComplete: false, startsKnown: false };
      const rows = gazetteer.regionNames.exactly(region.key);
      tail.regions.push({ rows, isAbbreviation: /^[a-z]{2,3}$/.test(region.key) });
      at = region.to;
      continue;
    }
    if (!isCode) {
      tail.isComplete = false;
      tail.startsKnown &&= at > from;
      skippedPart = word.part;
    }
    at += 1;
  }
  return tail;
}

export type Fit = "inside" | "beside" | "unsaid" | "elsewhere";

function fitOfRegion(
  gazetteer: Gazetteer,
  town: number,
  { rows, isAbbreviation }: Tail["regions"][number],
): Fit {
  const own = gazetteer.regionsOf(town);
  if (rows.some((row) => own.includes(row))) return "inside";
  const lines = rows.map((row) => gazetteer.lineOf(row));
  const atHome = lines.filter(([country]) => country === own[0]);
  if (atHome.length === 0) {
    // "Milano, MI" does not mean Michigan, and many a foreign county shares a word with something at home.
    return !isAbbreviation && lines.some((line) => line.length < 3) ? "elsewhere" : "unsaid";
  }
  const counties = atHome.flatMap((line) => line.slice(2));
  const isBeside =
    counties.length > 0 &&
    gazetteer
      .around(gazetteer.point(town), BESIDE_TOWNS, BESIDE_KM)
      .some((neighbour) => counties.includes(gazetteer.regionsOf(neighbour)[2] ?? -1));
  return isBeside ? "beside" : "elsewhere";
}

/** How a town agrees with the regions written after its name. */
export function fitOf(gazetteer: Gazetteer, town: number, tail: Tail): Fit {
  const fits = tail.regions.map((region) => fitOfRegion(gazetteer, town, region));
  return (["elsewhere", "beside", "inside"] as const).find((fit) => fits.includes(fit)) ?? "unsaid";
}

/** A town this near the base city comes before any of its name further off, however large. */
const LOCAL_KM = 50;
const REGIONAL_KM = 500;
const GREAT_CITY = 500_000;
export const CITY = 100_000;
const TOWN = 10_000;
const VILLAGE = 1000;
/** Tacoma was once called Puyallup, but Rome still outweighs Roma in Texas. */
const ALIAS_WEIGHT = 0.02;
/** Most short words are one letter away from some town by chance, and few long ones. */
const SHORT_WORD = 5;
const LONG_WORD = 8;

export type Spelling = "exact" | "typo" | "begun";

/** What the text says for some words being a town's name. */
export interface Evidence {
  spelling: Spelling;
  letters: number;
  words: number;
  standsAlone: boolean;
  endsPart: boolean;
  /** Only regions and postcodes follow. */
  isLast: boolean;
  isCommonWord: boolean;
  /** A house number comes earlier in its part, so the words before it are a street's. */
  followsNumber: boolean;
}

/** A town that has that name. */
export interface Candidate {
  population: number;
  /** From the writer's base city. */
  km: number;
  isAlias: boolean;
  /** The text also names a region that it is in. */
  isPlaced: boolean;
  /** The words also name a country or a state that it is not in, like Texas in Queensland. */
  isNamedAfterRegion: boolean;
}

const isKnown = ({ population, km, isPlaced }: Candidate): boolean =>
  isPlaced || km <= LOCAL_KM || population >= CITY || (population >= TOWN && km <= REGIONAL_KM);

/** A place that this writer could well mean: near them, large, or named with its region. */
export function isLikely(town: Candidate): boolean {
  return isKnown(town) || town.km <= REGIONAL_KM;
}

export function isLocal({ km, population, isAlias }: Candidate): boolean {
  return km <= LOCAL_KM && population >= VILLAGE && !isAlias;
}

function isBelievableTypo(text: Evidence, town: Candidate): boolean {
  if (town.isNamedAfterRegion) return false;
  if (town.isAlias)
    return text.standsAlone && text.words === 1 && text.letters > SHORT_WORD && town.population >= CITY;
  if (town.isPlaced) return true;
  // The last word of "Bad Homburg" is not a slip for Hamburg.
  if (!text.standsAlone)
    return text.followsNumber && text.letters > SHORT_WORD && isKnown(town) && town.km <= REGIONAL_KM;
  if (text.letters <= SHORT_WORD)
    return town.population >= GREAT_CITY || (isKnown(town) && town.km <= REGIONAL_KM);
  return isKnown(town) || (text.letters >= LONG_WORD && (isLikely(town) || town.population >= CITY / 2));
}

/** The weaker the text's evidence, the better known the town must be. Almost any word is a village somewhere. */
export function isBelievable(text: Evidence, town: Candidate): boolean {
  if (text.spelling === "begun") return true;
  if (text.spelling === "typo") return isBelievableTypo(text, town);
  if (text.isCommonWord)
    return text.standsAlone && text.isLast && (isLocal(town) || (town.isPlaced && !town.isAlias));
  if (!text.standsAlone && !text.followsNumber && !town.isPlaced && town.isAlias) return town.km <= LOCAL_KM;
  if (!text.standsAlone || !text.endsPart) return isKnown(town);
  return (
    isLikely(town) || (text.isLast && !town.isNamedAfterRegion && (!town.isAlias || town.population >= TOWN))
  );
}

/** Size over distance squared, as trade between towns goes. With no base city, size alone. */
export function pull({ population, km, isAlias }: Pick<Candidate, "population" | "km" | "isAlias">): number {
  return ((isAlias ? ALIAS_WEIGHT : 1) * (population + 100)) / (Number.isFinite(km) ? (km + 20) ** 2 : 1);
}

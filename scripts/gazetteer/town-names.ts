import { keyOf } from "../../server/integrations/geocoder/words";

/** What a full name adds to the everyday one: "Frankfurt am Main", "Halle (Saale)", "Newcastle upon Tyne". */
const QUALIFIER =
  /\s*[(/].*|[ -](am|an der|im|in der|in|bei|ob der|vor der|upon|on|under|sur|en|aan den?|nad) ?[ -].*/;
const MEGACITY = 5_000_000;

const RESPELLINGS: [RegExp, string][] = [
  [/\b(Saint|Sankt|Sint)\b/g, "St"],
  [/\bSainte\b/g, "Ste"],
  [/\bSt\b/g, "Saint"],
  [/\bMount\b/g, "Mt"],
  [/\bFort\b/g, "Ft"],
  [/^The /g, ""],
  [/ and /g, " "],
  [/([äöüÄÖÜ])/g, "$1e"],
];

function keysOf(name: string): string[] {
  return [name, ...RESPELLINGS.map(([pattern, spelling]) => name.replace(pattern, spelling))]
    .filter((spelling, at) => at === 0 || spelling !== name)
    .map(keyOf);
}

/** GeoNames also lists airport codes and lower-case machine transliterations, which nobody types. */
function isTyped(alias: string, population: number): boolean {
  if (/^[A-Z]{2,4}$/.test(alias)) return population >= MEGACITY;
  return !/^[a-z]/.test(alias) && alias.length <= 50;
}

/** Each key that finds a town, and whether it is only an alias. */
export function townKeys(name: string, aliases: string[], population: number): Map<string, boolean> {
  const keys = new Map<string, boolean>();
  for (const alias of aliases.filter((alias) => isTyped(alias, population))) {
    for (const key of keysOf(alias)) keys.set(key, true);
  }
  for (const key of [name, name.replace(QUALIFIER, "")].flatMap(keysOf)) keys.set(key, false);
  for (const key of keys.keys()) if (key.length < 2) keys.delete(key);
  return keys;
}

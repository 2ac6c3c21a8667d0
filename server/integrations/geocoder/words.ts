import { foldText } from "@shared/rules/text";

export interface Word {
  /** The word as the indexes spell it. */
  key: string;
  /** Where it stands in the typed text. */
  start: number;
  end: number;
  /** Which comma-separated part of the address it is in. */
  part: number;
}

/** Letters that Unicode does not split into a plain letter and an accent. */
const PLAIN_LETTERS: Record<string, string> = {
  ß: "ss",
  æ: "ae",
  œ: "oe",
  ø: "o",
  ł: "l",
  đ: "d",
  ð: "d",
  þ: "th",
  ħ: "h",
  ı: "i",
  ə: "a",
  ς: "σ",
};
const SPECIAL_LETTER = new RegExp(`[${Object.keys(PLAIN_LETTERS).join("")}]`, "g");
/** All but letters and digits, and the vowel points that Hebrew and Arabic mostly leave out. */
const UNSPELLED = /[^\p{L}\p{N}\p{M}]|[\u02b9-\u02bf\u0591-\u05c7\u064b-\u065f]/gu;

/** A name with no case, accents, spaces or punctuation: "Stoke-on-Trent" is "stokeontrent". */
export function keyOf(name: string): string {
  return foldText(name)
    .replace(SPECIAL_LETTER, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .replace(UNSPELLED, "");
}

/** Chinese and Japanese have no spaces, so each of their characters counts as a word. */
const UNSPACED = String.raw`\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}ー`;
const WORD_OR_BREAK = new RegExp(
  String.raw`([,;|\n\t،，、]|\s[-–—/]\s)|[${UNSPACED}]\p{M}*|(?:(?![${UNSPACED}])[\p{L}\p{N}\p{M}'’])+`,
  "gu",
);

const EAST_ASIAN = new RegExp(String.raw`^[${UNSPACED}\p{sc=Hangul}]`, "u");

/** Addresses in these scripts start with the town and run on with no comma. */
export function isEastAsian(word: Word): boolean {
  return EAST_ASIAN.test(word.key);
}

export function splitWords(text: string): Word[] {
  const words: Word[] = [];
  let part = 0;
  for (const { 0: typed, 1: isBreak, index } of text.matchAll(WORD_OR_BREAK)) {
    const key = keyOf(typed);
    if (isBreak) part += 1;
    else if (key) words.push({ key, start: index, end: index + typed.length, part });
  }
  return words;
}

const setOf = (words: string): Set<string> => new Set(words.split(/\s+/));

/** These close a street's name: "London Road". */
const STREET_ENDINGS = setOf(`road rd street st avenue ave av lane ln drive dr way close court ct crescent
  cres terrace place pl square sq boulevard blvd highway hwy parkway pkwy row walk grove gardens mews parade
  wharf quay circle trail alley estate strasse str weg platz allee gasse ring damm ufer straat laan gade vej`);
const JOINED_STREET_ENDING =
  /..(strasse|str|weg|platz|allee|gasse|damm|ufer|straat|laan|gracht|plein|gade|vej|gatan|vagen|veien|katu)$/;

/** These open one, or join it to a name: "Via Roma", "Rue de Lyon". */
const STREET_OPENINGS = setOf(`rue via viale corso piazza calle carrer avenida avenue av avda paseo plaza rua
  praca boulevard bd quai chemin route place ul ulica aleja strada jalan jl de du des d di da do del della
  of the von van am im der den dem`);

/** These name a spot in a building or a town, though each is also a village somewhere. */
const SPOTS = setOf(`unit flat suite floor apt building dock gate depot warehouse shop store office home work
  house farm mill park station airport market church school hospital hall hauptbahnhof centre center central downtown town city
  north south east west here there unknown none same test pickup dropoff`);

export function endsStreet({ key }: Word): boolean {
  return STREET_ENDINGS.has(key) || JOINED_STREET_ENDING.test(key);
}

export function opensStreet({ key }: Word): boolean {
  return STREET_OPENINGS.has(key);
}

/** An everyday word of addresses, which alone is poor evidence of a town. */
export function isCommonWord(key: string): boolean {
  return SPOTS.has(key) || STREET_ENDINGS.has(key) || STREET_OPENINGS.has(key);
}

/** "Town of", as Russian and Ukrainian addresses abbreviate it. */
export function meansTown({ key }: Word): boolean {
  return ["г", "город", "м"].includes(key);
}

export function hasDigit({ key }: Word): boolean {
  return /\p{N}/u.test(key);
}

/** Anything with a digit, the letters of a Dutch "1012 AB", or the French "Cedex". */
export function isPostcode(word: Word, previous: Word | undefined): boolean {
  return (
    hasDigit(word) || word.key === "cedex" || (word.key.length === 2 && /^\d{4}$/.test(previous?.key ?? ""))
  );
}

import { endsStreet, hasDigit, isEastAsian, isPostcode, meansTown, opensStreet, type Word } from "./words";

const LONGEST_NAME_WORDS = 7;
/** Towns stand near one end of an address, which bounds the work on a very long one. */
const WORDS_READ_AT_EACH_END = 14;

/** A run of words that may be a town's name. */
export interface Span {
  from: number;
  /** One past its last word. */
  to: number;
  key: string;
  /** It follows a comma, a postcode or the end of a street, rather than starting in mid-phrase. */
  standsAlone: boolean;
}

function standsAlone(words: Word[], from: number): boolean {
  const [first, word, before] = [words[0], words[from], words[from - 1]];
  if (!before || before.part !== word?.part || endsStreet(before) || meansTown(before)) return true;
  if (!isPostcode(before, words[from - 2])) return false;
  // A number that opens the address is a house's, as in "12 Victoria", unless it is as long as a postcode.
  return (
    before !== first ||
    before.key.length >= 5 ||
    (before.key.length === 4 && words.at(-1)?.part === word.part)
  );
}

/** In "Via Roma" and "Rue de Lyon", what follows the opening word is the street's name. */
function continuesStreet(words: Word[], from: number): boolean {
  const before = words[from - 1];
  return !!before && before.part === words[from]?.part && opensStreet(before) && !closesName(words, from - 1);
}

/** "Avenue" and "Place" open a French street's name but close an English one. */
function closesName(words: Word[], at: number): boolean {
  const [word, before] = [words[at], words[at - 1]];
  return !!word && endsStreet(word) && before?.part === word.part && !/^\d+[a-z]?$/.test(before.key);
}

/** Every run of words within one part of the address that could name a town. */
export function spansOf(words: Word[]): Span[] {
  const spans: Span[] = [];
  words.forEach((first, from) => {
    const isMidway = from >= WORDS_READ_AT_EACH_END && from < words.length - WORDS_READ_AT_EACH_END;
    if (isMidway || hasDigit(first) || continuesStreet(words, from)) return;
    let key = "";
    for (const [offset, word] of words.slice(from, from + LONGEST_NAME_WORDS).entries()) {
      if (word.part !== first.part || hasDigit(word)) break;
      key += word.key;
      spans.push({ from, to: from + offset + 1, key, standsAlone: standsAlone(words, from) });
    }
  });
  return spans;
}

/** Nothing but a postcode follows the span in its part of the address. */
export function endsPart(words: Word[], { to }: Span): boolean {
  const last = words[to - 1];
  if (last && isEastAsian(last)) return true;
  return words.every((word, at) => at < to || word.part !== last?.part || isPostcode(word, words[at - 1]));
}

import { metresBetween, type Point } from "@shared/rules/distance";
import { CITY, isBelievable, isLikely, isLocal, pull, type Evidence, type Spelling } from "./belief";
import type { Gazetteer } from "./gazetteer";
import { unpackName } from "./gazetteer-file";
import { endsPart, spansOf, type Span } from "./spans";
import { fitOf, readTail, type Tail } from "./tail";
import { hasDigit, isCommonWord, isPostcode, splitWords, type Word } from "./words";

const SHORTEST_TYPO = 4;
const LONGEST_TYPO = 30;
/** In a shorter word, another first letter makes another word: "Work" is not a slip for "York". */
const SHORTEST_WITH_FIRST_LETTER_TYPO = 6;

/** Other names are many, and by their first letters alone they would crowd out towns' own. */
const SHORTEST_BEGUN_ALIAS = 4;
const NOT_ASCII = /[^ -~’]/;

export interface Match {
  town: number;
  spelling: Spelling;
  /** Where the town's name stands in the text. */
  start: number;
  end: number;
  /** The text names this town and nothing within it. */
  townOnly: boolean;
  isLikely: boolean;
  /** Compared in order; the higher wins. */
  rank: number[];
}

function byRank(a: Match, b: Match): number {
  const at = a.rank.findIndex((value, index) => value !== b.rank[index]);
  return (b.rank[at] ?? 0) - (a.rank[at] ?? 0);
}

/** Finds the town in one typed address. */
export class AddressReader {
  private readonly words: Word[];
  private readonly spans: Span[];
  private readonly tails = new Map<number, Tail>();

  constructor(
    private readonly gazetteer: Gazetteer,
    private readonly text: string,
    private readonly near?: Point,
  ) {
    this.words = splitWords(text);
    this.spans = spansOf(this.words);
  }

  /** The towns that the text names to the letter, best first. */
  exact(): Match[] {
    return this.spans
      .flatMap((span) => this.match(span, "exact", this.gazetteer.townNames.exactly(span.key)))
      .sort(byRank);
  }

  /** The same, but with one typo forgiven when nothing convincing is spelled right. */
  forgiving(): Match[] {
    const exact = this.exact();
    const [isConvincing, isLast, standsAlone] = exact[0]?.rank ?? [];
    if (isConvincing && isLast && standsAlone) return exact;
    const typos = this.spans
      .filter(({ key }) => key.length >= SHORTEST_TYPO && key.length <= LONGEST_TYPO)
      .filter(({ from, to }) => !this.words.slice(from, to).every(({ key }) => isCommonWord(key)))
      .filter((span) => this.tailAfter(span).isComplete && (span.standsAlone || span.to - span.from === 1))
      // "Leeds, France" has the wrong country, not a slip for Leers.
      .filter(({ key }) => !this.namesCity(key))
      .flatMap((span) => {
        const kept = span.key.length < SHORTEST_WITH_FIRST_LETTER_TYPO ? 1 : 0;
        return this.match(span, "typo", this.gazetteer.townNames.oneEditFrom(span.key, kept));
      });
    return [...exact, ...typos].sort(byRank);
  }

  /** The `count` likeliest towns whose names begin with the text's last words. */
  begun(count: number): Match[] {
    return this.spans
      .filter((span) => span.standsAlone && span.to === this.words.length && span.key.length >= 2)
      .flatMap((span) => this.match(span, "begun", this.strongest(span.key, count * 3)))
      .sort(byRank);
  }

  /** Two letters begin some ten thousand names, too many to weigh in full. */
  private strongest(prefix: string, count: number): number[] {
    const takesAliases = prefix.length >= SHORTEST_BEGUN_ALIAS || NOT_ASCII.test(prefix);
    const best: { name: number; strength: number }[] = [];
    for (const name of this.gazetteer.townNames.startingWith(prefix)) {
      const { town, isAlias } = unpackName(name);
      const population = this.gazetteer.population(town);
      if (isAlias && (population < CITY || !takesAliases)) continue;
      const strength = pull({ population, km: this.kmTo(town), isAlias });
      if (strength <= (best[count - 1]?.strength ?? 0)) continue;
      const at = best.findIndex((other) => other.strength < strength);
      best.splice(at < 0 ? best.length : at, 0, { name, strength });
      best.length = Math.min(best.length, count);
    }
    return best.map(({ name }) => name);
  }

  private namesCity(key: string): boolean {
    return this.gazetteer.townNames
      .exactly(key)
      .map(unpackName)
      .some(({ town, isAlias }) => !isAlias && this.gazetteer.population(town) >= CITY);
  }

  private evidenceFor(span: Span, spelling: Spelling): Evidence {
    const { words } = this;
    return {
      spelling,
      letters: span.key.length,
      words: span.to - span.from,
      standsAlone: span.standsAlone,
      endsPart: endsPart(words, span),
      isLast: this.tailAfter(span).isComplete,
      isCommonWord: isCommonWord(span.key),
      followsNumber: words
        .slice(0, span.from)
        .some((word) => word.part === words[span.from]?.part && hasDigit(word)),
    };
  }

  private match(span: Span, spelling: Spelling, names: number[]): Match[] {
    if (names.length === 0) return [];
    const { gazetteer, words } = this;
    const tail = this.tailAfter(span);
    const evidence = this.evidenceFor(span, spelling);
    if (!(evidence.endsPart || tail.startsKnown) || !(evidence.standsAlone || evidence.isLast)) return [];
    const [start, end] = [words[span.from]?.start ?? 0, words[span.to - 1]?.end ?? 0];
    const hasAccents = NOT_ASCII.test(this.text.slice(start, end));
    const townOnly =
      evidence.isLast && words.slice(0, span.from).every((word, at) => isPostcode(word, words[at - 1]));

    const regions = gazetteer.regionNames.exactly(span.key).filter((row) => gazetteer.lineOf(row).length < 3);

    const towns = names.map(unpackName).flatMap(({ town, isAlias }) => {
      const fit = fitOf(gazetteer, town, tail);
      const candidate = {
        population: gazetteer.population(town),
        km: this.kmTo(town),
        isAlias,
        isPlaced: fit !== "unsaid",
        isNamedAfterRegion:
          regions.length > 0 && !gazetteer.regionsOf(town).some((row) => regions.includes(row)),
      };
      if (fit === "elsewhere" || !isBelievable(evidence, candidate)) return [];
      // "Münster" with its umlaut typed is not Munster's own name.
      candidate.isAlias ||= hasAccents && !NOT_ASCII.test(gazetteer.name(town));
      return { town, fit, candidate };
    });
    // First which words are the town's name, then which town of that name.
    const ofWords = [
      towns.some(({ candidate }) => isLikely(candidate)),
      evidence.isLast,
      span.standsAlone,
      spelling !== "typo",
      -span.from,
    ];
    return towns.map(({ town, fit, candidate }) => {
      const isNextDoor = spelling === "exact" && isLocal(candidate) && !gazetteer.isDistrict(town);
      const rank = [...ofWords, span.to, fit === "inside", isNextDoor, pull(candidate)].map(Number);
      return { town, spelling, start, end, townOnly, isLikely: isLikely(candidate), rank };
    });
  }

  private kmTo(town: number): number {
    return this.near ? metresBetween(this.near, this.gazetteer.point(town)) / 1000 : Infinity;
  }

  private tailAfter({ to }: Span): Tail {
    const tail = this.tails.get(to) ?? readTail(this.gazetteer, this.words, to);
    this.tails.set(to, tail);
    return tail;
  }
}

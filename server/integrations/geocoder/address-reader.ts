import { metresBetween, type Point } from "@shared/rules/distance";
import type { Gazetteer } from "./gazetteer";
import { unpackName } from "./gazetteer-file";
import { endsPart, spansOf, type Span } from "./spans";
import { fitOf, readTail, type Tail } from "./tail";
import { isCommonWord, isPostcode, splitWords, type Word } from "./words";

/** A town this near the base city comes before any of its name further off, however large. */
const LOCAL_KM = 50;
const REGIONAL_KM = 500;
const CITY = 100_000;
const TOWN = 10_000;
const SHORTEST_TYPO = 4;
const LONGEST_TYPO = 30;
/** In a shorter word, another first letter makes another word: "Work" is not a slip for "York". */
const SHORTEST_WITH_FIRST_LETTER_TYPO = 6;

type Spelling = "exact" | "typo" | "begun";

export interface Match {
  town: number;
  spelling: Spelling;
  /** Where the town's name stands in the text. */
  start: number;
  end: number;
  /** The text names this town and nothing within it. */
  townOnly: boolean;
  /** A place that this writer could well mean: near them, large, or named with its region. */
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
    const [isLikely, isComplete] = exact[0]?.rank ?? [];
    if (isLikely && isComplete) return exact;
    const typos = this.spans
      .filter(({ key }) => key.length >= SHORTEST_TYPO && key.length <= LONGEST_TYPO && !isCommonWord(key))
      .filter((span) => this.tailAfter(span).isComplete && (span.standsAlone || span.to - span.from === 1))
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
    const best: { name: number; pull: number }[] = [];
    for (const name of this.gazetteer.townNames.startingWith(prefix)) {
      const { town, isAlias } = unpackName(name);
      if (isAlias && this.gazetteer.population(town) < CITY) continue;
      const pull = this.pull(town, this.kmTo(town), isAlias);
      if (pull <= (best[count - 1]?.pull ?? 0)) continue;
      const at = best.findIndex((other) => other.pull < pull);
      best.splice(at < 0 ? best.length : at, 0, { name, pull });
      best.length = Math.min(best.length, count);
    }
    return best.map(({ name }) => name);
  }

  private match(span: Span, spelling: Spelling, names: number[]): Match[] {
    if (names.length === 0) return [];
    const { gazetteer, words } = this;
    const tail = this.tailAfter(span);
    const standsAlone = span.standsAlone;
    if (!endsPart(words, span) && !tail.startsKnown) return [];
    if (!tail.isComplete && !standsAlone) return [];
    const [start, end] = [words[span.from]?.start ?? 0, words[span.to - 1]?.end ?? 0];
    const hasAccents = /[^ -~’]/.test(this.text.slice(start, end));
    const isRegion = gazetteer.regionNames.exactly(span.key).some((row) => gazetteer.lineOf(row).length < 3);
    const townOnly =
      tail.isComplete && words.slice(0, span.from).every((word, at) => isPostcode(word, words[at - 1]));

    return names.flatMap((name) => {
      const { town, isAlias } = unpackName(name);
      const fit = fitOf(gazetteer, town, tail);
      if (fit === "elsewhere") return [];
      const km = this.kmTo(town);
      const population = gazetteer.population(town);
      const isPlaced = fit !== "unsaid";
      const isLocal = km <= LOCAL_KM;
      const isNotable = population >= CITY || (population >= TOWN && km <= REGIONAL_KM);
      const isLikely = isPlaced || isNotable || km <= REGIONAL_KM;

      // The weaker the text's evidence, the better known the town must be.
      if (spelling === "typo" && (isAlias ? population < CITY : !isPlaced && !isLocal && !isNotable))
        return [];
      if (spelling === "exact") {
        if (isCommonWord(span.key) && (!standsAlone || isAlias || !(isPlaced || isLocal))) return [];
        if (!standsAlone && !isPlaced && !isLocal && !isNotable) return [];
        if (!isLikely && (!tail.isComplete || isRegion || (isAlias && population < TOWN))) return [];
        if (!endsPart(words, span) && !isPlaced && !isNotable) return [];
      }

      // "Münster" with its umlaut typed is not Munster.
      const isOwnName = !isAlias && (!hasAccents || /[^ -~]/.test(gazetteer.name(town)));
      const rank = [
        isLikely,
        tail.isComplete,
        standsAlone,
        spelling !== "typo",
        -span.from,
        fit === "inside",
        span.to,
        spelling === "exact" && isLocal && isOwnName && !gazetteer.isDistrict(town),
        this.pull(town, km, !isOwnName),
      ].map(Number);
      return { town, spelling, start, end, townOnly, isLikely, rank };
    });
  }

  /** Size over distance squared, as trade between towns goes. */
  private pull(town: number, km: number, isAlias: boolean): number {
    const population = this.gazetteer.population(town) + 100;
    const weight = !isAlias ? 1 : population >= CITY ? 0.3 : 0.03;
    return (weight * population) / (this.near ? (km + 20) ** 2 : 1);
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

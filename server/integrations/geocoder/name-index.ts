/** Sorted keys joined into one string, with where each starts and what it stands for. A key may repeat. */
export interface NameTable {
  keys: string;
  starts: Int32Array;
  values: Int32Array;
}

type Range = [from: number, to: number];

const AFTER_EVERY_LETTER = "\uffff";

/** Binary searches over a table that stays as flat as it was on disk, so loading it parses nothing. */
export class NameIndex {
  constructor(private readonly table: NameTable) {}

  exactly(key: string, range: Range = [0, this.table.values.length]): number[] {
    const values: number[] = [];
    for (let row = this.firstFrom(key, range); row < range[1] && this.keyAt(row) === key; row++) {
      values.push(this.table.values[row] ?? 0);
    }
    return values;
  }

  startingWith(prefix: string): Int32Array {
    return this.table.values.subarray(...this.rangeOf(prefix, [0, this.table.values.length]));
  }

  /** Keys that differ by one letter added, dropped, changed or swapped, after the first `kept` letters. */
  oneEditFrom(key: string, kept: number): number[] {
    const found: number[] = [];
    let range: Range = [0, this.table.values.length];
    for (let at = kept; at <= key.length; at++) {
      const head = key.slice(0, at);
      const tail = key.slice(at);
      range = this.rangeOf(head, range);
      const edits = [tail.slice(1), tail.charAt(1) + tail.charAt(0) + tail.slice(2)];
      for (const edit of edits) if (edit !== tail) found.push(...this.exactly(head + edit, range));
      for (const [letter, branch] of this.lettersAfter(head, range)) {
        found.push(...this.exactly(head + letter + tail, branch));
        if (tail && letter !== tail[0]) found.push(...this.exactly(head + letter + tail.slice(1), branch));
      }
    }
    return found;
  }

  /** The letters that really follow `head`, which makes the search the same for every alphabet. */
  private *lettersAfter(head: string, [from, to]: Range): Generator<[string, Range]> {
    let row = this.firstFrom(`${head}\0`, [from, to]);
    while (row < to) {
      const letter = this.keyAt(row).charAt(head.length);
      const next = this.firstFrom(head + letter + AFTER_EVERY_LETTER, [row, to]);
      // No letter of Chinese or Japanese is a slip of the finger, and there are thousands.
      if (letter >= "\u2e80") return;
      yield [letter, [row, next]];
      row = next;
    }
  }

  private rangeOf(prefix: string, range: Range): Range {
    return [this.firstFrom(prefix, range), this.firstFrom(prefix + AFTER_EVERY_LETTER, range)];
  }

  private firstFrom(key: string, [low, high]: Range): number {
    while (low < high) {
      const middle = (low + high) >>> 1;
      if (this.isBefore(middle, key)) low = middle + 1;
      else high = middle;
    }
    return low;
  }

  /** `keyAt(row) < key`, without making the string: this is the geocoder's innermost loop. */
  private isBefore(row: number, key: string): boolean {
    const { keys, starts } = this.table;
    const start = starts[row] ?? 0;
    const length = (starts[row + 1] ?? 0) - start;
    for (let at = 0; at < length && at < key.length; at++) {
      const difference = keys.charCodeAt(start + at) - key.charCodeAt(at);
      if (difference !== 0) return difference < 0;
    }
    return length < key.length;
  }

  private keyAt(row: number): string {
    return this.table.keys.slice(this.table.starts[row], this.table.starts[row + 1]);
  }
}

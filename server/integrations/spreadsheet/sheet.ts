import { stripVTControlCharacters } from "node:util";
import type { CodePage } from "@shared/rules/code-pages";
import { CELL_LENGTH, IMPORT_COLUMNS } from "@shared/rules/import";
import { LIMITS } from "@shared/rules/limits";

export interface Upload {
  bytes: Uint8Array;
  /** What a text file is taken to be in, unless it is Unicode. */
  codePage: CodePage;
}

/** A workbook's numbers stay numbers, since no decimal mark applies to them. Its dates become ISO text. */
export type Cell = string | number;

export interface SheetRow {
  /** As a spreadsheet program numbers it. */
  line: number;
  cells: Cell[];
}

/** The rows that hold anything. */
export interface Sheet {
  name: string;
  rows: SheetRow[];
  /** It went on past the rows given. */
  isCut: boolean;
  /** What its text was read as, if that was not Unicode. */
  codePage?: CodePage;
}

/** Why a file cannot be read, in words for the Vendor. */
export class UnreadableFile extends Error {
  constructor(
    readonly kind: "invalid" | "too_large",
    message: string,
  ) {
    super(message);
  }
}

/** Titles, headings and totals stand around the rows that count. */
export const MOST_ROWS = LIMITS.batchRows + 100;

/** Exports wrap text as ="…", or put an apostrophe first, to keep a spreadsheet from calculating it. */
const GUARDED = /^="(.*)"$|^'([=+\-@\d].*)$/s;
const INVISIBLE = /[\0-\x08\x0b\x0c\x0e-\x1f\x7f\u200b\u202a-\u202e\u2066-\u2069\ufeff]/g;

/** Lines drawn in text, and the fence around rows copied from a chat. */
const RULING = /^([-=_*~]+|```\w*)$/;

function cleanText(text: string): string {
  return stripVTControlCharacters(text.slice(0, CELL_LENGTH))
    .replace(INVISIBLE, "")
    .replace(/\r\n?/g, "\n")
    .replace(/[^\S\n]+/g, " ")
    .trim()
    .replace(GUARDED, "$1$2")
    .normalize("NFC")
    .slice(0, CELL_LENGTH);
}

/** The row with its text tidied, or null if it holds nothing. */
export function sheetRow(line: number, raw: Cell[]): SheetRow | null {
  const cells = raw
    .slice(0, IMPORT_COLUMNS)
    .map((cell) => (cell && typeof cell === "string" ? cleanText(cell) : cell));
  return cells.some((cell) => cell !== "" && !RULING.test(String(cell))) ? { line, cells } : null;
}

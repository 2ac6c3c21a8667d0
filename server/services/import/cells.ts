import { readAmount } from "@shared/rules/money";
import { readNumber, type DecimalMark } from "@shared/rules/numbers";
import { readPhone } from "@shared/rules/phone";
import type { Reading } from "@shared/rules/problems";
import type { Size } from "@shared/rules/request";
import { foldText } from "@shared/rules/text";
import type { Cell } from "../../integrations/spreadsheet/sheet";

const QUOTED_LENGTH = 40;
/** No number, phone or date is longer, and reading a longer text as one is slow. */
export const LONGEST_VALUE = 80;

export function quoted(cell: Cell): string {
  const text = String(cell);
  return `“${text.length > QUOTED_LENGTH ? `${text.slice(0, QUOTED_LENGTH)}…` : text}”`;
}

/** What people put in a cell to say that it is empty. */
export function isNothing(cell: Cell): boolean {
  return /^([-–—]+|n\/?a|none|null|nil)$/i.test(String(cell));
}

const EXPONENT = /^[+-]?(\d)(?:[.,](\d+))?e([+-]?\d+)$/i;

/** A cell that is a number whatever the decimal mark: a workbook's own, or one in exponent form. */
function plainNumber(cell: Cell): number | undefined {
  if (typeof cell === "number") return cell;
  return EXPONENT.test(cell) ? Number(cell.replace(",", ".")) : undefined;
}

/** The decimal mark that a file's numbers show, if they agree on one. "1,250" shows nothing. */
export function findDecimalMark(cells: Cell[]): DecimalMark | undefined {
  const marks = new Set(
    cells.flatMap((cell) => (typeof cell === "string" && /\d([.,])(\d\d?|\d{4,})\D*$/.exec(cell)?.[1]) || []),
  );
  return marks.size === 1 ? (marks.has(",") ? "," : ".") : undefined;
}

const SIZE_WORDS: Record<Size, RegExp> = {
  S: /^(s|sm|small|klein|petit|pequeno|piccolo)$/,
  M: /^(m|med|medium|mittel|moyen|mediano|medio)$/,
  L: /^(l|lg|large|big|gross|groß|grand|grande|groot)$/,
  XL: /^(xl|xlarge|extralarge|verylarge)$/,
};

export function readSize(cell: Cell): Reading<Size> {
  const word = foldText(String(cell)).replace(/[\s._-]/g, "");
  const size = (Object.keys(SIZE_WORDS) as Size[]).find((size) => SIZE_WORDS[size].test(word));
  return size ? { value: size } : { problem: `${quoted(cell)} is not a size. Write S, M, L or XL.` };
}

const KILOGRAMS: [RegExp, number][] = [
  [/^(kgs?|kilos?|kilograms?)$/, 1],
  [/^(g|grams?)$/, 0.001],
  [/^(lbs?|pounds?)$/, 0.45359237],
  [/^(oz|ounces?)$/, 0.028349523125],
  [/^(t|tonnes?)$/, 1000],
];

export function readWeight(cell: Cell, mark: DecimalMark, columnUnit = "kg"): Reading<number> {
  const [, figures = "", ownUnit] = /^(.*?) ?(?:([a-z]+)\.?)?$/s.exec(foldText(String(cell))) ?? [];
  const factor = KILOGRAMS.find(([unit]) => unit.test(ownUnit ?? columnUnit.toLowerCase()))?.[1];
  const value = plainNumber(cell) ?? readNumber(figures, mark, 3).value;
  return factor && value !== undefined
    ? { value: Number((value * factor).toFixed(3)) }
    : { problem: `${quoted(cell)} is not a weight. Write it in kilograms, like 4${mark}5.` };
}

/** `stated` is the currency that the row or the column's heading gives, which must be the Vendor's own. */
export function readBudget(cell: Cell, mark: DecimalMark, currency: string, stated?: Cell): Reading<number> {
  if (stated && readAmount(`1 ${stated}`, currency, mark).problem) {
    return { problem: `This budget is in ${quoted(stated)}, but your requests are priced in ${currency}.` };
  }
  const value = plainNumber(cell);
  return value === undefined ? readAmount(String(cell), currency, mark) : { value };
}

/** A column formatted as money shows -1.5 as (1.5) or 1.5-. */
const ACCOUNTANTS_MINUS = /^\(([\d.]+)\)$|^([\d.]+)-$/;

export function readDegrees(cell: Cell): Reading<number> {
  const text = String(cell)
    .normalize("NFKC")
    .replace(/[−–]/, "-")
    .replace(",", ".")
    .replace(ACCOUNTANTS_MINUS, "-$1$2");
  const [, sign, figures, hemisphere = ""] = /^([+-]?)(\d+(?:\.\d+)?)°? ?([NSEW])?$/i.exec(text) ?? [];
  const value = plainNumber(cell) ?? (sign === "-" || /[SW]/i.test(hemisphere) ? -1 : 1) * Number(figures);
  return Number.isFinite(value) ? { value } : { problem: `${quoted(cell)} is not in degrees, like -1.5403.` };
}

export function readPhoneCell(cell: Cell, country: string): Reading<string> {
  const [, first, rest = "", exponent] = EXPONENT.exec(String(cell)) ?? [];
  if (first && rest.length < Number(exponent)) {
    return {
      problem: `The spreadsheet shortened this number to ${quoted(cell)}. Format the column as text and type it again.`,
    };
  }
  return readPhone(String(plainNumber(cell) ?? cell).replace(/^(\+?\d+)[.,]0$/, "$1"), country);
}

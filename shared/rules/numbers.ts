import type { Reading } from "./problems";

export type DecimalMark = "." | ",";

/** Arabic, Persian and full-width digits and marks become ASCII. */
export function toAsciiDigits(typed: string): string {
  return typed
    .normalize("NFKC")
    .replace(/[\u0660-\u0669\u06f0-\u06f9]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/\u066b/g, ".")
    .replace(/[\u066c'’]/g, " ");
}

const UNGROUPED = /^(\d*)(?:[.,](\d*))?$/;
/** Thousands, or Indian lakhs, with one separator throughout and another before the decimals. */
const GROUPED = /^([1-9]\d{0,2}([., ])(?:\d{2,3}\2)*\d{3})(?:(?!\2)[.,](\d*))?$/;

/**
 * Reads "12,50", "1,250.00" or "1 250". Only "1,250" and "1.250" can be read two ways: they are
 * thousands, unless the mark is the writer's own decimal mark.
 */
export function readNumber(typed: string, decimalMark: DecimalMark, maxDecimals: number): Reading<number> {
  const digits = toAsciiDigits(typed).trim();
  const plain = /\d/.test(digits) ? UNGROUPED.exec(digits) : null;
  const grouped = GROUPED.exec(digits);
  const asDecimal = plain && Number(`${plain[1] || 0}.${plain[2] || 0}`);
  const asGrouped = grouped && Number(`${grouped[1]?.replace(/\D/g, "")}.${grouped[3] || 0}`);

  if (asDecimal !== null && asGrouped !== null && digits.includes(decimalMark) && maxDecimals > 0) {
    return maxDecimals >= 3
      ? { value: asDecimal }
      : {
          problem: `“${digits}” could mean ${asGrouped} or ${asDecimal}. Write it without a thousands mark.`,
        };
  }
  const value = asGrouped ?? asDecimal;
  return value === null ? { problem: `Enter a number above 0, like 12${decimalMark}5.` } : { value };
}

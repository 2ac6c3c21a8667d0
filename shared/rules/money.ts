import { z } from "zod";
import { LIMITS } from "./limits";
import { readNumber, type DecimalMark } from "./numbers";
import type { Reading } from "./problems";

// ISO 4217's minor units. Intl's differ by platform, and both sides must agree.
const NO_DECIMALS = "BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX UYI VND VUV XAF XOF XPF".split(" ");
const THREE_DECIMALS = "BHD IQD JOD KWD LYD OMR TND".split(" ");
const FOUR_DECIMALS = ["CLF", "UYW"];

export function currencyDecimals(currency: string): number {
  if (NO_DECIMALS.includes(currency)) return 0;
  if (THREE_DECIMALS.includes(currency)) return 3;
  return FOUR_DECIMALS.includes(currency) ? 4 : 2;
}

export const amount = z
  .number({ error: "Enter an amount." })
  .positive("The amount must be more than 0.")
  .max(LIMITS.maxAmount, "The amount can be at most 10,000,000.");

export function decimalsProblem(value: number, currency: string): string | undefined {
  const decimals = currencyDecimals(currency);
  if (Number(value.toFixed(decimals)) === value) return undefined;
  return decimals === 0
    ? `${currency} has no decimals. Enter a whole amount.`
    : `${currency} amounts have at most ${decimals} decimals.`;
}

const symbols = new Map<string, string>();

export function currencySymbol(currency: string): string {
  const symbol =
    symbols.get(currency) ??
    new Intl.NumberFormat("en", { style: "currency", currency, currencyDisplay: "narrowSymbol" })
      .format(0)
      .replace(/[\d.\s]/g, "");
  symbols.set(currency, symbol);
  return symbol;
}

const SIGN = /[^\d\s.,'’\u0660-\u066c\u06f0-\u06f9-]+\.?(?!\d)|[^\d\s.,'’\u0660-\u066c\u06f0-\u06f9-]+/;

/** Reads an amount as people type it: "12,50", "£1,250", "25 GBP". Another currency's sign is refused. */
export function readAmount(typed: string, currency: string, decimalMark: DecimalMark): Reading<number> {
  const cleaned = typed.normalize("NFKC").replace(/[.,][-–]\s*$/, "");
  const sign = SIGN.exec(cleaned);
  if (!sign) return readNumber(cleaned, decimalMark, currencyDecimals(currency));

  const written = sign[0].replace(".", "").toUpperCase();
  const symbol = currencySymbol(currency).toUpperCase();
  const ownSigns = [currency, symbol, currency.slice(0, 1) + symbol, currency.slice(0, 2) + symbol];
  const sides = [cleaned.slice(0, sign.index), cleaned.slice(sign.index + sign[0].length)];
  if (!ownSigns.includes(written) || sides.every((side) => side.trim())) {
    return { problem: `Enter the amount in ${currency}, in figures only.` };
  }
  return readNumber(sides.join(""), decimalMark, currencyDecimals(currency));
}

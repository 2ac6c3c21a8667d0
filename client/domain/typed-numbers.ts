import { currencyDecimals, readAmount } from "@shared/rules/money";
import type { Reading } from "@shared/rules/problems";
import { DECIMAL_MARK } from "./format";

/** The amount that a MoneyField's text means. */
export function readMoney(typed: string, currency: string): Reading<number> {
  return typed.trim() ? readAmount(typed, currency, DECIMAL_MARK) : { problem: "Enter an amount." };
}

/** An amount as a MoneyField's text: "25" or "12.50". */
export function moneyText(amount: number | null | undefined, currency: string): string {
  if (!amount) return "";
  return amount.toFixed(Number.isInteger(amount) ? 0 : currencyDecimals(currency)).replace(".", DECIMAL_MARK);
}

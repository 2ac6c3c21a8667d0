import type { CodeState } from "@shared/contract/views";
import { LIMITS } from "@shared/rules/limits";
import { toAsciiDigits } from "@shared/rules/numbers";
import { SECOND } from "@shared/rules/time";

/** The state may have been fetched during a lock that has since run out, which starts the count again. */
export function triesLeft(
  { attempts_left, locked_until }: Pick<CodeState, "attempts_left" | "locked_until">,
  now: number,
): number {
  if (!locked_until) return attempts_left;
  return Date.parse(locked_until) > now ? 0 : LIMITS.codeTries;
}

/** What is left of a lock: "9:05". */
export function countdown(milliseconds: number): string {
  const seconds = Math.ceil(Math.min(LIMITS.codeLock, Math.max(0, milliseconds)) / SECOND);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, "0")}`;
}

/** So that it is read out as "0 4 8 2", not "four hundred and eighty-two". It stays on one line. */
export function spelled(code: string): string {
  return [...code].join("\u00a0");
}

export const CODE_LENGTH = 4;

/**
 * The digits that a code field holds after a change from `before`. A pasted message gives up its code,
 * but anything that leaves doubt is ignored: four wrong digits would spend a try.
 */
export function digitsIn(text: string, before: string): string {
  const ascii = toAsciiDigits(text);
  const added = ascii.startsWith(before) ? ascii.slice(before.length) : ascii;
  const codes = added.replace(/https?:\S+/g, "").match(/\b\d{4}\b/g) ?? [];
  if (codes.length === 1) return codes[0];
  const digits = ascii.replace(/[\s-]/g, "");
  return /^\d{0,4}$/.test(digits) ? digits : before;
}

import type { CodeState } from "@shared/contract/views";
import { LIMITS } from "@shared/rules/limits";
import { SECOND } from "@shared/rules/time";

export interface Tries {
  left: number;
  /** Milliseconds; 0 when no lock is running. */
  lockedFor: number;
}

/** A code's state at `now`. It may have been fetched during a lock that has since run out. */
export function triesAt(
  { attempts_left, locked_until }: Pick<CodeState, "attempts_left" | "locked_until">,
  now: number,
): Tries {
  if (!locked_until) return { left: attempts_left, lockedFor: 0 };
  const lockedFor = Math.min(LIMITS.codeLock, Math.max(0, Date.parse(locked_until) - now));
  return { left: lockedFor > 0 ? 0 : LIMITS.codeTries, lockedFor };
}

/** "9:05" */
export function countdown(milliseconds: number): string {
  const seconds = Math.ceil(milliseconds / SECOND);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, "0")}`;
}

/** So that a screen reader says "0 4 8 2", not "four hundred and eighty-two". */
export function spelled(code: string): string {
  return [...code].join(" ");
}

import { SECOND } from "@shared/rules/time";

/** The wait before retry number `attempt` (from 0). Scattered, so that phones do not all return at once. */
export function backoff(attempt: number, longest = 15 * SECOND): number {
  return Math.min(longest, SECOND * 2 ** attempt) * (0.5 + Math.random() / 2);
}

import { LIMITS } from "./limits";
import { HOUR, MINUTE } from "./time";

/** How long the Vendor may dwell on a form or a preview before "Soon" is too soon for the server. */
export const SLACK = 15 * MINUTE;
/** The pickup, when only its day is given. */
export const MORNING = "09:00";
const METRES_AN_HOUR = 50_000;

export function soon(now: number): number {
  return Math.ceil((now + LIMITS.pickupLead + SLACK) / (5 * MINUTE)) * 5 * MINUTE;
}

/** From the pickup to the deadline: two hours, and longer for a long way. */
export function usualWindow(metres: number | null): number {
  return (2 + Math.floor((metres ?? 0) / METRES_AN_HOUR)) * HOUR;
}

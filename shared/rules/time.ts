import { z } from "zod";

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** Times travel as UTC ISO strings with milliseconds, which also compare correctly as text. */
export function iso(epochMs: number): string {
  return new Date(epochMs).toISOString();
}

const EARLIEST = Date.UTC(2000, 0);
const LATEST = Date.UTC(2200, 0);

export function isPlausibleTime(epochMs: number): boolean {
  return epochMs >= EARLIEST && epochMs < LATEST;
}

export const instant = z.iso
  .datetime({
    offset: true,
    abort: true,
    error: ({ input }) =>
      input
        ? "Give the time in ISO 8601 with its zone, like 2031-03-17T14:00:00Z."
        : "Choose a date and time.",
  })
  .refine((value) => isPlausibleTime(Date.parse(value)), {
    error: "The year must be from 2000 to 2199.",
    abort: true,
  })
  .transform((value) => iso(Date.parse(value)));

import { z } from "zod";
import { ROLES, type Role } from "./lifecycle";
import { LIMITS } from "./limits";
import type { Problems } from "./problems";
import { e164, text } from "./text";
import { intlZone } from "./wall-time";

export const VEHICLES = ["bike", "car", "van", "truck"] as const;
export type Vehicle = (typeof VEHICLES)[number];

export const email = z
  .string({ error: "Enter your e-mail address." })
  .trim()
  .toLowerCase()
  .max(254, { error: "Use at most 254 characters.", abort: true })
  .regex(/^[^\s@\0\ud800-\udfff]+@[^\s@.\0\ud800-\udfff]+(\.[^\s@.\0\ud800-\udfff]+)+$/u, {
    error: "Enter an e-mail address like name@example.com.",
  });

/** bcrypt ignores whatever follows its 72nd byte. */
const PASSWORD_BYTES = 72;

const passwordOf = (shortest: number, error: string): z.ZodString =>
  z
    .string({ error })
    .min(shortest, error)
    .refine((value) => new TextEncoder().encode(value).length <= PASSWORD_BYTES, {
      error: `A password can be at most ${PASSWORD_BYTES} bytes long: fewer characters outside English.`,
    });

export const password = passwordOf(1, "Enter your password.");
export const newPassword = passwordOf(8, "Use at least 8 characters.");

/** Region names only: PostgreSQL and Intl read an offset such as "+02:00" with opposite signs. */
function isTimeZone(name: string): boolean {
  try {
    return (
      /^(UTC|[A-Z]\w+\/[\w/+-]+)$/.test(name) &&
      Boolean(new Intl.DateTimeFormat("en", { timeZone: intlZone(name) }))
    );
  } catch {
    return false;
  }
}

const REGIONS = "Europe America Asia Africa Australia Pacific Atlantic Indian".split(" ");

/** Takes a zone's name in any case, or just its city: "new york". */
function zoneNamed(typed: string): string {
  if (isTimeZone(typed) && /[a-z]/.test(typed)) return typed;
  const name = typed
    .toLowerCase()
    .replaceAll(" ", "_")
    .replace(/(^|[/_])[a-z]/g, (start) => start.toUpperCase());
  return (
    [name, typed.toUpperCase(), ...REGIONS.map((region) => `${region}/${name}`)].find(isTimeZone) ?? typed
  );
}

export const profileFields = z.object({
  role: z.enum(ROLES, { error: "Choose Vendor or Operator." }),
  display_name: text(LIMITS.nameLength, "Enter your name."),
  business_name: text(LIMITS.nameLength, "Enter your business or fleet name."),
  phone: e164,
  base_city: text(LIMITS.nameLength, "Enter your base city."),
  vehicle_type: z.enum(VEHICLES, { error: "Choose bike, car, van or truck." }).nullish(),
  time_zone: z
    .string()
    .trim()
    .overwrite(zoneNamed)
    .refine(isTimeZone, "Enter a time zone like Europe/London.")
    .optional(),
  currency: z
    .string()
    .trim()
    .toUpperCase()
    .regex(/^[A-Z]{3}$/, "Enter a three-letter currency code, like GBP.")
    .optional(),
});

export function profileProblems(profile: { role?: Role; vehicle_type?: Vehicle | null }): Problems {
  return profile.role === "operator" && !profile.vehicle_type ? { vehicle_type: "Choose your vehicle." } : {};
}

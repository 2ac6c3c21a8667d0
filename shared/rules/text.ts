import { z } from "zod";

/** NUL and lone surrogates, which PostgreSQL cannot store. */
const UNSTORABLE = /[\0\ud800-\udfff]/u;

function boundedText(max: number, missing: string): z.ZodString {
  return z
    .string({ error: missing })
    .trim()
    .refine((value) => value.length <= max || (value.length <= 2 * max && [...value].length <= max), {
      error: `Use at most ${max} characters.`,
    })
    .refine((value) => !UNSTORABLE.test(value), { error: "Remove the characters that cannot be shown." });
}

/** Trimmed text of 1 to `max` code points. */
export function text(max: number, missing: string): z.ZodString {
  return boundedText(max, missing).min(1, missing);
}

/** The same, where leaving it out or blank means null. */
export function optionalText(
  max: number,
): z.ZodPipe<
  z.ZodOptional<z.ZodNullable<z.ZodString>>,
  z.ZodTransform<string | null, string | null | undefined>
> {
  return boundedText(max, "This must be text.")
    .nullish()
    .transform((value) => value || null);
}

/** Text as searches compare it: no case and no accents. */
export function foldText(value: string): string {
  return value
    .normalize("NFKD")
    .replace(/[\u0300-\u036f]/g, "")
    .toLowerCase();
}

export const e164 = z
  .string({ error: "Enter a phone number." })
  .trim()
  .regex(/^\+[1-9]\d{6,14}$/, "Enter a full phone number with its country code, like +44 1632 960001.");

import type { z } from "zod";

/** A message for each field that is wrong. Nested fields are joined by dots: `requests.2.budget`. */
export type Problems = Record<string, string>;

export function problemsOf(error: z.ZodError): Problems {
  const problems: Problems = {};
  for (const issue of error.issues) problems[issue.path.join(".") || "body"] ??= issue.message;
  return problems;
}

export function hasProblems(problems: Problems): boolean {
  return Object.keys(problems).length > 0;
}

/** What typed text meant, or why it could not be read. */
export type Reading<T> = { value: T; problem?: undefined } | { value?: undefined; problem: string };

export type Checked<T> = { value: T; problems: null } | { value: null; problems: Problems };

/**
 * Runs a schema, then the rules between its fields. Those still run on the sound fields when others
 * are wrong, so a half-filled form or an imported row hears of every fault at once.
 */
export function check<Schema extends z.ZodObject>(
  schema: Schema,
  input: Record<string, unknown>,
  between: (fields: Partial<z.output<Schema>>) => Problems,
): Checked<z.output<Schema>> {
  const parsed = schema.safeParse(input);
  if (parsed.success) {
    const problems = between(parsed.data);
    return hasProblems(problems) ? { value: null, problems } : { value: parsed.data, problems: null };
  }
  const fields: Record<string, z.ZodType> = schema.shape;
  const sound = Object.entries(fields).map(([name, field]) => [name, field.safeParse(input[name]).data]);
  return { value: null, problems: { ...between(Object.fromEntries(sound)), ...problemsOf(parsed.error) } };
}

/** A fault that whoever runs the server can put right. Its message is shown to them as one line. */
export class HostError extends Error {}

/** The innermost reason: Drizzle wraps the driver's error, and Node joins one for each address it tried. */
export function reasonOf(error: unknown): string {
  if (error instanceof AggregateError) return reasonOf(error.errors[0]);
  if (!(error instanceof Error)) return String(error);
  return error.cause ? reasonOf(error.cause) : error.message;
}

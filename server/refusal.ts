import type { ErrorBody, ErrorCode } from "@shared/contract/errors";
import { hasProblems, type Problems } from "@shared/rules/problems";

/** A "no" with words fit to show a person. Anything else that is thrown is a fault or an outage. */
export class Refusal extends Error {
  readonly body: ErrorBody;

  constructor(code: ErrorCode, message: string, details?: Omit<ErrorBody, "code" | "message">) {
    super(message);
    this.body = { code, message, ...details };
  }
}

export function invalid(fields: Problems): Refusal {
  const [first = "", ...others] = Object.values(fields);
  return new Refusal(
    "invalid",
    others.length ? `${others.length + 1} fields need correcting. ${first}` : first,
    { fields },
  );
}

export function requireValid(problems: Problems): void {
  if (hasProblems(problems)) throw invalid(problems);
}

/** Also the answer for what is someone else's, so that the two cannot be told apart. */
export function notFound(thing = "request"): Refusal {
  return new Refusal("not_found", `That ${thing} was not found.`);
}

export function unauthenticated(): Refusal {
  return new Refusal("unauthenticated", "Sign in to continue.");
}

export class RateLimited extends Refusal {
  constructor(readonly retryAfterSeconds: number) {
    const wait =
      retryAfterSeconds > 90
        ? `${Math.ceil(retryAfterSeconds / 60)} minutes`
        : `${retryAfterSeconds} seconds`;
    super("rate_limited", `Too many tries. Wait ${wait} and try again.`);
  }
}

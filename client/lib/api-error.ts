import { ErrorBody, type ErrorCode } from "@shared/contract/errors";
import type { Problems } from "@shared/rules/problems";

const NO_ANSWER = "The server cannot be reached. Check your connection and try again.";
const STRANGE_ANSWER = "The server had a problem. Try again in a moment.";

/** Any failed call. Its message is fit to show. */
export class ApiError extends Error {
  /** 0 when nothing answered. */
  readonly status: number;
  readonly code: ErrorCode | "unreachable";
  readonly fields: Problems;
  readonly details: Omit<ErrorBody, "code" | "message" | "fields">;

  constructor(
    status: number,
    body?: unknown,
    /** How many milliseconds the server asked us to wait. */
    readonly retryAfter = 0,
  ) {
    const fallback =
      status === 0
        ? { code: "unreachable" as const, message: NO_ANSWER }
        : { code: "internal" as const, message: STRANGE_ANSWER };
    const { code, message, fields = {}, ...details } = { ...fallback, ...ErrorBody.safeParse(body).data };
    super(message);
    this.status = status;
    this.code = code;
    this.fields = fields;
    this.details = details;
  }

  /** The server has not decided, so the same call may yet succeed. */
  get retryable(): boolean {
    return (
      this.code === "unreachable" || this.code === "internal" || this.status === 429 || this.status >= 500
    );
  }
}

/** What the server no longer shows us must not live on in the cache. */
export function isGone(error: unknown): boolean {
  return error instanceof ApiError && error.code === "not_found";
}

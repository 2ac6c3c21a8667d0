import { z } from "zod";
import { id, time } from "./common";

export const ERROR_STATUS = {
  malformed: 400,
  unauthenticated: 401,
  forbidden: 403,
  not_found: 404,
  address_not_found: 404,
  email_taken: 409,
  profile_exists: 409,
  request_not_open: 409,
  request_has_bids: 409,
  request_changed: 409,
  bid_exists: 409,
  bid_unavailable: 409,
  bid_changed: 409,
  at_capacity: 409,
  illegal_move: 409,
  code_locked: 409,
  already_rated: 409,
  rating_closed: 409,
  has_active_jobs: 409,
  too_large: 413,
  invalid: 422,
  wrong_code: 422,
  idempotency_key_reused: 422,
  rate_limited: 429,
  internal: 500,
  unavailable: 503,
} as const;
export type ErrorCode = keyof typeof ERROR_STATUS;

/** Every failure answers `{ error: ErrorBody }`. */
export const ErrorBody = z.object({
  code: z.enum(Object.keys(ERROR_STATUS) as ErrorCode[]),
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional(),
  bid_id: id.optional(),
  /** On `wrong_code`; and 0 on the `code_locked` that answers the fifth wrong entry, but on no later one. */
  attempts_left: z.int().optional(),
  locked_until: time.optional(),
});
export type ErrorBody = z.output<typeof ErrorBody>;

import { DrizzleQueryError } from "drizzle-orm";
import pg from "pg";

/** Drizzle's wrapper quotes the query's parameters, so only what it wraps is fit to log. */
export function rootCause(error: unknown): unknown {
  return error instanceof DrizzleQueryError ? error.cause : error;
}

/** SQLSTATE classes: connection, a read-only standby, disk or memory, shutdown, and I/O. */
const OUTAGE_STATE = /^(08|25006|53|57|58)/;
const OUTAGE_MESSAGE = /connection terminated|not queryable|timeout exceeded when trying to connect/i;

/** The database could not be used, as opposed to our having asked it something wrong. */
export function isOutage(error: unknown): boolean {
  const cause = rootCause(error);
  // The embedded engine gives such a code too, when its thread cannot start.
  if (OUTAGE_STATE.test(Object(cause).code ?? "")) return true;
  if (cause instanceof pg.DatabaseError) return false;
  return (
    cause instanceof Error &&
    ("syscall" in cause || cause instanceof AggregateError || OUTAGE_MESSAGE.test(cause.message))
  );
}

/** The statement was not run, because an earlier one of its transaction had failed. */
export function isAfterAbort(error: unknown): boolean {
  return Object(rootCause(error)).code === "25P02";
}

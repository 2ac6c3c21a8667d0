import { promisify } from "node:util";
import express, { type Request, type Response } from "express";
import multer from "multer";
import { z } from "zod";
import { routes } from "@shared/contract";
import type { Route } from "@shared/contract/route";
import { LIMITS } from "@shared/rules/limits";
import { problemsOf } from "@shared/rules/problems";
import { photoPath } from "@shared/rules/request";
import { isPlausibleTime } from "@shared/rules/time";
import { invalid, notFound, Refusal } from "../../refusal";

const BODY_BYTES = 256 * 1024;
const BATCH_BYTES = 8 * 1024 * 1024;
const MAX_DEPTH = 8;
const MAX_KEY_LENGTH = 200;

/** A path's id in the wrong form names nothing. Ids are compared as text, so their case is settled here. */
const PARAMS: Record<string, z.ZodType<string>> = { id: z.guid().toLowerCase(), path: photoPath };

export function parse<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  const result = schema.safeParse(input);
  if (!result.success) throw invalid(problemsOf(result.error));
  return result.data;
}

export function readParams(request: Request): Record<string, string> {
  const params: Record<string, string> = {};
  for (const [name, value] of Object.entries(request.params)) {
    const parsed = (PARAMS[name] ?? z.string()).safeParse(value);
    if (!parsed.success) throw notFound(name === "path" ? "photo" : "item");
    params[name] = parsed.data;
  }
  return params;
}

/** Runs before the schema, which would otherwise describe each fault of a million-item list. */
function requireModest(value: unknown, depth: number): void {
  if (typeof value !== "object" || value === null) return;
  if (depth > MAX_DEPTH)
    throw new Refusal("malformed", `The body is nested more than ${MAX_DEPTH} levels deep.`);
  const members = Array.isArray(value) ? value : Object.values(value);
  if (members.length > LIMITS.batchRows)
    throw new Refusal("too_large", `Send at most ${LIMITS.batchRows} items at once.`);
  for (const member of members) requireModest(member, depth + 1);
}

function unreadable(error: unknown, route: Route, limit: number): Refusal {
  const tooLarge =
    error instanceof multer.MulterError ? error.code === "LIMIT_FILE_SIZE" : Object(error).status === 413;
  const size = limit >= 2 ** 20 ? `${limit / 2 ** 20} MB` : `${limit / 1024} kB`;
  if (tooLarge)
    return new Refusal("too_large", `${route.upload ? "The file" : "The body"} can be at most ${size}.`);
  return new Refusal(
    "malformed",
    route.upload ? "Send one multipart file named “file”." : "The body is not a JSON object.",
  );
}

/** Reads the JSON or the upload of a call that has been let in. */
export function bodyReader(route: Route): (request: Request, response: Response) => Promise<unknown> {
  const limit = route.upload ?? (route === routes.postBatch ? BATCH_BYTES : BODY_BYTES);
  const read = promisify(
    route.upload
      ? multer({ limits: { fileSize: limit, files: 1, fields: 30, fieldSize: BODY_BYTES } }).single("file")
      : express.json({ limit, type: () => true }),
  );
  return async (request, response) => {
    await read(request, response).catch((error: unknown) => {
      throw unreadable(error, route, limit);
    });
    if (route.upload && !request.file) throw invalid({ file: "Choose a file." });
    const body: unknown = request.body ?? {};
    if (Array.isArray(body)) throw unreadable(null, route, limit);
    requireModest(body, 1);
    return route.body && parse(route.body, body);
  };
}

export function readIdempotencyKey(request: Request): string | undefined {
  const key = request.get("idempotency-key");
  if (key && key.length > MAX_KEY_LENGTH) {
    throw new Refusal("malformed", `An Idempotency-Key can be at most ${MAX_KEY_LENGTH} characters.`);
  }
  return key;
}

/** How far the device's clock is behind ours, or 0 if it does not say. */
export function readClockError(request: Request, now: number): number {
  const stated = request.get("x-device-time");
  if (!stated) return 0;
  const deviceTime = /^\d{4}-.+(Z|[+-]\d\d:\d\d)$/.test(stated) ? Date.parse(stated) : NaN;
  if (!isPlausibleTime(deviceTime))
    throw new Refusal(
      "malformed",
      "X-Device-Time must be an ISO 8601 time from 2000 to 2199. Check the device's clock.",
    );
  return now - deviceTime;
}

import { randomUUID } from "node:crypto";
import type { ErrorRequestHandler, RequestHandler } from "express";
import type { Logger } from "pino";
import { ERROR_STATUS } from "@shared/contract/errors";
import { SERVER_TIME_HEADER } from "@shared/contract/service";
import { iso } from "@shared/rules/time";
import { RateLimited, Refusal } from "../../refusal";
import type { Clock } from "../../services/context";
import { isOutage, rootCause } from "../../services/health";
import { sendJson } from "./registry";

const REQUEST_ID = "x-request-id";

/** Stamps and logs every answer. The log names the route's pattern, never the URL, which may hold a pass or a place. */
export function observe(logger: Logger, clock: Clock): RequestHandler {
  return (request, response, next) => {
    const started = performance.now();
    const request_id = randomUUID();
    response
      .setHeader(REQUEST_ID, request_id)
      .setHeader(SERVER_TIME_HEADER, iso(clock()))
      .setHeader("cache-control", "no-store");
    response.on("finish", () => {
      const route: unknown = request.route?.path;
      logger.info({
        request_id,
        method: request.method,
        route,
        status: response.statusCode,
        ms: Math.round(performance.now() - started),
      });
    });
    next();
  };
}

/** An error's kind and place. Its message is left out, since it may quote the data that caused it. */
export function describeFault(error: unknown): object {
  const {
    name,
    code,
    constraint,
    stack = "",
  } = Object(rootCause(error)) as Record<string, string | undefined>;
  return {
    name,
    code,
    constraint,
    stack: stack
      .split("\n")
      .filter((line) => /^\s+at /.test(line))
      .join("\n"),
  };
}

export function answerErrors(logger: Logger): ErrorRequestHandler {
  function refusalFor(error: unknown, request_id: unknown): Refusal {
    if (error instanceof Refusal) return error;
    if (error instanceof URIError || Object(error).expose)
      return new Refusal("malformed", "That call could not be read.");
    logger.error({ request_id, fault: describeFault(error) });
    return isOutage(error)
      ? new Refusal("unavailable", "The service is unavailable for a moment. Try again shortly.")
      : new Refusal("internal", "Something went wrong on our side. Try again.");
  }

  // Express knows an error handler by its four parameters.
  return (error: unknown, _request, response, _next) => {
    const refusal = refusalFor(error, response.getHeader(REQUEST_ID));
    // A file cut short must not look whole.
    if (response.headersSent) return void response.destroy();
    if (refusal instanceof RateLimited) response.setHeader("retry-after", refusal.retryAfterSeconds);
    response.removeHeader("content-disposition");
    sendJson(response, ERROR_STATUS[refusal.body.code], { error: refusal.body });
  };
}

import { createHash } from "node:crypto";
import type { Request, Response, Router } from "express";
import { routes } from "@shared/contract";
import { successStatus, type Output, type Params, type Parsed, type Route } from "@shared/contract/route";
import { Refusal, unauthenticated } from "../../refusal";
import type { Context, Viewer } from "../../services/context";
import { identify, type Caller } from "../../services/sessions";
import type { Throttle } from "../../services/throttle";
import { lookUpKey, writeOnce, type Write } from "../../services/work";
import { bodyReader, parse, readClockError, readIdempotencyKey, readParams } from "./input";

/** A call that has passed its route's access rule, limits and schemas. */
interface Call<R extends Route> {
  caller: R["access"] extends "public" ? undefined : Caller;
  viewer: R["access"] extends "public" | "account" ? undefined : Viewer;
  params: Params<R>;
  query: Parsed<R, "query">;
  body: Parsed<R, "body">;
  file: R["upload"] extends number ? Buffer : undefined;
  /** How far the device's clock is behind ours. */
  clockError(): number;
  /** Runs the write once for the call's idempotency key. */
  write<Ids extends string[]>(act: Write<Ids>): Promise<Ids>;
  request: Request;
  /** A route that `produces` something other than JSON sends it here itself. */
  response: Response;
}

export type Handler<R extends Route> = (call: Call<R>) => Output<R> | Promise<Output<R>>;
export type On = <R extends Route>(route: R, handler: Handler<R>) => void;

/** What each route module is handed. */
export interface RouteKit {
  on: On;
  context: Context;
  throttle: Throttle;
  mapTileUrl: string | null;
  mapTileCredit: string | null;
}

async function admit(context: Context, { access }: Route, request: Request): Promise<Caller | undefined> {
  if (access === "public") return undefined;
  const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? "")?.[1];
  if (!token) throw unauthenticated();
  const caller = await identify(context, token);
  if (access === "account") return caller;
  if (!caller.viewer) throw new Refusal("forbidden", "Set up your profile first.");
  if (access !== "profile" && caller.viewer.role !== access) {
    throw new Refusal("forbidden", `Only ${access === "vendor" ? "a Vendor" : "an Operator"} can do that.`);
  }
  return caller;
}

function fingerprintOf(route: Route, params: unknown, body: unknown, file?: Buffer): string {
  return createHash("sha256")
    .update(JSON.stringify([route.method, route.path, params, body]))
    .update(file ?? "")
    .digest("base64url");
}

/** Binds handlers to the contract's routes, so that none can skip the access rule or the validation. */
export function createRegistry(router: Router, context: Context, throttle: Throttle): On {
  return <R extends Route>(route: R, handler: Handler<R>) => {
    const readBody = route.body || route.upload ? bodyReader(route) : undefined;
    const rate = route.upload || (route as Route) === routes.postBatch ? "uploads" : "writes";
    const status = successStatus(route);

    router[route.method](route.path, async (request, response) => {
      const arrived = context.clock();
      const caller = await admit(context, route, request);
      const writer = route.method === "get" ? undefined : caller?.accountId;
      const sentKey = writer && readIdempotencyKey(request);
      const [key] = await Promise.all([
        sentKey && lookUpKey(context, writer, sentKey),
        writer && throttle.spend(rate, writer),
      ]);
      const params = readParams(request);
      const query = route.query && parse(route.query, request.query);
      const body = await readBody?.(request, response);
      const file = request.file?.buffer;

      function write<Ids extends string[]>(act: Write<Ids>): Promise<Ids> {
        const attempt = key ? { ...key, fingerprint: fingerprintOf(route, params, body, file) } : null;
        return writeOnce(context, attempt, act);
      }

      const clockError = (): number => readClockError(request, arrived);
      const call = {
        caller,
        viewer: caller?.viewer,
        params,
        query,
        body,
        file,
        clockError,
        write,
        request,
        response,
      };
      const output = await handler(call as Call<R>);
      if (route.output) sendJson(response, status, output);
      else if (!route.produces) response.writeHead(status).end();
    });
  };
}

/** Answers are never cached, so this skips the ETag and freshness work of `response.json`. */
export function sendJson(response: Response, status: number, value: unknown): void {
  response.statusCode = status;
  response.setHeader("content-type", "application/json; charset=utf-8").end(JSON.stringify(value));
}

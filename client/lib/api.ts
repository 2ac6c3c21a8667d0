import axios, { isCancel, type AxiosResponse } from "axios";
import { randomUUID } from "@/platform/random";
import { pathFor, type Input, type Output, type Params, type Route } from "@shared/contract/route";
import { SERVER_TIME_HEADER } from "@shared/contract/service";
import { iso, MINUTE, SECOND } from "@shared/rules/time";
import { expireSession, loadSession } from "@/stores/session";
import { ApiError } from "./api-error";
import { correctClock } from "./clock";
import { checkServer, reportReachable } from "./connectivity";
import { serverUrl } from "./server-url";

export { ApiError };

/** What a call to one route says. */
export type CallInput<R extends Route> = (keyof Params<R> extends never
  ? { params?: undefined }
  : { params: Params<R> }) & {
  query?: Input<R, "query">;
  body?: Input<R, "body">;
  form?: FormData;
};

interface CallOptions {
  /** The idempotency key. Send the same one again to retry a write safely. */
  key?: string;
  signal?: AbortSignal;
  /** From 0 to 1, as a form goes up. */
  onProgress?: (fraction: number) => void;
}

interface AnyCall extends CallOptions {
  params?: Record<string, string>;
  query?: unknown;
  body?: unknown;
  form?: FormData;
}

type CallArguments<R extends Route> = keyof Params<R> extends never
  ? [call?: CallInput<R> & CallOptions]
  : [call: CallInput<R> & CallOptions];

export const newKey = randomUUID;

function timeoutFor(route: Route): number {
  if (route.upload || route.produces) return 2 * MINUTE;
  return route.method === "get" ? 10 * SECOND : 30 * SECOND;
}

/** A session that cannot be read yet, as on a locked phone, is as good as no connection. */
async function tokenFor(route: Route): Promise<string | null> {
  if (route.access === "public") return null;
  return (await loadSession().catch(() => Promise.reject(new ApiError(0)))).token;
}

function refusalIn({ data, headers }: AxiosResponse): unknown {
  const undecoded = !data?.error && data?.byteLength > 0 && String(headers["content-type"]).includes("json");
  return (undecoded ? JSON.parse(new TextDecoder().decode(data)) : data)?.error;
}

/** `api` without its types, for hooks that work on any route. */
export async function callRoute<Answer>(route: Route, call: AnyCall = {}): Promise<Answer> {
  const token = await tokenFor(route);
  const sentAt = Date.now();
  const response = await axios
    .request({
      method: route.method,
      url: serverUrl() + pathFor(route, call.params),
      params: call.query,
      data: call.form ?? call.body,
      headers: {
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(route.method !== "get" && { "Idempotency-Key": call.key ?? newKey() }),
        "X-Device-Time": iso(sentAt),
      },
      responseType: route.produces ? "arraybuffer" : "json",
      timeout: timeoutFor(route),
      signal: call.signal,
      onUploadProgress: call.onProgress && (({ progress = 0 }) => call.onProgress?.(progress)),
      validateStatus: null,
    })
    .catch((error: unknown) => {
      if (isCancel(error)) throw error;
      return null;
    });

  const stamp = response?.headers[SERVER_TIME_HEADER];
  if (stamp && response.status < 500) reportReachable();
  else void checkServer();
  if (!response) throw new ApiError(0);
  // A file may come from the browser's cache, with the stamp it had then.
  if (stamp && !route.produces) correctClock(Date.parse(stamp), sentAt);

  // Without the stamp, something on the way answered in the server's place.
  if (stamp && response.status < 300) return response.data;
  const error = new ApiError(
    response.status,
    refusalIn(response),
    (Number(response.headers["retry-after"]) || 0) * SECOND,
  );
  if (error.code === "unauthenticated" && token) await expireSession(token);
  throw error;
}

/** Calls a route of the contract. Throws ApiError. */
export function api<R extends Route>(route: R, ...[call]: CallArguments<R>): Promise<Output<R>> {
  return callRoute(route, call);
}

/** The same, for a route that answers with a file or a page. */
export function apiBytes<R extends Route & { produces: string }>(
  route: R,
  ...[call]: CallArguments<R>
): Promise<ArrayBuffer> {
  return callRoute(route, call);
}

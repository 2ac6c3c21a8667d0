import { randomUUID } from "node:crypto";
import type { ErrorBody } from "@shared/contract/errors";
import { pathFor, type Input, type Output, type Route } from "@shared/contract/route";

export interface CallOptions<R extends Route> {
  params?: Record<string, string>;
  query?: Input<R, "query">;
  /** Typed loosely enough to send a wrong value on purpose. */
  body?: Input<R, "body"> | Record<string, unknown>;
  file?: Uint8Array | string;
  /** The Idempotency-Key: a new one by default, or null for none. */
  key?: string | null;
  headers?: Record<string, string>;
}

export interface Answer<R extends Route> {
  status: number;
  headers: Headers;
  bytes: Buffer;
  text: string;
  body: Output<R>;
  error: ErrorBody | undefined;
}

export type Api = ReturnType<typeof apiAt>;

/** Calls the contract's routes over real HTTP. Every JSON success is checked against its route's schema. */
export function apiAt(
  url: string,
  token?: string,
  send: (url: string, init: RequestInit) => Promise<Response> = fetch,
) {
  async function call<R extends Route>(route: R, options: CallOptions<R> = {}): Promise<Answer<R>> {
    const { params, query = {}, body, file, key = randomUUID() } = options;
    const headers: Record<string, string> = { ...(token && { authorization: `Bearer ${token}` }) };
    if (key && route.method !== "get") headers["idempotency-key"] = key;
    let payload: FormData | string | undefined;
    if (file !== undefined) {
      payload = new FormData();
      for (const [name, value] of Object.entries(body ?? {})) payload.append(name, String(value));
      payload.append("file", new Blob([Buffer.from(file)]), "upload");
    } else if (body) {
      payload = JSON.stringify(body);
      headers["content-type"] = "application/json";
    }
    const search = new URLSearchParams(
      Object.entries(query).flatMap(([name, value]): [string, string][] =>
        value === undefined || value === null ? [] : [[name, String(value)]],
      ),
    );
    const response = await send(`${url}${pathFor(route, params)}?${search}`, {
      method: route.method.toUpperCase(),
      headers: { ...headers, ...options.headers },
      body: payload,
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const text = bytes.toString();
    const json = response.headers.get("content-type")?.includes("json") ? JSON.parse(text) : undefined;
    if (response.ok) route.output?.parse(json);
    return {
      status: response.status,
      headers: response.headers,
      bytes,
      text,
      body: json,
      error: json?.error,
    };
  }

  /** The answer's body. Anything but success fails the test. */
  async function ok<R extends Route>(route: R, options?: CallOptions<R>): Promise<Output<R>> {
    const answer = await call(route, options);
    if (answer.status >= 300)
      throw new Error(`${route.method} ${route.path}: ${answer.status} ${answer.text}`);
    return answer.body;
  }

  return { call, ok };
}

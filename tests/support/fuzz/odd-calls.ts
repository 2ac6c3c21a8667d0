import { randomUUID } from "node:crypto";
import { gzipSync } from "node:zlib";
import type { z } from "zod";
import { routes } from "@shared/contract";
import type { Route } from "@shared/contract/route";
import { iso } from "@shared/rules/time";
import type { Dice } from "../../../server/demo/dice";
import type { CallOptions } from "../api";
import type { OddFiles } from "./odd-files";
import { damaged, oddValue, statedValues, toJson, toText, withOddMember } from "./odd-values";

/** A call as it goes on the wire, since `fetch` refuses to send much of this. */
export interface RawCall {
  method: string;
  path: string;
  headers: Record<string, string>;
  payload?: Buffer;
}

type Fields = Record<string, unknown>;

const BOUNDARY = "fuzz-boundary";
const MOST_IN_HEAD = 3000;
const HEADERS = {
  authorization: ["Bearer", "Basic a"],
  "idempotency-key": ["k".repeat(200), "same"],
  "x-device-time": ["2000-01-01T00:00:00Z", "2199-12-31T23:59:59Z"],
  "content-type": [
    "application/json; charset=utf-16",
    "application/json; charset=x",
    "multipart/form-data",
    ";",
  ],
  "content-encoding": ["gzip", "br", "deflate"],
  "accept-encoding": ["br;q=x", ",,;"],
  "x-forwarded-for": ["::", "1,2"],
  "if-none-match": ["*"],
  range: ["bytes=9-1", "bytes=99999999-"],
};

/** Percent-encodes every byte. A lone surrogate goes as the three bytes that no decoder accepts. */
const escaped = (value: unknown) =>
  [...toText(value).slice(0, MOST_IN_HEAD / 3)]
    .map((sign) => (/^[\ud800-\udfff]$/u.test(sign) ? "%ED%A0%80" : encodeURIComponent(sign)))
    .join("");

const asHeader = (value: unknown) =>
  Buffer.from(toText(value))
    .toString("latin1", 0, MOST_IN_HEAD)
    .replace(/[^\t -~\x80-\xff]/g, "\xff");

const stated = new Map<z.ZodType, unknown[]>();

function withOddField(dice: Dice, schema: z.ZodObject, sound: Fields): Fields {
  const [name, field] = dice.pick(Object.entries<z.ZodType>(schema.shape));
  if (!stated.has(field)) stated.set(field, statedValues(field));
  const was = sound[name];
  const deeper = typeof was === "object" && was !== null && dice.chance(0.9);
  return {
    ...sound,
    [name]: deeper ? withOddMember(dice, was) : oddValue(dice, name, was, stated.get(field)),
  };
}

/** It has the keys of every list's position, so it gets as far as that list's own check. */
function oddCursor(dice: Dice) {
  const time = iso(Date.now());
  const place = { created_at: time, at: time, stage: 1, amount: 1, chord: 0.001 };
  const position = withOddMember(dice, dice.chance(0.3) ? { id: 1 } : { ...place, id: randomUUID() });
  return Buffer.from(toJson(position)).toString("base64url");
}

function multipart(fields: Fields, file: Uint8Array | string, filename: string) {
  const head = (disposition: string) =>
    `--${BOUNDARY}\r\nContent-Disposition: form-data; ${disposition}\r\n\r\n`;
  const parts = Object.entries(fields).map(
    ([name, value]) => `${head(`name="${name}"`)}${toText(value)}\r\n`,
  );
  const pieces = [...parts, head(`name="file"; filename="${filename}"`), file, `\r\n--${BOUNDARY}--\r\n`];
  return Buffer.concat(pieces.map((piece) => Buffer.from(piece)));
}

/** A well-formed call to the route, with one or two things made odd. */
export function oddCall(
  dice: Dice,
  files: OddFiles,
  route: Route,
  sound: CallOptions<Route>,
  token: string,
): RawCall {
  const params: Fields = { ...sound.params };
  const headers: Record<string, string> = {
    authorization: `Bearer ${token}`,
    "idempotency-key": randomUUID(),
  };
  let query: Fields = sound.query ?? {};
  let body: Fields = sound.body ?? {};
  let { file } = sound;
  let filename = "upload";
  let suffix = "";
  let mangle = (payload: Buffer): Buffer => payload;

  const paramNames = route.path.match(/(?<=:)\w+/g);
  const twists: [weight: number, twist: () => unknown][] = [
    [route.body && !route.upload ? 20 : 0, () => (body = withOddField(dice, route.body!, body))],
    [route.query ? 14 : 0, () => (query = withOddField(dice, route.query!, query))],
    [route.query?.shape.cursor ? 8 : 0, () => (query = { ...query, cursor: oddCursor(dice) })],
    [
      route.upload ? 20 : 0,
      () => (file = (route === routes.uploadPhoto ? files.image : files.spreadsheet)(dice)),
    ],
    [route.upload ? 1 : 0, () => (filename = toText(oddValue(dice, "", filename)))],
    [route.upload ? 1 : 0, () => (body = { [`a[${toText(oddValue(dice, "", 1))}]`]: 1 })],
    [route === routes.previewImport ? 4 : 0, () => (body = { options: files.importOptions(dice) })],
    [
      route === routes.previewImport ? 3 : 0,
      () => (body = { options: withOddMember(dice, files.importOptions(dice)) }),
    ],
    [route.body || route.upload ? 2 : 0, () => (mangle = (payload) => damaged(dice, payload))],
    [route.body ? 1 : 0, () => (mangle = () => Buffer.from(toJson(oddValue(dice, "", null))))],
    [
      route.body ? 1 : 0,
      () => {
        headers["content-encoding"] = "gzip";
        mangle = (payload) => damaged(dice, gzipSync(payload));
      },
    ],
    [
      paramNames ? 2 : 0,
      () => {
        const name = dice.pick(paramNames!);
        params[name] = oddValue(dice, name, params[name]);
      },
    ],
    [
      2,
      () => {
        const [name, likely] = dice.pick(Object.entries(HEADERS));
        headers[name] = asHeader(
          dice.chance(0.5) ? dice.pick(likely) : oddValue(dice, name.replace(/-/g, "_"), ""),
        );
      },
    ],
    [
      1,
      () =>
        (suffix = dice.pick(["&limit=1&limit=2", "&q[a]=1&q=b&q=c", "&%", "&__proto__=1", "&=&&q=%E0%A4"])),
    ],
  ];
  const urn = twists.flatMap(([weight, twist]) => Array<typeof twist>(weight).fill(twist));
  dice.pick(urn)();
  if (dice.chance(0.3)) dice.pick(urn)();

  const search = Object.entries(query).map(([name, value]) => `${name}=${escaped(value)}`);
  const path = route.path.replace(/:(\w+)/g, (_, name) => escaped(params[name]));
  const call = { method: route.method, path: `${path}?${search.join("&")}${suffix}`, headers };
  if (!route.body && !route.upload) return call;
  headers["content-type"] ??= file ? `multipart/form-data; boundary=${BOUNDARY}` : "application/json";
  const payload = mangle(file ? multipart(body, file, filename) : Buffer.from(toJson(body)));
  return { ...call, headers: { ...headers, "content-length": String(payload.length) }, payload };
}

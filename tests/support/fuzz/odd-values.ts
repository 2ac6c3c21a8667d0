import { z } from "zod";
import { DAY, HOUR, iso } from "@shared/rules/time";
import type { Dice } from "../../../server/demo/dice";

/** A number that JSON can hold but JavaScript cannot write. `toJson` takes its quotes off. */
const literal = (digits: string) => `literal:${digits}`;
export const toJson = (value: unknown) => JSON.stringify(value)?.replace(/"literal:([^"]*)"/g, "$1") ?? "";
export const toText = (value: unknown) =>
  typeof value === "string" ? value.replace("literal:", "") : toJson(value);

const words = (list: string) => list.trim().split(/\s+/);
const nested = (depth: number): unknown => (depth ? [nested(depth - 1)] : []);

const WRONG_TYPES = [
  ...[undefined, null, true, false, 0, "", [], {}, [null], [[]], ["a", "b"], { length: 1e9 }, nested(50)],
  { toString: 1, valueOf: 1 },
  JSON.parse('{"__proto__":{"role":"vendor"},"constructor":{"prototype":{}}}'),
  Array(3000).fill(0),
];

const NUMBERS = [
  ...[0, -1, 1, 0.5, 0.1 + 0.2, 1e-7, 5e-324, -5e-324, 1e-200, 89.999999999, 90, -90, 180, -180, 32_768],
  ...[9_999_999.999, 1e7, 1e8, 2 ** 31 - 1, 2 ** 31, -(2 ** 31) - 1, 2 ** 53 - 1, 1 - 2 ** 53, 2 ** 63, 1e21],
  ...[1e200, Number.MAX_VALUE, -Number.MAX_VALUE, "NaN", "Infinity", "0x10", "1,5", "١٢"],
  ...["1e999", "-1e999", "1e-999", "-0", "9".repeat(400), `0.${"1".repeat(400)}`].map(literal),
];

const TIMES = words(`
  0000-01-01T00:00:00Z 0001-01-01T00:00:00+23:59 1969-12-31T23:59:59.999Z 2000-01-01T00:00:00Z 2000-01-01T00:00:00+14:00
  2199-12-31T23:59:59.999Z 2199-12-31T23:59:59-23:59 9999-12-31T23:59:59Z 99999-01-01T00:00:00Z +275760-09-13T00:00:00Z
  -000001-01-01T00:00:00Z 2131-02-29T12:00:00Z 2131-06-30T23:59:60Z 2131-03-17T24:00:00Z 2131-03-17T14:00 2131-03-17T14:00Z
  2131-03-17T14:00:00.${"9".repeat(60)}Z 2131-03-17T14:00:00+99:99 infinity -infinity epoch now
  0000-01-01 99999-12-31 2000-01-01 2199-12-31 2011-12-30 2131-02-30 31/12/99999`);

const TEXTS = [
  ...[
    "\0",
    "a\0b",
    "\ud800",
    "a\udfffb",
    "\uffff",
    "\ufeff",
    "\u202eLeeds",
    "\u0301",
    " ",
    "\r\nSet-Cookie: a=b",
  ],
  ...["😀".repeat(100), "ﷺ".repeat(100), "İ".repeat(100), "ß".repeat(3), `e${"\u0301".repeat(99)}`, "\u2100"],
  ...[
    "a".repeat(300),
    "a ".repeat(150),
    ",".repeat(100),
    "1".repeat(300),
    "(".repeat(99),
    "x".repeat(70_000),
  ],
  ...words(String.raw`
    % _ \ %00 %ff \u0000 ' " '); -- $1 $& {} {a,"b} NULL .* [ <script> =1+1 ../.. __proto__ constructor toString
    UTC Etc/GMT+12 Pacific/Kiritimati Pacific/Apia US/Pacific-New SystemV/AST4 Europe/LONDON Europe/Kyiv America/Ciudad_Juarez
    Canada/East-Saskatchewan XXX JPY KWD CLF usd +10000000 +999999999999999 0,0 90,180 -90,-180 9C5WQFW5+JV 22222222+22
    geo:1e9,0 https://[ 00000000-0000-0000-0000-000000000000 FFFFFFFF-FFFF-FFFF-FFFF-FFFFFFFFFFFF a@b.c ${"0".repeat(32)}.jpg
    0000 Longyearbyen McMurdo Pristina 東京`),
];

const ANY = [...WRONG_TYPES, ...NUMBERS, ...TIMES, ...TEXTS];

/** The bounds and choices that the contract states for a field, and the values just past them. */
export function statedValues(field: z.ZodType): unknown[] {
  const found: unknown[] = [];
  for (const io of ["input", "output"] as const) {
    JSON.stringify(z.toJSONSchema(field, { io, unrepresentable: "any" }), (key, value) => {
      if (key === "enum") found.push(...value);
      else if (/m(in|ax)imum$/i.test(key)) found.push(value - 1, value, value + 1);
      else if (key === "maxLength") found.push("a".repeat(value), "a".repeat(value + 1));
      return value;
    });
  }
  return found;
}

/** Mostly of the kind that the field takes, since only a value that passes the schema reaches the database. */
export function oddValue(dice: Dice, name: string, sound: unknown, stated: unknown[] = []): unknown {
  if (dice.chance(0.3)) return dice.pick(ANY);
  if (stated.length > 0 && dice.chance(0.3)) return dice.pick(stated);
  if (/(^|_)(at|from|to|by|eta|time)$/.test(name) && name !== "up_to") {
    const near = iso(Date.now() + dice.pick([-400 * DAY, -HOUR, 0, HOUR / 2, 2 * HOUR, 400 * DAY]));
    return dice.pick([...TIMES, ...Array(8).fill(name.includes("_") ? near : near.slice(0, 10))]);
  }
  if (typeof sound === "number" || stated.some((value) => typeof value === "number"))
    return dice.pick(NUMBERS);
  if (typeof sound !== "string" || dice.chance(0.7)) return dice.pick(TEXTS);
  const at = dice.between(0, sound.length + 1);
  return sound.slice(0, at) + dice.pick(TEXTS) + sound.slice(at);
}

/** A copy with one member, at any depth, made odd. */
export function withOddMember(dice: Dice, value: object): object {
  const [name, sound] = dice.pick(Object.entries(value)) ?? ["0"];
  const deeper = typeof sound === "object" && sound !== null && dice.chance(0.9);
  const member = deeper ? withOddMember(dice, sound) : oddValue(dice, name, sound);
  return Object.assign(Array.isArray(value) ? [...value] : { ...value }, { [name]: member });
}

/** Cut short, or with a few bytes overwritten, often in the header. */
export function damaged(dice: Dice, sound: Uint8Array): Buffer {
  const bytes = Buffer.from(sound);
  const place = () => Math.floor(dice.between(0, Math.min(bytes.length, dice.pick([40, 700, Infinity]))));
  if (dice.chance(0.25)) return bytes.subarray(0, place());
  for (let count = dice.between(1, 6); count > 0; count--)
    bytes[place()] = dice.pick([0, 0x7f, 0xff, dice.between(0, 256)]);
  return bytes;
}

import { decode, expand } from "pluscodes";
import { readCoordinates } from "./coordinates";
import type { Point } from "./distance";
import type { Reading } from "./problems";

const LINK = /\b(?:https?:\/\/|geo:|(?:www|maps)\.\w+\.\w|plus\.codes\/|goo\.gl\/)\S*/i;
const LONGEST_TEXT = 4000;

const DIGIT = "[2-9CFGHJMPQRVWX]";
const PLUS_CODE = new RegExp(
  String.raw`(?:^|[\s,/=])((?:${DIGIT}{2}){2,4}\+${DIGIT}{2,}|(?=\w{8}\+)(?:${DIGIT}{2})+0*\+)(?![\w+])`,
  "i",
);
const FULL_CODE = /^[2-9C][2-9CFGHJMPQRV]\w{6}\+/;

const LAT = String.raw`(?<lat>-?\d{1,2}(?:\.\d+)?)`;
const LNG = String.raw`(?<lng>-?\d{1,3}(?:\.\d+)?)(?![\d.]*[a-z])`;
const PAIR = String.raw`${LAT},[+ ]*${LNG}`;
const LAST = ".*";

/** Where map sites keep a position. The marked place comes before the middle of the view, which is near it. */
const MARKED = [
  String.raw`yandex\..*[?&](?:pt|whatshere\[point\])=${LNG},${LAT}`,
  `^${LAST}!3d${LAT}!4d${LNG}`,
  `/dir/${LAST}!1d${LNG}!2d${LAT}`,
  `/dir/(?:[^/]*/)+${PAIR}/?(?:@|data=|\\?|$)`,
  `[?&](?:destination|daddr|q|query|coordinate|to)=(?:loc:|ll\\.)?${PAIR}`,
  `[?&]mlat=${LAT}&mlon=${LNG}`,
  `[?&]lat=${LAT}&(?:lon|lng)=${LNG}`,
  `/(?:place|search|l)/${PAIR}`,
  `[?&]sp=point\\.${LAT}_${LNG}`,
].map((pattern) => new RegExp(pattern, "i"));
const VIEWED = [
  String.raw`yandex\..*[?&]ll=${LNG},${LAT}`,
  `^geo:(?!0,0\\b)${PAIR}`,
  `[?&](?:ll|center|map)=${PAIR}`,
  `/@${PAIR}`,
  `#map=[\\d.]+/${LAT}/${LNG}`,
  `[?&]cp=${LAT}~${LNG}`,
].map((pattern) => new RegExp(pattern, "i"));

function onEarth({ lat, lng }: Point): Reading<Point> {
  if (Math.abs(lat) <= 90 && Math.abs(lng) <= 180) return { value: { lat, lng } };
  return { problem: "Those coordinates are out of range. Latitude comes first, from -90 to 90." };
}

function readPlusCode(typed: string, near: Point | undefined): Reading<Point> {
  // Digits past the fifteenth are finer than a centimetre, and the standard ignores them.
  const [head = "", tail = ""] = typed.toUpperCase().split("+");
  let code = `${head}+${tail.slice(0, 7)}`;
  if (head.length < 8) {
    if (!near) return { problem: "That is a short plus code. Add its town after it, like QFW5+JV Leeds." };
    // The library expands only codes with two digits after the plus.
    code = `${expand(`${head}+${tail.slice(0, 2)}`, { latitude: near.lat, longitude: near.lng })}${tail.slice(2, 7)}`;
  }
  const box = FULL_CODE.test(code) ? decode(code) : null;
  return box
    ? onEarth({ lat: box.latitude, lng: box.longitude })
    : { problem: "That plus code is not valid." };
}

function readLink(link: string, near: Point | undefined): Reading<Point> {
  const address = link.replace(/%([2-7][0-9a-f])/gi, (_, hex: string) =>
    String.fromCharCode(parseInt(hex, 16)),
  );
  const find = (patterns: RegExp[]): Reading<Point> | undefined => {
    const found = patterns.map((pattern) => pattern.exec(address)?.groups).find(Boolean);
    return found && onEarth({ lat: Number(found.lat), lng: Number(found.lng) });
  };
  const code = PLUS_CODE.exec(address)?.[1];
  // The view of a route or of a search is not centred on the place.
  const isOverview = /\/dir\/|\/search\/|[?&](daddr|destination)=/.test(address);
  return (
    find(MARKED) ??
    (code?.indexOf("+") === 8 ? readPlusCode(code, near) : undefined) ??
    (isOverview ? undefined : find(VIEWED)) ?? {
      problem:
        "That link holds no coordinates. Open it, press and hold the spot, and copy the numbers it shows.",
    }
  );
}

/** The first link in a text, and the words around it. */
export function splitLink(typed: string): { link: string | undefined; words: string } {
  const link = LINK.exec(typed)?.[0];
  const parts = link
    ? typed.split(link).map((part) => part.replace(/^[\s,]+|(?<![\s,])[\s,]+$/g, ""))
    : [typed];
  return { link, words: parts.filter(Boolean).join(", ").trim() };
}

/** The town written beside a short plus code, which says where on earth the code is. */
export function plusCodeTown(typed: string): string | undefined {
  const code = LINK.test(typed) ? undefined : PLUS_CODE.exec(typed)?.[1];
  if (!code || code.indexOf("+") === 8) return undefined;
  const rest = typed.replace(code, "").replace(/^[\s,]+|[\s,]+$/g, "");
  return rest || undefined;
}

/**
 * Reads coordinates, a map link that holds them, or a plus code; null if the text is none of these.
 * A short plus code is taken to be the one closest to `near`. A link is only read, never fetched.
 */
export function readPin(typed: string, near?: Point): Reading<Point> | null {
  const text = typed.trim().slice(0, LONGEST_TEXT);
  const link = LINK.exec(text)?.[0];
  if (link) return readLink(link, near);
  const code = PLUS_CODE.exec(text)?.[1];
  if (code) return readPlusCode(code, near);
  const point = readCoordinates(text);
  return point && onEarth(point);
}

import { currencyDecimals } from "@shared/rules/money";
import type { DecimalMark } from "@shared/rules/numbers";
import { DAY, HOUR, MINUTE, SECOND } from "@shared/rules/time";
import { wallTime } from "@shared/rules/wall-time";

type Moment = string | number;

const WEEKDAYS = ["Sun", "Mon", "Tue", "Wed", "Thu", "Fri", "Sat"];
const MONTHS = ["Jan", "Feb", "Mar", "Apr", "May", "Jun", "Jul", "Aug", "Sep", "Oct", "Nov", "Dec"];
const NEAR_DAYS: Record<number, string> = { [-1]: "yesterday", 0: "today", 1: "tomorrow" };

/** Building an Intl formatter costs far more than using one. */
const moneyFormats = new Map<string, Intl.NumberFormat>();

/** How this device's locale writes a decimal point. */
export const DECIMAL_MARK: DecimalMark = (1.5).toLocaleString().includes(",") ? "," : ".";

export function formatMoney(amount: number, currency: string): string {
  const digits = currencyDecimals(currency);
  const format =
    moneyFormats.get(currency) ??
    new Intl.NumberFormat(undefined, {
      style: "currency",
      currency,
      minimumFractionDigits: digits,
      maximumFractionDigits: digits,
    });
  moneyFormats.set(currency, format);
  return format.format(amount);
}

/** What a wall clock in `zone` shows, to the minute, as a Date to be read with its UTC methods. */
function wallClock(moment: Moment, zone: string): Date {
  return new Date(`${wallTime(new Date(moment).getTime(), zone)}Z`);
}

/** "16:00" */
export function formatTime(moment: Moment, zone: string): string {
  return wallClock(moment, zone).toISOString().slice(11, 16);
}

/** "Mon 17 Mar 2031", whatever day it is now. */
export function formatDate(moment: Moment, zone: string): string {
  const then = wallClock(moment, zone);
  return `${WEEKDAYS[then.getUTCDay()]} ${then.getUTCDate()} ${MONTHS[then.getUTCMonth()]} ${then.getUTCFullYear()}`;
}

/** "today", "tomorrow", "Thu" for the coming week, else "Tue 5 Jan", with the year if it is another. */
export function formatDay(moment: Moment, zone: string, now: number): string {
  const then = wallClock(moment, zone);
  const today = wallClock(now, zone);
  const ahead = Math.floor(then.getTime() / DAY) - Math.floor(today.getTime() / DAY);
  const weekday = `${WEEKDAYS[then.getUTCDay()]}`;
  const date = formatDate(moment, zone).replace(` ${today.getUTCFullYear()}`, "");
  return NEAR_DAYS[ahead] ?? (ahead > 0 && ahead < 7 ? weekday : date);
}

/** "42 s", "42 min", "1 h 12 min", "3 d 4 h". Rounds down. */
export function formatDuration(milliseconds: number): string {
  const span = Math.max(0, milliseconds);
  const pair = (big: number, bigName: string, small: number, smallName: string): string => {
    const rest = Math.floor((span % big) / small);
    return `${Math.floor(span / big)} ${bigName}${rest ? ` ${rest} ${smallName}` : ""}`;
  };
  if (span >= DAY) return pair(DAY, "d", HOUR, "h");
  if (span >= HOUR) return pair(HOUR, "h", MINUTE, "min");
  return span >= MINUTE ? `${Math.floor(span / MINUTE)} min` : `${Math.floor(span / SECOND)} s`;
}

/** "350 m", "13.4 km", "128 km" */
export function formatDistance(metres: number): string {
  if (metres < 995) return `${Math.round(metres / 10) * 10} m`;
  const digits = metres < 99_950 ? 1 : 0;
  return `${(metres / 1000).toFixed(digits).replace(".", DECIMAL_MARK)} km`;
}

/** Keeps words on one line. */
export function unbroken(words: string): string {
  return words.replaceAll(" ", "\u00a0");
}

export function capitalize(words: string): string {
  return words.charAt(0).toUpperCase() + words.slice(1);
}

/** "1 bid", "3 bids" */
export function plural(count: number, noun: string, nouns = `${noun}s`): string {
  return `${count.toLocaleString()} ${count === 1 ? noun : nouns}`;
}

const RIGHT_TO_LEFT = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;

/** For a name among other words. An Arabic or Hebrew one would turn the line round, or reorder a number beside it. */
export function isolated(name: string): string {
  return RIGHT_TO_LEFT.test(name) ? `\u200e\u2068${name}\u2069` : name;
}

/** Joins the parts that are there. */
export function joinParts(parts: readonly (string | false | null | undefined)[], between = " · "): string {
  return parts
    .flatMap((part) => part || [])
    .map(isolated)
    .join(between);
}

/** Of the first two words, passing over any such as "&" that holds no letter or digit. */
export function initials(name: string): string {
  const firsts = name.split(/\s+/).flatMap((word) => word.match(/[\p{L}\p{N}]/u) ?? []);
  return firsts.slice(0, 2).join("").toUpperCase();
}

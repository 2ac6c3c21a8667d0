import type { DateOrder } from "@shared/rules/import";
import type { Reading } from "@shared/rules/problems";
import { foldText } from "@shared/rules/text";
import { DAY, HOUR, iso, MINUTE } from "@shared/rules/time";
import { instantsShowing, zoneOffset } from "@shared/rules/wall-time";
import { LONGEST_VALUE } from "./cells";

/** What a cell says of a moment. Either half may be missing. */
export interface Written {
  /** "2031-03-17" */
  day?: string;
  /** "14:00" */
  time?: string;
  /** Milliseconds ahead of UTC, if the cell gives its own zone. */
  offset?: number;
}

const LANGUAGES = ["en", "de", "fr", "es", "it", "nl", "pt"];

function namesOf(
  options: Intl.DateTimeFormatOptions,
  dateOf: (number: number) => number,
  count: number,
): [string, number][] {
  return LANGUAGES.flatMap((language) => {
    const format = new Intl.DateTimeFormat(language, { ...options, timeZone: "UTC" });
    return Array.from({ length: count }, (_, at): [string, number] => [
      foldText(format.format(dateOf(at))),
      at + 1,
    ]);
  });
}

let names: { months: [string, number][]; weekdays: [string, number][] } | undefined;

/** The month or weekday that a word of three letters or more begins. */
function numberOf(word: string, kind: "months" | "weekdays"): number | undefined {
  names ??= {
    months: [...namesOf({ month: "long" }, (at) => Date.UTC(2000, at), 12), ["mrz", 3], ["mrt", 3]],
    weekdays: namesOf({ weekday: "long" }, (at) => at * DAY, 7),
  };
  const found = new Set(names[kind].filter(([name]) => name.startsWith(word)).map(([, number]) => number));
  return word.length >= 3 && (found.size === 1 || kind === "weekdays") ? [...found][0] : undefined;
}

const ZONE =
  /(?<=\d:\d\d(?:\.\d+)?(?: ?[ap]m)?) ?(?:z|utc|gmt|(?:utc|gmt)? ?([+-])(0?\d|1[0-4]):?(00|30|45)?)$/;
/** "09:00-12:00" is a stretch of time, not nine o'clock twelve hours west of Greenwich. */
const STRETCH = /(?<![t\d:])\d\d?:\d\d ?(?:[ap]m ?)?- ?\d\d?(?::\d\d)?$/;
const CLOCKS = [
  /(?<![\d:])(\d\d?)(?:[:.](\d\d))?(?::\d\d)? ?([ap])\.?m\b\.?/,
  /(?<![\d:])(\d\d?):(\d\d)(?::\d\d(?:[.,]\d+)?)?(?![\d:])/,
  /(?<![\d.])(\d\d?) ?(?:h|uhr)(?![a-z]) ?(\d\d)?/,
  // "14.00" is a time only after a date, since "14.03" alone could be one itself.
  /(?<=\d,? (?:at )?)(\d\d?)\.(\d\d)(?: uhr)?$/,
];
const FILLER = /^(t|at|of|the|by|on|um|uhr|h|hrs|de|del|a|le|st|nd|rd|th|er)$/;
/** What every date cell of a workbook arrives as, and so worth reading directly. */
const ISO = /^(\d{4}-\d\d-\d\d)[T ]((?:[01]\d|2[0-3]):[0-5]\d)$/;
/** Spreadsheets count days from 30 December 1899. */
const SERIAL = /^\d{5}([.,]\d+)?$/;
const SERIAL_OF_1970 = 25_569;

const two = (number: number): string => String(number).padStart(2, "0");
const tidy = (text: string): string =>
  foldText(text)
    .replace(/[−–]/g, "-")
    .replace(/\b(12 )?(noon|midday)\b/, "12:00")
    .replace(/[年月日년월일]/g, " ");

function isRealDay(text: string): boolean {
  const date = Date.parse(text);
  return /^\d{4}-\d\d-\d\d$/.test(text) && !Number.isNaN(date) && iso(date).startsWith(text);
}

function dayText(year: number, month: number, day: number): string | undefined {
  const text = `${year < 100 ? 2000 + year : year}-${two(month)}-${two(day)}`;
  return isRealDay(text) ? text : undefined;
}

function readDay(tokens: string[], order: DateOrder, today: string): string | undefined {
  if (tokens.join() === "today") return today;
  if (tokens.join() === "tomorrow") return iso(Date.parse(today) + DAY).slice(0, 10);
  const figures = tokens.flatMap(
    (token) => /^(\d{4})(\d\d)(\d\d)$/.exec(token)?.slice(1) ?? token.match(/\d+/) ?? [],
  );
  const [first = 0, second = 0, third] = figures.map(Number);
  const words = tokens.filter((token) => !/\d/.test(token));
  // A weekday adds nothing, and "mar" is March unless it is a Tuesday before another month.
  const named = words.map((word) => numberOf(word, "months")).findLast(Boolean);
  if (words.some((word) => !numberOf(word, "months") && !numberOf(word, "weekdays"))) return undefined;
  if (figures.length === 0 || figures.length > (named ? 2 : 3)) return undefined;

  if (first > 999) return named ? dayText(first, named, second) : dayText(first, second, third ?? 0);
  const [day, month] = named ? [first, named] : order === "day_first" ? [first, second] : [second, first];
  const year = named ? (figures[1] ? second : undefined) : third;
  if (year !== undefined) return dayText(year, month, day);
  // With no year it is the nearest such day, so that last week's date is refused rather than sent next year.
  const distance = (text: string): number => Math.abs(Date.parse(text) - Date.parse(today));
  return [-1, 0, 1]
    .flatMap((step) => dayText(Number(today.slice(0, 4)) + step, month, day) ?? [])
    .sort((a, b) => distance(a) - distance(b))[0];
}

function readClock([, hours, minutes = "00", half]: RegExpExecArray): string | undefined {
  const hour = half ? (Number(hours) % 12) + (half === "p" ? 12 : 0) : Number(hours);
  return Number(hours) > (half ? 12 : 23) || Number(minutes) > 59 ? undefined : `${two(hour)}:${minutes}`;
}

/** Reads a date, a time of day or both, as people and spreadsheets write them. Null if it is neither. */
export function readWritten(typed: string, order: DateOrder, today: string): Written | null {
  if (typed.length > LONGEST_VALUE) return null;
  if (SERIAL.test(typed)) {
    const days = Number(typed.replace(",", ".")) - SERIAL_OF_1970;
    const moment = iso(Math.round((days * DAY) / MINUTE) * MINUTE);
    return { day: moment.slice(0, 10), ...(!Number.isInteger(days) && { time: moment.slice(11, 16) }) };
  }
  const [, isoDay = "", isoTime] = ISO.exec(typed) ?? [];
  if (isoTime) return isRealDay(isoDay) ? { day: isoDay, time: isoTime } : null;
  const tidied = tidy(typed);
  if (STRETCH.test(tidied)) return null;
  const zone = ZONE.exec(tidied);
  const text = tidied.slice(0, zone?.index);
  const clock = CLOCKS.map((pattern) => pattern.exec(text)).find(Boolean);
  const tokens = (text.replace(clock?.[0] ?? "", " ").match(/\d+|\p{L}+|:/gu) ?? []).filter(
    (token) => !FILLER.test(token),
  );

  const time = clock ? readClock(clock) : undefined;
  const day = tokens.length > 0 ? readDay(tokens, order, today) : undefined;
  if ((clock && !time) || (tokens.length > 0 && !day) || (!time && !day)) return null;
  const [, sign, hours = 0, minutes = 0] = zone ?? [];
  const offset = (sign === "-" ? -1 : 1) * (Number(hours) * HOUR + Number(minutes) * MINUTE);
  return { ...(day && { day }), ...(time && { time }), ...(zone && { offset }) };
}

/** The zone's offset all through a day, unless its clocks change around then. */
export function steadyOffset(day: string, zone: string): number | undefined {
  const before = zoneOffset(Date.parse(day) - DAY, zone);
  return before === zoneOffset(Date.parse(day) + 2 * DAY, zone) ? before : undefined;
}

export function toInstant({ day, time, offset }: Written, zone: string): Reading<string> {
  if (!day) return { problem: `Add the day to ${time}, like 2031-03-17 ${time}.` };
  if (!time) return { problem: `Add the time of day, like ${day} 14:00.` };
  if (offset !== undefined) return { value: iso(Date.parse(`${day}T${time}Z`) - offset) };
  const [first, second] = instantsShowing(`${day}T${time}`, zone);
  if (first === undefined)
    return { problem: `The clocks go forward over ${time} on ${day}. Choose another time.` };
  return second === undefined
    ? { value: iso(first) }
    : {
        problem: `${time} comes twice on ${day}, as the clocks go back. Choose another time, or add its offset from UTC.`,
      };
}

/** The order that a file's dates are in, and whether they leave it open. `usual` is the Vendor's country's. */
export function findDateOrder(
  cells: string[],
  usual: DateOrder,
  today: string,
): { order: DateOrder; isOpen: boolean } {
  // A file has many times but few days, so each day is read once.
  const dates = [...new Set(cells.map((cell) => cell.replace(/\d\d?:\d\d/, "01:00")))]
    .map((cell) => ({
      cell,
      dayFirst: readWritten(cell, "day_first", today)?.day,
      monthFirst: readWritten(cell, "month_first", today)?.day,
    }))
    .filter(({ dayFirst, monthFirst }) => dayFirst !== monthFirst);
  const forDay = dates.filter(({ monthFirst }) => !monthFirst).length;
  const forMonth = dates.filter(({ dayFirst }) => !dayFirst).length;
  // Nobody writes the month first with dots.
  const isDotted = dates.length > 0 && dates.every(({ cell }) => /\d\. ?\d+\./.test(cell));
  const proven = forDay > forMonth ? "day_first" : "month_first";
  return {
    order: forDay !== forMonth ? proven : isDotted ? "day_first" : usual,
    isOpen: dates.length > forDay + forMonth && forDay > 0 === forMonth > 0,
  };
}

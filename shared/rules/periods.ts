import type { Problems } from "./problems";
import { DAY, iso } from "./time";
import { fromWallTime } from "./wall-time";

// A calendar date is "YYYY-MM-DD", which compares correctly as text and knows no zone.

export const PERIOD_DAYS = [7, 30, 90] as const;
export const DEFAULT_DAYS = 30;
const MAX_YEARS = 10;

/** Both dates are included. */
export interface DateRange {
  from: string;
  to: string;
}

/** The last `days` days, or `from` and `to`. */
export interface PeriodChoice extends Partial<DateRange> {
  days?: number;
}

/** `start` is its Monday; `from` and `to` are its days inside the period. */
export interface Week extends DateRange {
  start: string;
  partial: boolean;
}

const dateOf = (utcMs: number): string => iso(utcMs).slice(0, 10);

export function addDays(date: string, days: number): string {
  return dateOf(Date.parse(date) + days * DAY);
}

function dayCount({ from, to }: DateRange): number {
  return (Date.parse(to) - Date.parse(from)) / DAY + 1;
}

/** The month that `date` is in, or the one `shift` months from it. */
export function monthOf(date: string, shift = 0): DateRange {
  const [year = 0, month = 0] = date.split("-").map(Number);
  return { from: dateOf(Date.UTC(year, month - 1 + shift)), to: dateOf(Date.UTC(year, month + shift, 0)) };
}

const dayStarts = new Map<string, number>();
const REMEMBERED_DAYS = 20_000;

/** The day's first instant, also where a clock change skips midnight or repeats it. */
export function startOfDay(date: string, zone: string): number {
  const key = `${date} ${zone}`;
  const known = dayStarts.get(key);
  if (known !== undefined) return known;

  const start = fromWallTime(`${date}T00:00`, zone);
  // Asking Intl costs about as much as the query that the answer goes into.
  if (dayStarts.size >= REMEMBERED_DAYS) dayStarts.clear();
  dayStarts.set(key, start);
  return start;
}

/** The date in the zone, worked out from remembered day starts. */
export function dateAt(epochMs: number, zone: string): string {
  const date = dateOf(epochMs);
  if (epochMs < startOfDay(date, zone)) return addDays(date, -1);
  const next = addDays(date, 1);
  return epochMs < startOfDay(next, zone) ? date : next;
}

/** The instants of a range: `since` is inside it, and `until` is the first that is not. */
export interface Bounds {
  since: string;
  until: string;
}

export function boundsOf({ from, to }: DateRange, zone: string): Bounds {
  return { since: iso(startOfDay(from, zone)), until: iso(startOfDay(addDays(to, 1), zone)) };
}

export function periodProblems({ days, from, to }: PeriodChoice): Problems {
  if (!from && !to) return {};
  if (days) return { days: "Give a number of days or two dates, not both." };
  if (!from) return { from: "Choose the first day too." };
  if (!to) return { to: "Choose the last day too." };
  if (to < from) return { to: "The last day cannot be before the first." };
  return dayCount({ from, to }) > MAX_YEARS * 366 ? { to: `Choose at most ${MAX_YEARS} years.` } : {};
}

export function periodOf({ days = DEFAULT_DAYS, from, to }: PeriodChoice, today: string): DateRange {
  return from && to ? { from, to } : { from: addDays(today, 1 - days), to: today };
}

/**
 * What a period is compared with: whole months with as many months before, this month so far with the
 * same days of the last, and anything else with as many days just before it.
 */
export function periodBefore(choice: PeriodChoice, today: string): DateRange {
  const period = periodOf(choice, today);
  const { from, to } = period;
  const lastDay = addDays(from, -1);
  if (choice.from && from === monthOf(from).from) {
    if (to === monthOf(to).to) {
      const months = Math.round(dayCount(period) / (365.25 / 12));
      return { from: monthOf(from, -months).from, to: lastDay };
    }
    if (to === today && from === monthOf(today).from) {
      const first = monthOf(from, -1).from;
      const sameDay = addDays(first, dayCount(period) - 1);
      return { from: first, to: sameDay < lastDay ? sameDay : lastDay };
    }
  }
  return { from: addDays(from, -dayCount(period)), to: lastDay };
}

/** Every week that the period touches, oldest first. */
export function weeksOf(period: DateRange): Week[] {
  const first = Date.parse(period.from);
  const last = Date.parse(period.to);
  const weeks: Week[] = [];
  for (
    let monday = first - ((new Date(first).getUTCDay() + 6) % 7) * DAY;
    monday <= last;
    monday += 7 * DAY
  ) {
    const start = dateOf(monday);
    const sunday = monday + 6 * DAY;
    weeks.push({
      start,
      from: monday < first ? period.from : start,
      to: sunday > last ? period.to : dateOf(sunday),
      partial: monday < first || sunday > last,
    });
  }
  return weeks;
}

/** The name of a period's exported history, less its extension. */
/** A part of the history must not pass for the whole period's. */
export function exportName(
  { from, to }: DateRange,
  filter: { status?: unknown; party_id?: string; q?: string | null },
): string {
  return `history-${from}-to-${to}${filter.status || filter.party_id || filter.q ? "-filtered" : ""}`;
}

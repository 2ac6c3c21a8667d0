import { periodQuery } from "@shared/contract/metrics";
import {
  DEFAULT_DAYS,
  monthOf,
  periodProblems,
  type DateRange,
  type PeriodChoice,
} from "@shared/rules/periods";
import { hasProblems } from "@shared/rules/problems";
import type { PeriodParams } from "@/constants/routes";

const MONTHS = "January February March April May June July August September October November December".split(
  " ",
);

function partsOf(date: string): { year: string; month: string; day: number } {
  return {
    year: date.slice(0, 4),
    month: MONTHS[Number(date.slice(5, 7)) - 1] ?? "",
    day: Number(date.slice(8)),
  };
}

/** "Dec" */
export function shortMonth(date: string): string {
  return partsOf(date).month.slice(0, 3);
}

/** "December 2030" */
export function monthName(date: string): string {
  const { month, year } = partsOf(date);
  return `${month} ${year}`;
}

export function dayOfMonth(date: string): number {
  return partsOf(date).day;
}

/** "December 2030", "8–14 Dec 2030", "8 Nov – 14 Dec 2030" or "8 Dec 2030 – 6 Jan 2031" */
export function rangeName({ from, to }: DateRange): string {
  const month = monthOf(from);
  if (from === month.from && to === month.to) return monthName(from);
  const dayAndMonth = (date: string): string => `${dayOfMonth(date)} ${shortMonth(date)}`;
  const firstYear = partsOf(from).year;
  const lastYear = partsOf(to).year;
  const last = `${dayAndMonth(to)} ${lastYear}`;
  if (from === to) return last;
  if (to <= month.to) return `${dayOfMonth(from)}–${last}`;
  return `${dayAndMonth(from)}${firstYear === lastYear ? "" : ` ${firstYear}`} – ${last}`;
}

/** The period in a screen's address. One that makes no sense gives way to the default. */
export function periodFromParams(params: PeriodParams = {}): PeriodChoice {
  const { data } = periodQuery.safeParse(params);
  if (!data || hasProblems(periodProblems(data))) return { days: DEFAULT_DAYS };
  return data.from ? { from: data.from, to: data.to } : { days: data.days ?? DEFAULT_DAYS };
}

/** Names all three, so that setting them clears the period that was there. */
export function periodToParams({ days, from, to }: PeriodChoice): PeriodParams {
  return { days: days?.toString(), from, to };
}

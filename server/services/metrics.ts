import type { routes } from "@shared/contract";
import type { Metrics, OperatorFigures, VendorFigures, WeekBar } from "@shared/contract/metrics";
import type { Output, Parsed } from "@shared/contract/route";
import { currencyDecimals } from "@shared/rules/money";
import {
  boundsOf,
  dateAt,
  periodBefore,
  periodOf,
  periodProblems,
  weeksOf,
  type Bounds,
  type DateRange,
  type PeriodChoice,
  type Week,
} from "@shared/rules/periods";
import { iso } from "@shared/rules/time";
import { requireValid } from "../refusal";
import { findPartners, findTallies, type Spans, type Tally } from "../storage/figures";
import type { Context, Viewer } from "./context";

/** The dates that a caller means, in their own time zone. */
export function chosenPeriod(viewer: Viewer, choice: PeriodChoice, now: number): DateRange {
  requireValid(periodProblems(choice));
  return periodOf(choice, dateAt(now, viewer.time_zone));
}

function share(part: number, whole: number): number | null {
  return whole === 0 ? null : part / whole;
}

/** Counts add up across tallies. Amounts never do: they come summed, a currency at a time. */
function countOf(
  tallies: Tally[],
  kind: Tally["kind"],
  currency?: string,
): { whole: number; part: number; amount?: number } {
  const counted = { whole: 0, part: 0, amount: undefined as number | undefined };
  for (const tally of tallies) {
    if (tally.kind !== kind || (currency && tally.currency !== currency)) continue;
    counted.whole += tally.whole;
    counted.part += tally.part;
    counted.amount = tally.amount;
  }
  return counted;
}

function currenciesOf(tallies: Tally[]): string[] {
  return [...new Set(tallies.map(({ currency }) => currency))].filter(Boolean).sort();
}

function deliveriesOf(
  tallies: Tally[],
): Pick<VendorFigures, "jobs_delivered" | "jobs_on_time" | "on_time_rate"> {
  const { whole, part } = countOf(tallies, "delivered");
  return { jobs_delivered: whole, jobs_on_time: part, on_time_rate: share(part, whole) };
}

/** Half rounds up. The point is moved in the text, since 1.005 × 100 is not 100.5 in floating point. */
function toMinorUnit(amount: number, currency: string): number {
  const decimals = currencyDecimals(currency);
  return Math.round(Number(`${amount}e${decimals}`)) / 10 ** decimals;
}

function vendorFigures(tallies: Tally[]): VendorFigures {
  const awarded = countOf(tallies, "awarded");
  return {
    total_requests: countOf(tallies, "posted").whole,
    jobs_awarded: awarded.whole,
    jobs_completed: awarded.part,
    completion_rate: share(awarded.part, awarded.whole),
    ...deliveriesOf(tallies),
    money: currenciesOf(tallies).map((currency) => {
      const spent = countOf(tallies, "delivered", currency);
      const won = countOf(tallies, "awarded", currency);
      return {
        currency,
        total_spend: spent.amount ?? 0,
        jobs_delivered: spent.whole,
        average_winning_price: won.amount ? toMinorUnit(won.amount, currency) : null,
        jobs_awarded: won.whole,
      };
    }),
  };
}

function operatorFigures(tallies: Tally[]): OperatorFigures {
  const standing = countOf(tallies, "bid");
  const withdrawn = countOf(tallies, "withdrawn").whole;
  return {
    bids_placed: standing.whole + withdrawn,
    bids_withdrawn: withdrawn,
    bids_won: standing.part,
    win_rate: share(standing.part, standing.whole),
    ...deliveriesOf(tallies),
    money: currenciesOf(tallies).map((currency) => {
      const { amount = 0, whole } = countOf(tallies, "delivered", currency);
      return { currency, earnings: amount, jobs_delivered: whole };
    }),
  };
}

function barsOf(weeks: Week[], tallies: Tally[]): WeekBar[] {
  const bars = weeks.map((week) => ({ ...week, jobs: 0, late: 0 }));
  for (const { kind, bucket, whole, part } of tallies) {
    const bar = kind === "delivered" && bars[bucket - 1];
    if (!bar) continue;
    bar.jobs += whole;
    bar.late += whole - part;
  }
  return bars;
}

interface Calendar {
  period: DateRange;
  before: DateRange;
  weeks: Week[];
  spans: Spans;
}

/** All day, everyone in a zone asks for the same few periods. */
const calendars = new Map<string, Calendar>();
const REMEMBERED_CALENDARS = 500;

function calendarFor(viewer: Viewer, choice: PeriodChoice, now: number): Calendar {
  const zone = viewer.time_zone;
  const today = dateAt(now, zone);
  const key = `${zone} ${today} ${choice.days} ${choice.from} ${choice.to}`;
  const known = calendars.get(key);
  if (known) return known;

  const period = chosenPeriod(viewer, choice, now);
  const before = periodBefore(choice, today);
  const weeks = weeksOf(period);
  const bounds = (range: DateRange): Bounds => boundsOf(range, zone);
  const spans = { period: bounds(period), earlier: bounds(before), weeks: weeks.map(bounds) };
  const calendar = { period, before, weeks, spans };
  if (calendars.size >= REMEMBERED_CALENDARS) calendars.clear();
  calendars.set(key, calendar);
  return calendar;
}

export async function showMetrics(
  { database, clock }: Context,
  viewer: Viewer,
  choice: PeriodChoice,
): Promise<Metrics> {
  const now = clock();
  const { period, before, weeks, spans } = calendarFor(viewer, choice, now);
  const tallies = await findTallies[viewer.role](database.db, viewer.id, spans);

  const current = tallies.filter(({ bucket }) => bucket > 0);
  const previous = tallies.filter(({ bucket }) => bucket === 0);
  const frame = { ...period, as_of: iso(now), weeks: barsOf(weeks, current) };
  if (viewer.role === "vendor") {
    return {
      role: "vendor",
      ...frame,
      ...vendorFigures(current),
      previous: { ...before, ...vendorFigures(previous) },
    };
  }
  const rated = countOf(current, "rated");
  return {
    role: "operator",
    ...frame,
    ...operatorFigures(current),
    rating_avg: rated.amount ?? null,
    rating_count: rated.whole,
    previous: { ...before, ...operatorFigures(previous) },
  };
}

export async function listPartners(
  { database, clock }: Context,
  viewer: Viewer,
  query: Parsed<typeof routes.listPartners, "query">,
): Promise<Output<typeof routes.listPartners>> {
  const bounds = boundsOf(chosenPeriod(viewer, query, clock()), viewer.time_zone);
  const rows = await findPartners[viewer.role](database.db, {
    viewer: viewer.id,
    limit: query.limit,
    ...bounds,
  });
  return {
    items: rows.map(({ id, business_name, jobs_delivered, jobs_on_time, money }) => ({
      id,
      business_name,
      jobs_delivered,
      jobs_on_time,
      on_time_rate: share(jobs_on_time, jobs_delivered),
      money,
    })),
    total: rows[0]?.total ?? 0,
  };
}

// Every figure worked out the slow and obvious way, with none of the product's code.
import { DECIMALS, type Entry } from "./random-history";
import type { User } from "./world";

export interface Dates {
  from: string;
  to: string;
}

const calendars = new Map<string, Intl.DateTimeFormat>();

export function dayOf(time: number, { profile: { time_zone } }: User) {
  if (!calendars.has(time_zone))
    calendars.set(time_zone, new Intl.DateTimeFormat("sv", { timeZone: time_zone }));
  return calendars.get(time_zone)!.format(time);
}

export function shift(date: string, days: number) {
  const moved = new Date(date);
  moved.setUTCDate(moved.getUTCDate() + days);
  return moved.toISOString().slice(0, 10);
}

const ratio = (part: unknown[], whole: unknown[]) => (whole.length ? part.length / whole.length : null);
const minorSum = (jobs: Entry[]) => jobs.reduce((sum, job) => sum + job.award!.price, 0);
const major = (minor: number, currency: Entry["currency"]) => Number(`${minor}e-${DECIMALS[currency]}`);
const currencies = (jobs: Entry[]) => [...new Set(jobs.map((job) => job.currency))].sort();
const isOnTime = (job: Entry) => job.ended! <= job.deadline;

function timeliness(delivered: Entry[]) {
  const onTime = delivered.filter(isOnTime);
  return {
    jobs_delivered: delivered.length,
    jobs_on_time: onTime.length,
    on_time_rate: ratio(onTime, delivered),
  };
}

export function sumsOf(delivered: Entry[]) {
  return currencies(delivered).map((currency) => ({
    currency,
    amount: major(minorSum(delivered.filter((job) => job.currency === currency)), currency),
  }));
}

export function rowsOf(ledger: Entry[], user: User, { from, to }: Dates) {
  const within = (time?: number) =>
    time !== undefined && from <= dayOf(time, user) && dayOf(time, user) <= to;
  const own = ledger.filter((entry) => entry.vendor === user || entry.award?.operator === user);
  const ended = own
    .filter((entry) => within(entry.ended))
    .sort((a, b) => b.ended! - a.ended! || (a.id < b.id ? 1 : -1));
  const placed = ledger
    .flatMap((entry) => entry.bids)
    .filter((bid) => bid.operator === user && within(bid.at));
  return {
    ended,
    delivered: ended.filter((entry) => entry.status === "delivered"),
    posted: own.filter((entry) => within(entry.posted)),
    awarded: own.filter((entry) => within(entry.award?.at)),
    placed,
    standing: placed.filter((bid) => !bid.withdrawn),
    rated: own.filter((entry) => entry.stars),
  };
}

export function figuresOf(ledger: Entry[], user: User, dates: Dates) {
  const { posted, awarded, delivered, placed, standing } = rowsOf(ledger, user, dates);
  const inCurrency = (jobs: Entry[], currency: string) => jobs.filter((job) => job.currency === currency);
  if (user.profile.role === "operator") {
    const won = standing.filter((bid) => bid.won);
    return {
      ...dates,
      ...timeliness(delivered),
      bids_placed: placed.length,
      bids_withdrawn: placed.length - standing.length,
      bids_won: won.length,
      win_rate: ratio(won, standing),
      money: sumsOf(delivered).map(({ currency, amount }) => ({
        currency,
        earnings: amount,
        jobs_delivered: inCurrency(delivered, currency).length,
      })),
    };
  }
  const completed = awarded.filter((entry) => entry.status === "delivered");
  return {
    ...dates,
    ...timeliness(delivered),
    total_requests: posted.length,
    jobs_awarded: awarded.length,
    jobs_completed: completed.length,
    completion_rate: ratio(completed, awarded),
    money: currencies([...awarded, ...delivered]).map((currency) => {
      const [won, paid] = [inCurrency(awarded, currency), inCurrency(delivered, currency)];
      return {
        currency,
        total_spend: major(minorSum(paid), currency),
        jobs_delivered: paid.length,
        average_winning_price: won.length ? major(Math.round(minorSum(won) / won.length), currency) : null,
        jobs_awarded: won.length,
      };
    }),
  };
}

export function ratingOf(ledger: Entry[], operator: User) {
  const stars = ledger.flatMap((entry) => (entry.award?.operator === operator && entry.stars) || []);
  const total = stars.reduce((sum, given) => sum + given, 0);
  return {
    rating_count: stars.length,
    rating_avg: stars.length ? Math.round((total * 10) / stars.length) / 10 : null,
  };
}

export function barsOf(ledger: Entry[], user: User, dates: Dates) {
  const weeks: string[][] = [];
  for (let day = dates.from; day <= dates.to; day = shift(day, 1)) {
    if (day === dates.from || new Date(day).getUTCDay() === 1) weeks.push([]);
    weeks.at(-1)!.push(day);
  }
  return weeks.map((days) => {
    const week = { from: days[0]!, to: days.at(-1)! };
    const { delivered } = rowsOf(ledger, user, week);
    let start = week.from;
    while (new Date(start).getUTCDay() !== 1) start = shift(start, -1);
    return {
      ...week,
      start,
      partial: days.length < 7,
      jobs: delivered.length,
      late: delivered.filter((job) => !isOnTime(job)).length,
    };
  });
}

export function partnersOf(delivered: Entry[], user: User) {
  const other = (job: Entry) => (job.vendor === user ? job.award!.operator : job.vendor);
  return [...new Set(delivered.map(other))]
    .map((partner) => {
      const jobs = delivered.filter((job) => other(job) === partner);
      return {
        id: partner.id,
        business_name: partner.profile.business_name,
        ...timeliness(jobs),
        money: sumsOf(jobs),
      };
    })
    .sort((a, b) => b.jobs_delivered - a.jobs_delivered || (a.id < b.id ? -1 : 1));
}

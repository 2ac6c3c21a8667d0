import type { Figure, Metrics, OperatorFigures, VendorFigures } from "@shared/contract/metrics";
import { DECIMAL_MARK, formatMoney, plural } from "./format";

export const FIGURE_WORDS: Record<Figure, { label: string; counted: string }> = {
  total_requests: {
    label: "Total requests",
    counted: "Every request that you posted in these dates, whatever became of it.",
  },
  completion_rate: {
    label: "Completion rate",
    counted:
      "Of the requests that you awarded in these dates, the share that has been delivered. A job that is still under way counts once it arrives.",
  },
  average_winning_price: {
    label: "Average winning price",
    counted: "The average of the bids that you accepted in these dates, whatever became of the job.",
  },
  total_spend: {
    label: "Total spend",
    counted: "The agreed prices of the jobs delivered in these dates. Failed and cancelled jobs add nothing.",
  },
  on_time_rate: {
    label: "On-time rate",
    counted:
      "Of the jobs delivered in these dates, the share that arrived at or before the deadline. A delivery recorded offline counts from when it happened.",
  },
  bids_placed: {
    label: "Bids placed",
    counted:
      "Every bid that you placed in these dates, withdrawn ones too. Editing a bid does not count again.",
  },
  win_rate: {
    label: "Win rate",
    counted:
      "Of the bids that you placed in these dates and did not withdraw, the share that was accepted. A pending bid counts as not won yet.",
  },
  jobs_delivered: {
    label: "Jobs delivered",
    counted: "The jobs that you delivered in these dates, whenever you won them.",
  },
  rating_avg: {
    label: "Average rating",
    counted: "The average of every rating that Vendors have given you, whatever the dates.",
  },
  earnings: {
    label: "Earnings",
    counted: "The agreed prices of the jobs delivered in these dates. Failed and cancelled jobs add nothing.",
  },
};

export const NO_FIGURE = "—";

export interface Change {
  direction: "up" | "down" | "same";
  /** "4", "3 points", "£12.00" */
  size: string;
  /** Left out where more is neither good nor bad. */
  better?: boolean;
}

export interface Tile {
  figure: Figure;
  /** Set on money, which has a tile for each currency. */
  currency?: string;
  value: string;
  parts?: string;
  change?: Change;
}

/** Only all is 100%, and only none is 0%. */
function wholePercent(rate: number): number {
  return rate === 0 || rate === 1 ? rate * 100 : Math.min(99, Math.max(1, Math.round(rate * 100)));
}

export function formatRate(rate: number | null): string {
  return rate === null ? NO_FIGURE : `${wholePercent(rate)}%`;
}

function formatParts(part: number, whole: number): string {
  return `${part.toLocaleString()} of ${whole.toLocaleString()}`;
}

/** One figure of one period. `amount` is what is compared, and is null where there is nothing to divide by. */
interface Measure extends Omit<Tile, "change"> {
  amount: number | null;
  formatChange: (size: number) => string;
}

function count(figure: Figure, amount: number, parts?: string): Measure {
  const format = (value: number): string => value.toLocaleString();
  return { figure, amount, value: format(amount), parts, formatChange: format };
}

function rate(figure: Figure, share: number | null, part: number, whole: number): Measure {
  return {
    figure,
    amount: share === null ? null : wholePercent(share),
    value: formatRate(share),
    parts: share === null ? undefined : formatParts(part, whole),
    formatChange: (points) => plural(points, "point"),
  };
}

function money(figure: Figure, currency: string, amount: number | null, jobs = 0): Measure {
  const format = (value: number): string => formatMoney(value, currency);
  return {
    figure,
    currency,
    amount,
    value: amount === null ? NO_FIGURE : format(amount),
    parts: jobs > 0 ? plural(jobs, "job") : undefined,
    formatChange: format,
  };
}

function measuresOf(period: VendorFigures | OperatorFigures, currencies: string[]): Measure[] {
  const onTime = rate("on_time_rate", period.on_time_rate, period.jobs_on_time, period.jobs_delivered);
  if ("bids_placed" in period) {
    const { bids_placed, bids_withdrawn: withdrawn } = period;
    return [
      count(
        "bids_placed",
        bids_placed,
        withdrawn > 0 ? `${withdrawn.toLocaleString()} withdrawn` : undefined,
      ),
      rate("win_rate", period.win_rate, period.bids_won, bids_placed - withdrawn),
      count("jobs_delivered", period.jobs_delivered),
      onTime,
      ...currencies.map((currency) => {
        const sums = period.money.find((entry) => entry.currency === currency);
        return money("earnings", currency, sums?.earnings ?? 0, sums?.jobs_delivered);
      }),
    ];
  }
  return [
    count("total_requests", period.total_requests),
    rate("completion_rate", period.completion_rate, period.jobs_completed, period.jobs_awarded),
    onTime,
    ...currencies.flatMap((currency) => {
      const sums = period.money.find((entry) => entry.currency === currency);
      return [
        money("average_winning_price", currency, sums?.average_winning_price ?? null, sums?.jobs_awarded),
        money("total_spend", currency, sums?.total_spend ?? 0, sums?.jobs_delivered),
      ];
    }),
  ];
}

const MORE_IS_BETTER: Figure[] = [
  "completion_rate",
  "on_time_rate",
  "win_rate",
  "jobs_delivered",
  "earnings",
];

function changeOf({ figure, amount, formatChange }: Measure, before?: number | null): Change | undefined {
  if (amount === null || before === null || before === undefined) return undefined;
  if (amount === before) return { direction: "same", size: "" };
  return {
    direction: amount > before ? "up" : "down",
    size: formatChange(Math.abs(amount - before)),
    better: MORE_IS_BETTER.includes(figure) ? amount > before : undefined,
  };
}

export function isQuiet(period: VendorFigures | OperatorFigures): boolean {
  const started = "bids_placed" in period ? period.bids_placed : period.total_requests + period.jobs_awarded;
  return started + period.jobs_delivered === 0;
}

/** The role's tiles. Money with no jobs behind it is shown in the profile's own currency. */
export function tilesOf(metrics: Metrics, ownCurrency: string): Tile[] {
  const currencies = metrics.money.length > 0 ? metrics.money.map(({ currency }) => currency) : [ownCurrency];
  const earlier = isQuiet(metrics.previous) ? [] : measuresOf(metrics.previous, currencies);
  const tiles = measuresOf(metrics, currencies).map((measure, index): Tile => {
    const { figure, currency, value, parts } = measure;
    return { figure, currency, value, parts, change: changeOf(measure, earlier[index]?.amount) };
  });
  if (metrics.role === "vendor") return tiles;
  const { rating_avg, rating_count } = metrics;
  const value = rating_avg?.toFixed(1).replace(".", DECIMAL_MARK) ?? NO_FIGURE;
  return [...tiles, { figure: "rating_avg", value, parts: plural(rating_count, "rating") }];
}

export function changeWords({ direction, size }: Change): string {
  return direction === "same" ? "no change" : `${direction} ${size}`;
}

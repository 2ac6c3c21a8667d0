import { z } from "zod";
import { BID_STATUSES } from "../rules/bid";
import { ENDED_STATUSES, STATUSES } from "../rules/lifecycle";
import { PERIOD_DAYS } from "../rules/periods";
import { isPlausibleTime } from "../rules/time";
import { id, page, pageQuery, queryList, queryNumber, searchText, time } from "./common";
import { route } from "./route";

const day = z.iso.date();

const chosenDay = z.iso
  .date({ error: "Give a real date, like 2031-03-17.", abort: true })
  .refine((value) => isPlausibleTime(Date.parse(value)), "The year must be from 2000 to 2199.");

/** The last 30 days unless told otherwise. Days are those of the profile's time zone. */
export const periodQuery = z.object({
  days: queryNumber(
    z.number().refine((days) => PERIOD_DAYS.some((offered) => offered === days), "Use 7, 30 or 90 days."),
  ).optional(),
  from: chosenDay.optional(),
  to: chosenDay.optional(),
});

const historyFilter = periodQuery.extend({
  status: queryList(ENDED_STATUSES).optional(),
  q: searchText,
  /** Only jobs with this Operator or Vendor. */
  party_id: z.uuid({ error: "Give the other party's id." }).optional(),
});
export type HistoryFilter = z.output<typeof historyFilter>;

/** From 0 to 1, or null when there is nothing to divide by. */
const rate = z.number().nullable();

const Deliveries = z.object({ jobs_delivered: z.int(), jobs_on_time: z.int(), on_time_rate: rate });

export const VendorFigures = Deliveries.extend({
  total_requests: z.int(),
  jobs_awarded: z.int(),
  /** Of the jobs awarded in the period, those that have been delivered, whenever that was. */
  jobs_completed: z.int(),
  completion_rate: rate,
  money: z.array(
    z.object({
      currency: z.string(),
      total_spend: z.number(),
      jobs_delivered: z.int(),
      average_winning_price: z.number().nullable(),
      jobs_awarded: z.int(),
    }),
  ),
});
export type VendorFigures = z.output<typeof VendorFigures>;

export const OperatorFigures = Deliveries.extend({
  bids_placed: z.int(),
  bids_withdrawn: z.int(),
  bids_won: z.int(),
  win_rate: rate,
  money: z.array(z.object({ currency: z.string(), earnings: z.number(), jobs_delivered: z.int() })),
});
export type OperatorFigures = z.output<typeof OperatorFigures>;

/** `start` is the week's Monday; `from` and `to` are its days inside the period. */
export const WeekBar = z.object({
  start: day,
  from: day,
  to: day,
  partial: z.boolean(),
  jobs: z.int(),
  late: z.int(),
});
export type WeekBar = z.output<typeof WeekBar>;

const dates = { from: day, to: day };
const frame = { ...dates, as_of: time, weeks: z.array(WeekBar) };

export const Metrics = z.discriminatedUnion("role", [
  VendorFigures.extend({ ...frame, role: z.literal("vendor"), previous: VendorFigures.extend(dates) }),
  OperatorFigures.extend({
    ...frame,
    role: z.literal("operator"),
    previous: OperatorFigures.extend(dates),
    /** Of all time. */
    rating_avg: z.number().nullable(),
    rating_count: z.int(),
  }),
]);
export type Metrics = z.output<typeof Metrics>;

export const FIGURES = {
  vendor: ["total_requests", "completion_rate", "on_time_rate", "average_winning_price", "total_spend"],
  operator: ["bids_placed", "win_rate", "jobs_delivered", "on_time_rate", "rating_avg", "earnings"],
} as const;
export type Figure = (typeof FIGURES)[keyof typeof FIGURES][number];
const ALL_FIGURES = [...new Set<Figure>([...FIGURES.vendor, ...FIGURES.operator])];

/** In each kind of row, `at` is the time that puts it in the period. */
export const JobRow = z.object({
  id,
  at: time,
  reference: z.string(),
  status: z.enum(STATUSES),
  description: z.string(),
  pickup_area: z.string(),
  dropoff_area: z.string(),
  /** The business name of the Vendor's Operator, or of the Operator's Vendor. */
  party_name: z.string().nullable(),
  agreed_amount: z.number().nullable(),
  currency: z.string(),
  deliver_by: time,
  ended_at: time.nullable(),
  failure_reason: z.string().nullable(),
});
export type JobRow = z.output<typeof JobRow>;

const ofRequest = { id, request_id: id, reference: z.string(), at: time };

export const FigureRow = z.discriminatedUnion("kind", [
  JobRow.extend({ kind: z.literal("job") }),
  z.object({
    ...ofRequest,
    kind: z.literal("bid"),
    status: z.enum(BID_STATUSES),
    amount: z.number(),
    currency: z.string(),
    pickup_area: z.string(),
    dropoff_area: z.string(),
  }),
  z.object({
    ...ofRequest,
    kind: z.literal("rating"),
    stars: z.int(),
    comment: z.string().nullable(),
    party_name: z.string(),
  }),
]);
export type FigureRow = z.output<typeof FigureRow>;

export const Partner = Deliveries.extend({
  id,
  business_name: z.string(),
  money: z.array(z.object({ currency: z.string(), amount: z.number() })),
});
export type Partner = z.output<typeof Partner>;

export const metricRoutes = {
  metrics: route({
    method: "get",
    path: "/metrics",
    summary: "Your figures for a period and for the one before it",
    access: "profile",
    query: periodQuery,
    output: Metrics,
  }),
  listFigureRows: route({
    method: "get",
    path: "/metrics/rows",
    summary: "Exactly the rows that a figure counts, newest first",
    access: "profile",
    query: periodQuery.extend(pageQuery.shape).extend({
      figure: z.enum(ALL_FIGURES, { error: `Use ${ALL_FIGURES.join(", ")}.` }),
      /** Narrows a figure of money to one of its currencies. */
      currency: z
        .string()
        .regex(/^[A-Z]{3}$/, "Give a three-letter currency code, like GBP.")
        .optional(),
    }),
    output: page(FigureRow),
  }),
  listPartners: route({
    method: "get",
    path: "/metrics/partners",
    summary: "Who your deliveries in a period were with, busiest first. `total` counts them all",
    access: "profile",
    query: periodQuery.extend({ limit: pageQuery.shape.limit }),
    output: z.object({ items: z.array(Partner), total: z.int() }),
  }),
  listHistory: route({
    method: "get",
    path: "/history",
    summary: "Your requests or jobs that ended in a period, newest first",
    access: "profile",
    query: historyFilter.extend(pageQuery.shape),
    output: page(JobRow),
  }),
  exportHistory: route({
    method: "get",
    path: "/history.csv",
    summary: "All of that history as a file. With a decimal comma, semicolons part the columns",
    access: "profile",
    query: historyFilter.extend({
      decimal_mark: z.enum([".", ","], { error: "Use a point or a comma." }).default("."),
    }),
    produces: "text/csv",
  }),
  receipt: route({
    method: "get",
    path: "/requests/:id/receipt",
    summary: "A delivery's proof, as one self-contained page to print",
    access: "profile",
    produces: "text/html",
  }),
};

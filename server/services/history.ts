import type { Readable } from "node:stream";
import { z } from "zod";
import type { routes } from "@shared/contract";
import type { Page, PageQuery } from "@shared/contract/common";
import {
  FIGURES,
  type Figure,
  type FigureRow,
  type HistoryFilter,
  type JobRow,
} from "@shared/contract/metrics";
import type { Parsed } from "@shared/contract/route";
import { ENDED_STATUSES, STATUSES, type Status } from "@shared/rules/lifecycle";
import { boundsOf, exportName, type Bounds, type PeriodChoice } from "@shared/rules/periods";
import { foldText } from "@shared/rules/text";
import { instant } from "@shared/rules/time";
import { invalid } from "../refusal";
import type { Db } from "../storage/database";
import {
  findAwarded,
  findEnded,
  findExported,
  findPlacedBids,
  findPosted,
  findReceivedRatings,
  type ExportRow,
  type JobFilter,
  type RowFinder,
  type Slice,
} from "../storage/history";
import { historyCsv } from "../templates/history-csv";
import type { Context, Viewer } from "./context";
import { expireLapsed } from "./expiry";
import { chosenPeriod } from "./metrics";
import { FIRST_ID, pageOf } from "./paging";

type Position = Slice["after"];

const position = z.object({ at: instant, id: z.guid() });
const ALL_TIME: Bounds = { since: "-infinity", until: "infinity" };
/** Small enough that other users get their turn between batches. */
const EXPORT_BATCH = 500;

function pageWithin<Row extends Position>(
  viewer: Viewer,
  { since, until }: Bounds,
  query: PageQuery,
  find: (slice: Slice) => Promise<Row[]>,
): Promise<Page<Row>> {
  const start = { at: until, id: FIRST_ID };
  return pageOf(
    query,
    { position, start },
    // A cursor from a later period must not reach past this one's end.
    (after, limit) => find({ viewer: viewer.id, since, after: after.at < until ? after : start, limit }),
    (row) => row,
  );
}

function boundsFor({ clock }: Context, viewer: Viewer, choice: PeriodChoice): Bounds {
  return boundsOf(chosenPeriod(viewer, choice, clock()), viewer.time_zone);
}

/** Settles what the filter means. An expiry that is due has to be stored before it can be listed. */
async function readyFilter(
  context: Context,
  viewer: Viewer,
  { status, q, party_id }: HistoryFilter,
): Promise<JobFilter> {
  const statuses: readonly Status[] = status ?? ENDED_STATUSES;
  if (viewer.role === "vendor" && statuses.includes("expired")) await expireLapsed(context, viewer.id);
  return { statuses, q: q && foldText(q), party: party_id ?? null, currency: null };
}

export async function listHistory(
  context: Context,
  viewer: Viewer,
  query: HistoryFilter & PageQuery,
): Promise<Page<JobRow>> {
  const bounds = boundsFor(context, viewer, query);
  const filter = await readyFilter(context, viewer, query);
  return pageWithin(viewer, bounds, query, (slice) =>
    findEnded[viewer.role](context.database.db, { ...slice, ...filter }),
  );
}

async function* everyRow(
  db: Db,
  viewer: Viewer,
  { since, until }: Bounds,
  filter: JobFilter,
): AsyncGenerator<ExportRow> {
  let after: Position | undefined = { at: until, id: FIRST_ID };
  while (after) {
    const slice = { viewer: viewer.id, since, after, limit: EXPORT_BATCH };
    const rows: ExportRow[] = await findExported[viewer.role](db, { ...slice, ...filter });
    yield* rows;
    const last = rows[EXPORT_BATCH - 1];
    after = last && { at: last.at, id: last.id };
  }
}

/** Rows are read only as fast as the file is taken, and no connection is held in between. */
export async function exportHistory(
  context: Context,
  viewer: Viewer,
  query: Parsed<typeof routes.exportHistory, "query">,
): Promise<{ name: string; content: Readable }> {
  const period = chosenPeriod(viewer, query, context.clock());
  const filter = await readyFilter(context, viewer, query);
  const rows = everyRow(context.database.db, viewer, boundsOf(period, viewer.time_zone), filter);
  return { name: exportName(period, query), content: historyCsv(rows, viewer, query.decimal_mark) };
}

export async function listFigureRows(
  context: Context,
  viewer: Viewer,
  query: Parsed<typeof routes.listFigureRows, "query">,
): Promise<Page<FigureRow>> {
  const { db } = context.database;
  const { figure, currency = null } = query;
  const offered: readonly Figure[] = FIGURES[viewer.role];
  if (!offered.includes(figure)) throw invalid({ figure: `Use ${offered.join(", ")}.` });
  const bounds = boundsFor(context, viewer, query);
  await expireLapsed(context, viewer.id);

  const jobs = (find: RowFinder<JobRow, JobFilter>, statuses: readonly Status[]): Promise<Page<FigureRow>> =>
    pageWithin(viewer, bounds, query, async (slice) => {
      const rows = await find(db, { ...slice, statuses, currency, q: null, party: null });
      return rows.map((row) => ({ kind: "job" as const, ...row }));
    });

  switch (figure) {
    case "total_requests":
      return jobs(findPosted, STATUSES);
    case "completion_rate":
    case "average_winning_price":
      return jobs(findAwarded, STATUSES);
    case "jobs_delivered":
    case "on_time_rate":
    case "total_spend":
    case "earnings":
      return jobs(findEnded[viewer.role], ["delivered"]);
    case "bids_placed":
    case "win_rate":
      return pageWithin(viewer, bounds, query, (slice) =>
        findPlacedBids(db, { ...slice, withdrawnToo: figure === "bids_placed" }),
      );
    case "rating_avg":
      return pageWithin(viewer, ALL_TIME, query, (slice) => findReceivedRatings(db, slice));
  }
}

import { parse } from "csv-parse/sync";
import fc from "fast-check";
import { expect, test } from "vitest";
import { routes } from "@shared/contract";
import type { Page } from "@shared/contract/common";
import { FIGURES, type Figure } from "@shared/contract/metrics";
import { serverForFile } from "../support/file-server";
import {
  barsOf,
  dayOf,
  figuresOf,
  partnersOf,
  ratingOf,
  rowsOf,
  shift,
  sumsOf,
  type Dates,
} from "../support/plain-figures";
import { DECIMALS, play, plot, type Entry } from "../support/random-history";
import type { User } from "../support/world";

const server = await serverForFile({ frozenAt: "2030-01-01T00:00:00Z" });

const OTHER_ZONES = [
  "Asia/Kathmandu",
  "Pacific/Kiritimati",
  "Pacific/Pago_Pago",
  "Australia/Lord_Howe",
  "America/New_York",
  "UTC",
];

async function everyItem<Item>(
  fetchPage: (cursor?: string) => Promise<Page<Item>>,
  cursor?: string,
): Promise<Item[]> {
  const { items, next_cursor } = await fetchPage(cursor);
  return next_cursor ? [...items, ...(await everyItem(fetchPage, next_cursor))] : items;
}

const idsOf = (rows: { id: string }[]) => rows.map(({ id }) => id);

async function checkTiles(ledger: Entry[], user: User, query: object, dates: Dates, before: Dates) {
  const { role } = user.profile;
  expect(await user.ok(routes.metrics, { query })).toEqual({
    role,
    as_of: server.fromNow(0),
    ...figuresOf(ledger, user, dates),
    ...(role === "operator" && ratingOf(ledger, user)),
    weeks: barsOf(ledger, user, dates),
    previous: figuresOf(ledger, user, before),
  });
}

async function checkRows(ledger: Entry[], user: User, query: object, dates: Dates) {
  const { ended, delivered, posted, awarded, placed, standing, rated } = rowsOf(ledger, user, dates);
  const history = await everyItem((cursor) =>
    user.ok(routes.listHistory, { query: { ...query, cursor, limit: 7 } }),
  );
  expect(history.map(({ id, status }) => [id, status])).toEqual(ended.map(({ id, status }) => [id, status]));

  const file = await user.call(routes.exportHistory, { query });
  const lines: Record<string, string>[] = parse(file.bytes, { bom: true, columns: true });
  expect(lines.map((line) => [line.Reference, line.Ended!.slice(0, 10)])).toEqual(
    history.map(({ reference }, index) => [reference, dayOf(ended[index]!.ended!, user)]),
  );
  for (const { currency, amount } of sumsOf(delivered)) {
    const cells = lines
      .filter((line) => line.Currency === currency)
      .map((line) => line.Spend ?? line.Earnings!);
    const minor = cells.reduce((sum, cell) => sum + Number(cell.replace(".", "")), 0);
    expect(minor / 10 ** DECIMALS[currency]).toBe(amount);
  }

  const partners = partnersOf(delivered, user);
  expect(await user.ok(routes.listPartners, { query })).toEqual({ items: partners, total: partners.length });

  const counted: Partial<Record<Figure, { id: string }[]>> = {
    total_requests: posted,
    completion_rate: awarded,
    average_winning_price: awarded,
    bids_placed: placed,
    win_rate: standing,
    rating_avg: rated,
  };
  for (const figure of FIGURES[user.profile.role]) {
    const rows = await everyItem((cursor) =>
      user.ok(routes.listFigureRows, { query: { ...query, figure, cursor } }),
    );
    const listed = rows.map((row) => (row.kind === "rating" ? row.request_id : row.id));
    expect(listed.sort(), figure).toEqual(idsOf(counted[figure] ?? delivered).sort());
  }
}

test.each([
  ["London's clocks going forward", "2031-04-02T22:59:59.999Z", "Europe/London"],
  ["London's clocks going back", "2031-10-28T00:00:00.000Z", "Europe/London"],
  ["a midnight that Santiago skips", "2031-09-10T12:00:00.000Z", "America/Santiago"],
  ["a midnight that Havana repeats", "2031-11-04T05:00:00.000Z", "America/Havana"],
  ["the end of a year", "2031-12-31T23:30:00.000Z", "Pacific/Auckland"],
  ["a leap day", "2032-03-02T08:00:00.000Z", "America/Los_Angeles"],
])("around %s, tiles, bars, rows, history and CSV equal a plain calculation", async (_, now, zone) => {
  server.clock.set(now);
  const worlds = fc.record({
    zones: fc.tuple(fc.constantFrom(...OTHER_ZONES), fc.constantFrom(...OTHER_ZONES)),
    plots: fc.array(plot, { minLength: 45, maxLength: 45 }),
  });
  const property = fc.asyncProperty(worlds, async ({ zones, plots }) => {
    const users = await Promise.all([
      server.vendor({ time_zone: zone, business_name: "First shop" }),
      server.vendor({ time_zone: zones[0], business_name: "Second shop" }),
      server.operator({ time_zone: zone, business_name: "First fleet" }),
      server.operator({ time_zone: zones[1], business_name: "Second fleet" }),
    ]);
    const ledger: Entry[] = [];
    for (const story of plots) {
      const active = ledger.filter(({ status }) => status === "awarded").length;
      ledger.push(await play(server, users, story, active < 4));
    }
    expect(ledger.filter(({ status }) => status === "delivered").length).toBeGreaterThan(10);

    for (const user of users) {
      const today = dayOf(server.now(), user);
      const lastDays = (days: number, to: string) => ({ from: shift(to, 1 - days), to });
      const monthBefore = (date: string) => {
        const to = shift(`${date.slice(0, 8)}01`, -1);
        return { from: `${to.slice(0, 8)}01`, to };
      };
      const lastMonth = monthBefore(today);
      await checkRows(ledger, user, { days: 30 }, lastDays(30, today));
      await checkRows(ledger, user, lastMonth, lastMonth);
      await checkTiles(ledger, user, lastMonth, lastMonth, monthBefore(lastMonth.from));
      for (const days of [7, 30, 90]) {
        await checkTiles(ledger, user, { days }, lastDays(days, today), lastDays(days, shift(today, -days)));
      }
    }
  });
  await fc.assert(property, {
    seed: Date.parse(now) % 2 ** 31,
    numRuns: Number(process.env.FIGURE_RUNS ?? 1),
    endOnFailure: true,
    unbiased: true,
  });
});

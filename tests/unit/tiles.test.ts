import { expect, test } from "vitest";
import type { Metrics } from "@shared/contract/metrics";
import { formatRate, tilesOf } from "@/domain/figures";
import { joinParts } from "@/domain/format";
import { outcomeLook } from "@/domain/outcome";
import { periodFromParams, rangeName } from "@/domain/period";

const period = (jobs: number, onTime: number, earnings: number) => ({
  from: "2031-03-01",
  to: "2031-03-31",
  bids_placed: jobs,
  bids_withdrawn: 0,
  bids_won: jobs,
  win_rate: jobs ? 1 : null,
  jobs_delivered: jobs,
  jobs_on_time: onTime,
  on_time_rate: jobs ? onTime / jobs : null,
  money: jobs ? [{ currency: "EUR", earnings, jobs_delivered: jobs }] : [],
});

function tiles(current: ReturnType<typeof period>, previous: ReturnType<typeof period>) {
  const frame = { as_of: "2031-04-01T00:00:00.000Z", weeks: [], rating_avg: null, rating_count: 0 };
  const metrics: Metrics = { role: "operator", ...frame, ...current, previous };
  return Object.fromEntries(tilesOf(metrics, "GBP").map((tile) => [tile.figure, tile]));
}

test("a tile has its parts, and its change on the period before", () => {
  expect(tiles(period(36, 34, 0.3), period(10, 10, 0.1))).toMatchObject({
    on_time_rate: {
      value: "94%",
      parts: "34 of 36",
      change: { direction: "down", size: "6 points", better: false },
    },
    win_rate: { change: { direction: "same" } },
    earnings: {
      currency: "EUR",
      change: { direction: "up", size: expect.stringMatching(/\b0[.,]20\b/), better: true },
    },
  });
});

test("a period with no work before it shows no change, and one with no jobs no rate", () => {
  expect(Object.values(tiles(period(3, 3, 30), period(0, 0, 0))).filter(({ change }) => change)).toEqual([]);
  expect(tiles(period(0, 0, 0), period(3, 3, 30)).on_time_rate).toMatchObject({
    value: "—",
    change: undefined,
  });
});

test("only all is 100% and only none is 0%", () => {
  expect([1, 0.999, 0.001, 0].map(formatRate)).toEqual(["100%", "99%", "1%", "0%"]);
});

test("a delivery is on time at its deadline, and a minute late just after", () => {
  const deliver_by = "2031-03-17T14:00:00.000Z";
  const labelAt = (ended_at: string) => outcomeLook({ status: "delivered", deliver_by, ended_at }).label;
  expect([deliver_by, "2031-03-17T14:00:00.001Z"].map(labelAt)).toEqual(["On time", "1 min late"]);
});

test("an Arabic name cannot reorder the reference beside it", () => {
  expect(joinParts(["Leeds", null, "نور", "7K4-M2Q"])).toBe("Leeds · \u200e\u2068نور\u2069 · 7K4-M2Q");
});

test.each([
  ["2031-03-01", "2031-03-31", "March 2031"],
  ["2031-03-03", "2031-03-09", "3–9 Mar 2031"],
  ["2030-12-30", "2031-01-05", "30 Dec 2030 – 5 Jan 2031"],
])("%s to %s reads as %s", (from, to, name) => {
  expect(rangeName({ from, to })).toBe(name);
});

test("an address with a senseless period shows the last 30 days", () => {
  for (const params of [{ days: "12" }, { from: "2031-03-02", to: "2031-03-01" }, { from: "soon" }]) {
    expect(periodFromParams(params)).toEqual({ days: 30 });
  }
});

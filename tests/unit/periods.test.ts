import { describe, expect, test } from "vitest";
import {
  boundsOf,
  dateAt,
  monthOf,
  periodBefore,
  periodOf,
  periodProblems,
  startOfDay,
  weeksOf,
} from "@shared/rules/periods";
import { iso } from "@shared/rules/time";

describe("a day in a time zone", () => {
  test.each([
    ["an ordinary summer day", "2031-07-01", "Europe/London", "2031-06-30T23:00:00.000Z"],
    ["a zone on the three-quarter hour", "2031-01-01", "Asia/Kathmandu", "2030-12-31T18:15:00.000Z"],
    ["a zone 14 hours ahead", "2031-01-01", "Pacific/Kiritimati", "2030-12-31T10:00:00.000Z"],
    ["a skipped midnight", "2024-09-08", "America/Santiago", "2024-09-08T04:00:00.000Z"],
    ["a repeated last hour", "2024-04-07", "America/Santiago", "2024-04-07T04:00:00.000Z"],
    ["a repeated midnight", "2024-11-03", "America/Havana", "2024-11-03T04:00:00.000Z"],
  ])("starts at the right instant with %s", (_, date, zone, start) => {
    expect(iso(startOfDay(date, zone))).toBe(start);
    expect(dateAt(Date.parse(start), zone)).toBe(date);
    expect(dateAt(Date.parse(start) - 1, zone) < date).toBe(true);
  });

  test("lasts 23 hours when the clocks go forward", () => {
    expect(boundsOf({ from: "2031-03-30", to: "2031-03-30" }, "Europe/London")).toEqual({
      since: "2031-03-30T00:00:00.000Z",
      until: "2031-03-30T23:00:00.000Z",
    });
  });
});

describe("a period", () => {
  test("of days includes today, and is 30 days unless told", () => {
    expect(periodOf({ days: 7 }, "2031-01-03")).toEqual({ from: "2030-12-28", to: "2031-01-03" });
    expect(periodOf({}, "2031-01-30")).toEqual({ from: "2031-01-01", to: "2031-01-30" });
  });

  test("of a month knows leap years and year ends", () => {
    expect(monthOf("2032-03-31", -1)).toEqual({ from: "2032-02-01", to: "2032-02-29" });
    expect(monthOf("2032-01-15", -1)).toEqual({ from: "2031-12-01", to: "2031-12-31" });
  });

  test.each([
    ["the last days", { days: 7 }, "2031-03-07", "2031-02-22", "2031-02-28"],
    ["a month", { from: "2031-03-01", to: "2031-03-31" }, "2031-06-01", "2031-02-01", "2031-02-28"],
    ["a quarter", { from: "2031-01-01", to: "2031-03-31" }, "2031-06-01", "2030-10-01", "2030-12-31"],
    ["this month", { from: "2031-03-01", to: "2031-03-07" }, "2031-03-07", "2031-02-01", "2031-02-07"],
    ["a long month", { from: "2031-03-01", to: "2031-03-30" }, "2031-03-30", "2031-02-01", "2031-02-28"],
    ["other dates", { from: "2031-03-01", to: "2031-03-07" }, "2031-06-01", "2031-02-22", "2031-02-28"],
  ])("compares %s with its like", (_, choice, today, from, to) => {
    expect(periodBefore(choice, today)).toEqual({ from, to });
  });

  test("has weeks from Monday, with the part weeks marked", () => {
    expect(weeksOf({ from: "2030-12-29", to: "2031-01-06" })).toEqual([
      { start: "2030-12-23", from: "2030-12-29", to: "2030-12-29", partial: true },
      { start: "2030-12-30", from: "2030-12-30", to: "2031-01-05", partial: false },
      { start: "2031-01-06", from: "2031-01-06", to: "2031-01-06", partial: true },
    ]);
  });

  test.each([
    [{ from: "2031-01-01" }, "to"],
    [{ to: "2031-01-01" }, "from"],
    [{ from: "2031-01-02", to: "2031-01-01" }, "to"],
    [{ from: "2001-01-01", to: "2031-01-01" }, "to"],
    [{ days: 7, from: "2031-01-01", to: "2031-01-02" }, "days"],
  ])("is refused as %o, naming the field", (choice, field) => {
    expect(Object.keys(periodProblems(choice))).toEqual([field]);
  });
});

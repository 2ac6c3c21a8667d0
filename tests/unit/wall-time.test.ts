import fc from "fast-check";
import { describe, expect, it, onTestFinished, vi } from "vitest";
import { iso, MINUTE } from "@shared/rules/time";
import { fromWallTime, instantsShowing, wallDate, wallTime } from "@shared/rules/wall-time";

describe("wall-clock times", () => {
  it("reads midnight as the start of the new day", () => {
    expect(wallTime(Date.parse("2031-06-01T23:00:00Z"), "Europe/London")).toBe("2031-06-02T00:00");
  });

  it("moves a time that the clocks skip forward with them", () => {
    expect(instantsShowing("2031-03-30T01:30", "Europe/London")).toEqual([]);
    expect(wallTime(fromWallTime("2031-03-30T01:30", "Europe/London"), "Europe/London")).toBe(
      "2031-03-30T02:30",
    );
  });

  it("gives both instants of a time that the clocks repeat", () => {
    expect(instantsShowing("2031-10-26T01:30", "Europe/London").map(iso)).toEqual([
      "2031-10-26T00:30:00.000Z",
      "2031-10-26T01:30:00.000Z",
    ]);
  });

  it("counts days by the calendar, also over a 25-hour day", () => {
    expect(wallDate(Date.parse("2031-10-25T23:10:00Z"), "Europe/London", 1)).toBe("2031-10-27");
  });

  it.each([
    ["Europe/Kyiv", "2031-07-01T15:00"],
    ["America/Ciudad_Juarez", "2031-07-01T06:00"],
    ["America/Coyhaique", "2031-07-01T09:00"],
  ])("reads %s on a phone that is older than the name", (zone, shown) => {
    const { DateTimeFormat } = Intl;
    const asked = vi.spyOn(Intl, "DateTimeFormat").mockImplementation(function (locale, options) {
      if (options?.timeZone === zone) throw new RangeError("Invalid timezone name!");
      return new DateTimeFormat(locale, options);
    });
    onTestFinished(() => asked.mockRestore());
    expect(wallTime(Date.parse("2031-07-01T12:00Z"), zone)).toBe(shown);
  });

  it("finds every instant again from what the clocks showed", () => {
    const zones = fc.constantFrom(
      "Europe/London",
      "America/Santiago",
      "Australia/Lord_Howe",
      "Asia/Kathmandu",
    );
    const minutes = fc.integer({ min: Date.UTC(2030, 0) / MINUTE, max: Date.UTC(2032, 0) / MINUTE });
    fc.assert(
      fc.property(zones, minutes, (zone, minute) => {
        expect(instantsShowing(wallTime(minute * MINUTE, zone), zone)).toContain(minute * MINUTE);
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});

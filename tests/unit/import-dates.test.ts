import { describe, expect, it } from "vitest";
import { findDateOrder, readWritten, toInstant } from "../../server/services/import/dates";

const TODAY = "2031-03-10";
const read = (typed: string) => readWritten(typed, "day_first", TODAY);
const inLondon = (typed: string) => toInstant(read(typed)!, "Europe/London");

describe("dates and times in a cell", () => {
  it.each([
    "2031-03-17 14:00",
    "2031-03-17T14:00:00",
    "2031-03-17T14:00:00.000Z",
    "2031-03-17T15:00+01:00",
    "2031-03-17 19:30 +0530",
    "2031-03-17 09:00:00 UTC-5",
    "2031/3/17 14:00",
    "20310317 14:00",
    "17/03/2031 14:00",
    "17/3/31 14:00",
    "17-03-2031 14:00:00",
    "17.03.2031, 14.00",
    "17. März 2031 14 Uhr",
    "17 mars 2031 à 14h00",
    "17 Mar 2031 2pm",
    "17-Mar-31 2:00 PM",
    "Monday 17th March at 2 p.m.",
    "March 17, 2031 2:00:00 PM",
    "14:00 17/03/2031",
    "2pm 17-03-2031",
    "14:00 17-03-31",
    "17/03 14:00",
    "2031年3月17日 14:00",
    "１７/０３/２０３１ １４:００",
    "47924.58333",
    "47924,5833333333",
  ])("reads %s", (typed) => {
    expect(inLondon(typed)).toEqual({ value: "2031-03-17T14:00:00.000Z" });
  });

  it("reads the ends of the twelve-hour clock, and days by name", () => {
    expect(read("today 12am")).toEqual({ day: TODAY, time: "00:00" });
    expect(read("tomorrow 12:30 pm")).toEqual({ day: "2031-03-11", time: "12:30" });
    expect(read("noon")).toEqual({ time: "12:00" });
  });

  it.each([
    "31/02/2031 14:00",
    "17/03/2031 24:30",
    "17/03/2031 14:00 EST",
    "17/03/2031 14:00-16:00",
    "14:00-16:00",
    "09:00-12:00",
    "17/03/2031 09:00 - 12:00",
    "March 2031",
    "Friday",
    "ASAP",
    "1400",
  ])("makes nothing of %s", (typed) => {
    expect(read(typed)).toBeNull();
  });

  it("says what is missing", () => {
    expect(inLondon("17/03/2031").problem).toMatch(/Add the time of day/);
    expect(inLondon("14:00").problem).toMatch(/Add the day/);
  });

  it("follows summer time, and refuses the hour that is skipped or repeated", () => {
    expect(inLondon("2031-03-30 02:00").value).toBe("2031-03-30T01:00:00.000Z");
    expect(inLondon("2031-03-30 01:30").problem).toMatch(/clocks go forward/);
    expect(inLondon("2031-10-26 01:30").problem).toMatch(/comes twice/);
    expect(inLondon("2031-10-26 01:30+01:00").value).toBe("2031-10-26T00:30:00.000Z");
  });
});

describe("the order of day and month", () => {
  it.each([
    [["03/04/2031", "17/04/2031"], "month_first", { order: "day_first", isOpen: false }],
    [["03/04/2031", "04/17/2031"], "day_first", { order: "month_first", isOpen: false }],
    [["03/04/2031 14:00"], "day_first", { order: "day_first", isOpen: true }],
    [["03/04/2031 14:00"], "month_first", { order: "month_first", isOpen: true }],
    [["03.04.2031"], "month_first", { order: "day_first", isOpen: true }],
    [["2031-03-04", "3 Apr 2031", "04/04/2031"], "day_first", { order: "day_first", isOpen: false }],
    [
      ["17/04/2031", "18/04/2031", "04/19/2031", "03/04/2031"],
      "month_first",
      { order: "day_first", isOpen: true },
    ],
  ] as const)("of %j where %s is usual", (cells, usual, expected) => {
    expect(findDateOrder([...cells], usual, TODAY)).toEqual(expected);
  });
});

import { expect, test } from "vitest";
import { DAY, HOUR, MINUTE } from "@shared/rules/time";
import {
  formatDay,
  formatDistance,
  formatDuration,
  formatMoney,
  formatTime,
  initials,
} from "@/domain/format";
import { readServerAddress } from "@/domain/server-address";

const MONDAY_NIGHT = Date.parse("2031-03-17T23:30:00Z");

test.each([
  ["2031-03-17T00:10:00Z", "Europe/London", "today 00:10"],
  ["2031-03-18T00:10:00Z", "Europe/London", "tomorrow 00:10"],
  ["2031-03-18T00:10:00Z", "Asia/Kathmandu", "today 05:55"],
  ["2031-03-17T03:00:00Z", "America/New_York", "yesterday 23:00"],
  ["2031-03-23T12:00:00Z", "Europe/London", "Sun 12:00"],
  ["2031-03-31T12:00:00Z", "Europe/London", "Mon 31 Mar 13:00"],
  ["2030-12-31T12:00:00Z", "Europe/London", "Tue 31 Dec 2030 12:00"],
])("%s reads in %s as %s", (moment, zone, words) => {
  expect(`${formatDay(moment, zone, MONDAY_NIGHT)} ${formatTime(moment, zone)}`).toBe(words);
});

test("durations round down and never go below zero", () => {
  const spans = [-5, 59_999, MINUTE, HOUR, HOUR + 12.9 * MINUTE, 3 * DAY + 4 * HOUR];
  expect(spans.map(formatDuration)).toEqual(["0 s", "59 s", "1 min", "1 h", "1 h 12 min", "3 d 4 h"]);
});

test("a distance changes unit before it would round up into the next", () => {
  const distances = [347, 996, 13_440, 99_960].map((metres) => formatDistance(metres).replace(",", "."));
  expect(distances).toEqual(["350 m", "1.0 km", "13.4 km", "100 km"]);
});

test("money has its currency's own decimals", () => {
  const digits = ["JPY", "GBP", "HUF", "KWD"].map((currency) => formatMoney(12, currency).replace(/\D/g, ""));
  expect(digits).toEqual(["12", "1200", "1200", "12000"]);
});

test.each([
  " Courier.Example.com ",
  "https://courier.example.com/",
  "https://courier.example.com/vendor/requests?x=1",
])("the server address %j is read as its origin", (typed) =>
  expect(readServerAddress(typed, { allowHttp: false })).toEqual({ value: "https://courier.example.com" }),
);

test("only a development build takes a plain HTTP server", () => {
  expect(readServerAddress("http://192.168.1.5:3000", { allowHttp: true })).toEqual({
    value: "http://192.168.1.5:3000",
  });
  expect(readServerAddress("http://192.168.1.5:3000", { allowHttp: false }).problem).toMatch(/https:\/\//);
});

test.each(["", "two words", "ftp://example.com", "sam@example.com"])("%j is no server address", (typed) => {
  expect(readServerAddress(typed, { allowHttp: true }).problem).toMatch(/Enter an address/);
});

test("initials pass over punctuation", () => {
  expect(["Marks & Spencer", " (émile) vans ltd", "Zoom"].map(initials)).toEqual(["MS", "ÉV", "Z"]);
});

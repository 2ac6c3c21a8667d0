import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { decimalsProblem, readAmount } from "@shared/rules/money";
import { formatPhone, readPhone } from "@shared/rules/phone";
import { profileFields } from "@shared/rules/profile";

describe("an amount", () => {
  test.each([
    ["12,50", "GBP", ".", 12.5],
    ["£1,250", "GBP", ".", 1250],
    ["1.250,00 €", "EUR", ".", 1250],
    ["1.250", "EUR", ",", 1250],
    ["1’250.05", "CHF", ".", 1250.05],
    ["Rs. 1,25,000", "PKR", ".", 125000],
    ["US$ .5", "USD", ".", 0.5],
    ["12,-", "EUR", ",", 12],
    ["１２５０", "JPY", ".", 1250],
    ["1.250", "JPY", ".", 1250],
    ["1.250", "KWD", ".", 1.25],
    ["١٢٫٥", "AED", ".", 12.5],
  ] as const)("%s in %s reads as typed", (typed, currency, mark, value) => {
    expect(readAmount(typed, currency, mark)).toEqual({ value });
  });

  test.each([
    ["1.250", /1250 or 1.25/],
    ["€5", /in GBP/],
    ["12k", /in GBP/],
    ["12£50", /in GBP/],
    ["-5", /above 0/],
    ["1,2,3", /number/],
    ["", /number/],
  ])("%j is refused with the cause", (typed, cause) => {
    expect(readAmount(typed, "GBP", ".").problem).toMatch(cause);
  });

  test("reads back from how each locale writes it", () => {
    const locale = fc.constantFrom("en-GB", "de-DE", "fr-FR", "de-CH", "en-IN", "sv-SE");
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 1e9 }), locale, fc.constantFrom(".", ","), (cents, tag, mark) => {
        const written = (cents / 100).toLocaleString(tag, { style: "currency", currency: "EUR" });
        expect(readAmount(written, "EUR", mark)).toEqual({ value: cents / 100 });
        expect(decimalsProblem(cents / 100, "EUR")).toBeUndefined();
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});

test.each([
  ["01632 960001", "+441632960001"],
  ["+44 (0)1632 960001", "+441632960001"],
  ["7700900123", "+447700900123"],
  ["0033 6 12 34 56 78", "+33612345678"],
  ["33612345678", "+33612345678"],
  ["12", undefined],
])("the phone %j, typed in Britain, is %s", (typed, e164) => {
  expect(readPhone(typed, "GB").value).toBe(e164);
});

test.each([
  ["+441632960001", "+44 1632 960001"],
  ["+12025550143", "+1 202 555 0143"],
  ["+390236618300", "+39 02 3661 8300"],
])("the phone %s is shown as %s, and reads back the same abroad", (e164, shown) => {
  expect(formatPhone(e164)).toBe(shown);
  expect(readPhone(shown, "JP").value).toBe(e164);
});

test.each([
  ["Europe/Isle_of_Man", "Europe/Isle_of_Man"],
  ["europe/london", "Europe/London"],
  ["EUROPE/LONDON", "Europe/London"],
  [" new york ", "America/New_York"],
  ["Kolkata", "Asia/Kolkata"],
  ["utc", "UTC"],
  ["Leeds", undefined],
  ["+02:00", undefined],
])("the time zone “%s” is %s", (typed, zone) => {
  expect(profileFields.shape.time_zone.safeParse(typed).data).toBe(zone);
});

import { describe, expect, it } from "vitest";
import { checkRequest, type RequestContext } from "@shared/rules/request";
import { iso, MINUTE } from "@shared/rules/time";
import { REQUEST_BOUNDS } from "../support/request-cases";
import { worldAt } from "../support/world";

const now = Date.parse("2031-03-17T10:00:00Z");
const { requestBody } = worldAt("", () => now);

const problemsWith = (changes: Record<string, unknown>, context?: Partial<RequestContext>) =>
  checkRequest(requestBody(changes), { now, currency: "GBP", ...context }).problems;

describe("a request's rules", () => {
  it.each(REQUEST_BOUNDS)("$rule", ({ field, taken, refused, says }) => {
    expect(problemsWith(taken(now))).toBeNull();
    expect(problemsWith(refused(now))).toEqual({ [field]: expect.stringMatching(says) });
  });

  it.each([
    ["JPY", 2500, 2500.5],
    ["KWD", 1.255, 1.2555],
  ])("allow a budget the decimals of %s", (currency, taken, refused) => {
    expect(problemsWith({ budget: taken }, { currency })).toBeNull();
    expect(problemsWith({ budget: refused }, { currency })).toEqual({
      budget: expect.stringContaining(currency),
    });
  });

  it("report every fault at once, those between fields too", () => {
    const problems = problemsWith({ description: "", size: null, deliver_by: iso(now) });
    expect(Object.keys(problems ?? {}).sort()).toEqual(["deliver_by", "description", "size"]);
  });

  it("check against now only the times that an edit changed", () => {
    const before = { pickup_from: iso(now + 5 * MINUTE), bidding_closes_at: iso(now + 2 * MINUTE) };
    expect(problemsWith(before, { before })).toBeNull();
    for (const field of ["pickup_from", "bidding_closes_at"]) {
      const problems = problemsWith({ ...before, [field]: iso(now + 4 * MINUTE) }, { before });
      expect(Object.keys(problems ?? {})).toEqual([field]);
    }
  });
});

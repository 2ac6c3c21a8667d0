import { describe, expect, it } from "vitest";
import { requestFields } from "@shared/rules/request";
import { explain, upcomingSteps } from "@/domain/timeline";

describe("the timeline", () => {
  it("lists the steps still to come, counting those that wait on the device", () => {
    expect(upcomingSteps("awarded", [])).toEqual(["picked_up", "in_transit", "delivered"]);
    expect(upcomingSteps("awarded", ["arrived", "picked_up"])).toEqual(["in_transit", "delivered"]);
    expect(upcomingSteps("in_transit", [])).toEqual(["delivered"]);
  });

  it("promises no steps before the award or after the end", () => {
    expect(upcomingSteps("open", [])).toEqual([]);
    expect(upcomingSteps("cancelled", [])).toEqual([]);
    expect(upcomingSteps("picked_up", ["failed"])).toEqual([]);
  });

  it("names an edit's fields in words, each once", () => {
    expect(explain({ kind: "edited", note: "dropoff_address, dropoff_lat, dropoff_lng, deliver_by" })).toBe(
      "Changed: drop-off address, drop-off pin, deadline",
    );
    const everyField = explain({ kind: "edited", note: Object.keys(requestFields.shape).join(", ") });
    expect(everyField).not.toMatch(/_|\b(lat|lng|kg|path)\b/);
  });
});

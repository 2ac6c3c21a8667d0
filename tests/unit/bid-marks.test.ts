import { describe, expect, it } from "vitest";
import type { OfferedBid } from "@shared/contract/bids";
import { bidMarker } from "@/domain/bid-marks";

const at = (time: string) => `2031-03-17T${time}:00.000Z`;
const request = { budget: 25, deliver_by: at("16:00") };

const bid = (amount: number, delivery: string, at_capacity = false, status = "pending") =>
  ({ amount, delivery_eta: at(delivery), status, operator: { at_capacity } }) as OfferedBid;

const labels = (bids: OfferedBid[], terms: Parameters<typeof bidMarker>[0] = request) =>
  bids.map(bidMarker(terms, bids)).map((marks) => marks.map(({ label }) => label));

describe("the marks on a request's bids", () => {
  it("name the lowest, the fastest and what strays from the request", () => {
    expect(labels([bid(18.5, "15:05"), bid(21, "14:50"), bid(27, "16:20", true)])).toEqual([
      ["Lowest"],
      ["Fastest"],
      ["Over budget", "After your deadline", "At capacity"],
    ]);
  });

  it("go to all who tie, unless everyone ties", () => {
    expect(labels([bid(20, "15:00"), bid(20, "15:00"), bid(22, "15:00")])).toEqual([
      ["Lowest"],
      ["Lowest"],
      [],
    ]);
    expect(labels([bid(20, "15:00")])).toEqual([[]]);
  });

  it("leave alone a bid exactly at the budget and the deadline, and any amount where there is no budget", () => {
    expect(labels([bid(25, "16:00")])).toEqual([[]]);
    expect(labels([bid(9000, "16:00")], { ...request, budget: null })).toEqual([[]]);
  });

  it("say what became of a settled bid, and no longer whether its Operator is busy", () => {
    expect(labels([bid(20, "15:00", true, "accepted"), bid(20, "15:00", true, "rejected")])).toEqual([
      ["Accepted"],
      ["Rejected"],
    ]);
  });
});

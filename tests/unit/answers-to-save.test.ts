import { dehydrate, QueryClient, type QueryKey } from "@tanstack/react-query";
import { expect, test } from "vitest";
import { answersToSave } from "@/lib/answers-to-save";
import { keys } from "@/lib/query-keys";

/** The keys that are saved, of answers given oldest first. */
function savedOf(...answers: [QueryKey, unknown][]) {
  const client = new QueryClient();
  answers.forEach(([key, data], updatedAt) => client.setQueryData(key, data, { updatedAt }));
  return answersToSave(dehydrate(client).queries).map(({ queryKey }) => queryKey);
}

const list = (name: string, characters: number): [QueryKey, unknown] => [
  [...keys.lists, name],
  "x".repeat(characters),
];

test("browsing long lists does not push an active job off the device", () => {
  const padding = "x".repeat(100_000);
  const saved = savedOf(
    [keys.activeRequests, []],
    [keys.detail("carried"), { status: "in_transit", padding }],
    [keys.detail("done"), { status: "delivered", padding }],
    list("march", 425_000),
    list("april", 425_000),
    list("may", 325_000),
  );
  expect(saved).toEqual([
    keys.detail("carried"),
    keys.activeRequests,
    [...keys.lists, "may"],
    [...keys.lists, "april"],
  ]);
});

test("an answer too large to save costs no other its place", () => {
  expect(savedOf(list("small", 10), list("huge", 1_000_000))).toEqual([[...keys.lists, "small"]]);
});

import { hashKey, type DehydratedState } from "@tanstack/react-query";
import type { RequestView } from "@shared/contract/views";
import { isActive } from "@shared/rules/lifecycle";
import { keys } from "./query-keys";

type Answer = DehydratedState["queries"][number];

/** Android cannot read back a stored value of over 2 MB, and a browser has 5 MB for everything. */
const MOST_CHARACTERS = 900_000;

/** What an Operator needs to run a job, or a Vendor to show its codes. */
function isOfActiveJob({ queryKey: [, id], queryHash, state }: Answer): boolean {
  if (queryHash === hashKey(keys.activeRequests)) return true;
  return queryHash === hashKey(keys.detail(String(id))) && isActive((state.data as RequestView).status);
}

/** As many answers as fit: those of active jobs, then the most recent. A failed refetch is not saved: its data still is. */
export function answersToSave(answers: Answer[]): Answer[] {
  const newestFirst = [...answers].sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt);
  const saved: Answer[] = [];
  let room = MOST_CHARACTERS;
  for (const { state, ...query } of new Set([...newestFirst.filter(isOfActiveJob), ...newestFirst])) {
    const answer: Answer = {
      ...query,
      state: { ...state, status: "success", error: null, fetchFailureReason: null },
    };
    const size = JSON.stringify(answer).length;
    if (size > room) continue;
    room -= size;
    saved.push(answer);
  }
  return saved;
}

import { z } from "zod";
import type { Page, PageQuery } from "@shared/contract/common";
import type { StatusEvent } from "@shared/contract/jobs";
import { statusAt } from "@shared/rules/lifecycle";
import { iso } from "@shared/rules/time";
import { Refusal } from "../refusal";
import { countEvents, findEvent, listEventRows } from "../storage/events";
import type { Context, Viewer } from "./context";
import { expireIfLapsed } from "./expiry";
import { pageOf } from "./paging";
import { requireParty } from "./reading";
import { alert, lockAsParty, log, otherParty } from "./transitions";
import type { Work } from "./work";

const MAX_NOTES = 200;
const OLDEST_FIRST = { position: z.object({ id: z.int() }), start: { id: 0 } };

export async function listEvents(
  context: Context,
  viewer: Viewer,
  id: string,
  query: PageQuery,
): Promise<Page<StatusEvent>> {
  await requireParty(context, viewer, id);
  return pageOf(
    query,
    OLDEST_FIRST,
    (after, limit) => listEventRows(context.database.db, id, after.id, limit),
    (event) => event,
  );
}

/** Gives the entry's id. */
export async function addNote(work: Work, viewer: Viewer, id: string, note: string): Promise<[string]> {
  const request = await lockAsParty(work, viewer, id);
  if ((await countEvents(work.tx, id, "note")) >= MAX_NOTES) {
    throw new Refusal("too_large", `A request can have at most ${MAX_NOTES} notes.`);
  }
  const now = work.clock();
  const status = statusAt(request, now);
  if (status !== request.status) await expireIfLapsed(work, request);
  alert(work, "note", id, [otherParty(request, viewer.id)]);
  return [
    String(await log(work, { ...request, status }, "note", { actor_id: viewer.id, at: iso(now), note })),
  ];
}

export function showEvent({ database }: Context, id: string): Promise<StatusEvent> {
  return findEvent(database.db, Number(id));
}

import { v7 as newId } from "uuid";
import type { Rating } from "@shared/contract/views";
import { ratingClosesAt } from "@shared/rules/lifecycle";
import { LIMITS } from "@shared/rules/limits";
import { DAY, iso } from "@shared/rules/time";
import { Refusal } from "../refusal";
import { lockLiveProfile } from "../storage/profiles";
import { findRating, insertRating, recomputeRating } from "../storage/ratings";
import type { Context, Viewer } from "./context";
import { alert, announceChange, lockAsParty, otherParty } from "./transitions";
import type { Work } from "./work";

export async function rate(
  work: Work,
  viewer: Viewer,
  id: string,
  verdict: Pick<Rating, "stars" | "comment">,
): Promise<[string]> {
  const request = await lockAsParty(work, viewer, id);
  const created_at = iso(work.clock());
  const closes = ratingClosesAt(request);
  const ratee_id = otherParty(request, viewer.id);
  if (!closes || !ratee_id) throw new Refusal("illegal_move", "Only a delivered request can be rated.");

  const rateeIsLive = await lockLiveProfile(work.tx, ratee_id);
  const rating = { ...verdict, id: newId(), request_id: id, rater_id: viewer.id, ratee_id, created_at };
  if (!(await insertRating(work.tx, rating)))
    throw new Refusal("already_rated", "You have already rated this delivery.");
  if (created_at > closes)
    throw new Refusal("rating_closed", `Ratings close ${LIMITS.ratingWindow / DAY} days after the delivery.`);
  await recomputeRating(work.tx, ratee_id);
  announceChange(work, request, false);
  if (rateeIsLive) alert(work, "rated", id, [ratee_id]);
  return [rating.id];
}

export function showRating({ database }: Context, id: string): Promise<Rating> {
  return findRating(database.db, id);
}

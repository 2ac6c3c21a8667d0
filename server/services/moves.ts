import type { routes } from "@shared/contract";
import type { Parsed } from "@shared/contract/route";
import {
  allows,
  hasEnded,
  LIFECYCLE,
  needsReason,
  wasRecordedOffline,
  type Status,
} from "@shared/rules/lifecycle";
import type { Problems } from "@shared/rules/problems";
import { iso } from "@shared/rules/time";
import { Refusal, requireValid } from "../refusal";
import { deletePingsAfter } from "../storage/pings";
import type { RequestState } from "../storage/requests";
import { redeemCode, refuseLatePickup } from "./codes";
import type { Viewer } from "./context";
import { proofProblem } from "./photos";
import { advance, lockAsParty } from "./transitions";
import type { Work } from "./work";

type Move = Parsed<typeof routes.move, "body">;

const WHY_NOT: Partial<Record<Status, string>> = {
  awarded: "The next step is the pickup code.",
  picked_up: "The parcel is already picked up. The next step is to start the trip.",
  in_transit: "The trip has already started. The next step is the delivery code.",
  delivered: "This job has already been delivered.",
  failed: "This job was reported as failed, which is final.",
  cancelled: "The Vendor cancelled this job.",
};

/** The device's word for when it happened, corrected by its clock's error, and kept between the last move and now. */
function occurredAt(
  request: RequestState,
  claimed: string | null | undefined,
  clockError: number,
  now: number,
): string {
  const previous = request.departed_at ?? request.picked_up_at ?? request.arrived_at ?? request.awarded_at;
  const corrected = claimed ? Date.parse(claimed) + clockError : now;
  return iso(Math.max(Math.min(corrected, now), previous ? Date.parse(previous) : 0));
}

async function moveProblems(
  work: Work,
  viewer: Viewer,
  request: RequestState,
  move: Move,
): Promise<Problems> {
  const { code, needsPhoto } = LIFECYCLE[move.step];
  const photo = needsPhoto && (await proofProblem(work, viewer, move.proof_photo_path));
  return {
    ...(code && !move.code && { code: `Enter the ${code} code.` }),
    ...(photo && { proof_photo_path: photo }),
    ...(needsReason(move.step, request.status) && !move.reason && { reason: "Say what went wrong." }),
  };
}

/** `clockError` is how far the device's clock is behind ours. */
export async function makeMove(
  work: Work,
  viewer: Viewer,
  id: string,
  move: Move,
  clockError: number,
): Promise<[] | Refusal> {
  const request = await lockAsParty(work, viewer, id);
  const now = work.clock();
  const { step, code } = move;
  const { code: handover, needsPhoto } = LIFECYCLE[step];
  const entry = {
    actor_id: viewer.id,
    at: iso(now),
    occurred_at: occurredAt(request, move.occurred_at, clockError, now),
  };

  if (request.status === "cancelled" && handover === "pickup" && code)
    return refuseLatePickup(work, request, { ...entry, handover, code });
  if (!allows(step, viewer.role, request))
    throw new Refusal("illegal_move", WHY_NOT[request.status] ?? "That step is not possible now.");
  requireValid(await moveProblems(work, viewer, request, move));

  const refusal = handover && code ? await redeemCode(work, request, { ...entry, handover, code }) : null;
  if (refusal) return refusal;
  const proof_photo_path = (needsPhoto && move.proof_photo_path) || null;
  const note = needsReason(step, request.status) ? move.reason : null;
  await advance(work, { ...request, proof_photo_path }, step, { ...entry, note });
  // Until this arrived, positions on the way to other customers were taken to be this job's.
  if (hasEnded(LIFECYCLE[step].to) && wasRecordedOffline(entry))
    await deletePingsAfter(work.tx, id, entry.occurred_at);
  return [];
}

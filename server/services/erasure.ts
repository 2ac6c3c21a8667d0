import { isActive } from "@shared/rules/lifecycle";
import { iso } from "@shared/rules/time";
import { Refusal, unauthenticated } from "../refusal";
import { deleteAccountRows, lockAccount } from "../storage/accounts";
import { findPendingBid } from "../storage/bids";
import {
  erasePings,
  eraseRecipientPhones,
  findTouchedRequests,
  lockTouchedRequests,
} from "../storage/erasure";
import { findProfile, lockLiveProfile, updateProfile } from "../storage/profiles";
import { lockRequest } from "../storage/requests";
import { markWithdrawn } from "./bids";
import type { Context, Viewer } from "./context";
import { expireIfLapsed } from "./expiry";
import { searchTextOf } from "./profiles";
import { endSessions } from "./sessions";
import { advance } from "./transitions";
import { transact, type Work } from "./work";

const NAMES = { display_name: "Deleted account", business_name: "Deleted account" };
const ANONYMOUS = {
  ...NAMES,
  search_text: searchTextOf(NAMES),
  phone: "",
  base_city: "",
  base_lat: 0,
  base_lng: 0,
  push_id: null,
};

/** Cancels the Vendor's open request, or withdraws the Operator's bid on it. */
async function leave(work: Work, viewer: Viewer, requestId: string): Promise<void> {
  const request = await lockRequest(work.tx, requestId);
  if (!request || (await expireIfLapsed(work, request))) return;
  if (viewer.role === "vendor")
    return advance(work, request, "cancelled", { actor_id: viewer.id, at: iso(work.clock()) });
  const bid = await findPendingBid(work.tx, requestId, viewer.id);
  if (bid) await markWithdrawn(work, request, bid);
}

/** False, with nothing changed, if a post or a bid slipped in between the request locks and the profile's. */
async function anonymise(work: Work, viewer: Viewer): Promise<boolean> {
  const { id, role } = viewer;
  const locked = new Set((await lockTouchedRequests(work.tx, id, role)).map((request) => request.id));
  const profile = await lockLiveProfile(work.tx, id);
  const touched = await findTouchedRequests(work.tx, id, role);
  if (touched.some((request) => !locked.has(request.id))) return false;
  if (profile?.active_jobs || touched.some(({ status }) => isActive(status))) {
    throw new Refusal(
      "has_active_jobs",
      "You have a job under way. You can delete your account once it has ended.",
    );
  }

  for (const request of touched) if (request.status === "open") await leave(work, viewer, request.id);
  work.alerts.splice(0, Infinity, ...work.alerts.filter(({ profile_id }) => profile_id !== id));
  if (role === "vendor") await eraseRecipientPhones(work.tx, id);
  await erasePings(work.tx, id, role);
  await updateProfile(work.tx, id, { ...ANONYMOUS, deleted_at: iso(work.clock()) });
  return true;
}

export async function deleteAccount(context: Context, accountId: string): Promise<void> {
  let done = false;
  while (!done) {
    done = await transact(context, async (work) => {
      if (!(await lockAccount(work.tx, accountId))) throw unauthenticated();
      const profile = await findProfile(work.tx, accountId);
      if (profile && !(await anonymise(work, profile))) return false;
      await endSessions(work, accountId);
      await deleteAccountRows(work.tx, accountId);
      return true;
    });
  }
}

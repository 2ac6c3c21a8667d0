import type { routes } from "@shared/contract";
import type { Ping } from "@shared/contract/jobs";
import type { Output } from "@shared/contract/route";
import { LIMITS } from "@shared/rules/limits";
import { iso } from "@shared/rules/time";
import { attachFixes, findNewestPing, type Fix } from "../storage/pings";
import type { Context, Viewer } from "./context";
import { requireParty } from "./reading";
import type { Work } from "./work";

/** `clockError` is how far the device's clock is behind ours. */
export async function recordPings(
  work: Work,
  viewer: Viewer,
  pings: Ping[],
  clockError: number,
): Promise<[]> {
  const now = work.clock();
  const fixes = pings.flatMap((ping): Fix[] => {
    const time = Date.parse(ping.recorded_at) + clockError;
    if (time > now + LIMITS.pingClockLead || time < now - LIMITS.pingRetention) return [];
    return [{ ...ping, device_time: ping.recorded_at, recorded_at: iso(Math.min(time, now)) }];
  });
  if (fixes.length === 0) return [];
  for (const { vendor_id, ...position } of await attachFixes(work.tx, viewer.id, fixes)) {
    work.notices.push({ to: vendor_id, message: { type: "ping", ...position } });
  }
  return [];
}

/** Only the newest: a trail would show other customers' addresses. */
export async function showLocation(
  context: Context,
  viewer: Viewer,
  id: string,
): Promise<Output<typeof routes.getLocation>> {
  await requireParty(context, viewer, id);
  return findNewestPing(context.database.db, id);
}

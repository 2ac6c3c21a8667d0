import type { JobRow } from "@shared/contract/metrics";
import { minutesLate } from "@shared/rules/lifecycle";
import { MINUTE } from "@shared/rules/time";
import { formatDuration } from "./format";
import { STATUS_LOOK, type Look } from "./status";

type Job = Pick<JobRow, "status" | "deliver_by" | "ended_at">;

/** "12 min early", "1 h 5 min late"; nothing unless it was delivered. */
export function timingWords({ status, deliver_by, ended_at }: Job): string | null {
  if (status !== "delivered" || !ended_at) return null;
  const late = minutesLate({ deliver_by, ended_at });
  if (late > 0) return `${formatDuration(late * MINUTE)} late`;
  const early = Date.parse(deliver_by) - Date.parse(ended_at);
  return early < MINUTE ? "just in time" : `${formatDuration(early)} early`;
}

/** The status, except that a delivery says how it kept to its deadline. */
export function outcomeLook(job: Job): Look {
  const timing = timingWords(job);
  if (!timing) return STATUS_LOOK[job.status];
  return timing.endsWith("late") ? { label: timing, tone: "warning" } : { label: "On time", tone: "success" };
}

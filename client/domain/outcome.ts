import type { JobRow } from "@shared/contract/metrics";
import { lateBy } from "@shared/rules/lifecycle";
import { MINUTE, SECOND } from "@shared/rules/time";
import { formatDuration } from "./format";
import { STATUS_LOOK, type Look } from "./status";

type Job = Pick<JobRow, "status" | "deliver_by" | "ended_at">;

/** "12 min early", "1 h 5 min late" */
export function timingWords({ status, deliver_by, ended_at }: Job): string | null {
  if (status !== "delivered" || !ended_at) return null;
  const late = lateBy({ deliver_by, ended_at });
  if (late <= 0 && late > -MINUTE) return "just in time";
  return `${formatDuration(Math.max(SECOND, Math.abs(late)))} ${late > 0 ? "late" : "early"}`;
}

/** The status, except that a delivery says how it kept to its deadline. */
export function outcomeLook(job: Job): Look {
  const timing = timingWords(job);
  if (!timing) return STATUS_LOOK[job.status];
  return timing.endsWith("late") ? { label: timing, tone: "warning" } : { label: "On time", tone: "success" };
}

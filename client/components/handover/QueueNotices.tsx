import type { ReactElement } from "react";
import { hasEnded, LIFECYCLE } from "@shared/rules/lifecycle";
import { Button, Notice } from "@/components";
import { plural } from "@/domain/format";
import { spelled } from "@/domain/handover";
import { refusedMove } from "@/domain/jobs";
import type { QueuedMove } from "@/domain/move-queue";
import { EVENT_TITLES } from "@/domain/timeline";
import { useClock } from "@/hooks/useClock";
import type { JobRun } from "@/hooks/useJobRun";
import { LockCountdown } from "./LockCountdown";
import { SavedCode } from "./SavedCode";

function Refused({ job, move }: { job: JobRun; move: QueuedMove }): ReactElement | null {
  const { refusal, step, code = "" } = move;
  const parked = job.pending.length - 1 - job.pending.indexOf(move);
  const kept =
    parked > 0
      ? ` ${plural(parked, "later step")} will follow by ${parked === 1 ? "itself" : "themselves"}.`
      : "";

  if (refusal?.fault === "step" || hasEnded(job.request.status)) {
    return (
      <Notice
        tone="danger"
        title={`“${EVENT_TITLES[step]}” was not recorded.`}
        action={
          <Button
            title={parked > 0 ? `Discard ${parked + 1} steps` : "Discard it"}
            variant="outline"
            small
            onPress={() => void job.discard()}
          />
        }
      >
        {refusal?.message}
      </Notice>
    );
  }
  if (refusal?.fault === "photo") {
    return (
      <Notice tone="danger" title="The delivery needs another photo.">
        {`${refusal.message} The code is kept.`}
      </Notice>
    );
  }
  // A code that was wrong a moment ago is answered under its boxes.
  return refusal?.late ? (
    <Notice tone="danger" title={`The ${LIFECYCLE[step].code} code ${spelled(code)} was refused.`}>
      {`${move.locked_until ? "" : `${refusal.message} `}Call for the right one and enter it below.${kept}`}
    </Notice>
  ) : null;
}

function Waiting({ job, move }: { job: JobRun; move: QueuedMove }): ReactElement | null {
  const handover = LIFECYCLE[move.step].code;
  const locked = useClock((now) => Date.parse(move.locked_until ?? "") > now);
  if (!handover) return null;
  return (
    <>
      {locked && move.locked_until && (
        <Notice tone="warning" icon="lock" title={`The ${handover} code is locked.`}>
          Yours is checked in <LockCountdown until={move.locked_until} tone="warning" />.
        </Notice>
      )}
      <SavedCode job={job} handover={handover} move={move} brief={handover === "pickup"} />
    </>
  );
}

/** What became of the job's moves that the server has not accepted. */
export function QueueNotices({ job }: { job: JobRun }): ReactElement {
  const refused = refusedMove(job);
  if (refused) return <Refused job={job} move={refused} />;
  return (
    <>
      {[...job.pending].reverse().map((move) => (
        <Waiting key={move.step} job={job} move={move} />
      ))}
    </>
  );
}

import { useState, type ReactElement } from "react";
import type { Handover } from "@shared/rules/lifecycle";
import { LIMITS } from "@shared/rules/limits";
import { Button, Notice, Text } from "@/components";
import { capitalize, plural } from "@/domain/format";
import { triesLeft } from "@/domain/handover";
import { refusedMove } from "@/domain/jobs";
import { useClock } from "@/hooks/useClock";
import type { JobRun } from "@/hooks/useJobRun";
import { CodeBoxes } from "./CodeBoxes";
import { LockCountdown } from "./LockCountdown";
import { Scanner } from "./Scanner";
import { StepCard } from "./StepCard";

export const HOLDERS: Record<Handover, string> = { pickup: "sender", delivery: "recipient" };

export interface CodeProps {
  job: JobRun;
  handover: Handover;
}

export function submitCode({ job, handover }: CodeProps, code: string, verified = false): void {
  void job.move({ step: handover === "pickup" ? "picked_up" : "delivered", code, verified });
}

export function CodeStep({ job, handover }: CodeProps): ReactElement {
  const [scanning, setScanning] = useState(false);
  const refused = refusedMove(job);
  const state = job.request.handover?.[handover] ?? { attempts_left: LIMITS.codeTries, locked_until: null };
  // The move knows of a lock even if the app was closed before the job was saved again.
  const lockedUntil = [state.locked_until, refused?.locked_until].filter(Boolean).sort().at(-1);
  const locked = useClock((now) => Date.parse(lockedUntil ?? "") > now);
  const left = useClock((now) => triesLeft(state, now));
  const wrong = refused?.refusal?.fault === "code" && !refused.refusal.late && left < LIMITS.codeTries;
  const tries = `${plural(left, "try", "tries")} left.`;

  return (
    <StepCard title={`Enter ${handover} code`} hint={`Ask the ${HOLDERS[handover]} for the four digits.`}>
      <CodeBoxes
        label={`${capitalize(handover)} code`}
        held={job.checking}
        invalid={wrong}
        disabled={locked}
        onComplete={(code) => submitCode({ job, handover }, code)}
      />
      {locked && lockedUntil ? (
        <Notice tone="danger" icon="lock" title={`Locked after ${LIMITS.codeTries} wrong tries.`}>
          Try again in <LockCountdown until={lockedUntil} tone="danger" />. {job.request.vendor.business_name}{" "}
          has been told.
        </Notice>
      ) : (
        <Text variant="small" color={wrong && !job.checking ? "danger" : "muted"} role="status" center>
          {job.checking ? "Checking the code…" : wrong ? `That code was wrong. ${tries}` : tries}
        </Text>
      )}
      <Button
        title="Scan QR instead"
        icon="maximize"
        variant="outline"
        disabled={locked || Boolean(job.checking)}
        onPress={() => setScanning(true)}
      />
      {scanning && (
        <Scanner
          request={job.request}
          handover={handover}
          onCode={(code, verified) => submitCode({ job, handover }, code, verified)}
          onClose={() => setScanning(false)}
        />
      )}
    </StepCard>
  );
}

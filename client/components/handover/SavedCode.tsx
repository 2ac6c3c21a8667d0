import { useState, type ReactElement } from "react";
import { Button, ButtonRow, Notice, Sheet, Text } from "@/components";
import { capitalize } from "@/domain/format";
import { spelled } from "@/domain/handover";
import type { QueuedMove } from "@/domain/move-queue";
import { CodeBoxes } from "./CodeBoxes";
import { HOLDERS, submitCode, type CodeProps } from "./CodeStep";
import { Scanner } from "./Scanner";
import { StepCard } from "./StepCard";

interface Props extends CodeProps {
  move: QueuedMove;
  /** Leaves the room to a step that follows. */
  brief: boolean;
}

/** A code that is on this device only. Nothing here may read as success unless a scan has proved it. */
export function SavedCode({ job, handover, move, brief }: Props): ReactElement {
  const [open, setOpen] = useState<"typing" | "scanning" | null>(null);
  const close = (): void => setOpen(null);

  if (move.verified) {
    return brief ? (
      <Notice tone="success" icon="shield" title={`${capitalize(handover)} code verified.`}>
        It is sent as soon as the signal allows.
      </Notice>
    ) : (
      <StepCard
        icon="shield"
        tone="success"
        title="Code verified"
        hint="The QR is genuine. The delivery is saved, and is sent as soon as the signal allows."
      />
    );
  }

  const words = (
    <>
      {"You entered "}
      <Text variant="small" tone={brief ? "warning" : undefined} bold>
        {spelled(move.code ?? "")}
      </Text>
      {`${brief ? ` at the ${handover}` : ""}. Read it back to the ${HOLDERS[handover]}. It is checked as soon as the signal allows.`}
    </>
  );
  const actions = (
    <ButtonRow>
      <Button
        title={brief ? "Change" : "Change code"}
        label={`Change the ${handover} code`}
        variant="outline"
        small
        grow={!brief}
        onPress={() => setOpen("typing")}
      />
      <Button
        title={brief ? "Scan" : "Scan to verify"}
        label={`Scan to verify the ${handover} code`}
        icon="maximize"
        variant={brief ? "outline" : "primary"}
        small
        grow={!brief}
        onPress={() => setOpen("scanning")}
      />
    </ButtonRow>
  );
  return (
    <>
      {brief ? (
        <Notice tone="warning" icon="clock" title="Saved, not verified." action={actions}>
          {words}
        </Notice>
      ) : (
        <StepCard icon="clock" tone="warning" title="Saved, not verified" hint={words}>
          {actions}
        </StepCard>
      )}
      <Sheet visible={open === "typing"} title={`Change the ${handover} code`} onClose={close}>
        <CodeBoxes
          label={`New ${handover} code`}
          autoFocus
          onComplete={(code) => {
            close();
            submitCode({ job, handover }, code);
          }}
        />
      </Sheet>
      {open === "scanning" && (
        <Scanner
          request={job.request}
          handover={handover}
          onCode={(code, verified) => submitCode({ job, handover }, code, verified)}
          onClose={close}
        />
      )}
    </>
  );
}

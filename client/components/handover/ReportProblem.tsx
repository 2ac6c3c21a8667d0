import { useState, type ReactElement } from "react";
import { routes } from "@shared/contract";
import { Button, Chips, ErrorNotice, Field, Notice, Sheet } from "@/components";
import type { JobRun } from "@/hooks/useJobRun";

const OTHER = "Something else";
const AT_PICKUP = ["Parcel not ready", "Nobody at the pickup", "Parcel not as described"];
const ON_THE_WAY = ["Recipient not there", "Recipient refused it", "Parcel damaged"];
const ANYWHERE = ["Address not found", "Nobody has the code", "Vehicle broke down", OTHER];

/** It stays mounted while closed, so that what was typed is still there after a slip of the thumb. */
export function ReportProblem({
  job,
  visible,
  onClose,
}: {
  job: JobRun;
  visible: boolean;
  onClose: () => void;
}): ReactElement {
  const [choice, setChoice] = useState<string | null>(null);
  const [words, setWords] = useState("");
  const [problem, setProblem] = useState<string>();
  const reasons = [...(job.request.status === "awarded" ? AT_PICKUP : ON_THE_WAY), ...ANYWHERE];
  const abandons = job.pending.some(({ refusal }) => refusal?.late);

  const report = async (): Promise<void> => {
    const written = [choice !== OTHER && choice, words.trim()].filter(Boolean).join(": ");
    const { data: reason, error } = routes.move.body.shape.reason.safeParse(written);
    if (!reason)
      return setProblem(
        error?.issues[0]?.message ??
          (choice ? "Say what happened." : "Choose a reason, or say what happened."),
      );
    if (await job.move({ step: "failed", reason })) onClose();
  };

  return (
    <Sheet
      visible={visible}
      title="Report problem"
      onClose={onClose}
      footer={
        <>
          <Button title="Keep going" variant="outline" grow onPress={onClose} />
          <Button title="End the job" variant="danger" grow onPress={() => void report()} />
        </>
      }
    >
      <Notice tone="warning" title="This is final.">
        {`The job ends as failed and the sender is told.${abandons ? " The steps on hold are dropped." : ""} For a delay, call or add a note instead.`}
      </Notice>
      <Chips
        label="Reason"
        compact
        options={reasons.map((reason) => ({ value: reason, label: reason }))}
        value={choice}
        onChange={(chosen) => {
          setChoice(chosen);
          setProblem(undefined);
        }}
      />
      <Field
        label="What happened"
        optional={choice !== OTHER}
        multiline
        value={words}
        onChangeText={(text) => {
          setWords(text);
          setProblem(undefined);
        }}
        error={problem}
      />
      <ErrorNotice error={job.error} />
    </Sheet>
  );
}

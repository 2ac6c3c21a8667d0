import { useState, type ReactElement } from "react";
import { routes } from "@shared/contract";
import { Button, Chips, ErrorNotice, Field, Notice, Sheet } from "@/components";
import type { JobRun } from "@/hooks/useJobRun";

// Short enough for two to a row on a small phone, which leaves the field in view.
const AT_PICKUP = [
  { label: "Not ready", value: "The parcel was not ready" },
  { label: "Nobody in", value: "Nobody was at the pickup" },
  { label: "Too big", value: "The parcel is bigger than described" },
];
const ON_THE_WAY = [
  { label: "Nobody in", value: "Nobody was at the drop-off" },
  { label: "Refused", value: "The recipient refused the parcel" },
  { label: "Damaged", value: "The parcel is damaged" },
];
const ANYWHERE = [
  { label: "No code", value: "Nobody had the code" },
  { label: "Bad address", value: "The address could not be found" },
  { label: "Breakdown", value: "The vehicle broke down" },
];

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
    const written = [choice, words.trim()].filter(Boolean).join(": ");
    const { data: reason, error } = routes.move.body.shape.reason.safeParse(written);
    if (!reason) return setProblem(error?.issues[0]?.message ?? "Choose a reason, or say what happened.");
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
        options={reasons}
        value={choice}
        onChange={(chosen) => {
          setChoice(chosen === choice ? null : chosen);
          setProblem(undefined);
        }}
      />
      <Field
        label="In your own words"
        optional={Boolean(choice)}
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

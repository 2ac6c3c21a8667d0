import type { ReactElement } from "react";
import { Button, ButtonRow, Card, ErrorNotice, Text } from "@/components";
import { Photo } from "@/components/Photo";
import type { JobRun } from "@/hooks/useJobRun";
import { usePhotoPicker } from "@/hooks/usePhotoPicker";
import { StepCard } from "./StepCard";

function PhotoButtons({ job, again }: { job: JobRun; again?: boolean }): ReactElement {
  const { pick, busy, error } = usePhotoPicker(job.setPhoto);
  const camera = { icon: "camera", loading: busy === "camera", onPress: () => pick("camera") } as const;
  const library = { loading: busy === "library", onPress: () => pick("library") };
  return (
    <>
      <ErrorNotice error={error} />
      {again ? (
        <ButtonRow>
          <Button title="Retake" variant="outline" small grow {...camera} />
          <Button title="Choose another" variant="outline" small grow {...library} />
        </ButtonRow>
      ) : (
        <>
          <Button title="Take proof photo" {...camera} />
          <Button title="Choose an existing photo" variant="plain" small {...library} />
        </>
      )}
    </>
  );
}

/** The photo comes before the code, so that the code is the last thing that the recipient waits for. */
export function ProofStep({ job }: { job: JobRun }): ReactElement {
  return (
    <StepCard
      title="At the drop-off?"
      hint="Photograph the parcel where you hand it over. The delivery code comes next."
    >
      <PhotoButtons job={job} />
    </StepCard>
  );
}

export function ProofCard({ job, editable }: { job: JobRun; editable: boolean }): ReactElement | null {
  const { proof, request } = job;
  if (!proof && !request.proof_photo_path) return null;
  return (
    <Card>
      <Text variant="label" role="heading">
        Proof photo
      </Text>
      <Photo label="Proof photo" kept={proof?.photo} path={request.proof_photo_path} />
      {editable && <PhotoButtons job={job} again />}
    </Card>
  );
}

import { useState, type ReactElement } from "react";
import { Button } from "@/components";
import { nextStep, refusedMove, STEP_WORDS } from "@/domain/jobs";
import type { JobRun } from "@/hooks/useJobRun";
import { askForLocation, useLocationAccess } from "@/stores/location-access";
import { CodeStep } from "./CodeStep";
import { LocationDenied, LocationDialog, WHY_LOCATION } from "./LocationSharing";
import { ProofStep } from "./ProofStep";
import { StepCard } from "./StepCard";

function StartStep({ job }: { job: JobRun }): ReactElement {
  const access = useLocationAccess();
  const start = async (): Promise<void> => {
    if (access === "granted" || (await askForLocation()) === "granted")
      await job.move({ step: "in_transit" });
  };
  return (
    <StepCard
      title="Parcel on board"
      hint={access === "undetermined" ? WHY_LOCATION : "Start the trip as you set off."}
    >
      {access === "denied" && <LocationDenied consequence="The trip cannot start without it." />}
      <Button
        title={STEP_WORDS.in_transit}
        icon="truck"
        disabled={access === "denied"}
        onPress={() => void start()}
      />
    </StepCard>
  );
}

/** The card for the job's next step, as the lifecycle table allows it. */
export function NextStep({ job }: { job: JobRun }): ReactElement | null {
  const access = useLocationAccess();
  const [atDoor, setAtDoor] = useState(false);
  const [asking, setAsking] = useState(false);
  const refused = refusedMove(job);
  const step = nextStep(job.request);

  // The trip needs location, so the time to ask is before the parcel is in the van.
  const reachDoor = (): void => {
    setAtDoor(true);
    setAsking(access === "undetermined");
  };
  const arrive = (): void => {
    reachDoor();
    void job.move({ step: "arrived" });
  };

  if (step === "arrived" && !atDoor && !refused && !job.checking) {
    return (
      <StepCard title="Head to the pickup" hint="Tell the sender once you are there.">
        <Button title={STEP_WORDS.arrived} icon="map-pin" onPress={arrive} />
        <Button title="Skip to the pickup code" variant="plain" small onPress={reachDoor} />
      </StepCard>
    );
  }
  if (step === "arrived" || step === "picked_up") {
    return (
      <>
        <CodeStep key="pickup" job={job} handover="pickup" />
        {asking && <LocationDialog onClose={() => setAsking(false)} />}
      </>
    );
  }
  if (step === "in_transit") return <StartStep job={job} />;
  if (!step) return null;
  const needsPhoto = !job.proof || refused?.refusal?.fault === "photo";
  return needsPhoto ? <ProofStep job={job} /> : <CodeStep key="delivery" job={job} handover="delivery" />;
}

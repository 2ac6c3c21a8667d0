import { useState, type ReactElement } from "react";
import { isDetail, type RequestDetail } from "@shared/contract/views";
import { allows, isActive } from "@shared/rules/lifecycle";
import { Button, EmptyState, ErrorNotice, HeaderOptions, QueryView, Screen } from "@/components";
import { JobOutcome } from "@/components/handover/JobOutcome";
import { LocationDenied, SharingStatus } from "@/components/handover/LocationSharing";
import { NextStep } from "@/components/handover/NextStep";
import { ProofCard } from "@/components/handover/ProofStep";
import { QueueNotices } from "@/components/handover/QueueNotices";
import { ReportProblem } from "@/components/handover/ReportProblem";
import { StopCard } from "@/components/handover/StopCard";
import { Ratings } from "@/components/metrics/Ratings";
import { RequestCard } from "@/components/request/RequestCard";
import { RequestFacts } from "@/components/request/RequestFacts";
import { Timeline } from "@/components/request/Timeline";
import { pillOf, refusedMove, waitingSteps } from "@/domain/jobs";
import { useAppNavigation, useParams } from "@/hooks/useAppNavigation";
import { useJobRun } from "@/hooks/useJobRun";
import { useLiveRequest } from "@/hooks/useLiveRequest";
import { useRequest } from "@/hooks/useRequest";
import { useLocationAccess } from "@/stores/location-access";

function Run({ saved }: { saved: RequestDetail }): ReactElement {
  const job = useJobRun(saved);
  const access = useLocationAccess();
  const [reporting, setReporting] = useState(false);
  const { request } = job;
  const active = isActive(request.status);
  const collecting = request.status === "awarded";
  // Whatever is to be done next stays in view on a small screen: the rest goes below it.
  const justCollected = request.status === "picked_up";
  const onTheRoad = request.status === "in_transit" && !refusedMove(job);
  const stop = <StopCard request={request} end={collecting ? "pickup" : "dropoff"} />;
  const footer = allows("failed", "operator", request) && (
    <Button
      title="Report problem"
      variant="outline"
      grow
      disabled={Boolean(job.checking)}
      onPress={() => setReporting(true)}
    />
  );

  return (
    <Screen footer={footer}>
      <HeaderOptions title={`Job ${request.reference}`} />
      <ErrorNotice error={job.error} />
      {!onTheRoad && <QueueNotices job={job} />}
      {active && !justCollected && stop}
      {collecting && access === "denied" && (
        <LocationDenied consequence="You will need it to start the trip." />
      )}
      {active ? <NextStep job={job} /> : <JobOutcome job={job} />}
      {justCollected && stop}
      {request.status === "in_transit" && <SharingStatus />}
      {onTheRoad && <QueueNotices job={job} />}
      <Ratings request={request} />
      <ProofCard job={job} editable={active && !job.checking} />
      <RequestCard request={request} pill={pillOf(job)} />
      {active && <StopCard request={request} end={collecting ? "dropoff" : "pickup"} />}
      <Timeline requestId={request.id} waiting={waitingSteps(job.pending)} />
      <RequestFacts request={request} />
      <ReportProblem job={job} visible={reporting && active} onClose={() => setReporting(false)} />
    </Screen>
  );
}

export function JobRunScreen(): ReactElement {
  const { id } = useParams<"JobRun">();
  const navigation = useAppNavigation();
  useLiveRequest(id);
  return (
    <QueryView query={useRequest(id)}>
      {(view) =>
        isDetail(view) && view.handover ? (
          <Run key={id} saved={view} />
        ) : (
          <Screen>
            <EmptyState
              icon="truck"
              title="This is not one of your jobs"
              hint="A request becomes a job when your bid is accepted."
              action={
                <Button
                  title="See the request"
                  variant="outline"
                  small
                  onPress={() => navigation.navigate("OperatorRequest", { id })}
                />
              }
            />
          </Screen>
        )
      }
    </QueryView>
  );
}

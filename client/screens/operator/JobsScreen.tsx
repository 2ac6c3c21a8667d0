import type { ReactElement } from "react";
import { LIMITS } from "@shared/rules/limits";
import { Button, Divider, EmptyState, Icon, List, Row, Stack, Text } from "@/components";
import { RequestCard } from "@/components/request/RequestCard";
import { plural } from "@/domain/format";
import { dueAt, nextStep, pillOf, refusedMove, type Job } from "@/domain/jobs";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useClock } from "@/hooks/useClock";
import { useFormat } from "@/hooks/useFormat";
import { useJobs } from "@/hooks/useJobs";

function NextUp({ job }: { job: Job }): ReactElement {
  const format = useFormat();
  const { request, pending } = job;
  const due = dueAt(request);
  const behind = useClock((now) => Date.parse(due) < now);
  const refusal = refusedMove(job)?.refusal;
  const collecting = request.status === "awarded";

  if (refusal || !nextStep(request)) {
    return (
      <Text variant="small" color={refusal ? "danger" : "muted"}>
        {refusal
          ? "A step was refused. Open the job to put it right."
          : `${plural(pending.length, "step")} will be sent as soon as the signal allows.`}
      </Text>
    );
  }
  return (
    <Row>
      <Stack gap="none" grow>
        <Text variant="label" color={behind ? "warning" : "accent"}>
          {`${collecting ? (behind ? "Pickup was due" : "Pick up") : behind ? "Delivery was due" : "Deliver by"} ${format.when(due)}`}
        </Text>
        <Text variant="small" numberOfLines={2}>
          {collecting ? request.pickup_address : request.dropoff_address}
        </Text>
      </Stack>
      <Icon name="chevron-right" color="muted" />
    </Row>
  );
}

export function JobsScreen(): ReactElement {
  const navigation = useAppNavigation();
  const { query, jobs } = useJobs();
  const active = jobs.filter(({ request }) => nextStep(request)).length;
  return (
    <List
      query={query}
      items={jobs}
      keyOf={({ request }) => request.id}
      header={
        active > 0 && (
          <Text variant="small" color="muted">
            {`Next due first · ${active < LIMITS.activeJobs ? `room for ${LIMITS.activeJobs - active} more` : "at capacity"}`}
          </Text>
        )
      }
      renderItem={(job) => (
        <RequestCard
          request={job.request}
          pill={pillOf(job)}
          onPress={() => navigation.navigate("JobRun", { id: job.request.id })}
        >
          <Divider />
          <NextUp job={job} />
        </RequestCard>
      )}
      empty={
        <EmptyState
          icon="truck"
          title="No jobs under way"
          hint="When a bid of yours is accepted, the job appears here. Finished jobs are under Metrics."
          action={
            <Button title="Open the Marketplace" small onPress={() => navigation.navigate("Marketplace")} />
          }
        />
      }
    />
  );
}

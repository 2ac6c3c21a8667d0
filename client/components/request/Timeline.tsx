import { useQuery } from "@tanstack/react-query";
import { useState, type ReactElement } from "react";
import { View } from "react-native";
import type { StatusEvent } from "@shared/contract/jobs";
import { isDetail, type RequestDetail } from "@shared/contract/views";
import { wasRecordedOffline, type Step } from "@shared/rules/lifecycle";
import { Button, Card, QueryView, Row, Text } from "@/components";
import { joinParts } from "@/domain/format";
import { EVENT_TITLES, explain, markOf, upcomingSteps } from "@/domain/timeline";
import { useFormat, type Format } from "@/hooks/useFormat";
import { eventsQuery, useRequest } from "@/hooks/useRequest";
import { NoteDialog } from "./NoteDialog";
import { TimelineRow, type Entry } from "./TimelineRow";

/** A move that is saved on this device and that the server has not confirmed. */
interface WaitingStep {
  step: Step;
  occurred_at: string;
  hint: string;
}

function entryOf(event: StatusEvent, request: RequestDetail | null, format: Format): Entry {
  const award = event.kind === "awarded" && request?.agreed_amount;
  const why = award ? `Won by ${request.operator?.business_name}` : explain(event);
  const ownWords = why === event.note;
  return {
    mark: markOf(event.kind),
    title: EVENT_TITLES[event.kind] + (award ? ` at ${format.money(award, request.currency)}` : ""),
    time: format.when(event.occurred_at),
    words: ownWords ? why : null,
    caption: joinParts([event.actor_name, !ownWords && why]),
    warning: wasRecordedOffline(event) ? `Recorded offline, received ${format.when(event.at)}` : undefined,
  };
}

/** A request's status log as both parties see it, then the steps that are still to come. */
export function Timeline({
  requestId,
  waiting = [],
  readOnly,
}: {
  requestId: string;
  waiting?: readonly WaitingStep[];
  readOnly?: boolean;
}): ReactElement {
  const format = useFormat();
  const events = useQuery(eventsQuery(requestId));
  const view = useRequest(requestId).data;
  const request = view && isDetail(view) ? view : null;
  const [noting, setNoting] = useState(false);

  const logged = events.data ?? [];
  const unsent = waiting.filter(({ step }) => !logged.some(({ kind }) => kind === step));
  const status = logged.at(-1)?.to_status ?? request?.status ?? "open";
  const entries: Entry[] = [
    ...logged.map((event) => entryOf(event, request, format)),
    ...unsent.map(({ step, occurred_at, hint }): Entry => {
      return { mark: "waiting", title: EVENT_TITLES[step], time: format.when(occurred_at), warning: hint };
    }),
    ...upcomingSteps(
      status,
      unsent.map(({ step }) => step),
    ).map((step): Entry => ({ mark: "upcoming", title: EVENT_TITLES[step] })),
  ];

  return (
    <Card roomy>
      <Row between>
        <Text variant="label" role="heading">
          Status log
        </Text>
        {request?.operator && !readOnly && (
          <Button title="Add note" variant="outline" small icon="plus" onPress={() => setNoting(true)} />
        )}
      </Row>
      {events.fetchStatus === "paused" && !events.data ? (
        <Text variant="small" color="muted">
          The earlier entries will load when you are back online.
        </Text>
      ) : (
        <QueryView query={events} inline>
          {() => null}
        </QueryView>
      )}
      <View role="list" aria-label="Status log">
        {entries.map((entry, index) => (
          <TimelineRow key={index} entry={entry} last={index === entries.length - 1} />
        ))}
      </View>
      <NoteDialog requestId={requestId} visible={noting} onClose={() => setNoting(false)} />
    </Card>
  );
}

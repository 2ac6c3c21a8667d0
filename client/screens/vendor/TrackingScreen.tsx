import type { ReactElement } from "react";
import { isDetail, type RequestDetail } from "@shared/contract/views";
import { metresBetween, pinOf } from "@shared/rules/distance";
import { isCarrying } from "@shared/rules/lifecycle";
import { LIMITS } from "@shared/rules/limits";
import { Card, Notice, QueryView, Row, Screen, Stack, Text } from "@/components";
import { PinMap } from "@/components/map/PinMap";
import { Ratings } from "@/components/metrics/Ratings";
import { CourierCard } from "@/components/request/CourierCard";
import { RequestCard } from "@/components/request/RequestCard";
import { StatusNotice } from "@/components/request/StatusNotice";
import { Timeline } from "@/components/request/Timeline";
import { useParams } from "@/hooks/useAppNavigation";
import { useClock } from "@/hooks/useClock";
import { useFormat } from "@/hooks/useFormat";
import { useLastPing } from "@/hooks/useLastPing";
import { useRequest } from "@/hooks/useRequest";

export function TrackingScreen(): ReactElement {
  const { id } = useParams<"Tracking">();
  return (
    <QueryView query={useRequest(id)}>
      {(request) =>
        isDetail(request) && (
          <Screen>
            <RequestCard request={request} />
            <StatusNotice request={request} />
            <Ratings request={request} />
            <Position request={request} />
            <CourierCard request={request} />
            <Timeline requestId={id} />
          </Screen>
        )
      }
    </QueryView>
  );
}

/** Holds the ping, so that a new one redraws this and not the screen. */
function Position({ request }: { request: RequestDetail }): ReactElement {
  const format = useFormat();
  const carrying = isCarrying(request.status);
  const { data } = useLastPing(request.id);
  const ping = carrying ? data : null;
  const dropoff = pinOf(request, "dropoff");

  const heardAt = ping === null ? request.picked_up_at : ping?.recorded_at;
  const staleFor = useClock((now) => {
    const silence = carrying && heardAt ? now - Date.parse(heardAt) : 0;
    return silence >= LIMITS.staleLocation ? format.duration(silence) : null;
  });
  const roughly = request.dropoff_precision === "city" ? "About " : "";

  return (
    <>
      {request.status === "awarded" && (
        <Notice icon="navigation">The courier appears on the map once they have the parcel.</Notice>
      )}
      {staleFor && (
        <Notice tone="warning" title="Location stale.">
          {ping ? `Last update ${staleFor} ago.` : `No position since the pickup, ${staleFor} ago.`}
        </Notice>
      )}
      <PinMap pickup={pinOf(request, "pickup")} dropoff={dropoff} live={ping ?? null} height={280} />
      {carrying && (
        <Card>
          <Row align="flex-start" gap="lg" between wrap>
            <Figure
              label="Distance remaining"
              value={ping && roughly + format.distance(metresBetween(ping, dropoff))}
            />
            <Figure label="Last update" value={ping && format.when(ping.recorded_at)} />
          </Row>
        </Card>
      )}
    </>
  );
}

function Figure({ label, value }: { label: string; value: string | null | undefined }): ReactElement {
  return (
    <Stack role="group" aria-label={label} gap="none">
      <Text variant="small" color="muted">
        {label}
      </Text>
      <Text variant="figure">{value ?? "—"}</Text>
    </Stack>
  );
}

import { useState, type ReactElement } from "react";
import type { OfferedBid } from "@shared/contract/bids";
import { isDetail, type RequestDetail } from "@shared/contract/views";
import { allows, hasEnded, isActive } from "@shared/rules/lifecycle";
import { Button, EmptyState, HeaderOptions, IconButton, QueryView, Screen } from "@/components";
import { AcceptDialog } from "@/components/award/AcceptDialog";
import { CancelDialog } from "@/components/award/CancelDialog";
import { Countdown } from "@/components/award/Countdown";
import { HandoverCodes } from "@/components/handover/HandoverCodes";
import { BidList } from "@/components/request/BidList";
import { Ratings } from "@/components/metrics/Ratings";
import { CourierCard } from "@/components/request/CourierCard";
import { RequestCard } from "@/components/request/RequestCard";
import { RequestFacts } from "@/components/request/RequestFacts";
import { StatusNotice } from "@/components/request/StatusNotice";
import { Timeline } from "@/components/request/Timeline";
import { useAppNavigation, useParams } from "@/hooks/useAppNavigation";
import { useLiveRequest } from "@/hooks/useLiveRequest";
import { useOnline } from "@/hooks/useOnline";
import { useRequest, useStatus } from "@/hooks/useRequest";

export function VendorRequestScreen(): ReactElement {
  const { id } = useParams<"VendorRequest">();
  useLiveRequest(id);
  return (
    <QueryView query={useRequest(id)}>
      {(view) => isDetail(view) && <Detail key={id} request={view} />}
    </QueryView>
  );
}

function Detail({ request }: { request: RequestDetail }): ReactElement {
  const navigation = useAppNavigation();
  const online = useOnline();
  const status = useStatus(request);
  const [chosen, setChosen] = useState<OfferedBid | null>(null);
  const [cancelling, setCancelling] = useState(false);

  const { id } = request;
  const open = status === "open";
  const ended = hasEnded(status);
  const postAgain = (): void => navigation.navigate("Post", { again: id });

  const footer = (
    <>
      {allows("cancelled", "vendor", { ...request, status }) && (
        <Button
          title="Cancel request"
          variant="outline"
          grow
          disabled={!online}
          onPress={() => setCancelling(true)}
        />
      )}
      {open && !request.bid_count && (
        <Button title="Edit" icon="edit-2" grow onPress={() => navigation.navigate("EditRequest", { id })} />
      )}
      {isActive(status) && (
        <Button title="Track" icon="map" grow onPress={() => navigation.navigate("Tracking", { id })} />
      )}
      {ended && (
        <>
          <Button
            title="View record"
            variant="outline"
            grow
            onPress={() => navigation.navigate("Record", { id })}
          />
          <Button title="Post again" icon="rotate-ccw" grow onPress={postAgain} />
        </>
      )}
    </>
  );

  return (
    <Screen footer={footer}>
      <HeaderOptions right={!ended && <IconButton icon="copy" label="Post again" onPress={postAgain} />} />
      <RequestCard request={request} />
      <StatusNotice request={request} />
      <Ratings request={request} />
      {open && (
        <BidList
          request={request}
          aside={<Countdown lead="Accept by" closesAt={request.bidding_closes_at} />}
          empty={
            <EmptyState
              icon="inbox"
              title="No bids yet"
              hint="Each bid appears here as soon as it is placed."
            />
          }
          onAccept={setChosen}
        />
      )}
      <CourierCard request={request} />
      {isActive(status) && <HandoverCodes request={request} />}
      {open && <RequestFacts request={request} />}
      <Timeline requestId={id} />
      {!open && <RequestFacts request={request} />}
      {!open && <BidList request={request} />}
      {chosen && <AcceptDialog request={request} chosen={chosen} onClose={() => setChosen(null)} />}
      <CancelDialog request={request} visible={cancelling} onClose={() => setCancelling(false)} />
    </Screen>
  );
}

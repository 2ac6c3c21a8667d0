import type { ReactElement } from "react";
import { isDetail, type RequestDetail, type RequestSummary, type RequestView } from "@shared/contract/views";
import { isActive, type Status } from "@shared/rules/lifecycle";
import { Button, EmptyState, Notice, QueryView, Screen } from "@/components";
import { Bidding } from "@/components/award/Bidding";
import { OwnBidCard } from "@/components/award/OwnBidCard";
import { Ratings } from "@/components/metrics/Ratings";
import { PartyCard } from "@/components/request/PartyCard";
import { RequestCard } from "@/components/request/RequestCard";
import { RequestFacts } from "@/components/request/RequestFacts";
import { StatusNotice } from "@/components/request/StatusNotice";
import { Timeline } from "@/components/request/Timeline";
import { useAppNavigation, useParams } from "@/hooks/useAppNavigation";
import { useLiveRequest } from "@/hooks/useLiveRequest";
import { useRequest, useStatus } from "@/hooks/useRequest";
import { isGone } from "@/lib/api-error";

export function OperatorRequestScreen(): ReactElement {
  const { id } = useParams<"OperatorRequest">();
  const query = useRequest(id);
  useLiveRequest(id);
  // To an Operator with no bid on it, a request that was awarded or cancelled ceases to exist.
  if (isGone(query.error)) return <Closed />;
  return <QueryView query={query}>{(view) => <Stage key={id} view={view} />}</QueryView>;
}

function Stage({ view }: { view: RequestView }): ReactElement {
  const status = useStatus(view);
  if (isDetail(view) && view.operator) return <Won request={view} />;
  if (isDetail(view) && status === "open") return <Bidding request={view} />;
  return <Closed status={status} request={"reference" in view ? view : undefined} />;
}

function Won({ request }: { request: RequestDetail }): ReactElement {
  const navigation = useAppNavigation();
  const { id, status, awarded_bid } = request;
  const footer = isActive(status) ? (
    <Button title="Open job" icon="truck" grow onPress={() => navigation.navigate("JobRun", { id })} />
  ) : (
    <Button title="View record" grow onPress={() => navigation.navigate("Record", { id })} />
  );
  return (
    <Screen footer={footer}>
      <RequestCard request={request} />
      {status === "awarded" && (
        <Notice tone="success" title="You won this job.">
          The price is fixed. Ask for the pickup code when you collect the parcel.
        </Notice>
      )}
      <StatusNotice request={request} />
      <Ratings request={request} />
      {awarded_bid && <OwnBidCard bid={awarded_bid} request={request} />}
      <PartyCard party={request.vendor} />
      <RequestFacts request={request} />
      <Timeline requestId={id} />
    </Screen>
  );
}

const ENDINGS: Partial<Record<Status, string>> = {
  awarded: "The Vendor chose another bid",
  cancelled: "The Vendor cancelled this request",
  expired: "This request has expired",
};

function Closed({ status, request }: { status?: Status; request?: RequestSummary }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Screen
      footer={
        <Button title="Back to the Marketplace" grow onPress={() => navigation.navigate("Marketplace")} />
      }
    >
      {request && <RequestCard request={request} />}
      <EmptyState
        icon={status === "expired" ? "clock" : "lock"}
        tone="neutral"
        title={(status && ENDINGS[status]) ?? "This request is no longer open"}
        hint="It takes no more bids."
      />
      {request?.my_bid && <OwnBidCard bid={request.my_bid} request={request} />}
    </Screen>
  );
}

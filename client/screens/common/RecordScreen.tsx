import type { ReactElement } from "react";
import { isDetail, type RequestDetail } from "@shared/contract/views";
import { formatPhone } from "@shared/rules/phone";
import { Button, Card, DetailTable, EmptyState, HeaderOptions, QueryView, Screen, Text } from "@/components";
import { Ratings } from "@/components/metrics/Ratings";
import { Photo } from "@/components/Photo";
import { BidList } from "@/components/request/BidList";
import { RequestCard } from "@/components/request/RequestCard";
import { RequestFacts } from "@/components/request/RequestFacts";
import { StatusNotice } from "@/components/request/StatusNotice";
import { Timeline } from "@/components/request/Timeline";
import { useProfile } from "@/contexts/SessionContext";
import { capitalize, joinParts } from "@/domain/format";
import { timingWords } from "@/domain/outcome";
import { useAppNavigation, useParams } from "@/hooks/useAppNavigation";
import { useFormat } from "@/hooks/useFormat";
import { useReceipt } from "@/hooks/useMetrics";
import { useOnline } from "@/hooks/useOnline";
import { useRequest } from "@/hooks/useRequest";

function Terms({ request }: { request: RequestDetail }): ReactElement {
  const format = useFormat();
  const { vendor, operator, agreed_amount, ended_at } = request;
  const timing = timingWords(request);
  return (
    <DetailTable
      rows={[
        {
          label: "Delivered",
          value: timing && ended_at && `${capitalize(format.dayTime(ended_at))}, ${timing}`,
        },
        { label: "Agreed price", value: agreed_amount && format.money(agreed_amount, request.currency) },
        ...Object.entries({ Vendor: vendor, Operator: operator }).map(([label, party]) => ({
          label,
          value:
            party &&
            joinParts(
              [...new Set([party.business_name, party.display_name, formatPhone(party.phone)])],
              "\n",
            ),
        })),
      ]}
    />
  );
}

function Record({ request }: { request: RequestDetail }): ReactElement {
  const navigation = useAppNavigation();
  const online = useOnline();
  const receipt = useReceipt(request);
  const isVendor = useProfile().role === "vendor";
  const delivered = request.status === "delivered";

  const footer = (isVendor || delivered) && (
    <>
      {isVendor && (
        <Button
          title="Post again"
          variant="outline"
          grow
          onPress={() => navigation.navigate("Post", { again: request.id })}
        />
      )}
      {delivered && (
        <Button
          title="Receipt"
          icon="file-text"
          grow
          loading={receipt.isPending}
          disabled={!online}
          onPress={receipt.start}
        />
      )}
    </>
  );

  return (
    <Screen footer={footer}>
      <HeaderOptions title={`${delivered ? "Delivery" : "Request"} ${request.reference}`} />
      <RequestCard request={request} />
      <StatusNotice request={request} />
      <Terms request={request} />
      <Ratings request={request} />
      <Timeline requestId={request.id} readOnly />
      {delivered && (
        <Card>
          <Text variant="label" role="heading">
            Proof photo
          </Text>
          <Photo label="Proof photo" path={request.proof_photo_path} />
        </Card>
      )}
      <RequestFacts request={request} />
      {isVendor && <BidList request={request} />}
    </Screen>
  );
}

/** What became of a request, to read and not to change. */
export function RecordScreen(): ReactElement {
  const query = useRequest(useParams<"Record">().id);
  return (
    <QueryView query={query}>
      {(view) =>
        isDetail(view) ? (
          <Record request={view} />
        ) : (
          <Screen>
            <EmptyState
              icon="eye-off"
              tone="neutral"
              title="This was not your job"
              hint="Only its two parties can read its record."
            />
          </Screen>
        )
      }
    </QueryView>
  );
}

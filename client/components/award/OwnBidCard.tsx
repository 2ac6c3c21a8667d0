import type { ReactElement } from "react";
import type { Bid, Listing, RequestSummary } from "@shared/contract/views";
import { Card, Pill, Row, Text } from "@/components";
import { BidTerms } from "@/components/request/BidRow";
import { bidStatusIn, straysFrom } from "@/domain/bid-marks";
import { BID_STATUS_LOOK } from "@/domain/status";
import { useFormat } from "@/hooks/useFormat";
import { useStatus } from "@/hooks/useRequest";

/** An Operator's own bid, and what became of it. */
export function OwnBidCard({ bid, request }: { bid: Bid; request: RequestSummary | Listing }): ReactElement {
  const format = useFormat();
  const status = bidStatusIn(useStatus(request), bid);
  const strays = "budget" in request ? straysFrom(request, bid) : null;
  return (
    <Card label="Your bid">
      <Row between wrap>
        <Text variant="small" color="muted">
          {"Your bid  "}
          <Text variant="figure">{format.money(bid.amount, request.currency)}</Text>
        </Text>
        <Pill {...BID_STATUS_LOOK[status]} />
      </Row>
      <BidTerms bid={bid} />
      {(strays?.overBudget || strays?.late) && (
        <Row gap="xs" wrap>
          {strays.overBudget && <Pill label="Over budget" tone="warning" />}
          {strays.late && <Pill label="After the deadline" tone="warning" />}
        </Row>
      )}
    </Card>
  );
}

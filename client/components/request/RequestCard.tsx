import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";
import type { DeliveryRequest, Listing, RequestSummary } from "@shared/contract/views";
import { routeMetres } from "@shared/rules/distance";
import { isOverdue, minutesLate } from "@shared/rules/lifecycle";
import { Card, Divider, Icon, Pill, Row, Text, type IconName } from "@/components";
import { spacing } from "@/constants/theme";
import { useTheme } from "@/contexts/ThemeContext";
import { plural, unbroken } from "@/domain/format";
import { STATUS_LOOK, type Look } from "@/domain/status";
import { useClock } from "@/hooks/useClock";
import { useFormat } from "@/hooks/useFormat";
import { useStatus } from "@/hooks/useRequest";

type Described = Listing & Partial<DeliveryRequest>;

interface Props {
  request: RequestSummary | Described;
  onPress?: () => void;
  /** In place of the status. */
  pill?: Look;
  /** A last line, with no control in it. */
  children?: ReactNode;
}

/** A request at a glance, in every list and on top of every detail. */
export function RequestCard({ request, onPress, pill, children }: Props): ReactElement {
  const format = useFormat();
  const large = useTheme().largeText;
  const status = useStatus(request);
  const full = "description" in request ? { ...request, status } : null;
  const bids = status === "open" ? full?.bid_count : 0;
  const look: Look = pill ?? (bids ? { label: plural(bids, "bid"), tone: "info" } : STATUS_LOOK[status]);
  const approximate = full?.pickup_precision === "city" || full?.dropoff_precision === "city";
  const length = full
    ? ` · ${unbroken(format.distance(routeMetres(full)))}${approximate ? " (approximate)" : ""}`
    : "";
  const title = (
    <Text variant="strong" numberOfLines={2} style={styles.fill}>
      {full?.description ?? "Bidding has closed"}
    </Text>
  );
  const reference = (
    <Text variant="mono" color="muted" style={styles.reference}>
      {request.reference}
    </Text>
  );

  return (
    <Card onPress={onPress} testID="request-card">
      <Row between>
        <Pill label={request.size} />
        {!large && title}
        <Pill {...look} />
      </Row>
      {large && <Row>{title}</Row>}
      {full && (
        <Row between wrap gap="xs" style={styles.facts}>
          <TimeFact request={full} />
          <PriceFact request={full} inList={Boolean(onPress)} />
        </Row>
      )}
      <Divider />
      <Row style={styles.fact}>
        <Icon name="map-pin" size={15} color="muted" />
        <Text variant="small" numberOfLines={3} style={styles.fill}>
          {`${request.pickup_area} → ${request.dropoff_area}${length}`}
        </Text>
        {!large && reference}
      </Row>
      {large && reference}
      {children}
    </Card>
  );
}

function TimeFact({ request }: { request: Described }): ReactElement {
  const format = useFormat();
  const overdue = useClock((now) => isOverdue(request, now));
  if (request.status === "delivered" && request.ended_at) {
    const late = minutesLate({ ...request, ended_at: request.ended_at }) > 0;
    return (
      <Fact
        icon={late ? "clock" : "check"}
        label={late ? "Late" : "On time"}
        value={format.when(request.ended_at)}
        warn={late}
      />
    );
  }
  return (
    <Fact
      icon={overdue ? "alert-triangle" : "clock"}
      label={overdue ? "Overdue since" : "By"}
      value={format.dayTime(request.deliver_by)}
      warn={overdue}
    />
  );
}

/** In the Vendor's list, an open request shows what there is to decide: the best price, or the time left for one. */
function PriceFact({ request, inList }: { request: Described; inList: boolean }): ReactElement {
  const { money } = useFormat();
  const { agreed_amount, lowest_bid, budget, currency } = request;
  const deciding = inList && request.status === "open" && request.bid_count !== undefined;
  if (agreed_amount) return <Fact icon="tag" label="Agreed" value={money(agreed_amount, currency)} />;
  if (deciding && lowest_bid) return <Fact icon="tag" label="From" value={money(lowest_bid, currency)} />;
  if (deciding) return <ClosingFact closesAt={request.bidding_closes_at} />;
  return <Fact icon="tag" label="Budget" value={budget ? money(budget, currency) : "None"} />;
}

function ClosingFact({ closesAt }: { closesAt: string }): ReactElement {
  const { duration } = useFormat();
  const left = useClock((now) => duration(Date.parse(closesAt) - now));
  return <Fact icon="watch" label="Closes in" value={left} />;
}

interface FactProps {
  icon: IconName;
  label: string;
  value: string;
  warn?: boolean;
}

function Fact({ icon, label, value, warn }: FactProps): ReactElement {
  const tone = warn ? "warning" : undefined;
  return (
    <Row style={styles.fact}>
      <Icon name={icon} size={15} color="muted" tone={tone} />
      <Text variant="small" color="muted" tone={tone}>
        {`${label} `}
        <Text variant="small" tone={tone} bold>
          {value}
        </Text>
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  facts: { columnGap: spacing.md },
  fact: { flexShrink: 1, columnGap: spacing.xs + 2 },
  reference: { flexShrink: 0 },
});

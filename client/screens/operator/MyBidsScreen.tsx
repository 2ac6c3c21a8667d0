import { useQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { routes } from "@shared/contract";
import type { OwnBid } from "@shared/contract/bids";
import { Button, Card, EmptyState, List, Row, Stack, Text } from "@/components";
import { RequestCard } from "@/components/request/RequestCard";
import { bidStatusIn } from "@/domain/bid-marks";
import { BID_STATUS_LOOK, STATUS_LOOK } from "@/domain/status";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useFormat } from "@/hooks/useFormat";
import { usePagedList } from "@/hooks/usePagedList";
import { useStatus } from "@/hooks/useRequest";
import { api } from "@/lib/api";
import { keys } from "@/lib/query-keys";

const FIGURES = [
  { status: "pending", label: "Pending" },
  { status: "accepted", label: "Won" },
  { status: "rejected", label: "Lost" },
] as const;

export function MyBidsScreen(): ReactElement {
  const navigation = useAppNavigation();
  const bids = usePagedList(keys.lists, routes.listOwnBids);
  return (
    <List
      query={bids}
      items={bids.items}
      keyOf={(bid) => bid.id}
      header={<Figures />}
      renderItem={(bid) => (
        <BidCard bid={bid} onPress={() => navigation.navigate("OperatorRequest", { id: bid.request_id })} />
      )}
      empty={
        <EmptyState
          icon="tag"
          title="No bids yet"
          hint="Find a request near you and name your price."
          action={
            <Button title="Open the Marketplace" small onPress={() => navigation.navigate("Marketplace")} />
          }
        />
      }
    />
  );
}

function Figures(): ReactElement {
  const { data } = useQuery({
    queryKey: [...keys.lists, routes.countOwnBids.path],
    queryFn: ({ signal }) => api(routes.countOwnBids, { signal }),
  });
  return (
    <Card roomy label="Your bids in all">
      <Row wrap style={styles.figures}>
        {FIGURES.map(({ status, label }) => (
          <Stack key={status} gap="none" align="center">
            <Text variant="figure" color={status === "accepted" ? "accent" : "text"}>
              {data?.[status].toLocaleString() ?? "—"}
            </Text>
            <Text variant="small" color="muted">
              {label}
            </Text>
          </Stack>
        ))}
      </Row>
    </Card>
  );
}

function BidCard({ bid, onPress }: { bid: OwnBid; onPress: () => void }): ReactElement {
  const format = useFormat();
  const status = bidStatusIn(useStatus(bid.request), bid);
  return (
    <RequestCard request={bid.request} pill={BID_STATUS_LOOK[status]} onPress={onPress}>
      <Text variant="small" color="muted">
        {"You bid "}
        <Text variant="small" bold>
          {format.money(bid.amount, bid.request.currency)}
        </Text>
        {` · ${format.dayTime(bid.created_at)}`}
        {status === "accepted" && ` · ${STATUS_LOOK[bid.request.status].label}`}
      </Text>
    </RequestCard>
  );
}

const styles = StyleSheet.create({
  figures: { justifyContent: "space-around" },
});

import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { routes } from "@shared/contract";
import type { DeliveryRequest } from "@shared/contract/views";
import { LIMITS } from "@shared/rules/limits";
import { Button, Chips, EmptyState, HomeHeading, List, Row, SearchField, Text } from "@/components";
import { Countdown } from "@/components/award/Countdown";
import { RequestCard } from "@/components/request/RequestCard";
import { spacing } from "@/constants/theme";
import { useProfile } from "@/contexts/SessionContext";
import { joinParts } from "@/domain/format";
import { groupRequests, GROUPS, lastClose } from "@/domain/request-groups";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useClock } from "@/hooks/useClock";
import { useDebounced } from "@/hooks/useDebounced";
import { usePagedList } from "@/hooks/usePagedList";
import { useStatus } from "@/hooks/useRequest";
import { keys } from "@/lib/query-keys";
import { showAllRequests, useRequestFilter } from "@/stores/request-filter";

const GROUP_OPTIONS = [{ value: null, label: "All" }, ...GROUPS];

/** Whom it is for and, once the card shows a price in place of its close, how long there is to accept. */
function LastLine({ request }: { request: DeliveryRequest }): ReactElement {
  const deciding = useStatus(request) === "open" && Boolean(request.bid_count);
  return (
    <Row between wrap gap="xs" style={styles.lastLine}>
      <Text variant="small" color="muted" numberOfLines={1}>
        {joinParts(["For", request.recipient_name], " ")}
      </Text>
      {deciding && <Countdown lead="Accept by" closesAt={request.bidding_closes_at} />}
    </Row>
  );
}

export function RequestsScreen(): ReactElement {
  const navigation = useAppNavigation();
  const { business_name } = useProfile();
  const { search, group } = useRequestFilter();
  const q = useDebounced(search.trim());
  const status = GROUPS.find(({ value }) => value === group)?.statuses.join();
  const list = usePagedList(
    keys.lists,
    routes.listRequests,
    { query: { q: q || undefined, status } },
    { keepPrevious: true },
  );
  const narrowed = Boolean(search || q || group);
  const lastClosed = useClock((now) => lastClose(list.items, now));
  const rows = groupRequests(list.items, lastClosed, q ? undefined : list.first?.counts);

  return (
    <List
      query={list}
      items={rows}
      keyOf={(row) => ("id" in row ? row.id : row.title)}
      getItemType={(row) => ("id" in row ? "request" : "heading")}
      header={
        <>
          <HomeHeading title={business_name} role="Vendor" />
          {(rows.length > 0 || narrowed || list.isPlaceholderData) && (
            <>
              <SearchField
                label="Search requests"
                placeholder="Reference, place or recipient"
                maxLength={LIMITS.nameLength}
                value={search}
                onChangeText={(text) => useRequestFilter.setState({ search: text })}
              />
              <Chips
                label="Requests to show"
                options={GROUP_OPTIONS}
                value={group}
                onChange={(chosen) => useRequestFilter.setState({ group: chosen })}
              />
            </>
          )}
        </>
      }
      renderItem={(row) =>
        "id" in row ? (
          <RequestCard request={row} onPress={() => navigation.navigate("VendorRequest", { id: row.id })}>
            <LastLine request={row} />
          </RequestCard>
        ) : (
          <Text variant="label" role="heading">
            {row.title}
            {row.count ? <Text variant="label" color="muted">{` ${row.count.toLocaleString()}`}</Text> : null}
          </Text>
        )
      }
      empty={
        narrowed ? (
          <EmptyState
            icon="search"
            title="No request matches"
            hint={q ? "Try a reference, a street, a town or a recipient's name." : undefined}
            action={<Button title="Show all requests" variant="outline" small onPress={showAllRequests} />}
          />
        ) : (
          <EmptyState
            icon="package"
            title="No requests yet – post your first"
            hint="Say what goes where, and couriers nearby will bid for it."
            action={<Button title="Post a request" icon="plus" onPress={() => navigation.navigate("Post")} />}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  lastLine: { columnGap: spacing.lg },
});

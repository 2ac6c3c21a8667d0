import { useState, type ReactElement } from "react";
import { routes } from "@shared/contract";
import { LIMITS } from "@shared/rules/limits";
import { Button, EmptyState, HomeHeading, List, SearchField, Text } from "@/components";
import { RequestCard } from "@/components/request/RequestCard";
import { useProfile } from "@/contexts/SessionContext";
import { joinParts } from "@/domain/format";
import { groupRequests, lastClose } from "@/domain/request-groups";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useClock } from "@/hooks/useClock";
import { useDebounced } from "@/hooks/useDebounced";
import { usePagedList } from "@/hooks/usePagedList";
import { keys } from "@/lib/query-keys";

export function RequestsScreen(): ReactElement {
  const navigation = useAppNavigation();
  const { business_name } = useProfile();
  const [typed, setTyped] = useState("");
  const q = useDebounced(typed.trim());
  const list = usePagedList(
    keys.lists,
    routes.listRequests,
    { query: { q: q || undefined } },
    { keepPrevious: true },
  );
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
          {(rows.length > 0 || typed !== "" || q !== "") && (
            <SearchField
              label="Search requests"
              placeholder="Reference, place or recipient"
              maxLength={LIMITS.nameLength}
              value={typed}
              onChangeText={setTyped}
            />
          )}
        </>
      }
      renderItem={(row) =>
        "id" in row ? (
          <RequestCard request={row} onPress={() => navigation.navigate("VendorRequest", { id: row.id })}>
            <Text variant="small" color="muted" numberOfLines={1}>
              {joinParts(["For", row.recipient_name], " ")}
            </Text>
          </RequestCard>
        ) : (
          <Text variant="label" role="heading">
            {row.title}
            {row.count ? <Text variant="label" color="muted">{` ${row.count.toLocaleString()}`}</Text> : null}
          </Text>
        )
      }
      empty={
        q ? (
          <EmptyState
            icon="search"
            title="No request matches"
            hint="Try a reference, a street, a town or a recipient's name."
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

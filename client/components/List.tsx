import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import { useEffect, useState, type ReactElement, type ReactNode, type Ref } from "react";
import { StyleSheet, View } from "react-native";
import { spacing, type Column } from "@/constants/theme";
import { useBottomInset } from "@/hooks/useBottomInset";
import { Stack } from "./Layout";
import { isStandingIn, QueryPlaceholder, type QueryState } from "./QueryView";
import { columnStyle } from "./Screen";

interface ListQuery extends QueryState {
  data: unknown;
  hasNextPage?: boolean;
  fetchNextPage?: () => Promise<unknown>;
  rewind?: () => void;
}

interface Props<Item> extends Pick<FlashListProps<Item>, "getItemType" | "extraData"> {
  ref?: Ref<FlashListRef<Item>>;
  query: ListQuery;
  items: readonly Item[];
  renderItem: (item: Item) => ReactNode;
  keyOf: (item: Item) => string;
  /** Scrolls with the rows, and stays while they load. */
  header?: ReactNode;
  empty: ReactNode;
  column?: Column;
}

/** A whole screen of rows that pages as it scrolls. Not for use inside a Screen. */
export function List<Item>({
  query,
  items,
  renderItem,
  keyOf,
  header,
  empty,
  column = "regular",
  ...rest
}: Props<Item>): ReactElement {
  const { padding } = useBottomInset();
  const [refreshing, setRefreshing] = useState(false);
  const cell = [columnStyle(column), styles.cell];
  const unanswered = query.data === undefined || isStandingIn(query);
  const waiting = unanswered || query.hasNextPage;

  const refresh = (): void => {
    if (query.fetchStatus === "paused") return;
    setRefreshing(true);
    void query.refetch().finally(() => setRefreshing(false));
  };

  // The end may be reached during a refetch, so the wish for more is kept until it can be met.
  const [endReachedAt, setEndReachedAt] = useState(0);
  const { hasNextPage, fetchNextPage, fetchStatus, error } = query;
  const wantsMore = hasNextPage && endReachedAt === items.length && fetchStatus === "idle" && !error;
  useEffect(() => {
    if (wantsMore) void fetchNextPage?.();
  }, [wantsMore, fetchNextPage]);

  return (
    <FlashList
      data={unanswered ? [] : items}
      keyExtractor={keyOf}
      renderItem={({ item }) => <View style={cell}>{renderItem(item)}</View>}
      ListHeaderComponent={header ? <Stack style={cell}>{header}</Stack> : null}
      ListFooterComponent={
        <View style={cell}>{waiting ? <QueryPlaceholder query={query} /> : items.length === 0 && empty}</View>
      }
      onStartReached={query.rewind}
      onEndReached={() => setEndReachedAt(items.length)}
      onEndReachedThreshold={1}
      refreshing={refreshing && query.fetchStatus !== "paused"}
      onRefresh={refresh}
      // New rows arrive at the top, and should be seen there.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ paddingTop: spacing.sm, paddingBottom: padding }}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  cell: { paddingBottom: spacing.md },
});

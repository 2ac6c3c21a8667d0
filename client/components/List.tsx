import { useEffect, useState, type ReactElement, type ReactNode, type Ref } from "react";
import { StyleSheet, View } from "react-native";
import { spacing, type Column } from "@/constants/theme";
import { useBottomInset } from "@/hooks/useBottomInset";
import { Rows, type RowsHandle } from "@/platform/rows";
import { Stack } from "./Layout";
import { isStandingIn, QueryPlaceholder, type QueryState } from "./QueryView";
import { columnStyle } from "./Screen";

interface ListQuery extends QueryState {
  data: unknown;
  hasNextPage?: boolean;
  fetchNextPage?: () => Promise<unknown>;
  rewind?: () => void;
}

interface Props<Item> {
  ref?: Ref<RowsHandle>;
  /** Rows of one type are recycled among themselves. */
  getItemType?: (item: Item) => string;
  /** Redraws the rows when it changes. */
  extraData?: unknown;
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
    <Rows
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

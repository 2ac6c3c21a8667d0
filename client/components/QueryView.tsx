import type { FetchStatus } from "@tanstack/react-query";
import type { ReactElement, ReactNode } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { spacing } from "@/constants/theme";
import { useTheme } from "@/contexts/ThemeContext";
import { isGone } from "@/lib/api-error";
import { Button } from "./Button";
import { EmptyState } from "./EmptyState";
import { columnStyle } from "./Screen";

export interface QueryState {
  error: Error | null;
  fetchStatus: FetchStatus;
  isPlaceholderData?: boolean;
  refetch: () => Promise<unknown>;
}

/** The last input's answer may stay while the next loads, but offline it would pass for the new one. */
export function isStandingIn({ isPlaceholderData, fetchStatus }: QueryState): boolean {
  return isPlaceholderData === true && fetchStatus === "paused";
}

export function Spinner(): ReactElement {
  const { colors } = useTheme();
  return <ActivityIndicator aria-label="Loading" size="large" color={colors.accent} style={styles.spinner} />;
}

/** Why a query has nothing to show yet: it is loading, waits for a connection, or failed. */
export function QueryPlaceholder({ query }: { query: QueryState }): ReactElement {
  if (query.fetchStatus === "paused") {
    return (
      <EmptyState
        icon="wifi-off"
        tone="neutral"
        title="Not saved on this device"
        hint="It will load as soon as you are back online."
      />
    );
  }
  if (isGone(query.error))
    return (
      <EmptyState icon="eye-off" tone="neutral" title="No longer available" hint={query.error?.message} />
    );
  if (!query.error || query.fetchStatus === "fetching") return <Spinner />;
  return (
    <EmptyState
      icon="alert-circle"
      tone="danger"
      title="This could not be loaded"
      hint={query.error.message}
      action={<Button title="Retry" variant="outline" small icon="refresh-cw" onPress={query.refetch} />}
    />
  );
}

interface Props<Data> {
  query: QueryState & { data: Data | undefined };
  children: (data: Data) => ReactNode;
  /** Set where this stands inside a Screen, which has a gutter already. */
  inline?: boolean;
}

/** Draws a query's data, cached data included, or the reason why there is none. */
export function QueryView<Data>({ query, children, inline }: Props<Data>): ReactNode {
  if (query.data !== undefined && !isGone(query.error) && !isStandingIn(query)) return children(query.data);
  return (
    <View style={!inline && [columnStyle("regular"), styles.page]}>
      <QueryPlaceholder query={query} />
    </View>
  );
}

const styles = StyleSheet.create({
  spinner: { padding: spacing.xxxl },
  page: { paddingTop: spacing.sm },
});

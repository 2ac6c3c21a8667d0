import { useIsFocused } from "@react-navigation/native";
import { Suspense, type ReactElement, type ReactNode } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { Spinner } from "@/components";
import { ErrorBoundary } from "@/components/ErrorBoundary";

export function screenLayout({ children }: { children: ReactElement }): ReactElement {
  return (
    <ErrorBoundary>
      <Suspense fallback={<Spinner />}>{children}</Suspense>
    </ErrorBoundary>
  );
}

/** In a browser a tab left behind stays in the page, where the Tab key would still walk through it. */
export function WhileFocused({ grow, children }: { grow?: boolean; children: ReactNode }): ReactElement {
  const focused = useIsFocused();
  return <View style={[grow && styles.grow, !focused && styles.hidden]}>{children}</View>;
}

const styles = StyleSheet.create({
  grow: { flex: 1 },
  // Unlike `display: none`, this keeps the layout, so coming back costs none.
  hidden: Platform.select<object>({ web: { contentVisibility: "hidden" }, default: {} }),
});

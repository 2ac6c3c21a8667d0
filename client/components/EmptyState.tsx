import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { spacing } from "@/constants/theme";
import { Card } from "./Card";
import { Headline, type HeadlineProps } from "./Headline";

/** `action` is the button for the next step. */
export function EmptyState({ action, ...headline }: HeadlineProps & { action?: ReactNode }): ReactElement {
  return (
    <Card roomy style={styles.card}>
      <Headline variant="heading" {...headline} />
      {action}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: "center", gap: spacing.lg, paddingVertical: spacing.xxxl },
});

import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { spacing, type Tone } from "@/constants/theme";
import { Card } from "./Card";
import { IconDisc, type IconName } from "./Icon";
import { Text } from "./Text";

interface Props {
  icon: IconName;
  title: string;
  hint?: string;
  tone?: Tone;
  /** The button for the next step. */
  action?: ReactNode;
}

export function EmptyState({ icon, title, hint, tone, action }: Props): ReactElement {
  return (
    <Card roomy style={styles.card}>
      <IconDisc name={icon} tone={tone} />
      <Text variant="heading" center>
        {title}
      </Text>
      {hint ? (
        <Text variant="small" color="muted" center>
          {hint}
        </Text>
      ) : null}
      {action}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: "center", paddingVertical: spacing.xxxl },
});

import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { sizes, spacing } from "@/constants/theme";
import { Icon, type IconName } from "./Icon";
import { Stack } from "./Layout";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface Props {
  icon: IconName;
  title: string;
  /** A grey second line. */
  hint?: string;
  onPress: () => void;
  danger?: boolean;
  disabled?: boolean;
}

export function MenuRow({ icon, title, hint, onPress, danger, disabled }: Props): ReactElement {
  return (
    <Touchable onPress={() => onPress()} disabled={disabled} style={styles.row}>
      <Icon name={icon} color={danger ? "danger" : "muted"} />
      <Stack gap="none" grow>
        <Text color={danger ? "danger" : "text"}>{title}</Text>
        {hint ? (
          <Text variant="small" color="muted">
            {hint}
          </Text>
        ) : null}
      </Stack>
      <Icon name="chevron-right" color="muted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.input,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingVertical: spacing.xs,
  },
});

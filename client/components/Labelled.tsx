import type { ReactElement, ReactNode } from "react";
import { StyleSheet, type StyleProp, type ViewStyle } from "react-native";
import { radius, sizes, spacing } from "@/constants/theme";
import { useTheme } from "@/contexts/ThemeContext";
import { Stack } from "./Layout";
import { Text } from "./Text";

export interface LabelledProps {
  label: string;
  optional?: boolean;
  hint?: string;
  error?: string;
}

/** The label above any form control, and its error or hint below. */
export function Labelled({
  label,
  optional,
  hint,
  error,
  children,
}: LabelledProps & { children: ReactNode }): ReactElement {
  return (
    <Stack gap="xs">
      <Text variant="label">
        {label}
        {optional && (
          <Text variant="label" color="muted" style={styles.optional}>
            {" (optional)"}
          </Text>
        )}
      </Text>
      {children}
      {error ? (
        <Text variant="small" color="danger" role="alert">
          {error}
        </Text>
      ) : hint ? (
        <Text variant="caption" color="muted">
          {hint}
        </Text>
      ) : null}
    </Stack>
  );
}

/** The grey box of a text input, for any control that should look like one. */
export function useInputBox({
  focused,
  invalid,
}: {
  focused?: boolean;
  invalid?: boolean;
}): StyleProp<ViewStyle> {
  const { colors } = useTheme();
  const borderColor = invalid ? colors.danger : focused ? colors.accent : colors.border;
  return [
    styles.box,
    { backgroundColor: colors.card, borderColor },
    focused && { boxShadow: `0 0 0 1px ${borderColor}` },
  ];
}

const styles = StyleSheet.create({
  optional: { fontWeight: "400" },
  box: {
    minHeight: sizes.input,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.control,
    borderWidth: 1,
  },
});

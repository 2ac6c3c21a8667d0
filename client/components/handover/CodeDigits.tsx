import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Text } from "@/components";
import { monospace, spacing } from "@/constants/theme";
import { spelled } from "@/domain/handover";

export function CodeDigits({ code, spent }: { code: string; spent?: boolean }): ReactElement {
  return (
    <Text
      variant="display"
      color={spent ? "muted" : "text"}
      role="img"
      aria-label={spelled(code)}
      selectable
      style={[styles.digits, spent && styles.spent]}
    >
      {code}
    </Text>
  );
}

const styles = StyleSheet.create({
  digits: { flexShrink: 0, fontFamily: monospace, letterSpacing: spacing.xs },
  spent: { textDecorationLine: "line-through" },
});

import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { radius } from "@/constants/theme";
import { useTheme } from "@/contexts/ThemeContext";

export function ProgressBar({ label, fraction }: { label: string; fraction: number }): ReactElement {
  const { colors } = useTheme();
  const percent = Math.round(fraction * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: colors.border }]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors.accent }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 4, borderRadius: radius.full },
});

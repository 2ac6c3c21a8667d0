import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { radius, spacing, type Tone } from "@/constants/theme";
import { useTheme } from "@/contexts/ThemeContext";
import { Text } from "./Text";

export function Pill({ label, tone = "neutral" }: { label: string; tone?: Tone }): ReactElement {
  const { tones } = useTheme();
  return (
    <View style={[styles.pill, { backgroundColor: tones[tone].background }]}>
      <Text variant="caption" tone={tone} bold numberOfLines={1}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: { maxWidth: "100%", paddingHorizontal: spacing.md, paddingVertical: 3, borderRadius: radius.full },
});

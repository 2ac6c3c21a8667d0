import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { radius, type Tone } from "@/constants/theme";
import { useTheme } from "@/contexts/ThemeContext";
import { initials } from "@/domain/format";
import { Text } from "./Text";

export function Avatar({
  name,
  size = 44,
  tone = "accent",
}: {
  name: string;
  size?: number;
  tone?: Tone;
}): ReactElement {
  const { tones } = useTheme();
  return (
    <View
      aria-hidden
      style={[styles.disc, { width: size, height: size, backgroundColor: tones[tone].background }]}
    >
      <Text variant={size > 48 ? "figure" : "strong"} tone={tone} maxFontSizeMultiplier={1}>
        {initials(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: "center", justifyContent: "center", borderRadius: radius.full },
});

import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { radius, type Tone } from "@/constants/theme";
import { useTheme } from "@/contexts/ThemeContext";
import { Text } from "./Text";

const initials = (name: string): string =>
  name
    .trim()
    .split(/\s+/, 2)
    .map(([first]) => first)
    .join("")
    .toUpperCase();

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
      <Text variant={size > 48 ? "figure" : "strong"} tone={tone} allowFontScaling={false}>
        {initials(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: "center", justifyContent: "center", borderRadius: radius.full },
});

import Feather from "@expo/vector-icons/Feather";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { radius, type ColorName, type Tone } from "@/constants/theme";
import { useTheme } from "@/contexts/ThemeContext";

export type IconName = keyof typeof Feather.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  color?: ColorName;
  tone?: Tone;
}

/** Always decoration: the control or text around an icon carries its meaning. */
export function Icon({ name, size = 20, color = "text", tone }: Props): ReactElement {
  const { colors, tones } = useTheme();
  return <Feather aria-hidden name={name} size={size} color={tone ? tones[tone].text : colors[color]} />;
}

export function IconDisc({ name, size = 64, tone = "accent" }: Omit<Props, "color">): ReactElement {
  const { tones } = useTheme();
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor: tones[tone].background }]}>
      <Icon name={name} size={Math.round(size * 0.45)} tone={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: "center", justifyContent: "center", borderRadius: radius.full },
});

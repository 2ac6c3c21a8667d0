import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { radius, sizes, type ColorName, type Tone } from "@/constants/theme";
import { useTheme } from "@/contexts/ThemeContext";
import { Badge } from "./Badge";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorName;
  /** Puts the icon on a disc of this tone. */
  tone?: Tone;
  count?: number;
  disabled?: boolean;
}

export function IconButton({ icon, label, onPress, color, tone, count = 0, disabled }: Props): ReactElement {
  const { tones } = useTheme();
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, tone && { backgroundColor: tones[tone].background }]}
    >
      <Icon name={icon} size={tone ? 20 : 22} color={color} tone={tone} />
      <Badge count={count} style={styles.badge} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touch,
    height: sizes.touch,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.full,
  },
  badge: { position: "absolute", top: 2, right: 0 },
});

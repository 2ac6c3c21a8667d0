import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { radius, spacing } from "@/constants/theme";
import { useTheme } from "@/contexts/ThemeContext";
import { Touchable } from "./Touchable";

interface Props {
  children: ReactNode;
  roomy?: boolean;
  /** Makes the whole card one button, so it must hold no other control. */
  onPress?: () => void;
  label?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Card({ children, roomy, onPress, label, style, testID }: Props): ReactElement {
  const { colors } = useTheme();
  const look = [styles.card, roomy && styles.roomy, { backgroundColor: colors.card }, style];
  return onPress ? (
    <Touchable aria-label={label} onPress={() => onPress()} style={look} testID={testID}>
      {children}
    </Touchable>
  ) : (
    <View role={label ? "group" : undefined} aria-label={label} style={look} testID={testID}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg, gap: spacing.sm, borderRadius: radius.card },
  roomy: { padding: spacing.xl, gap: spacing.md, borderRadius: radius.roomy },
});

import type { ReactElement } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { barTextScale, radius, spacing } from "@/constants/theme";
import { useTheme } from "@/contexts/ThemeContext";
import { Text } from "./Text";

/** A red count. The control that carries it says the number in its own label. */
export function Badge({
  count,
  style,
}: {
  count: number;
  style?: StyleProp<ViewStyle>;
}): ReactElement | null {
  const { colors } = useTheme();
  if (count === 0) return null;
  return (
    <View aria-hidden style={[styles.badge, { backgroundColor: colors.danger }, style]}>
      <Text variant="caption" color="onAccent" bold numberOfLines={1} maxFontSizeMultiplier={barTextScale}>
        {count > 99 ? "99+" : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { minWidth: 18, alignItems: "center", paddingHorizontal: spacing.xs, borderRadius: radius.full },
});

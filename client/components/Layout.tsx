import type { ReactElement } from "react";
import { StyleSheet, View, type ViewProps, type ViewStyle } from "react-native";
import { spacing } from "@/constants/theme";
import { useTheme } from "@/contexts/ThemeContext";

interface StackProps extends ViewProps {
  gap?: keyof typeof spacing | "none";
  align?: ViewStyle["alignItems"];
  /** Takes the room that its siblings leave. */
  grow?: boolean;
}

export function Stack({ gap = "md", align, grow, style, ...rest }: StackProps): ReactElement {
  const space = gap === "none" ? 0 : spacing[gap];
  return (
    <View
      // One by one, since in a browser `gap` would overrule a `columnGap` in `style`.
      style={[{ rowGap: space, columnGap: space, alignItems: align }, grow && styles.grow, style]}
      {...rest}
    />
  );
}

interface RowProps extends StackProps {
  /** Pushes the children to the two ends. With large text they wrap, unless `wrap` is false. */
  between?: boolean;
  wrap?: boolean;
}

export function Row({ gap = "sm", align = "center", between, wrap, style, ...rest }: RowProps): ReactElement {
  const { largeText } = useTheme();
  const wraps = wrap ?? (between && largeText);
  return (
    <Stack
      gap={gap}
      align={align}
      style={[styles.row, between && styles.between, wraps && styles.wrap, style]}
      {...rest}
    />
  );
}

export function Divider(): ReactElement {
  const { colors } = useTheme();
  return <View style={[styles.divider, { backgroundColor: colors.border }]} />;
}

const styles = StyleSheet.create({
  grow: { flex: 1 },
  row: { flexDirection: "row" },
  between: { justifyContent: "space-between" },
  wrap: { flexWrap: "wrap" },
  divider: { height: 1, alignSelf: "stretch" },
});

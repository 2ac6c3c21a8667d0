import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { radius, sizes, spacing } from "@/constants/theme";
import { useTheme } from "@/contexts/ThemeContext";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface Props<Value> {
  /** Names the group for a screen reader. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  /** Chips keep their own width, where by default they fill the row. */
  compact?: boolean;
}

/** One choice among a few. */
export function Chips<Value>({ label, options, value, onChange, compact }: Props<Value>): ReactElement {
  const { colors } = useTheme();
  const [wrapped, setWrapped] = useState(false);
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={styles.group}
      onLayout={({ nativeEvent }) => setWrapped(nativeEvent.layout.height > 2 * sizes.touch)}
    >
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={chosen}
            aria-label={option.label}
            onPress={() => onChange(option.value)}
            style={[
              styles.chip,
              compact ? styles.compact : styles.filling,
              { backgroundColor: chosen ? colors.accent : colors.card },
            ]}
          >
            <Text variant="small" color={chosen ? "onAccent" : "text"} bold={chosen}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
      {wrapped && <View style={styles.rest} />}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  chip: {
    minHeight: sizes.touch,
    minWidth: sizes.touch,
    maxWidth: "100%",
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.full,
  },
  filling: { flexGrow: 1, paddingHorizontal: spacing.xs + 2 },
  // Takes most of the last row's spare room: a lone chip stretched across it would look like a button.
  rest: { flexGrow: 10, marginLeft: -spacing.sm },
  compact: { paddingHorizontal: spacing.lg },
});

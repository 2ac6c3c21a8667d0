import type { ReactElement } from "react";
import { useController, type Control } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { SIZES } from "@shared/rules/request";
import { Labelled, Row, Text, Touchable } from "@/components";
import { radius, spacing } from "@/constants/theme";
import { useTheme } from "@/contexts/ThemeContext";
import type { RequestForm } from "@/domain/request-form";
import { SIZE_WORDS } from "@/domain/status";

export function SizeField({ control }: { control: Control<RequestForm> }): ReactElement {
  const { colors, largeText } = useTheme();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name: "size" });
  return (
    <Labelled label="Size" error={fieldState.error?.message}>
      <View ref={ref} tabIndex={-1} role="radiogroup" aria-label="Size" style={styles.grid}>
        {SIZES.map((size) => {
          const chosen = size === value;
          const { label, example } = SIZE_WORDS[size];
          return (
            <Touchable
              key={size}
              role="radio"
              aria-checked={chosen}
              aria-label={`${label}: ${example}`}
              onPress={() => onChange(size)}
              style={[
                styles.tile,
                largeText && styles.wholeRow,
                { backgroundColor: colors.card, borderColor: chosen ? colors.accent : colors.card },
              ]}
            >
              <Row between>
                <Text variant="label" color={chosen ? "accent" : "text"}>
                  {label}
                </Text>
                <Text variant="caption" bold color={chosen ? "accent" : "muted"} style={styles.letter}>
                  {size}
                </Text>
              </Row>
              <Text variant="caption" color="muted">
                {example}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </Labelled>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm, outlineWidth: 0, outlineStyle: "solid" },
  tile: { flexBasis: "40%", flexGrow: 1, padding: spacing.md, borderWidth: 2, borderRadius: radius.control },
  wholeRow: { flexBasis: "100%" },
  letter: { flexShrink: 0 },
});

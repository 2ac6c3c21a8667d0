import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import Svg, { Polygon } from "react-native-svg";
import { Row, Touchable } from "@/components";
import { sizes } from "@/constants/theme";
import { useTheme } from "@/contexts/ThemeContext";
import { plural } from "@/domain/format";

const SCALE = [1, 2, 3, 4, 5];

/** The icon font has no filled star. */
export function Star({ filled, size }: { filled: boolean; size: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" aria-hidden>
      <Polygon
        points="12,2 15.1,8.3 22,9.3 17,14.1 18.2,21 12,17.8 5.8,21 7,14.1 2,9.3 8.9,8.3"
        fill={filled ? colors.star : "none"}
        stroke={filled ? colors.warning : colors.outline}
        strokeLinejoin="round"
      />
    </Svg>
  );
}

export function Stars({ value }: { value: number }): ReactElement {
  return (
    <Row accessible role="img" aria-label={`${value} of 5 stars`} gap="none">
      {SCALE.map((stars) => (
        <Star key={stars} filled={stars <= value} size={18} />
      ))}
    </Row>
  );
}

export function StarPicker({
  value = 0,
  onChange,
}: {
  value?: number;
  onChange: (stars: number) => void;
}): ReactElement {
  return (
    <Row role="radiogroup" aria-label="Stars" gap="xs">
      {SCALE.map((stars) => (
        <Touchable
          key={stars}
          role="radio"
          aria-label={plural(stars, "star")}
          aria-checked={stars === value}
          onPress={() => onChange(stars)}
          style={styles.choice}
        >
          <Star filled={stars <= value} size={40} />
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  choice: { width: sizes.touch, height: sizes.touch, alignItems: "center", justifyContent: "center" },
});

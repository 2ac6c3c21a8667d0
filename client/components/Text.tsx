import type { ReactElement } from "react";
import { StyleSheet, Text as NativeText, type TextProps } from "react-native";
import { typography, type ColorName, type Tone } from "@/constants/theme";
import { useTheme } from "@/contexts/ThemeContext";

interface Props extends TextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
  /** Takes a tone's text colour, for words on that tone's background. */
  tone?: Tone;
  bold?: boolean;
  center?: boolean;
}

export function Text({
  variant = "body",
  color = "text",
  tone,
  bold,
  center,
  style,
  ...rest
}: Props): ReactElement {
  const { colors, tones } = useTheme();
  return (
    <NativeText
      role={variant === "title" || variant === "step" ? "heading" : undefined}
      style={[
        styles.text,
        typography[variant],
        { color: tone ? tones[tone].text : colors[color] },
        bold && styles.bold,
        center && styles.center,
        style,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  // In a row, long text wraps instead of pushing its neighbours out.
  text: { flexShrink: 1, minWidth: 0 },
  bold: { fontWeight: "600" },
  center: { textAlign: "center" },
});

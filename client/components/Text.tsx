import type { ReactElement } from "react";
import { Platform, StyleSheet, Text as NativeText, type TextProps, type TextStyle } from "react-native";
import { typography, type ColorName, type Tone } from "@/constants/theme";
import { useTheme } from "@/contexts/ThemeContext";
import { enlarged } from "@/platform/text-size";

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
  numberOfLines,
  ...rest
}: Props): ReactElement {
  const { colors, tones, textScale } = useTheme();
  const scale = Math.min(textScale, rest.maxFontSizeMultiplier ?? Infinity);
  return (
    <NativeText
      role={variant === "title" || variant === "step" ? "heading" : undefined}
      // Larger text gets more lines, so that as much of it shows.
      numberOfLines={numberOfLines && Math.max(numberOfLines, Math.round(numberOfLines * scale))}
      style={[
        styles.text,
        variants[variant],
        enlarged(typography[variant], scale),
        { color: tone ? tones[tone].text : colors[color] },
        bold && styles.bold,
        center ? styles.center : styles.start,
        style,
      ]}
      {...rest}
    />
  );
}

const variants = StyleSheet.create(typography);

const styles = StyleSheet.create({
  // In a row, long text wraps instead of pushing its neighbours out.
  text: { flexShrink: 1, minWidth: 0 },
  // A browser would push an Arabic or Hebrew name to the far end of its column.
  start: Platform.select<TextStyle>({ web: { textAlign: "left" }, default: {} }),
  bold: { fontWeight: "600" },
  // Lines of about one length, with no lone word under the rest.
  center: { textAlign: "center", ...Platform.select<object>({ web: { textWrap: "balance" } }) },
});

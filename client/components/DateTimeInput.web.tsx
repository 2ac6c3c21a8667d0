import { useImperativeHandle, useRef, useState, type CSSProperties, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { spacing, typography } from "@/constants/theme";
import { useTheme } from "@/contexts/ThemeContext";
import { DateTimeFace } from "./DateTimeFace";
import type { DateTimeInputProps } from "./DateTimeInput";
import { useInputBox } from "./Labelled";
import { Row } from "./Layout";
import { Text } from "./Text";

/** The browser's own control lies unseen over the time in words, and shows while it has the focus. */
export function DateTimeInput({
  ref,
  label,
  wall,
  words,
  zoneNote,
  invalid,
  dateOnly,
  onChange,
  onBlur,
  onSubmitEditing,
}: DateTimeInputProps): ReactElement {
  const { colors, dark, textScale } = useTheme();
  const input = useRef<HTMLInputElement>(null);
  useImperativeHandle(ref, () => ({ focus: () => input.current?.focus() }), []);
  const [focused, setFocused] = useState(false);
  // A year is 0002 on the way to 2031, and must stay as typed while it means no time yet.
  const [typed, setTyped] = useState<string | null>(null);
  const box = useInputBox({ focused, invalid });
  // The browser's control cannot wrap, and any larger would not fit a phone.
  const fontSize = typography.body.fontSize * Math.min(textScale, 1.4);
  const shown = (time: string): string => (dateOnly ? time.slice(0, 10) : time);

  return (
    <View style={box}>
      <Row grow aria-hidden style={focused && styles.unseen}>
        <DateTimeFace words={words} zoneNote={zoneNote} />
      </Row>
      <Row style={[styles.cover, !focused && styles.unseen]}>
        <input
          ref={input}
          type={dateOnly ? "date" : "datetime-local"}
          aria-label={label}
          aria-description={zoneNote}
          aria-invalid={invalid}
          min={shown("2000-01-01T00:00")}
          max={shown("2199-12-31T23:59")}
          value={typed ?? shown(wall)}
          onChange={({ target }) => {
            setTyped(target.value);
            onChange(target.validity.valid ? target.value : "");
          }}
          onFocus={() => setFocused(true)}
          onBlur={() => {
            setFocused(false);
            setTyped(null);
            onBlur?.();
          }}
          onKeyDown={({ key }) => key === "Enter" && onSubmitEditing?.()}
          style={{ ...INPUT, fontSize, color: colors.text, colorScheme: dark ? "dark" : "light" }}
        />
        {zoneNote ? (
          <Text aria-hidden variant="caption" color="muted" numberOfLines={2}>
            {zoneNote}
          </Text>
        ) : null}
      </Row>
    </View>
  );
}

const INPUT: CSSProperties = {
  flex: "1 0 auto",
  alignSelf: "stretch",
  padding: 0,
  border: "none",
  outline: "none",
  background: "none",
  fontFamily: "system-ui, sans-serif",
};

const styles = StyleSheet.create({
  cover: { position: "absolute", inset: 0, paddingHorizontal: spacing.lg, overflow: "hidden" },
  unseen: { opacity: 0 },
});

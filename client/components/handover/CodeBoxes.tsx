import { useState, type ReactElement } from "react";
import { StyleSheet, TextInput, View } from "react-native";
import { Row, Text } from "@/components";
import { radius, spacing, typography } from "@/constants/theme";
import { useTheme } from "@/contexts/ThemeContext";
import { CODE_LENGTH, digitsIn } from "@/domain/handover";
import { feel } from "@/platform/haptics";

interface Props {
  label: string;
  /** Digits to show while they are being checked. */
  held?: string;
  invalid?: boolean;
  disabled?: boolean;
  autoFocus?: boolean;
  onComplete: (code: string) => void;
}

/** Four boxes drawn under one unseen input, which gives paste, deletion and screen readers their usual ways. */
export function CodeBoxes({ label, held, invalid, disabled, autoFocus, onComplete }: Props): ReactElement {
  const { colors, dark } = useTheme();
  const [typed, setTyped] = useState("");
  const [focused, setFocused] = useState(false);
  const shown = held ?? typed;

  const change = (text: string): void => {
    if (held) return;
    const digits = digitsIn(text, typed);
    if (digits.length > typed.length) feel("digit");
    setTyped(digits.length < CODE_LENGTH ? digits : "");
    if (digits.length === CODE_LENGTH) onComplete(digits);
  };

  return (
    <View style={[styles.field, disabled && styles.disabled]}>
      <Row aria-hidden gap="md">
        {Array.from({ length: CODE_LENGTH }, (_, index) => {
          const next = focused && !disabled && index === shown.length;
          const borderColor = next ? colors.accent : invalid && !shown ? colors.danger : colors.outline;
          return (
            <View
              key={index}
              style={[styles.box, next && styles.next, { borderColor, backgroundColor: colors.page }]}
            >
              <Text variant="display" maxFontSizeMultiplier={1.5}>
                {shown[index]}
              </Text>
            </View>
          );
        })}
      </Row>
      <TextInput
        aria-label={label}
        aria-invalid={invalid}
        value={shown}
        onChangeText={change}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        readOnly={disabled}
        autoFocus={autoFocus}
        inputMode="numeric"
        autoComplete="off"
        autoCorrect={false}
        keyboardAppearance={dark ? "dark" : "light"}
        caretHidden
        selectionColor="transparent"
        style={styles.input}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { width: "100%", maxWidth: 64 * CODE_LENGTH + spacing.md * (CODE_LENGTH - 1), alignSelf: "center" },
  disabled: { opacity: 0.4 },
  box: {
    flex: 1,
    height: 72,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.control,
    borderWidth: 1,
  },
  next: { borderWidth: 2 },
  // Not quite invisible, or iOS would pass no touches to it. A smaller font would make Safari zoom in.
  input: {
    position: "absolute",
    inset: 0,
    opacity: 0.02,
    color: "transparent",
    fontSize: typography.body.fontSize,
  },
});

import { useState, type ReactElement, type ReactNode, type Ref } from "react";
import { StyleSheet, TextInput, View, type TextInputProps } from "react-native";
import { sizes, spacing, typography } from "@/constants/theme";
import { useTheme } from "@/contexts/ThemeContext";
import { enlarged } from "@/platform/text-size";
import { useInputBox } from "./Labelled";

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  /** Inside the box, before and after the text. */
  left?: ReactNode;
  right?: ReactNode;
}

export function Input({
  left,
  right,
  invalid,
  style,
  onFocus,
  onBlur,
  ...rest
}: InputProps & { invalid?: boolean }): ReactElement {
  const { colors, dark, textScale } = useTheme();
  const [focused, setFocused] = useState(false);
  const box = useInputBox({ focused, invalid });
  const size = enlarged(typography.body, textScale);
  return (
    <View style={box}>
      {left}
      <TextInput
        aria-invalid={invalid}
        placeholderTextColor={colors.muted}
        keyboardAppearance={dark ? "dark" : "light"}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, size, rest.multiline && styles.multiline, { color: colors.text }, style]}
        {...rest}
      />
      {right}
    </View>
  );
}

/** Sits an icon button at the end of an input, without widening the box's padding. */
export function InputAction({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.action}>{children}</View>;
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.input - 2,
    padding: 0,
    fontSize: typography.body.fontSize,
    // The box around it shows the focus.
    outlineWidth: 0,
    outlineStyle: "solid",
  },
  multiline: { minHeight: sizes.input * 2, paddingVertical: spacing.md, textAlignVertical: "top" },
  action: { marginRight: -spacing.md },
});

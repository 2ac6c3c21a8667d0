import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Press, type PressProps } from "@/platform/press";

/** The base of everything tappable. */
export function Touchable({ style, ...rest }: PressProps): ReactElement {
  return <Press role="button" style={[style, rest.disabled && styles.disabled]} {...rest} />;
}

const styles = StyleSheet.create({
  disabled: { opacity: 0.5 },
});

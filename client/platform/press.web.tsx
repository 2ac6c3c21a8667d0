import type { ReactElement } from "react";
import { Pressable, StyleSheet, type GestureResponderEvent, type ViewStyle } from "react-native";
import { pressedLook } from "@/constants/theme";
import type { PressProps } from "./press";

/** The browser animates the press: Animated would redraw the control from JavaScript on every frame. */
export function Press({ style, ...rest }: PressProps): ReactElement {
  // react-native-web presses only buttons with the space bar, which is also how a radio or a tab is chosen.
  const spaceBar = (rest.role === "radio" || rest.role === "tab") && {
    onKeyDown: (event: GestureResponderEvent & { key: string }): void => {
      if (event.key !== " ") return;
      event.preventDefault();
      rest.onPress?.(event);
    },
  };
  return (
    <Pressable
      {...spaceBar}
      style={({ pressed }) => [styles.resting, style, pressed && styles.pressed]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  resting: { transitionProperty: "transform", transitionDuration: "80ms" } as ViewStyle,
  pressed: { opacity: pressedLook.opacity, transform: `scale(${pressedLook.scale})` },
});

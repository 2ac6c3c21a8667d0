import { useEffect, useState, type ReactElement } from "react";
import { Animated } from "react-native";
import type { SlidingPanelProps } from "./gestures";

export { View as GestureRoot } from "react-native";

/** Slides without Reanimated, which would add a third to the web app's size. */
export function SlidingPanel({ handle, children, style }: SlidingPanelProps): ReactElement {
  const [drop] = useState(() => new Animated.Value(48));
  useEffect(() => {
    Animated.timing(drop, { toValue: 0, duration: 180, useNativeDriver: false }).start();
  }, [drop]);

  return (
    <Animated.View style={[style, { transform: [{ translateY: drop }] }]}>
      {handle}
      {children}
    </Animated.View>
  );
}

import type { ReactElement, ReactNode } from "react";
import { View, type StyleProp, type ViewStyle } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { SlideInDown, useAnimatedStyle, useSharedValue, withSpring } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

export { GestureHandlerRootView as GestureRoot } from "react-native-gesture-handler";

const DISMISS_DISTANCE = 96;

export interface SlidingPanelProps {
  /** The part that can be dragged. The rest is left free to scroll. */
  handle: ReactNode;
  children: ReactNode;
  onDismiss: () => void;
  style: StyleProp<ViewStyle>;
}

/** Slides up as it appears, and is dismissed by dragging it down. */
export function SlidingPanel({ handle, children, onDismiss, style }: SlidingPanelProps): ReactElement {
  const drop = useSharedValue(0);
  const dropped = useAnimatedStyle(() => ({ transform: [{ translateY: drop.get() }] }));
  const drag = Gesture.Pan()
    .activeOffsetY(8)
    .onUpdate((event) => drop.set(Math.max(0, event.translationY)))
    .onEnd((event) => {
      if (event.translationY > DISMISS_DISTANCE) scheduleOnRN(onDismiss);
      drop.set(withSpring(0));
    });

  return (
    <Animated.View entering={SlideInDown} style={[style, dropped]}>
      <GestureDetector gesture={drag}>
        <View collapsable={false}>{handle}</View>
      </GestureDetector>
      {children}
    </Animated.View>
  );
}

import { useState, type ReactElement, type ReactNode } from "react";
import { Animated, Pressable, type PressableProps, type StyleProp, type ViewStyle } from "react-native";
import { pressedLook } from "@/constants/theme";

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

export interface PressProps extends Omit<PressableProps, "style" | "children" | "onPressIn" | "onPressOut"> {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** A Pressable that gives a little under the finger. */
export function Press({ style, ...rest }: PressProps): ReactElement {
  const [scale] = useState(() => new Animated.Value(1));
  const [pressed, setPressed] = useState(false);

  const press = (down: boolean): void => {
    setPressed(down);
    Animated.spring(scale, {
      toValue: down ? pressedLook.scale : 1,
      speed: 40,
      useNativeDriver: true,
    }).start();
  };

  return (
    <AnimatedPressable
      onPressIn={() => press(true)}
      onPressOut={() => press(false)}
      style={[style, pressed && { opacity: pressedLook.opacity }, { transform: [{ scale }] }]}
      {...rest}
    />
  );
}

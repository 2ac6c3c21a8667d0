import { useState, type ReactElement, type ReactNode } from "react";
import {
  Animated,
  Platform,
  Pressable,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from "react-native";

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

interface Props extends Omit<PressableProps, "style" | "children" | "onPressIn" | "onPressOut"> {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of everything tappable: a button that gives a little under the finger. */
export function Touchable({ style, disabled, ...rest }: Props): ReactElement {
  const [scale] = useState(() => new Animated.Value(1));
  const [pressed, setPressed] = useState(false);

  const press = (down: boolean): void => {
    setPressed(down);
    Animated.spring(scale, {
      toValue: down ? 0.98 : 1,
      speed: 40,
      useNativeDriver: Platform.OS !== "web",
    }).start();
  };

  // react-native-web presses only buttons with the space bar, which is also how a radio is chosen.
  const spaceBar = rest.role === "radio" && {
    onKeyDown: (event: GestureResponderEvent & { key: string }): void => {
      if (event.key !== " ") return;
      event.preventDefault();
      rest.onPress?.(event);
    },
  };

  return (
    <AnimatedPressable
      {...spaceBar}
      role="button"
      disabled={disabled}
      onPressIn={() => press(true)}
      onPressOut={() => press(false)}
      style={[style, { opacity: disabled ? 0.5 : pressed ? 0.8 : 1, transform: [{ scale }] }]}
      {...rest}
    />
  );
}

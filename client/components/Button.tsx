import type { ReactElement } from "react";
import {
  ActivityIndicator,
  Platform,
  StyleSheet,
  type StyleProp,
  type ViewProps,
  type ViewStyle,
} from "react-native";
import { radius, sizes, spacing, type ColorName } from "@/constants/theme";
import { useTheme } from "@/contexts/ThemeContext";
import { Icon, type IconName } from "./Icon";
import { Row } from "./Layout";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const VARIANTS = {
  primary: { ink: "onAccent", fill: "accent", edge: "accent" },
  danger: { ink: "onAccent", fill: "danger", edge: "danger" },
  // Filled, so that it keeps its contrast on a notice of any tone.
  outline: { ink: "accent", fill: "page", edge: "accent" },
  dashed: { ink: "accent", edge: "accent" },
  plain: { ink: "accent" },
} as const;

interface Props {
  title: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  small?: boolean;
  icon?: IconName;
  loading?: boolean;
  disabled?: boolean;
  /** Shares a ButtonRow with its neighbours. */
  grow?: boolean;
  /** What a screen reader says, where the title alone is ambiguous. */
  label?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  title,
  onPress,
  variant = "primary",
  small,
  icon,
  loading,
  disabled,
  grow,
  label,
  style,
}: Props): ReactElement {
  const { colors } = useTheme();
  const { ink, fill, edge }: { ink: ColorName; fill?: ColorName; edge?: ColorName } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label ?? title}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={() => onPress()}
      style={[
        styles.button,
        small && styles.small,
        grow && styles.grow,
        variant === "dashed" && styles.dashed,
        { backgroundColor: fill && colors[fill], borderColor: edge ? colors[edge] : "transparent" },
        style,
      ]}
    >
      {loading ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        icon && <Icon name={icon} size={small ? 16 : 18} color={ink} />
      )}
      <Text variant={small ? "label" : "strong"} color={ink} center>
        {title}
      </Text>
    </Touchable>
  );
}

/** Buttons that do not fit side by side take a line each. */
export function ButtonRow(props: ViewProps): ReactElement {
  return <Row wrap align="stretch" {...props} />;
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
    borderWidth: 1,
  },
  small: { minHeight: sizes.touch, borderRadius: radius.full },
  // Equal shares, unless a title needs more to stay on one line. A phone has no `fit-content`, and comes close.
  grow: {
    flexGrow: 1,
    flexShrink: 1,
    paddingHorizontal: spacing.sm,
    ...Platform.select<object>({
      web: { flexBasis: 0, minWidth: "fit-content" },
      default: { minWidth: "38%" },
    }),
  },
  dashed: { borderStyle: "dashed" },
});

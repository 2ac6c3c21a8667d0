import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ToastProvider } from "react-native-toast-notifications";
import { columns, radius, sizes, spacing } from "@/constants/theme";
import { useTheme } from "@/contexts/ThemeContext";
import type { ToastDetails } from "@/hooks/useToast";
import { IconDisc } from "./Icon";
import { Row, Stack } from "./Layout";
import { TONE_ICONS } from "./Notice";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const SHOWN_MS = 4000;

function ToastCard({
  title,
  body,
  tone = "success",
  onPress,
  onHide,
}: ToastDetails & { title: ReactNode; onHide: () => void }): ReactElement {
  const { tones, floating } = useTheme();
  const press = (): void => {
    onHide();
    onPress?.();
  };
  return (
    <Touchable onPress={press} style={[floating, styles.card, { borderLeftColor: tones[tone].text }]}>
      <Row gap="md" role="status">
        <IconDisc name={TONE_ICONS[tone]} tone={tone} size={36} />
        <Stack gap="none" grow>
          <Text variant="label">{title}</Text>
          {body ? (
            <Text variant="small" color="muted" numberOfLines={2}>
              {body}
            </Text>
          ) : null}
        </Stack>
      </Row>
    </Touchable>
  );
}

export function ToastHost(): ReactElement {
  const { top } = useSafeAreaInsets();
  return (
    <View style={styles.stage}>
      <ToastProvider
        placement="top"
        duration={SHOWN_MS}
        // Below the header, so that Back stays in reach. Only on iOS does the library allow for the status bar.
        offsetTop={sizes.header + (process.env.EXPO_OS === "android" ? top : 0)}
        renderToast={({ message, data, onHide }) => <ToastCard title={message} onHide={onHide} {...data} />}
      >
        {null}
      </ToastProvider>
    </View>
  );
}

const styles = StyleSheet.create({
  // The library's strip takes every tap across its width, so it is kept to the toast's own.
  // In a browser its position is fixed, which only a transform confines.
  stage: {
    position: "absolute",
    top: 0,
    height: "100%",
    width: "100%",
    maxWidth: columns.narrow,
    alignSelf: "center",
    pointerEvents: "box-none",
    transform: [{ translateX: 0 }],
  },
  card: {
    alignSelf: "stretch",
    marginHorizontal: spacing.lg,
    // Room for the shadow, which the library would cut off.
    marginTop: spacing.sm,
    marginBottom: spacing.md,
    padding: spacing.md,
    borderRadius: radius.control,
    borderLeftWidth: 4,
  },
});

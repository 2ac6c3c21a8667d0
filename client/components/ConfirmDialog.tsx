import type { ReactElement, ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { columns, radius, spacing } from "@/constants/theme";
import { useTheme } from "@/contexts/ThemeContext";
import { Button, ButtonRow } from "./Button";
import { ErrorNotice } from "./Notice";
import { Overlay } from "./Overlay";
import { Text } from "./Text";

interface Props {
  visible?: boolean;
  title: string;
  message?: string;
  /** Anything that the answer needs, such as a field for a reason. */
  children?: ReactNode;
  /** Leave it out once there is nothing left to confirm. */
  confirmLabel?: string;
  cancelLabel?: string;
  danger?: boolean;
  loading?: boolean;
  disabled?: boolean;
  error?: { message?: string } | null;
  onConfirm: () => void;
  onCancel: () => void;
}

/** A floating card that asks before something that cannot be undone. */
export function ConfirmDialog({
  visible = true,
  title,
  message,
  children,
  confirmLabel,
  cancelLabel = "Not now",
  danger,
  loading,
  disabled,
  error,
  onConfirm,
  onCancel,
}: Props): ReactElement | null {
  const { floating } = useTheme();
  const { bottom } = useSafeAreaInsets();
  if (!visible) return null;
  return (
    <Overlay title={title} onClose={onCancel}>
      <View style={[styles.frame, { paddingBottom: bottom + spacing.lg }]}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={[styles.card, floating]}
          contentContainerStyle={styles.content}
        >
          <Text variant="figure" role="heading">
            {title}
          </Text>
          {message ? <Text color="muted">{message}</Text> : null}
          {children}
          <ErrorNotice error={error} />
          <ButtonRow>
            <Button title={cancelLabel} variant="outline" grow onPress={onCancel} />
            {confirmLabel ? (
              <Button
                title={confirmLabel}
                variant={danger ? "danger" : "primary"}
                grow
                loading={loading}
                disabled={disabled}
                onPress={onConfirm}
              />
            ) : null}
          </ButtonRow>
        </ScrollView>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: "100%",
    maxWidth: columns.narrow + spacing.xxxl,
    flexShrink: 1,
    paddingHorizontal: spacing.md,
  },
  card: { borderRadius: radius.roomy },
  content: { gap: spacing.md, padding: spacing.xl },
});

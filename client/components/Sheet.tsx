import type { ReactElement, ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { radius, spacing } from "@/constants/theme";
import { useTheme } from "@/contexts/ThemeContext";
import { useWide } from "@/hooks/useWide";
import { SlidingPanel } from "@/platform/gestures";
import { ButtonRow } from "./Button";
import { IconButton } from "./IconButton";
import { Row } from "./Layout";
import { Overlay } from "./Overlay";
import { Text } from "./Text";

interface Props {
  visible?: boolean;
  title: string;
  onClose: () => void;
  children: ReactNode;
  /** A pinned row of buttons. Give each `grow`. */
  footer?: ReactNode;
}

/** A bottom sheet on a phone, and a centred dialog on a wide screen. */
export function Sheet({ visible = true, title, onClose, children, footer }: Props): ReactElement | null {
  const { floating } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const wide = useWide();
  if (!visible) return null;
  return (
    <Overlay title={title} onClose={onClose}>
      <SlidingPanel
        onDismiss={onClose}
        style={[
          styles.sheet,
          floating,
          wide ? styles.dialog : styles.docked,
          { paddingBottom: bottom + spacing.lg },
        ]}
        handle={
          <Row between wrap={false} style={styles.head}>
            <Text variant="figure" role="heading">
              {title}
            </Text>
            <IconButton icon="x" label="Close" color="muted" onPress={onClose} />
          </Row>
        }
      >
        <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
        {footer ? <ButtonRow style={styles.footer}>{footer}</ButtonRow> : null}
      </SlidingPanel>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  sheet: {
    width: "100%",
    maxWidth: 560,
    flexShrink: 1,
    borderTopLeftRadius: radius.roomy,
    borderTopRightRadius: radius.roomy,
  },
  docked: { borderBottomWidth: 0 },
  dialog: { borderRadius: radius.roomy },
  head: {
    paddingTop: spacing.lg,
    paddingBottom: spacing.xs,
    paddingLeft: spacing.xl,
    paddingRight: spacing.md,
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.xl, paddingVertical: spacing.xs },
  footer: { paddingTop: spacing.md, paddingHorizontal: spacing.xl },
});

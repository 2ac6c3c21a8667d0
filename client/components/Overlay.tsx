import type { ReactElement, ReactNode } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { spacing } from "@/constants/theme";
import { useTheme } from "@/contexts/ThemeContext";
import { useWide } from "@/hooks/useWide";
import { KeyboardAvoidingView } from "@/platform/keyboard";
import { GestureRoot } from "@/platform/gestures";
import { FadingModal } from "@/platform/modal";

interface Props {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** Dims the page and holds the focus. The backdrop, Escape and Android's back button all close it. */
export function Overlay({ title, onClose, children }: Props): ReactElement {
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  const wide = useWide();
  return (
    <FadingModal aria-label={title} onRequestClose={onClose}>
      <GestureRoot style={styles.fill}>
        <KeyboardAvoidingView behavior="padding" style={[styles.fill, { backgroundColor: colors.backdrop }]}>
          <View style={[styles.stage, wide && styles.centered, { paddingTop: top + spacing.xxl }]}>
            {children}
            <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={styles.backdrop} />
          </View>
        </KeyboardAvoidingView>
      </GestureRoot>
    </FadingModal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  stage: { flex: 1, alignItems: "center", justifyContent: "flex-end" },
  centered: { justifyContent: "center", paddingBottom: spacing.xxl },
  // Drawn last and pushed behind, so that the focus starts in the dialog.
  backdrop: { position: "absolute", inset: 0, zIndex: -1 },
});

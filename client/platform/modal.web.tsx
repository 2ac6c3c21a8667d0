import { useEffect, useState, type ReactElement } from "react";
import { Modal, StyleSheet, View, type ModalProps, type ViewStyle } from "react-native";

/** Fades by itself: react-native-web's own fade holds no focus and hears no Escape until it has ended. */
export function FadingModal({ children, ...modal }: ModalProps): ReactElement {
  // The library looks for the opener too late, when a field in the dialog may have the focus already.
  const [opener] = useState(() => document.activeElement);
  useEffect(
    () => () => {
      if (opener instanceof HTMLElement && document.activeElement === document.body) opener.focus();
    },
    [opener],
  );
  return (
    <Modal transparent {...modal}>
      <View style={styles.fading}>{children}</View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fading: {
    flex: 1,
    animationKeyframes: [{ from: { opacity: 0 }, to: { opacity: 1 } }],
    animationDuration: "160ms",
  } as ViewStyle,
});

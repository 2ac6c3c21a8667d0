import type { ReactElement } from "react";
import { Modal, type ModalProps } from "react-native";

/** Covers the whole screen, system bars included. */
export function FadingModal(props: ModalProps): ReactElement {
  return <Modal transparent statusBarTranslucent navigationBarTranslucent animationType="fade" {...props} />;
}

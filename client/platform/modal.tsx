import type { ReactElement } from "react";
import { Modal, Platform, type ModalProps } from "react-native";

/** Covers the whole screen, system bars included. */
export function FadingModal(props: ModalProps): ReactElement {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      // iOS presents no modal while another fades out, and one often leads straight to the next.
      animationType={Platform.OS === "ios" ? "none" : "fade"}
      supportedOrientations={["portrait", "landscape"]}
      {...props}
    />
  );
}

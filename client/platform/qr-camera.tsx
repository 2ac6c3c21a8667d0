import { Camera, CameraView } from "expo-camera";
import { useEffect, useEffectEvent, useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";

export interface QrCameraProps {
  /** Called for as long as a QR is in view. */
  onRead: (text: string) => void;
  onFail: (why: "denied" | "unavailable") => void;
}

/** Asks for the camera, and fills its parent with the picture. */
export function QrCamera({ onRead, onFail }: QrCameraProps): ReactElement | null {
  const [allowed, setAllowed] = useState(false);
  const deny = useEffectEvent(() => onFail("denied"));
  useEffect(() => {
    void Camera.requestCameraPermissionsAsync().then(({ granted }) => (granted ? setAllowed(true) : deny()));
  }, []);
  if (!allowed) return null;
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      barcodeScannerSettings={{ barcodeTypes: ["qr"] }}
      onBarcodeScanned={({ data }) => onRead(data)}
      onMountError={() => onFail("unavailable")}
    />
  );
}

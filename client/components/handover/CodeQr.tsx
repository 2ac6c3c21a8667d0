import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import QRCode from "react-native-qrcode-svg";
import { qrColors, radius, spacing } from "@/constants/theme";

const SIZE = 208;

export function CodeQr({ text, label }: { text: string; label: string }): ReactElement {
  return (
    <View accessible role="img" aria-label={label} style={styles.paper}>
      <QRCode value={text} size={SIZE} color={qrColors.ink} backgroundColor={qrColors.paper} />
    </View>
  );
}

const styles = StyleSheet.create({
  paper: { padding: spacing.xl, borderRadius: radius.control, backgroundColor: qrColors.paper },
});

import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { spacing } from "@/constants/theme";
import { useSession } from "@/contexts/SessionContext";
import { useTheme } from "@/contexts/ThemeContext";
import { useOnline } from "@/hooks/useOnline";
import { useWaiting } from "@/hooks/useWaiting";
import { Icon } from "./Icon";
import { Row } from "./Layout";
import { Text } from "./Text";

export function OfflineBanner(): ReactElement | null {
  const { tones } = useTheme();
  const waiting = useWaiting();
  const { profile } = useSession();
  if (useOnline()) return null;
  const meanwhile = profile ? "showing what was saved" : "connect to carry on";
  return (
    <Row role="status" style={[styles.banner, { backgroundColor: tones.neutral.background }]}>
      <Icon name="wifi-off" size={16} />
      <Text variant="small" bold>
        {`Offline · ${waiting ? `${waiting} waiting` : meanwhile}`}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});

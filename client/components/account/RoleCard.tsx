import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import type { Role } from "@shared/rules/lifecycle";
import { useTheme } from "@/contexts/ThemeContext";
import { ROLE_WORDS } from "@/domain/status";
import { Card } from "../Card";
import { IconDisc } from "../Icon";
import { Stack } from "../Layout";
import { Text } from "../Text";

const PITCHES = {
  vendor: { icon: "package", lines: ["I have things to send.", "Post a request and choose among the bids."] },
  operator: { icon: "truck", lines: ["I make deliveries.", "Bid on requests nearby and run the jobs."] },
} as const;

export function RoleCard({ role, onPress }: { role: Role; onPress: () => void }): ReactElement {
  const { colors } = useTheme();
  const { icon, lines } = PITCHES[role];
  return (
    <Card roomy onPress={onPress} style={[styles.card, { borderColor: colors.accent }]}>
      <IconDisc name={icon} />
      <Text variant="figure">{ROLE_WORDS[role]}</Text>
      <Stack gap="none">
        {lines.map((line) => (
          <Text key={line} variant="small" color="muted" center>
            {line}
          </Text>
        ))}
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: "center", borderWidth: 2 },
});

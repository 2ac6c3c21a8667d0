import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import type { Role } from "@shared/rules/lifecycle";
import { useTheme } from "@/contexts/ThemeContext";
import { ROLE_WORDS } from "@/domain/status";
import { Card } from "../Card";
import { Headline } from "../Headline";

const PITCHES = {
  vendor: { icon: "package", hint: "I have things to send.\nPost a request and choose among the bids." },
  operator: { icon: "truck", hint: "I make deliveries.\nBid on requests nearby and run the jobs." },
} as const;

export function RoleCard({ role, onPress }: { role: Role; onPress: () => void }): ReactElement {
  const { colors } = useTheme();
  return (
    <Card roomy onPress={onPress} style={[styles.card, { borderColor: colors.accent }]}>
      <Headline variant="figure" title={ROLE_WORDS[role]} {...PITCHES[role]} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 2 },
});

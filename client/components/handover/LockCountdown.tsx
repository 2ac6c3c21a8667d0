import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Text } from "@/components";
import type { Tone } from "@/constants/theme";
import { countdown } from "@/domain/handover";
import { useClock } from "@/hooks/useClock";

/** For use inside a Notice. As a timer, it is not read out again every second. */
export function LockCountdown({ until, tone }: { until: string; tone: Tone }): ReactElement {
  const left = useClock((now) => countdown(Date.parse(until) - now));
  return (
    <Text variant="small" tone={tone} bold role="timer" style={styles.figures}>
      {left}
    </Text>
  );
}

const styles = StyleSheet.create({ figures: { fontVariant: ["tabular-nums"] } });

import type { ReactElement } from "react";
import { LIMITS } from "@shared/rules/limits";
import { Text } from "@/components";
import { useClock } from "@/hooks/useClock";
import { useFormat } from "@/hooks/useFormat";

/** "Accept by 14:00 · 1 h 12 min left" */
export function Countdown({ lead, closesAt }: { lead: string; closesAt: string }): ReactElement {
  const format = useFormat();
  const left = useClock((now) => format.duration(Date.parse(closesAt) - now));
  const soon = useClock((now) => Date.parse(closesAt) - now <= LIMITS.closingReminder);
  return (
    <Text role="timer" variant="small" color="muted" tone={soon ? "warning" : undefined} bold={soon}>
      {`${lead} ${format.when(closesAt)} · ${left} left`}
    </Text>
  );
}

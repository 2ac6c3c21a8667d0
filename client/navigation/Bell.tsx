import type { ReactElement } from "react";
import { IconButton } from "@/components";
import { useAlerts } from "@/hooks/useAlerts";
import { useAppNavigation } from "@/hooks/useAppNavigation";

export function Bell(): ReactElement {
  const navigation = useAppNavigation();
  const unread = useAlerts().first?.unread ?? 0;
  return (
    <IconButton
      icon="bell"
      label={unread ? `Alerts, ${unread} unread` : "Alerts"}
      count={unread}
      onPress={() => navigation.navigate("Alerts")}
    />
  );
}

import { useNavigation, usePreventRemove, type NavigationAction } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { ConfirmDialog } from "./ConfirmDialog";

/** Asks before the screen is left while it holds typed work that would be lost. */
export function LeaveGuard({
  when,
  title = "Discard your changes?",
}: {
  when: boolean;
  title?: string;
}): ReactElement | null {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(when, ({ data }) => setLeaving(data.action));
  return (
    leaving && (
      <ConfirmDialog
        title={title}
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        danger
        onConfirm={() => navigation.dispatch(leaving)}
        onCancel={() => setLeaving(null)}
      />
    )
  );
}

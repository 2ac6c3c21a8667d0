import { useNavigation, usePreventRemove, type NavigationAction } from "@react-navigation/native";
import { useEffect, useState, type ReactElement } from "react";
import { askBeforeUnload } from "@/platform/unload";
import { ConfirmDialog } from "./ConfirmDialog";

/** Asks before the screen is left while it holds typed work that would be lost. */
export function LeaveGuard({
  when,
  title = "Discard your changes?",
  survivesReload,
}: {
  when: boolean;
  title?: string;
  /** The work is kept on the device, so a browser need not ask before a reload. */
  survivesReload?: boolean;
}): ReactElement | null {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(when, ({ data }) => setLeaving(data.action));
  useEffect(() => (when && !survivesReload ? askBeforeUnload() : undefined), [when, survivesReload]);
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

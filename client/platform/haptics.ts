import * as Haptics from "expo-haptics";

export function feel(what: "digit" | "success" | "warning" | "error"): void {
  const { Success, Warning, Error } = Haptics.NotificationFeedbackType;
  void (what === "digit"
    ? Haptics.selectionAsync()
    : Haptics.notificationAsync({ success: Success, warning: Warning, error: Error }[what]));
}

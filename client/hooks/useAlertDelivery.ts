import { useEffect, useEffectEvent, useRef } from "react";
import type { Alert } from "@shared/contract/notifications";
import { useProfile } from "@/contexts/SessionContext";
import { alertScreen, alertTone, isSilenced } from "@/domain/alerts";
import { push, type PushedAlert } from "@/platform/push";
import { onSignOut } from "@/stores/session";
import { useAlerts } from "./useAlerts";
import { openScreen, type Dispatcher } from "./useAppNavigation";
import { usePushRegistration } from "./usePushPermission";
import { useToast } from "./useToast";

/** After a long silence the rest wait under the bell. */
const MOST_AT_ONCE = 3;

onSignOut(push.dismissAll);

/** Announces each new alert: as a notification, or as a banner where those are denied. */
export function useAlertDelivery(navigation: Dispatcher, requestOnScreen: string | undefined): void {
  const profile = useProfile();
  const toast = useToast();
  const { first, isFetchedAfterMount, isSuccess } = useAlerts();
  usePushRegistration();

  const open = ({ kind, request_id }: PushedAlert): void =>
    openScreen(navigation, alertScreen(kind, profile.role), { id: request_id });
  const onTap = useEffectEvent(open);
  useEffect(() => push.onReceive((alert) => onTap(alert)), []);

  const announce = useEffectEvent(async (alert: Alert) => {
    if (alert.read_at || isSilenced(alert.kind, profile)) return;
    const raised = await push.raise(alert).catch(() => false);
    // A banner would only cover the screen that already shows the news.
    if (raised || alert.request_id === requestOnScreen) return;
    toast.show(alert.title, { body: alert.body, tone: alertTone(alert.kind), onPress: () => open(alert) });
  });

  // What was there when the app opened is not news.
  const newestKnown = useRef<number | null>(null);
  const alerts = isFetchedAfterMount && isSuccess ? first?.items : undefined;
  useEffect(() => {
    if (!alerts) return;
    const known = newestKnown.current ?? Infinity;
    newestKnown.current = alerts[0]?.id ?? 0;
    const news = alerts.filter(({ id }) => id > known).slice(0, MOST_AT_ONCE);
    for (const alert of news.reverse()) void announce(alert);
  }, [alerts]);
}

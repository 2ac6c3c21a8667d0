import notifee, {
  AndroidImportance,
  AuthorizationStatus,
  EventType,
  type Event,
  type Notification,
} from "@notifee/react-native";
import { Linking, Platform } from "react-native";
import type { Alert } from "@shared/contract/notifications";

export type PushedAlert = Pick<Alert, "kind" | "request_id">;

/** What a push vendor would have to provide. */
interface PushGateway {
  /** This device's token, or null without permission. Asks for it only if told to. */
  register: (options: { ask: boolean }) => Promise<string | null>;
  /** Hears of each notification that the user opens. Returns what stops it. */
  onReceive: (listener: (alert: PushedAlert) => void) => () => void;
}

/** With no vendor, the app raises its own notifications while it runs. */
export interface LocalPushGateway extends PushGateway {
  /** False, or a rejection, if the system will not show it. */
  raise: (alert: Alert) => Promise<boolean>;
  dismissAll: () => Promise<void>;
  /** A browser allows the question only in answer to a tap. */
  asksAtStart: boolean;
  openSettings?: () => Promise<void>;
}

/** The drawable that expo-location's plugin makes of client/assets/notification.png. */
const SMALL_ICON = "location_foreground_service_icon";

const CHANNEL = {
  id: "alerts",
  name: "Bids and deliveries",
  importance: AndroidImportance.HIGH,
  sound: "default",
};

/** Android draws a notification's text as HTML, and ours hold what other users typed. */
const plain = (text: string): string =>
  Platform.OS === "android" ? text.replaceAll("&", "&amp;").replaceAll("<", "&lt;") : text;

let listener: ((alert: PushedAlert) => void) | undefined;
/** The tap that started the app comes before anything listens. */
let unheard: PushedAlert | undefined;

function opened({ data }: Notification = {}): void {
  if (!data?.request_id) return;
  if (listener) listener(data as PushedAlert);
  else unheard = data as PushedAlert;
}

async function onEvent({ type, detail }: Event): Promise<void> {
  if (type === EventType.PRESS) opened(detail.notification);
}

notifee.onForegroundEvent(onEvent);
notifee.onBackgroundEvent(onEvent);

async function register({ ask }: { ask: boolean }): Promise<string | null> {
  const { authorizationStatus } = await (ask
    ? notifee.requestPermission()
    : notifee.getNotificationSettings());
  return authorizationStatus >= AuthorizationStatus.AUTHORIZED ? `local:${Platform.OS}` : null;
}

export const push: LocalPushGateway = {
  register,
  onReceive(next) {
    listener = next;
    if (unheard) next(unheard);
    unheard = undefined;
    return () => {
      listener = undefined;
    };
  },
  async raise({ id, title, body, kind, request_id }) {
    if (!(await register({ ask: false }))) return false;
    await notifee.createChannel(CHANNEL);
    if (await notifee.isChannelBlocked(CHANNEL.id)) return false;
    await notifee.displayNotification({
      id: String(id),
      title: plain(title),
      body: plain(body),
      data: { kind, request_id },
      android: { channelId: CHANNEL.id, smallIcon: SMALL_ICON, pressAction: { id: "default" } },
      ios: { sound: "default" },
    });
    return true;
  },
  dismissAll() {
    unheard = undefined;
    return notifee.cancelAllNotifications();
  },
  asksAtStart: true,
  openSettings: () => Linking.openSettings(),
};

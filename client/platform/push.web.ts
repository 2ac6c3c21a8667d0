import type { LocalPushGateway, PushedAlert } from "./push";

const shown = new Set<Notification>();
let listener: ((alert: PushedAlert) => void) | undefined;

export const push: LocalPushGateway = {
  async register({ ask }) {
    if (!("Notification" in window)) return null;
    const permission = ask ? await Notification.requestPermission() : Notification.permission;
    return permission === "granted" ? "local:web" : null;
  },
  onReceive(next) {
    listener = next;
    return () => {
      listener = undefined;
    };
  },
  async raise(alert) {
    if (!(await push.register({ ask: false }))) return false;
    // Phone browsers grant the permission, but throw here: they let only a service worker use it.
    const notification = new Notification(alert.title, { body: alert.body, tag: String(alert.id) });
    shown.add(notification);
    notification.onclose = () => shown.delete(notification);
    notification.onclick = () => {
      window.focus();
      listener?.(alert);
      notification.close();
    };
    return true;
  },
  dismissAll: async () => shown.forEach((notification) => notification.close()),
  asksAtStart: false,
};

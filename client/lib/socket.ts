import { focusManager, onlineManager, type QueryKey } from "@tanstack/react-query";
import type { Ping } from "@shared/contract/jobs";
import { SOCKET_PATH, type ServerMessage } from "@shared/contract/socket";
import { expireSession } from "@/stores/session";
import { checkServer } from "./connectivity";
import { refresh } from "./query-client";
import { keys } from "./query-keys";
import { serverUrl } from "./server-url";
import { SocketClient, type Wire } from "./socket-client";

/** Events this close together, as from an import, cost one refetch. */
const GATHER_MS = 50;

type PingListener = (ping: Ping) => void;

const watchers = new Map<string, Set<PingListener>>();
const stale = new Map<string, QueryKey>();
let client: SocketClient | null = null;

function refreshSoon(...queryKeys: QueryKey[]): void {
  if (stale.size === 0) {
    setTimeout(() => {
      for (const queryKey of stale.values()) void refresh(queryKey);
      stale.clear();
    }, GATHER_MS);
  }
  for (const queryKey of queryKeys) stale.set(queryKey.join(), queryKey);
}

/** Only a ping carries data. For the rest we refetch, so that the server decides in one place what we see. */
function onMessage(message: ServerMessage): void {
  switch (message.type) {
    case "ready":
      return refreshSoon(keys.everyRequest, keys.lists, keys.alerts, keys.profile);
    case "bid":
    case "status":
      return refreshSoon(keys.request(message.request_id), keys.lists);
    case "notification":
      return refreshSoon(keys.request(message.request_id), keys.lists, keys.alerts);
    case "subscribed":
    case "error":
      // It may have changed, or gone out of our sight, since it was fetched.
      if (message.request_id) refreshSoon(keys.request(message.request_id));
      return;
    case "ping":
      return watchers.get(message.request_id)?.forEach((listener) => listener(message));
  }
}

/** Keeps the cache live for one session. Returns what stops it. */
export function openSocket(token: string, connect = (url: string): Wire => new WebSocket(url)): () => void {
  const socket = new SocketClient({
    token,
    connect: () => connect(serverUrl().replace(/^http/, "ws") + SOCKET_PATH),
    subscriptions: () => watchers.keys(),
    onMessage,
    onLost: () => void checkServer(),
    onRefused: () => void expireSession(token),
  });
  client = socket;
  const follow = (online: boolean): void => (online ? socket.wake() : socket.close());
  const stops = [
    onlineManager.subscribe(follow),
    focusManager.subscribe((focused) => focused && socket.wake()),
  ];
  return () => {
    for (const stop of stops) stop();
    socket.close();
    client = null;
  };
}

/** Follows one request, and hears its pings. Returns what stops it. */
export function watchRequest(request_id: string, onPing: PingListener): () => void {
  const listeners = watchers.get(request_id) ?? new Set();
  if (listeners.size === 0) client?.send({ type: "subscribe", request_id });
  watchers.set(request_id, listeners.add(onPing));
  return () => {
    listeners.delete(onPing);
    if (listeners.size > 0) return;
    watchers.delete(request_id);
    client?.send({ type: "unsubscribe", request_id });
  };
}

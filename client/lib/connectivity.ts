import { focusManager, onlineManager } from "@tanstack/react-query";
import axios from "axios";
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from "expo-network";
import { routes } from "@shared/contract";
import { SECOND } from "@shared/rules/time";
import { backoff } from "./backoff";
import { serverUrl } from "./server-url";

// "Online" means that our server answers. React Query's onlineManager holds it for the whole app.

let watching = false;
let probing = false;
let failures = 0;
let nextProbe: ReturnType<typeof setTimeout> | undefined;

export function reportReachable(): void {
  clearTimeout(nextProbe);
  failures = 0;
  onlineManager.setOnline(true);
}

/** One failed call may be its own fault, so the health route decides, and is asked until it answers. */
export async function checkServer(): Promise<void> {
  if (!watching || probing) return;
  clearTimeout(nextProbe);
  probing = true;
  const answer = await axios.get(serverUrl() + routes.health.path, { timeout: 8 * SECOND }).catch(() => null);
  probing = false;
  // A Wi-Fi login page answers too, but not with this.
  if (answer?.data?.status === "ok") return reportReachable();
  onlineManager.setOnline(false);
  nextProbe = setTimeout(checkServer, backoff(failures++));
}

/**
 * The device's word is only a hint. Android reports no network while it holds back a background app,
 * and not the end of that. A browser does so too when the server is on the same computer.
 */
function onNetwork({ isConnected }: NetworkState): void {
  failures = 0;
  if (isConnected === false) onlineManager.setOnline(false);
  checkIfOffline();
}

function checkIfOffline(): void {
  if (!onlineManager.isOnline()) void checkServer();
}

export function watchConnectivity(): () => void {
  watching = true;
  // Its own listener takes any network for a working server.
  onlineManager.setEventListener(() => undefined);
  const subscription = addNetworkStateListener(onNetwork);
  const unsubscribe = focusManager.subscribe(checkIfOffline);
  void getNetworkStateAsync().then(onNetwork);
  return () => {
    watching = false;
    clearTimeout(nextProbe);
    subscription.remove();
    unsubscribe();
  };
}

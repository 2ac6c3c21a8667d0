import { useEffect, type ReactNode } from "react";
import { enableScreens } from "react-native-screens";

// Otherwise a tab left behind stays in the page, where the Tab key would still walk through it.
enableScreens();

export function DeviceRoot({ children }: { children: ReactNode }): ReactNode {
  useEffect(() => {
    // It keeps the app's own files, so that a reload works offline. Browsers allow one only on HTTPS and localhost.
    navigator.serviceWorker?.register("/service-worker.js").catch(() => undefined);
  }, []);
  return children;
}

import { useEffect, type ReactNode } from "react";

export function DeviceRoot({ children }: { children: ReactNode }): ReactNode {
  useEffect(() => {
    // It keeps the app's own files, so that a reload works offline. Browsers allow one only on HTTPS and localhost.
    navigator.serviceWorker?.register("/service-worker.js").catch(() => undefined);
  }, []);
  return children;
}

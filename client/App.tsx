import { focusManager } from "@tanstack/react-query";
import { PersistQueryClientProvider } from "@tanstack/react-query-persist-client";
import { useEffect, type ReactElement } from "react";
import { AppState } from "react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { ToastHost } from "@/components/ToastHost";
import { SessionProvider, useSession } from "@/contexts/SessionContext";
import { ThemeProvider } from "@/contexts/ThemeContext";
import { watchConnectivity } from "@/lib/connectivity";
import { queryClient } from "@/lib/query-client";
import { persistOptions } from "@/lib/query-persistence";
import { RootNavigator } from "@/navigation/RootNavigator";
import { DeviceRoot } from "@/platform/device-root";

function ThemedApp(): ReactElement {
  const { profile } = useSession();
  return (
    <ThemeProvider role={profile?.role ?? "vendor"}>
      <RootNavigator />
      <ToastHost />
    </ThemeProvider>
  );
}

export function App(): ReactElement {
  useEffect(watchConnectivity, []);
  useEffect(() => {
    const subscription = AppState.addEventListener("change", (state) =>
      focusManager.setFocused(state === "active"),
    );
    return () => subscription.remove();
  }, []);

  return (
    <DeviceRoot>
      <SafeAreaProvider>
        <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
          <SessionProvider>
            <ThemedApp />
          </SessionProvider>
        </PersistQueryClientProvider>
      </SafeAreaProvider>
    </DeviceRoot>
  );
}

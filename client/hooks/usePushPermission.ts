import { useQuery } from "@tanstack/react-query";
import { useEffect, useEffectEvent } from "react";
import { routes } from "@shared/contract";
import { useProfile } from "@/contexts/SessionContext";
import { keepProfile } from "@/lib/account";
import { api } from "@/lib/api";
import { queryClient } from "@/lib/query-client";
import { push } from "@/platform/push";
import { useOnline } from "./useOnline";

const KEY = ["push-token"];

/** This device's push token: null without permission, undefined until known. Rechecked on return to the app. */
export function usePushToken(): string | null | undefined {
  return useQuery({ queryKey: KEY, queryFn: () => push.register({ ask: false }), networkMode: "always" })
    .data;
}

export async function askForPush(): Promise<boolean> {
  const token = await push.register({ ask: true });
  await queryClient.cancelQueries({ queryKey: KEY });
  queryClient.setQueryData(KEY, token);
  return token !== null;
}

/** Asks for permission where that needs no tap, and keeps the profile's `push_id` as this device's token. */
export function usePushRegistration(): void {
  const token = usePushToken();
  const online = useOnline();
  const { push_id } = useProfile();
  useEffect(() => {
    if (push.asksAtStart) void askForPush();
  }, []);

  const store = useEffectEvent(() => {
    // If it fails, it is tried again with the next connection.
    if (token !== push_id)
      api(routes.editProfile, { body: { push_id: token } }).then(keepProfile, () => undefined);
  });
  useEffect(() => {
    if (token && online) store();
  }, [token, online]);
}

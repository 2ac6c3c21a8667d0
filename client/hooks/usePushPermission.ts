import { useQuery } from "@tanstack/react-query";
import { push } from "@/platform/push";
import { queryClient } from "@/lib/query-client";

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

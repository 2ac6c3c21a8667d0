import { QueryClient, type QueryKey } from "@tanstack/react-query";
import { DAY } from "@shared/rules/time";
import { onSignOut, useSessionStore } from "@/stores/session";
import { ApiError } from "./api-error";

declare module "@tanstack/react-query" {
  interface Register {
    defaultError: ApiError;
  }
}

/** How long an answer is kept for reading offline. */
export const CACHE_LIFE = 7 * DAY;

const READ_RETRIES = 2;

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      gcTime: CACHE_LIFE,
      retry: (failures, error) => error instanceof ApiError && error.retryable && failures < READ_RETRIES,
    },
    // A write that cannot be sent fails where the user sees it. It must not wait and go up by surprise.
    mutations: { networkMode: "always", gcTime: 0 },
  },
});

// A session can also end while the app is closed, and its saved answers are then read back at the next start.
onSignOut(() => queryClient.clear());
useSessionStore.subscribe((session, before) => {
  if (before.token && session.token !== before.token) queryClient.clear();
});

/** Refetches what is on screen under `queryKey`, and marks the rest as stale. */
export async function refresh(queryKey: QueryKey): Promise<void> {
  // A first load is joined, not restarted, and its answer may predate the change.
  const firstLoads = queryClient.isFetching({ queryKey, predicate: ({ state }) => state.data === undefined });
  await queryClient.invalidateQueries({ queryKey });
  if (firstLoads > 0) await queryClient.invalidateQueries({ queryKey });
}

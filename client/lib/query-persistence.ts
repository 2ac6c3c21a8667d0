import AsyncStorage from "@react-native-async-storage/async-storage";
import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import type { InfiniteData } from "@tanstack/react-query";
import type { PersistedClient, PersistQueryClientOptions } from "@tanstack/react-query-persist-client";
import { isGone } from "./api-error";
import { CACHE_LIFE } from "./query-client";
import { keys } from "./query-keys";

/** Raise it when the shape of an answer changes, and every device drops its copy. */
const FORMAT = "1";
const SAVED_KINDS = new Set<unknown>([
  keys.everyRequest[0],
  keys.lists[0],
  keys.alerts[0],
  keys.addressBook[0],
]);
const SAVED_PAGES = 5;
/** Android cannot read back a stored value of over 2 MB, and a browser has 5 MB for everything. */
const SAVED_CHARACTERS = 900_000;

function firstPages(data: unknown): unknown {
  const { pages, pageParams } = (data ?? {}) as Partial<InfiniteData<unknown>>;
  return pages && pageParams
    ? { pages: pages.slice(0, SAVED_PAGES), pageParams: pageParams.slice(0, SAVED_PAGES) }
    : data;
}

/** Keeps the most recent answers that fit. A failed refetch is not saved: its data still is. */
function serialize(client: PersistedClient): string {
  let room = SAVED_CHARACTERS;
  const queries = [...client.clientState.queries]
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .map((query) => ({
      ...query,
      state: { ...query.state, status: "success", error: null, fetchFailureReason: null },
    }))
    .filter((query) => (room -= JSON.stringify(query).length) >= 0);
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

export const persistOptions: Omit<PersistQueryClientOptions, "queryClient"> = {
  persister: createAsyncStoragePersister({
    storage: AsyncStorage,
    key: "query-cache",
    throttleTime: 500,
    serialize,
  }),
  buster: FORMAT,
  maxAge: CACHE_LIFE,
  dehydrateOptions: {
    shouldDehydrateQuery: ({ queryKey, state }) =>
      SAVED_KINDS.has(queryKey[0]) && state.data !== undefined && !isGone(state.error),
    serializeData: firstPages,
  },
};

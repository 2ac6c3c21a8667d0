import AsyncStorage from "@react-native-async-storage/async-storage";
import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import type { InfiniteData } from "@tanstack/react-query";
import type { PersistedClient, PersistQueryClientOptions } from "@tanstack/react-query-persist-client";
import { answersToSave } from "./answers-to-save";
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

function firstPages(data: unknown): unknown {
  const { pages, pageParams } = (data ?? {}) as Partial<InfiniteData<unknown>>;
  return pages && pageParams
    ? { pages: pages.slice(0, SAVED_PAGES), pageParams: pageParams.slice(0, SAVED_PAGES) }
    : data;
}

function serialize(client: PersistedClient): string {
  const queries = answersToSave(client.clientState.queries);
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

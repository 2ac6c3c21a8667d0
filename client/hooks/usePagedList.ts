import {
  hashKey,
  keepPreviousData,
  onlineManager,
  useInfiniteQuery,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryResult,
} from "@tanstack/react-query";
import { useCallback, useEffect, useMemo } from "react";
import type { z } from "zod";
import type { Page } from "@shared/contract/common";
import type { Output, Route } from "@shared/contract/route";
import { callRoute, type CallInput } from "@/lib/api";
import { queryClient } from "@/lib/query-client";

type PagedRoute = Route & { output: z.ZodType<Page<unknown>> };
type ItemOf<R extends PagedRoute> = z.output<R["output"]>["items"][number];

export type PagedList<R extends PagedRoute> = UseInfiniteQueryResult<InfiniteData<Output<R>>> & {
  items: ItemOf<R>[];
  /** The first page, for what a list says beside its rows. */
  first: Output<R> | undefined;
  /** For when the reader is back at the top. */
  rewind: () => void;
};

interface Options {
  enabled?: boolean;
  /** Shows the last rows while those for a new input load, as under a search field. */
  keepPrevious?: boolean;
  refetchInterval?: number;
  /**
   * For a record of the past, which grows at the top. A refetch reads every loaded page in turn, so
   * such a list is left alone while it is deep, and starts afresh when the reader comes back up.
   */
  archive?: boolean;
}

const SHALLOW_PAGES = 3;

function isDeep(data: unknown): data is InfiniteData<unknown> {
  return ((data as InfiniteData<unknown> | undefined)?.pages.length ?? 0) > SHALLOW_PAGES;
}

function rewindList(queryHash: string): void {
  const list = queryClient.getQueryCache().get(queryHash);
  const data = list?.state.data;
  if (!list || !isDeep(data) || !onlineManager.isOnline()) return;
  const { queryKey } = list;
  queryClient.setQueryData(queryKey, { pages: data.pages.slice(0, 1), pageParams: [null] });
  void queryClient.invalidateQueries({ queryKey });
}

/** A list route, page by page. The route and its input are added to `key`. Pass the result to a List. */
export function usePagedList<R extends PagedRoute>(
  key: QueryKey,
  route: R,
  input?: CallInput<R>,
  { keepPrevious, archive, ...options }: Options = {},
): PagedList<R> {
  const queryKey = [...key, route.path, input ?? {}];
  const queryHash = hashKey(queryKey);
  const rewind = useCallback(() => void (archive && rewindList(queryHash)), [archive, queryHash]);
  useEffect(rewind, [rewind]);

  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam, signal }) =>
      callRoute<Page<ItemOf<R>>>(route, {
        params: input?.params,
        query: { ...input?.query, cursor: pageParam ?? undefined },
        signal,
      }),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.next_cursor,
    placeholderData: keepPrevious ? keepPreviousData : undefined,
    staleTime: ({ state }) => (archive && isDeep(state.data) ? "static" : 0),
    ...options,
  });
  const pages = query.data?.pages;
  const items = useMemo(() => pages?.flatMap((page) => page.items) ?? [], [pages]);
  return { ...query, items, first: pages?.[0], rewind } as PagedList<R>;
}

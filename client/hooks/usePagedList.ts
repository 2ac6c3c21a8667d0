import {
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryResult,
} from "@tanstack/react-query";
import { useMemo } from "react";
import type { z } from "zod";
import type { Page } from "@shared/contract/common";
import type { Output, Route } from "@shared/contract/route";
import { callRoute, type CallInput } from "@/lib/api";

type PagedRoute = Route & { output: z.ZodType<Page<unknown>> };
type ItemOf<R extends PagedRoute> = z.output<R["output"]>["items"][number];

export type PagedList<R extends PagedRoute> = UseInfiniteQueryResult<InfiniteData<Output<R>>> & {
  items: ItemOf<R>[];
  /** The first page, for what a list says beside its rows. */
  first: Output<R> | undefined;
};

interface Options {
  enabled?: boolean;
  /** Shows the last rows while those for a new input load, as under a search field. */
  keepPrevious?: boolean;
  refetchInterval?: number;
}

/** A list route, page by page. The route and its input are added to `key`. Pass the result to a List. */
export function usePagedList<R extends PagedRoute>(
  key: QueryKey,
  route: R,
  input?: CallInput<R>,
  { keepPrevious, ...options }: Options = {},
): PagedList<R> {
  const query = useInfiniteQuery({
    queryKey: [...key, route.path, input ?? {}],
    queryFn: ({ pageParam, signal }) =>
      callRoute<Page<ItemOf<R>>>(route, {
        params: input?.params,
        query: { ...input?.query, cursor: pageParam ?? undefined },
        signal,
      }),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.next_cursor,
    placeholderData: keepPrevious ? keepPreviousData : undefined,
    ...options,
  });
  const pages = query.data?.pages;
  const items = useMemo(() => pages?.flatMap((page) => page.items) ?? [], [pages]);
  return { ...query, items, first: pages?.[0] } as PagedList<R>;
}

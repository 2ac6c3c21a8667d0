import { queryOptions, useQuery } from "@tanstack/react-query";
import { createElement, type ComponentType, type ReactElement } from "react";
import { QueryView } from "@/components";
import { ApiError } from "@/lib/api-error";
import { queryClient } from "@/lib/query-client";
import type * as Screens from "./later-screens";

// A query, where React.lazy would remember a failure for good and show its fallback even once loaded.
const screensQuery = queryOptions({
  queryKey: ["screens"],
  queryFn: () => import("./later-screens").catch(() => Promise.reject(new ApiError(0))),
  staleTime: "static",
  gcTime: Infinity,
  networkMode: "offlineFirst",
  structuralSharing: false,
});

export function preloadScreens(): void {
  void queryClient.prefetchQuery(screensQuery);
}

export function later(name: keyof typeof Screens): ComponentType {
  return function LaterScreen(): ReactElement {
    return <QueryView query={useQuery(screensQuery)}>{(screens) => createElement(screens[name])}</QueryView>;
  };
}

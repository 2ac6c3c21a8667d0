import { routes } from "@shared/contract";
import { keys } from "@/lib/query-keys";
import { usePagedList, type PagedList } from "./usePagedList";

export function useAlerts(): PagedList<typeof routes.listAlerts> {
  return usePagedList(keys.alerts, routes.listAlerts);
}

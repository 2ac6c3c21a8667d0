import { useQueries, useQuery, type UseQueryResult } from "@tanstack/react-query";
import { routes } from "@shared/contract";
import { isDetail, type DeliveryRequest } from "@shared/contract/views";
import { ACTIVE_STATUSES, isActive } from "@shared/rules/lifecycle";
import { LIMITS } from "@shared/rules/limits";
import { byUrgency, type Job } from "@/domain/jobs";
import { isPending, jobsIn, movesOf, predict } from "@/domain/move-queue";
import { api } from "@/lib/api";
import { keys } from "@/lib/query-keys";
import { useMoveQueue } from "@/stores/queues";
import { requestQuery } from "./useRequest";

/** What is under way: all of an Operator's jobs, or a Vendor's newest hundred. */
export function useActiveRequests(): UseQueryResult<DeliveryRequest[]> {
  return useQuery({
    queryKey: keys.activeRequests,
    queryFn: async ({ signal }) => {
      const query = { status: ACTIVE_STATUSES.join(), limit: LIMITS.maxPageSize };
      return (await api(routes.listRequests, { query, signal })).items;
    },
  });
}

/** An Operator's active jobs, and any other that has a move waiting, in the order in which they need attention. */
export function useJobs(): { query: UseQueryResult<DeliveryRequest[]>; jobs: Job[] } {
  const query = useActiveRequests();
  const queue = useMoveQueue();
  const listed = query.data ?? [];
  const ids = [...new Set([...listed.map(({ id }) => id), ...jobsIn(queue)])];
  const details = useQueries({ queries: ids.map((id) => ({ ...requestQuery(id), refetchOnMount: false })) });

  const jobs = ids.flatMap((id, index): Job[] => {
    const view = details[index]?.data;
    const known = view && isDetail(view) ? view : listed.find((request) => request.id === id);
    if (!known) return [];
    const moves = movesOf(queue, id);
    const job = { request: predict(known, moves), pending: moves.filter(isPending) };
    return isActive(job.request.status) || job.pending.length > 0 ? [job] : [];
  });
  return { query, jobs: jobs.sort(byUrgency) };
}

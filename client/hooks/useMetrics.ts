import { keepPreviousData, useQuery, type UseQueryResult } from "@tanstack/react-query";
import { routes } from "@shared/contract";
import type { Metrics } from "@shared/contract/metrics";
import type { Input, Output } from "@shared/contract/route";
import { dateAt, exportName, periodOf, type PeriodChoice } from "@shared/rules/periods";
import { MINUTE } from "@shared/rules/time";
import { useProfile } from "@/contexts/SessionContext";
import { DECIMAL_MARK } from "@/domain/format";
import { api, apiBytes } from "@/lib/api";
import { keys } from "@/lib/query-keys";
import { offerCsv, offerPdf } from "@/platform/files";
import { useDownload, type Download } from "./useDownload";
import { useNow } from "./useNow";
import { usePagedList, type PagedList } from "./usePagedList";

const HISTORY_PAGE = 50;

export type HistoryQuery = PeriodChoice &
  Pick<Input<typeof routes.listHistory, "query">, "status" | "q" | "party_id">;

/** Today's date in the profile's time zone. */
export function useToday(): string {
  return dateAt(useNow(15 * MINUTE), useProfile().time_zone);
}

export function useMetrics(period: PeriodChoice): UseQueryResult<Metrics> {
  return useQuery({
    queryKey: [...keys.lists, "metrics", period],
    queryFn: ({ signal }) => api(routes.metrics, { query: period, signal }),
    placeholderData: keepPreviousData,
  });
}

export function usePartners(
  period: PeriodChoice,
  limit: number,
): UseQueryResult<Output<typeof routes.listPartners>> {
  return useQuery({
    queryKey: [...keys.lists, "partners", period, limit],
    queryFn: ({ signal }) => api(routes.listPartners, { query: { ...period, limit }, signal }),
    placeholderData: keepPreviousData,
  });
}

export function useHistory(query: HistoryQuery): PagedList<typeof routes.listHistory> {
  return usePagedList(
    keys.lists,
    routes.listHistory,
    { query: { ...query, limit: HISTORY_PAGE } },
    { keepPrevious: true, archive: true },
  );
}

export function useFigureRows(
  query: Input<typeof routes.listFigureRows, "query">,
): PagedList<typeof routes.listFigureRows> {
  return usePagedList(
    keys.lists,
    routes.listFigureRows,
    { query: { ...query, limit: HISTORY_PAGE } },
    { archive: true },
  );
}

export function useExport(query: HistoryQuery): Download {
  const name = exportName(periodOf(query, useToday()), query);
  return useDownload("The export failed", async () => {
    const file = await apiBytes(routes.exportHistory, { query: { ...query, decimal_mark: DECIMAL_MARK } });
    await offerCsv(name, file);
  });
}

export function useReceipt({ id, reference }: { id: string; reference: string }): Download {
  return useDownload("The receipt could not be made", async () => {
    const page = await apiBytes(routes.receipt, { params: { id } });
    await offerPdf(`receipt-${reference}`, new TextDecoder().decode(page));
  });
}

import { useRef, useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { PeriodChoice } from "@shared/rules/periods";
import { MINUTE } from "@shared/rules/time";
import {
  Button,
  EmptyState,
  HeaderOptions,
  IconButton,
  List,
  Notice,
  QueryView,
  Row,
  Stack,
} from "@/components";
import { HistoryFilters, isFiltered, NO_FILTERS, type Filters } from "@/components/metrics/HistoryFilters";
import { HistoryRow } from "@/components/metrics/HistoryRow";
import { Overview } from "@/components/metrics/Overview";
import { PeriodPicker } from "@/components/metrics/PeriodPicker";
import { isStandingIn } from "@/components/QueryView";
import { isQuiet } from "@/domain/figures";
import { formatDuration } from "@/domain/format";
import { periodFromParams, periodToParams } from "@/domain/period";
import { useAppNavigation, useParams } from "@/hooks/useAppNavigation";
import { useDebounced } from "@/hooks/useDebounced";
import { useExport, useHistory, useMetrics } from "@/hooks/useMetrics";
import { useNow } from "@/hooks/useNow";
import { useOnline } from "@/hooks/useOnline";
import { useWide } from "@/hooks/useWide";
import type { RowsHandle } from "@/platform/rows";

function AgeNotice({ asOf }: { asOf: string }): ReactElement {
  const age = useNow(MINUTE) - Date.parse(asOf);
  return (
    <Notice tone="neutral" icon="clock">
      These figures are from {age < MINUTE ? "a moment" : formatDuration(age)} ago.
    </Notice>
  );
}

export function MetricsScreen(): ReactElement {
  const navigation = useAppNavigation();
  const wide = useWide();
  const online = useOnline();
  const period = periodFromParams(useParams<"Metrics">());
  const [filters, setFilters] = useState(NO_FILTERS);
  const list = useRef<RowsHandle>(null);
  const historyTop = useRef(0);

  const { week, status, partner } = filters;
  const query = {
    ...(week ? { from: week.from, to: week.to } : period),
    status,
    party_id: partner?.id,
    q: useDebounced(filters.search.trim()) || undefined,
  };
  const metrics = useMetrics(period);
  const history = useHistory(query);
  const csv = useExport(period);
  const filteredCsv = useExport(query);

  const choosePeriod = (chosen: PeriodChoice): void => {
    navigation.setParams(periodToParams(chosen));
    setFilters({ ...filters, week: undefined });
  };

  /** A bar and a partner count deliveries, so the history shows just those. */
  const showDeliveries = (narrowed: Partial<Filters>): void => {
    setFilters({ ...NO_FILTERS, status: "delivered", ...narrowed });
    list.current?.scrollToOffset({ offset: historyTop.current, animated: true });
  };

  const filtered = isFiltered(filters);
  // Until either has its answer, the list's placeholder speaks for the whole screen.
  const answered = [metrics, history].some((one) => one.data && !isStandingIn(one));
  const hasHistory =
    answered && (filtered || history.items.length > 0 || (metrics.data && !isQuiet(metrics.data)));
  const cannotExport = !online || !(filtered || history.items.length > 0);

  const header = (
    <>
      <Stack onLayout={({ nativeEvent }) => (historyTop.current = nativeEvent.layout.height)}>
        <Row between>
          <View style={styles.periods}>
            <PeriodPicker value={period} onChange={choosePeriod} />
          </View>
          {wide && (
            <Button
              title="Export CSV"
              icon="download"
              variant="outline"
              small
              loading={csv.isPending}
              disabled={cannotExport}
              onPress={csv.start}
            />
          )}
        </Row>
        {answered && (
          <QueryView query={metrics} inline>
            {(figures) => (
              <>
                {(!online || metrics.error) && <AgeNotice asOf={figures.as_of} />}
                <Overview
                  metrics={figures}
                  period={period}
                  chosenWeek={week}
                  onWeek={(bar) =>
                    bar.start === week?.start ? setFilters(NO_FILTERS) : showDeliveries({ week: bar })
                  }
                  onPartner={(chosen) => showDeliveries({ partner: chosen })}
                />
              </>
            )}
          </QueryView>
        )}
      </Stack>
      {hasHistory && (
        <HistoryFilters value={filters} onChange={setFilters}>
          {filtered && history.items.length > 0 && (
            <Button
              title="Export these rows"
              icon="download"
              variant="plain"
              small
              loading={filteredCsv.isPending}
              disabled={!online}
              onPress={filteredCsv.start}
            />
          )}
        </HistoryFilters>
      )}
    </>
  );

  const empty = filtered ? (
    <EmptyState
      icon="search"
      title="Nothing matches in these dates"
      hint="Try other words or a longer period."
      action={
        <Button title="Clear the filters" variant="outline" small onPress={() => setFilters(NO_FILTERS)} />
      }
    />
  ) : (
    hasHistory && (
      <EmptyState
        icon="archive"
        title="Nothing ended in these dates"
        hint="A job comes here once it is over."
      />
    )
  );

  return (
    <>
      <HeaderOptions
        right={
          !wide && (
            <IconButton
              icon="download"
              label="Export CSV"
              disabled={cannotExport || csv.isPending}
              onPress={csv.start}
            />
          )
        }
      />
      <List
        ref={list}
        column="full"
        query={{ ...history, refetch: () => Promise.all([metrics.refetch(), history.refetch()]) }}
        items={history.items}
        keyOf={(job) => job.id}
        renderItem={(job) => (
          <HistoryRow job={job} onPress={() => navigation.navigate("Record", { id: job.id })} />
        )}
        header={header}
        empty={empty}
      />
    </>
  );
}

const styles = StyleSheet.create({
  periods: { flex: 1, maxWidth: 480 },
});

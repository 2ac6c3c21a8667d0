import type { ReactElement } from "react";
import { FIGURES, type Figure, type FigureRow } from "@shared/contract/metrics";
import { hasEnded } from "@shared/rules/lifecycle";
import { Card, Divider, EmptyState, HeaderOptions, List, Screen, Stack, Text } from "@/components";
import { CountedRow } from "@/components/metrics/HistoryRow";
import { TileValue } from "@/components/metrics/SummaryCard";
import { useProfile } from "@/contexts/SessionContext";
import { FIGURE_WORDS, tilesOf } from "@/domain/figures";
import { periodFromParams, rangeName } from "@/domain/period";
import { useAppNavigation, useParams } from "@/hooks/useAppNavigation";
import { useFigureRows, useMetrics } from "@/hooks/useMetrics";

function CountedRows({ figure }: { figure: Figure }): ReactElement {
  const navigation = useAppNavigation();
  const profile = useProfile();
  const params = useParams<"MetricRows">();
  const { currency } = params;
  const period = periodFromParams(params);
  const { data: metrics } = useMetrics(period);
  const rows = useFigureRows({ ...period, figure, currency });
  const { label, counted } = FIGURE_WORDS[figure];
  const tile =
    metrics &&
    tilesOf(metrics, profile.currency).find((one) => one.figure === figure && one.currency === currency);

  const open = (row: FigureRow): void => {
    if (row.kind === "job")
      navigation.navigate(hasEnded(row.status) ? "Record" : "VendorRequest", { id: row.id });
    else navigation.navigate(row.kind === "bid" ? "OperatorRequest" : "Record", { id: row.request_id });
  };

  const header = (
    <Card roomy>
      {metrics && tile && (
        <>
          <Stack gap="none">
            <Text variant="small" color="muted">
              {figure === "rating_avg" ? "All time" : rangeName(metrics)}
            </Text>
            <TileValue tile={tile} comparedWith={rangeName(metrics.previous)} />
          </Stack>
          <Divider />
        </>
      )}
      <Stack gap="xs">
        <Text variant="label" role="heading">
          How it is counted
        </Text>
        <Text variant="small">{counted}</Text>
        {figure !== "rating_avg" && (
          <Text variant="caption" color="muted">
            Days run from midnight in {profile.time_zone.replaceAll("_", " ")}.
          </Text>
        )}
      </Stack>
    </Card>
  );

  return (
    <>
      <HeaderOptions title={label} />
      <List
        query={rows}
        items={rows.items}
        keyOf={(row) => row.id}
        renderItem={(row) => (
          <CountedRow row={row} priced={figure === "average_winning_price"} onPress={() => open(row)} />
        )}
        header={header}
        empty={
          <EmptyState
            icon="inbox"
            title="Nothing to count yet"
            hint="What this figure counts will be listed here."
          />
        }
      />
    </>
  );
}

export function MetricRowsScreen(): ReactElement {
  const params = useParams<"MetricRows">();
  const offered: readonly Figure[] = FIGURES[useProfile().role];
  const figure = offered.find((known) => known === params.figure);
  if (figure) return <CountedRows figure={figure} />;
  return (
    <Screen>
      <EmptyState
        icon="bar-chart-2"
        tone="neutral"
        title="There is no such figure"
        hint="Choose one on the Metrics tab."
      />
    </Screen>
  );
}

import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import type { Metrics, Partner, WeekBar } from "@shared/contract/metrics";
import type { PeriodChoice } from "@shared/rules/periods";
import { Button, EmptyState, Row } from "@/components";
import { useProfile } from "@/contexts/SessionContext";
import { isQuiet } from "@/domain/figures";
import { periodToParams, rangeName } from "@/domain/period";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { PartnerTable } from "./PartnerTable";
import { SummaryCard } from "./SummaryCard";
import { WeeklyChart } from "./WeeklyChart";

const FIRST_STEPS = {
  vendor: {
    hint: "Post a request, and your spending and on-time figures will build up here.",
    title: "Post a request",
    tab: "Post",
  },
  operator: {
    hint: "Bid on a request, and your win rate and earnings will build up here.",
    title: "Open the Marketplace",
    tab: "Marketplace",
  },
} as const;

function NoFigures({ metrics }: { metrics: Metrics }): ReactElement {
  const navigation = useAppNavigation();
  const joined = useProfile().created_at.slice(0, 10);
  const { hint, title, tab } = FIRST_STEPS[metrics.role];
  const isNew = metrics.from <= joined && joined <= metrics.to;
  return (
    <EmptyState
      icon="bar-chart-2"
      title={isNew ? "No figures yet" : `No figures for ${rangeName(metrics)}`}
      hint={isNew ? hint : "Choose a longer period, or another month."}
      action={<Button title={title} small onPress={() => navigation.navigate(tab)} />}
    />
  );
}

interface Props {
  metrics: Metrics;
  period: PeriodChoice;
  chosenWeek?: WeekBar;
  onWeek: (week: WeekBar) => void;
  onPartner: (partner: Partner) => void;
}

/** Everything above the history. */
export function Overview({ metrics, period, chosenWeek, onWeek, onPartner }: Props): ReactElement {
  const navigation = useAppNavigation();
  if (isQuiet(metrics)) return <NoFigures metrics={metrics} />;
  return (
    <>
      <Row gap="md" align="stretch" wrap>
        <SummaryCard
          metrics={metrics}
          onOpen={({ figure, currency }) =>
            navigation.navigate("MetricRows", { figure, currency, ...periodToParams(period) })
          }
          style={styles.half}
        />
        <WeeklyChart weeks={metrics.weeks} chosen={chosenWeek?.start} onChoose={onWeek} style={styles.half} />
      </Row>
      <PartnerTable period={period} onChoose={onPartner} />
    </>
  );
}

const styles = StyleSheet.create({
  half: { flexGrow: 1, flexShrink: 1, flexBasis: 360, minWidth: 0 },
});

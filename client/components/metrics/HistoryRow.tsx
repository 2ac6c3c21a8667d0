import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { FigureRow, JobRow } from "@shared/contract/metrics";
import { Card, Pill, Row, Text } from "@/components";
import { NO_FIGURE } from "@/domain/figures";
import { capitalize, joinParts, plural } from "@/domain/format";
import { outcomeLook } from "@/domain/outcome";
import { BID_STATUS_LOOK, type Look } from "@/domain/status";
import { useFormat } from "@/hooks/useFormat";
import { useWide } from "@/hooks/useWide";

interface LinesProps {
  title: string;
  amount?: string;
  /** The time that places the row. */
  at: string;
  /** A phone has room for the first only. */
  details: (string | null)[];
  look: Look;
  onPress: () => void;
}

function Lines({ title, amount, at, details, look, onPress }: LinesProps): ReactElement {
  const format = useFormat();
  const wide = useWide();
  const known = details.filter(Boolean);
  const whole = [capitalize(format.dayTime(at)), ...known];
  const label = [title, amount !== NO_FIGURE && amount, look.label, ...whole].filter(Boolean).join(", ");
  return (
    <Card onPress={onPress} label={label} style={styles.card} testID="history-row">
      <Row between gap="md">
        <Text variant="strong" numberOfLines={1}>
          {title}
        </Text>
        <Text variant="strong" color="accent" style={styles.amount}>
          {amount}
        </Text>
      </Row>
      <Row between gap="md">
        <Text variant="small" color="muted" numberOfLines={1}>
          {joinParts(wide ? whole : [capitalize(format.day(at)), known[0]])}
        </Text>
        <View style={styles.pill}>
          <Pill {...look} />
        </View>
      </Row>
    </Card>
  );
}

interface JobProps {
  job: JobRow;
  /** Shows the agreed price of a job that was not delivered too, which otherwise adds to no total. */
  priced?: boolean;
  onPress: () => void;
}

export function HistoryRow({ job, priced, onPress }: JobProps): ReactElement {
  const { money } = useFormat();
  const amount = priced || job.status === "delivered" ? job.agreed_amount : null;
  const look = outcomeLook(job);
  const withReason = useWide() && job.failure_reason;
  return (
    <Lines
      title={job.description}
      amount={amount === null ? NO_FIGURE : money(amount, job.currency)}
      at={job.at}
      details={[job.dropoff_area, job.party_name, job.reference]}
      look={withReason ? { ...look, label: `${look.label}: ${job.failure_reason}` } : look}
      onPress={onPress}
    />
  );
}

/** One of the rows behind a figure: a job, a bid or a rating. */
export function CountedRow({
  row,
  priced,
  onPress,
}: { row: FigureRow } & Omit<JobProps, "job">): ReactElement {
  const { money } = useFormat();
  const shared = { at: row.at, onPress };
  if (row.kind === "job") return <HistoryRow job={row} priced={priced} onPress={onPress} />;
  if (row.kind === "rating") {
    const look: Look = { label: plural(row.stars, "star"), tone: "accent" };
    return (
      <Lines
        title={row.comment ?? "No comment"}
        details={[row.party_name, row.reference]}
        look={look}
        {...shared}
      />
    );
  }
  return (
    <Lines
      title={joinParts([row.pickup_area, row.dropoff_area], " → ")}
      amount={money(row.amount, row.currency)}
      details={[row.reference]}
      look={BID_STATUS_LOOK[row.status]}
      {...shared}
    />
  );
}

const styles = StyleSheet.create({
  card: { gap: 2 },
  amount: { flexShrink: 0 },
  pill: { flexShrink: 0, maxWidth: "55%" },
});

import { useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import type { Partner } from "@shared/contract/metrics";
import { LIMITS } from "@shared/rules/limits";
import type { PeriodChoice } from "@shared/rules/periods";
import { Button, Card, Divider, Row, Stack, Text, Touchable } from "@/components";
import { isStandingIn } from "@/components/QueryView";
import { sizes } from "@/constants/theme";
import { useProfile } from "@/contexts/SessionContext";
import { useTheme } from "@/contexts/ThemeContext";
import { formatRate } from "@/domain/figures";
import { formatMoney, plural } from "@/domain/format";
import { usePartners } from "@/hooks/useMetrics";
import { useWide } from "@/hooks/useWide";

const SHORT = 4;

const WORDS = {
  vendor: { title: "Your couriers", money: "Spend" },
  operator: { title: "Your customers", money: "Earnings" },
};

function PartnerRow({ partner, onPress }: { partner: Partner; onPress: () => void }): ReactElement {
  const wide = useWide();
  const stacked = useTheme().largeText && !wide;
  const jobs = plural(partner.jobs_delivered, "job");
  const onTime = formatRate(partner.on_time_rate);
  const sums = partner.money.map(({ amount, currency }) => formatMoney(amount, currency));
  return (
    <Touchable
      aria-label={`${partner.business_name}: ${jobs}, ${onTime} on time, ${sums.join(" and ")}`}
      onPress={onPress}
    >
      <Row gap={stacked ? "none" : "md"} style={[styles.row, stacked && styles.stacked]}>
        <Stack gap="none" grow={!stacked}>
          <Text variant="small" bold numberOfLines={1}>
            {partner.business_name}
          </Text>
          {!wide && <Text variant="caption" color="muted">{`${jobs} · ${onTime} on time`}</Text>}
        </Stack>
        {wide &&
          [partner.jobs_delivered.toLocaleString(), onTime].map((cell) => (
            <Text key={cell} variant="small" style={styles.cell}>
              {cell}
            </Text>
          ))}
        <Text variant="small" color="accent" bold style={[styles.money, wide && styles.wideMoney]}>
          {sums.join("\n")}
        </Text>
      </Row>
    </Touchable>
  );
}

interface Props {
  period: PeriodChoice;
  onChoose: (partner: Partner) => void;
}

/** Who the period's deliveries were with, busiest first. */
export function PartnerTable({ period, onChoose }: Props): ReactElement | null {
  const words = WORDS[useProfile().role];
  const wide = useWide();
  const [whole, setWhole] = useState(false);
  const query = usePartners(period, whole ? LIMITS.maxPageSize : SHORT);
  const { data } = query;
  if (!data?.total || isStandingIn(query)) return null;
  const more =
    data.total > LIMITS.maxPageSize ? `Show the busiest ${LIMITS.maxPageSize}` : `Show all ${data.total}`;

  return (
    <Card roomy label={words.title}>
      <Row gap="md">
        <Stack grow>
          <Text variant="label" role="heading">
            {words.title}
          </Text>
        </Stack>
        {wide &&
          ["Jobs", "On time", words.money].map((heading) => (
            <Text
              key={heading}
              aria-hidden
              variant="caption"
              color="muted"
              style={[styles.cell, heading === words.money && styles.wideMoney]}
            >
              {heading}
            </Text>
          ))}
      </Row>
      <Stack gap="xs">
        {data.items.map((partner, index) => (
          <Stack key={partner.id} gap="xs">
            {index > 0 && <Divider />}
            <PartnerRow partner={partner} onPress={() => onChoose(partner)} />
          </Stack>
        ))}
        {data.total > SHORT && (
          <Button
            title={whole ? "Show fewer" : more}
            variant="plain"
            small
            onPress={() => setWhole(!whole)}
          />
        )}
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.touch },
  stacked: { flexDirection: "column", alignItems: "stretch" },
  cell: { width: "14%", textAlign: "right" },
  money: { flexShrink: 0, textAlign: "right" },
  wideMoney: { width: "28%" },
});

import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import type { ImportRow } from "@shared/contract/imports";
import { ENDS, routeMetres } from "@shared/rules/distance";
import { formatPhone } from "@shared/rules/phone";
import { Button, Card, Icon, Notice, Pill, Row, Stack, Text, type IconName } from "@/components";
import { useProfile } from "@/contexts/SessionContext";
import { formatDate, formatDistance, formatMoney, formatTime, joinParts, unbroken } from "@/domain/format";
import { awaitsDefaults, faultsOf, ROW_LOOK, type RowState } from "@/domain/import-rows";
import { SIZE_WORDS } from "@/domain/status";

type Fact = [icon: IconName, text: string];

/** The row as it would be posted, or as it is written while it cannot be. */
function factsOf({ request, cells, centres }: ImportRow, zone: string, currency: string): Fact[] {
  const phone = request ? unbroken(formatPhone(request.recipient_phone)) : cells.recipient_phone;
  const [from, to] = ENDS.map((end) => {
    const address = (request ?? cells)[`${end}_address`];
    return address && joinParts([address, centres[end] && `(centre of ${centres[end]})`], " ");
  });
  const facts: Fact[] = [
    ["circle", from ?? ""],
    ["map-pin", joinParts([to, request && formatDistance(routeMetres(request))])],
    ["user", joinParts([(request ?? cells).recipient_name, phone])],
  ];
  if (!request) return facts;

  const spelled = (time: string): string => `${formatDate(time, zone)}, ${formatTime(time, zone)}`;
  const { pickup_from, deliver_by, bidding_closes_at: closes, size, weight_kg, budget } = request;
  const isSameDay = formatDate(pickup_from, zone) === formatDate(deliver_by, zone);
  const window = `${spelled(pickup_from)} to ${isSameDay ? formatTime(deliver_by, zone) : spelled(deliver_by)}`;
  const weight = weight_kg ? `${weight_kg.toLocaleString()} kg` : null;
  return [
    ...facts,
    ["clock", joinParts([window, closes && `bids until ${spelled(closes)}`])],
    [
      "package",
      joinParts([SIZE_WORDS[size].label, weight, budget ? `budget ${formatMoney(budget, currency)}` : null]),
    ],
  ];
}

interface Props {
  row: ImportRow;
  state: RowState;
  onEdit: () => void;
  onWant: (wanted: boolean) => void;
}

export function RowCard({ row, state, onEdit, onWant }: Props): ReactElement {
  const { time_zone, currency } = useProfile();
  const isIn = state === "ready" || state === "faulty";
  const awaiting = state === "faulty" && awaitsDefaults(row);
  const edit = row.request ? "Edit" : "Fix";
  const toggle = isIn ? "Leave out" : state === "posted" ? "Post again" : "Put back";
  return (
    <Card label={`Line ${row.line}`}>
      <Row between>
        <Text variant="small" color="muted" bold>{`Line ${row.line}`}</Text>
        {awaiting ? <Pill label="Needs a default" tone="warning" /> : <Pill {...ROW_LOOK[state]} />}
      </Row>
      {row.cells.description ? (
        <Text variant="strong" numberOfLines={2}>
          {row.cells.description}
        </Text>
      ) : null}
      <Stack gap="xs">
        {factsOf(row, time_zone, currency)
          .filter(([, text]) => text)
          .map(([icon, text]) => (
            <Row key={icon} align="flex-start">
              <Row style={styles.icon}>
                <Icon name={icon} size={14} color="muted" />
              </Row>
              <Text variant="small" numberOfLines={4}>
                {text}
              </Text>
            </Row>
          ))}
      </Stack>
      {state === "faulty" &&
        faultsOf(row).map((fault) => (
          <Text key={fault} variant="small" color={awaiting ? "muted" : "danger"} bold>
            {fault}
          </Text>
        ))}
      {state !== "left_out" && row.warnings.length > 0 && (
        <Notice tone="warning">{row.warnings.join(" ")}</Notice>
      )}
      <Row>
        {isIn && (
          <Button
            title={edit}
            label={`${edit} line ${row.line}`}
            icon="edit-2"
            variant="outline"
            small
            onPress={onEdit}
          />
        )}
        <Button
          title={toggle}
          label={`${toggle} line ${row.line}`}
          variant="plain"
          small
          onPress={() => onWant(!isIn)}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  icon: { minHeight: 20 },
});

import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { Partner, WeekBar } from "@shared/contract/metrics";
import { ENDED_STATUSES, type Status } from "@shared/rules/lifecycle";
import { LIMITS } from "@shared/rules/limits";
import { Button, Chips, Row, SearchField, Stack, Text } from "@/components";
import { useProfile } from "@/contexts/SessionContext";
import { rangeName } from "@/domain/period";
import { STATUS_LOOK } from "@/domain/status";

export interface Filters {
  search: string;
  status?: Status;
  week?: WeekBar;
  partner?: Partner;
}

export const NO_FILTERS: Filters = { search: "" };

export function isFiltered({ search, status, week, partner }: Filters): boolean {
  return Boolean(search || status || week || partner);
}

interface Props {
  value: Filters;
  onChange: (filters: Filters) => void;
  /** Goes beside the heading. */
  children?: ReactNode;
}

export function HistoryFilters({ value, onChange, children }: Props): ReactElement {
  const isVendor = useProfile().role === "vendor";
  // A request that expires never had an Operator.
  const outcomes = ENDED_STATUSES.filter((status) => isVendor || status !== "expired");
  const set = (change: Partial<Filters>): void => onChange({ ...value, ...change });
  const removable = (name: string, without: Partial<Filters>): ReactElement => (
    <Button
      title={name}
      label={`Remove the filter ${name}`}
      icon="x"
      variant="outline"
      small
      style={styles.removable}
      onPress={() => set(without)}
    />
  );

  return (
    <Stack>
      <Row wrap gap="md">
        <Text variant="heading" role="heading">
          History
        </Text>
        {value.week && removable(rangeName(value.week), { week: undefined })}
        {value.partner && removable(value.partner.business_name, { partner: undefined })}
        {children}
      </Row>
      <Row wrap gap="md">
        <View style={styles.search}>
          <SearchField
            label="Search the history"
            placeholder="Reference, place or name"
            maxLength={LIMITS.nameLength}
            value={value.search}
            onChangeText={(search) => set({ search })}
          />
        </View>
        <View style={styles.outcomes}>
          <Chips<Status | undefined>
            label="Outcome"
            options={[
              { value: undefined, label: "All" },
              ...outcomes.map((status) => ({ value: status, label: STATUS_LOOK[status].label })),
            ]}
            value={value.status}
            onChange={(status) => set({ status })}
          />
        </View>
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  removable: { maxWidth: "100%" },
  search: { flexGrow: 1, flexShrink: 1, flexBasis: 360 },
  outcomes: { flexGrow: 1, flexShrink: 1, flexBasis: 400 },
});

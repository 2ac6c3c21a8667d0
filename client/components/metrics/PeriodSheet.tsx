import { useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import { periodQuery } from "@shared/contract/metrics";
import { monthOf, periodOf, periodProblems, type DateRange, type PeriodChoice } from "@shared/rules/periods";
import { check, type Problems } from "@shared/rules/problems";
import { Button, Divider, IconButton, Row, Sheet, Text, Touchable } from "@/components";
import { radius, sizes } from "@/constants/theme";
import { useProfile } from "@/contexts/SessionContext";
import { useTheme } from "@/contexts/ThemeContext";
import { monthName, shortMonth } from "@/domain/period";
import { DateField } from "./DateField";

/** A month's dates, ending today if it is not over. */
export function monthSoFar(date: string, today: string): DateRange {
  const { from, to } = monthOf(date);
  return { from, to: to < today ? to : today };
}

interface Props {
  value: PeriodChoice;
  today: string;
  onChoose: (range: DateRange) => void;
  onClose: () => void;
}

export function PeriodSheet({ value, today, onChoose, onClose }: Props): ReactElement {
  const [range, setRange] = useState(() => periodOf(value, today));
  const [problems, setProblems] = useState<Problems>({});

  const edit = (change: Partial<DateRange>): void => {
    setRange({ ...range, ...change });
    setProblems({});
  };

  const submit = (): void => {
    const checked = check(periodQuery, { ...range }, periodProblems);
    if (checked.problems) setProblems(checked.problems);
    else onChoose(range);
  };

  return (
    <Sheet
      title="Month or dates"
      onClose={onClose}
      footer={<Button title="Show these dates" grow onPress={submit} />}
    >
      <MonthGrid value={value} today={today} onChoose={onChoose} />
      <Divider />
      <DateField
        label="First day"
        value={range.from}
        onChange={(from) => edit({ from })}
        error={problems.from}
      />
      <DateField label="Last day" value={range.to} onChange={(to) => edit({ to })} error={problems.to} />
    </Sheet>
  );
}

function MonthGrid({ value, today, onChoose }: Omit<Props, "onClose">): ReactElement {
  const { colors } = useTheme();
  const yearOf = (date: string): number => Number(date.slice(0, 4));
  // Early in a year, the month to close is still December.
  const [year, setYear] = useState(yearOf(value.from ?? monthOf(today, -1).from));
  const firstYear = Math.min(yearOf(useProfile().created_at), yearOf(today) - 1);
  const months = Array.from({ length: 12 }, (_, index) =>
    monthSoFar(monthOf(`${year}-01-01`, index).from, today),
  );

  return (
    <>
      <Row between>
        <IconButton
          icon="chevron-left"
          label="Earlier year"
          disabled={year <= firstYear}
          onPress={() => setYear(year - 1)}
        />
        <Text variant="heading" aria-live="polite">
          {year}
        </Text>
        <IconButton
          icon="chevron-right"
          label="Later year"
          disabled={year >= yearOf(today)}
          onPress={() => setYear(year + 1)}
        />
      </Row>
      <Row wrap>
        {months.map((month) => {
          const chosen = month.from === value.from && month.to === value.to;
          return (
            <Touchable
              key={month.from}
              aria-label={monthName(month.from)}
              disabled={month.from > today}
              onPress={() => onChoose(month)}
              style={[styles.month, { backgroundColor: chosen ? colors.accent : colors.card }]}
            >
              <Text variant="small" color={chosen ? "onAccent" : "text"} bold={chosen}>
                {shortMonth(month.from)}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  month: {
    flexGrow: 1,
    flexBasis: "21%",
    minHeight: sizes.touch,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.full,
  },
});

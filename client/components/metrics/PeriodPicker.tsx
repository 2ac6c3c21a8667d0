import { useState, type ReactElement } from "react";
import { monthOf, PERIOD_DAYS, type DateRange, type PeriodChoice } from "@shared/rules/periods";
import { Chips } from "@/components";
import { shortMonth } from "@/domain/period";
import { useToday } from "@/hooks/useMetrics";
import { monthSoFar, PeriodSheet } from "./PeriodSheet";

const OTHER = "other";

interface Props {
  value: PeriodChoice;
  onChange: (period: PeriodChoice) => void;
}

export function PeriodPicker({ value, onChange }: Props): ReactElement {
  const today = useToday();
  const [choosing, setChoosing] = useState(false);
  const { days, from, to } = value;
  const isMonth = from && from === monthOf(from).from && to === monthSoFar(from, today).to;
  const otherLabel = isMonth ? `${shortMonth(from)} ${from.slice(0, 4)}` : from ? "Dates" : "Month";

  const choose = (range: DateRange): void => {
    setChoosing(false);
    onChange(range);
  };

  return (
    <>
      <Chips<number | typeof OTHER>
        label="Period"
        options={[
          ...PERIOD_DAYS.map((count) => ({ value: count, label: `${count} days` })),
          { value: OTHER, label: otherLabel },
        ]}
        value={days ?? OTHER}
        onChange={(chosen) => (chosen === OTHER ? setChoosing(true) : onChange({ days: chosen }))}
      />
      {choosing && (
        <PeriodSheet value={value} today={today} onChoose={choose} onClose={() => setChoosing(false)} />
      )}
    </>
  );
}

import type { ReactElement } from "react";
import { Labelled, type LabelledProps } from "@/components/Labelled";
import { DateTimeInput } from "@/components/DateTimeInput";
import { rangeName } from "@/domain/period";
import { useToday } from "@/hooks/useMetrics";

interface Props extends Pick<LabelledProps, "label" | "error"> {
  /** "2031-03-17", or "" for none. */
  value: string;
  onChange: (date: string) => void;
}

export function DateField({ label, error, value, onChange }: Props): ReactElement {
  const today = useToday();
  const wall = `${value || today}T12:00`;
  return (
    <Labelled label={label} error={error}>
      <DateTimeInput
        dateOnly
        label={label}
        wall={value && wall}
        start={wall}
        words={value ? rangeName({ from: value, to: value }) : "Choose a day"}
        invalid={Boolean(error)}
        onChange={(chosen) => onChange(chosen.slice(0, 10))}
      />
    </Labelled>
  );
}

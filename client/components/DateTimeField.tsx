import { useState, type ReactElement } from "react";
import { iso } from "@shared/rules/time";
import { fromWallTime, instantsShowing, wallTime } from "@shared/rules/wall-time";
import { useProfile } from "@/contexts/SessionContext";
import { capitalize } from "@/domain/format";
import { zoneNote } from "@/domain/zone-note";
import { useFormat } from "@/hooks/useFormat";
import { serverNow } from "@/lib/clock";
import { Chips } from "./Chips";
import { DateTimeInput, type DateTimeInputProps } from "./DateTimeInput";
import { Labelled, type LabelledProps } from "./Labelled";

interface Props extends LabelledProps, Pick<DateTimeInputProps, "ref" | "onBlur" | "onSubmitEditing"> {
  /** An ISO time, or "" for none. */
  value: string;
  onChange: (value: string) => void;
}

/** A date and a time of day in the profile's zone. */
export function DateTimeField({
  label,
  optional,
  hint,
  error,
  value,
  onChange,
  ...input
}: Props): ReactElement {
  const zone = useProfile().time_zone;
  const format = useFormat();
  const [skippedTo, setSkippedTo] = useState<string>();
  const wall = value && wallTime(Date.parse(value), zone);
  const [first, second] = wall ? instantsShowing(wall, zone).map(iso) : [];

  const change = (chosen: string): void => {
    if (chosen === wall) return;
    const instant = chosen && iso(fromWallTime(chosen, zone));
    setSkippedTo(chosen && instantsShowing(chosen, zone).length === 0 ? instant : undefined);
    onChange(instant);
  };

  return (
    <Labelled
      label={label}
      optional={optional}
      error={error}
      hint={
        skippedTo === value ? `The clocks go forward that night, so this is ${format.time(value)}.` : hint
      }
    >
      <DateTimeInput
        label={label}
        wall={wall}
        start={wall || wallTime(serverNow(), zone)}
        words={value && `${capitalize(format.day(value))}, ${format.time(value)}`}
        zoneNote={zoneNote(value ? Date.parse(value) : serverNow(), zone)}
        invalid={Boolean(error)}
        onChange={change}
        {...input}
      />
      {first && second ? (
        <Chips
          label={`${label}: the clocks show this time twice`}
          options={[
            { value: first, label: "Before clocks go back" },
            { value: second, label: "After clocks go back" },
          ]}
          value={value < second ? first : second}
          onChange={onChange}
        />
      ) : null}
    </Labelled>
  );
}

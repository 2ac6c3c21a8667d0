import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { useState, type ReactElement, type Ref } from "react";
import { Keyboard, Platform } from "react-native";
import { useTheme } from "@/contexts/ThemeContext";
import { Button } from "./Button";
import { DateTimeFace, type DateTimeFaceProps } from "./DateTimeFace";
import { useInputBox } from "./Labelled";
import { Sheet } from "./Sheet";
import { Touchable } from "./Touchable";

export interface DateTimeInputProps extends DateTimeFaceProps {
  label: string;
  /** A wall-clock time such as "2031-03-17T14:00", or "" for none. */
  wall: string;
  /** Where a picker opens. */
  start: string;
  invalid: boolean;
  /** Asks for the day alone. Its time of day means nothing. */
  dateOnly?: boolean;
  onChange: (wall: string) => void;
  /** These three are for a keyboard, and so act in a browser only. */
  ref?: Ref<{ focus: () => void }>;
  onBlur?: () => void;
  onSubmitEditing?: () => void;
}

// The pickers run in UTC and so deal in bare wall-clock times. The field alone knows about zones.
const toDate = (wall: string): Date => new Date(`${wall}:00Z`);
const toWall = (date: Date): string => date.toISOString().slice(0, 16);

function askOnAndroid(start: Date, dateOnly: boolean, onChosen: (date: Date) => void): void {
  const ask = (mode: "date" | "time", value: Date, then: (date: Date) => void): void =>
    DateTimePickerAndroid.open({
      mode,
      value,
      timeZoneName: "UTC",
      is24Hour: true,
      onValueChange: (_event, date) => then(date),
    });
  ask("date", start, dateOnly ? onChosen : (day) => ask("time", day, onChosen));
}

export function DateTimeInput({
  label,
  start,
  words,
  zoneNote,
  invalid,
  dateOnly = false,
  onChange,
}: DateTimeInputProps): ReactElement {
  const { dark } = useTheme();
  const [turning, setTurning] = useState<Date | null>(null);
  const box = useInputBox({ focused: turning !== null, invalid });

  const choose = (date: Date): void => {
    setTurning(null);
    onChange(toWall(date));
  };

  const open = (): void => {
    Keyboard.dismiss();
    if (Platform.OS === "android") askOnAndroid(toDate(start), dateOnly, choose);
    else setTurning(toDate(start));
  };

  return (
    <>
      <Touchable aria-label={label} aria-valuetext={`${words} ${zoneNote ?? ""}`} onPress={open} style={box}>
        <DateTimeFace words={words} zoneNote={zoneNote} />
      </Touchable>
      {turning && (
        <Sheet
          title={label}
          onClose={() => setTurning(null)}
          footer={<Button title="Done" grow onPress={() => choose(turning)} />}
        >
          <DateTimePicker
            mode={dateOnly ? "date" : "datetime"}
            display="spinner"
            timeZoneName="UTC"
            themeVariant={dark ? "dark" : "light"}
            value={turning}
            onValueChange={(_event, date) => setTurning(date)}
          />
        </Sheet>
      )}
    </>
  );
}

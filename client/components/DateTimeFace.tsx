import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Icon } from "./Icon";
import { Text } from "./Text";

export interface DateTimeFaceProps {
  /** "Today, 14:00", or "" for no time. */
  words: string;
  zoneNote?: string;
}

/** What a date and time input shows while it is not being changed. */
export function DateTimeFace({ words, zoneNote }: DateTimeFaceProps): ReactElement {
  return (
    <>
      <Text color={words ? "text" : "muted"} style={styles.words}>
        {words || "Choose a time"}
        {zoneNote ? <Text variant="small" color="muted">{`  ${zoneNote}`}</Text> : null}
      </Text>
      <Icon name="calendar" size={18} color="muted" />
    </>
  );
}

const styles = StyleSheet.create({
  words: { flex: 1 },
});

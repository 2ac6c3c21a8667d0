import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { spacing } from "@/constants/theme";
import { Icon } from "./Icon";
import { Row } from "./Layout";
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
      <Row grow wrap gap="none" style={styles.words}>
        <Text color={words ? "text" : "muted"}>{words || "Choose a time"}</Text>
        {zoneNote ? (
          <Text variant="small" color="muted">
            {zoneNote}
          </Text>
        ) : null}
      </Row>
      <Icon name="calendar" size={18} color="muted" />
    </>
  );
}

const styles = StyleSheet.create({
  words: { columnGap: spacing.sm },
});

import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Icon, Row, Stack, Text, type IconName } from "@/components";
import { radius, spacing, type ColorName } from "@/constants/theme";
import { useTheme } from "@/contexts/ThemeContext";
import type { Mark } from "@/domain/timeline";

const DOTS: Record<Mark, { color: ColorName; icon?: IconName }> = {
  done: { color: "accent", icon: "check" },
  note: { color: "muted", icon: "edit-2" },
  warning: { color: "warning", icon: "alert-triangle" },
  stopped: { color: "danger", icon: "x" },
  waiting: { color: "warning" },
  upcoming: { color: "outline" },
};

export interface Entry {
  mark: Mark;
  title: string;
  time?: string;
  /** Who did it and why. */
  caption?: string;
  /** Someone's own words. */
  words?: string | null;
  warning?: string;
}

export function TimelineRow({ entry, last }: { entry: Entry; last: boolean }): ReactElement {
  const { colors } = useTheme();
  const { color, icon } = DOTS[entry.mark];
  const upcoming = entry.mark === "upcoming";
  return (
    <Row
      role="listitem"
      aria-label={upcoming ? `${entry.title}: not yet` : undefined}
      gap="md"
      align="stretch"
    >
      <View style={styles.rail}>
        <View
          style={[
            styles.dot,
            entry.mark === "waiting" && styles.dashed,
            { borderColor: colors[color], backgroundColor: icon && colors[color] },
          ]}
        >
          {icon && <Icon name={icon} size={11} color="onAccent" />}
        </View>
        {!last && <View style={[styles.line, { backgroundColor: colors.border }]} />}
      </View>
      <Stack gap="none" grow style={!last && styles.spaced}>
        <Row between align="flex-start">
          <Text variant="small" bold={!upcoming} color={upcoming ? "muted" : "text"}>
            {entry.title}
          </Text>
          <Text variant="small" color="muted">
            {entry.time}
          </Text>
        </Row>
        {entry.words ? (
          <Text variant="small" selectable>
            {entry.words}
          </Text>
        ) : null}
        {entry.caption ? (
          <Text variant="caption" color="muted">
            {entry.caption}
          </Text>
        ) : null}
        {entry.warning ? (
          <Text variant="caption" tone="warning">
            {entry.warning}
          </Text>
        ) : null}
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  rail: { alignItems: "center" },
  dot: {
    width: 20,
    height: 20,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 2,
    borderRadius: radius.full,
  },
  dashed: { borderStyle: "dashed" },
  line: { flex: 1, width: 2 },
  spaced: { paddingBottom: spacing.md },
});

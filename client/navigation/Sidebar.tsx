import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Avatar, Icon, Row, Stack, Text, Touchable, type IconName } from "@/components";
import { SignOut } from "@/components/account/SignOut";
import { Badge } from "@/components/Badge";
import { Wordmark } from "@/components/Wordmark";
import { sizes, spacing } from "@/constants/theme";
import { useProfile } from "@/contexts/SessionContext";
import { useTheme } from "@/contexts/ThemeContext";
import { useAlerts } from "@/hooks/useAlerts";
import { JobsBadge } from "./JobUpkeep";
import type { TabEntry } from "./screen-map";

interface ItemProps {
  label: string;
  icon: IconName;
  selected: boolean;
  count?: number;
  children?: ReactNode;
  onPress: () => void;
}

function Item({ label, icon, selected, count = 0, onPress, children }: ItemProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      role="tab"
      aria-selected={selected}
      aria-label={count ? `${label}, ${count} unread` : label}
      onPress={onPress}
      style={[styles.item, selected && { backgroundColor: colors.tint, borderColor: colors.accent }]}
    >
      <Icon name={icon} color={selected ? "accent" : "muted"} />
      <Text color={selected ? "accent" : "muted"} bold={selected}>
        {label}
      </Text>
      <Badge count={count} />
      {children}
    </Touchable>
  );
}

interface Props {
  tabs: TabEntry[];
  current: string | undefined;
  onOpen: (name: TabEntry["name"] | "Alerts") => void;
}

export function Sidebar({ tabs, current, onOpen }: Props): ReactElement {
  const { colors, textScale } = useTheme();
  const { top, bottom } = useSafeAreaInsets();
  const { business_name } = useProfile();
  const unread = useAlerts().first?.unread;
  return (
    <View
      role="navigation"
      style={[
        styles.sidebar,
        {
          width: sizes.sidebar * Math.min(textScale, WIDEST),
          borderColor: colors.border,
          paddingTop: top,
          paddingBottom: bottom,
        },
      ]}
    >
      <View style={styles.block}>
        <Wordmark />
      </View>
      <Stack role="tablist" gap="xs" grow>
        {tabs.map(({ name, title, label = title, icon }) => (
          <Item key={name} label={label} icon={icon} selected={current === name} onPress={() => onOpen(name)}>
            {name === "Jobs" && <JobsBadge />}
          </Item>
        ))}
        <Item
          label="Alerts"
          icon="bell"
          count={unread}
          selected={current === "Alerts"}
          onPress={() => onOpen("Alerts")}
        />
      </Stack>
      <SignOut>
        {(signOut) => (
          <Touchable aria-label={`${business_name}: Sign out`} onPress={signOut} style={styles.block}>
            <Row>
              <Avatar name={business_name} />
              <Stack gap="none" grow>
                <Text variant="small" bold numberOfLines={1}>
                  {business_name}
                </Text>
                <Text variant="caption" color="muted">
                  Sign out
                </Text>
              </Stack>
            </Row>
          </Touchable>
        )}
      </SignOut>
    </View>
  );
}

/** It widens with large text, as far as the longest label needs. */
const WIDEST = 1.25;
const EDGE = 3;

const styles = StyleSheet.create({
  sidebar: { borderRightWidth: 1, gap: spacing.xs },
  block: { paddingHorizontal: spacing.xl, paddingVertical: spacing.xxl },
  item: {
    minHeight: sizes.input,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.xl - EDGE,
    borderLeftWidth: EDGE,
    borderColor: "transparent",
  },
});

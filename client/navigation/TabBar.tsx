import { BottomTabBarHeightCallbackContext, type BottomTabBarProps } from "@react-navigation/bottom-tabs";
import { use, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Icon, Text, Touchable } from "@/components";
import { barTextScale, sizes, spacing } from "@/constants/theme";
import { useTheme } from "@/contexts/ThemeContext";
import { useWide } from "@/hooks/useWide";
import { JobsBadge } from "./JobUpkeep";
import type { TabEntry } from "./screen-map";

export function TabBar({
  tabs,
  state,
  navigation,
  insets,
}: BottomTabBarProps & { tabs: TabEntry[] }): ReactElement {
  const { colors } = useTheme();
  const reportHeight = use(BottomTabBarHeightCallbackContext);
  const wide = useWide();
  return (
    <View onLayout={(event) => reportHeight?.(event.nativeEvent.layout.height)}>
      {!wide && (
        <View
          role="tablist"
          style={[styles.bar, { backgroundColor: colors.page, paddingBottom: insets.bottom }]}
        >
          {tabs.map(({ name, title, label = title, icon }, index) => {
            const selected = state.index === index;
            const color = selected ? "accent" : "muted";
            return (
              <Touchable
                key={name}
                role="tab"
                aria-selected={selected}
                aria-label={label}
                onPress={() => navigation.navigate(name)}
                style={styles.tab}
              >
                <View>
                  <Icon name={icon} size={24} color={color} />
                  {name === "Jobs" && <JobsBadge style={styles.badge} />}
                </View>
                <Text
                  variant="caption"
                  color={color}
                  bold={selected}
                  numberOfLines={1}
                  maxFontSizeMultiplier={barTextScale}
                >
                  {label}
                </Text>
              </Touchable>
            );
          })}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", paddingHorizontal: spacing.xs },
  badge: { position: "absolute", top: -spacing.xs, left: spacing.lg },
  // Each starts from its label's width, so that "Marketplace" fits beside four others at 320 px.
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: sizes.button,
    alignItems: "center",
    gap: 2,
    paddingVertical: spacing.sm,
  },
});

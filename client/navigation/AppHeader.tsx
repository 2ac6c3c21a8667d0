import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { IconButton, Row, Text } from "@/components";
import { OfflineBanner } from "@/components/OfflineBanner";
import { columnStyle } from "@/components/Screen";
import { Wordmark } from "@/components/Wordmark";
import { barTextScale, sizes, spacing, type Column } from "@/constants/theme";
import { useTheme } from "@/contexts/ThemeContext";
import { useWide } from "@/hooks/useWide";
import { Bell } from "./Bell";

interface Props {
  title?: string;
  /** A role's first tab has the wordmark and the bell, which on a wide screen are in the sidebar. */
  home?: boolean;
  onBack?: () => void;
  right?: ReactNode;
  column?: Column;
}

export function AppHeader({ title, home, onBack, right, column = "regular" }: Props): ReactElement {
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  const wide = useWide();
  const back = onBack && <IconButton icon="arrow-left" label="Back" onPress={onBack} />;
  const heading = (
    <Text
      variant={wide ? "title" : "heading"}
      role="heading"
      numberOfLines={1}
      maxFontSizeMultiplier={wide ? undefined : barTextScale}
    >
      {title}
    </Text>
  );

  if (wide) {
    return (
      <View style={{ backgroundColor: colors.page, paddingTop: top }}>
        <OfflineBanner />
        <Row between style={[columnStyle(column), styles.wide, home && styles.overHeading]}>
          {!home && (
            <Row grow style={styles.bar}>
              {back && <View style={styles.hanging}>{back}</View>}
              {heading}
            </Row>
          )}
          {right}
        </Row>
      </View>
    );
  }
  return (
    <View style={{ backgroundColor: colors.page, paddingTop: top }}>
      <Row style={[styles.bar, styles.narrow]}>
        <Row style={styles.side}>{back}</Row>
        {home ? <Wordmark /> : heading}
        <Row gap="none" style={[styles.side, styles.end]}>
          {right}
          {home && <Bell />}
        </Row>
      </Row>
      <OfflineBanner />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: sizes.header },
  narrow: { paddingHorizontal: spacing.xs + 2 },
  wide: { paddingTop: spacing.md },
  // Puts the heading that the screen draws where every other title stands.
  overHeading: { paddingTop: spacing.lg },
  hanging: { marginLeft: -spacing.md },
  side: { flexGrow: 1, flexBasis: 0, minWidth: sizes.touch },
  end: { justifyContent: "flex-end" },
});

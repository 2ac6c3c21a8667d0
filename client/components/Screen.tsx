import { useState, type ReactElement, type ReactNode, type Ref } from "react";
import { StyleSheet, View, type ViewStyle } from "react-native";
import type { KeyboardAwareScrollViewRef } from "react-native-keyboard-controller";
import { columns, spacing, type Column } from "@/constants/theme";
import { useTheme } from "@/contexts/ThemeContext";
import { useBottomInset } from "@/hooks/useBottomInset";
import { KeyboardAwareScrollView, KeyboardStickyView } from "@/platform/keyboard";
import { ButtonRow } from "./Button";

/** A centred column with the page's gutter. */
export function columnStyle(column: Column): ViewStyle {
  return { width: "100%", maxWidth: columns[column], alignSelf: "center", paddingHorizontal: spacing.lg };
}

interface Props {
  children: ReactNode;
  /** Pinned above the scrolling content, edge to edge. */
  top?: ReactNode;
  /** A pinned row of buttons, which rides on the keyboard. Give each `grow`. */
  footer?: ReactNode;
  column?: Column;
  /** Centres short content between top and bottom. */
  centered?: boolean;
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
}

export function Screen({
  children,
  top,
  footer,
  column = "regular",
  centered,
  scrollRef,
}: Props): ReactElement {
  const { colors } = useTheme();
  const { padding, offset } = useBottomInset();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <View style={[styles.screen, { backgroundColor: colors.page, paddingBottom: padding }]}>
      {top}
      <KeyboardAwareScrollView
        ref={scrollRef}
        // Lets the keyboard scroll a page that holds only text.
        tabIndex={0}
        bottomOffset={(footer ? footerHeight : 0) + spacing.xxxl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[columnStyle(column), styles.content, centered && styles.centered]}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer ? (
        <KeyboardStickyView
          offset={{ opened: offset }}
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          style={[styles.footer, { backgroundColor: colors.page, borderColor: colors.border }]}
        >
          <ButtonRow style={columnStyle(column)}>{footer}</ButtonRow>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.md, paddingTop: spacing.sm, paddingBottom: spacing.xxl },
  centered: { justifyContent: "center" },
  footer: { paddingVertical: spacing.md, borderTopWidth: 1 },
});

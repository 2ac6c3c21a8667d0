import { useId, useRef, useState, type ReactElement } from "react";
import { ScrollView, StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import Svg, { ClipPath, Defs, G, Rect } from "react-native-svg";
import type { WeekBar } from "@shared/contract/metrics";
import { Card, Row, Text, Touchable } from "@/components";
import { sizes, spacing, typography } from "@/constants/theme";
import { useTheme } from "@/contexts/ThemeContext";
import { plural } from "@/domain/format";
import { dayOfMonth, rangeName, shortMonth } from "@/domain/period";
import { useWide } from "@/hooks/useWide";

const TALLEST = 110;
/** An empty week, and the least that any part of a bar is drawn. */
const STUB = 4;
const WIDEST = 40;
const PART_WEEK_OPACITY = 0.5;
/** A pointer needs less room than a thumb, so a desktop shows 90 days without scrolling. */
const NARROWEST_SLOT = { touch: sizes.touch, wide: 30 };
/** What "28 Dec" needs on one line. */
const DATE_WIDTH = 46;

function spoken(week: WeekBar): string {
  const late = week.late > 0 ? `, ${week.late.toLocaleString()} late` : "";
  return `${rangeName(week)}${week.partial ? ", part week" : ""}: ${plural(week.jobs, "job")} delivered${late}`;
}

function Bar({ week, width, perJob }: { week: WeekBar; width: number; perJob: number }): ReactElement {
  const { colors } = useTheme();
  const outline = `bar${useId().replace(/\W/g, "")}`;
  const heightOf = (jobs: number): number => (jobs > 0 ? Math.max(STUB, jobs * perJob) : 0);
  const late = heightOf(week.late);
  const onTime = heightOf(week.jobs - week.late);
  const height = late + onTime || STUB;
  // The gap tells the two parts apart without their colours.
  const gap = late > 0 && onTime > 0 ? 1 : 0;
  return (
    <Svg width={width} height={height} aria-hidden>
      <Defs>
        <ClipPath id={outline}>
          <Rect width={width} height={height} rx={Math.min(spacing.sm, width / 4, height / 2)} />
        </ClipPath>
      </Defs>
      <G clipPath={`url(#${outline})`} opacity={week.partial ? PART_WEEK_OPACITY : 1}>
        {week.jobs === 0 && <Rect width={width} height={height} fill={colors.outline} opacity={0.4} />}
        <Rect width={width} height={late - gap} fill={colors.warning} />
        <Rect y={late + gap} width={width} height={onTime - gap} fill={colors.accent} />
      </G>
    </Svg>
  );
}

function Key({ label, color, opacity }: { label: string; color: string; opacity?: number }): ReactElement {
  return (
    <Row gap="xs">
      <View style={[styles.swatch, { backgroundColor: color, opacity }]} />
      <Text variant="caption" color="muted">
        {label}
      </Text>
    </Row>
  );
}

interface Props {
  weeks: WeekBar[];
  /** The Monday of the week that filters the history. */
  chosen?: string;
  onChoose: (week: WeekBar) => void;
  style?: StyleProp<ViewStyle>;
}

/** Where the weeks do not fit, it scrolls, starting at the newest. */
export function WeeklyChart({ weeks, chosen, onChoose, style }: Props): ReactElement {
  const { colors, textScale } = useTheme();
  const scroller = useRef<ScrollView>(null);
  const [width, setWidth] = useState(0);
  const slot = Math.max(NARROWEST_SLOT[useWide() ? "wide" : "touch"] * textScale, width / weeks.length);
  const perJob = TALLEST / Math.max(1, ...weeks.map(({ jobs }) => jobs));
  const separator = slot < DATE_WIDTH * textScale ? "\n" : " ";
  const showNewest = (): void => scroller.current?.scrollToEnd({ animated: false });

  return (
    <Card roomy label="Jobs per week" style={style}>
      <Text variant="label" role="heading">
        Jobs per week
      </Text>
      <ScrollView
        ref={scroller}
        horizontal
        onLayout={({ nativeEvent }) => {
          setWidth(Math.floor(nativeEvent.layout.width));
          showNewest();
        }}
        onContentSizeChange={showNewest}
      >
        {weeks.map((week) => (
          <Touchable
            key={week.start}
            aria-label={spoken(week)}
            onPress={() => onChoose(week)}
            style={[styles.slot, { width: slot }, week.start === chosen && { backgroundColor: colors.tint }]}
          >
            <View style={styles.plot}>
              <Text variant="caption" bold numberOfLines={1}>
                {week.jobs}
              </Text>
              <Bar week={week} width={Math.min(WIDEST, slot * 0.66)} perJob={perJob} />
            </View>
            <Text variant="caption" color={week.start === chosen ? "text" : "muted"} center>
              {`${dayOfMonth(week.from)}${separator}${shortMonth(week.from)}`}
            </Text>
          </Touchable>
        ))}
      </ScrollView>
      <Row gap="md" wrap aria-hidden>
        <Key label="On time" color={colors.accent} />
        <Key label="Late" color={colors.warning} />
        {weeks.some(({ partial }) => partial) && (
          <Key label="Part week" color={colors.accent} opacity={PART_WEEK_OPACITY} />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  slot: { alignItems: "center", gap: spacing.xs, paddingBottom: spacing.xs, borderRadius: spacing.md },
  plot: {
    flexGrow: 1,
    minHeight: TALLEST + typography.caption.lineHeight + STUB * 2,
    alignItems: "center",
    justifyContent: "flex-end",
    gap: 2,
  },
  swatch: { width: 10, height: 10, borderRadius: 3 },
});

import type { ReactElement } from "react";
import { StyleSheet, type StyleProp, type ViewStyle } from "react-native";
import type { Metrics } from "@shared/contract/metrics";
import { Card, Divider, Icon, Row, Stack, Text, Touchable } from "@/components";
import { sizes } from "@/constants/theme";
import { useProfile } from "@/contexts/SessionContext";
import { useTheme } from "@/contexts/ThemeContext";
import { changeWords, FIGURE_WORDS, NO_FIGURE, tilesOf, type Change, type Tile } from "@/domain/figures";
import { capitalize } from "@/domain/format";
import { rangeName } from "@/domain/period";

const ARROWS = { up: "arrow-up-right", down: "arrow-down-right", same: "minus" } as const;

/** A longer amount takes a whole row, so that it is never broken. */
const HALF_ROW_CHARACTERS = 9;

const isTotal = ({ figure }: Tile): boolean => figure === "total_spend" || figure === "earnings";

function spoken({ figure, value, parts, change }: Tile): string {
  const facts = [value === NO_FIGURE ? "none yet" : value, parts, change && changeWords(change)];
  return `${FIGURE_WORDS[figure].label}: ${facts.filter(Boolean).join(", ")}`;
}

function ChangeLine({
  change,
  comparedWith,
}: {
  change?: Change;
  comparedWith?: string;
}): ReactElement | null {
  if (!change) return null;
  const tone = change.better === undefined ? undefined : change.better ? "success" : "warning";
  return (
    <Row gap="xs">
      <Icon name={ARROWS[change.direction]} size={14} color="muted" tone={tone} />
      <Text variant="caption" color="muted" tone={tone}>
        {comparedWith ? `${capitalize(changeWords(change))} on ${comparedWith}` : change.size || "No change"}
      </Text>
    </Row>
  );
}

/** A figure with its parts and its change. */
export function TileValue({ tile, comparedWith }: { tile: Tile; comparedWith?: string }): ReactElement {
  return (
    <>
      <Row gap="none" align="baseline" wrap>
        <Text variant="figure" style={styles.value}>
          {tile.value}
        </Text>
        <Text variant="caption" color="muted">
          {tile.parts}
        </Text>
      </Row>
      <ChangeLine change={tile.change} comparedWith={comparedWith} />
    </>
  );
}

interface Props {
  metrics: Metrics;
  onOpen: (tile: Tile) => void;
  style?: StyleProp<ViewStyle>;
}

export function SummaryCard({ metrics, onOpen, style }: Props): ReactElement {
  const { largeText } = useTheme();
  const tiles = tilesOf(metrics, useProfile().currency);
  const button = (tile: Tile): object => ({ "aria-label": spoken(tile), onPress: () => onOpen(tile) });
  const keyOf = ({ figure, currency }: Tile): string => `${figure} ${currency}`;
  return (
    <Card roomy style={style}>
      <Stack gap="none">
        <Text variant="label" role="heading">
          {rangeName(metrics)}
        </Text>
        {tiles.some(({ change }) => change) && (
          <Text variant="caption" color="muted">
            Compared with {rangeName(metrics.previous)}
          </Text>
        )}
      </Stack>
      <Row gap="md" align="flex-start" wrap style={styles.grid}>
        {tiles
          .filter((tile) => !isTotal(tile))
          .map((tile) => (
            <Touchable
              key={keyOf(tile)}
              {...button(tile)}
              style={[styles.tile, (largeText || tile.value.length > HALF_ROW_CHARACTERS) && styles.wholeRow]}
            >
              <Text variant="small" color="muted">
                {FIGURE_WORDS[tile.figure].label}
              </Text>
              <TileValue tile={tile} />
            </Touchable>
          ))}
      </Row>
      <Divider />
      {tiles.filter(isTotal).map((tile) => (
        <Touchable key={keyOf(tile)} {...button(tile)} style={styles.total}>
          <Stack gap="none">
            <Text variant="strong">{FIGURE_WORDS[tile.figure].label}</Text>
            <Text variant="caption" color="muted">
              {tile.parts}
            </Text>
          </Stack>
          <Stack gap="none" align="flex-end" style={styles.sum}>
            <Text variant="figure" color="accent">
              {tile.value}
            </Text>
            <ChangeLine change={tile.change} />
          </Stack>
        </Touchable>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexGrow: 1, alignContent: "flex-start" },
  tile: { flexGrow: 1, flexBasis: "40%", minHeight: sizes.touch },
  wholeRow: { flexBasis: "100%" },
  value: { marginRight: 6 },
  total: { minHeight: sizes.touch, flexDirection: "row", flexWrap: "wrap", alignItems: "center" },
  sum: { flexGrow: 1, maxWidth: "100%" },
});

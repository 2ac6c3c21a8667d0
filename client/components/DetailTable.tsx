import { Fragment, type ReactElement, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useTheme } from "@/contexts/ThemeContext";
import { Card } from "./Card";
import { Divider, Row, Stack } from "./Layout";
import { Text } from "./Text";

interface Props {
  title?: string;
  /** A row with no value is left out. */
  rows: readonly { label: string; value: ReactNode }[];
}

export function DetailTable({ title, rows }: Props): ReactElement {
  const large = useTheme().largeText;
  const Line = large ? Stack : Row;
  return (
    <Card>
      {title ? (
        <Text variant="label" role="heading">
          {title}
        </Text>
      ) : null}
      {rows
        .filter(({ value }) => value || value === 0)
        .map(({ label, value }, index) => (
          <Fragment key={label}>
            {index > 0 && <Divider />}
            <Line gap={large ? "none" : "md"} align="stretch">
              <Text variant="small" color="muted" style={!large && styles.beside}>
                {label}
              </Text>
              <Stack grow={!large}>
                {typeof value === "object" ? (
                  value
                ) : (
                  <Text variant="small" selectable>
                    {value}
                  </Text>
                )}
              </Stack>
            </Line>
          </Fragment>
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  beside: { width: "34%", maxWidth: 160, flexShrink: 0 },
});

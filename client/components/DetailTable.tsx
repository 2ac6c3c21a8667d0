import { Fragment, type ReactElement, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Card } from "./Card";
import { Divider, Row, Stack } from "./Layout";
import { Text } from "./Text";

interface Props {
  title?: string;
  /** A row with no value is left out. */
  rows: readonly { label: string; value: ReactNode }[];
}

export function DetailTable({ title, rows }: Props): ReactElement {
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
            <Row gap="md" align="flex-start">
              <Text variant="small" color="muted" style={styles.label}>
                {label}
              </Text>
              <Stack grow>
                {typeof value === "object" ? (
                  value
                ) : (
                  <Text variant="small" selectable>
                    {value}
                  </Text>
                )}
              </Stack>
            </Row>
          </Fragment>
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  label: { width: "34%", maxWidth: 160, flexShrink: 0 },
});

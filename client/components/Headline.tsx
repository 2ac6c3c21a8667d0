import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";
import type { Tone } from "@/constants/theme";
import { IconDisc, type IconName } from "./Icon";
import { Stack } from "./Layout";
import { Text } from "./Text";

export interface HeadlineProps {
  icon?: IconName;
  tone?: Tone;
  title: string;
  hint?: ReactNode;
}

/** An icon disc, a bold line and a grey one, centred. */
export function Headline({
  icon,
  tone,
  title,
  hint,
  variant,
}: HeadlineProps & { variant: "heading" | "figure" | "step" }): ReactElement {
  return (
    <Stack gap="sm" align="center" style={styles.headline}>
      {icon && <IconDisc name={icon} tone={tone} />}
      <Stack gap="xs" style={styles.headline}>
        <Text variant={variant} center>
          {title}
        </Text>
        {hint ? (
          <Text variant="small" color="muted" center>
            {hint}
          </Text>
        ) : null}
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  headline: { alignSelf: "stretch" },
});

import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { radius, spacing, type Tone } from "@/constants/theme";
import { useTheme } from "@/contexts/ThemeContext";
import { Icon, type IconName } from "./Icon";
import { Row, Stack } from "./Layout";
import { Text } from "./Text";

export const TONE_ICONS: Record<Tone, IconName> = {
  success: "check-circle",
  info: "info",
  active: "truck",
  warning: "alert-triangle",
  danger: "alert-circle",
  neutral: "info",
  accent: "bell",
};

interface Props {
  tone?: Tone;
  icon?: IconName;
  /** A bold lead-in on the same line. */
  title?: string;
  children?: ReactNode;
  /** A small button under the text. */
  action?: ReactNode;
}

export function Notice({
  tone = "info",
  icon = TONE_ICONS[tone],
  title,
  children,
  action,
}: Props): ReactElement {
  const { tones } = useTheme();
  return (
    <Row
      role={tone === "danger" ? "alert" : "status"}
      gap="md"
      align="flex-start"
      style={[styles.notice, { backgroundColor: tones[tone].background }]}
    >
      <Icon name={icon} tone={tone} />
      <Stack gap="sm" align="flex-start" grow>
        <Text variant="small" tone={tone} style={styles.text}>
          {title ? (
            <Text variant="small" tone={tone} bold>
              {children ? `${title} ` : title}
            </Text>
          ) : null}
          {children}
        </Text>
        {action}
      </Stack>
    </Row>
  );
}

/** A failed call's message, inline. Draws nothing while there is no error. */
export function ErrorNotice({
  error,
}: {
  error: { message?: string } | null | undefined;
}): ReactElement | null {
  return error ? <Notice tone="danger">{error.message}</Notice> : null;
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md, borderRadius: radius.control },
  text: { alignSelf: "stretch" },
});

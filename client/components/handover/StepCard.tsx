import type { ReactElement, ReactNode } from "react";
import { Card, IconDisc, Stack, Text, type IconName } from "@/components";
import type { Tone } from "@/constants/theme";

interface Props {
  title: string;
  hint?: ReactNode;
  icon?: IconName;
  tone?: Tone;
  children?: ReactNode;
}

/** The one thing to do next on a job. */
export function StepCard({ title, hint, icon, tone, children }: Props): ReactElement {
  return (
    <Card roomy testID="next-step">
      <Stack gap="xs" align="center" aria-live="polite">
        {icon && <IconDisc name={icon} tone={tone} />}
        <Text variant="step" center>
          {title}
        </Text>
        {hint ? (
          <Text variant="small" color="muted" center>
            {hint}
          </Text>
        ) : null}
      </Stack>
      {children}
    </Card>
  );
}

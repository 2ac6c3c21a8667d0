import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { Card } from "@/components";
import { Headline, type HeadlineProps } from "@/components/Headline";

/** The one thing to do next on a job. */
export function StepCard({ children, ...headline }: HeadlineProps & { children?: ReactNode }): ReactElement {
  return (
    <Card roomy testID="next-step">
      <View aria-live="polite">
        <Headline variant="step" {...headline} />
      </View>
      {children}
    </Card>
  );
}

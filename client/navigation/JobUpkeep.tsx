import type { ReactElement } from "react";
import type { StyleProp, ViewStyle } from "react-native";
import { Badge } from "@/components/Badge";
import { useProfile } from "@/contexts/SessionContext";
import { openScreen, type Dispatcher } from "@/hooks/useAppNavigation";
import { useJobs } from "@/hooks/useJobs";
import { useOperatorQueues } from "@/hooks/useOperatorQueues";
import { useSavedJobs } from "@/hooks/useSavedJobs";
import { useToast } from "@/hooks/useToast";

interface Props {
  navigation: Dispatcher;
  /** The request on screen, which speaks for itself. */
  showing: string | undefined;
}

function OperatorUpkeep({ navigation, showing }: Props): null {
  const toast = useToast();
  useOperatorQueues(({ request_id: id, refusal }, reference = "") => {
    if (id === showing) return;
    toast.show(`Job ${reference} needs you`, {
      body: refusal?.message,
      tone: "danger",
      onPress: () => openScreen(navigation, "JobRun", { id }),
    });
  });
  return null;
}

/** The work that goes on behind every screen. A component of its own, so that it redraws nothing else. */
export function JobUpkeep(props: Props): ReactElement | null {
  const isOperator = useProfile().role === "operator";
  useSavedJobs(isOperator);
  return isOperator ? <OperatorUpkeep {...props} /> : null;
}

export function JobsBadge({ style }: { style?: StyleProp<ViewStyle> }): ReactElement {
  return <Badge count={useJobs().jobs.length} style={style} />;
}

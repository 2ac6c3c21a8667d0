import { plural } from "@/domain/format";
import { isPending } from "@/domain/move-queue";
import { useMoveQueue, usePingQueue } from "@/stores/queues";

/** What has yet to reach the server: "1 step and 14 positions", or "" when all has. */
export function useWaiting(): string {
  const steps = useMoveQueue(({ moves }) => moves.filter(isPending).length);
  const positions = usePingQueue(({ unsent }) => unsent.length);
  return [steps > 0 && plural(steps, "step"), positions > 0 && plural(positions, "position")]
    .filter(Boolean)
    .join(" and ");
}

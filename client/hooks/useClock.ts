import { useSyncExternalStore } from "react";
import { SECOND } from "@shared/rules/time";
import { followClock, serverNow } from "@/lib/clock";

const everySecond = (onTick: () => void): (() => void) => followClock(SECOND, onTick);

/** A value that follows the server's clock to the second, and redraws only when it changes. */
export function useClock<Value extends string | number | boolean | null>(
  read: (now: number) => Value,
): Value {
  return useSyncExternalStore(everySecond, () => read(serverNow()));
}

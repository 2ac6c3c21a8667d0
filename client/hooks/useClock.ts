import { useSyncExternalStore } from "react";
import { SECOND } from "@shared/rules/time";
import { serverNow } from "@/lib/clock";

function everySecond(onTick: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;
  const tick = (): void => {
    timer = setTimeout(tick, SECOND - (serverNow() % SECOND));
    onTick();
  };
  tick();
  return () => clearTimeout(timer);
}

/** A value that follows the server's clock to the second, and redraws only when it changes. */
export function useClock<Value extends string | number | boolean | null>(
  read: (now: number) => Value,
): Value {
  return useSyncExternalStore(everySecond, () => read(serverNow()));
}

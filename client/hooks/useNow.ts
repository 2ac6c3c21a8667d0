import { useEffect, useState } from "react";
import { serverNow } from "@/lib/clock";
import { usePreferences } from "@/stores/preferences";

/** The server's time, renewed on each whole `stepMs` and whenever the clock is corrected. */
export function useNow(stepMs: number): number {
  const [now, setNow] = useState(serverNow);
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    const schedule = (): void => {
      clearTimeout(timer);
      timer = setTimeout(tick, stepMs - (serverNow() % stepMs));
    };
    const tick = (): void => {
      setNow(serverNow());
      schedule();
    };
    schedule();
    const unsubscribe = usePreferences.subscribe(tick);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [stepMs]);
  return now;
}

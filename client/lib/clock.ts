import { SECOND } from "@shared/rules/time";
import { usePreferences } from "@/stores/preferences";

/** Now by the server's clock, which decides every time rule. */
export function serverNow(): number {
  return Date.now() + usePreferences.getState().clockOffset;
}

/** Corrects the clock from an answer that the server stamped at some moment after `sentAt`. */
export function correctClock(serverTime: number, sentAt: number): void {
  const receivedAt = Date.now();
  const offset = serverTime - (sentAt + receivedAt) / 2;
  // A change that the call's own delay explains is noise, and would make countdowns jump.
  const doubt = (receivedAt - sentAt) / 2 + SECOND / 4;
  if (Math.abs(offset - usePreferences.getState().clockOffset) > doubt) {
    usePreferences.setState({ clockOffset: Math.round(offset) });
  }
}

/** Calls `onTick` on each whole `step` of the server's clock, and when it is corrected. Returns what stops it. */
export function followClock(step: number, onTick: () => void): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const schedule = (): void => {
    clearTimeout(timer);
    timer = setTimeout(tick, step - (serverNow() % step));
  };
  const tick = (): void => {
    schedule();
    onTick();
  };
  schedule();
  const unsubscribe = usePreferences.subscribe(tick);
  return () => {
    clearTimeout(timer);
    unsubscribe();
  };
}

import { useEffect, useState } from "react";
import { followClock, serverNow } from "@/lib/clock";

/** The server's time, renewed on each whole `stepMs` and whenever the clock is corrected. */
export function useNow(stepMs: number): number {
  const [now, setNow] = useState(serverNow);
  useEffect(() => followClock(stepMs, () => setNow(serverNow())), [stepMs]);
  return now;
}

import { useEffect, useEffectEvent } from "react";
import type { Ping } from "@shared/contract/jobs";
import { watchRequest } from "@/lib/socket";

/** Keeps every query under `keys.request(id)` current while the screen is open. */
export function useLiveRequest(id: string, onPing?: (ping: Ping) => void): void {
  const hear = useEffectEvent((ping: Ping) => onPing?.(ping));
  useEffect(() => watchRequest(id, (ping) => hear(ping)), [id]);
}

import { useEffect, useState } from "react";

const PAUSE_MS = 1000;

/**
 * True for a moment after terms of a new `version` appear, so that a tap meant for something else cannot
 * agree to them. `known` is the version that needs no such pause at first.
 */
export function useReadingPause(version: number, known?: number): boolean {
  const [read, setRead] = useState(known);
  useEffect(() => {
    const timer = setTimeout(() => setRead(version), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [version]);
  return read !== version;
}

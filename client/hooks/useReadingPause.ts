import { useEffect, useState } from "react";

const PAUSE_MS = 1500;

/** True for a moment after `version` changes, so that a tap meant for the old terms cannot agree to the new. */
export function useReadingPause(version: number): boolean {
  const [read, setRead] = useState(version);
  useEffect(() => {
    const timer = setTimeout(() => setRead(version), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [version]);
  return read !== version;
}

/** A phone's app is never reloaded by a slip of the finger, and cannot ask before it is closed. */
export function askBeforeUnload(): (() => void) | undefined {
  return undefined;
}

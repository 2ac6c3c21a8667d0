import { setTimeout as pause } from "node:timers/promises";

/** Far longer than anything here takes, so that only a hang reaches it. */
export const PATIENCE_MS = 90_000;

/** Vitest's own `waitFor` cannot be loaded by the long runs. */
export async function until(what: string, holds: () => boolean | Promise<boolean>) {
  const deadline = Date.now() + PATIENCE_MS;
  while (!(await holds())) {
    if (Date.now() > deadline) throw new Error(`Gave up waiting until ${what}.`);
    await pause(10);
  }
}

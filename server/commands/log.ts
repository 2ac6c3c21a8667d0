import pino, { type Logger } from "pino";
import type { Settings } from "../settings";

/** Lines gather this long, which saves a busy server a system call for each. */
const GATHER_MS = 20;

export function createLogger(level: Settings["LOG_LEVEL"]): Logger {
  // A line that a full disk refuses is dropped. Pino's own stream would end the process, or hang its exit.
  process.stdout.on("error", () => {});
  let lines = "";
  function flush(): void {
    process.stdout.write(lines);
    lines = "";
  }
  function write(line: string): void {
    if (!lines) setTimeout(flush, GATHER_MS);
    lines += line;
  }
  return pino({ level }, { write });
}

import { once } from "node:events";
import { clearTimeout, setTimeout } from "node:timers";
import type { Worker } from "node:worker_threads";
import { SECOND } from "@shared/rules/time";
import { startWorker } from "../../worker";
import { UnreadableFile, type Sheet, type Upload } from "./sheet";
import type { Answer } from "./spreadsheet-worker";

const HEAP_MB = 192;
const DEADLINE = 20 * SECOND;
/** Each fix sends the file again, so the thread waits a while before it gives its memory back. */
const KEPT_FOR = 30 * SECOND;

let thread: Worker | undefined;
let idle: NodeJS.Timeout | undefined;

function stopThread(): void {
  void thread?.terminate();
  thread = undefined;
}

async function ask(upload: Upload): Promise<Answer> {
  clearTimeout(idle);
  thread ??= startWorker("integrations/spreadsheet/spreadsheet-worker", {
    resourceLimits: { maxOldGenerationSizeMb: HEAP_MB },
  });
  thread.ref();
  thread.postMessage(upload);
  try {
    const [answer] = await once(thread, "message", { signal: AbortSignal.timeout(DEADLINE) });
    thread.unref();
    idle = setTimeout(stopThread, KEPT_FOR).unref();
    return answer;
  } catch (error) {
    stopThread();
    const { code } = error as NodeJS.ErrnoException;
    if (code !== "ERR_WORKER_OUT_OF_MEMORY" && code !== "ABORT_ERR") throw error;
    return {
      kind: "too_large",
      message: "The file holds too much to read. Copy just the rows to send into a new one.",
    };
  }
}

let queue: Promise<unknown> = Promise.resolve();

/**
 * The sheets of a CSV, TSV or .xlsx file. Throws UnreadableFile. It is read in a thread, so that nobody
 * else waits for it, and one file at a time, so that many at once cannot exhaust the memory.
 */
export async function readSpreadsheet(upload: Upload): Promise<Sheet[]> {
  const asked = queue.then(() => ask(upload));
  queue = asked.catch(() => undefined);
  const answer = await asked;
  if ("sheets" in answer) return answer.sheets;
  throw new UnreadableFile(answer.kind, answer.message);
}

import { once } from "node:events";
import { SECOND } from "@shared/rules/time";
import { startWorker } from "../../worker";
import { UnreadableFile, type Sheet } from "./sheet";
import type { Answer } from "./spreadsheet-worker";

const HEAP_MB = 192;
const DEADLINE = 20 * SECOND;

async function readInThread(bytes: Uint8Array): Promise<Sheet[]> {
  const worker = startWorker("integrations/spreadsheet/spreadsheet-worker", {
    workerData: bytes,
    resourceLimits: { maxOldGenerationSizeMb: HEAP_MB },
  });
  try {
    const [answer] = (await once(worker, "message", { signal: AbortSignal.timeout(DEADLINE) })) as [Answer];
    if ("sheets" in answer) return answer.sheets;
    throw new UnreadableFile(answer.kind, answer.message);
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    if (code !== "ERR_WORKER_OUT_OF_MEMORY" && code !== "ABORT_ERR") throw error;
    throw new UnreadableFile(
      "too_large",
      "The file holds too much to read. Copy just the rows to send into a new one.",
    );
  } finally {
    void worker.terminate();
  }
}

let queue: Promise<unknown> = Promise.resolve();

/**
 * The sheets of a CSV, TSV or .xlsx file. Throws UnreadableFile. It is read in a thread, so that nobody
 * else waits for it, and one file at a time, so that many at once cannot exhaust the memory.
 */
export function readSpreadsheet(bytes: Uint8Array): Promise<Sheet[]> {
  const reading = queue.then(() => readInThread(bytes));
  queue = reading.catch(() => undefined);
  return reading;
}

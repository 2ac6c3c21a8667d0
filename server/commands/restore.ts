import type { Progress } from "../progress";
import { checkBackupFile, countRows } from "../storage/backup/file";
import { load } from "../storage/backup/load";
import { connect } from "../storage/database";
import { openEngine, type DatabaseSource } from "../storage/open";
import type { Outcome } from "./tasks";
import { counted } from "./terminal";

export async function restore(source: DatabaseSource, file: string, progress: Progress): Promise<Outcome> {
  const header = await checkBackupFile(file, progress);
  const engine = await openEngine(source);
  try {
    await load(connect(engine), file, header, progress);
  } finally {
    await engine.close();
  }
  return {
    ok: true,
    lines: [`Restored ${counted(countRows(header), "row")} from the backup of ${header.created_at}.`],
  };
}

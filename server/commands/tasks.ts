import { randomBytes } from "node:crypto";
import { HostError } from "../host-error";
import { loadGeocoder } from "../integrations/geocoder";
import type { Progress } from "../progress";
import { startFanOut } from "../realtime/fan-out";
import { setPassword } from "../services/accounts";
import type { Context } from "../services/context";
import { findAccount } from "../storage/accounts";
import { dump } from "../storage/backup/dump";
import { checkLogs } from "../storage/log-check";
import { openExisting, type DatabaseSource } from "../storage/open";
import { askServer } from "./control";
import { counted } from "./terminal";

/** The commands that work beside a running server. */
export type Task =
  { name: "backup"; file: string } | { name: "verify" } | { name: "reset-password"; email: string };

export interface Outcome {
  ok: boolean;
  lines: string[];
}

async function resetPassword(context: Context, typed: string): Promise<Outcome> {
  const email = typed.trim().toLowerCase();
  const account = await findAccount(context.database.db, "email", email);
  if (!account) throw new HostError(`No account has the e-mail ${email}.`);
  const password = randomBytes(12).toString("base64url");
  await setPassword(context, account.id, password);
  return { ok: true, lines: [`Every session of ${email} has ended. Its new password is:`, password] };
}

async function verify({ database }: Context, progress: Progress): Promise<Outcome> {
  const { requests, entries, faults } = await checkLogs(database.db, progress);
  const checked = `Checked ${counted(entries, "entry", "entries")} of ${counted(requests, "request")}`;
  const verdict = faults.length === 0 ? "every log is sound" : `${counted(faults.length, "log")} failed`;
  return { ok: faults.length === 0, lines: [...faults, `${checked}: ${verdict}.`] };
}

export async function runTask(context: Context, task: Task, progress: Progress): Promise<Outcome> {
  if (task.name === "verify") return verify(context, progress);
  if (task.name === "reset-password") return resetPassword(context, task.email);
  const rows = await dump(context.database, task.file, context.clock(), progress);
  return { ok: true, lines: [`Backed up ${counted(rows, "row")} to ${task.file}.`] };
}

/** Asks the server that holds the embedded database, or else opens the database itself. */
export async function runAnywhere(source: DatabaseSource, task: Task, progress: Progress): Promise<Outcome> {
  const answer = "directory" in source ? await askServer(source.directory, task, progress) : undefined;
  if (answer) return answer;

  const database = await openExisting(source, { allowOlder: task.name === "backup" });
  // This process has no sockets, but the servers that share its PostgreSQL do.
  const fanOut = await startFanOut(database.engine, { deliver() {}, resync() {} });
  try {
    const geocoder = await loadGeocoder();
    return await runTask(
      { database, geocoder, clock: Date.now, publicUrl: () => "", publish: fanOut.publish },
      task,
      progress,
    );
  } finally {
    await fanOut.close();
    await database.engine.close();
  }
}

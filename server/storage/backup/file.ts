import { randomUUID } from "node:crypto";
import { createReadStream, createWriteStream } from "node:fs";
import { rename, rm } from "node:fs/promises";
import { createInterface } from "node:readline";
import { pipeline } from "node:stream/promises";
import { constants, createGunzip, createGzip } from "node:zlib";
import { z } from "zod";
import { HostError, reasonOf } from "../../host-error";
import type { Progress } from "../../progress";
import { latestVersion } from "../migrate";

export const FORMAT = { format: "courier-backup", version: 1 } as const;

const Header = z.object({
  format: z.literal(FORMAT.format),
  version: z.int(),
  schema: z.int().positive(),
  created_at: z.string(),
  tables: z.array(z.object({ name: z.string(), columns: z.array(z.string()), rows: z.int() })),
});
export type Header = z.output<typeof Header>;

/** Each value is in PostgreSQL's text form, which both engines and every version read alike. */
export interface Batch {
  table: string;
  rows: (string | null)[][];
}

/** A backup is gzipped JSON lines: the header, then batches of rows. It takes its name only once it is whole. */
export async function writeBackupFile(
  path: string,
  header: Header,
  batches: AsyncIterable<Batch>,
): Promise<void> {
  async function* lines(): AsyncGenerator<string> {
    yield `${JSON.stringify(header)}\n`;
    for await (const batch of batches) yield `${JSON.stringify(batch)}\n`;
  }
  const unfinished = `${path}.${randomUUID()}.part`;
  try {
    const file = createWriteStream(unfinished, { flags: "wx", mode: 0o600, flush: true });
    await pipeline(lines, createGzip({ level: constants.Z_BEST_SPEED }), file);
    await rename(unfinished, path);
  } catch (error) {
    await rm(unfinished, { force: true });
    throw new HostError(`Cannot write ${path}: ${reasonOf(error).replace(/, \w+ '.*/, "")}.`);
  }
}

async function* readLines(path: string): AsyncGenerator<unknown> {
  const input = createGunzip();
  // A failure of either stream reaches the reader through `input`.
  pipeline(createReadStream(path), input).catch(() => {});
  try {
    for await (const line of createInterface({ input })) yield JSON.parse(line);
  } finally {
    input.destroy();
  }
}

export async function* readBatches(path: string): AsyncGenerator<Batch> {
  let first = true;
  for await (const line of readLines(path)) {
    if (!first) yield line as Batch;
    first = false;
  }
}

export const countRows = ({ tables }: Header): number => tables.reduce((sum, { rows }) => sum + rows, 0);

/** Reads the whole file, so that gzip's checksum and the header's counts are both checked. */
export async function checkBackupFile(path: string, progress: Progress): Promise<Header> {
  let header: Header | undefined;
  let rows = 0;
  try {
    for await (const line of readLines(path)) {
      if (!header) header = readHeader(path, line);
      else progress("Checking the file", (rows += (line as Batch).rows.length), countRows(header));
    }
  } catch (error) {
    if (error instanceof HostError) throw error;
    if (error instanceof Error && "syscall" in error)
      throw new HostError(`Cannot read ${path}: ${error.message}.`);
    rows = NaN;
  }
  if (header && rows === countRows(header)) return header;
  throw new HostError(`${path} is damaged, or is not a backup. Nothing was changed.`);
}

function readHeader(path: string, line: unknown): Header {
  if (Header.pick({ format: true, version: true }).parse(line).version <= FORMAT.version) {
    const header = Header.parse(line);
    if (header.schema <= latestVersion()) return header;
  }
  throw new HostError(`${path} is from a newer release. Upgrade courier to restore it.`);
}

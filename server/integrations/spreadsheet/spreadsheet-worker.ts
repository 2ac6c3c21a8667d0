import { parentPort } from "node:worker_threads";
import { LIMITS } from "@shared/rules/limits";
import { readDelimited } from "./delimited";
import { UnreadableFile, type Sheet, type Upload } from "./sheet";
import { readWorkbook, unpacksTooFar } from "./workbook";

export type Answer = { sheets: Sheet[] } | { kind: UnreadableFile["kind"]; message: string };

/** A workbook stores a repeated text once, but each copy is sent to the server's own thread. */
const MOST_CHARACTERS = 2 * LIMITS.importBytes;

const ZIP = "504b";
/** Files that people pick by mistake, by their first bytes. */
const OTHER_FILES = {
  d0cf11e0:
    "This is an old .xls file, or a workbook with a password. Save it as .xlsx with no password, or as CSV.",
  "255044462d": "This is a PDF. Choose the spreadsheet that it was made from.",
  ffd8ff: "This is a picture. Choose a CSV, TSV or .xlsx file.",
  "89504e47": "This is a picture. Choose a CSV, TSV or .xlsx file.",
};

async function read(upload: Upload): Promise<Sheet[]> {
  const { bytes } = upload;
  const opening = Buffer.from(bytes.subarray(0, 8)).toString("hex");
  const other = Object.entries(OTHER_FILES).find(([signature]) => opening.startsWith(signature));
  if (other) throw new UnreadableFile("invalid", other[1]);
  if (!opening.startsWith(`${ZIP}0`)) return [readDelimited(upload)];

  const sheets = await readWorkbook(bytes);
  let characters = 0;
  for (const { cells } of sheets.flatMap(({ rows }) => rows)) characters += cells.join().length;
  if (characters > MOST_CHARACTERS) throw unpacksTooFar();
  return sheets;
}

const answer = (message: Answer): void => parentPort?.postMessage(message);

parentPort?.on("message", (upload: Upload) => {
  read(upload).then(
    (sheets) => answer({ sheets }),
    (error: unknown) => {
      if (!(error instanceof UnreadableFile)) throw error;
      answer({ kind: error.kind, message: error.message });
    },
  );
});

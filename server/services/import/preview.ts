import type { ImportOptions, ImportPreview } from "@shared/contract/imports";
import { codePageIn } from "@shared/rules/code-pages";
import { iso } from "@shared/rules/time";
import { readSpreadsheet } from "../../integrations/spreadsheet";
import { UnreadableFile } from "../../integrations/spreadsheet/sheet";
import { invalid, Refusal } from "../../refusal";
import { findStanding } from "../../storage/repeats";
import type { Context, Viewer } from "../context";
import { markRepeats } from "./repeats";
import { previewSheets } from "./sheet-preview";

function refuse(error: unknown): never {
  if (!(error instanceof UnreadableFile)) throw error;
  throw error.kind === "invalid" ? invalid({ file: error.message }) : new Refusal(error.kind, error.message);
}

/** What posting a file would do. Nothing is stored. */
export async function previewImport(
  { database, geocoder, clock }: Context,
  vendor: Viewer,
  file: Uint8Array,
  options: ImportOptions = {},
): Promise<ImportPreview> {
  const preview = await readSpreadsheet({
    bytes: file,
    codePage: options.code_page ?? codePageIn(vendor.country),
  })
    .then((sheets) => previewSheets(sheets, options, { geocoder, vendor, now: clock() }))
    .catch(refuse);
  const phones = new Set(preview.rows.flatMap(({ request }) => request?.recipient_phone ?? []));
  const posted = await findStanding(database.db, vendor.id, [...phones], iso(clock()));
  markRepeats(preview.rows, posted, vendor.time_zone);
  return preview;
}

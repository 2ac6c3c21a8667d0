import type { ImportOptions } from "@shared/contract/imports";
import { codePageIn } from "@shared/rules/code-pages";
import { loadGeocoder } from "../../server/integrations/geocoder";
import { readDelimited } from "../../server/integrations/spreadsheet/delimited";
import { readWorkbook } from "../../server/integrations/spreadsheet/workbook";
import type { Vendor } from "../../server/services/import/row-reader";
import { previewSheets } from "../../server/services/import/sheet-preview";
import { csvOf, LINE } from "./spreadsheets";

const geocoder = await loadGeocoder();
const now = Date.parse("2031-03-01T12:00Z");
export const IN_LEEDS = {
  base_lat: 53.8,
  base_lng: -1.55,
  country: "GB",
  currency: "GBP",
  time_zone: "Europe/London",
};

export const REQUEST = {
  ...LINE,
  pickup_precision: "exact",
  dropoff_precision: "exact",
  pickup_from: "2031-07-18T08:00:00.000Z",
  deliver_by: "2031-07-18T13:30:00.000Z",
};
export const CSV = csvOf([LINE, LINE]);

export async function preview(
  file: string | Uint8Array,
  options: ImportOptions = {},
  vendor: Vendor = IN_LEEDS,
) {
  const bytes = Buffer.from(file);
  const sheets = bytes.toString("latin1").startsWith("PK")
    ? await readWorkbook(bytes)
    : [readDelimited({ bytes, codePage: options.code_page ?? codePageIn(vendor.country) })];
  return previewSheets(sheets, options, { geocoder, vendor, now });
}
export const requestsIn = async (...call: Parameters<typeof preview>) =>
  (await preview(...call)).rows.map(({ request, errors }) => request ?? errors);

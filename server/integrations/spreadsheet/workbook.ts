import { strFromU8, strToU8, unzipSync, zipSync } from "fflate";
import readWorkbookFile from "read-excel-file/universal";
import { IMPORT_COLUMNS } from "@shared/rules/import";
import { LIMITS } from "@shared/rules/limits";
import { DAY, MINUTE } from "@shared/rules/time";
import { MOST_ROWS, sheetRow, UnreadableFile, type Cell, type Sheet, type SheetRow } from "./sheet";

/** A full import unpacks to about 2 MB. */
const MOST_UNPACKED = 5 * LIMITS.importBytes;
/** A row or cell outside Excel's grid, for which the reader would make room. */
const OFF_THE_GRID = /\sr\s*=\s*["'](?![A-Z]{0,3}(\d{1,6}|10\d{5})["'])/;
/** A cell with a time but no date is a fraction of the day on which the spreadsheet's calendar starts. */
const FIRST_REAL_DATE = Date.UTC(1905, 0);

export function unpacksTooFar(): UnreadableFile {
  return new UnreadableFile(
    "too_large",
    "The workbook holds far more than one import can. Copy just the rows to send into a new workbook.",
  );
}

/** The workbook's XML, once it is known to be of a sensible size. */
function unpack(bytes: Uint8Array): Uint8Array<ArrayBuffer> {
  let unpacked = 0;
  const parts = unzipSync(bytes, {
    filter: ({ name, originalSize }) => {
      if (!/\.xml(\.rels)?$/.test(name)) return false;
      unpacked += originalSize;
      if (unpacked > MOST_UNPACKED) throw unpacksTooFar();
      return true;
    },
  });
  for (const [name, part] of Object.entries(parts)) {
    const xml = strFromU8(part);
    if (xml.includes("sheetData") && OFF_THE_GRID.test(xml)) throw unpacksTooFar();
    // The reader would take #N/A for an empty cell, and miss LibreOffice's spelling of the 1904 calendar.
    parts[name] = strToU8(
      xml.replace(/ t="e"(?=[ >])/g, ' t="str"').replace('date1904="true"', 'date1904="1"'),
    );
  }
  return zipSync(parts, { level: 0 });
}

/** Date cells are fractions of a day, so 14:00 may be held as 13:59:59.999. */
const toMinute = (date: Date): number => Math.round(date.getTime() / MINUTE) * MINUTE;

function dateText(date: Date, columnHasTimes: boolean): string {
  const [day = "", time = ""] = new Date(toMinute(date)).toISOString().split("T");
  if (date.getTime() < FIRST_REAL_DATE) return time.slice(0, 5);
  return columnHasTimes ? `${day} ${time.slice(0, 5)}` : day;
}

function toSheet(name: string, data: unknown[][]): Sheet {
  const isDate = (value: unknown): value is Date => value instanceof Date && !Number.isNaN(value.getTime());
  // Midnight and "no time given" are one value. The rest of the column says which is meant.
  const hasTimes = (data[0] ?? [])
    .slice(0, IMPORT_COLUMNS)
    .map((_, column) => data.some(({ [column]: value }) => isDate(value) && toMinute(value) % DAY !== 0));
  const toCell = (value: unknown, column: number): Cell => {
    if (isDate(value)) return dateText(value, hasTimes[column] ?? false);
    // A spreadsheet shows 15 digits, which hides the noise in a sum like 0.1 + 0.2.
    return typeof value === "number" ? Number(value.toPrecision(15)) : String(value ?? "");
  };

  const rows: SheetRow[] = [];
  for (const [at, values] of data.entries()) {
    const row = sheetRow(at + 1, values.slice(0, IMPORT_COLUMNS).map(toCell));
    if (row && rows.push(row) > MOST_ROWS) return { name, rows, isCut: true };
  }
  return { name, rows, isCut: false };
}

export async function readWorkbook(bytes: Uint8Array): Promise<Sheet[]> {
  try {
    const sheets = await readWorkbookFile(new Blob([unpack(bytes)]));
    return sheets.map(({ sheet, data }) => toSheet(sheet, data));
  } catch (error) {
    if (error instanceof UnreadableFile) throw error;
    throw new UnreadableFile(
      "invalid",
      "The file is damaged, or is not an .xlsx workbook. Open it and save it as .xlsx or CSV.",
    );
  }
}

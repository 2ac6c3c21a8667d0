import { setImmediate as nextTurn } from "node:timers/promises";
import type { ImportOptions, ImportPreview, ImportRow } from "@shared/contract/imports";
import { CODE_PAGES, type CodePage } from "@shared/rules/code-pages";
import type { DateOrder, ImportField } from "@shared/rules/import";
import { LIMITS } from "@shared/rules/limits";
import type { DecimalMark } from "@shared/rules/numbers";
import { wallDate } from "@shared/rules/wall-time";
import type { Geocoder } from "../../integrations/geocoder";
import { UnreadableFile, type Cell, type Sheet } from "../../integrations/spreadsheet/sheet";
import { findDecimalMark, quoted } from "./cells";
import { findDateOrder } from "./dates";
import { RowReader, type Vendor } from "./row-reader";
import { likeness, readTable, type Table } from "./table";
import { TIME_FIELDS } from "./time-reader";

/** How long rows are read for before other users' calls get a turn, in milliseconds. */
const SLICE = 5;
const LETTER_SAMPLES = 3;

const TOO_MANY_ROWS = `The file has more than ${LIMITS.batchRows.toLocaleString("en")} rows. Split it and import each part.`;

/** How a country writes dates and numbers, for a file that does not show it. */
function habitsOf(country: string): { dateOrder: DateOrder; decimalMark: DecimalMark } {
  const locale = `${new Intl.Locale(`und-${country}`).maximize().language}-${country}`;
  const parts = new Intl.DateTimeFormat(locale).formatToParts().map(({ type }) => type);
  return {
    dateOrder: parts.indexOf("month") < parts.indexOf("day") ? "month_first" : "day_first",
    decimalMark: (1.5).toLocaleString(locale).includes(",") ? "," : ".",
  };
}

function chooseSheet(sheets: Sheet[], name: string | undefined): Sheet {
  const [likeliest] = sheets.toSorted((a, b) => likeness(b) - likeness(a));
  const sheet = sheets.find((sheet) => sheet.name === name) ?? likeliest;
  if (!sheet) throw new UnreadableFile("invalid", "The file is empty.");
  return sheet;
}

function cellsOf({ rows }: Table, fields: readonly ImportField[]): Cell[] {
  return rows.flatMap(({ values }) => fields.flatMap((field) => values[field] ?? []));
}

/** A code page is not named in the file, so only the Vendor can tell whether its letters came out right. */
function doubtfulLetters({ rows }: Table, codePage: CodePage): string | undefined {
  const samples = rows.flatMap(({ line, values }) => {
    const texts = [values.recipient_name, values.dropoff_address, values.pickup_address, values.description];
    const text = texts.find((cell = "") => /\P{ASCII}/u.test(String(cell)));
    return text ? `${quoted(text)} on line ${line}` : [];
  });
  if (samples.length === 0) return undefined;
  return `The file is not saved as UTF-8, so its alphabet was taken to be ${CODE_PAGES[codePage].label}: ${samples.slice(0, LETTER_SAMPLES).join(", ")}. If any is wrong, choose another alphabet, or save the file as “CSV UTF-8”.`;
}

/** What a file's sheets come to as requests. Throws UnreadableFile if they hold no rows, or too many. */
export async function previewSheets(
  allSheets: Sheet[],
  options: ImportOptions,
  { geocoder, vendor, now }: { geocoder: Geocoder; vendor: Vendor; now: number },
): Promise<ImportPreview> {
  const sheets = allSheets.filter(({ rows, isCut }) => rows.length > 0 || isCut);
  const sheet = chooseSheet(sheets, options.sheet);
  if (sheet.isCut) throw new UnreadableFile("too_large", TOO_MANY_ROWS);
  const table = readTable(sheet, options.columns);
  if (table.rows.length > LIMITS.batchRows) throw new UnreadableFile("too_large", TOO_MANY_ROWS);
  if (table.rows.length === 0 && sheets.length === 1) {
    throw new UnreadableFile("invalid", "The file has headings but no rows under them.");
  }

  await nextTurn();
  const habits = habitsOf(vendor.country);
  const times = cellsOf(table, TIME_FIELDS).map(String);
  const dates = findDateOrder(times, habits.dateOrder, wallDate(now, vendor.time_zone));
  const dateOrder = options.date_order ?? dates.order;
  const numbers = cellsOf(table, ["pickup_lat", "dropoff_lat", "weight_kg", "budget"]);
  const decimalMark = findDecimalMark(numbers) ?? habits.decimalMark;
  const conventions = {
    dateOrder,
    decimalMark,
    units: table.units,
    defaults: options.defaults ?? {},
    hasPickupTimes: cellsOf(table, ["pickup_from"]).length > 0,
  };
  const reader = new RowReader(geocoder, vendor, conventions, now);

  const rows: ImportRow[] = [];
  let sliceEnds = 0;
  for (const row of table.rows) {
    if (performance.now() > sliceEnds) {
      await nextTurn();
      sliceEnds = performance.now() + SLICE;
    }
    rows.push(reader.read(row, options.fixes?.[row.line]));
  }

  const notes = [...table.notes];
  if (sheets.length > 1) notes.unshift(`Only the sheet “${sheet.name}” was read.`);
  const doubt = sheet.codePage && doubtfulLetters(table, sheet.codePage);
  if (doubt) notes.unshift(doubt);
  if (dates.isOpen) {
    const taken = dateOrder === "day_first" ? "day first: 03/04 is 3 April" : "month first: 03/04 is March 4";
    notes.unshift(`The dates could be read either way. They were taken ${taken}.`);
  }
  return {
    rows,
    notes,
    code_page: (doubt && sheet.codePage) || null,
    columns: table.columns,
    date_order: dates.isOpen ? dateOrder : null,
    sheet: sheet.name,
    sheets: sheets.map(({ name }) => name),
  };
}

import { stringify } from "csv-stringify/sync";
import writeWorkbook, { type SheetData } from "write-excel-file/node";

type Value = string | number | Date | null;
export type Line = Record<string, Value>;

/** A sound row, under the API's own names. */
export const LINE = {
  pickup_address: "9 Briggate, Leeds",
  pickup_lat: 53.7959,
  pickup_lng: -1.5428,
  dropoff_address: "3 Cheapside, Bradford",
  dropoff_lat: 53.7966,
  dropoff_lng: -1.7531,
  size: "M",
  weight_kg: 2.5,
  description: "Crème brûlée dishes, “fragile”",
  pickup_from: "2031-07-18 09:00",
  deliver_by: "2031-07-18 14:30",
  budget: 1250.5,
  recipient_name: "Zoë Müller",
  recipient_phone: "+441632960001",
} satisfies Line;

export const csvOf = (lines: Line[], delimiter = ",") => stringify(lines, { header: true, delimiter });

/** A workbook whose numbers and dates are real cells. A Date's UTC fields are what the cell shows. */
export function workbookOf(sheets: Record<string, Value[][]>) {
  const cell = (value: Value) => (value instanceof Date ? { value, format: "dd/mm/yyyy hh:mm" } : value);
  return writeWorkbook(
    Object.entries(sheets).map(([sheet, rows]) => ({
      sheet,
      data: rows.map((row) => row.map(cell)) as SheetData,
    })),
  ).toBuffer();
}

export const gridOf = (lines: Line[]) => [
  Object.keys(lines[0]!),
  ...lines.map((line) => Object.values(line)),
];

import type { ImportColumn, ImportOptions } from "@shared/contract/imports";
import { IMPORT_LABELS, type ImportField } from "@shared/rules/import";
import type { Cell, Sheet, SheetRow } from "../../integrations/spreadsheet/sheet";
import { orderOf, slotOf, unitOf, type Slot } from "./headings";
import { TEMPLATE_FIELDS } from "./template";

const ROWS_SEARCHED = 30;
const SAMPLE_LENGTH = 60;
const TOTAL = /^(grand |sub-? ?)?(totals?|sum|summe|gesamt)\b[^,]{0,12}$/i;

/** Fields that several columns can make up, and what joins them. Any other takes the first that is filled. */
const JOINTS: Partial<Record<ImportField, string>> = {
  pickup_address: ", ",
  dropoff_address: ", ",
  description: ", ",
  recipient_name: " ",
  pickup_from: " ",
  deliver_by: " ",
  bidding_closes_at: " ",
};

export type Values = Partial<Record<ImportField, Cell>>;

export interface TableRow {
  line: number;
  values: Values;
  /** It runs past the last heading, as when a comma in an address is not quoted. */
  overflows: boolean;
}

export interface Table {
  columns: ImportColumn[];
  rows: TableRow[];
  units: Partial<Record<ImportField, string>>;
  notes: string[];
}

const filled = (cells: Cell[]): string[] => cells.map(String).filter(Boolean);
const hasFigures = (cell: string): boolean => /\d{3}|^\d/.test(cell);

function knownHeadings({ cells }: SheetRow): number {
  return new Set(filled(cells).flatMap((cell) => slotOf(cell) ?? [])).size;
}

/** How much a sheet looks like a list of deliveries. */
export function likeness({ rows }: Sheet): number {
  return Math.max(0, ...rows.slice(0, ROWS_SEARCHED).map(knownHeadings));
}

/** Where the headings are, below any title, and where the rows start. Pasted rows may have no headings. */
function findHeadings(sheet: Sheet): { header?: SheetRow; first: number } {
  const top = sheet.rows.slice(0, ROWS_SEARCHED);
  const best = likeness(sheet);
  const widest = Math.max(...top.map(({ cells }) => filled(cells).length));
  const at = top.findIndex((row) =>
    best >= 2 ? knownHeadings(row) === best : filled(row.cells).length > widest / 2,
  );
  const header = top[at];
  const isData = best < 2 && filled(header?.cells ?? []).some(hasFigures);
  return isData ? { first: at } : { header, first: at + 1 };
}

/** "Pickup" over "Address" and "Lat" says whose they are. A merged cell holds its text in its first column. */
function withGroups(headings: string[], above: SheetRow | undefined): string[] {
  if (!above || filled(above.cells).length < 2) return headings;
  let group = "";
  return headings.map((heading, column) => {
    const own = String(above.cells[column] ?? "");
    group = own || group;
    return heading ? (slotOf(`${group} ${heading}`) ? `${group} ${heading}` : heading) : own;
  });
}

/** A row like "kg, £" under the headings. */
function isUnitsRow(row: SheetRow | undefined, headings: string[]): row is SheetRow {
  const cells = row?.cells.map(String) ?? [];
  const fields = headings.map((heading) => slotOf(heading)?.field);
  return (
    cells.some((cell, column) => fields[column] && unitOf(fields[column], cell)) &&
    !cells.some((cell) => /\d/.test(cell))
  );
}

/** Each slot goes to the first column that names it. */
function mapColumns(headings: string[], chosen: ImportOptions["columns"] = {}): (ImportField | null)[] {
  const taken = new Set<Slot>();
  return headings.map((heading, column) => {
    const choice = chosen[column];
    if (choice !== undefined) return choice;
    const slot = slotOf(heading);
    if (!slot || taken.has(slot)) return null;
    if (!JOINTS[slot.field] && Object.values(chosen).includes(slot.field)) return null;
    taken.add(slot);
    return slot.field;
  });
}

function valuesReader(headings: string[], fields: (ImportField | null)[]): (cells: Cell[]) => Values {
  const order = headings.map((heading) => orderOf(slotOf(heading)));
  const used = fields
    .flatMap((field, column) => (field ? { field, column } : []))
    .sort((a, b) => (order[a.column] ?? 0) - (order[b.column] ?? 0));
  return (cells) => {
    const values: Values = {};
    for (const { field, column } of used) {
      const [cell = "", before, joint] = [cells[column], values[field], JOINTS[field]];
      if (cell === "") continue;
      values[field] = before === undefined ? cell : joint ? `${before}${joint}${cell}` : before;
    }
    return values;
  };
}

/** Finds the table in a sheet, and gives each row's cells by field. */
export function readTable(sheet: Sheet, chosen: ImportOptions["columns"]): Table {
  const { header, first } = findHeadings(sheet);
  const body = sheet.rows.slice(first);
  const notes: string[] = [];
  const width = header?.cells.length ?? Math.max(0, ...body.map(({ cells }) => cells.length));
  let headings = Array.from({ length: width }, (_, column) => String(header?.cells[column] ?? ""));
  if (header)
    headings = withGroups(
      headings,
      sheet.rows.find(({ line }) => line === header.line - 1),
    );
  else if (width === TEMPLATE_FIELDS.length) {
    headings = TEMPLATE_FIELDS.map((field) => IMPORT_LABELS[field]);
    notes.push("There are no headings, so the columns were taken in the template's order.");
  }
  const unitsRow = isUnitsRow(body[0], headings) ? body.shift() : undefined;

  const fields = mapColumns(headings, chosen);
  const valuesOf = valuesReader(headings, fields);
  const skipped: number[] = [];
  const rows = body.flatMap(({ line, cells }): TableRow | [] => {
    const values = valuesOf(cells);
    if (header && filled(cells).join() === filled(header.cells).join()) return [];
    const [opening = "", ...others] = filled(cells);
    const isTotal = TOTAL.test(opening) && !(values.dropoff_address && values.recipient_name);
    const isRemark = others.length === 0 && Object.keys(values).length === 0 && fields.some(Boolean);
    if (isTotal || isRemark) {
      skipped.push(line);
      return [];
    }
    return { line, values, overflows: filled(cells.slice(width)).length > 0 };
  });
  if (skipped.length > 0) notes.push(`Left out as totals or remarks: line ${skipped.join(", ")}.`);

  const units: Table["units"] = {};
  const columns = headings.map((heading, column) => {
    const field = fields[column] ?? null;
    if (field) units[field] ??= unitOf(field, `${unitsRow?.cells[column] ?? ""} ${heading}`);
    const sample = body.find(({ cells }) => (cells[column] ?? "") !== "")?.cells[column] ?? "";
    return { heading, field, sample: String(sample).slice(0, SAMPLE_LENGTH) };
  });
  const unused = columns.filter(({ field, heading, sample }) => !field && heading && sample);
  if (unused.length > 0) notes.push(`Not used: ${unused.map(({ heading }) => `“${heading}”`).join(", ")}.`);
  return { columns, rows, units, notes };
}

import { z } from "zod";
import { CODE_PAGE_NAMES } from "../rules/code-pages";
import { CELL_LENGTH, DATE_ORDERS, IMPORT_FIELDS } from "../rules/import";
import { LIMITS } from "../rules/limits";
import { requestFields } from "../rules/request";
import { route } from "./route";

const field = z.enum(IMPORT_FIELDS);
const position = z.string().regex(/^\d{1,7}$/);

/** Text by field, as it would be typed into a cell. */
const Cells = z.partialRecord(field, z.string().max(CELL_LENGTH));
export type Cells = z.output<typeof Cells>;

/** The Vendor's choices about a file. Nothing is stored, so each preview is sent the file and all of them. */
const ImportOptions = z.object({
  sheet: z.string().optional(),
  /** By column, counted from 0. Null leaves a column out. */
  columns: z.record(position, field.nullable()).optional(),
  date_order: z.enum(DATE_ORDERS).optional(),
  /** For a text file that is not Unicode. By default, that of the profile's country. */
  code_page: z.enum(CODE_PAGE_NAMES).optional(),
  /** For rows that leave these out. */
  defaults: Cells.optional(),
  /** By line: text that replaces the file's. */
  fixes: z.record(position, Cells).optional(),
});
export type ImportOptions = z.output<typeof ImportOptions>;

const optionsPart = z
  .string()
  .transform((json, context): unknown => {
    try {
      return JSON.parse(json);
    } catch {
      context.addIssue("Give the options as JSON.");
      return z.NEVER;
    }
  })
  .pipe(ImportOptions);

const ImportRow = z.object({
  /** The row's number in a spreadsheet program. */
  line: z.int(),
  /** A body for `POST /requests`, or null while the row has errors. */
  request: requestFields.nullable(),
  errors: z.record(z.string(), z.string()),
  /** What is allowed but worth a second look. */
  warnings: z.array(z.string()),
  /** For an end with no pin of its own, the town on whose centre it was put. */
  centres: z.object({ pickup: z.string().optional(), dropoff: z.string().optional() }),
  /** Fields that the row leaves, in whole or in part, to the defaults. */
  lacks: z.array(field),
  /** The reference of a request that this row repeats. */
  posted_as: z.string().nullable(),
  /** The row as written, with any fixes, and its weight in kilograms. */
  cells: Cells,
});
export type ImportRow = z.output<typeof ImportRow>;

const ImportColumn = z.object({ heading: z.string(), sample: z.string(), field: field.nullable() });
export type ImportColumn = z.output<typeof ImportColumn>;

const ImportPreview = z.object({
  rows: z.array(ImportRow),
  notes: z.array(z.string()),
  /** The code page that was taken, if the file is not Unicode and its letters could be read another way. */
  code_page: z.enum(CODE_PAGE_NAMES).nullable(),
  columns: z.array(ImportColumn),
  /** The order that was taken, if the file's dates could be read either way. */
  date_order: z.enum(DATE_ORDERS).nullable(),
  sheet: z.string(),
  sheets: z.array(z.string()),
});
export type ImportPreview = z.output<typeof ImportPreview>;

export const importRoutes = {
  previewImport: route({
    method: "post",
    path: "/imports/preview",
    summary: "Read a CSV, TSV or .xlsx file as requests. Stores nothing",
    access: "vendor",
    upload: LIMITS.importBytes,
    body: z.object({ options: optionsPart.optional() }),
    output: ImportPreview,
  }),
  importTemplate: route({
    method: "get",
    path: "/imports/template.csv",
    summary: "A file to fill in, with one example row",
    access: "vendor",
    produces: "text/csv",
  }),
};

import type { Cells, ImportRow } from "@shared/contract/imports";
import { ENDS } from "@shared/rules/distance";
import { IMPORT_FIELDS, IMPORT_LABELS, type ImportField } from "@shared/rules/import";
import type { Tone } from "@/constants/theme";

export type RowState = "ready" | "faulty" | "posted" | "left_out";

export const ROW_LOOK: Record<RowState, { label: string; tone: Tone }> = {
  ready: { label: "Ready", tone: "success" },
  faulty: { label: "Needs fixing", tone: "danger" },
  posted: { label: "Already posted", tone: "warning" },
  left_out: { label: "Left out", tone: "neutral" },
};

/** `wanted` is the Vendor's own say, if any. Without it, a row that is already posted stays out. */
export function rowState(row: ImportRow, wanted: boolean | undefined): RowState {
  if (row.posted_as && wanted !== true) return "posted";
  if (wanted === false) return "left_out";
  return row.request ? "ready" : "faulty";
}

/** What a row is edited as: one pin for each pair of coordinates, and no currency. */
export const EDITED_FIELDS = IMPORT_FIELDS.filter((field) => !/_(lat|lng)$|currency/.test(field));

export function editedCells({ cells }: ImportRow): Cells {
  const pins = ENDS.map((end) => {
    const pair = [cells[`${end}_lat`], cells[`${end}_lng`]].filter(Boolean).join(", ");
    return [`${end}_pin`, pair || cells[`${end}_pin`]];
  });
  return { ...cells, ...Object.fromEntries(pins) };
}

export function errorAt({ errors }: ImportRow, field: ImportField): string | undefined {
  return errors[field] ?? errors[field.replace(/pin$/, "lat")] ?? errors[field.replace(/pin$/, "lng")];
}

/** Each fault with the name of its field. */
export function faultsOf({ errors }: ImportRow): string[] {
  const labels: Record<string, string | undefined> = IMPORT_LABELS;
  return Object.entries(errors).map(([field, message]) =>
    labels[field] ? `${labels[field]}: ${message}` : message,
  );
}

/** All that is wrong with the row is what it leaves out, and one answer above the list settles that for all. */
export function awaitsDefaults({ errors, lacks, cells }: ImportRow): boolean {
  const fields = Object.keys(errors);
  return (
    fields.length > 0 && fields.every((field) => lacks.some((lacked) => lacked === field && !cells[lacked]))
  );
}

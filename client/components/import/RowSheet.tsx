import { useState, type ReactElement } from "react";
import type { Cells, ImportRow } from "@shared/contract/imports";
import { CELL_LENGTH, IMPORT_LABELS, type ImportField } from "@shared/rules/import";
import { Button, Field, Notice, Sheet, type FieldProps } from "@/components";
import { EDITED_FIELDS, editedCells, errorAt } from "@/domain/import-rows";

const PIN = {
  optional: true,
  hint: "Coordinates, a map link or a plus code.",
  autoCapitalize: "none",
} as const;
const TIME = { placeholder: "17 Mar 2031 14:00" };
const NUMBER = { optional: true, inputMode: "decimal" } as const;

const INPUTS: Partial<Record<ImportField, Partial<FieldProps>>> = {
  pickup_pin: PIN,
  dropoff_pin: PIN,
  recipient_phone: { inputMode: "tel" },
  size: { placeholder: "S, M, L or XL", autoCapitalize: "characters" },
  weight_kg: NUMBER,
  description: { multiline: true },
  pickup_from: TIME,
  deliver_by: TIME,
  bidding_closes_at: { ...TIME, optional: true },
  budget: NUMBER,
};

interface Props {
  row: ImportRow;
  /** Earlier fixes, which the row may not show yet. */
  fixed?: Cells;
  /** Only the cells that were changed. */
  onSave: (cells: Cells) => void;
  onClose: () => void;
}

/** One row's cells to type over, those at fault first. Closing it keeps what was typed. */
export function RowSheet({ row, fixed, onSave, onClose }: Props): ReactElement {
  const [changes, setChanges] = useState<Cells>({});
  const cells = { ...editedCells(row), ...fixed, ...changes };
  const faulty = EDITED_FIELDS.filter((field) => errorAt(row, field));
  const save = (): void => onSave(changes);

  return (
    <Sheet
      title={`Line ${row.line}`}
      onClose={Object.keys(changes).length > 0 ? save : onClose}
      footer={<Button title="Save row" grow onPress={save} />}
    >
      {row.errors.row ? <Notice tone="danger">{row.errors.row} Check each field, then save.</Notice> : null}
      {[...new Set([...faulty, ...EDITED_FIELDS])].map((field) => (
        <Field
          key={field}
          label={IMPORT_LABELS[field]}
          value={cells[field] ?? ""}
          error={field in changes ? undefined : errorAt(row, field)}
          maxLength={CELL_LENGTH}
          autoCorrect={false}
          onChangeText={(text) => setChanges({ ...changes, [field]: text })}
          onSubmitEditing={save}
          {...INPUTS[field]}
        />
      ))}
    </Sheet>
  );
}

import { useState, type ReactElement } from "react";
import type { ImportOptions, ImportPreview } from "@shared/contract/imports";
import { Chips, MenuRow, Notice } from "@/components";
import { ColumnsSheet } from "./ColumnsSheet";

const ORDERS = [
  { value: "day_first", label: "Day first" },
  { value: "month_first", label: "Month first" },
] as const;

interface Props {
  preview: ImportPreview;
  onChoose: (changes: ImportOptions) => void;
}

/** How the file was read, and each way to have it read otherwise. */
export function FileChoices({ preview, onChoose }: Props): ReactElement {
  const { notes, date_order, sheet, sheets, columns } = preview;
  const [mapping, setMapping] = useState(false);
  const filled = columns.filter(({ heading, sample }) => heading || sample);
  const used = filled.filter(({ field }) => field).length;

  return (
    <>
      {notes.length > 0 && (
        <Notice tone={date_order || preview.letters_guessed ? "warning" : "info"}>{notes.join("\n")}</Notice>
      )}
      {date_order && (
        <Chips
          label="Order of dates"
          options={ORDERS}
          value={date_order}
          onChange={(order) => onChoose({ date_order: order })}
        />
      )}
      {sheets.length > 1 && (
        <Chips
          label="Sheet"
          compact
          options={sheets.map((name) => ({ value: name, label: name }))}
          value={sheet}
          onChange={(name) => name !== sheet && onChoose({ sheet: name })}
        />
      )}
      <MenuRow
        icon="columns"
        title="Match columns"
        hint={`${used} of ${filled.length} in use`}
        onPress={() => setMapping(true)}
      />
      {mapping && (
        <ColumnsSheet
          columns={columns}
          onSave={(fields) => {
            onChoose({ columns: fields });
            setMapping(false);
          }}
          onClose={() => setMapping(false)}
        />
      )}
    </>
  );
}

import { useState, type ReactElement } from "react";
import type { ImportOptions, ImportPreview } from "@shared/contract/imports";
import { CODE_PAGE_NAMES, CODE_PAGES } from "@shared/rules/code-pages";
import { Chips, MenuRow, Notice, Sheet } from "@/components";
import { ColumnsSheet } from "./ColumnsSheet";

const ORDERS = [
  { value: "day_first", label: "Day first" },
  { value: "month_first", label: "Month first" },
] as const;

const ALPHABETS = CODE_PAGE_NAMES.map((value) => ({ value, label: CODE_PAGES[value].label }));

interface Props {
  preview: ImportPreview;
  onChoose: (changes: ImportOptions) => void;
}

/** How the file was read, and each way to have it read otherwise. */
export function FileChoices({ preview, onChoose }: Props): ReactElement {
  const { notes, date_order, code_page, sheet, sheets, columns } = preview;
  const [mapping, setMapping] = useState(false);
  const [choosingAlphabet, setChoosingAlphabet] = useState(false);
  const filled = columns.filter(({ heading, sample }) => heading || sample);
  const used = filled.filter(({ field }) => field).length;

  return (
    <>
      {notes.length > 0 && (
        <Notice tone={date_order || code_page ? "warning" : "info"}>{notes.join("\n")}</Notice>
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
      {code_page && (
        <MenuRow
          icon="globe"
          title="Alphabet"
          hint={CODE_PAGES[code_page].label}
          onPress={() => setChoosingAlphabet(true)}
        />
      )}
      <Sheet
        visible={choosingAlphabet}
        title="The file's alphabet"
        onClose={() => setChoosingAlphabet(false)}
      >
        <Chips
          label="Alphabet"
          compact
          options={ALPHABETS}
          value={code_page}
          onChange={(chosen) => {
            onChoose({ code_page: chosen });
            setChoosingAlphabet(false);
          }}
        />
      </Sheet>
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

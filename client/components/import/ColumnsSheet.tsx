import { useState, type ReactElement } from "react";
import type { ImportColumn } from "@shared/contract/imports";
import { IMPORT_FIELDS, IMPORT_LABELS, type ImportField } from "@shared/rules/import";
import { Button, Chips, MenuRow, Sheet, Stack, Text } from "@/components";

const NOT_USED = "Not used";
const CHOICES = [
  { value: null, label: NOT_USED },
  ...IMPORT_FIELDS.map((field) => ({ value: field, label: IMPORT_LABELS[field] })),
];

interface Props {
  columns: ImportColumn[];
  onSave: (fields: Record<string, ImportField | null>) => void;
  onClose: () => void;
}

/** Says what each of the file's columns holds. */
export function ColumnsSheet({ columns, onSave, onClose }: Props): ReactElement {
  const [fields, setFields] = useState(columns.map(({ field }) => field));
  const [open, setOpen] = useState<number | null>(null);

  return (
    <Sheet
      title="Columns"
      onClose={onClose}
      footer={
        <Button title="Use these columns" grow onPress={() => onSave(Object.fromEntries(fields.entries()))} />
      }
    >
      <Text variant="small" color="muted">
        Choose a column to say what it holds. Several can make up one address, name or time.
      </Text>
      {columns.map(({ heading, sample }, column) => {
        if (!heading && !sample) return null;
        const [name, field] = [heading || `Column ${column + 1}`, fields[column]];
        return (
          <Stack key={column} gap="sm">
            <MenuRow
              icon={field ? "check-circle" : "circle"}
              title={`${name} → ${field ? IMPORT_LABELS[field] : NOT_USED}`}
              hint={sample}
              onPress={() => setOpen(open === column ? null : column)}
            />
            {open === column && (
              <Chips
                label={`What ${name} holds`}
                compact
                options={CHOICES}
                value={field}
                onChange={(chosen) => {
                  setFields(fields.map((other, at) => (at === column ? chosen : other)));
                  setOpen(null);
                }}
              />
            )}
          </Stack>
        );
      })}
    </Sheet>
  );
}

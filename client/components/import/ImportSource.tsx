import { useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import { FILE_TOO_LARGE } from "@shared/rules/import";
import { LIMITS } from "@shared/rules/limits";
import { Button, EmptyState, Field, MenuRow, Notice, Screen } from "@/components";
import { useImportTemplate } from "@/hooks/useImport";
import { useOnline } from "@/hooks/useOnline";
import { pickSpreadsheet, textAsSpreadsheet, type Spreadsheet } from "@/platform/spreadsheets";

interface Props {
  pasted: string;
  onPaste: (text: string) => void;
  onFile: (file: Spreadsheet) => void;
}

/** Where the rows come from: a file, or text copied out of a spreadsheet. */
export function ImportSource({ pasted, onPaste, onFile }: Props): ReactElement {
  const online = useOnline();
  const template = useImportTemplate();
  const [problem, setProblem] = useState<string>();

  const take = (file: Spreadsheet | null): void => {
    if (!file) return;
    if (file.size > LIMITS.importBytes) setProblem(FILE_TOO_LARGE);
    else onFile(file);
  };
  const pick = (): void => {
    setProblem(undefined);
    pickSpreadsheet().then(take, () => setProblem("That file could not be opened. Choose it again."));
  };

  return (
    <Screen>
      <EmptyState
        icon="upload"
        title="Post many requests at once"
        hint={`Use a CSV, TSV or .xlsx file with a row for each parcel, up to ${LIMITS.batchRows.toLocaleString()}. You check every row before anything is posted.`}
        action={<Button title="Choose a file" icon="file-text" disabled={!online} onPress={pick} />}
      />
      {problem ? <Notice tone="danger">{problem}</Notice> : null}
      <MenuRow
        icon="download"
        title="Download the template"
        hint="Your own columns work too."
        disabled={!online || template.isPending}
        onPress={template.start}
      />
      <Field
        label="Or paste rows"
        hint="Copy them from your spreadsheet, with their headings."
        multiline
        autoCapitalize="none"
        autoCorrect={false}
        value={pasted}
        onChangeText={onPaste}
        style={styles.pasted}
      />
      <Button
        title="Preview pasted rows"
        variant="outline"
        disabled={!online || pasted.trim() === ""}
        onPress={() => take(textAsSpreadsheet("Pasted rows", pasted))}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  pasted: { maxHeight: 200 },
});

import { useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import type { ImportRow } from "@shared/contract/imports";
import {
  Button,
  Chips,
  ConfirmDialog,
  EmptyState,
  Icon,
  List,
  Notice,
  Row,
  Screen,
  Stack,
  Text,
} from "@/components";
import { useProfile } from "@/contexts/SessionContext";
import { useImport } from "@/hooks/useImport";
import { useAddressBook } from "@/hooks/usePostingAids";
import type { Spreadsheet } from "@/platform/spreadsheets";
import { FileChoices } from "./FileChoices";
import { defaultCells, FIRST_DEFAULTS, ImportDefaults, pickupAt } from "./ImportDefaults";
import { PostRows } from "./PostRows";
import { RowCard } from "./RowCard";
import { RowSheet } from "./RowSheet";

interface Props {
  file: Spreadsheet;
  onFixed: () => void;
  /** Goes back to choosing a file. */
  onClose: () => void;
  /** Nothing is left to post. */
  onDone: () => void;
}

/** Every row of a file as it was understood, to fix, leave out and post. */
export function ImportReview({ file, onFixed, onClose, onDone }: Props): ReactElement {
  const { pickups } = useAddressBook();
  const [defaults, setDefaults] = useState(FIRST_DEFAULTS);
  const pickup = defaults.pickup ?? pickupAt(pickups[0]);
  const { query, isCurrent, options, choose, fix, stateOf, want, recheck } = useImport(
    file,
    defaultCells(defaults, pickup, useProfile().time_zone),
  );
  const [filter, setFilter] = useState<"all" | "check">("all");
  const [editing, setEditing] = useState<ImportRow>();
  const [closing, setClosing] = useState(false);

  const rows = query.data?.rows ?? [];
  const requests = rows.flatMap((row) => (stateOf(row) === "ready" && row.request) || []);
  const faulty = rows.filter((row) => stateOf(row) === "faulty");
  const warned = rows.filter((row) => stateOf(row) !== "left_out" && row.request && row.warnings.length > 0);
  const toCheck = [...faulty, ...warned];

  const showWhatIsLeft = (): void => {
    setFilter("check");
    recheck();
  };

  // A refusal that the choices did not cause is the file's own.
  if (query.error && !query.error.retryable && Object.keys(options).length === 0) {
    return (
      <Screen>
        <EmptyState
          icon="alert-circle"
          tone="danger"
          title={`${file.name} cannot be imported`}
          hint={query.error.message}
          action={<Button title="Start again" variant="outline" small onPress={onClose} />}
        />
      </Screen>
    );
  }

  const header = (
    <>
      <Row between>
        <Row style={styles.file}>
          <Icon name="file-text" color="muted" />
          <Text variant="strong" numberOfLines={1}>
            {file.name}
          </Text>
        </Row>
        <Button
          title="Start again"
          variant="plain"
          small
          onPress={() => (options.fixes ? setClosing(true) : onClose())}
        />
      </Row>
      {query.data && query.isPaused && (
        <Notice>Your changes are kept, and will show once you are back online.</Notice>
      )}
      {query.data && <FileChoices preview={query.data} onChoose={choose} />}
      <ImportDefaults
        rows={rows}
        pickup={pickup}
        known={pickups}
        value={defaults}
        onChange={(changes) => setDefaults({ ...defaults, ...changes })}
      />
      {query.data && (
        <Chips
          label="Rows to show"
          options={[
            { value: "all", label: `All rows · ${rows.length.toLocaleString()}` },
            { value: "check", label: `To check · ${toCheck.length.toLocaleString()}` },
          ]}
          value={filter}
          onChange={setFilter}
        />
      )}
    </>
  );

  return (
    <Stack gap="none" grow>
      <List
        // Offline the last preview stays, so that its other rows can still be fixed.
        query={{ ...query, isPlaceholderData: false, refetch: async () => recheck() }}
        header={header}
        items={filter === "all" ? rows : toCheck}
        keyOf={({ line }) => String(line)}
        extraData={stateOf}
        renderItem={(row) => (
          <RowCard
            row={row}
            state={stateOf(row)}
            onEdit={() => setEditing(row)}
            onWant={(wanted) => want(row.line, wanted)}
          />
        )}
        empty={
          <EmptyState icon="check" title={rows.length > 0 ? "Nothing to check" : "This sheet has no rows"} />
        }
      />
      <PostRows
        requests={requests}
        faulty={faulty.length}
        busy={!isCurrent && !query.error}
        onPosted={faulty.length === 0 ? onDone : showWhatIsLeft}
        onRefused={showWhatIsLeft}
      />
      {editing && (
        <RowSheet
          row={editing}
          fixed={options.fixes?.[editing.line]}
          onSave={(cells) => {
            fix(editing.line, cells);
            onFixed();
            setEditing(undefined);
          }}
          onClose={() => setEditing(undefined)}
        />
      )}
      <ConfirmDialog
        visible={closing}
        title="Discard your fixes?"
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        danger
        onConfirm={onClose}
        onCancel={() => setClosing(false)}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({
  file: { flexShrink: 1 },
});

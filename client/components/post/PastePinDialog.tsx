import { useState, type ReactElement } from "react";
import type { End, Point } from "@shared/rules/distance";
import { ConfirmDialog, Field } from "@/components";
import { END_WORDS } from "@/domain/request-form";
import { findPin } from "@/hooks/usePlaces";
import { onReturn } from "./on-return";

interface Props {
  end: End;
  /** What a short plus code is counted from. */
  near: Point | null;
  onPin: (point: Point) => void;
  onClose: () => void;
}

export function PastePinDialog({ end, near, onPin, onClose }: Props): ReactElement {
  const [typed, setTyped] = useState("");
  const [error, setError] = useState<string>();

  const read = async (): Promise<void> => {
    const { value, problem } = await findPin(typed, near ?? undefined);
    setError(problem);
    if (!value) return;
    onPin(value);
    onClose();
  };
  const confirm = (): void => void read().catch(({ message }: Error) => setError(message));

  return (
    <ConfirmDialog
      title={`${END_WORDS[end]} pin`}
      confirmLabel="Set pin"
      onConfirm={confirm}
      onCancel={onClose}
    >
      <Field
        label="Coordinates, map link or plus code"
        hint="In a maps app, press and hold the door, then copy what it shows."
        placeholder="53.7960, -1.5420"
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        value={typed}
        error={error}
        onChangeText={(text) => {
          setTyped(text);
          setError(undefined);
        }}
        {...onReturn(confirm)}
      />
    </ConfirmDialog>
  );
}

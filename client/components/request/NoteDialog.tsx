import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { routes } from "@shared/contract";
import { ConfirmDialog, FormField } from "@/components";
import { useWrite } from "@/hooks/useWrite";

interface Props {
  requestId: string;
  visible: boolean;
  onClose: () => void;
}

/** Stays mounted while closed, so that a half-written note is still there when it opens again. */
export function NoteDialog({ requestId, visible, onClose }: Props): ReactElement {
  const form = useForm({ resolver: zodResolver(routes.addNote.body), defaultValues: { note: "" } });
  const add = useWrite(routes.addNote, {
    onSuccess: () => {
      form.reset();
      onClose();
    },
  });
  return (
    <ConfirmDialog
      visible={visible}
      title="Add a note"
      message="Both of you will see it. Like the rest of the log, it cannot be changed or removed."
      confirmLabel="Add to the log"
      loading={add.isPending}
      error={add.error}
      onConfirm={form.handleSubmit((body) => add.mutate({ params: { id: requestId }, body }))}
      onCancel={onClose}
    >
      <FormField control={form.control} name="note" label="Note" multiline autoFocus />
    </ConfirmDialog>
  );
}

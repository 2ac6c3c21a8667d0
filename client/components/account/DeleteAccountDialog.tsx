import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { routes } from "@shared/contract";
import { useProfile } from "@/contexts/SessionContext";
import { useToast } from "@/hooks/useToast";
import { useWrite } from "@/hooks/useWrite";
import { showRefusal } from "@/lib/form-errors";
import { endSession } from "@/stores/session";
import { ConfirmDialog } from "../ConfirmDialog";
import { FormField } from "../Field";

const LOSSES = { vendor: "Your open requests are cancelled", operator: "Your pending bids are withdrawn" };

export function DeleteAccountDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { role } = useProfile();
  const toast = useToast();
  const form = useForm({ resolver: zodResolver(routes.deleteAccount.body), defaultValues: { password: "" } });
  const write = useWrite(routes.deleteAccount, {
    onSuccess: () => endSession().then(() => toast.show("Your account was deleted")),
    onError: (error) => showRefusal(form, error),
  });
  const submit = form.handleSubmit((body) => write.mutate({ body }));
  return (
    <ConfirmDialog
      title="Delete your account?"
      message={`${LOSSES[role]} and your name and phone are removed. Those you worked with keep their records of past jobs. This cannot be undone.`}
      confirmLabel="Delete"
      cancelLabel="Keep it"
      danger
      loading={write.isPending}
      error={form.formState.errors.root}
      onConfirm={submit}
      onCancel={onClose}
    >
      <FormField
        control={form.control}
        name="password"
        label="Password"
        password
        autoComplete="current-password"
        onSubmitEditing={() => submit()}
      />
    </ConfirmDialog>
  );
}

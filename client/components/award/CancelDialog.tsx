import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { routes } from "@shared/contract";
import type { RequestDetail } from "@shared/contract/views";
import { needsReason } from "@shared/rules/lifecycle";
import { ConfirmDialog, FormField } from "@/components";
import { isolated } from "@/domain/format";
import { showRequest } from "@/hooks/useRequest";
import { useWrite } from "@/hooks/useWrite";
import { showRefusal } from "@/lib/form-errors";

interface Props {
  request: RequestDetail;
  visible: boolean;
  onClose: () => void;
}

function consequence({ operator, bid_count }: RequestDetail): string {
  if (operator)
    return `${isolated(operator.business_name)} will be told why, and both codes will stop working.`;
  return bid_count ? "It leaves the marketplace, and its bids are declined." : "It leaves the marketplace.";
}

export function CancelDialog({ request, visible, onClose }: Props): ReactElement {
  const form = useForm({ resolver: zodResolver(routes.cancelRequest.body), defaultValues: { reason: "" } });
  const cancel = useWrite(routes.cancelRequest, {
    onSuccess: (cancelled) => {
      showRequest(cancelled);
      onClose();
    },
    onError: (error) => showRefusal(form, error),
  });
  return (
    <ConfirmDialog
      visible={visible}
      danger
      title="Cancel this request?"
      message={`${consequence(request)} This cannot be undone.`}
      confirmLabel="Yes, cancel it"
      cancelLabel="Keep it"
      loading={cancel.isPending}
      error={form.formState.errors.root}
      onConfirm={form.handleSubmit((body) => cancel.mutate({ params: { id: request.id }, body }))}
      onCancel={() => {
        form.clearErrors();
        onClose();
      }}
    >
      {needsReason("cancelled", request.status) && (
        <FormField control={form.control} name="reason" label="Reason" multiline autoFocus />
      )}
    </ConfirmDialog>
  );
}

import type { ReactElement } from "react";
import { routes } from "@shared/contract";
import type { Handover } from "@shared/rules/lifecycle";
import { ConfirmDialog } from "@/components";
import { useToast } from "@/hooks/useToast";
import { useWrite } from "@/hooks/useWrite";

interface Props {
  requestId: string;
  handover: Handover;
  onClose: () => void;
}

export function ReplaceCodeDialog({ requestId, handover, onClose }: Props): ReactElement {
  const toast = useToast();
  const replace = useWrite(routes.replaceCode, {
    onSuccess: () => {
      toast.show(`New ${handover} code`, { body: "Send it to whoever had the old one." });
      onClose();
    },
  });
  return (
    <ConfirmDialog
      title={`Replace the ${handover} code?`}
      message="The old code, its QR and its link stop working at once. The courier is told, and a lock that is running stays."
      confirmLabel="Replace"
      danger
      loading={replace.isPending}
      error={replace.error}
      onConfirm={() => replace.mutate({ params: { id: requestId }, body: { handover } })}
      onCancel={onClose}
    />
  );
}

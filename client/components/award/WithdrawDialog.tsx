import type { ReactElement } from "react";
import { routes } from "@shared/contract";
import type { RequestDetail } from "@shared/contract/views";
import { ConfirmDialog } from "@/components";
import { showRequest } from "@/hooks/useRequest";
import { useWrite } from "@/hooks/useWrite";

interface Props {
  request: RequestDetail;
  bidId: string;
  onClose: () => void;
}

export function WithdrawDialog({ request, bidId, onClose }: Props): ReactElement {
  const withdraw = useWrite(routes.withdrawBid, {
    onSuccess: (my_bid) => {
      showRequest({ ...request, my_bid });
      onClose();
    },
  });
  return (
    <ConfirmDialog
      danger
      title="Withdraw your bid?"
      message="The Vendor will no longer see it. You can bid again until bidding closes."
      confirmLabel="Withdraw bid"
      cancelLabel="Keep it"
      loading={withdraw.isPending}
      error={withdraw.error}
      onConfirm={() => withdraw.mutate({ params: { id: bidId } })}
      onCancel={onClose}
    />
  );
}

import type { ReactElement } from "react";
import { routes } from "@shared/contract";
import type { OfferedBid } from "@shared/contract/bids";
import type { RequestDetail } from "@shared/contract/views";
import { BID_UNAVAILABLE } from "@shared/rules/bid";
import { ConfirmDialog, Notice } from "@/components";
import { BidRow } from "@/components/request/BidRow";
import { bidMarker } from "@/domain/bid-marks";
import { plural } from "@/domain/format";
import { useFormat } from "@/hooks/useFormat";
import { useReadingPause } from "@/hooks/useReadingPause";
import { showRequest, useBids, useStatus } from "@/hooks/useRequest";
import { useWrite } from "@/hooks/useWrite";

interface Props {
  request: RequestDetail;
  /** The bid as it was when the Vendor tapped Accept. */
  chosen: OfferedBid;
  onClose: () => void;
}

/** Asks before the award. It follows the bid while it is open, and accepts only the version that it shows. */
export function AcceptDialog({ request, chosen, onClose }: Props): ReactElement {
  const format = useFormat();
  const open = useStatus(request) === "open";
  const bids = useBids(request.id).data ?? [chosen];
  const current = bids.find(({ id }) => id === chosen.id);
  const bid = current ?? chosen;
  // From the start too: the second half of a double tap on the row would land on the confirm button.
  const reading = useReadingPause(bid.version);
  const accept = useWrite(routes.acceptBid, {
    onSuccess: (awarded) => {
      showRequest(awarded);
      onClose();
    },
  });

  const { error } = accept;
  const mayAskAgain = !error || error.retryable || error.code === "bid_changed";
  if (!mayAskAgain || (open && !current)) {
    return (
      <ConfirmDialog
        title="Not accepted"
        error={mayAskAgain ? { message: BID_UNAVAILABLE } : error}
        cancelLabel={open ? "Back to the bids" : "Close"}
        onConfirm={onClose}
        onCancel={onClose}
      />
    );
  }

  const changed = bid.version !== chosen.version;
  const others = bids.length - 1;
  const money = (amount: number): string => format.money(amount, request.currency);
  return (
    <ConfirmDialog
      visible={open || accept.isPending}
      title={changed ? "Accept the new terms?" : "Accept this bid?"}
      message={`This fixes the price${others > 0 ? ` and declines the other ${others === 1 ? "bid" : plural(others, "bid")}` : ""}. You pay the courier outside the app.`}
      confirmLabel={`Accept ${money(bid.amount)}`}
      loading={accept.isPending}
      disabled={reading}
      error={error?.retryable || !changed ? error : null}
      onConfirm={() => accept.mutate({ params: { id: bid.id }, body: { version: bid.version } })}
      onCancel={onClose}
    >
      {changed && (
        <Notice tone="warning" title="This bid has changed.">
          {`It was ${money(chosen.amount)}, pickup ${format.when(chosen.pickup_eta)}, delivery ${format.when(chosen.delivery_eta)}.`}
        </Notice>
      )}
      <BidRow bid={bid} currency={request.currency} marks={bidMarker(request, bids)(bid)} />
    </ConfirmDialog>
  );
}

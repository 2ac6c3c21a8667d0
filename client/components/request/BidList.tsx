import { useState, type ReactElement, type ReactNode } from "react";
import type { OfferedBid } from "@shared/contract/bids";
import type { Listing } from "@shared/contract/views";
import { LIMITS } from "@shared/rules/limits";
import { Button, QueryView, Row, Stack, Text } from "@/components";
import { bidMarker, bidStatusIn } from "@/domain/bid-marks";
import { plural } from "@/domain/format";
import { useBids, useStatus } from "@/hooks/useRequest";
import { BidderSheet } from "./BidderSheet";
import { BidRow } from "./BidRow";

interface Props {
  request: Listing;
  /** Beside the count. */
  aside?: ReactNode;
  /** Without this, a request with no bids draws nothing. */
  empty?: ReactNode;
  /** Without this, the list is a record. */
  onAccept?: (bid: OfferedBid) => void;
}

/** The bids on a request, lowest first, as its Vendor compares them. */
export function BidList({ request, aside, empty, onAccept }: Props): ReactElement | null {
  const query = useBids(request.id);
  const status = useStatus(request);
  const open = status === "open";
  const [shown, setShown] = useState<number>(LIMITS.pageSize);
  const [openedId, setOpenedId] = useState<string | null>(null);

  const bids = (query.data ?? []).map((bid) => ({ ...bid, status: bidStatusIn(status, bid) }));
  if (query.data?.length === 0 && !empty) return null;

  const marksOf = bidMarker(request, bids);
  const opened = bids.find(({ id }) => id === openedId);
  const row = (bid: OfferedBid, onOpen?: () => void): ReactElement => (
    <BidRow
      key={bid.id}
      bid={bid}
      currency={request.currency}
      marks={marksOf(bid)}
      onOpen={onOpen}
      onAccept={
        onAccept &&
        (() => {
          setOpenedId(null);
          onAccept(bid);
        })
      }
    />
  );

  return (
    <Stack>
      <Row between wrap>
        <Text variant={open ? "figure" : "label"} color={open ? "accent" : "text"} role="heading">
          {bids.length > 0 ? plural(bids.length, "bid") : "Bids"}
        </Text>
        {aside}
      </Row>
      <QueryView query={query} inline>
        {() =>
          bids.length > 0 ? bids.slice(0, shown).map((bid) => row(bid, () => setOpenedId(bid.id))) : empty
        }
      </QueryView>
      {bids.length > shown && (
        <Button title="Show more bids" variant="outline" onPress={() => setShown(shown + LIMITS.pageSize)} />
      )}
      {opened && (
        <BidderSheet bid={opened} onClose={() => setOpenedId(null)}>
          {row(opened)}
        </BidderSheet>
      )}
    </Stack>
  );
}

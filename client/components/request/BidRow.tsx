import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import type { OfferedBid } from "@shared/contract/bids";
import type { Bid } from "@shared/contract/views";
import { Button, Card, Pill, Row, Stack, Text, Touchable } from "@/components";
import { useTheme } from "@/contexts/ThemeContext";
import type { Look } from "@/domain/status";
import { useFormat } from "@/hooks/useFormat";
import { useOnline } from "@/hooks/useOnline";
import { PartyHeading } from "./PartyCard";

function BidTimes({ bid }: { bid: Bid }): ReactElement {
  const { when } = useFormat();
  return (
    <Row wrap style={styles.times}>
      <Text variant="small">{`Pickup ${when(bid.pickup_eta)}`}</Text>
      <Text variant="small">{`Delivery ${when(bid.delivery_eta)}`}</Text>
    </Row>
  );
}

function BidNote({ bid }: { bid: Bid }): ReactElement | null {
  return bid.note ? <Text variant="small" color="muted">{`“${bid.note}”`}</Text> : null;
}

export function BidTerms({ bid }: { bid: Bid }): ReactElement {
  return (
    <>
      <BidTimes bid={bid} />
      <BidNote bid={bid} />
    </>
  );
}

interface Props {
  bid: OfferedBid;
  currency: string;
  marks: Look[];
  /** Opens the bidder's profile. */
  onOpen?: () => void;
  onAccept?: () => void;
}

export function BidRow({ bid, currency, marks, onOpen, onAccept }: Props): ReactElement {
  const format = useFormat();
  const online = useOnline();
  const { largeText } = useTheme();
  const price = format.money(bid.amount, currency);
  const head = (
    <Row wrap>
      <Row style={styles.bidder}>
        <PartyHeading party={bid.operator} />
      </Row>
      <Text variant="figure">{price}</Text>
    </Row>
  );
  return (
    <Card label={`Bid by ${bid.operator.business_name}`}>
      {onOpen ? <Touchable onPress={onOpen}>{head}</Touchable> : head}
      <BidNote bid={bid} />
      <Row align="flex-end" wrap={largeText}>
        <Stack gap="xs" grow style={largeText && styles.wholeRow}>
          <BidTimes bid={bid} />
          {marks.length > 0 && (
            <Row gap="xs" wrap>
              {marks.map((mark) => (
                <Pill key={mark.label} {...mark} />
              ))}
            </Row>
          )}
        </Stack>
        {onAccept && (
          <Button
            title="Accept"
            label={`Accept ${price} from ${bid.operator.business_name}`}
            small
            disabled={!online || bid.operator.at_capacity}
            onPress={onAccept}
          />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  wholeRow: { minWidth: "100%" },
  times: { rowGap: 0 },
  // Any narrower, and a long price goes under the name instead of squeezing it.
  bidder: { flexGrow: 1, flexBasis: 170 },
});

import { useEffect, useRef, useState, type ReactElement } from "react";
import { useFormState } from "react-hook-form";
import type { KeyboardAwareScrollViewRef } from "react-native-keyboard-controller";
import type { RequestDetail } from "@shared/contract/views";
import { pinOf } from "@shared/rules/distance";
import { Button, ButtonRow, ErrorNotice, Notice, Row, Screen, Stack, Text } from "@/components";
import { PinMap } from "@/components/map/PinMap";
import { PartyCard } from "@/components/request/PartyCard";
import { RequestCard } from "@/components/request/RequestCard";
import { RequestFacts } from "@/components/request/RequestFacts";
import { useBidForm } from "@/hooks/useBidForm";
import { useOnline } from "@/hooks/useOnline";
import { BidInputs } from "./BidInputs";
import { Countdown } from "./Countdown";
import { OwnBidCard } from "./OwnBidCard";
import { WithdrawDialog } from "./WithdrawDialog";

/** An open request as an Operator sees it: the job, and the form or the bid that they have placed. */
export function Bidding({ request }: { request: RequestDetail }): ReactElement {
  const online = useOnline();
  const bidding = useBidForm(request);
  const { errors } = useFormState({ control: bidding.form.control });
  const [withdrawing, setWithdrawing] = useState<string>();
  const { pending, writing } = bidding;

  // The form and the bid take turns near the top, which may have been scrolled away.
  const page = useRef<KeyboardAwareScrollViewRef>(null);
  useEffect(() => {
    page.current?.scrollTo({ y: 0 });
  }, [writing]);

  const buttons = writing ? (
    <>
      {pending && (
        <Button
          title="Discard"
          label="Discard changes"
          variant="outline"
          grow
          onPress={bidding.stopEditing}
        />
      )}
      <Button
        title={pending ? "Save bid" : "Place bid"}
        grow
        loading={bidding.sending}
        disabled={!online || bidding.reading}
        onPress={bidding.submit}
      />
    </>
  ) : (
    <>
      <Button
        title="Withdraw"
        variant="outline"
        grow
        disabled={!online}
        onPress={() => setWithdrawing(pending?.id)}
      />
      <Button title="Edit bid" icon="edit-2" grow disabled={!online} onPress={bidding.startEditing} />
    </>
  );

  // News of the request and refusals sit by the button, which is in sight wherever the page is scrolled to.
  const footer = (
    <Stack gap="sm" grow>
      {bidding.requestChanged && writing && !errors.root ? (
        <Notice tone="warning" title="The Vendor changed this request.">
          Read it again before you bid.
        </Notice>
      ) : null}
      <ErrorNotice error={errors.root} />
      <ButtonRow>{buttons}</ButtonRow>
    </Stack>
  );

  return (
    <Screen footer={footer} scrollRef={page}>
      <RequestCard request={request} />
      <Row between wrap>
        <Text variant="figure" color="accent" role="heading" aria-live="polite">
          {writing ? "Your bid" : "Bid placed"}
        </Text>
        <Countdown lead="Closes" closesAt={request.bidding_closes_at} />
      </Row>
      {writing ? (
        <BidInputs request={request} bidding={bidding} />
      ) : (
        pending && <OwnBidCard bid={pending} request={request} />
      )}
      <RequestFacts request={request} />
      <PinMap pickup={pinOf(request, "pickup")} dropoff={pinOf(request, "dropoff")} />
      <PartyCard party={request.vendor} />
      {pending && pending.id === withdrawing && (
        <WithdrawDialog request={request} bidId={pending.id} onClose={() => setWithdrawing(undefined)} />
      )}
    </Screen>
  );
}

import { useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import type { CodeState, RequestDetail } from "@shared/contract/views";
import { HANDOVERS, isActive, type Handover } from "@shared/rules/lifecycle";
import { LIMITS } from "@shared/rules/limits";
import { formatPhone } from "@shared/rules/phone";
import {
  Button,
  ButtonRow,
  Card,
  IconButton,
  MenuRow,
  Notice,
  Pill,
  Row,
  Sheet,
  Stack,
  Text,
} from "@/components";
import { spacing } from "@/constants/theme";
import { capitalize, isolated, joinParts, plural, unbroken } from "@/domain/format";
import { triesLeft } from "@/domain/handover";
import { useClock } from "@/hooks/useClock";
import { useFormat } from "@/hooks/useFormat";
import { useOnline } from "@/hooks/useOnline";
import { useToast } from "@/hooks/useToast";
import { copyText, shareText } from "@/platform/share";
import { CodeDigits } from "./CodeDigits";
import { CodeQr } from "./CodeQr";
import { LockCountdown } from "./LockCountdown";
import { ReplaceCodeDialog } from "./ReplaceCodeDialog";

const ADVICE: Record<Handover, { vendor: string; holder: string }> = {
  pickup: {
    vendor: "Tell the courier as you hand the parcel over.",
    holder: "Give it to the courier only as you hand the parcel over.",
  },
  delivery: {
    vendor: "For the recipient only, never the courier.",
    holder: "Give it to the courier only once the parcel is in your hands.",
  },
};

interface CodeProps {
  request: RequestDetail;
  handover: Handover;
}

function WrongTries({ state }: { state: CodeState }): ReactElement | null {
  const left = useClock((now) => triesLeft(state, now));
  if (left === 0 && state.locked_until) {
    return (
      <Notice tone="warning" icon="lock" title={`Locked after ${LIMITS.codeTries} wrong tries.`}>
        The courier can try again in <LockCountdown until={state.locked_until} tone="warning" />.
      </Notice>
    );
  }
  return left < LIMITS.codeTries ? (
    <Text variant="small" color="warning">
      Entered wrongly {plural(LIMITS.codeTries - left, "time")}. {plural(left, "try", "tries")} left.
    </Text>
  ) : null;
}

function CodeCard({ request, handover }: CodeProps): ReactElement | null {
  const format = useFormat();
  const toast = useToast();
  const online = useOnline();
  const [open, setOpen] = useState<"qr" | "more" | "replace" | null>(null);
  const code = request[`${handover}_code`];
  const link = request[`${handover}_pass_url`];
  const state = request.handover?.[handover];
  if (!code || !link || !state?.qr) return null;

  const title = `${capitalize(handover)} code`;
  const live = !state.used_at && isActive(request.status);
  const message = `${isolated(request.vendor.business_name)}: the ${handover} code for parcel ${request.reference} is ${code}. ${ADVICE[handover].holder}\n${link}`;
  const recipient = joinParts([request.recipient_name, unbroken(formatPhone(request.recipient_phone))], ", ");
  const close = (): void => setOpen(null);
  const copied = (): void => toast.show("Code and link copied", { body: "Paste them into a message." });
  const failed = (): void =>
    toast.show("That could not be shared", { body: "Show the QR, or read the code out.", tone: "danger" });
  const send = (): void => void shareText(message).then((how) => how === "copied" && copied(), failed);
  const copy = (): void => void copyText(message).then(copied, failed).finally(close);

  return (
    <Card label={title}>
      <Row between>
        <Text variant="label">{title}</Text>
        <Row gap="none">
          {state.used_at ? (
            <Pill label={`Used ${format.when(state.used_at)}`} tone="success" />
          ) : (
            <Pill label={live ? "Not used yet" : "Never used"} />
          )}
          {live && (
            <Stack style={styles.more}>
              <IconButton
                icon="more-vertical"
                label={`More for the ${handover} code`}
                color="muted"
                onPress={() => setOpen("more")}
              />
            </Stack>
          )}
        </Row>
      </Row>
      <Row between wrap style={styles.code}>
        <CodeDigits code={code} spent={!live} />
        {live && (
          <ButtonRow style={styles.actions}>
            <Button
              title="QR"
              label={`Show the ${handover} QR`}
              icon="maximize"
              variant="outline"
              small
              grow
              onPress={() => setOpen("qr")}
            />
            <Button title="Send" label={`Send the ${handover} code`} icon="share" small grow onPress={send} />
          </ButtonRow>
        )}
      </Row>
      {live && (
        <>
          <Text variant="small" color="muted" selectable>
            {joinParts([ADVICE[handover].vendor, handover === "delivery" && recipient], "\n")}
          </Text>
          <WrongTries state={state} />
          <Sheet visible={open === "qr"} title={title} onClose={close}>
            <Stack align="center">
              <CodeQr text={state.qr} label={`QR of the ${handover} code`} />
              <CodeDigits code={code} />
              <Text variant="small" color="muted" center>
                {ADVICE[handover].vendor} A scan works with no signal.
              </Text>
            </Stack>
          </Sheet>
          <Sheet visible={open === "more"} title={title} onClose={close}>
            <MenuRow
              icon="copy"
              title="Copy code and link"
              hint="The link opens a page with the QR. It needs no account."
              onPress={copy}
            />
            <MenuRow
              icon="refresh-cw"
              title="Replace code"
              hint={online ? "If it reached the wrong person." : "Needs a connection."}
              danger
              disabled={!online}
              onPress={() => setOpen("replace")}
            />
          </Sheet>
          {open === "replace" && (
            <ReplaceCodeDialog requestId={request.id} handover={handover} onClose={close} />
          )}
        </>
      )}
    </Card>
  );
}

/** The Vendor's two codes. Draws nothing before the award. */
export function HandoverCodes({ request }: { request: RequestDetail }): ReactElement {
  return (
    <>
      {HANDOVERS.map((handover) => (
        <CodeCard key={handover} request={request} handover={handover} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  code: { columnGap: spacing.xxl },
  // On a small phone they go under the digits, and fill the line.
  actions: { flexGrow: 1, flexBasis: 180, maxWidth: 260 },
  // A thumb-sized target that does not make its row any taller.
  more: { marginVertical: -spacing.md, marginRight: -spacing.md },
});

import { useIsFocused } from "@react-navigation/native";
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from "react";
import { routes } from "@shared/contract";
import type { KnownPlace } from "@shared/contract/posting";
import type { DeliveryRequest } from "@shared/contract/views";
import type { RequestFields } from "@shared/rules/request";
import { Notice } from "@/components";
import { useProfile } from "@/contexts/SessionContext";
import { knownPin } from "@/domain/address-pin";
import { formMetres, hasContent, STEP } from "@/domain/request-form";
import { renewedTimes } from "@/domain/time-presets";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useAddressBook } from "@/hooks/usePostingAids";
import { useToast } from "@/hooks/useToast";
import { useWizard, type Wizard } from "@/hooks/useWizard";
import { useWrite } from "@/hooks/useWrite";
import { newKey } from "@/lib/api";
import { serverNow } from "@/lib/clock";
import { startDraft, useDraft } from "@/stores/draft";
import { showAllRequests } from "@/stores/request-filter";
import { EarlierRequests } from "./EarlierRequests";
import { WizardScreen } from "./WizardScreen";

function useSavedAsTyped({ form, step }: Wizard): void {
  useEffect(() => void useDraft.setState({ step }), [step]);
  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ values }) => useDraft.setState({ form: { ...values } }),
      }),
    [form],
  );
}

/** Fills in what can be guessed: the last pickup, and times counted from now. */
function useDefaults(
  { form, step, fill }: Wizard,
  lastPickup: KnownPlace | undefined,
  frozen: boolean,
): void {
  const focused = useIsFocused();
  const proposed = useRef("");

  const proposePickup = useEffectEvent((place: KnownPlace) => {
    const typed = form.getValues();
    // A saved list may be followed by a fresher one, which must not undo the Vendor's own choice.
    if (typed.pickup_address !== "" && (typed.pickup_address !== proposed.current || hasContent(typed)))
      return;
    proposed.current = place.address;
    fill({ pickup_pin: knownPin(place), pickup_address: place.address });
  });
  useEffect(() => {
    if (lastPickup) proposePickup(lastPickup);
  }, [lastPickup]);

  const proposeTimes = useEffectEvent(() => {
    // Times that have just been refused stay, so that the message under them makes sense.
    if (form.getFieldState("pickup_from").invalid) return;
    const typed = form.getValues();
    fill(renewedTimes(typed, serverNow(), formMetres(typed)) ?? {});
  });
  useEffect(() => {
    if (focused && step >= STEP.time && !frozen) proposeTimes();
  }, [focused, step, frozen]);
}

/** False once the draft that was sent has made way for another, which its answer must leave alone. */
function isAwaited(body: unknown): boolean {
  return useDraft.getState().unanswered?.body === body;
}

/** The wizard for a new request. It works on the saved draft, and posts it at most once. */
export function DraftWizard({ onRepeat }: { onRepeat: (request: DeliveryRequest) => void }): ReactElement {
  const navigation = useAppNavigation();
  const toast = useToast();
  const { currency } = useProfile();
  const [saved] = useState(useDraft.getState);
  const unanswered = useDraft((draft) => draft.unanswered);
  const wizard = useWizard({ values: saved.form, step: saved.step, currency });
  const [lastPickup] = useAddressBook().pickups;
  useSavedAsTyped(wizard);
  useDefaults(wizard, lastPickup, unanswered !== null);

  const post = useWrite(routes.postRequest, {
    onSuccess: ({ id, reference }, { body }) => {
      if (isAwaited(body)) {
        startDraft();
        showAllRequests();
        if (navigation.isFocused()) navigation.navigate("Requests");
      }
      toast.show(`Posted ${reference}`, {
        body: "Couriers nearby can bid now.",
        tone: "success",
        onPress: () => navigation.navigate("VendorRequest", { id }),
      });
    },
    onError: (error, { body }) => {
      if (error.retryable || error.code === "unauthenticated" || !isAwaited(body)) return;
      useDraft.setState({ unanswered: null });
      wizard.refuse(error);
    },
  });

  const send = (body: RequestFields): void => {
    const call = useDraft.getState().unanswered ?? { key: newKey(), body };
    useDraft.setState({ unanswered: call });
    post.mutate(call);
  };

  const inDoubt = unanswered !== null && !post.isPending;
  return (
    <WizardScreen
      wizard={wizard}
      frozen={unanswered !== null}
      submit={{
        title: inDoubt ? "Try again" : "Post request",
        loading: post.isPending,
        onPress: () => (unanswered ? send(unanswered.body) : wizard.finish(send)),
      }}
    >
      {inDoubt && (
        <Notice tone="danger" title="Not confirmed.">
          {`${post.error?.message ?? "The server had not answered."} It will not be posted twice.`}
        </Notice>
      )}
      {wizard.step === STEP.route && lastPickup && <EarlierRequests onChoose={onRepeat} />}
    </WizardScreen>
  );
}

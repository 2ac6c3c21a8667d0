import { useState, type ReactElement } from "react";
import { useController, useWatch } from "react-hook-form";
import type { Recipient } from "@shared/contract/posting";
import type { End } from "@shared/rules/distance";
import { formatPhone } from "@shared/rules/phone";
import { FormField } from "@/components";
import { matchingPlaces } from "@/domain/address-book";
import { knownPin } from "@/domain/address-pin";
import { useAddressBook } from "@/hooks/usePostingAids";
import type { Wizard } from "@/hooks/useWizard";
import { AddressField } from "./AddressField";
import { onReturn } from "./on-return";
import { PinPanel } from "./PinPanel";
import { SuggestField } from "./SuggestField";

function RecipientField({ wizard, known }: { wizard: Wizard; known: readonly Recipient[] }): ReactElement {
  const { form, fill } = wizard;
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control: form.control, name: "recipient_name" });

  const choose = (recipient: Recipient): void => {
    fill({ recipient_name: recipient.name, recipient_phone: formatPhone(recipient.phone) });
    // An address that is already there was typed on purpose: this parcel goes somewhere new.
    if (!form.getValues("dropoff_address").trim()) {
      fill({ dropoff_pin: knownPin(recipient), dropoff_address: recipient.address });
    }
  };

  return (
    <SuggestField
      ref={ref}
      label="Recipient's name"
      autoCapitalize="words"
      value={value}
      error={fieldState.error?.message}
      suggestions={(value.trim() ? matchingPlaces(known, value) : []).map((recipient) => ({
        icon: "user",
        title: recipient.name,
        detail: recipient.address,
        choose: () => choose(recipient),
      }))}
      onChangeText={onChange}
      {...onReturn(() => form.setFocus("recipient_phone"))}
    />
  );
}

export function RouteStep({ wizard }: { wizard: Wizard }): ReactElement {
  const { form } = wizard;
  const { pickups, recipients } = useAddressBook();
  const [end, setEnd] = useState<End | null>(null);
  const hasPickup = useWatch({ control: form.control, name: "pickup_address" }) !== "";
  return (
    <>
      <AddressField
        wizard={wizard}
        end="pickup"
        known={pickups}
        onFocus={() => setEnd("pickup")}
        onDone={() => form.setFocus("dropoff_address")}
      />
      <AddressField
        wizard={wizard}
        end="dropoff"
        known={recipients}
        onFocus={() => setEnd("dropoff")}
        onDone={() => form.setFocus("recipient_name")}
      />
      <PinPanel wizard={wizard} end={end ?? (hasPickup ? "dropoff" : "pickup")} onEnd={setEnd} />
      <RecipientField wizard={wizard} known={recipients} />
      <FormField
        control={form.control}
        name="recipient_phone"
        label="Recipient's phone"
        hint="Only the courier you accept will see it."
        inputMode="tel"
        autoComplete="off"
        {...onReturn(wizard.next)}
      />
    </>
  );
}

import { useState, type ReactElement } from "react";
import { useController, useWatch } from "react-hook-form";
import type { KnownPlace } from "@shared/contract/posting";
import type { End } from "@shared/rules/distance";
import { formatPhone } from "@shared/rules/phone";
import { placeName } from "@shared/rules/place-name";
import { Icon } from "@/components";
import { useProfile } from "@/contexts/SessionContext";
import { isRecipient, matchingPlaces } from "@/domain/address-book";
import { foundPin, knownPin, linkedPin, pinFor, type AddressPin } from "@/domain/address-pin";
import { END_WORDS } from "@/domain/request-form";
import { usePlaces } from "@/hooks/usePlaces";
import type { Wizard } from "@/hooks/useWizard";
import { onReturn } from "./on-return";
import { SuggestField, type Suggestion } from "./SuggestField";

const MOST_SUGGESTIONS = 5;

interface Props {
  wizard: Wizard;
  end: End;
  /** Where this end has been before, last used first. */
  known: readonly KnownPlace[];
  onFocus: () => void;
  onDone: () => void;
}

/** One end's address, which suggests the Vendor's own earlier places first, and then towns. */
export function AddressField({ wizard, end, known, onFocus, onDone }: Props): ReactElement {
  const { country } = useProfile();
  const { control } = wizard.form;
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name: `${end}_address` });
  const pin = pinFor(value, useWatch({ control, name: `${end}_pin` }));
  const [focused, setFocused] = useState(false);
  const searching = focused && !pin && value.trim() !== "";
  const towns = usePlaces(searching ? value : "").data ?? [];

  const settle = (chosen: AddressPin): void =>
    wizard.fill({ [`${end}_pin`]: chosen, [`${end}_address`]: chosen.address });

  const suggestions: Suggestion[] = [
    ...matchingPlaces(known, value).map((place): Suggestion => ({
      icon: "clock",
      title: place.address,
      detail: isRecipient(place) ? place.name : "Used before",
      choose: () => {
        settle(knownPin(place));
        if (isRecipient(place))
          wizard.fill({ recipient_name: place.name, recipient_phone: formatPhone(place.phone) });
      },
    })),
    ...(searching ? towns : []).map((place): Suggestion => ({
      icon: "map-pin",
      title: place.address,
      detail: placeName(place, country),
      choose: () => settle(foundPin(place, country)),
    })),
  ];

  return (
    <SuggestField
      ref={ref}
      label={END_WORDS[end]}
      aria-label={`${END_WORDS[end]} address`}
      placeholder={end === "pickup" ? "Street and town" : "Street and town, or a recipient"}
      value={value}
      error={fieldState.error?.message}
      suggestions={suggestions.slice(0, MOST_SUGGESTIONS)}
      right={
        <Icon
          name={pin && !fieldState.error ? "check-circle" : "search"}
          size={18}
          color={pin?.kind === "door" ? "accent" : "muted"}
        />
      }
      hint={pin && !value.trim() ? "The pin is set. Add the address for the courier to read." : undefined}
      onChangeText={(text) => {
        // A link typed by hand holds coordinates before it holds all of them.
        const linked = text.length === value.length + 1 ? null : linkedPin(text);
        if (linked) settle(linked);
        else onChange(text);
      }}
      onFocus={() => {
        setFocused(true);
        onFocus();
      }}
      onBlur={() => {
        setFocused(false);
        wizard.locate(end);
      }}
      {...onReturn(onDone)}
    />
  );
}

import type { ReactElement } from "react";
import type { Cells } from "@shared/contract/imports";
import type { KnownPlace } from "@shared/contract/posting";
import { MINUTE } from "@shared/rules/time";
import { wallTime } from "@shared/rules/wall-time";
import { Chips, Field, Text } from "@/components";
import { DateTimeField } from "@/components/DateTimeField";
import { SuggestField } from "@/components/post/SuggestField";
import { useProfile } from "@/contexts/SessionContext";
import { matchingPlaces } from "@/domain/address-book";
import { presetsAt, presetTimes, usualWindow, type Times } from "@/domain/time-presets";
import { useNow } from "@/hooks/useNow";

export interface Pickup {
  address: string;
  pin: string;
}

export function pickupAt(place: KnownPlace | undefined): Pickup {
  return {
    address: place?.address ?? "",
    pin: place?.precision === "exact" ? `${place.lat.toFixed(6)}, ${place.lng.toFixed(6)}` : "",
  };
}

/** The defaults as the cells that they stand in for, so that the server reads both alike. */
export function defaultCells(pickup: Pickup, times: Times, zone: string): Cells {
  const cell = (time: string): string => time && wallTime(Date.parse(time), zone);
  return {
    pickup_address: pickup.address,
    pickup_pin: pickup.pin,
    pickup_from: cell(times.pickup_from),
    deliver_by: cell(times.deliver_by),
  };
}

interface PickupProps {
  value: Pickup;
  known: readonly KnownPlace[];
  onChange: (pickup: Pickup) => void;
}

export function DefaultPickup({ value, known, onChange }: PickupProps): ReactElement {
  return (
    <>
      <Text variant="heading" role="heading">
        For rows with no pickup
      </Text>
      <SuggestField
        label="Default pickup address"
        placeholder="Street and town"
        value={value.address}
        suggestions={matchingPlaces(known, value.address).map((place) => ({
          icon: "clock",
          title: place.address,
          detail: "Used before",
          choose: () => onChange(pickupAt(place)),
        }))}
        // A new address must never inherit the old one's door.
        onChangeText={(address) => onChange({ address, pin: "" })}
      />
      <Field
        label="Default pickup pin"
        optional
        hint="Coordinates, a map link or a plus code."
        autoCapitalize="none"
        autoCorrect={false}
        value={value.pin}
        onChangeText={(pin) => onChange({ ...value, pin })}
      />
    </>
  );
}

export function DefaultTimes({
  value,
  onChange,
}: {
  value: Times;
  onChange: (times: Times) => void;
}): ReactElement {
  const presets = presetsAt(useNow(MINUTE), useProfile().time_zone);
  return (
    <>
      <Text variant="heading" role="heading">
        For rows with no time
      </Text>
      <Chips
        label="Default times"
        options={presets}
        value={value.preset}
        onChange={(preset) => {
          const chosen = presets.find((option) => option.value === preset);
          if (chosen) onChange(presetTimes(preset, chosen.pickup, usualWindow(null)));
        }}
      />
      <DateTimeField
        label="Default pickup from"
        value={value.pickup_from}
        onChange={(pickup_from) => onChange({ ...value, preset: null, pickup_from })}
      />
      <DateTimeField
        label="Default deliver by"
        value={value.deliver_by}
        onChange={(deliver_by) => onChange({ ...value, preset: null, deliver_by })}
      />
    </>
  );
}

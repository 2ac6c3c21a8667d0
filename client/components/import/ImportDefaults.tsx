import type { ReactElement } from "react";
import type { Cells, ImportRow } from "@shared/contract/imports";
import type { KnownPlace } from "@shared/contract/posting";
import { CELL_LENGTH } from "@shared/rules/import";
import { SIZES, type Size } from "@shared/rules/request";
import { iso, MINUTE } from "@shared/rules/time";
import { soon } from "@shared/rules/usual-times";
import { wallTime } from "@shared/rules/wall-time";
import { Chips, Field, Labelled, Text } from "@/components";
import { DateTimeField } from "@/components/DateTimeField";
import { SuggestField } from "@/components/post/SuggestField";
import { useProfile } from "@/contexts/SessionContext";
import { matchingPlaces } from "@/domain/address-book";
import { SIZE_WORDS } from "@/domain/status";
import { presetsAt, type Preset } from "@/domain/time-presets";
import { useNow } from "@/hooks/useNow";

const SIZE_OPTIONS = SIZES.map((size) => ({ value: size, label: SIZE_WORDS[size].label }));

interface Pickup {
  address: string;
  pin: string;
}

export function pickupAt(place: KnownPlace | undefined): Pickup {
  return {
    address: place?.address ?? "",
    pin: place?.precision === "exact" ? `${place.lat.toFixed(6)}, ${place.lng.toFixed(6)}` : "",
  };
}

/** What stands in for the cells that rows leave out. The server proposes any time that is "". */
interface Defaults {
  /** Until it is set, the last one used. */
  pickup?: Pickup;
  size: Size | null;
  description: string;
  preset: Preset | null;
  pickup_from: string;
  deliver_by: string;
}

export const FIRST_DEFAULTS: Defaults = {
  size: null,
  description: "",
  preset: "soon",
  pickup_from: "",
  deliver_by: "",
};

/** The defaults as the cells that they stand in for, so that the server reads both alike. */
export function defaultCells(defaults: Defaults, pickup: Pickup, zone: string): Cells {
  const cell = (time: string): string => time && wallTime(Date.parse(time), zone);
  return {
    pickup_address: pickup.address,
    pickup_pin: pickup.pin,
    size: defaults.size ?? "",
    description: defaults.description,
    pickup_from: cell(defaults.pickup_from),
    deliver_by: cell(defaults.deliver_by),
  };
}

interface PickupProps {
  value: Pickup;
  known: readonly KnownPlace[];
  onChange: (pickup: Pickup) => void;
}

function DefaultPickup({ value, known, onChange }: PickupProps): ReactElement {
  return (
    <>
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

interface ChoiceProps {
  value: Defaults;
  onChange: (changes: Partial<Defaults>) => void;
}

function DefaultTimes({ value, onChange }: ChoiceProps): ReactElement {
  const now = useNow(MINUTE);
  const presets = presetsAt(now, useProfile().time_zone);
  return (
    <>
      <Labelled label="Default times">
        <Chips
          label="Default times"
          options={presets}
          value={value.preset}
          onChange={(preset) => {
            // Soon is left to the server, so that it is counted anew each time the file is read.
            const chosen = presets.find((option) => option.value === preset && preset !== "soon");
            onChange({ preset, pickup_from: chosen ? iso(chosen.pickup) : "", deliver_by: "" });
          }}
        />
      </Labelled>
      <DateTimeField
        label="Default pickup from"
        value={value.preset === "soon" ? iso(soon(now)) : value.pickup_from}
        onChange={(pickup_from) => onChange({ preset: null, pickup_from })}
      />
      <DateTimeField
        label="Default deliver by"
        optional
        hint="Otherwise two hours after each pickup, and more for a long way."
        value={value.deliver_by}
        onChange={(deliver_by) => onChange({ deliver_by })}
      />
    </>
  );
}

interface Props extends ChoiceProps {
  rows: ImportRow[];
  pickup: Pickup;
  known: readonly KnownPlace[];
}

/** Asks once for whatever the rows leave out. */
export function ImportDefaults({ rows, pickup, known, value, onChange }: Props): ReactElement | null {
  const lacked = new Set(rows.flatMap(({ lacks }) => lacks));
  if (lacked.size === 0) return null;
  return (
    <>
      <Text variant="heading" role="heading">
        Where a row does not say
      </Text>
      {lacked.has("pickup_address") && (
        <DefaultPickup value={pickup} known={known} onChange={(chosen) => onChange({ pickup: chosen })} />
      )}
      {lacked.has("size") && (
        <Labelled label="Default size">
          <Chips
            label="Default size"
            compact
            options={SIZE_OPTIONS}
            value={value.size}
            onChange={(size) => onChange({ size })}
          />
        </Labelled>
      )}
      {lacked.has("description") && (
        <Field
          label="Default description"
          maxLength={CELL_LENGTH}
          value={value.description}
          onChangeText={(description) => onChange({ description })}
        />
      )}
      {(lacked.has("pickup_from") || lacked.has("deliver_by")) && (
        <DefaultTimes value={value} onChange={onChange} />
      )}
    </>
  );
}

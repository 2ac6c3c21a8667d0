import { useQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { Controller, useWatch, type Control } from "react-hook-form";
import type { Role } from "@shared/rules/lifecycle";
import { placeName } from "@shared/rules/place-name";
import { VEHICLES } from "@shared/rules/profile";
import { VEHICLE_WORDS } from "@/domain/status";
import { useDebounced } from "@/hooks/useDebounced";
import { resolvePlace } from "@/hooks/usePlaces";
import type { ProfileValues } from "@/hooks/useProfileForm";
import { Chips } from "../Chips";
import { FormField } from "../Field";
import { Labelled } from "../Labelled";

const VEHICLE_OPTIONS = VEHICLES.map((value) => ({ value, label: VEHICLE_WORDS[value] }));

/** Says which town the name is taken for, since the currency, the time zone and the phone's country follow from it. */
function BaseCityField({ control }: { control: Control<ProfileValues> }): ReactElement {
  const typed = useDebounced(useWatch({ control, name: "base_city" }).trim());
  const { data: town } = useQuery({
    queryKey: ["town", typed],
    queryFn: () => resolvePlace(typed),
    enabled: typed !== "",
  });
  const hint = town
    ? `${placeName(town)}. Not that one? Add the region or country.`
    : "The town that you work from.";
  return (
    <FormField control={control} name="base_city" label="Base city" hint={hint} autoCapitalize="words" />
  );
}

export function ProfileFields({
  role,
  control,
}: {
  role: Role;
  control: Control<ProfileValues>;
}): ReactElement {
  return (
    <>
      <FormField
        control={control}
        name="display_name"
        label="Your name"
        autoComplete="name"
        autoCapitalize="words"
      />
      <FormField
        control={control}
        name="business_name"
        label={role === "vendor" ? "Business name" : "Business or fleet name"}
        autoCapitalize="words"
      />
      <BaseCityField control={control} />
      <FormField
        control={control}
        name="phone"
        label="Phone"
        hint="Shown only to the other party of an awarded job."
        inputMode="tel"
        autoComplete="tel"
      />
      {role === "operator" && (
        <Controller
          control={control}
          name="vehicle_type"
          render={({ field, fieldState }) => (
            <Labelled label="Vehicle" error={fieldState.error?.message}>
              <Chips
                label="Vehicle"
                options={VEHICLE_OPTIONS}
                value={field.value}
                onChange={field.onChange}
              />
            </Labelled>
          )}
        />
      )}
    </>
  );
}

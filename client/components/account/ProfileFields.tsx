import type { ReactElement } from "react";
import { Controller, type Control } from "react-hook-form";
import type { Role } from "@shared/rules/lifecycle";
import { VEHICLES } from "@shared/rules/profile";
import { VEHICLE_WORDS } from "@/domain/status";
import type { ProfileValues } from "@/hooks/useProfileForm";
import { Chips } from "../Chips";
import { FormField } from "../Field";
import { Labelled } from "../Labelled";

const VEHICLE_OPTIONS = VEHICLES.map((value) => ({ value, label: VEHICLE_WORDS[value] }));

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
      <FormField
        control={control}
        name="base_city"
        label="Base city"
        hint="Add the region or country if several share the name."
        autoCapitalize="words"
      />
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

import { zodResolver } from "@hookform/resolvers/zod";
import { useForm, type UseFormReturn } from "react-hook-form";
import { z } from "zod";
import { routes } from "@shared/contract";
import type { Profile } from "@shared/contract/account";
import type { Role } from "@shared/rules/lifecycle";
import { formatPhone, readPhone } from "@shared/rules/phone";
import { profileFields, profileProblems } from "@shared/rules/profile";
import { keepProfile } from "@/lib/account";
import { api, ApiError } from "@/lib/api";
import { showRefusal } from "@/lib/form-errors";
import { resolvePlace } from "./usePlaces";

/** The phone is as typed, and is read once the base city has given its country. */
const typedProfile = profileFields
  .extend({ phone: z.string().trim().min(1, "Enter a phone number.") })
  .superRefine(
    (profile, context) => {
      for (const [name, message] of Object.entries(profileProblems(profile)))
        context.addIssue({ code: "custom", path: [name], message });
    },
    { when: () => true },
  );
export type ProfileValues = z.output<typeof typedProfile>;

const BLANK = { display_name: "", business_name: "", base_city: "", phone: "", vehicle_type: null };

interface ProfileForm {
  form: UseFormReturn<ProfileValues>;
  submit: () => void;
}

/** Creates a profile of `role`, or edits the `existing` one. */
export function useProfileForm(role: Role, existing?: Profile, onSaved?: () => void): ProfileForm {
  const form = useForm<ProfileValues>({
    resolver: zodResolver(typedProfile),
    defaultValues: existing ? { ...existing, phone: formatPhone(existing.phone) } : { ...BLANK, role },
  });

  const save = async (values: ProfileValues): Promise<void> => {
    // Looking an unchanged city up again could only move it.
    const unmoved = existing?.base_city === values.base_city;
    const town = unmoved ? existing : await resolvePlace(values.base_city);
    if (!town)
      return form.setError("base_city", { message: "We do not know that town. Try the nearest larger one." });
    const phone = readPhone(values.phone, town.country);
    if (phone.problem !== undefined)
      return form.setError("phone", { message: phone.problem }, { shouldFocus: true });
    const body = { ...values, phone: phone.value };
    await keepProfile(await (existing ? api(routes.editProfile, { body }) : create(body)));
    onSaved?.();
  };

  return {
    form,
    submit: form.handleSubmit((values) => save(values).catch((error: ApiError) => showRefusal(form, error))),
  };
}

/** An earlier try may have worked though its answer was lost, or another device got there first. */
function create(body: ProfileValues): Promise<Profile> {
  return api(routes.createProfile, { body }).catch((error: unknown) => {
    if (error instanceof ApiError && error.code === "profile_exists") return api(routes.getProfile);
    throw error;
  });
}

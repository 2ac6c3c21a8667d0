import { useEffect, useState, type ReactElement } from "react";
import { Button, ErrorNotice, FormField, Screen } from "@/components";
import { ProfileFields } from "@/components/account/ProfileFields";
import { LeaveGuard } from "@/components/LeaveGuard";
import { useProfile } from "@/contexts/SessionContext";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useProfileForm } from "@/hooks/useProfileForm";
import { useToast } from "@/hooks/useToast";

export function EditProfileScreen(): ReactElement {
  const navigation = useAppNavigation();
  const profile = useProfile();
  const toast = useToast();
  const [saved, setSaved] = useState(false);
  const { form, submit } = useProfileForm(profile.role, profile, () => setSaved(true));
  const { isDirty, isSubmitting, errors } = form.formState;

  useEffect(() => {
    if (!saved) return;
    toast.show("Profile saved");
    navigation.navigate("Account");
  }, [saved, toast, navigation]);

  return (
    <Screen footer={<Button title="Save" grow loading={isSubmitting} onPress={submit} />}>
      <ErrorNotice error={errors.root} />
      <ProfileFields role={profile.role} control={form.control} />
      <FormField
        control={form.control}
        name="time_zone"
        label="Time zone"
        hint="Times and figures are shown in it. For example Europe/London."
        autoCapitalize="none"
        autoCorrect={false}
      />
      {profile.role === "vendor" && (
        <FormField
          control={form.control}
          name="currency"
          label="Currency"
          hint="For new requests. For example GBP."
          autoCapitalize="characters"
          autoCorrect={false}
        />
      )}
      <LeaveGuard when={isDirty && !saved} />
    </Screen>
  );
}

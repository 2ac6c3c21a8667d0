import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { routes } from "@shared/contract";
import { Button, ErrorNotice, FormField, Screen } from "@/components";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useToast } from "@/hooks/useToast";
import { useWrite } from "@/hooks/useWrite";
import { showRefusal } from "@/lib/form-errors";

export function ChangePasswordScreen(): ReactElement {
  const navigation = useAppNavigation();
  const toast = useToast();
  const form = useForm({
    resolver: zodResolver(routes.changePassword.body),
    defaultValues: { password: "", new_password: "" },
  });
  const write = useWrite(routes.changePassword, {
    onSuccess: () => {
      toast.show("Password changed");
      navigation.navigate("Account");
    },
    onError: (error) => showRefusal(form, error),
  });
  const submit = form.handleSubmit((body) => write.mutate({ body }));
  return (
    <Screen footer={<Button title="Change password" grow loading={write.isPending} onPress={submit} />}>
      <ErrorNotice error={form.formState.errors.root} />
      <FormField
        control={form.control}
        name="password"
        label="Current password"
        password
        autoComplete="current-password"
        onSubmitEditing={() => form.setFocus("new_password")}
      />
      <FormField
        control={form.control}
        name="new_password"
        label="New password"
        hint="At least 8 characters. Your other devices will be signed out."
        password
        autoComplete="new-password"
        onSubmitEditing={() => submit()}
      />
    </Screen>
  );
}

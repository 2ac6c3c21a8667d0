import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement, ReactNode } from "react";
import { useForm } from "react-hook-form";
import { routes } from "@shared/contract";
import { useWrite } from "@/hooks/useWrite";
import { showRefusal } from "@/lib/form-errors";
import { build } from "@/platform/build";
import { beginSession } from "@/stores/session";
import { Button } from "../Button";
import { FormField } from "../Field";
import { IconDisc } from "../Icon";
import { Stack } from "../Layout";
import { ErrorNotice } from "../Notice";
import { Text } from "../Text";
import { AuthPage } from "./AuthPage";
import { ServerAddress } from "./ServerAddress";

interface Props {
  creating?: boolean;
  title: string;
  tagline: string;
  notice?: ReactNode;
  /** The link to the other of the two screens. */
  children: ReactNode;
}

export function CredentialsForm({ creating, title, tagline, notice, children }: Props): ReactElement {
  const route = creating ? routes.signUp : routes.signIn;
  const form = useForm({ resolver: zodResolver(route.body), defaultValues: { email: "", password: "" } });
  const write = useWrite(route, { onSuccess: beginSession, onError: (error) => showRefusal(form, error) });
  const submit = form.handleSubmit((body) => write.mutate({ body }));

  return (
    <AuthPage>
      <Stack gap="sm" align="center">
        <IconDisc name="package" size={72} />
        <Text variant="display" role="heading" center>
          {title}
        </Text>
        <Text color="muted" center>
          {tagline}
        </Text>
      </Stack>
      {notice}
      <ErrorNotice error={form.formState.errors.root} />
      <FormField
        control={form.control}
        name="email"
        label="E-mail"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus("password")}
      />
      <FormField
        control={form.control}
        name="password"
        label="Password"
        password
        hint={creating ? "At least 8 characters." : undefined}
        autoComplete={creating ? "new-password" : "current-password"}
        enterKeyHint="go"
        onSubmitEditing={() => submit()}
      />
      <Button title={creating ? "Create account" : "Sign in"} loading={write.isPending} onPress={submit} />
      <Stack gap="none" align="center">
        {children}
        {build.canChangeServer && <ServerAddress />}
      </Stack>
    </AuthPage>
  );
}

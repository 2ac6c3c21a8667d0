import type { ReactElement } from "react";
import { Button } from "@/components";
import { CredentialsForm } from "@/components/account/CredentialsForm";
import { useAppNavigation } from "@/hooks/useAppNavigation";

export function SignUpScreen(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <CredentialsForm creating title="Join Courier" tagline="One account sends parcels, or delivers them.">
      <Button
        title="I already have an account"
        variant="plain"
        small
        onPress={() => navigation.navigate("SignIn")}
      />
    </CredentialsForm>
  );
}

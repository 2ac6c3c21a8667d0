import type { ReactElement } from "react";
import { Button, Notice } from "@/components";
import { CredentialsForm } from "@/components/account/CredentialsForm";
import { useSession } from "@/contexts/SessionContext";
import { useAppNavigation } from "@/hooks/useAppNavigation";

export function SignInScreen(): ReactElement {
  const navigation = useAppNavigation();
  const { expired } = useSession();
  return (
    <CredentialsForm
      title="Courier"
      tagline="Post a delivery, compare bids, and follow it to the door."
      notice={expired && <Notice>You were signed out. Sign in again to carry on where you left off.</Notice>}
    >
      <Button
        title="New here? Create an account"
        variant="plain"
        small
        onPress={() => navigation.navigate("SignUp")}
      />
    </CredentialsForm>
  );
}

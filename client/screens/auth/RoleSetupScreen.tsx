import { useEffect, useState, type ReactElement } from "react";
import { BackHandler } from "react-native";
import { ROLES, type Role } from "@shared/rules/lifecycle";
import { Button, ButtonRow, ErrorNotice, Pill, Row, Text } from "@/components";
import { AuthPage } from "@/components/account/AuthPage";
import { ProfileFields } from "@/components/account/ProfileFields";
import { RoleCard } from "@/components/account/RoleCard";
import { ThemeProvider } from "@/contexts/ThemeContext";
import { ROLE_WORDS } from "@/domain/status";
import { useProfileForm } from "@/hooks/useProfileForm";
import { signOut } from "@/lib/account";

export function RoleSetupScreen(): ReactElement {
  // One form for both roles, so that changing one's mind loses nothing typed.
  const { form, submit } = useProfileForm("vendor");
  const [role, setRole] = useState<Role | null>(null);
  const choose = (chosen: Role): void => {
    form.setValue("role", chosen);
    form.setValue("vehicle_type", null);
    setRole(chosen);
  };

  useEffect(() => {
    if (!role || process.env.EXPO_OS !== "android") return;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      setRole(null);
      return true;
    });
    return () => subscription.remove();
  }, [role]);

  if (!role) {
    return (
      <AuthPage>
        <Text variant="title" center>
          How will you use Courier?
        </Text>
        <Text color="muted" center>
          An account keeps its role. To do both, use a second account.
        </Text>
        {ROLES.map((each) => (
          <ThemeProvider key={each} role={each}>
            <RoleCard role={each} onPress={() => choose(each)} />
          </ThemeProvider>
        ))}
        <Button title="Sign out" variant="plain" small onPress={signOut} />
      </AuthPage>
    );
  }
  return (
    <ThemeProvider role={role}>
      <AuthPage>
        <Row between>
          <Text variant="title">About you</Text>
          <Pill label={ROLE_WORDS[role]} tone="accent" />
        </Row>
        <ProfileFields role={role} control={form.control} />
        <ErrorNotice error={form.formState.errors.root} />
        <ButtonRow>
          <Button title="Back" variant="outline" grow onPress={() => setRole(null)} />
          <Button title="Finish" grow loading={form.formState.isSubmitting} onPress={submit} />
        </ButtonRow>
      </AuthPage>
    </ThemeProvider>
  );
}

import { useState, type ReactElement, type ReactNode } from "react";
import { Avatar, Card, Chips, Divider, MenuRow, Pill, Row, Screen, Stack, Text } from "@/components";
import { DeleteAccountDialog } from "@/components/account/DeleteAccountDialog";
import { NotificationSettings } from "@/components/account/NotificationSettings";
import { SignOut } from "@/components/account/SignOut";
import { useProfile } from "@/contexts/SessionContext";
import { ROLE_WORDS } from "@/domain/status";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { usePreferences, type ThemeChoice } from "@/stores/preferences";

const THEMES: { value: ThemeChoice; label: string }[] = [
  { value: "system", label: "System" },
  { value: "light", label: "Light" },
  { value: "dark", label: "Dark" },
];

function Section({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <Stack gap="sm">
      <Text variant="small" color="muted" role="heading" bold>
        {title}
      </Text>
      {children}
    </Stack>
  );
}

export function AccountScreen(): ReactElement {
  const navigation = useAppNavigation();
  const profile = useProfile();
  const theme = usePreferences((preferences) => preferences.theme);
  const [deleting, setDeleting] = useState(false);
  return (
    <Screen>
      <Stack gap="xl">
        <Card roomy>
          <Row gap="lg" align="flex-start">
            <Avatar name={profile.business_name} size={56} />
            <Stack gap="xs" grow>
              <Text variant="figure">{profile.business_name}</Text>
              <Row wrap>
                <Text variant="small">{profile.display_name}</Text>
                <Pill label={ROLE_WORDS[profile.role]} tone="accent" />
              </Row>
              <Text variant="small" color="muted">
                {profile.email}
              </Text>
            </Stack>
          </Row>
        </Card>
        <Section title="Profile">
          <Card>
            <MenuRow icon="user" title="Edit profile" onPress={() => navigation.navigate("EditProfile")} />
            <Divider />
            <MenuRow
              icon="lock"
              title="Change password"
              onPress={() => navigation.navigate("ChangePassword")}
            />
          </Card>
        </Section>
        <Section title="Notifications">
          <NotificationSettings />
        </Section>
        <Section title="Theme">
          <Chips
            label="Theme"
            options={THEMES}
            value={theme}
            onChange={(chosen) => usePreferences.setState({ theme: chosen })}
          />
        </Section>
        <Card>
          <SignOut>{(signOut) => <MenuRow icon="log-out" title="Sign out" onPress={signOut} />}</SignOut>
          <Divider />
          <MenuRow icon="trash-2" title="Delete account" danger onPress={() => setDeleting(true)} />
        </Card>
        <Text variant="caption" color="muted" center>
          Place names from GeoNames (geonames.org), under CC BY 4.0. Map outlines from Natural Earth.
        </Text>
      </Stack>
      {deleting && <DeleteAccountDialog onClose={() => setDeleting(false)} />}
    </Screen>
  );
}

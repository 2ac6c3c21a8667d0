import { useState, type ReactElement } from "react";
import { Pressable, StyleSheet, Switch, View } from "react-native";
import { routes } from "@shared/contract";
import { sizes, spacing, switchThumb } from "@/constants/theme";
import { useProfile } from "@/contexts/SessionContext";
import { useTheme } from "@/contexts/ThemeContext";
import { askForPush, usePushToken } from "@/hooks/usePushPermission";
import { useWrite } from "@/hooks/useWrite";
import { keepProfile } from "@/lib/account";
import { push } from "@/platform/push";
import { Card } from "../Card";
import { Icon, type IconName } from "../Icon";
import { Divider, Stack } from "../Layout";
import { MenuRow } from "../MenuRow";
import { ErrorNotice } from "../Notice";
import { Text } from "../Text";

function AlertSwitch({
  name,
  icon,
  title,
}: {
  name: "notify_bids" | "notify_jobs";
  icon: IconName;
  title: string;
}): ReactElement {
  const { colors } = useTheme();
  const saved = useProfile()[name];
  const write = useWrite(routes.editProfile, { onSuccess: keepProfile });
  // It moves at once, and moves back if the server does not take it.
  const [wanted, setWanted] = useState(saved);
  const toggle = (): void => {
    setWanted(!saved);
    write.mutate({ body: { [name]: !saved } });
  };
  return (
    <>
      <Pressable accessible={false} tabIndex={-1} onPress={toggle} style={styles.row}>
        <Icon name={icon} color="muted" />
        <Stack grow>
          <Text>{title}</Text>
        </Stack>
        <View>
          <Switch
            aria-label={title}
            value={write.isPending ? wanted : saved}
            onValueChange={toggle}
            trackColor={{ false: colors.outline, true: colors.accent }}
            {...switchThumb}
          />
        </View>
      </Pressable>
      <ErrorNotice error={write.error} />
    </>
  );
}

export function NotificationSettings(): ReactElement {
  const token = usePushToken();
  const [refused, setRefused] = useState(false);
  const allow = async (): Promise<void> => {
    if (await askForPush()) return;
    setRefused(true);
    await push.openSettings?.();
  };
  return (
    <Card>
      <AlertSwitch name="notify_bids" icon="tag" title="Bids and awards" />
      <Divider />
      <AlertSwitch name="notify_jobs" icon="truck" title="Delivery updates" />
      {token === null && (
        <>
          <Divider />
          <MenuRow
            icon="bell-off"
            title="Allow notifications"
            hint={
              refused && !push.openSettings
                ? "Your browser blocks them. Allow them in this site's settings, beside the address bar."
                : "Until then, alerts show as banners inside the app."
            }
            onPress={allow}
          />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.input, flexDirection: "row", alignItems: "center", gap: spacing.md },
});

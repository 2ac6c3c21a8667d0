import { useIsFocused } from "@react-navigation/native";
import { useEffect, useState, type ReactElement } from "react";
import { routes } from "@shared/contract";
import type { Alert } from "@shared/contract/notifications";
import { Card, EmptyState, IconDisc, List, Pill, Row, Stack, Text } from "@/components";
import { TONE_ICONS } from "@/components/Notice";
import { useProfile } from "@/contexts/SessionContext";
import { alertScreen, alertTone } from "@/domain/alerts";
import { capitalize } from "@/domain/format";
import { useAlerts } from "@/hooks/useAlerts";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useFormat } from "@/hooks/useFormat";
import { useOnline } from "@/hooks/useOnline";
import { api } from "@/lib/api";
import { refresh } from "@/lib/query-client";
import { keys } from "@/lib/query-keys";

function AlertCard({ alert, fresh }: { alert: Alert; fresh: boolean }): ReactElement {
  const navigation = useAppNavigation();
  const { role } = useProfile();
  const format = useFormat();
  const tone = alertTone(alert.kind);
  return (
    <Card onPress={() => navigation.navigate(alertScreen(alert.kind, role), { id: alert.request_id })}>
      <Row gap="md" align="flex-start">
        <IconDisc name={TONE_ICONS[tone]} tone={tone} size={40} />
        <Stack gap="none" grow>
          <Row between align="flex-start">
            <Text variant="label">{alert.title}</Text>
            {fresh && <Pill label="New" tone="accent" />}
          </Row>
          <Text variant="small">{alert.body}</Text>
          <Text variant="caption" color="muted">
            {capitalize(format.dayTime(alert.created_at))}
          </Text>
        </Stack>
      </Row>
    </Card>
  );
}

export function AlertsScreen(): ReactElement {
  const alerts = useAlerts();
  const online = useOnline();
  const focused = useIsFocused();
  const newestUnread = alerts.items.find(({ read_at }) => !read_at)?.id;
  useEffect(() => {
    if (!newestUnread || !online || !focused) return;
    // If it fails, they simply stay unread.
    api(routes.markAlertsRead, { body: { up_to: newestUnread } }).then(
      () => refresh(keys.alerts),
      () => undefined,
    );
  }, [newestUnread, online, focused]);

  // Those read on this visit keep their mark until the next.
  const [lastRead] = useState(
    () => alerts.items.find(({ read_at }) => read_at)?.id ?? (alerts.data ? 0 : Infinity),
  );
  const isFresh = ({ id, read_at }: Alert): boolean => !read_at || id > lastRead;
  return (
    <List
      query={alerts}
      items={alerts.items}
      keyOf={({ id }) => String(id)}
      renderItem={(alert) => <AlertCard alert={alert} fresh={isFresh(alert)} />}
      empty={
        <EmptyState icon="bell" title="No alerts yet" hint="News of your bids and deliveries is kept here." />
      }
    />
  );
}

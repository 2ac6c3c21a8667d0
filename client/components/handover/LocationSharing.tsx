import type { ReactElement } from "react";
import { LIMITS } from "@shared/rules/limits";
import { Button, ConfirmDialog, Icon, Notice, Row, Text } from "@/components";
import { useClock } from "@/hooks/useClock";
import { useOnline } from "@/hooks/useOnline";
import { locationSettings } from "@/platform/location";
import { FEEDS_IN_BACKGROUND } from "@/platform/position-feed";
import { askForLocation, checkLocation, useLocationAccess } from "@/stores/location-access";
import { usePingQueue } from "@/stores/queues";

const WHEN = FEEDS_IN_BACKGROUND ? "also while Courier is in the background" : "as long as this page is open";

export const WHY_LOCATION = `The sender sees where you are from pickup until delivery, ${WHEN}. They see no trail, and nothing before or after.`;

/** Says why, before the system asks. */
export function LocationDialog({ onClose }: { onClose: () => void }): ReactElement {
  return (
    <ConfirmDialog
      title="Share your location on the trip"
      message={`${WHY_LOCATION} The trip cannot start without it.`}
      confirmLabel="Continue"
      onConfirm={() => void askForLocation().finally(onClose)}
      onCancel={onClose}
    />
  );
}

export function LocationDenied({ consequence }: { consequence: string }): ReactElement {
  const { directions, open } = locationSettings;
  return (
    <Notice
      tone="warning"
      icon="map-pin"
      title="Location is not allowed."
      action={
        <Button
          title={open ? "Open settings" : "Check again"}
          variant="outline"
          small
          onPress={() => void (open ?? checkLocation)()}
        />
      }
    >
      {`${consequence} ${directions}`}
    </Notice>
  );
}

/** Whether the sender can see the parcel, while it is being carried. */
export function SharingStatus(): ReactElement | null {
  const access = useLocationAccess();
  const online = useOnline();
  const lastAt = usePingQueue(({ last }) => last?.recorded_at);
  // Fixes are stamped by the device's own clock.
  const stale = useClock(() => Date.now() - Date.parse(lastAt ?? "") > LIMITS.staleLocation);
  if (access === "denied") return <LocationDenied consequence="The sender cannot follow the parcel." />;
  if (access === "undetermined") {
    return (
      <Notice
        icon="map-pin"
        action={
          <Button title="Allow location" variant="outline" small onPress={() => void askForLocation()} />
        }
      >
        {WHY_LOCATION}
      </Notice>
    );
  }
  const working = lastAt && !stale;
  const doing = online ? "Sharing your location" : "Saving your location until you have signal";
  const sharing = FEEDS_IN_BACKGROUND ? doing : `${doing}. Keep this page open.`;
  return (
    <Row role="status">
      <Icon name="radio" size={16} color={working ? "accent" : "warning"} />
      <Text variant="small" color={working ? "muted" : "warning"}>
        {working ? sharing : "Looking for your position. Is location switched on?"}
      </Text>
    </Row>
  );
}

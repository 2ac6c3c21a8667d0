import type { ReactElement } from "react";
import type { RequestDetail } from "@shared/contract/views";
import { pinOf, type End } from "@shared/rules/distance";
import { isOverdue } from "@shared/rules/lifecycle";
import { formatPhone } from "@shared/rules/phone";
import { Button, Card, Pill, Row, Stack, Text } from "@/components";
import { joinParts, unbroken } from "@/domain/format";
import { useClock } from "@/hooks/useClock";
import { useFormat } from "@/hooks/useFormat";
import { callPhone, openDirections } from "@/platform/other-apps";

/** One end of a job: where it is, who is there, and the ways to reach both. */
export function StopCard({ request, end }: { request: RequestDetail; end: End }): ReactElement {
  const format = useFormat();
  const overdue = useClock((now) => end === "dropoff" && isOverdue(request, now));
  const { title, time, name, phone } =
    end === "pickup"
      ? {
          title: "Pickup",
          time: `from ${format.when(request.pickup_from)}`,
          name: request.vendor.business_name,
          phone: request.vendor.phone,
        }
      : {
          title: "Drop-off",
          time: `by ${format.when(request.deliver_by)}`,
          name: request.recipient_name,
          phone: request.recipient_phone,
        };
  const address = request[`${end}_address`];
  // The middle of the town is no place to be led to.
  const approximate = request[`${end}_precision`] === "city";
  const { lat, lng } = pinOf(request, end);

  return (
    <Card label={title}>
      <Stack gap="none">
        <Row between>
          <Text variant="caption" color="muted">{`${title.toUpperCase()} · ${time}`}</Text>
          {overdue && <Pill label="Overdue" tone="warning" />}
        </Row>
        <Text variant="strong" selectable>
          {address}
        </Text>
        <Text variant="small" color="muted">
          {joinParts([name, unbroken(formatPhone(phone))])}
        </Text>
        {approximate && (
          <Text variant="small" color="warning">
            The pin is approximate: go by the address.
          </Text>
        )}
      </Stack>
      <Row wrap>
        <Button
          title="Navigate"
          label={`Navigate to the ${title.toLowerCase()}`}
          icon="navigation"
          variant="outline"
          small
          onPress={() => void openDirections(approximate ? address : `${lat},${lng}`)}
        />
        {phone ? (
          <Button
            title="Call"
            label={`Call ${name}`}
            icon="phone"
            variant="outline"
            small
            onPress={() => callPhone(phone)}
          />
        ) : null}
      </Row>
    </Card>
  );
}

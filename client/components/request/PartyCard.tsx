import type { ReactElement } from "react";
import type { Party } from "@shared/contract/account";
import { formatPhone } from "@shared/rules/phone";
import { Avatar, Card, IconButton, Row, Stack, Text } from "@/components";
import { Star } from "@/components/metrics/Stars";
import { joinParts, plural, unbroken } from "@/domain/format";
import { VEHICLE_WORDS } from "@/domain/status";
import { callPhone } from "@/platform/other-apps";

/** Initials, name and standing. It fills the row that it is put in. */
export function PartyHeading({ party }: { party: Party }): ReactElement {
  const { business_name, vehicle_type, rating_avg, completed_jobs } = party;
  const standing = [
    rating_avg?.toFixed(1) ?? "New",
    completed_jobs > 0 && plural(completed_jobs, "job"),
    vehicle_type && VEHICLE_WORDS[vehicle_type],
  ];
  return (
    <Row gap="md" grow>
      <Avatar name={business_name} tone={vehicle_type ? "info" : "success"} />
      <Stack gap="none" grow>
        <Text variant="strong" numberOfLines={2}>
          {business_name}
        </Text>
        <Row gap="xs">
          <Star filled={rating_avg !== null} size={15} />
          <Text variant="small" color="muted">
            {standing.filter(Boolean).join(" · ")}
          </Text>
        </Row>
      </Stack>
    </Row>
  );
}

/** The other party, with a call button wherever their phone may be seen. */
export function PartyCard({ party, hint }: { party: Party; hint?: string }): ReactElement {
  const { phone } = party;
  return (
    <Card>
      <Row>
        <PartyHeading party={party} />
        {phone ? (
          <IconButton
            icon="phone"
            tone="accent"
            label={`Call ${party.business_name}`}
            onPress={() => callPhone(phone)}
          />
        ) : null}
      </Row>
      {hint || phone ? (
        <Text variant="small" color="muted" selectable>
          {joinParts(
            [hint, phone && joinParts([party.display_name, unbroken(formatPhone(phone))], ", ")],
            "\n",
          )}
        </Text>
      ) : null}
    </Card>
  );
}

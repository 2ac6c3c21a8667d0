import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { ENDS, type End } from "@shared/rules/distance";
import { formatPhone } from "@shared/rules/phone";
import { Button, DetailTable, Notice, Row, Stack, Text } from "@/components";
import { Photo } from "@/components/Photo";
import { spacing } from "@/constants/theme";
import { useProfile } from "@/contexts/SessionContext";
import { capitalize, joinParts } from "@/domain/format";
import { END_WORDS, formMetres, readingsOf, standingPin, STEP, WIZARD_STEPS } from "@/domain/request-form";
import { SIZE_WORDS } from "@/domain/status";
import { zoneNote } from "@/domain/zone-note";
import { useFormat } from "@/hooks/useFormat";
import { useOnline } from "@/hooks/useOnline";
import { useFormValues, type Wizard } from "@/hooks/useWizard";
import { UploadStatus } from "./UploadStatus";

interface Props {
  wizard: Wizard;
  /** Nothing can be changed just now. */
  locked?: boolean;
}

function Section({
  wizard,
  locked,
  step,
  aside,
  children,
}: Props & { step: number; aside?: string; children: ReactNode }): ReactElement {
  const name = WIZARD_STEPS[step]?.name;
  return (
    <Stack gap="none" style={styles.section}>
      <Row between>
        <Text variant="label" role="heading">
          {name}
          {aside ? <Text variant="small" color="muted">{` · ${aside}`}</Text> : null}
        </Text>
        <Button
          title="Change"
          label={`Change: ${name}`}
          variant="plain"
          small
          style={styles.change}
          disabled={locked}
          onPress={() => wizard.goTo(step)}
        />
      </Row>
      <Stack gap="sm">{children}</Stack>
    </Stack>
  );
}

export function ReviewStep(props: Props): ReactElement {
  const { wizard } = props;
  const { country, time_zone } = useProfile();
  const format = useFormat();
  const online = useOnline();
  const values = useFormValues(wizard);
  const { recipient_phone, weight_kg, budget } = readingsOf(values, wizard.currency, country);
  const zone = values.pickup_from && zoneNote(Date.parse(values.pickup_from), time_zone);
  const weight = weight_kg.value ? `, ${weight_kg.value.toLocaleString()} kg` : "";
  const metres = formMetres(values);
  const when = (time: string): string => time && capitalize(format.dayTime(time));
  const where = (end: End): string => {
    const pin = standingPin(values, end);
    const doubt = !pin
      ? "Not looked up yet"
      : pin.kind === "centre"
        ? `Approximate: the centre of ${pin.town}`
        : "Approximate pin";
    return joinParts([values[`${end}_address`].trim(), pin?.kind !== "door" && doubt], "\n");
  };

  return (
    <>
      {online ? (
        <Notice icon="eye" title="Bidders will see">
          all of this and your name, but not the recipient&apos;s phone.
        </Notice>
      ) : (
        <Notice tone="warning" icon="wifi-off">
          This can be sent once you are back online. What you typed is kept.
        </Notice>
      )}
      <Section {...props} step={STEP.route} aside={metres === null ? undefined : format.distance(metres)}>
        <DetailTable
          rows={[
            ...ENDS.map((end) => ({ label: END_WORDS[end], value: where(end) })),
            {
              label: "Recipient",
              value: joinParts([values.recipient_name.trim(), formatPhone(recipient_phone.value)], "\n"),
            },
          ]}
        />
      </Section>
      <Section {...props} step={STEP.parcel}>
        <DetailTable
          rows={[
            { label: "Description", value: values.description.trim() },
            { label: "Size", value: values.size && SIZE_WORDS[values.size].label + weight },
          ]}
        />
        <Photo label="Photo of the parcel" kept={values.photo_id} path={values.photo_path} height={140} />
        <UploadStatus upload={wizard.upload} />
      </Section>
      <Section {...props} step={STEP.time}>
        <DetailTable
          rows={[
            { label: "Pickup from", value: when(values.pickup_from) },
            { label: "Deliver by", value: when(values.deliver_by) },
            { label: "Bidding closes", value: when(values.bidding_closes_at || values.pickup_from) },
            { label: "Budget", value: budget.value ? format.money(budget.value, wizard.currency) : "None" },
          ]}
        />
        {zone ? (
          <Text variant="caption" color="muted">
            {`Times are in ${zone}, not this device's.`}
          </Text>
        ) : null}
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  // The button is taller and wider than its word, and would leave gaps around the heading.
  section: { marginTop: -spacing.sm },
  change: { marginRight: -spacing.md },
});

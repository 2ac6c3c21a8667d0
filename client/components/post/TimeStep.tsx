import type { ReactElement } from "react";
import { useController } from "react-hook-form";
import { iso, MINUTE } from "@shared/rules/time";
import { usualWindow } from "@shared/rules/usual-times";
import { Button, Chips, Text } from "@/components";
import { DateTimeField } from "@/components/DateTimeField";
import { MoneyField } from "@/components/MoneyField";
import { useProfile } from "@/contexts/SessionContext";
import { formMetres, type RequestForm } from "@/domain/request-form";
import { presetsAt, presetTimes, type Times } from "@/domain/time-presets";
import { moneyText } from "@/domain/typed-numbers";
import { useFormat } from "@/hooks/useFormat";
import { useNow } from "@/hooks/useNow";
import { usePriceGuide } from "@/hooks/usePostingAids";
import { useFormValues, type Wizard } from "@/hooks/useWizard";
import { onReturn } from "./on-return";

interface TimeFieldProps {
  wizard: Wizard;
  name: "pickup_from" | "deliver_by" | "bidding_closes_at";
  label: string;
  hint?: string;
  /** What shows while it has no time of its own. */
  fallback?: string;
  /** All that changes when it is set to a time. */
  changes: (time: string) => Partial<Times>;
}

function TimeField({ wizard, name, fallback = "", changes, ...labelled }: TimeFieldProps): ReactElement {
  const {
    field: { ref, value },
    fieldState,
  } = useController({ control: wizard.form.control, name });
  return (
    <DateTimeField
      {...labelled}
      ref={ref}
      value={value || fallback}
      error={fieldState.error?.message}
      onChange={(time) => wizard.fill({ preset: null, ...changes(time) })}
      onSubmitEditing={wizard.next}
    />
  );
}

function BudgetField({ wizard, values }: { wizard: Wizard; values: RequestForm }): ReactElement {
  const { money } = useFormat();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control: wizard.form.control, name: "budget" });
  const found = usePriceGuide(values.size, formMetres(values));
  const guide = found?.currency === wizard.currency ? found : null;
  const prices =
    guide && [...new Set([guide.lowest, guide.highest])].map((price) => money(price, guide.currency));
  return (
    <>
      <MoneyField
        ref={ref}
        label="Budget"
        optional
        currency={wizard.currency}
        value={value}
        error={fieldState.error?.message}
        hint={
          guide
            ? `Your ${guide.jobs} similar jobs cost ${prices?.join(" to ")}.`
            : "Couriers see it, and may bid above it."
        }
        onChangeText={onChange}
        {...onReturn(wizard.next)}
      />
      {guide && !value ? (
        <Button
          title={`Use the usual ${money(guide.typical, guide.currency)}`}
          variant="outline"
          small
          onPress={() => {
            onChange(moneyText(guide.typical, guide.currency));
            wizard.form.setFocus("budget");
          }}
        />
      ) : null}
    </>
  );
}

export function TimeStep({ wizard }: { wizard: Wizard }): ReactElement {
  const values = useFormValues(wizard);
  const { pickup_from, window } = values;
  const presets = presetsAt(useNow(MINUTE), useProfile().time_zone);
  return (
    <>
      <Text variant="step">When should it go?</Text>
      <Chips
        label="Pickup time"
        options={presets}
        value={values.preset}
        onChange={(preset) => {
          const chosen = presets.find(({ value }) => value === preset);
          if (chosen)
            wizard.fill(presetTimes(preset, chosen.pickup, window ?? usualWindow(formMetres(values))));
        }}
      />
      <TimeField
        wizard={wizard}
        name="pickup_from"
        label="Pickup from"
        changes={(time) => ({
          pickup_from: time,
          ...(time && window && { deliver_by: iso(Date.parse(time) + window) }),
        })}
      />
      <TimeField
        wizard={wizard}
        name="deliver_by"
        label="Deliver by"
        changes={(time) => ({ deliver_by: time, window: null })}
      />
      <TimeField
        wizard={wizard}
        name="bidding_closes_at"
        label="Bidding closes"
        hint="Accept a bid before then, or the request expires."
        fallback={pickup_from}
        changes={(time) => ({ bidding_closes_at: time === pickup_from ? "" : time })}
      />
      <BudgetField wizard={wizard} values={values} />
    </>
  );
}

import type { ReactElement } from "react";
import { Controller, useWatch } from "react-hook-form";
import type { RequestDetail } from "@shared/contract/views";
import { LIMITS } from "@shared/rules/limits";
import { FormField, Notice } from "@/components";
import { DateTimeField } from "@/components/DateTimeField";
import { MoneyField } from "@/components/MoneyField";
import { straysFrom } from "@/domain/bid-marks";
import { readMoney } from "@/domain/typed-numbers";
import type { BidForm } from "@/hooks/useBidForm";
import { useFormat } from "@/hooks/useFormat";
import { useActiveRequests } from "@/hooks/useJobs";

export function BidInputs({ request, bidding }: { request: RequestDetail; bidding: BidForm }): ReactElement {
  const format = useFormat();
  const { data: jobs = [] } = useActiveRequests();
  const { control } = bidding.form;
  const { currency, budget } = request;
  const [typed, delivery_eta] = useWatch({ control, name: ["amount", "delivery_eta"] });
  const amount = readMoney(typed, currency).value;
  const { overBudget, late } = straysFrom(request, { amount, delivery_eta });

  const eta = (name: "pickup_eta" | "delivery_eta", label: string, hint: string): ReactElement => (
    <Controller
      control={control}
      name={name}
      render={({ field: { ref, value, onChange }, fieldState }) => (
        <DateTimeField
          ref={ref}
          label={label}
          hint={hint}
          value={value}
          onChange={onChange}
          error={fieldState.error?.message}
        />
      )}
    />
  );

  return (
    <>
      {jobs.length >= LIMITS.activeJobs && (
        <Notice tone="warning" title="You are at capacity.">
          You can bid again once one of your jobs has ended.
        </Notice>
      )}
      <Controller
        control={control}
        name="amount"
        render={({ field: { ref, value, onChange }, fieldState }) => (
          <MoneyField
            ref={ref}
            label="Amount"
            currency={currency}
            hint="Other Operators never see your bid."
            value={value}
            onChangeText={onChange}
            error={fieldState.error?.message}
          />
        )}
      />
      {overBudget && budget ? (
        <Notice tone="warning" title="Over budget.">
          {`The Vendor's budget is ${format.money(budget, currency)}. You can still bid.`}
        </Notice>
      ) : null}
      {eta("pickup_eta", "Pickup ETA", `The parcel is ready from ${format.dayTime(request.pickup_from)}.`)}
      {eta("delivery_eta", "Delivery ETA", `It is due by ${format.dayTime(request.deliver_by)}.`)}
      {late && (
        <Notice tone="warning" title="After the deadline.">
          You can still bid, but a delivery after the deadline counts as late.
        </Notice>
      )}
      <FormField control={control} name="note" label="Note" optional />
    </>
  );
}

import type { ReactElement } from "react";
import { Linking } from "react-native";
import { Button } from "@/components";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useClock } from "@/hooks/useClock";
import { useFormat } from "@/hooks/useFormat";
import type { JobRun } from "@/hooks/useJobRun";
import { StepCard } from "./StepCard";

/** How a job ended, and the way on. */
export function JobOutcome({ job: { request, pending } }: { job: JobRun }): ReactElement {
  const navigation = useAppNavigation();
  const format = useFormat();
  const { id, status, vendor, ended_at, agreed_amount } = request;
  const mayHoldParcel = request.picked_up_at !== null || pending.some(({ step }) => step === "picked_up");
  const rated = request.ratings.some(({ ratee_id }) => ratee_id === vendor.id);
  const ratable = useClock((now) => !rated && Date.parse(request.rating_closes_at ?? "") > now);
  const back = <Button title="Back to jobs" variant="outline" onPress={() => navigation.navigate("Jobs")} />;

  if (status === "delivered") {
    if (pending.length > 0) return back;
    const timing = ended_at && `${ended_at > request.deliver_by ? "Late" : "On time"}, ${format.when(ended_at)}.`;
    const earned = agreed_amount && `You earned ${format.money(agreed_amount, request.currency)}.`;
    return (
      <StepCard icon="check" tone="success" title="Delivered" hint={[timing, earned].filter(Boolean).join(" ")}>
        {ratable && <Button title="Rate the sender" icon="star" onPress={() => navigation.navigate("Rate", { id })} />}
        {back}
      </StepCard>
    );
  }
  const cancelled = status === "cancelled";
  const hint = [
    cancelled ? request.cancel_reason : request.failure_reason,
    !cancelled && pending.length > 0 && "The report is saved, and is sent as soon as you have signal.",
    mayHoldParcel && `If you have the parcel, agree its return with ${vendor.business_name}.`,
  ];
  return (
    <StepCard icon="x" tone="danger" title={cancelled ? "The sender cancelled" : "Problem reported"} hint={hint.filter(Boolean).join("\n")}>
      {mayHoldParcel && vendor.phone ? (
        <Button title="Call the sender" icon="phone" onPress={() => void Linking.openURL(`tel:${vendor.phone}`)} />
      ) : null}
      {back}
    </StepCard>
  );
}

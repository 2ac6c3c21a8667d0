import type { ReactElement } from "react";
import { Button } from "@/components";
import { joinParts } from "@/domain/format";
import { timingWords } from "@/domain/outcome";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useFormat } from "@/hooks/useFormat";
import type { JobRun } from "@/hooks/useJobRun";
import { callPhone } from "@/platform/other-apps";
import { StepCard } from "./StepCard";

/** How a job ended, and the way on. */
export function JobOutcome({ job: { request, pending } }: { job: JobRun }): ReactElement {
  const navigation = useAppNavigation();
  const format = useFormat();
  const { status, vendor, agreed_amount } = request;
  const mayHoldParcel = request.picked_up_at !== null || pending.some(({ step }) => step === "picked_up");
  const { phone } = vendor;
  const back = <Button title="Back to jobs" variant="outline" onPress={() => navigation.navigate("Jobs")} />;

  if (status === "delivered") {
    if (pending.length > 0) return back;
    const timing = timingWords(request);
    const earned = agreed_amount !== null && `You earned ${format.money(agreed_amount, request.currency)}`;
    return (
      <StepCard icon="check" tone="success" title="Delivered" hint={joinParts([timing, earned], "\n")}>
        {back}
      </StepCard>
    );
  }
  const cancelled = status === "cancelled";
  const hint = [
    `“${cancelled ? request.cancel_reason : request.failure_reason}”`,
    !cancelled && pending.length > 0 && "The report is saved, and is sent as soon as the signal allows.",
    mayHoldParcel && `If you have the parcel, agree its return with ${vendor.business_name}.`,
  ];
  return (
    <StepCard
      icon="x"
      tone="danger"
      title={cancelled ? "The sender cancelled" : "Problem reported"}
      hint={joinParts(hint, "\n")}
    >
      {mayHoldParcel && phone ? (
        <Button title="Call the sender" icon="phone" onPress={() => callPhone(phone)} />
      ) : null}
      {back}
    </StepCard>
  );
}

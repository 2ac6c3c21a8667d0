import type { ReactElement } from "react";
import type { RequestDetail } from "@shared/contract/views";
import { isOverdue } from "@shared/rules/lifecycle";
import { Notice } from "@/components";
import { useClock } from "@/hooks/useClock";
import { useFormat } from "@/hooks/useFormat";
import { useStatus } from "@/hooks/useRequest";

const inQuotes = (reason: string | null | undefined): string | null => (reason ? `“${reason}”` : null);

/** Says so when a request has not gone as planned, and why. */
export function StatusNotice({ request }: { request: RequestDetail }): ReactElement | null {
  const format = useFormat();
  const status = useStatus(request);
  const overdue = useClock((now) => isOverdue(request, now));
  if (overdue) {
    return (
      <Notice tone="warning" title="Overdue.">
        {`It was due ${format.dayTime(request.deliver_by)}. Call, or add a note to the status log so that it is on record.`}
      </Notice>
    );
  }
  switch (status) {
    case "expired":
      return (
        <Notice tone="neutral" icon="clock" title="Bidding has closed.">
          {`No bid was accepted by ${format.dayTime(request.bidding_closes_at)}.`}
        </Notice>
      );
    case "cancelled":
      return (
        <Notice tone="neutral" icon="x-circle" title="This request was cancelled.">
          {inQuotes(request.cancel_reason)}
        </Notice>
      );
    case "failed":
      return (
        <Notice tone="danger" title="The delivery failed.">
          {inQuotes(request.failure_reason)}
        </Notice>
      );
    default:
      return null;
  }
}

import type { ReactElement } from "react";
import type { RequestDetail } from "@shared/contract/views";
import { isActive } from "@shared/rules/lifecycle";
import { useFormat, type Format } from "@/hooks/useFormat";
import { PartyCard } from "./PartyCard";

/** What the Operator has promised next. */
function outlook({ status, arrived_at, awarded_bid }: RequestDetail, format: Format): string | undefined {
  if (!awarded_bid || !isActive(status)) return undefined;
  if (status !== "awarded") return `Delivery about ${format.when(awarded_bid.delivery_eta)}`;
  return arrived_at
    ? `At the pickup since ${format.when(arrived_at)}`
    : `Pickup about ${format.when(awarded_bid.pickup_eta)}`;
}

/** The awarded Operator, as the Vendor sees them. */
export function CourierCard({ request }: { request: RequestDetail }): ReactElement | null {
  const format = useFormat();
  return request.operator ? <PartyCard party={request.operator} hint={outlook(request, format)} /> : null;
}

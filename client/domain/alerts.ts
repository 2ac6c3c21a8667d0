import type { Profile } from "@shared/contract/account";
import { BID_ALERTS, type AlertKind } from "@shared/rules/alerts";
import type { Role } from "@shared/rules/lifecycle";
import type { Tone } from "@/constants/theme";

const TONES: Partial<Record<AlertKind, Tone>> = {
  bid_won: "success",
  delivered: "success",
  picked_up: "active",
  in_transit: "active",
  bid_lost: "neutral",
  expired: "neutral",
  closing_soon: "warning",
  code_locked: "warning",
  pickup_after_cancel: "warning",
  replaced_code_used: "warning",
  cancelled: "danger",
  failed: "danger",
};

export function alertTone(kind: AlertKind): Tone {
  return TONES[kind] ?? "accent";
}

const isAboutBidding = (kind: AlertKind): boolean => BID_ALERTS.some((bidding) => bidding === kind);

export function isSilenced(kind: AlertKind, profile: Profile): boolean {
  return !(isAboutBidding(kind) ? profile.notify_bids : profile.notify_jobs);
}

/** Where a tap on an alert leads. */
export function alertScreen(
  kind: AlertKind,
  role: Role,
): "Record" | "VendorRequest" | "OperatorRequest" | "JobRun" {
  if (kind === "rated") return "Record";
  if (role === "vendor") return "VendorRequest";
  return isAboutBidding(kind) && kind !== "bid_won" ? "OperatorRequest" : "JobRun";
}

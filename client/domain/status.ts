import type { Bid } from "@shared/contract/views";
import type { Role, Status } from "@shared/rules/lifecycle";
import type { Vehicle } from "@shared/rules/profile";
import type { SIZES } from "@shared/rules/request";
import type { Tone } from "@/constants/theme";

/** The props of a Pill. */
export interface Look {
  label: string;
  tone: Tone;
}

export const STATUS_LOOK: Record<Status, Look> = {
  open: { label: "Open", tone: "success" },
  awarded: { label: "Awarded", tone: "info" },
  picked_up: { label: "Picked up", tone: "active" },
  in_transit: { label: "In transit", tone: "active" },
  delivered: { label: "Delivered", tone: "success" },
  failed: { label: "Failed", tone: "danger" },
  cancelled: { label: "Cancelled", tone: "danger" },
  expired: { label: "Expired", tone: "neutral" },
};

export const BID_STATUS_LOOK: Record<Bid["status"], Look> = {
  pending: { label: "Pending", tone: "warning" },
  accepted: { label: "Accepted", tone: "success" },
  rejected: { label: "Rejected", tone: "danger" },
  withdrawn: { label: "Withdrawn", tone: "neutral" },
};

export const SIZE_WORDS: Record<(typeof SIZES)[number], { label: string; example: string }> = {
  S: { label: "Small", example: "An envelope or a shoebox" },
  M: { label: "Medium", example: "A box that one person carries" },
  L: { label: "Large", example: "Fills a car boot" },
  XL: { label: "Extra large", example: "Furniture or a pallet: needs a van" },
};

export const VEHICLE_WORDS: Record<Vehicle, string> = {
  bike: "Bike",
  car: "Car",
  van: "Van",
  truck: "Truck",
};

export const ROLE_WORDS = { vendor: "Vendor", operator: "Operator" } as const satisfies Record<Role, string>;

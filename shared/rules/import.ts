import { LIMITS } from "./limits";

/** What a column of an imported file can hold, with the heading that the template gives it. */
export const IMPORT_LABELS = {
  pickup_address: "Pickup address",
  pickup_pin: "Pickup pin",
  pickup_lat: "Pickup latitude",
  pickup_lng: "Pickup longitude",
  dropoff_address: "Drop-off address",
  dropoff_pin: "Drop-off pin",
  dropoff_lat: "Drop-off latitude",
  dropoff_lng: "Drop-off longitude",
  recipient_name: "Recipient name",
  recipient_phone: "Recipient phone",
  size: "Size",
  weight_kg: "Weight (kg)",
  description: "Description",
  pickup_from: "Pickup from",
  deliver_by: "Deliver by",
  bidding_closes_at: "Bidding closes",
  budget: "Budget",
  currency: "Currency",
} as const;
export type ImportField = keyof typeof IMPORT_LABELS;
export const IMPORT_FIELDS = Object.keys(IMPORT_LABELS) as ImportField[];

export const DATE_ORDERS = ["day_first", "month_first"] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** A map link is the longest thing that belongs in a cell. */
export const CELL_LENGTH = 2000;
export const IMPORT_COLUMNS = 200;

export const FILE_TOO_LARGE = `The file is over ${LIMITS.importBytes / 1024 / 1024} MB. Split it, or remove its pictures and unused sheets.`;

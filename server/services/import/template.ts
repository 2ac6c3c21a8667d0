import { stringify } from "csv-stringify/sync";
import { IMPORT_LABELS, type ImportField } from "@shared/rules/import";
import { wallDate } from "@shared/rules/wall-time";
import type { Context, Viewer } from "../context";

export const EXAMPLE_DESCRIPTION = "Example row: replace it with your own";

export const TEMPLATE_FIELDS = [
  "pickup_address",
  "pickup_pin",
  "dropoff_address",
  "dropoff_pin",
  "recipient_name",
  "recipient_phone",
  "size",
  "weight_kg",
  "description",
  "pickup_from",
  "deliver_by",
  "budget",
] as const satisfies ImportField[];

/** The headings, and one row in the Vendor's own town that shows how to fill them in. */
export function importTemplate({ geocoder, clock }: Context, vendor: Viewer): string {
  const town = geocoder.nearest({ lat: vendor.base_lat, lng: vendor.base_lng }).name;
  const tomorrow = wallDate(clock(), vendor.time_zone, 1);
  // The degree signs keep a spreadsheet from taking a leading minus for a sum.
  const degrees = (value: number, sides: string): string =>
    `${Math.abs(value).toFixed(4)}° ${sides[Number(value < 0)]}`;
  const example: Record<(typeof TEMPLATE_FIELDS)[number], string> = {
    pickup_address: `1 Example Street, ${town}`,
    pickup_pin: "",
    dropoff_address: `2 Sample Road, ${town}`,
    dropoff_pin: `${degrees(vendor.base_lat + 0.01, "NS")}, ${degrees(vendor.base_lng, "EW")}`,
    recipient_name: "Alex Example",
    recipient_phone: "0044 1632 960001",
    size: "M",
    weight_kg: "4",
    description: EXAMPLE_DESCRIPTION,
    pickup_from: `${tomorrow} 14:00`,
    deliver_by: `${tomorrow} 17:00`,
    budget: "25",
  };
  const columns = TEMPLATE_FIELDS.map((key) => ({ key, header: IMPORT_LABELS[key] }));
  return stringify([example], { columns, header: true, bom: true, record_delimiter: "windows" });
}

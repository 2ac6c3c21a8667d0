import { customType, pgEnum } from "drizzle-orm/pg-core";
import { ALERT_KINDS } from "@shared/rules/alerts";
import { BID_STATUSES } from "@shared/rules/bid";
import { EVENT_KINDS, HANDOVERS, ROLES, STATUSES } from "@shared/rules/lifecycle";
import { VEHICLES } from "@shared/rules/profile";
import { PRECISIONS, SIZES } from "@shared/rules/request";

/** Every connection is in UTC, so "2027-01-06 07:00:00.12+00" becomes ISO without building a Date. */
export const instant = customType<{ data: string; driverData: string }>({
  dataType: () => "timestamp (3) with time zone",
  fromDriver: (text) => `${text.slice(0, 10)}T${text.slice(11, 19)}.${text.slice(20, -3).padEnd(3, "0")}Z`,
});

export const bytes = customType<{ data: Buffer }>({ dataType: () => "bytea" });

/** Wide enough for every currency. Sums are taken in SQL; one amount is exact as a JSON number. */
export const MONEY = { precision: 12, scale: 4, mode: "number" } as const;

export const role = pgEnum("account_role", ROLES);
export const vehicle = pgEnum("vehicle_type", VEHICLES);
export const size = pgEnum("parcel_size", SIZES);
export const precision = pgEnum("pin_precision", PRECISIONS);
export const status = pgEnum("request_status", STATUSES);
export const bidStatus = pgEnum("bid_status", BID_STATUSES);
export const handover = pgEnum("handover", HANDOVERS);
export const eventKind = pgEnum("event_kind", EVENT_KINDS);
export const alertKind = pgEnum("alert_kind", ALERT_KINDS);

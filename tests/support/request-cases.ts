import { EARTH_RADIUS_METRES } from "@shared/rules/distance";
import { HOUR, iso, MINUTE } from "@shared/rules/time";
import { LEEDS } from "./world";

const metresNorth = (metres: number) => ({
  dropoff_lat: LEEDS.lat + (metres / EARTH_RADIUS_METRES) * (180 / Math.PI),
  dropoff_lng: LEEDS.lng,
});

type Changes = Record<string, unknown>;

interface Bound {
  rule: string;
  field: string;
  taken: (now: number) => Changes;
  refused: (now: number) => Changes;
  says: RegExp;
}

const bound = (rule: string, field: string, taken: unknown, refused: unknown, says: RegExp): Bound => ({
  rule: `${field} ${rule}`,
  field,
  taken: () => ({ [field]: taken }),
  refused: () => ({ [field]: refused }),
  says,
});

const timeBound = (rule: string, field: string, taken: number, refused: number, says: RegExp): Bound => ({
  rule: `${field} ${rule}`,
  field,
  taken: (now) => ({ [field]: iso(now + taken) }),
  refused: (now) => ({ [field]: iso(now + refused) }),
  says,
});

const textBounds = (field: string, most: number): Bound[] => [
  bound("is not blank", field, " x ", " \t\n", /^(Enter|Say)/),
  bound(
    `has at most ${most} characters once trimmed`,
    field,
    ` ${"x".repeat(most)} `,
    "x".repeat(most + 1),
    /at most/,
  ),
  bound("is counted in code points", field, "📦".repeat(most), "📦".repeat(most + 1), /at most/),
  bound("holds only what can be stored", field, "a\u00adb", "a\0b", /cannot be shown/),
];

/** Every rule of a request in pounds, with the last value that it takes and the first that it refuses. */
export const REQUEST_BOUNDS: Bound[] = [
  ...textBounds("pickup_address", 300),
  ...textBounds("dropoff_address", 300),
  ...textBounds("recipient_name", 100),
  ...textBounds("description", 300),
  ...["pickup", "dropoff"].flatMap((end) => [
    bound("is at most 90", `${end}_lat`, 90, 90.000001, /Latitude/),
    bound("is at least -90", `${end}_lat`, -90, -90.000001, /Latitude/),
    bound("is at most 180", `${end}_lng`, 180, 180.000001, /Longitude/),
    bound("is at least -180", `${end}_lng`, -180, -180.000001, /Longitude/),
    bound("is given", `${end}_lat`, 0, null, /Latitude/),
    bound("is a known one", `${end}_precision`, "city", "street", /exact/),
  ]),
  {
    rule: "the ends are more than 50 m apart",
    field: "dropoff_address",
    taken: () => metresNorth(50.001),
    refused: () => metresNorth(49.999),
    says: /more than 50 m/,
  },
  {
    rule: "two pins on one town's centre are explained",
    field: "dropoff_address",
    taken: () => ({ pickup_precision: "city", dropoff_precision: "city" }),
    refused: () => ({ pickup_precision: "city", dropoff_precision: "city", ...metresNorth(0) }),
    says: /centre of the same town/,
  },
  bound("has at least 7 digits", "recipient_phone", "+6834002", "+683400", /country code/),
  bound("has at most 15 digits", "recipient_phone", "+491234567890123", "+4912345678901234", /country code/),
  bound("starts with a plus", "recipient_phone", "+33612345678", "0033612345678", /country code/),
  bound("has no country code 0", "recipient_phone", "+12025550123", "+02025550123", /country code/),
  bound("is one of the four", "size", "XL", "XXL", /S, M, L or XL/),
  bound("is at least a gram", "weight_kg", 0.001, 0.0009, /at least/),
  bound("is at most 50 t", "weight_kg", 50_000, 50_000.001, /at most/),
  bound("is a number or nothing", "weight_kg", null, "2", /kilograms/),
  bound("is above 0", "budget", 0.01, 0, /more than 0/),
  bound("is at most 10,000,000", "budget", 10_000_000, 10_000_000.01, /at most 10,000,000/),
  bound("has no more decimals than its currency", "budget", 12.55, 12.555, /2 decimals/),
  bound("is an uploaded photo's or nothing", "photo_path", null, "parcel.jpg", /Upload the photo/),
  timeBound("is at least 15 minutes away", "pickup_from", 15 * MINUTE, 15 * MINUTE - 1, /15 minutes/),
  timeBound("is later than the pickup", "deliver_by", HOUR + 1, HOUR, /later than the pickup/),
  timeBound(
    "is at least 10 minutes away",
    "bidding_closes_at",
    10 * MINUTE,
    10 * MINUTE - 1,
    /10 more minutes/,
  ),
  timeBound("is at the pickup or earlier", "bidding_closes_at", HOUR, HOUR + 1, /pickup time or earlier/),
  bound("names its zone", "deliver_by", "2150-03-17T14:00:00+01:00", "2150-03-17T14:00:00", /with its zone/),
  bound("is before 2200", "deliver_by", "2199-12-31T23:59:59.999Z", "2200-01-01T00:00:00Z", /year/),
];

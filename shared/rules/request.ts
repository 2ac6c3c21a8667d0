import { z } from "zod";
import { latitude, longitude, routeMetres } from "./distance";
import { LIMITS } from "./limits";
import { amount, decimalsProblem } from "./money";
import { check, type Checked, type Problems } from "./problems";
import { e164, text } from "./text";
import { instant, MINUTE } from "./time";

export const SIZES = ["S", "M", "L", "XL"] as const;
export type Size = (typeof SIZES)[number];

/** "city" means that the pin is the middle of the town, not the door. */
export const PRECISIONS = ["exact", "city"] as const;

export const ADDRESS_NOT_FOUND = "Address not found";
export const NEEDS_STREET_OR_PIN = "That is only a town. Add the street, or an exact pin.";

export const photoPath = z.string().regex(/^[0-9a-f]{32}\.jpg$/, "Upload the photo, then give its path.");

export const requestFields = z.object({
  pickup_address: text(LIMITS.addressLength, "Enter the pickup address."),
  pickup_lat: latitude,
  pickup_lng: longitude,
  pickup_precision: z.enum(PRECISIONS).optional(),
  dropoff_address: text(LIMITS.addressLength, "Enter the drop-off address."),
  dropoff_lat: latitude,
  dropoff_lng: longitude,
  dropoff_precision: z.enum(PRECISIONS).optional(),
  recipient_name: text(LIMITS.nameLength, "Enter the recipient's name."),
  recipient_phone: e164,
  size: z.enum(SIZES, { error: "Choose a size: S, M, L or XL." }),
  weight_kg: z
    .number({ error: "Enter the weight in kilograms." })
    .min(0.001, "The weight must be at least 0.001 kg.")
    .max(LIMITS.maxWeightKg, "The weight can be at most 50,000 kg.")
    .nullish(),
  description: text(LIMITS.descriptionLength, "Say what is being sent."),
  photo_path: photoPath.nullish(),
  pickup_from: instant,
  deliver_by: instant,
  /** Defaults to `pickup_from`. */
  bidding_closes_at: instant.nullish(),
  budget: amount.nullish(),
});
export type RequestFields = z.output<typeof requestFields>;

export interface RequestContext {
  now: number;
  currency: string;
  /** When editing: times that stay as they were are not checked against now again. */
  before?: { pickup_from: string; bidding_closes_at: string };
}

function routeProblems(request: Partial<RequestFields>): Problems {
  const { pickup_lat, pickup_lng, dropoff_lat, dropoff_lng } = request;
  if (pickup_lat === undefined || pickup_lng === undefined) return {};
  if (dropoff_lat === undefined || dropoff_lng === undefined) return {};
  if (routeMetres({ pickup_lat, pickup_lng, dropoff_lat, dropoff_lng }) > LIMITS.minRouteMetres) return {};
  const bothOnCentre = request.pickup_precision === "city" && request.dropoff_precision === "city";
  return {
    dropoff_address: bothOnCentre
      ? "Both pins are on the centre of the same town. Give one of them an exact pin."
      : `The drop-off must be more than ${LIMITS.minRouteMetres} m from the pickup. Check both pins.`,
  };
}

function timeProblems(request: Partial<RequestFields>, { now, before }: RequestContext): Problems {
  const { pickup_from, deliver_by, bidding_closes_at: closes } = request;
  const problems: Problems = {};
  if (
    pickup_from &&
    pickup_from !== before?.pickup_from &&
    Date.parse(pickup_from) < now + LIMITS.pickupLead
  ) {
    problems.pickup_from = `Choose a pickup at least ${LIMITS.pickupLead / MINUTE} minutes from now.`;
  }
  if (pickup_from && deliver_by && deliver_by <= pickup_from) {
    problems.deliver_by = "Choose a deadline later than the pickup.";
  }
  if (closes && closes !== before?.bidding_closes_at && Date.parse(closes) < now + LIMITS.biddingLead) {
    problems.bidding_closes_at = `Keep bidding open for at least ${LIMITS.biddingLead / MINUTE} more minutes.`;
  } else if (closes && pickup_from && closes > pickup_from) {
    problems.bidding_closes_at = "Close bidding at the pickup time or earlier.";
  }
  return problems;
}

/** The rules between a request's fields, and against the clock. */
export function requestProblems(request: Partial<RequestFields>, context: RequestContext): Problems {
  const budget = request.budget ? decimalsProblem(request.budget, context.currency) : undefined;
  return { ...routeProblems(request), ...timeProblems(request, context), ...(budget && { budget }) };
}

/** Every rule at once, for the form and the import. */
export function checkRequest(
  input: Record<string, unknown>,
  context: RequestContext,
): Checked<RequestFields> {
  return check(requestFields, input, (request) => requestProblems(request, context));
}

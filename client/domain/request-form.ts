import type { KnownPlace } from "@shared/contract/posting";
import type { DeliveryRequest } from "@shared/contract/views";
import { ENDS, metresBetween, pinOf, type End } from "@shared/rules/distance";
import { readNumber } from "@shared/rules/numbers";
import { formatPhone, readPhone } from "@shared/rules/phone";
import { readPin } from "@shared/rules/pin";
import { hasProblems, type Checked, type Problems, type Reading } from "@shared/rules/problems";
import {
  ADDRESS_NOT_FOUND,
  checkRequest,
  NEEDS_STREET_OR_PIN,
  requestFields,
  type RequestContext,
  type RequestFields,
  type Size,
} from "@shared/rules/request";
import { knownPin, pinFor, type AddressPin } from "./address-pin";
import { DECIMAL_MARK } from "./format";
import { NO_TIMES, soonTimes, type Times } from "./time-presets";
import { moneyText, readMoney } from "./typed-numbers";

/** A request as it is being typed. A draft and an unsaved edit store this, so a change to it needs a new version of each. */
export interface RequestForm extends Times {
  pickup_address: string;
  pickup_pin: AddressPin | null;
  dropoff_address: string;
  dropoff_pin: AddressPin | null;
  recipient_name: string;
  recipient_phone: string;
  size: Size | null;
  description: string;
  weight_kg: string;
  /** A photo on this device, or else one that the server already has. */
  photo_id: string | null;
  photo_path: string | null;
  budget: string;
}

export const BLANK_FORM: RequestForm = {
  pickup_address: "",
  pickup_pin: null,
  dropoff_address: "",
  dropoff_pin: null,
  recipient_name: "",
  recipient_phone: "",
  size: null,
  description: "",
  weight_kg: "",
  photo_id: null,
  photo_path: null,
  budget: "",
  ...NO_TIMES,
};

export const END_WORDS: Record<End, string> = { pickup: "Pickup", dropoff: "Drop-off" };

export type FormFieldName = keyof RequestForm;

/** The wizard's steps, each with the fields whose errors it shows, from the top down. */
export const WIZARD_STEPS: readonly { name: string; fields: readonly FormFieldName[] }[] = [
  { name: "Route", fields: ["pickup_address", "dropoff_address", "recipient_name", "recipient_phone"] },
  { name: "Parcel", fields: ["size", "description", "weight_kg", "photo_path"] },
  { name: "Time and budget", fields: ["pickup_from", "deliver_by", "bidding_closes_at", "budget"] },
  { name: "Review", fields: [] },
];
export const STEP = { route: 0, parcel: 1, time: 2, review: 3 } as const;

export function standingPin(form: RequestForm, end: End): AddressPin | null {
  return pinFor(form[`${end}_address`], form[`${end}_pin`]);
}

/** The address is sound as text, but has no pin. */
export function needsLookup(form: RequestForm, end: End): boolean {
  const name = `${end}_address` as const;
  return !standingPin(form, end) && requestFields.shape[name].safeParse(form[name]).success;
}

export function formMetres(form: RequestForm): number | null {
  const [pickup, dropoff] = ENDS.map((end) => standingPin(form, end));
  return pickup && dropoff ? metresBetween(pickup, dropoff) : null;
}

/** Whether there is anything to lose. The pickup and the times are filled in unasked. */
export function hasContent(form: RequestForm): boolean {
  const { dropoff_address, recipient_name, recipient_phone, description, photo_id } = form;
  return Boolean(`${dropoff_address}${recipient_name}${recipient_phone}${description}`.trim() || photo_id);
}

/** A pin has no field of its own, so what is wrong with it is said at its address. */
export function atFormFields(problems: Problems): Problems {
  return Object.fromEntries(
    Object.entries(problems).map(([name, problem]) => [
      name.replace(/_(lat|lng|precision)$/, "_address"),
      problem,
    ]),
  );
}

interface FormContext extends RequestContext {
  country: string;
}

export const NO_PIN = `${ADDRESS_NOT_FOUND}. Add its town, or set the pin yourself.`;

interface Readings {
  recipient_phone: Reading<string>;
  weight_kg: Reading<number | null>;
  budget: Reading<number | null>;
}

/** What the fields that can be typed in many ways were taken to mean. */
export function readingsOf(form: RequestForm, currency: string, country: string): Readings {
  const weight = form.weight_kg.replace(/kgs?\s*$/i, "").trim();
  return {
    recipient_phone: readPhone(form.recipient_phone, country),
    weight_kg: weight ? readNumber(weight, DECIMAL_MARK, 3) : { value: null },
    budget: form.budget.trim() ? readMoney(form.budget, currency) : { value: null },
  };
}

/** Turns what was typed into a request, and runs the shared rules on it. */
export function readForm(form: RequestForm, context: FormContext): Checked<RequestFields> {
  const fields: Record<string, unknown> = { ...form, bidding_closes_at: form.bidding_closes_at || null };
  const unread: Problems = {};
  for (const [name, { value, problem }] of Object.entries(
    readingsOf(form, context.currency, context.country),
  )) {
    fields[name] = value;
    if (problem) unread[name] = problem;
  }
  for (const end of ENDS) {
    const pin = standingPin(form, end);
    fields[`${end}_lat`] = pin?.lat;
    fields[`${end}_lng`] = pin?.lng;
    fields[`${end}_precision`] = pin?.kind === "door" ? "exact" : "city";
    if (needsLookup(form, end)) unread[`${end}_address`] = readPin(form[`${end}_address`])?.problem ?? NO_PIN;
    if (pin?.townOnly && pin.kind !== "door") unread[`${end}_address`] = NEEDS_STREET_OR_PIN;
  }

  const checked = checkRequest(fields, context);
  if (checked.value && !hasProblems(unread)) {
    const { bidding_closes_at, pickup_from } = checked.value;
    return {
      value: { ...checked.value, bidding_closes_at: bidding_closes_at ?? pickup_from },
      problems: null,
    };
  }
  // Coordinates are missing only where the address is blank or not found, and that has been said.
  const broken = Object.entries(checked.problems ?? {}).filter(([name]) => name in form);
  return { value: null, problems: { ...Object.fromEntries(broken), ...unread } };
}

function placeOf(request: DeliveryRequest, end: End): KnownPlace {
  return {
    address: request[`${end}_address`],
    precision: request[`${end}_precision`],
    ...pinOf(request, end),
  };
}

export function formToEdit(request: DeliveryRequest): RequestForm {
  const { pickup_from, bidding_closes_at } = request;
  return {
    ...BLANK_FORM,
    pickup_address: request.pickup_address,
    pickup_pin: knownPin(placeOf(request, "pickup")),
    dropoff_address: request.dropoff_address,
    dropoff_pin: knownPin(placeOf(request, "dropoff")),
    recipient_name: request.recipient_name,
    recipient_phone: formatPhone(request.recipient_phone),
    size: request.size,
    description: request.description,
    weight_kg: String(request.weight_kg ?? "").replace(".", DECIMAL_MARK),
    photo_path: request.photo_path,
    pickup_from,
    deliver_by: request.deliver_by,
    bidding_closes_at: bidding_closes_at === pickup_from ? "" : bidding_closes_at,
    budget: moneyText(request.budget, request.currency),
  };
}

/** The fields of a form that are no longer as the request has them. */
export function editsIn(form: RequestForm, request: DeliveryRequest): Partial<RequestForm> {
  const before = formToEdit(request);
  return Object.fromEntries(
    Object.entries(form).filter(
      ([name, value]) => JSON.stringify(value) !== JSON.stringify(before[name as FormFieldName]),
    ),
  );
}

/** The same parcel, to go soon and with as long to get there. */
export function formToRepeat(request: DeliveryRequest, now: number, currency: string): RequestForm {
  return {
    ...formToEdit(request),
    ...soonTimes(now, Date.parse(request.deliver_by) - Date.parse(request.pickup_from)),
    ...(request.currency !== currency && { budget: "" }),
  };
}

/** Only what an edit changed, so that it leaves alone whatever another device changed meanwhile. */
export function changesTo(request: DeliveryRequest, edited: RequestFields): Partial<RequestFields> {
  return Object.fromEntries(
    Object.entries(edited).filter(([name, value]) => value !== request[name as keyof RequestFields]),
  );
}

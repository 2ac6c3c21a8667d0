import type { End } from "@shared/rules/distance";
import type { ImportField } from "@shared/rules/import";
import { foldText } from "@shared/rules/text";

/** One thing that a column can hold. A field may be spread over several, like a street and a town. */
export interface Slot {
  field: ImportField;
  /** Matches the whole heading, in lower case and with only its letters and digits. */
  heading: RegExp;
}

const slot = (field: ImportField, heading: string): Slot => ({
  field,
  heading: new RegExp(`^(?:${heading})$`),
});

const PICKUP = "(?:pickup|collection|collect|from|origin|sender|shipfrom|start)";
const DROPOFF =
  "(?:dropoff|drop|delivery|deliverto|to|destination|dest|shipto|shipping|recipient|receiver|customer)";
const PERSON = "(?:recipients?|receiver|customer|consignee|contact|client|dropoff|delivery|shipping|shipto)";

/** In the order that an address is written. */
function placeSlots(end: End, prefix: string, whole: string): Slot[] {
  const address = `${end}_address` as const;
  return [
    slot(address, `${whole}|${prefix}(?:full)?(?:address|addr|location)(?:line)?1?`),
    slot(address, `${prefix}street(?:address)?1?`),
    slot(address, `${prefix}(?:house|street)(?:number|no)`),
    slot(address, `${prefix}(?:address|addr|street)(?:line)?2`),
    slot(address, `${prefix}(?:city|town|towncity|citytown|suburb)`),
    slot(address, `${prefix}(?:county|state|province|region)`),
    slot(address, `${prefix}(?:postcode|postalcode|zip|zipcode)`),
    slot(address, `${prefix}country(?:code)?`),
    slot(`${end}_pin`, `${prefix}(?:pin|coordinates|coords|gps|latlng|latlon|latlong|maplink|pluscode)`),
    slot(`${end}_lat`, `${prefix}lat(?:itude)?|lat(?:itude)?${prefix}`),
    slot(`${end}_lng`, `${prefix}(?:lng|lon|long|longitude)|(?:lng|lon|long|longitude)${prefix}`),
  ];
}

/** A column that names no end is the drop-off's: a shop's list of orders is a list of where they go. */
const SLOTS: Slot[] = [
  ...placeSlots("pickup", PICKUP, "pickup|collection|from|origin|shipfrom"),
  ...placeSlots("dropoff", `${DROPOFF}?`, "dropoff|to|destination|deliverto|shipto"),
  slot("recipient_name", `${PERSON}|${PERSON}?(?:full|contact)?name`),
  slot("recipient_name", `${PERSON}?(?:first|given)name`),
  slot("recipient_name", `${PERSON}?(?:lastname|surname|familyname)`),
  slot(
    "recipient_phone",
    `${PERSON}?(?:phone|telephone|tel|mobile|cell|mobilephone)(?:number|no)?|${PERSON}(?:number|no)`,
  ),
  slot("size", "(?:parcel|package|box)?size"),
  slot("weight_kg", "(?:parcel|package|total|gross)?(?:weight|wt)(?:in)?(?:kgs?|g|lbs?|oz)?|kgs?"),
  slot(
    "description",
    "(?:parcel|package|item|goods)?(?:description|desc|contents?)|items?|goods|parcel|what",
  ),
  slot(
    "pickup_from",
    "(?:pickup|collection|collect|ready)(?:from|at|after|start|window|windowstart|datetime|dateandtime)|ready",
  ),
  slot("pickup_from", "(?:pickup|collection|ready)?(?:date|day)"),
  slot("pickup_from", "(?:pickup|collection|ready)time"),
  slot(
    "deliver_by",
    "(?:deliver|delivery|dropoff|due)(?:by|before|deadline|datetime|dateandtime)|deadline|due",
  ),
  slot("deliver_by", "(?:delivery|deliver|deliverby|dropoff|due|deadline)(?:date|day)"),
  slot("deliver_by", "(?:delivery|deliver|deliverby|dropoff|due|deadline)time"),
  slot(
    "bidding_closes_at",
    "(?:bidding|bids?)(?:closes?|closing|ends?|deadline|until)(?:at|time)?|closes(?:at)?|acceptby",
  ),
  slot("budget", "(?:max|maximum|delivery)?budget(?:[a-z]{3})?|max(?:imum)?price"),
  slot("currency", "currency"),
];

const BRACKETED = /[([]([^)\]]*)[)\]]/g;

export function slotOf(heading: string): Slot | undefined {
  const folded = foldText(heading);
  const keys = [folded.replace(BRACKETED, ""), folded].map((text) => text.replace(/[^\p{L}\p{N}]/gu, ""));
  // "Address (pickup)" is told by its brackets, and "Budget (optional)" in spite of them.
  const [, inBrackets = ""] = new RegExp(BRACKETED.source).exec(folded) ?? [];
  const turned = inBrackets.replace(/[^a-z]/g, "") + keys[0];
  return [turned, ...keys].map((key) => SLOTS.find((slot) => slot.heading.test(key))).find(Boolean);
}

/** Where a column's text goes when several make up one field. Columns mapped by hand keep their order. */
export function orderOf(slot: Slot | undefined): number {
  return slot ? SLOTS.indexOf(slot) : -1;
}

const WEIGHT_UNIT = /(?:^|[^a-z]|weight)(kgs?|g|grams?|lbs?|pounds?|oz)(?![a-z])/i;
const CURRENCY_SIGN = /\p{Sc}|(?<![A-Za-z])[A-Za-z]{3}(?![A-Za-z])/gu;
const CURRENCIES = new Set(Intl.supportedValuesOf("currency"));

/** The unit that a heading gives its column: "Weight (lb)", "Budget EUR". */
export function unitOf(field: ImportField, heading: string): string | undefined {
  if (field === "weight_kg") return WEIGHT_UNIT.exec(heading)?.[1];
  if (field !== "budget") return undefined;
  return heading
    .match(CURRENCY_SIGN)
    ?.find((sign) => sign.length === 1 || CURRENCIES.has(sign.toUpperCase()));
}

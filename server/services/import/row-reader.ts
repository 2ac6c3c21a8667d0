import type { Cells, ImportRow } from "@shared/contract/imports";
import { ENDS, metresBetween, type End, type Point } from "@shared/rules/distance";
import { CELL_LENGTH, type DateOrder, type ImportField } from "@shared/rules/import";
import { LIMITS } from "@shared/rules/limits";
import type { DecimalMark } from "@shared/rules/numbers";
import { readPin, splitLink } from "@shared/rules/pin";
import { placeName } from "@shared/rules/place-name";
import { hasProblems, type Problems, type Reading } from "@shared/rules/problems";
import { ADDRESS_NOT_FOUND, checkRequest, NEEDS_STREET_OR_PIN } from "@shared/rules/request";
import type { Geocoder, Place } from "../../integrations/geocoder";
import type { Cell } from "../../integrations/spreadsheet/sheet";
import type { Viewer } from "../context";
import { cached } from "./cached";
import {
  isNothing,
  LONGEST_VALUE,
  quoted,
  readBudget,
  readDegrees,
  readPhoneCell,
  readSize,
  readWeight,
} from "./cells";
import type { Table, TableRow, Values } from "./table";
import { EXAMPLE_DESCRIPTION } from "./template";
import { TimeReader } from "./time-reader";

/** A pin further than this from its address's town is more likely swapped or mistyped than right. */
const STRAY_PIN_KM = 60;
const END_WORDS = { pickup: "pickup", dropoff: "drop-off" };

export type Vendor = Omit<Viewer, "id" | "role">;

export interface Conventions {
  dateOrder: DateOrder;
  decimalMark: DecimalMark;
  units: Table["units"];
  defaults: Cells;
  /** Some rows give a pickup time, so one that gives none may have lost it. */
  hasPickupTimes: boolean;
}

/** One row on its way to being a request. */
interface Draft {
  values: Values;
  fields: Record<string, unknown>;
  problems: Problems;
  warnings: string[];
  centres: ImportRow["centres"];
}

function take<Value>(
  draft: Draft,
  field: ImportField,
  read: (cell: Cell) => Reading<Value>,
): Value | undefined {
  const cell = draft.values[field];
  if (cell === undefined) return undefined;
  const isTooLong = !field.endsWith("_pin") && String(cell).length > LONGEST_VALUE;
  const { value, problem } = isTooLong
    ? { problem: `${quoted(cell)} is too long for this column.` }
    : read(cell);
  if (problem) draft.problems[field] = problem;
  return value;
}

/** The row with the Vendor's fixes in place of the file's cells. A pin replaces both of its coordinates. */
function withFixes(values: Values, fixes: Cells): Values {
  const fixed: Values = { ...values, ...fixes };
  for (const end of ENDS) {
    if (fixes[`${end}_pin`] !== undefined) fixed[`${end}_lat`] = fixed[`${end}_lng`] = "";
  }
  if (fixes.budget !== undefined) fixed.currency = "";
  const cells = Object.entries(fixed).map(([field, cell]) => [
    field,
    typeof cell === "string" ? cell.trim() : cell,
  ]);
  return Object.fromEntries(cells.filter(([, cell = ""]) => cell !== "" && !isNothing(cell)));
}

function hasPickup(values: Values): boolean {
  return ["pickup_address", "pickup_pin", "pickup_lat", "pickup_lng"].some((field) => field in values);
}

/** Turns the rows of one file into requests. */
export class RowReader {
  private readonly placeOf: (address: string) => Place | null;
  private readonly times: TimeReader;

  constructor(
    private readonly geocoder: Geocoder,
    private readonly vendor: Vendor,
    private readonly conventions: Conventions,
    private readonly now: number,
  ) {
    this.placeOf = cached((address) =>
      geocoder.resolve(address.slice(0, splitLink(address).link ? CELL_LENGTH : 2 * LIMITS.addressLength), {
        lat: vendor.base_lat,
        lng: vendor.base_lng,
      }),
    );
    this.times = new TimeReader(conventions.dateOrder, conventions.defaults, vendor.time_zone, now);
  }

  read({ line, values: inFile, overflows }: TableRow, fixes?: Cells): ImportRow {
    const own = withFixes(inFile, fixes ?? {});
    const draft: Draft = {
      values: { ...this.defaultsFor(own), ...own },
      fields: {},
      problems: {},
      warnings: [],
      centres: {},
    };
    if (overflows && !fixes) {
      draft.problems.row =
        "This row has more cells than there are headings. Text with a comma needs quotation marks.";
    }
    const [from, to] = ENDS.map((end) => this.readEnd(draft, end));
    this.readParcel(draft, fixes);
    this.readTimes(draft, own, from && to ? metresBetween(from, to) : null);

    const checked = checkRequest(draft.fields, { now: this.now, currency: this.vendor.currency });
    const errors = { ...checked.problems, ...draft.problems };
    // A place or a pickup time that could not be read has said why. What would follow from it adds nothing.
    for (const field of ["pickup_lat", "pickup_lng", "dropoff_lat", "dropoff_lng", "deliver_by"]) {
      if (draft.fields[field] === undefined && !draft.problems[field]) delete errors[field];
    }
    if (own.description === EXAMPLE_DESCRIPTION)
      errors.description = "This is the template's example. Leave it out.";
    if (own.weight_kg && draft.fields.weight_kg)
      own.weight_kg = `${draft.fields.weight_kg}`.replace(".", this.conventions.decimalMark);
    const cells = Object.entries(own).map(([field, cell]) => [field, String(cell).slice(0, CELL_LENGTH)]);
    return {
      line,
      request: hasProblems(errors) ? null : checked.value,
      errors,
      warnings: draft.warnings,
      centres: draft.centres,
      lacks: this.lacking(own),
      posted_as: null,
      cells: Object.fromEntries(cells),
    };
  }

  private lacking(own: Values): ImportField[] {
    return [
      ...(hasPickup(own) ? [] : ["pickup_address" as const]),
      ...(["size", "description"] as const).filter((field) => !(field in own)),
      ...(["pickup_from", "deliver_by"] as const).filter((field) => this.times.isPartial(own[field])),
    ];
  }

  /** The default pin belongs to the default address, so a row with a pickup of its own takes neither. */
  private defaultsFor(own: Values): Values {
    return withFixes(this.conventions.defaults, hasPickup(own) ? { pickup_address: "", pickup_pin: "" } : {});
  }

  private readEnd(draft: Draft, end: End): Point | null | undefined {
    const typed = String(draft.values[`${end}_address`] ?? "").replace(/,? ?\n ?/g, ", ");
    const place = typed ? this.placeOf(typed) : null;
    const address = splitLink(typed).words || (place?.address ?? typed);
    const hasPin = ([`${end}_pin`, `${end}_lat`, `${end}_lng`] as const).some(
      (field) => field in draft.values,
    );
    const point = hasPin ? this.readOwnPin(draft, end, place) : place;
    Object.assign(draft.fields, {
      [`${end}_address`]: address,
      [`${end}_lat`]: point?.lat,
      [`${end}_lng`]: point?.lng,
      [`${end}_precision`]: hasPin ? "exact" : place?.precision,
    });

    if (!hasPin && place?.precision === "city") draft.centres[end] = placeName(place, this.vendor.country);
    if (!hasPin && address && !place)
      draft.problems[`${end}_address`] = readPin(typed)?.problem ?? ADDRESS_NOT_FOUND;
    if (!hasPin && place?.town_only) draft.problems[`${end}_address`] = NEEDS_STREET_OR_PIN;
    if (hasPin && point && place) this.warnOfStray(draft, end, point, place);
    return point;
  }

  private warnOfStray(draft: Draft, end: End, point: Point, place: Place): void {
    if (metresBetween(point, place) < STRAY_PIN_KM * 1000) return;
    // Another town of that name may be where the pin is.
    const km = Math.round(metresBetween(point, this.geocoder.resolve(place.address, point) ?? place) / 1000);
    if (km >= STRAY_PIN_KM) {
      draft.warnings.push(
        `The ${END_WORDS[end]} pin is ${km} km from ${place.area}. Check its order and signs.`,
      );
    }
  }

  private readOwnPin(draft: Draft, end: End, town: Place | null): Point | undefined {
    const [latField, lngField] = [`${end}_lat`, `${end}_lng`] as const;
    if (!(latField in draft.values || lngField in draft.values)) {
      return take(draft, `${end}_pin`, (cell): Reading<Point> => {
        const pin = this.geocoder.readPin(String(cell), town ?? undefined);
        return pin ?? { problem: `${quoted(cell)} is not coordinates, a map link or a plus code.` };
      });
    }
    const [lat, lng] = [latField, lngField].map((field) => {
      if (!(field in draft.values)) draft.problems[field] = "Give both latitude and longitude, or neither.";
      return take(draft, field, readDegrees);
    });
    return lat === undefined || lng === undefined ? undefined : { lat, lng };
  }

  private readParcel(draft: Draft, fixes: Cells = {}): void {
    const { decimalMark, units } = this.conventions;
    const { country, currency } = this.vendor;
    // A fix is typed in kilograms and the Vendor's own currency, whatever the column's heading says.
    const weightUnit = fixes.weight_kg === undefined ? units.weight_kg : undefined;
    const statedCurrency = fixes.budget === undefined ? (draft.values.currency ?? units.budget) : undefined;
    Object.assign(draft.fields, {
      recipient_name: String(draft.values.recipient_name ?? "").replaceAll("\n", " "),
      recipient_phone: take(draft, "recipient_phone", (cell) => readPhoneCell(cell, country)),
      size: take(draft, "size", readSize),
      weight_kg: take(draft, "weight_kg", (cell) => readWeight(cell, decimalMark, weightUnit)) ?? null,
      description: String(draft.values.description ?? ""),
      budget:
        take(draft, "budget", (cell) => readBudget(cell, decimalMark, currency, statedCurrency)) ?? null,
    });
  }

  private readTimes(draft: Draft, own: Values, metres: number | null): void {
    for (const [field, reading] of Object.entries(this.times.read(own, metres))) {
      draft.fields[field] = reading?.value;
      if (reading?.problem) draft.problems[field] = reading.problem;
    }
    const { hasPickupTimes, defaults } = this.conventions;
    if (hasPickupTimes && !own.pickup_from && !defaults.pickup_from)
      draft.warnings.push("This row has no pickup time, so it goes soon.");
  }
}

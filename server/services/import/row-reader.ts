import type { Cells, ImportRow } from "@shared/contract/imports";
import { ENDS, metresBetween, type End, type Point } from "@shared/rules/distance";
import { CELL_LENGTH, type DateOrder, type ImportField } from "@shared/rules/import";
import { LIMITS } from "@shared/rules/limits";
import type { DecimalMark } from "@shared/rules/numbers";
import { hasProblems, type Problems, type Reading } from "@shared/rules/problems";
import { ADDRESS_NOT_FOUND, checkRequest, NEEDS_STREET_OR_PIN } from "@shared/rules/request";
import { wallDate } from "@shared/rules/wall-time";
import type { Geocoder, Place } from "../../integrations/geocoder";
import type { Cell } from "../../integrations/spreadsheet/sheet";
import type { Viewer } from "../context";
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
import { readWritten, steadyOffset, toInstant, type Written } from "./dates";
import type { Table, TableRow, Values } from "./table";
import { EXAMPLE_DESCRIPTION } from "./template";

/** A pin further than this from its address's town is more likely swapped or mistyped than right. */
const STRAY_PIN_KM = 60;
const END_WORDS = { pickup: "pickup", dropoff: "drop-off" };

export type Vendor = Omit<Viewer, "id" | "role">;

export interface Conventions {
  dateOrder: DateOrder;
  decimalMark: DecimalMark;
  units: Table["units"];
  defaults: Cells;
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

function cached<Value>(compute: (key: string) => Value): (key: string) => Value {
  const known = new Map<string, Value>();
  return (key) => {
    if (!known.has(key)) known.set(key, compute(key));
    return known.get(key) as Value;
  };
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

/** Turns the rows of one file into requests. Rows share most of their places and times, so each is read once. */
export class RowReader {
  private readonly placeOf: (address: string) => Place | null;
  private readonly writtenOf: (text: string) => Written | null;
  private readonly offsetOn: (day: string) => number | undefined;

  constructor(
    private readonly geocoder: Geocoder,
    private readonly vendor: Vendor,
    private readonly conventions: Conventions,
    private readonly now: number,
  ) {
    const today = wallDate(now, vendor.time_zone);
    this.placeOf = cached((address) =>
      geocoder.resolve(address.slice(0, 2 * LIMITS.addressLength), {
        lat: vendor.base_lat,
        lng: vendor.base_lng,
      }),
    );
    this.writtenOf = cached((text) => readWritten(text, conventions.dateOrder, today));
    this.offsetOn = cached((day) => steadyOffset(day, vendor.time_zone));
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
    for (const end of ENDS) this.readEnd(draft, end);
    this.readParcel(draft, fixes);
    this.readTimes(draft);

    const checked = checkRequest(draft.fields, { now: this.now, currency: this.vendor.currency });
    const errors = { ...checked.problems, ...draft.problems };
    // A place that could not be found has said why, and its missing coordinates add nothing.
    for (const field of ["pickup_lat", "pickup_lng", "dropoff_lat", "dropoff_lng"]) {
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
    const isPartial = (field: "pickup_from" | "deliver_by"): boolean => {
      const written = field in own ? this.writtenOf(String(own[field])) : {};
      return written !== null && !(written.day && written.time);
    };
    return [
      ...(hasPickup(own) ? [] : ["pickup_address" as const]),
      ...(["pickup_from", "deliver_by"] as const).filter(isPartial),
    ];
  }

  /** The default pin belongs to the default address, so a row with a pickup of its own takes neither. */
  private defaultsFor(own: Values): Values {
    return withFixes(this.conventions.defaults, hasPickup(own) ? { pickup_address: "", pickup_pin: "" } : {});
  }

  private readEnd(draft: Draft, end: End): void {
    const address = String(draft.values[`${end}_address`] ?? "").replace(/,? ?\n ?/g, ", ");
    const place = address ? this.placeOf(address) : null;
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

    if (!hasPin && place?.precision === "city") draft.centres[end] = `${place.area}, ${place.region}`;
    if (!hasPin && address && !place) draft.problems[`${end}_address`] = ADDRESS_NOT_FOUND;
    if (!hasPin && place?.town_only) draft.problems[`${end}_address`] = NEEDS_STREET_OR_PIN;
    if (!hasPin || !point || !place || metresBetween(point, place) < STRAY_PIN_KM * 1000) return;
    // Another town of that name may be where the pin is.
    const km = Math.round(metresBetween(point, this.geocoder.resolve(address, point) ?? place) / 1000);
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

  private instantOf(written: Written): Reading<string> {
    const offset = written.offset ?? (written.day ? this.offsetOn(written.day) : undefined);
    return toInstant({ ...written, offset }, this.vendor.time_zone);
  }

  /** A time with no day is on the day of the row's other time. What is still missing comes from the default. */
  private readTimes(draft: Draft): void {
    const written = (cell: Cell | undefined): Written | null => (cell ? this.writtenOf(String(cell)) : null);
    const { defaults } = this.conventions;
    const ownDay = (field: "pickup_from" | "deliver_by"): string | undefined =>
      draft.values[field] === defaults[field] ? undefined : written(draft.values[field])?.day;
    const day = ownDay("pickup_from") ?? ownDay("deliver_by") ?? written(defaults.pickup_from)?.day;

    for (const field of ["pickup_from", "deliver_by", "bidding_closes_at"] as const) {
      draft.fields[field] = take(draft, field, (cell): Reading<string> => {
        const own = written(cell);
        if (own) return this.instantOf({ ...(!own.time && written(defaults[field])), day, ...own });
        const order = this.conventions.dateOrder === "day_first" ? "17/03/2031" : "03/17/2031";
        return { problem: `${quoted(cell)} is not a date and time. Write it like ${order} 14:00.` };
      });
    }
  }
}

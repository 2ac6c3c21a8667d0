import type { Cells } from "@shared/contract/imports";
import type { DateOrder } from "@shared/rules/import";
import type { Reading } from "@shared/rules/problems";
import { iso } from "@shared/rules/time";
import { MORNING, soon, usualWindow } from "@shared/rules/usual-times";
import { wallDate, wallTime } from "@shared/rules/wall-time";
import type { Cell } from "../../integrations/spreadsheet/sheet";
import { cached } from "./cached";
import { LONGEST_VALUE, quoted } from "./cells";
import { readWritten, steadyOffset, toInstant, type Written } from "./dates";
import type { Values } from "./table";

export const TIME_FIELDS = ["pickup_from", "deliver_by", "bidding_closes_at"] as const;
type TimeField = (typeof TIME_FIELDS)[number];

/** A deadline of "17 March" is met at any time that day. */
const END_OF_DAY = "23:59";

/**
 * Reads the times of one file's rows. What a row leaves out comes from its other time, then from the
 * Vendor's defaults, and last from what the form would propose.
 */
export class TimeReader {
  private readonly writtenOf: (text: string) => Written | null;
  private readonly offsetOn: (day: string) => number | undefined;
  private readonly soon: { at: string; day: string; time: string };

  constructor(
    private readonly order: DateOrder,
    private readonly defaults: Cells,
    private readonly zone: string,
    now: number,
  ) {
    const today = wallDate(now, zone);
    const [day = "", time = ""] = wallTime(soon(now), zone).split("T");
    this.soon = { at: iso(soon(now)), day, time };
    this.writtenOf = cached((text) => (text.length > LONGEST_VALUE ? null : readWritten(text, order, today)));
    this.offsetOn = cached((day) => steadyOffset(day, zone));
  }

  /** `metres` is the length of the route, if it is known. */
  read(own: Values, metres: number | null): Partial<Record<TimeField, Reading<string>>> {
    const days = [own.pickup_from, own.deliver_by, this.defaults.pickup_from].map(
      (cell) => this.written(cell)?.day,
    );
    const day = days.find(Boolean) ?? this.soon.day;
    const [pickup = { value: this.soon.at }, deadline, closes] = TIME_FIELDS.map((field) => {
      const cell = own[field] ?? this.defaults[field];
      return cell === undefined || cell === "" ? undefined : this.complete(field, cell, day);
    });
    const usual = pickup.value ? { value: iso(Date.parse(pickup.value) + usualWindow(metres)) } : undefined;
    return { pickup_from: pickup, deliver_by: deadline ?? usual, bidding_closes_at: closes };
  }

  /** The cell is empty, or gives only a day or only a time of day. */
  isPartial(cell: Cell | undefined): boolean {
    const written = cell === undefined ? {} : this.written(cell);
    return written !== null && !(written.day && written.time);
  }

  private written(cell: Cell | undefined): Written | null {
    return cell ? this.writtenOf(String(cell)) : null;
  }

  private complete(field: TimeField, cell: Cell, rowDay: string): Reading<string> {
    const written = this.written(cell);
    if (!written) {
      const example = this.order === "day_first" ? "17/03/2031" : "03/17/2031";
      return { problem: `${quoted(cell)} is not a date and time. Write it like ${example} 14:00.` };
    }
    const day = written.day ?? rowDay;
    const time = written.time ?? this.written(this.defaults[field])?.time ?? this.usualTime(field, day);
    return toInstant({ day, time, offset: written.offset ?? this.offsetOn(day) }, this.zone);
  }

  private usualTime(field: TimeField, day: string): string | undefined {
    if (field === "pickup_from")
      return day === this.soon.day && this.soon.time > MORNING ? this.soon.time : MORNING;
    return field === "deliver_by" ? END_OF_DAY : undefined;
  }
}

import type { ImportRow } from "@shared/contract/imports";
import { foldText } from "@shared/rules/text";
import { wallDate } from "@shared/rules/wall-time";
import type { PostedRequest } from "../../storage/repeats";
import { cached } from "./cached";

function parcelKey({
  recipient_phone,
  dropoff_address,
  description,
}: Omit<PostedRequest, "reference">): string {
  return foldText([recipient_phone, dropoff_address, description].join("\n")).replace(/[ ,.]/g, "");
}

/**
 * Marks rows that send the same thing to the same person at the same time as a posted request, or as an
 * earlier row. A row that takes the default time is compared by day, since the default moves with the clock.
 */
export function markRepeats(rows: ImportRow[], posted: PostedRequest[], zone: string): void {
  const unmatched = new Map<string, PostedRequest[]>();
  for (const request of posted) {
    const key = parcelKey(request);
    if (!unmatched.get(key)?.push(request)) unmatched.set(key, [request]);
  }
  const dayOf = cached((time) => wallDate(Date.parse(time), zone));
  const firstLines = new Map<string, number>();

  for (const row of rows) {
    if (!row.request) continue;
    const [key, time] = [parcelKey(row.request), row.request.pickup_from];
    const candidates = unmatched.get(key) ?? [];
    const at = candidates.findIndex(({ pickup_from }) =>
      row.lacks.includes("pickup_from") ? dayOf(pickup_from) === dayOf(time) : pickup_from === time,
    );
    // Two like parcels with one of them posted leave one to post.
    const [twin] = at < 0 ? [] : candidates.splice(at, 1);
    const firstLine = firstLines.get(key + time);
    row.posted_as = twin?.reference ?? null;
    if (twin) row.warnings.push(`Already posted as ${twin.reference}.`);
    else if (firstLine) row.warnings.push(`The same parcel as line ${firstLine}.`);
    if (!firstLine) firstLines.set(key + time, row.line);
  }
}

import { z } from "zod";
import type { Page, PageQuery } from "@shared/contract/common";
import { instant } from "@shared/rules/time";
import { Refusal } from "../refusal";

export const FIRST_ID = "00000000-0000-0000-0000-000000000000";

/** The place in a list ordered by time and id, and the place before its newest row. */
export const newestFirst = z.object({ created_at: instant, id: z.guid() });
export const BEFORE_NEWEST = { created_at: "infinity", id: FIRST_ID };

function readCursor<Position>(cursor: string, position: z.ZodType<Position>): Position {
  try {
    return position.parse(JSON.parse(Buffer.from(cursor, "base64url").toString()));
  } catch {
    throw new Refusal("malformed", "That cursor is not from this list. Start again without one.");
  }
}

/**
 * Keyset paging: a cursor is the sort key of the last row given, so rows that arrive meanwhile make it
 * skip or repeat nothing. `position` both picks that key from a row and checks it on its way back.
 */
export async function pageOf<Position, Row extends Position, Item>(
  query: PageQuery,
  order: { position: z.ZodType<Position>; start: NoInfer<Position> },
  fetchRows: (after: Position, limit: number) => Promise<Row[]>,
  show: (row: Row) => Item,
): Promise<Page<Item>> {
  const rows = await fetchRows(
    query.cursor ? readCursor(query.cursor, order.position) : order.start,
    query.limit + 1,
  );
  const last = rows.length > query.limit ? rows[query.limit - 1] : undefined;
  return {
    items: rows.slice(0, query.limit).map(show),
    next_cursor: last ? Buffer.from(JSON.stringify(order.position.parse(last))).toString("base64url") : null,
  };
}

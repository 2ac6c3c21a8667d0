import { z } from "zod";
import { LIMITS } from "../rules/limits";
import { optionalText } from "../rules/text";

export const id = z.uuid();
export const time = z.iso.datetime();
export const version = z.int32({ error: "Give the version that you saw." }).positive();

/** A number in a query string. */
export function queryNumber(schema: z.ZodNumber): z.ZodType<number, number | string> {
  return z
    .union([z.number(), z.string().trim().min(1).transform(Number)], { error: "Give one number." })
    .pipe(schema);
}

/** One value, or several joined by commas. */
export function queryList<const Value extends string>(values: readonly Value[]): z.ZodType<Value[], string> {
  return z
    .string()
    .transform((list) => list.split(",").map((value) => value.trim().toLowerCase()))
    .pipe(z.array(z.enum(values, { error: `Use ${values.join(", ")}.` })));
}

export const searchText = optionalText(LIMITS.nameLength);

const LIMIT = `Ask for 1 to ${LIMITS.maxPageSize} items.`;

export const pageQuery = z.object({
  cursor: z.string().max(300).optional(),
  limit: queryNumber(z.int(LIMIT).min(1, LIMIT).max(LIMITS.maxPageSize, LIMIT)).default(LIMITS.pageSize),
});
export type PageQuery = z.output<typeof pageQuery>;

export interface Page<Item> {
  items: Item[];
  next_cursor: string | null;
}

export function page<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; next_cursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), next_cursor: z.string().nullable() });
}

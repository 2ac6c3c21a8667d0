import type { Page } from "@shared/contract/common";
import { LIMITS } from "@shared/rules/limits";

/** The whole of a list that only makes sense whole, such as one request's log or its bids. */
export async function everyPage<Item>(
  fetchPage: (query: { limit: number; cursor?: string }) => Promise<Page<Item>>,
): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: string | undefined;
  do {
    const page = await fetchPage({ limit: LIMITS.maxPageSize, cursor });
    items.push(...page.items);
    cursor = page.next_cursor ?? undefined;
  } while (cursor);
  return items;
}

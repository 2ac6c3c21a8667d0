import type { Context } from "./context";

export { isOutage, rootCause } from "../storage/errors";

// A small insert can fit in pages that a full disk has already given out. A result too large for work_mem needs
// a new temporary file instead, and leaves no row or log entry behind. random() keeps the planner from folding it.
const NEEDS_ROOM = "set local work_mem = '64kB'; select from repeat('x', 131072 + random()::int)";

/** Fails unless the database answers and its disk has room. */
export async function checkDatabase({ database }: Context): Promise<void> {
  await database.engine.pool.query(NEEDS_ROOM);
}

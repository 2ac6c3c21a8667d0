import type { Context } from "./context";

export { isOutage, rootCause } from "../storage/errors";

export async function checkDatabase({ database }: Context): Promise<void> {
  await database.engine.pool.query("select");
}

import { and, eq, getTableColumns, gt, sql } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import type { Handover } from "@shared/rules/lifecycle";
import type { Db } from "./database";
import { prepared } from "./prepared";
import { jsonRows } from "./json-rows";
import type { RequestRow } from "./requests";
import { handoverCodes, profiles, replacedCodes, requests } from "./schema";
import { only, pick, slot, slots } from "./slots";

export type CodeRow = typeof handoverCodes.$inferSelect;

export const codesOfRequest = jsonRows<CodeRow>(
  getTableColumns(handoverCodes),
  sql`from ${handoverCodes} where ${handoverCodes.request_id} = ${requests.id}`,
);

const thisCode = and(
  eq(handoverCodes.request_id, slot("request_id")),
  eq(handoverCodes.handover, slot("handover")),
);
const findQuery = prepared((db) => db.select().from(handoverCodes).where(thisCode));
const saveQuery = prepared((db) =>
  db
    .update(handoverCodes)
    .set(slots("wrong_entries", "locked_until", "used_at"))
    .where(thisCode),
);

export async function findCode(db: Db, request_id: string, handover: Handover): Promise<CodeRow> {
  return only(await findQuery(db).execute({ request_id, handover }));
}

export async function saveCodeState(db: Db, code: CodeRow): Promise<void> {
  await saveQuery(db).execute(code);
}

export async function reissueCode(
  db: Db,
  { request_id, handover, code }: CodeRow,
  at: string,
): Promise<void> {
  await db.insert(replacedCodes).values({ request_id, handover, code, replaced_at: at });
  await db.execute(sql`select issue_code(${request_id}, ${handover})`);
}

/** Whether `entered` was this handover's code until some time after `since`. */
export async function wasCodeAfter(
  db: Db,
  current: CodeRow,
  entered: string,
  since: string,
): Promise<boolean> {
  const matches = await db.$count(
    replacedCodes,
    and(
      eq(replacedCodes.request_id, current.request_id),
      eq(replacedCodes.handover, current.handover),
      eq(replacedCodes.code, entered),
      gt(replacedCodes.replaced_at, since),
    ),
  );
  return matches > 0;
}

export interface PassRow {
  code: CodeRow;
  request: Pick<RequestRow, "reference" | "status" | "pickup_from" | "deliver_by">;
  vendor: { business_name: string; time_zone: string };
  courier: string;
}

export async function findPass(db: Db, token: string): Promise<PassRow | undefined> {
  const operator = alias(profiles, "operator");
  const [pass] = await db
    .select({
      code: handoverCodes,
      request: pick(requests, ["reference", "status", "pickup_from", "deliver_by"]),
      vendor: pick(profiles, ["business_name", "time_zone"]),
      courier: operator.business_name,
    })
    .from(handoverCodes)
    .innerJoin(requests, eq(requests.id, handoverCodes.request_id))
    .innerJoin(profiles, eq(profiles.id, requests.vendor_id))
    .innerJoin(operator, eq(operator.id, requests.operator_id))
    .where(eq(handoverCodes.pass_token, token));
  return pass;
}

import { and, eq, gt, sql, type SQL } from "drizzle-orm";
import type { StatusEvent } from "@shared/contract/jobs";
import type { EventKind } from "@shared/rules/lifecycle";
import type { Db } from "./database";
import { prepared } from "./prepared";
import { profiles, statusEvents } from "./schema";
import { only, pick, slot, slots } from "./slots";

const WRITTEN = [
  "request_id",
  "kind",
  "from_status",
  "to_status",
  "actor_id",
  "at",
  "occurred_at",
  "note",
] as const;
type NewEvent = Pick<StatusEvent, (typeof WRITTEN)[number]>;

const insertQuery = prepared((db) =>
  db
    .insert(statusEvents)
    .values(slots(...WRITTEN))
    .returning({ id: statusEvents.id }),
);

export async function insertEvent(db: Db, event: NewEvent): Promise<number> {
  return only(await insertQuery(db).execute(event)).id;
}

function eventsWhere(condition?: SQL): (db: Db, values: Record<string, unknown>) => Promise<StatusEvent[]> {
  const query = prepared((db) =>
    db
      .select({
        ...pick(statusEvents, ["id", ...WRITTEN, "hash"]),
        actor_name: profiles.business_name,
        actor_role: profiles.role,
      })
      .from(statusEvents)
      .leftJoin(profiles, eq(profiles.id, statusEvents.actor_id))
      .where(condition)
      .orderBy(statusEvents.position)
      .limit(sql.placeholder("limit")),
  );
  return (db, values) => query(db).execute(values);
}

const eventsOfRequest = eventsWhere(
  and(eq(statusEvents.request_id, slot("requestId")), gt(statusEvents.id, slot("after"))),
);
const eventById = eventsWhere(eq(statusEvents.id, slot("id")));

export function listEventRows(
  db: Db,
  requestId: string,
  after: number,
  limit: number,
): Promise<StatusEvent[]> {
  return eventsOfRequest(db, { requestId, after, limit });
}

export async function findEvent(db: Db, id: number): Promise<StatusEvent> {
  return only(await eventById(db, { id, limit: 1 }));
}

export function countEvents(db: Db, requestId: string, kind: EventKind): Promise<number> {
  return db.$count(statusEvents, and(eq(statusEvents.request_id, requestId), eq(statusEvents.kind, kind)));
}

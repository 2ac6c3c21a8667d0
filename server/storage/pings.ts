import { and, desc, eq, gt, gte, isNotNull, isNull, or, sql } from "drizzle-orm";
import type { Ping } from "@shared/contract/jobs";
import type { Db } from "./database";
import { prepared } from "./prepared";
import { locationPings, requests } from "./schema";
import { pick, slot } from "./slots";

export type Fix = Ping & { device_time: string };

const PING_FIELDS = ["lat", "lng", "accuracy_m", "recorded_at"] as const;

const attachQuery = prepared((db) => {
  const jobs = db.$with("jobs").as(
    db
      .select(pick(requests, ["id", "vendor_id", "picked_up_at", "ended_at"]))
      .from(requests)
      .where(
        and(
          eq(requests.operator_id, slot("operatorId")),
          isNotNull(requests.picked_up_at),
          or(isNull(requests.ended_at), gte(requests.ended_at, slot("earliest"))),
        ),
      ),
  );
  const stored = db.$with("stored", {}).as(sql`
    insert into location_pings (request_id, operator_id, lat, lng, accuracy_m, recorded_at, device_time)
    select jobs.id, ${slot("operatorId")}, lat, lng, accuracy_m, recorded_at, device_time
    from jobs join json_populate_recordset(null::location_pings, ${slot("fixes")}) fix
      on recorded_at between jobs.picked_up_at and coalesce(jobs.ended_at, 'infinity')
    order by jobs.id, device_time
    on conflict do nothing
    returning request_id, lat, lng, accuracy_m, recorded_at`);
  // This statement's own rows are not yet visible in the table, so the check is against earlier ones only.
  // `offset 0` keeps it a look-up for each row, where a join could read every job's pings.
  return db
    .with(jobs, stored)
    .selectDistinctOn([sql`request_id`], {
      request_id: sql<string>`request_id`,
      vendor_id: sql<string>`vendor_id`,
      lat: sql<number>`lat`,
      lng: sql<number>`lng`,
      accuracy_m: sql<number | null>`accuracy_m`,
      recorded_at: sql`recorded_at`.mapWith(locationPings.recorded_at),
    })
    .from(sql`stored join jobs on jobs.id = stored.request_id`)
    .where(
      sql`not exists (select from location_pings newer
        where newer.request_id = stored.request_id and newer.recorded_at > stored.recorded_at offset 0)`,
    )
    .orderBy(sql`request_id, recorded_at desc`);
});

/** Stores each fix once for each job then in hand. Gives the jobs whose newest position it changed. */
export function attachFixes(
  db: Db,
  operatorId: string,
  fixes: Fix[],
): Promise<(Ping & { request_id: string; vendor_id: string })[]> {
  const earliest = fixes.map((fix) => fix.recorded_at).sort()[0];
  return attachQuery(db).execute({ operatorId, earliest, fixes: JSON.stringify(fixes) });
}

export async function deletePingsAfter(db: Db, requestId: string, time: string): Promise<void> {
  await db
    .delete(locationPings)
    .where(and(eq(locationPings.request_id, requestId), gt(locationPings.recorded_at, time)));
}

const newestQuery = prepared((db) =>
  db
    .select({
      ping: pick(locationPings, PING_FIELDS),
      ping_count: sql`count(*) over ()`.mapWith(Number),
    })
    .from(locationPings)
    .where(eq(locationPings.request_id, slot("requestId")))
    // An order that the index on time cannot give, or it could be walked through every job's pings.
    .orderBy(sql`${locationPings.recorded_at} desc nulls last`, desc(locationPings.id))
    .limit(1),
);

export async function findNewestPing(
  db: Db,
  requestId: string,
): Promise<{ ping: Ping | null; ping_count: number }> {
  return (await newestQuery(db).execute({ requestId }))[0] ?? { ping: null, ping_count: 0 };
}

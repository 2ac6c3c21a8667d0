import { sql } from "drizzle-orm";
import type { Progress } from "../progress";
import type { Db } from "./database";
import { requests } from "./schema";

/** Small, because each delivered request's photo is hashed and the embedded engine serves nobody else meanwhile. */
const BATCH = 100;

type Checked = {
  id: string;
  reference: string;
  entries: number;
  entry: number | null;
  kind: string | null;
  fault: string | null;
};

export interface LogReport {
  requests: number;
  entries: number;
  /** The first bad entry of each request that has one. */
  faults: string[];
}

const unset = (...columns: string[]): string =>
  JSON.stringify(Object.fromEntries(columns.map((name) => [name, null])));
const ENDING = ["ended_at", "failure_reason", "cancel_reason", "proof_photo_path"];

/** The request as an entry saw it: without what only later moves filled in. */
const AS_IT_STOOD = sql`jsonb_populate_record(request, case
  when to_status = 'open' then ${unset("operator_id", "agreed_amount", "awarded_at", "picked_up_at", ...ENDING)}
  when to_status = 'awarded' then ${unset("picked_up_at", ...ENDING)}
  when to_status in ('picked_up', 'in_transit') then ${unset(...ENDING)}
  else '{}' end::jsonb)`;

// One statement sees one moment, so a request that moves during the check is never misjudged.
// Every entry since the last edit is held against the request: a later entry would seal a change made before it.
// The batch is an array, because a join to it would be planned as a walk from the first request.
const checkBatch = (db: Db, after: string | undefined): Promise<{ rows: Checked[] }> =>
  db.execute<Checked>(sql`
    select request.id, request.reference, log.*
    from requests as request
    cross join lateral (
      select count(*)::int as entries,
        min(position) filter (where fault is not null) as entry,
        (array_agg(kind order by position) filter (where fault is not null))[1] as kind,
        (array_agg(fault order by position) filter (where fault is not null))[1] as fault
      from (
        select position, kind::text, case
          when position <> coalesce(lag(position) over chain, 0) + 1 then 'the entry before it is missing'
          when hash <> event_hash(lag(hash) over chain, entry) then 'it does not match its hash'
          when lead(position) over chain is null and to_status <> request.status
            then 'it is the last, but the request is ' || request.status
          when position < max(position) filter (where kind = 'edited') over () then null
          when facts <> request_facts(${AS_IT_STOOD}) then 'the request or its proof photo was changed after it'
        end as fault
        from status_events as entry where request_id = request.id
        window chain as (order by position)
      ) as entries
    ) as log
    where request.id = any(array(select id from requests ${after ? sql`where id > ${after}` : sql``} order by id limit ${BATCH}))
    order by request.id`);

/** Checks every request's hash chain, and its entries against the request as it now stands. */
export async function checkLogs(db: Db, progress: Progress): Promise<LogReport> {
  const total = await db.$count(requests);
  const report: LogReport = { requests: 0, entries: 0, faults: [] };
  let rows: Checked[] = [];
  do {
    ({ rows } = await checkBatch(db, rows.at(-1)?.id));
    for (const { id, reference, entries, entry, kind, fault } of rows) {
      report.entries += entries;
      if (entries === 0) report.faults.push(`Request ${reference} (${id}): its log is missing.`);
      if (fault) report.faults.push(`Request ${reference} (${id}), entry ${entry} (${kind}): ${fault}.`);
    }
    report.requests += rows.length;
    progress("Verifying", report.requests, Math.max(total, report.requests));
  } while (rows.length === BATCH);
  return report;
}

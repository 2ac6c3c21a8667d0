import assert from "node:assert/strict";
import { routes } from "@shared/contract";
import { checkLogs } from "../../../server/storage/log-check";
import { openDatabase, type DatabaseSource } from "../../../server/storage/open";
import { ILLEGAL_STATES } from "../legal-state";
import type { Traffic } from "./traffic";

const LOG = "created awarded picked_up in_transit note delivered";

const STORED = `
  select id, vendor_id, operator_id, (agreed_amount * 100)::int as pence, awarded_bid_id, proof_photo_path as photo,
    array(select id::text from bids where request_id = r.id order by id) as bids,
    (select string_agg(id::text, ' ') from ratings where request_id = r.id) as rating,
    (select string_agg(kind::text, ' ' order by position) from status_events where request_id = r.id) as log,
    array(select (extract(epoch from device_time) * 1000)::float8 from location_pings where request_id = r.id) as pings
  from requests r`;

const SURPLUS = `
  select path from photos where not exists (select from requests where proof_photo_path = path)
  union all
  select kind || ' for ' || request_id from notifications where kind <> 'bid_received'
  group by profile_id, request_id, kind having count(*) > 1`;

/** Each user's figures, as the API gives them, against the sum of what was acknowledged. */
export async function auditFigures({ users, deliveries }: Traffic) {
  for (const user of users) {
    const own = deliveries.filter(({ vendor_id, operator_id }) => [vendor_id, operator_id].includes(user.id));
    const { jobs_delivered, money } = await user.ok(routes.metrics);
    const totals = money.map((entry) => ("earnings" in entry ? entry.earnings : entry.total_spend));
    assert.equal(jobs_delivered, own.length);
    assert.equal(totals[0] ?? 0, own.reduce((sum, { pence }) => sum + pence, 0) / 100);
  }
}

/** The database holds exactly what was acknowledged: nothing lost, nothing twice and nothing half-done. */
export async function auditDatabase(source: DatabaseSource, { deliveries }: Traffic) {
  const { db, engine } = await openDatabase(source);
  const rows = async (text: string) => (await engine.pool.query(text)).rows;
  try {
    const stored = new Map((await rows(STORED)).map((row) => [row.id, row]));
    for (const { ping, ...delivery } of deliveries) {
      const { pings = [], ...row } = stored.get(delivery.id) ?? {};
      assert.deepEqual(row, { ...delivery, log: LOG });
      assert.equal(pings.filter((time: number) => time === Date.parse(ping)).length, 1);
    }
    assert.equal(stored.size, deliveries.length);
    assert.deepEqual(await rows(SURPLUS), []);
    assert.deepEqual(await rows(ILLEGAL_STATES), []);
    assert.deepEqual((await checkLogs(db, () => {})).faults, []);
  } finally {
    await engine.close();
  }
}

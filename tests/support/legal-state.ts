import { LIMITS } from "@shared/rules/limits";

const bidsOf = (condition: string) => `(select count(*) from bids where request_id = r.id and ${condition})`;
const entriesOf = (condition: string) =>
  `(select count(*) from status_events where request_id = r.id and ${condition})`;
const jobsOf = (condition: string) =>
  `(select count(*) from requests where operator_id = p.id and ${condition})`;
const ONE_IF_AWARDED = "(r.awarded_bid_id is not null)::int";
const ACTIVE = "status in ('awarded', 'picked_up', 'in_transit')";

/** Each finds the rows that break one promise. */
const BREACHES = {
  "one accepted bid for an award, and none without": `requests r where ${bidsOf("status = 'accepted'")} <> ${ONE_IF_AWARDED}`,
  "one award entry": `requests r where ${entriesOf("kind = 'awarded'")} <> ${ONE_IF_AWARDED}`,
  "one pair of codes": `requests r where (select count(*) from handover_codes where request_id = r.id) <> 2 * ${ONE_IF_AWARDED}`,
  "the accepted bid's price and Operator": `requests r where awarded_bid_id is not null
    and ${bidsOf("id = r.awarded_bid_id and amount = r.agreed_amount and operator_id = r.operator_id")} <> 1`,
  "no award from the close on": "requests where awarded_at >= bidding_closes_at",
  "no pending bid on a closed request": `requests r where status <> 'open' and ${bidsOf("status = 'pending'")} > 0`,
  "no standing bid on terms that changed": `requests r where ${bidsOf("status <> 'withdrawn' and request_version <> r.version")} > 0`,
  "one ending": `requests r where (ended_at is not null)::int <> ${entriesOf("kind in ('delivered', 'failed', 'cancelled', 'expired')")}`,
  "a log that ends at the status": `requests r where status is distinct from
    (select to_status from status_events where request_id = r.id order by position desc limit 1)`,
  "a log with no jump": `(select id, from_status, lag(to_status) over (partition by request_id order by position) as before
    from status_events) as entries where from_status is distinct from before`,
  "job counts that are true": `profiles p where active_jobs <> ${jobsOf(ACTIVE)} or completed_jobs <> ${jobsOf("status = 'delivered'")}`,
  "the cap on active jobs": `profiles where active_jobs > ${LIMITS.activeJobs}`,
  "nothing live for a deleted account": `profiles p where deleted_at is not null and (${jobsOf(ACTIVE)} > 0
    or exists (select from requests where vendor_id = p.id and (ended_at is null or recipient_phone is not null))
    or exists (select from bids where operator_id = p.id and status = 'pending'))`,
};

/** Lists every row in the database that is in a state it must never be in. */
export const ILLEGAL_STATES = Object.entries(BREACHES)
  .map(([promise, rows]) => `select $$${promise}$$ as broken, id::text from ${rows}`)
  .join(" union all ");

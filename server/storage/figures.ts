import { sql, type AnyColumn, type SQL } from "drizzle-orm";
import type { Role } from "@shared/rules/lifecycle";
import { prepared, type Db } from "./database";
import { otherPartyOf, ownedBy } from "./request-views";
import { bids, profiles, requests } from "./schema";
import { slot } from "./slots";

/** Two spans of time, each from its `since` up to but not including its `until`. */
export interface Spans {
  since: string;
  until: string;
  earlierSince: string;
  earlierUntil: string;
  /** When each week of the later span starts. */
  weekStarts: string[];
}

/**
 * A count of rows, so that every figure of a role comes back in one round trip.
 *
 * | kind      | part      | amount                           |
 * | --------- | --------- | -------------------------------- |
 * | posted    |           |                                  |
 * | awarded   | delivered | the average price                |
 * | delivered | on time   | the currency's sum for the span  |
 * | bid       | accepted  |                                  |
 * | withdrawn |           |                                  |
 * | rated     |           | the average of all time          |
 */
export interface Tally {
  kind: "posted" | "awarded" | "delivered" | "bid" | "withdrawn" | "rated";
  /** 0 in the earlier span. In the later one, 1; or for deliveries, the week's number from 1. */
  bucket: number;
  currency: string;
  whole: number;
  part: number;
  amount: number;
}

const DELIVERED = sql`${requests.status} = 'delivered'`;
const ON_TIME = sql`${requests.ended_at} <= ${requests.deliver_by}`;

function inSpans(time: AnyColumn): SQL {
  return sql`${time} >= ${slot("earlierSince")} and ${time} < ${slot("until")}
    and (${time} >= ${slot("since")} or ${time} < ${slot("earlierUntil")})`;
}

const spanOf = (time: AnyColumn): SQL => sql`(${time} >= ${slot("since")})::int`;

function deliveries(role: Role): SQL {
  return sql`select 'delivered', week, currency, whole, part, sum(total) over (partition by currency, week > 0)
    from (
      select width_bucket(ended_at, ${slot("weekStarts")}::timestamptz[]) as week, currency, count(*) as whole,
        count(*) filter (where ${ON_TIME}) as part, sum(agreed_amount) as total
      from requests where ${ownedBy(role)} and ${DELIVERED} and ${inSpans(requests.ended_at)} group by 1, 2
    ) weekly`;
}

const TALLIES: Record<Role, SQL[]> = {
  vendor: [
    deliveries("vendor"),
    sql`select 'posted', ${spanOf(requests.created_at)}, '', count(*), 0, 0
      from requests where ${ownedBy("vendor")} and ${inSpans(requests.created_at)} group by 2`,
    // One decimal more than any currency has, which is all that rounding needs.
    sql`select 'awarded', ${spanOf(requests.awarded_at)}, currency, count(*), count(*) filter (where ${DELIVERED}),
        trunc(avg(agreed_amount), 5)
      from requests where ${ownedBy("vendor")} and ${inSpans(requests.awarded_at)} group by 2, 3`,
  ],
  operator: [
    deliveries("operator"),
    sql`select case when status = 'withdrawn' then 'withdrawn' else 'bid' end, ${spanOf(bids.created_at)}, '', count(*),
        count(*) filter (where status = 'accepted'), 0
      from bids where operator_id = ${slot("viewer")} and ${inSpans(bids.created_at)} group by status, 2`,
    sql`select 'rated', 1, '', rating_count, 0, rating_avg from profiles where id = ${slot("viewer")} and rating_count > 0`,
  ],
};

function tallyQuery(role: Role): (db: Db, viewer: string, spans: Spans) => Promise<Tally[]> {
  const query = prepared((db) =>
    db
      .select({
        kind: sql<Tally["kind"]>`kind`,
        bucket: sql<number>`bucket`,
        currency: sql<string>`currency`,
        whole: sql`whole`.mapWith(Number),
        part: sql`part`.mapWith(Number),
        amount: sql`amount`.mapWith(Number),
      })
      .from(
        sql`(${sql.join(TALLIES[role], sql` union all `)}) tally (kind, bucket, currency, whole, part, amount)`,
      ),
  );
  return (db, viewer, spans) => query(db).execute({ viewer, ...spans });
}

export const findTallies = { vendor: tallyQuery("vendor"), operator: tallyQuery("operator") };

export interface PartnerRow {
  id: string;
  business_name: string;
  jobs_delivered: number;
  jobs_on_time: number;
  money: { currency: string; amount: number }[];
  /** How many partners there are, past the limit too. */
  total: number;
}

type PartnerFilter = Pick<Spans, "since" | "until"> & { viewer: string; limit: number };

function partnerQuery(role: Role): (db: Db, filter: PartnerFilter) => Promise<PartnerRow[]> {
  const query = prepared((db) =>
    db
      .select({
        id: sql<string>`party`,
        business_name: sql<string>`(select business_name from ${profiles} where id = party)`,
        jobs_delivered: sql`sum(jobs)`.mapWith(Number),
        jobs_on_time: sql`sum(on_time)`.mapWith(Number),
        money: sql<
          PartnerRow["money"]
        >`json_agg(json_build_object('currency', currency, 'amount', amount) order by currency)`,
        total: sql`count(*) over ()`.mapWith(Number),
      })
      .from(
        sql`(select ${otherPartyOf(role)} as party, currency, count(*) as jobs,
            count(*) filter (where ${ON_TIME}) as on_time, sum(agreed_amount) as amount
          from requests
          where ${ownedBy(role)} and ${DELIVERED} and ended_at >= ${slot("since")} and ended_at < ${slot("until")}
          group by 1, 2) sums`,
      )
      .groupBy(sql`party`)
      .orderBy(sql`sum(jobs) desc, party`)
      .limit(sql.placeholder("limit")),
  );
  return (db, filter) => query(db).execute(filter);
}

export const findPartners = { vendor: partnerQuery("vendor"), operator: partnerQuery("operator") };

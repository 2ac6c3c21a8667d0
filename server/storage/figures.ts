import { sql, type AnyColumn, type SQL } from "drizzle-orm";
import type { Role } from "@shared/rules/lifecycle";
import type { Bounds } from "@shared/rules/periods";
import type { Db } from "./database";
import { prepared } from "./prepared";
import { otherPartyOf, ownedBy } from "./request-views";
import { bids, profiles, requests } from "./schema";
import { slot } from "./slots";

export interface Spans {
  period: Bounds;
  earlier: Bounds;
  /** The period, cut into weeks. */
  weeks: Bounds[];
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
  /** 0 in the earlier span. In the period, 1; or for deliveries, the week's number from 1. */
  bucket: number;
  currency: string;
  whole: number;
  part: number;
  amount: number;
}

const DELIVERED = sql`${requests.status} = 'delivered'`;
const ON_TIME = sql`${requests.ended_at} <= ${requests.deliver_by}`;

/** One short scan of a covering index for each span, so that no row is sorted into its bucket. */
function eachOf(list: "span" | "week", counts: SQL): SQL {
  // A planner that can see how long the lists are plans the query afresh on every call.
  const times = (name: string): SQL => sql`(select ${slot(list + name)}::timestamptz[])`;
  return sql`unnest(${times("Starts")}, ${times("Ends")})
    with ordinality as span (since, until, number), lateral (${counts}) counts`;
}

const BUCKET = sql`number::int - 1`;
const inSpan = (time: AnyColumn): SQL => sql`${time} >= span.since and ${time} < span.until`;

function deliveries(role: Role): SQL {
  const counts = sql`select currency, count(*) as whole, count(*) filter (where ${ON_TIME}) as part, sum(agreed_amount) as total
    from requests where ${ownedBy(role)} and ${DELIVERED} and ${inSpan(requests.ended_at)} group by currency`;
  return sql`select 'delivered', ${BUCKET}, currency, whole, part, sum(total) over (partition by currency, number > 1)
    from ${eachOf("week", counts)}`;
}

const POSTED = sql`select count(*) as whole from requests where ${ownedBy("vendor")} and ${inSpan(requests.created_at)}`;

// The average keeps one decimal more than any currency has, which is all that rounding needs.
const AWARDED = sql`select currency, count(*) as whole, count(*) filter (where ${DELIVERED}) as part,
    trunc(avg(agreed_amount), 5) as average
  from requests where ${ownedBy("vendor")} and ${inSpan(requests.awarded_at)} group by currency`;

const BID = sql`select count(*) as placed, count(*) filter (where status = 'withdrawn') as withdrawn,
    count(*) filter (where status = 'accepted') as won
  from bids where operator_id = ${slot("viewer")} and ${inSpan(bids.created_at)}`;

const TALLIES: Record<Role, SQL[]> = {
  vendor: [
    deliveries("vendor"),
    sql`select 'posted', ${BUCKET}, '', whole, 0, 0 from ${eachOf("span", POSTED)}`,
    sql`select 'awarded', ${BUCKET}, currency, whole, part, average from ${eachOf("span", AWARDED)}`,
  ],
  operator: [
    deliveries("operator"),
    sql`select kind, ${BUCKET}, '', whole, part, 0 from ${eachOf("span", BID)},
      lateral (values ('bid', placed - withdrawn, won), ('withdrawn', withdrawn, 0)) kinds (kind, whole, part)`,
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
  return (db, viewer, { earlier, period, weeks }) =>
    query(db).execute({
      viewer,
      spanStarts: [earlier.since, period.since],
      spanEnds: [earlier.until, period.until],
      weekStarts: [earlier, ...weeks].map(({ since }) => since),
      weekEnds: [earlier, ...weeks].map(({ until }) => until),
    });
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

type PartnerFilter = Bounds & { viewer: string; limit: number };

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
  return (db, filter) => query(db).execute({ ...filter });
}

export const findPartners = { vendor: partnerQuery("vendor"), operator: partnerQuery("operator") };

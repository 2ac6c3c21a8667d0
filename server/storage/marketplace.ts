import { eq, sql } from "drizzle-orm";
import type { Listing } from "@shared/contract/views";
import { EARTH_RADIUS_METRES, type Point } from "@shared/rules/distance";
import { SIZES, type Size } from "@shared/rules/request";
import type { Db } from "./database";
import { prepared } from "./prepared";
import { BID_FIELDS, LATEST_OWN_BID, LISTING_FIELDS } from "./request-views";
import { bids, requests } from "./schema";
import { pick, slot } from "./slots";

interface Search extends Point {
  viewer: string;
  at: string;
  radiusMetres: number;
  size?: Size;
  after: { chord: number; id: string };
  limit: number;
}

type NearbyRow = Listing & { chord: number };

/** The size is written into the SQL so that the planner can take that size's own index. */
function nearbyQuery(size?: Size): (db: Db, values: Record<string, unknown>) => Promise<NearbyRow[]> {
  const origin = sql`(select globe_point(${slot("lat")}, ${slot("lng")}))`;
  const pickup = sql`globe_point(pickup_lat, pickup_lng)`;
  // The index orders by distance alone. Taking the ties too lets the id settle the order within one shop.
  const nearest = sql`(
    select id, chord from (
      select id, ${pickup} <-> ${origin} as chord from requests
      where status = 'open' ${size ? sql.raw(`and size = '${size}'`) : sql``}
        and ${pickup} <@ cube_enlarge(${origin}, ${slot("reach")}, 3)
        and bidding_closes_at > ${slot("at")}
        and (${pickup} <-> ${origin}, id) > (${slot("chord")}, ${slot("id")})
      order by chord fetch first (${slot("limit")}) rows with ties
    ) tied
    where chord <= ${slot("reach")} order by chord, id limit ${slot("limit")}
  ) nearest`;
  const query = prepared((db) =>
    db
      .select({
        ...pick(requests, LISTING_FIELDS),
        my_bid: pick(bids, BID_FIELDS),
        chord: sql<number>`nearest.chord`,
      })
      .from(requests)
      .innerJoin(nearest, sql`nearest.id = ${requests.id}`)
      .leftJoin(bids, eq(bids.id, LATEST_OWN_BID))
      .orderBy(sql`nearest.chord, nearest.id`),
  );
  return (db, values) => query(db).execute(values);
}

const anySize = nearbyQuery();
const oneSize = new Map<Size | undefined, typeof anySize>(SIZES.map((size) => [size, nearbyQuery(size)]));

export function findNearby(db: Db, { radiusMetres, size, after, ...search }: Search): Promise<NearbyRow[]> {
  const reach = 2 * Math.sin(radiusMetres / EARTH_RADIUS_METRES / 2);
  return (oneSize.get(size) ?? anySize)(db, { ...search, ...after, reach });
}

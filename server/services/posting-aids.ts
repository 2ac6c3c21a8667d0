import type { AddressBook, PriceGuide } from "@shared/contract/posting";
import { routeMetres } from "@shared/rules/distance";
import type { Size } from "@shared/rules/request";
import { findAgreedPrices, findPickups, findRecipients } from "../storage/earlier-requests";
import type { Context, Viewer } from "./context";

const FEWEST_JOBS = 3;
/** Old prices say little about today's. */
const MOST_JOBS = 20;
/** A like distance is within a quarter, or within 2 km for a short trip. */
const LIKE_SHARE = 0.25;
const LIKE_METRES = 2000;

export async function showAddressBook({ database: { db } }: Context, vendor: Viewer): Promise<AddressBook> {
  const [pickups, recipients] = await Promise.all([
    findPickups(db, vendor.id),
    findRecipients(db, vendor.id),
  ]);
  return { pickups, recipients };
}

export async function showPriceGuide(
  { database: { db } }: Context,
  { id, currency }: Viewer,
  { size, metres }: { size: Size; metres: number },
): Promise<PriceGuide | null> {
  const leeway = Math.max(LIKE_METRES, metres * LIKE_SHARE);
  const prices = (await findAgreedPrices(db, { vendor: id, size, currency }))
    .filter((job) => Math.abs(routeMetres(job) - metres) <= leeway)
    .slice(0, MOST_JOBS)
    .map(({ amount }) => amount)
    .sort((a, b) => a - b);
  const typical = prices[Math.floor(prices.length / 2)];
  if (typical === undefined || prices.length < FEWEST_JOBS) return null;
  return {
    jobs: prices.length,
    lowest: Math.min(...prices),
    typical,
    highest: Math.max(...prices),
    currency,
  };
}

import type { routes } from "@shared/contract";
import type { Profile } from "@shared/contract/account";
import type { Parsed } from "@shared/contract/route";
import type { Point } from "@shared/rules/distance";
import { profileProblems } from "@shared/rules/profile";
import { foldText } from "@shared/rules/text";
import { iso } from "@shared/rules/time";
import { invalid, notFound, Refusal, requireValid, unauthenticated } from "../refusal";
import { lockAccount } from "../storage/accounts";
import {
  findProfile,
  insertProfile,
  lockLiveProfile,
  updateProfile,
  type NewProfile,
} from "../storage/profiles";
import type { Context, Viewer } from "./context";
import type { Work } from "./work";

/** Node's list trails ISO 4217 by a release or so. */
const CURRENCIES = new Set([...Intl.supportedValuesOf("currency"), "XCG", "ZWG"]);

type Base = Pick<NewProfile, "base_lat" | "base_lng" | "country" | "time_zone" | "currency">;

function baseOf({ geocoder }: Work, city: string, near?: Point): Base {
  const town = geocoder.resolve(city, near)?.town;
  if (!town) throw invalid({ base_city: "That city was not found. Check its spelling, or add its country." });
  return {
    base_lat: town.lat,
    base_lng: town.lng,
    country: town.country,
    time_zone: town.time_zone,
    currency: town.currency,
  };
}

function requireKnownCurrency(currency?: string): void {
  if (currency && !CURRENCIES.has(currency))
    throw invalid({ currency: `${currency} is not a currency code. Use one like GBP.` });
}

export function searchTextOf(names: Pick<Profile, "display_name" | "business_name">): string {
  return foldText(`${names.business_name}\n${names.display_name}`);
}

/** Holds the profile against deletion until the transaction ends. */
export async function requireLive({ tx }: Work, viewer: Viewer): Promise<{ active_jobs: number }> {
  const profile = await lockLiveProfile(tx, viewer.id);
  if (!profile) throw unauthenticated();
  return profile;
}

export async function createProfile(
  work: Work,
  id: string,
  fields: Parsed<typeof routes.createProfile, "body">,
): Promise<[]> {
  if (!(await lockAccount(work.tx, id))) throw unauthenticated();
  if (await findProfile(work.tx, id))
    throw new Refusal("profile_exists", "This account already has its profile and role.");
  requireValid(profileProblems(fields));
  requireKnownCurrency(fields.currency);
  await insertProfile(work.tx, {
    ...baseOf(work, fields.base_city),
    ...fields,
    id,
    vehicle_type: fields.role === "operator" ? fields.vehicle_type : null,
    search_text: searchTextOf(fields),
    created_at: iso(work.clock()),
  });
  return [];
}

/** A new base city moves the base, but leaves the currency and time zone that the figures are kept in. */
export async function editProfile(
  work: Work,
  viewer: Viewer,
  changes: Parsed<typeof routes.editProfile, "body">,
): Promise<[]> {
  await requireLive(work, viewer);
  const before = await findProfile(work.tx, viewer.id);
  if (!before) throw unauthenticated();
  const after = { ...before, ...changes };
  if (after.role !== before.role)
    throw invalid({ role: "A role cannot be changed. Use a second account for the other role." });
  requireValid(profileProblems(after));
  requireKnownCurrency(changes.currency);
  const moved = after.base_city !== before.base_city;
  await updateProfile(work.tx, viewer.id, {
    ...(moved && baseOf(work, after.base_city, { lat: before.base_lat, lng: before.base_lng })),
    ...changes,
    time_zone: after.time_zone,
    currency: after.currency,
    vehicle_type: after.role === "operator" ? after.vehicle_type : null,
    search_text: searchTextOf(after),
  });
  return [];
}

export async function showProfile({ database }: Context, id: string): Promise<Profile> {
  const profile = await findProfile(database.db, id);
  if (!profile) throw notFound("profile");
  return profile;
}

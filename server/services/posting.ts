import { randomInt } from "node:crypto";
import { v7 as newId } from "uuid";
import type { routes } from "@shared/contract";
import type { Parsed } from "@shared/contract/route";
import { ENDS, pinOf } from "@shared/rules/distance";
import { allows, needsReason, statusAt } from "@shared/rules/lifecycle";
import type { Problems } from "@shared/rules/problems";
import {
  NEEDS_STREET_OR_PIN,
  requestProblems,
  type RequestContext,
  type RequestFields,
} from "@shared/rules/request";
import { foldText } from "@shared/rules/text";
import { iso } from "@shared/rules/time";
import type { Geocoder } from "../integrations/geocoder";
import { invalid, notFound, Refusal, requireValid } from "../refusal";
import { hasPendingBids } from "../storage/bids";
import { holdOwnPhotos } from "../storage/photos";
import { reviewPhoto } from "../storage/purge";
import {
  findRequestRow,
  insertRequests,
  updateRequest,
  type NewRequest,
  type Terms,
} from "../storage/requests";
import type { Viewer } from "./context";
import { PHOTO_NOT_FOUND } from "./photos";
import { requireLive } from "./profiles";
import { advance, lockAsParty, log, notOpen, requireOpen } from "./transitions";
import type { Work } from "./work";

// No I, L, O or U, which are misheard. A digit and then a letter keep spreadsheets from seeing a date.
const DIGITS = "23456789";
const LETTERS = "ABCDFGHJKMNPQRSTVWXYZ";
const ANY = `01E${DIGITS}${LETTERS}`;

function newReference(): string {
  return [DIGITS, LETTERS, ANY, "-", ANY, ANY, ANY].map((set) => set[randomInt(set.length)]).join("");
}

function searchTextOf(reference: string, terms: Terms): string {
  const { description, pickup_address, pickup_area, dropoff_address, dropoff_area, recipient_name } = terms;
  const spellings = [reference, reference.replace("-", "")];
  return foldText(
    [
      ...spellings,
      description,
      pickup_address,
      pickup_area,
      dropoff_address,
      dropoff_area,
      recipient_name,
    ].join("\n"),
  );
}

/** The rule that needs the gazetteer: a pin on a town's centre will not do if the text says no more either. */
function placeProblems(geocoder: Geocoder, request: RequestFields): Problems {
  const vague = ENDS.filter(
    (end) =>
      request[`${end}_precision`] === "city" &&
      geocoder.resolve(request[`${end}_address`], pinOf(request, end))?.town_only,
  );
  return Object.fromEntries(vague.map((end) => [`${end}_address`, NEEDS_STREET_OR_PIN]));
}

/** Each request's faults, in order. */
async function faultsOf(
  work: Work,
  viewer: Viewer,
  requests: RequestFields[],
  context: RequestContext,
): Promise<Problems[]> {
  const paths = requests.flatMap(({ photo_path }) => photo_path ?? []);
  const own = paths.length > 0 ? await holdOwnPhotos(work.tx, viewer.id, paths) : undefined;
  return requests.map((request) => ({
    ...requestProblems(request, context),
    ...placeProblems(work.geocoder, request),
    ...(request.photo_path && !own?.has(request.photo_path) && { photo_path: PHOTO_NOT_FOUND }),
  }));
}

function termsOf(geocoder: Geocoder, request: RequestFields): Terms {
  return {
    ...request,
    pickup_precision: request.pickup_precision ?? "exact",
    dropoff_precision: request.dropoff_precision ?? "exact",
    pickup_area: geocoder.areaOf(request.pickup_address, pinOf(request, "pickup")),
    dropoff_area: geocoder.areaOf(request.dropoff_address, pinOf(request, "dropoff")),
    weight_kg: request.weight_kg ?? null,
    photo_path: request.photo_path ?? null,
    budget: request.budget ?? null,
    bidding_closes_at: request.bidding_closes_at ?? request.pickup_from,
  };
}

/** Posts all or none. `fieldName` says how a fault in the request at `index` is named. */
async function post(
  work: Work,
  viewer: Viewer,
  requests: RequestFields[],
  fieldName: (field: string, index: number) => string,
): Promise<string[]> {
  await requireLive(work, viewer);
  const now = work.clock();
  const faults = await faultsOf(work, viewer, requests, { now, currency: viewer.currency });
  requireValid(
    Object.fromEntries(
      faults.flatMap((problems, index) =>
        Object.entries(problems).map(([field, message]) => [fieldName(field, index), message]),
      ),
    ),
  );

  const common = {
    vendor_id: viewer.id,
    currency: viewer.currency,
    created_at: iso(now),
    updated_at: iso(now),
  };
  const all = requests.map((request) =>
    Object.assign(termsOf(work.geocoder, request), common, { id: newId() }),
  );
  for (let waiting = all; waiting.length > 0;) {
    const rows = waiting.map((request): NewRequest => {
      const reference = newReference();
      return Object.assign(request, { reference, search_text: searchTextOf(reference, request) });
    });
    const inserted = new Set(await insertRequests(work.tx, rows));
    waiting = waiting.filter(({ id }) => !inserted.has(id));
  }
  const ids = all.map(({ id }) => id);
  // One message makes the Vendor's other devices refetch their lists, however many were posted.
  for (const request_id of ids.slice(0, 1))
    work.notices.push({ to: viewer.id, message: { type: "status", request_id } });
  return ids;
}

export function postRequest(work: Work, viewer: Viewer, request: RequestFields): Promise<[string]> {
  return post(work, viewer, [request], (field) => field) as Promise<[string]>;
}

export function postBatch(work: Work, viewer: Viewer, requests: RequestFields[]): Promise<string[]> {
  return post(work, viewer, requests, (field, index) => `requests.${index}.${field}`);
}

export async function editRequest(
  work: Work,
  viewer: Viewer,
  id: string,
  { version, ...changes }: Parsed<typeof routes.editRequest, "body">,
): Promise<[]> {
  const state = await lockAsParty(work, viewer, id);
  const now = work.clock();
  requireOpen(state, now);
  if (await hasPendingBids(work.tx, id)) {
    throw new Refusal("request_has_bids", "A bid has come in, so this request can no longer be edited.");
  }
  if (version !== state.version)
    throw new Refusal("request_changed", "This request was edited elsewhere. Look at it again.");

  const before = await findRequestRow(work.tx, id);
  if (!before?.recipient_phone) throw notFound();
  const wanted: RequestFields = { ...before, recipient_phone: before.recipient_phone, ...changes };
  // A close that was simply the pickup time goes on following it.
  if (changes.bidding_closes_at === undefined && before.bidding_closes_at === before.pickup_from)
    wanted.bidding_closes_at = null;
  const [faults = {}] = await faultsOf(work, viewer, [wanted], { now, currency: before.currency, before });
  requireValid(faults);

  const terms = termsOf(work.geocoder, wanted);
  const changed = (Object.keys(terms) as (keyof Terms)[]).filter((field) => terms[field] !== before[field]);
  if (changed.length === 0) return [];
  await updateRequest(work.tx, id, {
    ...Object.fromEntries(changed.map((field) => [field, terms[field]])),
    version: version + 1,
    search_text: searchTextOf(before.reference, terms),
    reminded: before.reminded && !changed.includes("bidding_closes_at"),
    updated_at: iso(now),
  });
  if (before.photo_path && changed.includes("photo_path"))
    await reviewPhoto(work.tx, before.photo_path, iso(now));
  const note = changed.filter((field) => !field.endsWith("_area")).join(", ");
  await log(work, state, "edited", { actor_id: viewer.id, at: iso(now), note });
  return [];
}

export async function cancelRequest(
  work: Work,
  viewer: Viewer,
  id: string,
  reason: string | null,
): Promise<[]> {
  const request = await lockAsParty(work, viewer, id);
  const now = work.clock();
  const status = statusAt(request, now);
  if (status === "expired") throw notOpen(status);
  if (!allows("cancelled", viewer.role, request)) {
    const why = request.ended_at
      ? "This request has already ended."
      : "The parcel has been picked up, so it can no longer be cancelled.";
    throw new Refusal("illegal_move", why);
  }
  if (needsReason("cancelled", status) && !reason)
    throw invalid({ reason: "Tell the courier why you are cancelling." });
  await advance(work, request, "cancelled", { actor_id: viewer.id, at: iso(now), note: reason });
  return [];
}

import { z } from "zod";
import type { routes } from "@shared/contract";
import type { Page } from "@shared/contract/common";
import type { Output, Parsed } from "@shared/contract/route";
import type { DeliveryRequest, Listing, RequestDetail, RequestView } from "@shared/contract/views";
import { hasEnded, STATUSES } from "@shared/rules/lifecycle";
import { foldText } from "@shared/rules/text";
import { iso } from "@shared/rules/time";
import { invalid, notFound } from "../refusal";
import { findNearby } from "../storage/marketplace";
import {
  countUnfinished,
  findAccess,
  findDetail,
  findFullRows,
  listRequestRows,
  type AccessRow,
  type DetailRow,
} from "../storage/request-views";
import { STAGE } from "../storage/schema";
import type { Context, Viewer } from "./context";
import { expire, expireLapsed, hasLapsed } from "./expiry";
import { BEFORE_NEWEST, FIRST_ID, newestFirst, pageOf } from "./paging";
import { resumeSession } from "./sessions";
import {
  detailFor,
  isParty,
  listingOf,
  requestFor,
  standingOf,
  viewFor,
  type Setting,
  type Standing,
} from "./visibility";

/** Reads a request, first storing its expiry if that is due, so that its bids and log agree with it. */
async function current<Row extends AccessRow>(
  context: Context,
  read: () => Promise<Row | undefined>,
): Promise<Row | undefined> {
  const row = await read();
  if (!row || !hasLapsed(row, context.clock())) return row;
  await expire(context, [row.id]);
  return current(context, read);
}

async function currentDetail(context: Context, viewer: Viewer, id: string): Promise<DetailRow> {
  const row = await current(context, () => findDetail(context.database.db, id, viewer.id));
  if (!row) throw notFound();
  return row;
}

function settingOf(context: Context): Setting {
  return { now: context.clock(), publicUrl: context.publicUrl() };
}

export async function standingAt(context: Context, viewer: Viewer, id: string): Promise<Standing> {
  const row = await current(context, () => findAccess(context.database.db, id, viewer.id));
  return row ? standingOf(viewer, row, row.has_bid, context.clock()) : "stranger";
}

/** Whether a socket's session may hear of a request, as things stand now. */
export async function mayWatch(context: Context, tokenHash: string, id: string): Promise<boolean> {
  const { viewer } = await resumeSession(context, tokenHash);
  return viewer !== null && (await standingAt(context, viewer, id)) !== "stranger";
}

export async function requireParty(context: Context, viewer: Viewer, id: string): Promise<void> {
  const standing = await standingAt(context, viewer, id);
  if (standing !== "vendor" && standing !== "operator") throw notFound();
}

export async function showRequest(context: Context, viewer: Viewer, id: string): Promise<RequestView> {
  const view = viewFor(viewer, await currentDetail(context, viewer, id), settingOf(context));
  if (!view) throw notFound();
  return view;
}

export async function showOwnRequest(context: Context, viewer: Viewer, id: string): Promise<RequestDetail> {
  const row = await currentDetail(context, viewer, id);
  if (!isParty(viewer, row)) throw notFound();
  return detailFor(viewer, row, settingOf(context));
}

export async function showPosted(
  context: Context,
  viewer: Viewer,
  ids: string[],
): Promise<DeliveryRequest[]> {
  await expireLapsed(context, viewer.id);
  return (await findFullRows(context.database.db, ids)).map((row) => requestFor(viewer, row));
}

const BY_STAGE = {
  position: newestFirst.extend({ stage: z.int().min(STAGE.ended).max(STAGE.open) }),
  start: { ...BEFORE_NEWEST, stage: STAGE.open },
};

export async function listRequests(
  context: Context,
  viewer: Viewer,
  query: Parsed<typeof routes.listRequests, "query">,
): Promise<Output<typeof routes.listRequests>> {
  const { db } = context.database;
  if (viewer.role === "vendor") await expireLapsed(context, viewer.id);
  const statuses = query.status ?? STATUSES;
  const filter = {
    viewer: viewer.id,
    statuses,
    q: query.q && foldText(query.q),
    lowestStage: statuses.some(hasEnded) ? STAGE.ended : STAGE.active,
  };
  const [page, counts] = await Promise.all([
    pageOf(
      query,
      BY_STAGE,
      (after, limit) => listRequestRows[viewer.role][query.order](db, { ...filter, after, limit }),
      (row) => requestFor(viewer, row),
    ),
    countUnfinished[viewer.role](db, viewer.id),
  ]);
  return { ...page, counts };
}

const NEAREST_FIRST = {
  position: z.object({ chord: z.number(), id: z.guid() }),
  start: { chord: -1, id: FIRST_ID },
};

export function listMarketplace(
  context: Context,
  viewer: Viewer,
  query: Parsed<typeof routes.marketplace, "query">,
): Promise<Page<Listing>> {
  if ((query.lat === undefined) !== (query.lng === undefined)) {
    throw invalid({ [query.lat === undefined ? "lat" : "lng"]: "Give both lat and lng, or neither." });
  }
  const search = {
    viewer: viewer.id,
    at: iso(context.clock()),
    lat: query.lat ?? viewer.base_lat,
    lng: query.lng ?? viewer.base_lng,
    radiusMetres: query.radius_km * 1000,
    size: query.size,
  };
  return pageOf(
    query,
    NEAREST_FIRST,
    (after, limit) => findNearby(context.database.db, { ...search, after, limit }),
    (row) => listingOf(row),
  );
}

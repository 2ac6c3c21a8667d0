import { randomBytes } from "node:crypto";
import { DAY, iso } from "@shared/rules/time";
import { notFound } from "../refusal";
import { findPhoto, findRequestsShowing, holdOwnPhotos, insertPhoto } from "../storage/photos";
import type { Context, Viewer } from "./context";
import { requireLive } from "./profiles";
import { seesInFull } from "./visibility";
import type { Work } from "./work";

/** An upload that no request shows by then is purged. */
const UNUSED_FOR = 2 * DAY;

export const PHOTO_NOT_FOUND = "That photo was not found. Upload it again.";

export async function storePhoto({ tx, clock }: Work, viewer: Viewer, content: Buffer): Promise<[string]> {
  const path = `${randomBytes(16).toString("hex")}.jpg`;
  await insertPhoto(tx, { path, owner_id: viewer.id, content, review_at: iso(clock() + UNUSED_FOR) });
  return [path];
}

export async function proofProblem(
  work: Work,
  viewer: Viewer,
  path?: string | null,
): Promise<string | undefined> {
  if (!path) return "Take a photo of the delivered parcel.";
  // The profile's lock keeps two of this Operator's jobs from claiming one photo at once.
  await requireLive(work, viewer);
  if (!(await holdOwnPhotos(work.tx, viewer.id, [path])).has(path)) return PHOTO_NOT_FOUND;
  return (await findRequestsShowing(work.tx, path)).length > 0
    ? "That photo is the proof of another delivery. Take a new one."
    : undefined;
}

export async function showPhoto(
  { database: { db }, clock }: Context,
  viewer: Viewer,
  path: string,
): Promise<Buffer> {
  const photo = await findPhoto(db, path);
  if (photo?.owner_id === viewer.id) return photo.content;
  const showing = photo ? await findRequestsShowing(db, path) : [];
  if (!photo || !showing.some((request) => seesInFull(viewer, request, clock()))) throw notFound("photo");
  return photo.content;
}

import { z } from "zod";
import { latitude, longitude } from "../rules/distance";
import { handoverCode } from "../rules/handover";
import { EVENT_KINDS, HANDOVERS, ROLES, STATUSES, STEPS } from "../rules/lifecycle";
import { LIMITS } from "../rules/limits";
import { photoPath } from "../rules/request";
import { optionalText, text } from "../rules/text";
import { instant } from "../rules/time";
import { id, page, pageQuery, time } from "./common";
import { route } from "./route";
import { Rating, RequestDetail } from "./views";

export const StatusEvent = z.object({
  id: z.int(),
  request_id: id,
  kind: z.enum(EVENT_KINDS),
  from_status: z.enum(STATUSES).nullable(),
  to_status: z.enum(STATUSES),
  actor_id: id.nullable(),
  actor_name: z.string().nullable(),
  actor_role: z.enum(ROLES).nullable(),
  /** When the server took it. */
  at: time,
  /** When it happened, by the device's corrected clock. */
  occurred_at: time,
  /** A reason or a note; for an edit, the fields' names joined by ", "; about a code, "pickup" or "delivery". */
  note: z.string().nullable(),
  hash: z.string(),
});
export type StatusEvent = z.output<typeof StatusEvent>;

export const Ping = z.object({
  lat: latitude,
  lng: longitude,
  accuracy_m: z.number().min(0).max(50_000_000).nullish(),
  /** Sent by the device's own clock, and given back by the server's. */
  recorded_at: instant,
});
export type Ping = z.output<typeof Ping>;

const STARS = "Choose 1 to 5 stars.";

export const jobRoutes = {
  move: route({
    method: "post",
    path: "/requests/:id/moves",
    summary: "Take the job's next step. `occurred_at` is by the device's own clock",
    access: "operator",
    body: z.object({
      step: z.enum(STEPS, { error: `Use ${STEPS.join(", ")}.` }),
      code: handoverCode.nullish(),
      proof_photo_path: photoPath.nullish(),
      reason: optionalText(LIMITS.noteLength),
      occurred_at: instant.nullish(),
    }),
    output: RequestDetail,
  }),
  replaceCode: route({
    method: "post",
    path: "/requests/:id/replace-code",
    summary: "Replace an unused code, its QR and its pass",
    access: "vendor",
    body: z.object({ handover: z.enum(HANDOVERS, { error: "Use pickup or delivery." }) }),
    output: RequestDetail,
  }),
  pass: route({
    method: "get",
    path: "/pass/:token",
    summary: "One code as a page, for the person at the door",
    access: "public",
    produces: "text/html",
  }),
  listEvents: route({
    method: "get",
    path: "/requests/:id/events",
    summary: "The status log, oldest first",
    access: "profile",
    query: pageQuery,
    output: page(StatusEvent),
  }),
  addNote: route({
    method: "post",
    path: "/requests/:id/notes",
    summary: "Add a note to the status log",
    access: "profile",
    body: z.object({ note: text(LIMITS.noteLength, "Write the note.") }),
    output: StatusEvent,
    creates: true,
  }),
  postPings: route({
    method: "post",
    path: "/pings",
    summary: "Report positions; each goes to every job that you were carrying at the time",
    access: "operator",
    body: z.object({
      pings: z.array(Ping).max(LIMITS.pingBatch, `Send at most ${LIMITS.pingBatch} positions at once.`),
    }),
  }),
  getLocation: route({
    method: "get",
    path: "/requests/:id/location",
    summary: "The job's newest position",
    access: "profile",
    output: z.object({ ping: Ping.nullable(), ping_count: z.int() }),
  }),
  rate: route({
    method: "post",
    path: "/requests/:id/rating",
    summary: "Rate the other party of a delivery, once",
    access: "profile",
    body: z.object({
      stars: z.int(STARS).min(1, STARS).max(5, STARS),
      comment: optionalText(LIMITS.noteLength),
    }),
    output: Rating,
    creates: true,
  }),
};

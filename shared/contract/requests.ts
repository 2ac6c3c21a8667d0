import { z } from "zod";
import { latitude, longitude } from "../rules/distance";
import { STATUSES } from "../rules/lifecycle";
import { LIMITS } from "../rules/limits";
import { requestFields, SIZES } from "../rules/request";
import { optionalText } from "../rules/text";
import { page, pageQuery, queryList, queryNumber, searchText, version } from "./common";
import { route } from "./route";
import { DeliveryRequest, Listing, RequestDetail, RequestView } from "./views";

const RADIUS = "Give a radius above 0 and up to 500 km.";

export const requestRoutes = {
  postRequest: route({
    method: "post",
    path: "/requests",
    summary: "Post a request",
    access: "vendor",
    body: requestFields,
    output: RequestDetail,
    creates: true,
  }),
  postBatch: route({
    method: "post",
    path: "/requests/batch",
    summary: "Post many requests, all or none",
    access: "vendor",
    body: z.object({
      requests: z
        .array(requestFields, { error: "Give a list of requests." })
        .min(1, "Give at least one request.")
        .max(LIMITS.batchRows, `Post at most ${LIMITS.batchRows} requests at once.`),
    }),
    output: z.object({ items: z.array(DeliveryRequest) }),
    creates: true,
  }),
  listRequests: route({
    method: "get",
    path: "/requests",
    summary: "A Vendor's requests or an Operator's jobs: open, then under way, then ended, each newest first",
    access: "profile",
    query: pageQuery.extend({
      status: queryList(STATUSES).optional(),
      q: searchText,
      /** `newest` ignores the status. */
      order: z.enum(["status", "newest"]).default("status"),
    }),
    output: page(DeliveryRequest).extend({ counts: z.object({ open: z.int(), active: z.int() }) }),
  }),
  getRequest: route({
    method: "get",
    path: "/requests/:id",
    summary: "As much of a request as you may see",
    access: "profile",
    output: RequestView,
  }),
  editRequest: route({
    method: "patch",
    path: "/requests/:id",
    summary: "Edit an open request that has no bids",
    access: "vendor",
    body: requestFields.partial().extend({ version }),
    output: RequestDetail,
  }),
  cancelRequest: route({
    method: "post",
    path: "/requests/:id/cancel",
    summary: "Cancel before pickup; after the award it needs a reason",
    access: "vendor",
    body: z.object({ reason: optionalText(LIMITS.noteLength) }),
    output: RequestDetail,
  }),
  marketplace: route({
    method: "get",
    path: "/marketplace",
    summary: "Open requests, nearest pickup first",
    access: "operator",
    query: pageQuery.extend({
      lat: queryNumber(latitude).optional(),
      lng: queryNumber(longitude).optional(),
      radius_km: queryNumber(z.number(RADIUS).positive(RADIUS).max(500, RADIUS)).default(50),
      size: z.enum(SIZES, { error: "Use S, M, L or XL." }).optional(),
    }),
    output: page(Listing),
  }),
};

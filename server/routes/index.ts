import { accountRoutes } from "./accounts";
import { bidRoutes } from "./bids";
import { geoRoutes } from "./geo";
import type { RouteKit } from "./http/registry";
import { importRoutes } from "./imports";
import { jobRoutes } from "./jobs";
import { metricRoutes } from "./metrics";
import { notificationRoutes } from "./notifications";
import { photoRoutes } from "./photos";
import { postingAidRoutes } from "./posting-aids";
import { requestRoutes } from "./requests";
import { serviceRoutes } from "./service";

/** Express tries them in this order, so the busiest come first. */
export const ROUTE_MODULES: ((kit: RouteKit) => void)[] = [
  requestRoutes,
  bidRoutes,
  jobRoutes,
  metricRoutes,
  notificationRoutes,
  geoRoutes,
  postingAidRoutes,
  photoRoutes,
  importRoutes,
  accountRoutes,
  serviceRoutes,
];

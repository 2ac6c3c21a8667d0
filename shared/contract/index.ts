import { accountRoutes } from "./account";
import { bidRoutes } from "./bids";
import { geoRoutes } from "./geo";
import { importRoutes } from "./imports";
import { jobRoutes } from "./jobs";
import { metricRoutes } from "./metrics";
import { notificationRoutes } from "./notifications";
import { photoRoutes } from "./photos";
import { postingRoutes } from "./posting";
import { requestRoutes } from "./requests";
import { serviceRoutes } from "./service";

/** Every route. The server's validation, the app's types and /openapi.json all come from here. */
export const routes = {
  ...accountRoutes,
  ...geoRoutes,
  ...photoRoutes,
  ...importRoutes,
  ...requestRoutes,
  ...postingRoutes,
  ...bidRoutes,
  ...jobRoutes,
  ...metricRoutes,
  ...notificationRoutes,
  ...serviceRoutes,
};

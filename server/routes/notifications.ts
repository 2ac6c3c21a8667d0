import { routes } from "@shared/contract";
import { listAlerts, markAlertsRead } from "../services/alerts";
import type { RouteKit } from "./http/registry";

export function notificationRoutes({ on, context }: RouteKit): void {
  on(routes.listAlerts, ({ viewer, query }) => listAlerts(context, viewer, query));

  on(routes.markAlertsRead, async ({ viewer, body, write }) => {
    await write((work) => markAlertsRead(work, viewer, body.up_to));
  });
}

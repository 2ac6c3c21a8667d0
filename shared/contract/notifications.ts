import { z } from "zod";
import { ALERT_KINDS } from "../rules/alerts";
import { id, page, pageQuery, time } from "./common";
import { route } from "./route";

export const Alert = z.object({
  id: z.int(),
  kind: z.enum(ALERT_KINDS),
  request_id: id,
  title: z.string(),
  body: z.string(),
  created_at: time,
  read_at: time.nullable(),
});
export type Alert = z.output<typeof Alert>;

export const notificationRoutes = {
  listAlerts: route({
    method: "get",
    path: "/notifications",
    summary: "Stored alerts, newest first. `unread` stops counting at 100",
    access: "profile",
    query: pageQuery,
    output: page(Alert).extend({ unread: z.int() }),
  }),
  markAlertsRead: route({
    method: "post",
    path: "/notifications/read",
    summary: "Mark this alert and all older ones as read",
    access: "profile",
    body: z.object({ up_to: z.int().positive() }),
  }),
};

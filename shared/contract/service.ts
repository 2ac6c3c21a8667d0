import { z } from "zod";
import { route } from "./route";

/** On every answer: the server's clock, by which the app corrects its own. */
export const SERVER_TIME_HEADER = "x-server-time";

export const serviceRoutes = {
  health: route({
    method: "get",
    path: "/health",
    summary: "200 while the database answers and its disk has room, and otherwise 503",
    access: "public",
    output: z.object({ status: z.literal("ok") }),
  }),
  config: route({
    method: "get",
    path: "/config",
    summary: "The host's settings that the app needs",
    access: "account",
    output: z.object({ map_tile_url: z.string().nullable(), map_tile_credit: z.string().nullable() }),
  }),
  openApi: route({
    method: "get",
    path: "/openapi.json",
    summary: "This document",
    access: "public",
    output: z.looseObject({}),
  }),
};

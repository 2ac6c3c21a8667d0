import { routes } from "@shared/contract";
import { replaceCode, showPass } from "../services/codes";
import { makeMove } from "../services/moves";
import { rate, showRating } from "../services/ratings";
import { showOwnRequest } from "../services/reading";
import { addNote, listEvents, showEvent } from "../services/status-log";
import { recordPings, showLocation } from "../services/tracking";
import { renderMissingPass } from "../templates/pass";
import type { RouteKit } from "./http/registry";

export function jobRoutes({ on, context }: RouteKit): void {
  on(routes.listEvents, ({ viewer, params, query }) => listEvents(context, viewer, params.id, query));
  on(routes.getLocation, ({ viewer, params }) => showLocation(context, viewer, params.id));

  on(routes.move, async ({ viewer, params, body, write, clockError }) => {
    const behind = clockError();
    await write((work) => makeMove(work, viewer, params.id, body, behind));
    return showOwnRequest(context, viewer, params.id);
  });

  on(routes.postPings, async ({ viewer, body, write, clockError }) => {
    const behind = clockError();
    await write((work) => recordPings(work, viewer, body.pings, behind));
  });

  on(routes.replaceCode, async ({ viewer, params, body, write }) => {
    await write((work) => replaceCode(work, viewer, params.id, body.handover));
    return showOwnRequest(context, viewer, params.id);
  });

  on(routes.addNote, async ({ viewer, params, body, write }) => {
    const [id] = await write((work) => addNote(work, viewer, params.id, body.note));
    return showEvent(context, id);
  });

  on(routes.rate, async ({ viewer, params, body, write }) => {
    const [id] = await write((work) => rate(work, viewer, params.id, body));
    return showRating(context, id);
  });

  on(routes.pass, async ({ params, response }) => {
    const pass = await showPass(context, params.token);
    response
      .status(pass ? 200 : 404)
      .set("x-robots-tag", "noindex, nofollow")
      .type("html")
      .end(pass ?? renderMissingPass());
  });
}

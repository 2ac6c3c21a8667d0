import { routes } from "@shared/contract";
import { cancelRequest, editRequest, postBatch, postRequest } from "../services/posting";
import { listMarketplace, listRequests, showOwnRequest, showPosted, showRequest } from "../services/reading";
import type { RouteKit } from "./http/registry";

export function requestRoutes({ on, context }: RouteKit): void {
  on(routes.getRequest, ({ viewer, params }) => showRequest(context, viewer, params.id));
  on(routes.listRequests, ({ viewer, query }) => listRequests(context, viewer, query));
  on(routes.marketplace, ({ viewer, query }) => listMarketplace(context, viewer, query));

  on(routes.postRequest, async ({ viewer, body, write }) => {
    const [id] = await write((work) => postRequest(work, viewer, body));
    return showOwnRequest(context, viewer, id);
  });

  on(routes.postBatch, async ({ viewer, body, write }) => {
    const ids = await write((work) => postBatch(work, viewer, body.requests));
    return { items: await showPosted(context, viewer, ids) };
  });

  on(routes.editRequest, async ({ viewer, params, body, write }) => {
    await write((work) => editRequest(work, viewer, params.id, body));
    return showOwnRequest(context, viewer, params.id);
  });

  on(routes.cancelRequest, async ({ viewer, params, body, write }) => {
    await write((work) => cancelRequest(work, viewer, params.id, body.reason));
    return showOwnRequest(context, viewer, params.id);
  });
}

import { routes } from "@shared/contract";
import {
  countOwnBids,
  listBidderComments,
  listOwnBids,
  listRequestBids,
  showBid,
} from "../services/bid-lists";
import { acceptBid, editBid, placeBid, withdrawBid } from "../services/bids";
import { showOwnRequest } from "../services/reading";
import type { RouteKit } from "./http/registry";

export function bidRoutes({ on, context }: RouteKit): void {
  on(routes.listRequestBids, ({ viewer, params, query }) =>
    listRequestBids(context, viewer, params.id, query),
  );
  on(routes.listOwnBids, ({ viewer, query }) => listOwnBids(context, viewer, query));
  on(routes.countOwnBids, ({ viewer }) => countOwnBids(context, viewer));
  on(routes.listBidderComments, ({ viewer, params }) => listBidderComments(context, viewer, params.id));

  on(routes.placeBid, async ({ viewer, params, body, write }) => {
    const [id] = await write((work) => placeBid(work, viewer, params.id, body));
    return showBid(context, id);
  });

  on(routes.editBid, async ({ viewer, params, body, write }) => {
    await write((work) => editBid(work, viewer, params.id, body));
    return showBid(context, params.id);
  });

  on(routes.withdrawBid, async ({ viewer, params, write }) => {
    await write((work) => withdrawBid(work, viewer, params.id));
    return showBid(context, params.id);
  });

  on(routes.acceptBid, async ({ viewer, params, body, write }) => {
    const [requestId] = await write((work) => acceptBid(work, viewer, params.id, body.version));
    return showOwnRequest(context, viewer, requestId);
  });
}

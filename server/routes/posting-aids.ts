import { routes } from "@shared/contract";
import { showAddressBook, showPriceGuide } from "../services/posting-aids";
import type { RouteKit } from "./http/registry";

export function postingAidRoutes({ on, context }: RouteKit): void {
  on(routes.addressBook, ({ viewer }) => showAddressBook(context, viewer));
  on(routes.priceGuide, async ({ viewer, query }) => ({
    guide: await showPriceGuide(context, viewer, query),
  }));
}

import { routes } from "@shared/contract";
import { checkDatabase } from "../services/health";
import { openApiDocument } from "./http/open-api";
import type { RouteKit } from "./http/registry";

export function serviceRoutes({ on, context, mapTileUrl, mapTileCredit }: RouteKit): void {
  let document: Record<string, unknown> | undefined;

  on(routes.health, async () => {
    await checkDatabase(context);
    return { status: "ok" as const };
  });
  on(routes.config, () => ({ map_tile_url: mapTileUrl, map_tile_credit: mapTileCredit }));
  on(routes.openApi, () => (document ??= openApiDocument()));
}

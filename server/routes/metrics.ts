import { pipeline } from "node:stream/promises";
import { routes } from "@shared/contract";
import { exportHistory, listFigureRows, listHistory } from "../services/history";
import { listPartners, showMetrics } from "../services/metrics";
import { showReceipt } from "../services/receipts";
import type { RouteKit } from "./http/registry";

export function metricRoutes({ on, context }: RouteKit): void {
  on(routes.metrics, ({ viewer, query }) => showMetrics(context, viewer, query));
  on(routes.listHistory, ({ viewer, query }) => listHistory(context, viewer, query));
  on(routes.listPartners, ({ viewer, query }) => listPartners(context, viewer, query));
  on(routes.listFigureRows, ({ viewer, query }) => listFigureRows(context, viewer, query));

  on(routes.exportHistory, async ({ viewer, query, response }) => {
    const { name, content } = await exportHistory(context, viewer, query);
    await pipeline(content, response.attachment(`${name}.csv`)).catch((error: NodeJS.ErrnoException) => {
      const abandoned = error.code === "ERR_STREAM_PREMATURE_CLOSE";
      if (!abandoned) throw error;
    });
  });

  on(routes.receipt, async ({ viewer, params, response }) => {
    const receipt = await showReceipt(context, viewer, params.id);
    response.type("html").end(receipt);
  });
}

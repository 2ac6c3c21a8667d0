import { routes } from "@shared/contract";
import { previewImport } from "../services/import/preview";
import { importTemplate } from "../services/import/template";
import type { RouteKit } from "./http/registry";

export function importRoutes({ on, context }: RouteKit): void {
  on(routes.previewImport, ({ viewer, file, body }) => previewImport(context, viewer, file, body.options));

  on(routes.importTemplate, ({ viewer, response }) => {
    response.attachment("requests-template.csv").send(importTemplate(context, viewer));
  });
}

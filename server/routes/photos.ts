import { routes } from "@shared/contract";
import { cleanPhoto } from "../integrations/images";
import { showPhoto, storePhoto } from "../services/photos";
import type { RouteKit } from "./http/registry";

export function photoRoutes({ on, context }: RouteKit): void {
  on(routes.uploadPhoto, async ({ viewer, file, write }) => {
    const content = await cleanPhoto(file);
    const [path] = await write((work) => storePhoto(work, viewer, content));
    return { path };
  });

  on(routes.getPhoto, async ({ viewer, params, response }) => {
    const content = await showPhoto(context, viewer, params.path);
    response.type("jpeg").end(content);
  });
}

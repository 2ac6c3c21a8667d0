import { z } from "zod";
import { LIMITS } from "../rules/limits";
import { route } from "./route";

export const photoRoutes = {
  uploadPhoto: route({
    method: "post",
    path: "/photos",
    summary: "Upload a JPEG, PNG or WebP image",
    access: "profile",
    upload: LIMITS.photoBytes,
    output: z.object({ path: z.string() }),
    creates: true,
  }),
  getPhoto: route({
    method: "get",
    path: "/photos/:path",
    summary: "A photo of yours, or of a request that you may see",
    access: "profile",
    produces: "image/jpeg",
  }),
};

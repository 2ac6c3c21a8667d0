import { routes } from "@shared/contract";
import type { OpenedPhoto } from "@/platform/photos";
import { apiUrl, authHeaders } from "./api";

/** An uploaded photo. A phone's Image fetches and caches it by itself. */
export async function fetchPhoto(path: string): Promise<OpenedPhoto> {
  return { uri: apiUrl(routes.getPhoto, { params: { path } }), headers: authHeaders() };
}

import { routes } from "@shared/contract";
import type { OpenedPhoto } from "@/platform/photos";
import { apiBytes } from "./api";

/** A browser's image cannot send the token, so the photo is fetched for it. */
export async function fetchPhoto(path: string): Promise<OpenedPhoto> {
  const bytes = await apiBytes(routes.getPhoto, { params: { path } });
  const uri = URL.createObjectURL(new Blob([bytes], { type: routes.getPhoto.produces }));
  return { uri, close: () => URL.revokeObjectURL(uri) };
}

import { routes } from "@shared/contract";
import { openJpeg, type OpenedPhoto } from "@/platform/photos";
import { apiBytes } from "./api";

/** An Image cannot fetch it: a browser's sends no token, and Android's would keep a copy past sign-out. */
export async function fetchPhoto(path: string): Promise<OpenedPhoto> {
  return openJpeg(await apiBytes(routes.getPhoto, { params: { path } }));
}

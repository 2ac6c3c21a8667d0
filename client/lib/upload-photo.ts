import { routes } from "@shared/contract";
import { photoPart } from "@/platform/photos";
import { api, ApiError } from "./api";

interface Options {
  key?: string;
  signal?: AbortSignal;
  /** From 0 to 1. */
  onProgress?: (fraction: number) => void;
}

const GONE = "The photo is no longer on this device. Add it again.";

/** Uploads a kept photo and gives its path on the server. It stays on the device. Throws ApiError. */
export async function uploadPhoto(id: string, options: Options = {}): Promise<string> {
  const photo = await photoPart(id);
  if (!photo) throw new ApiError(422, { code: "invalid", message: GONE, fields: { file: GONE } });
  const form = new FormData();
  form.append("file", photo);
  return (await api(routes.uploadPhoto, { form, ...options })).path;
}

import type { ImagePickerAsset } from "expo-image-picker";
import { clear, del, get, set } from "idb-keyval";
import { JPEG_QUALITY, shrunkSize } from "@/domain/photo-size";
import type { OpenedPhoto } from "./photo-files";
import { randomUUID } from "./random";

// expo-image-manipulator resamples in JavaScript here, which would freeze the page on a large photo.
async function shrink(original: Blob): Promise<Blob> {
  const bitmap = await createImageBitmap(original);
  const { width, height } = shrunkSize(bitmap);
  const canvas = new OffscreenCanvas(width, height);
  const pen = canvas.getContext("2d");
  if (!pen) throw new Error("The browser gave no canvas.");
  // JPEG has no transparency, and would show it as black.
  pen.fillStyle = "white";
  pen.fillRect(0, 0, width, height);
  pen.imageSmoothingQuality = "high";
  pen.drawImage(bitmap, 0, 0, width, height);
  bitmap.close();
  return canvas.convertToBlob({ type: "image/jpeg", quality: JPEG_QUALITY });
}

export async function keepPhoto({ uri, file }: ImagePickerAsset): Promise<string> {
  URL.revokeObjectURL(uri);
  if (!file) throw new Error("The picker gave no file.");
  const id = `${randomUUID()}.jpg`;
  await set(id, await shrink(file));
  return id;
}

export function openJpeg(bytes: ArrayBuffer | Blob): OpenedPhoto {
  const uri = URL.createObjectURL(new Blob([bytes], { type: "image/jpeg" }));
  return { uri, close: () => URL.revokeObjectURL(uri) };
}

export async function openPhoto(id: string): Promise<OpenedPhoto | null> {
  const photo = await photoPart(id);
  return photo && openJpeg(photo);
}

export async function photoPart(id: string): Promise<Blob | null> {
  return (await get<Blob>(id)) ?? null;
}

export function forgetPhoto(id: string): Promise<void> {
  return del(id);
}

export function forgetAllPhotos(): Promise<void> {
  return clear();
}

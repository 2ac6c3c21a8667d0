import { Directory, File, Paths } from "expo-file-system";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import type { ImagePickerAsset } from "expo-image-picker";
import { JPEG_QUALITY, shrunkSize } from "@/domain/photo-size";
import { writeCacheFile } from "./cache-files";
import { formPart } from "./form-part";
import { randomUUID } from "./random";

export interface OpenedPhoto {
  uri: string;
  /** Frees what `uri` holds. */
  close?: () => void;
}

// The system may empty the cache at any time, and iOS moves the documents on every update: hence ids.
const folder = (): Directory => new Directory(Paths.document, "photos");
const fileOf = (id: string): File => new File(folder(), id);

function discard(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export async function keepPhoto({ uri }: ImagePickerAsset): Promise<string> {
  const editor = ImageManipulator.manipulate(uri);
  // The picker's own width and height may be those from before the photo was turned upright.
  const upright = await editor.renderAsync();
  const shrunk = await editor.resize(shrunkSize(upright)).renderAsync();
  const saved = new File((await shrunk.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri);
  for (const bitmap of [upright, shrunk, editor]) bitmap.release();

  const id = saved.name;
  folder().create({ idempotent: true });
  await saved.move(fileOf(id));
  return id;
}

/** Null if the device no longer has it. */
export async function openPhoto(id: string): Promise<OpenedPhoto | null> {
  const file = fileOf(id);
  return file.exists ? { uri: file.uri } : null;
}

export function openJpeg(bytes: ArrayBuffer): OpenedPhoto {
  const file = writeCacheFile(`${randomUUID()}.jpg`, new Uint8Array(bytes));
  return { uri: file.uri, close: () => discard(file) };
}

/** The photo as a part of a FormData, or null if the device no longer has it. */
export async function photoPart(id: string): Promise<Blob | null> {
  const file = fileOf(id);
  return file.exists ? formPart(file.uri, "image/jpeg") : null;
}

export async function forgetPhoto(id: string): Promise<void> {
  discard(fileOf(id));
}

export async function forgetAllPhotos(): Promise<void> {
  discard(folder());
}

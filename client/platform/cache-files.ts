import { Directory, File, Paths } from "expo-file-system";

const OURS = "offered";
/** The pickers leave a copy of whatever was picked. */
const FOLDERS = [OURS, "DocumentPicker", "ImagePicker"];

/** A place for a file that is needed only for a while. */
export function cacheFile(name: string): File {
  const folder = new Directory(Paths.cache, OURS);
  folder.create({ idempotent: true });
  return new File(folder, name);
}

export function writeCacheFile(name: string, content: string | Uint8Array): File {
  const file = cacheFile(name);
  file.create({ overwrite: true });
  file.write(content);
  return file;
}

export function forgetCacheFiles(): void {
  for (const name of FOLDERS) {
    const folder = new Directory(Paths.cache, name);
    if (folder.exists) folder.delete();
  }
}

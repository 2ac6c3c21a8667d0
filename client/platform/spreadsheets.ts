import { getDocumentAsync } from "expo-document-picker";
import { writeCacheFile } from "./cache-files";
import { formPart } from "./form-part";

export interface Spreadsheet {
  name: string;
  size: number;
  /** For a FormData. */
  part: Blob;
}

const partAt = (uri: string): Blob => formPart(uri, "application/octet-stream");

/** Null if the user backs out. Any file can be picked, since Android's apps disagree on a CSV's type. */
export async function pickSpreadsheet(): Promise<Spreadsheet | null> {
  const [asset] = (await getDocumentAsync({ copyToCacheDirectory: true })).assets ?? [];
  return asset ? { name: asset.name, size: asset.size ?? 0, part: partAt(asset.uri) } : null;
}

export function textAsSpreadsheet(name: string, text: string): Spreadsheet {
  const { size, uri } = writeCacheFile("pasted-rows.tsv", text);
  return { name, size, part: partAt(uri) };
}

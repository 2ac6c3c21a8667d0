import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";

export interface Spreadsheet {
  name: string;
  size: number;
  /** For a FormData. */
  part: Blob;
}

/** React Native's FormData streams a file from its address, which the DOM's types cannot express. */
const partAt = (uri: string): Blob =>
  ({ uri, name: "import", type: "application/octet-stream" }) as unknown as Blob;

/** Null if the user backs out. Any file can be picked, since Android's apps disagree on a CSV's type. */
export async function pickSpreadsheet(): Promise<Spreadsheet | null> {
  const [asset] = (await getDocumentAsync({ copyToCacheDirectory: true })).assets ?? [];
  return asset ? { name: asset.name, size: asset.size ?? 0, part: partAt(asset.uri) } : null;
}

export function textAsSpreadsheet(name: string, text: string): Spreadsheet {
  const file = new File(Paths.cache, "pasted-rows.tsv");
  file.create({ overwrite: true });
  file.write(text);
  return { name, size: file.size, part: partAt(file.uri) };
}

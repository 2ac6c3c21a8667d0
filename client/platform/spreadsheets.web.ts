import { getDocumentAsync } from "expo-document-picker";
import { LIMITS } from "@shared/rules/limits";
import type { Spreadsheet } from "./spreadsheets";

export async function pickSpreadsheet(): Promise<Spreadsheet | null> {
  const [asset] =
    (await getDocumentAsync({ type: [".csv", ".tsv", ".txt", ".xlsx"], base64: false })).assets ?? [];
  if (!asset?.file) return null;
  URL.revokeObjectURL(asset.uri);
  // A copy: the file is sent with every change, and a browser refuses one that was saved again meanwhile.
  const part = new Blob([await asset.file.slice(0, LIMITS.importBytes).arrayBuffer()]);
  return { name: asset.name, size: asset.file.size, part };
}

export function textAsSpreadsheet(name: string, text: string): Spreadsheet {
  const part = new Blob([text]);
  return { name, size: part.size, part };
}

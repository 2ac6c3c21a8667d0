import { File } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import { cacheFile, writeCacheFile } from "./cache-files";

// Each file outlives the share sheet, since the app that takes it may read it later.

const A4_POINTS = { width: 595, height: 842 };

/** Hands over a spreadsheet: through the share sheet on a phone, and as a download in a browser. */
export async function offerCsv(name: string, content: ArrayBuffer): Promise<void> {
  const { uri } = writeCacheFile(`${name}.csv`, new Uint8Array(content));
  await shareAsync(uri, { mimeType: "text/csv", UTI: "public.comma-separated-values-text" });
}

/** Hands over a page as a PDF: through the share sheet on a phone, and the print dialog in a browser. */
export async function offerPdf(name: string, html: string): Promise<void> {
  const { uri } = await printToFileAsync({ html, ...A4_POINTS });
  const file = cacheFile(`${name}.pdf`);
  await new File(uri).move(file, { overwrite: true });
  await shareAsync(file.uri, { mimeType: "application/pdf", UTI: "com.adobe.pdf" });
}

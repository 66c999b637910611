import { File, Paths } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";

/** A4 in points. Android would otherwise print at the phone's own text size. */
const PAGE = { width: 595, height: 842, textZoom: 100 };

/** Shares a copy, because the receiver sees the file's name. */
export async function sharePdf(uri: string, fileName: string): Promise<void> {
  const copy = new File(Paths.cache, fileName);
  await new File(uri).copy(copy, { overwrite: true });
  await shareAsync(copy.uri, { mimeType: "application/pdf", UTI: "com.adobe.pdf" });
}

/** Gives the uri of a PDF of the page. Null where the platform cannot print to a file. */
export const printToPdf: ((html: string) => Promise<string>) | null = async (html) =>
  (await printToFileAsync({ html, ...PAGE })).uri;

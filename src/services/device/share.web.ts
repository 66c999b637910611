/** A browser's share sheet is a download. */
export async function sharePdf(uri: string, fileName: string): Promise<void> {
  Object.assign(document.createElement("a"), { href: uri, download: fileName }).click();
}

export const printToPdf = null;

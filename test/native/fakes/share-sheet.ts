import { randomUUID } from "node:crypto";
import { basename } from "node:path";
import { disk } from "./disk";

export const newShareSheet = () => ({
  shared: [] as { name: string; content: string }[],
  printed: [] as { html: string }[],
});
export const shareSheet = newShareSheet();

/** It takes only a file on the phone. */
export const ExpoSharing = {
  async shareAsync(uri: string, options: object) {
    shareSheet.shared.push({ name: basename(uri), content: disk.read(uri).toString(), ...options });
  },
};

export const ExpoPrint = {
  async printToFileAsync(options: { html: string }) {
    shareSheet.printed.push(options);
    return { uri: disk.cache(`${randomUUID()}.pdf`, `%PDF-${options.html}`) };
  },
};

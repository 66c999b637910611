import { refuseFile } from "./problems";

/** What Excel saves as "CSV UTF-8", as plain "CSV" on an Arabic Windows, and as "Unicode Text". */
export const ENCODINGS = ["utf-8", "windows-1256", "utf-16"] as const;
export type Encoding = (typeof ENCODINGS)[number];

export function fileText(bytes: Uint8Array, advice: string, encoding: Encoding = "utf-8"): string {
  try {
    return new TextDecoder(encoding, { fatal: true }).decode(bytes);
  } catch {
    return refuseFile(`The file's encoding is not ${encoding.toUpperCase()}. ${advice}`);
  }
}

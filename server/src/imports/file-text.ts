import { refuseFile } from "./problems";

export function fileText(bytes: Uint8Array, advice: string): string {
  try {
    return new TextDecoder("utf-8", { fatal: true }).decode(bytes);
  } catch {
    return refuseFile(`The file's encoding is not UTF-8. ${advice}`);
  }
}

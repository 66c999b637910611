import { fstatSync } from "node:fs";
import { mkdir, open } from "node:fs/promises";
import { dirname } from "node:path";

const WINDOWS = process.platform === "win32";

/** Windows refuses to flush a folder, and journals its entries by itself. */
export function canFlush(descriptor: number): boolean {
  return !WINDOWS || fstatSync(descriptor).isFile();
}

/** Waits until a file's bytes, or a folder's entries, would survive a power cut. */
export async function flushToDisk(path: string): Promise<void> {
  const handle = await open(path, WINDOWS ? "r+" : "r");
  try {
    if (canFlush(handle.fd)) await handle.sync();
  } finally {
    await handle.close();
  }
}

export async function makePrivateFolder(path: string): Promise<void> {
  const made = await mkdir(path, { recursive: true, mode: 0o700 });
  if (made !== undefined) await flushToDisk(dirname(path));
}

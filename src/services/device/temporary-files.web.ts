import type { Download, TemporaryFile } from "../ports";

export async function download({
  url,
  headers,
  signal,
  onProgress,
}: Download): Promise<TemporaryFile> {
  const response = await fetch(url, { headers, signal });
  if (!response.ok) throw new Error(`The download answered ${response.status}.`);
  const blob = await response.blob();
  onProgress(1);
  return { uri: URL.createObjectURL(blob), bytes: new Uint8Array(await blob.arrayBuffer()) };
}

export async function sizeOf(uri: string): Promise<number> {
  return (await (await fetch(uri)).blob()).size;
}

export function dispose(uri: string): void {
  URL.revokeObjectURL(uri);
}

import { File, Paths } from "expo-file-system";
import type { Download, TemporaryFile } from "../ports";
import { newId } from "./ids";

export async function download({
  url,
  headers,
  signal,
  onProgress,
}: Download): Promise<TemporaryFile> {
  const file = await File.downloadFileAsync(url, new File(Paths.cache, newId()), {
    headers,
    signal,
    onProgress: ({ bytesWritten, totalBytes }) =>
      onProgress(totalBytes > 0 ? bytesWritten / totalBytes : 0),
  });
  return { uri: file.uri, bytes: await file.bytes() };
}

export async function sizeOf(uri: string): Promise<number> {
  return new File(uri).size;
}

export function dispose(uri: string): void {
  new File(uri).delete();
}

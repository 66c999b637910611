import { existsSync } from "node:fs";
import { readdir, readFile, stat, writeFile } from "node:fs/promises";
import { dirname, join, posix } from "node:path";
import { flushToDisk, makePrivateFolder } from "../platform/disk";

/** Leaves out unfinished uploads, and a file system's own entries, such as lost+found and .snapshot. */
const STORED_NAME = /^(?!incoming$)\w[\w.-]*$/;

export function isMediaPath(path: string): boolean {
  return path.split("/").every((name) => STORED_NAME.test(name));
}

export async function storedNames(folder: string): Promise<string[]> {
  return existsSync(folder) ? (await readdir(folder)).filter(isMediaPath) : [];
}

/** The files at or under each of the paths, which are relative to the media folder. */
export async function* readMedia(
  mediaFolder: string,
  paths: string[],
): AsyncGenerator<{ path: string; bytes: Buffer }> {
  for (const path of paths) {
    const found = join(mediaFolder, path);
    try {
      if ((await stat(found)).isFile()) yield { path, bytes: await readFile(found) };
      else
        yield* readMedia(
          mediaFolder,
          (await storedNames(found)).map((name) => posix.join(path, name)),
        );
    } catch (error) {
      // A running server may have erased it since it was listed.
      if ((error as NodeJS.ErrnoException).code !== "ENOENT") throw error;
    }
  }
}

export async function writeMedia(mediaFolder: string, path: string, bytes: Buffer): Promise<void> {
  const file = join(mediaFolder, path);
  await makePrivateFolder(dirname(file));
  await writeFile(file, bytes, { flush: true, mode: 0o600 });
  await flushToDisk(dirname(file));
}

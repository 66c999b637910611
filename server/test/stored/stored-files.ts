import { readdir, readFile } from "node:fs/promises";
import { join, relative } from "node:path";

/** Every file under a folder, by its path, with one character for each byte. */
export async function storedFiles(folder: string) {
  const files: Record<string, string> = {};
  for (const entry of await readdir(folder, { recursive: true, withFileTypes: true })) {
    const path = join(entry.parentPath, entry.name);
    if (entry.isFile()) files[relative(folder, path)] = await readFile(path, "latin1");
  }
  return files;
}

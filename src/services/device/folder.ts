import { Directory, File, Paths } from "expo-file-system";
import type { Folder } from "../ports";

/** In the documents folder, which the system never purges. */
export function folderOf(driverId: string): Folder {
  const directory = (): Directory => new Directory(Paths.document, driverId);
  const existing = async (name: string): Promise<File | null> => {
    const file = new File(directory(), name);
    return file.exists ? file : null;
  };
  return {
    names: async () =>
      directory().exists
        ? directory()
            .list()
            .map(({ name }) => name)
        : [],
    blob: existing,
    uri: async (name) => (await existing(name))?.uri ?? null,
    remove: async (name) => (await existing(name))?.delete(),
    keep: async (name, temporaryUri) => {
      directory().create({ idempotent: true });
      await new File(temporaryUri).move(new File(directory(), name), { overwrite: true });
    },
  };
}

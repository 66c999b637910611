import { createStore, del, get, keys, set } from "idb-keyval";
import type { Folder } from "../ports";

export function folderOf(driverId: string): Folder {
  const store = createStore(`files-${driverId}`, "files");
  const blob = async (name: string): Promise<Blob | null> => (await get<Blob>(name, store)) ?? null;
  return {
    names: () => keys<string>(store),
    blob,
    uri: (name) => blob(name).then((found) => found && URL.createObjectURL(found)),
    remove: (name) => del(name, store),
    keep: async (name, temporaryUri) => {
      await set(name, await (await fetch(temporaryUri)).blob(), store);
      URL.revokeObjectURL(temporaryUri);
    },
  };
}

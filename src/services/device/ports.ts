import AsyncStorage from "@react-native-async-storage/async-storage";
import type { Ports } from "../ports";
import { connection } from "./connection";
import { folderOf } from "./folder";
import { newId } from "./ids";
import { SERVER_URL } from "./server-url";
import { download } from "./temporary-files";
import { vault } from "./vault";

export const devicePorts: Ports = {
  store: AsyncStorage,
  vault,
  folderOf,
  newId,
  clock: {
    now: () => Date.now(),
    after: (ms, action) => {
      const timer = setTimeout(action, ms);
      return () => clearTimeout(timer);
    },
  },
  network: {
    serverUrl: SERVER_URL,
    isOnline: () => connection.getState().online,
    fetch: (url, init) => fetch(url, init),
    download,
  },
};

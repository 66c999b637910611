import AsyncStorage from "@react-native-async-storage/async-storage";
import type { Vault } from "../ports";

const KEY = "session";

/** A browser has no keychain. */
export const vault: Vault = {
  read: () => AsyncStorage.getItem(KEY),
  write: (secret) => AsyncStorage.setItem(KEY, secret),
  clear: () => AsyncStorage.removeItem(KEY),
};

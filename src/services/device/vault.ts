import * as SecureStore from "expo-secure-store";
import type { Vault } from "../ports";

const KEY = "session";
/** A refresh may finish just after the screen locks, and tokens must not travel in a backup. */
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const vault: Vault = {
  read: () => SecureStore.getItemAsync(KEY, OPTIONS),
  write: (secret) => SecureStore.setItemAsync(KEY, secret, OPTIONS),
  clear: () => SecureStore.deleteItemAsync(KEY, OPTIONS),
};

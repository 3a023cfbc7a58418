import * as SecureStore from "expo-secure-store";
import type { KeyValueStorage } from "./storage";

export type SecureStorage = Pick<KeyValueStorage, "getItem" | "setItem" | "removeItem">;

// A token refresh can finish after the screen locks, and a backup must not copy a session.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export function createSecureStorage(): SecureStorage {
  return {
    getItem: (key) => SecureStore.getItemAsync(key, OPTIONS),
    setItem: (key, value) => SecureStore.setItemAsync(key, value, OPTIONS),
    removeItem: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
  };
}

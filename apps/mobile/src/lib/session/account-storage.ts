import type { KeyValueStorage } from "../device/storage";

export interface AccountStorage extends KeyValueStorage {
  /** Removes the account's entries and ignores later writes from requests still in flight. */
  destroyEntries(): Promise<void>;
}

/** Returns the namespace of `storage` that belongs to `userId`. */
export function createAccountStorage(storage: KeyValueStorage, userId: string): AccountStorage {
  const prefix = `account:${userId}:`;
  const addPrefix = (key: string): string => prefix + key;
  const removePrefix = (key: string): string => key.slice(prefix.length);
  let isDestroyed = false;

  // AsyncStorage rejects an empty batch, so the batch methods skip one.
  const accountStorage: AccountStorage = {
    getItem: (key) => storage.getItem(addPrefix(key)),
    setItem: (key, value) => accountStorage.multiSet([[key, value]]),
    removeItem: (key) => storage.removeItem(addPrefix(key)),
    async getAllKeys() {
      const keys = await storage.getAllKeys();
      return keys.filter((key) => key.startsWith(prefix)).map(removePrefix);
    },
    async multiGet(keys) {
      if (keys.length === 0) return [];
      const entries = await storage.multiGet(keys.map(addPrefix));
      return entries.map(([key, value]) => [removePrefix(key), value]);
    },
    async multiSet(entries) {
      if (isDestroyed || entries.length === 0) return;
      await storage.multiSet(entries.map(([key, value]) => [addPrefix(key), value]));
    },
    async multiRemove(keys) {
      if (keys.length > 0) await storage.multiRemove(keys.map(addPrefix));
    },
    async destroyEntries() {
      isDestroyed = true;
      await accountStorage.multiRemove(await accountStorage.getAllKeys());
    },
  };
  return accountStorage;
}

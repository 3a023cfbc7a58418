import { z } from "zod";
import type { KeyValueStorage } from "../device/storage";
import type { QueueEntry } from "./operations";

const KEY_PREFIX = "cellar:queue:v1:";

const storedEntrySchema = z.looseObject({
  id: z.string(),
  sequence: z.number(),
  status: z.enum(["pending", "sent", "refused"]),
  operation: z.looseObject({ type: z.string() }),
});

export interface QueueStorage {
  loadQueue(): Promise<QueueEntry[]>;
  saveEntries(entries: readonly QueueEntry[]): Promise<void>;
  removeEntries(entries: readonly QueueEntry[]): Promise<void>;
}

/** Returns no entry for a corrupt row, so that it cannot take the other entries with it. */
function parseEntry(json: string | null): QueueEntry[] {
  try {
    const entry: QueueEntry = JSON.parse(json ?? "");
    storedEntrySchema.parse(entry);
    return [entry];
  } catch {
    return [];
  }
}

/** Stores each entry in a row of its own. */
export function createQueueStorage(storage: KeyValueStorage): QueueStorage {
  return {
    async loadQueue() {
      const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
      const rows = await storage.multiGet(keys);
      return rows
        .flatMap(([, json]) => parseEntry(json))
        .sort((left, right) => left.sequence - right.sequence);
    },
    saveEntries: (entries) =>
      storage.multiSet(entries.map((entry) => [KEY_PREFIX + entry.id, JSON.stringify(entry)])),
    removeEntries: (entries) => storage.multiRemove(entries.map((entry) => KEY_PREFIX + entry.id)),
  };
}

import { EMPTY_CACHE, indexById, type CellarCache } from "./cellar-cache";
import type { KeyValueStorage } from "../device/storage";

/**
 * When the shape of a cached row changes, increment this and migrate the older rows on load.
 * A cache whose `version` has no migration is discarded.
 */
const CACHE_FORMAT_VERSION = 1;
const KEY_PREFIX = "cellar:cache:";
const MANIFEST_KEY = `${KEY_PREFIX}manifest`;

const TABLE_NAMES = ["bottles", "openings", "guestOpenings"] as const;
type TableName = (typeof TABLE_NAMES)[number];
type Table = ReadonlyMap<string, { id: string }>;

interface CacheManifest extends Omit<CellarCache, TableName> {
  version: number;
  /** Total size of the tables, by which a missing shard is detected. */
  recordCount: number;
}

export type BatchStorage = Pick<
  KeyValueStorage,
  "getAllKeys" | "multiGet" | "multiSet" | "multiRemove"
>;

export interface CacheStorage {
  /** Returns `EMPTY_CACHE` if the stored cache is absent, corrupt or of another version. */
  loadCache(): Promise<CellarCache>;
  /** Rewrites the shards that differ from the stored cache, then the manifest. */
  saveCache(cache: CellarCache): Promise<void>;
}

/** The last two hexadecimal digits of a UUID spread a table over 256 storage rows. */
function getShardName(id: string): string {
  return id.slice(-2);
}

function collectChangedShards(storedTable: Table, table: Table): Map<string, object[]> {
  const shards = new Map<string, object[]>();
  if (table === storedTable) return shards;
  table.forEach((record, id) => {
    if (storedTable.get(id) !== record) shards.set(getShardName(id), []);
  });
  for (const id of storedTable.keys()) {
    if (!table.has(id)) shards.set(getShardName(id), []);
  }
  table.forEach((record, id) => shards.get(getShardName(id))?.push(record));
  return shards;
}

function serializeManifest(cache: CellarCache): string {
  const manifest: CacheManifest = {
    version: CACHE_FORMAT_VERSION,
    recordCount: cache.bottles.size + cache.openings.size + cache.guestOpenings.size,
    bottleCursor: cache.bottleCursor,
    openingCursor: cache.openingCursor,
    places: cache.places,
  };
  return JSON.stringify(manifest);
}

export function createCacheStorage(storage: BatchStorage): CacheStorage {
  let storedCache = EMPTY_CACHE;

  async function readCache(keys: readonly string[]): Promise<CellarCache> {
    const rows = new Map(await storage.multiGet(keys));
    const readTable = <Row extends { id: string }>(tableName: TableName): Map<string, Row> =>
      indexById(
        keys
          .filter((key) => key.startsWith(`${KEY_PREFIX}${tableName}:`))
          .flatMap((key): Row[] => JSON.parse(rows.get(key) ?? "")),
      );

    const manifestJson = rows.get(MANIFEST_KEY) ?? "";
    const { places, bottleCursor, openingCursor }: CacheManifest = JSON.parse(manifestJson);
    const cache: CellarCache = {
      bottles: readTable("bottles"),
      openings: readTable("openings"),
      guestOpenings: readTable("guestOpenings"),
      places,
      bottleCursor,
      openingCursor,
    };
    if (serializeManifest(cache) !== manifestJson) {
      throw new Error(`version or recordCount in ${MANIFEST_KEY} does not match the stored shards`);
    }
    return cache;
  }

  return {
    async loadCache() {
      const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
      try {
        storedCache = await readCache(keys);
      } catch {
        storedCache = EMPTY_CACHE;
        await storage.multiRemove(keys);
      }
      return storedCache;
    },

    async saveCache(cache) {
      const shardRows = TABLE_NAMES.flatMap((tableName) =>
        [...collectChangedShards(storedCache[tableName], cache[tableName])].map(
          ([shardName, records]): [string, string] => [
            `${KEY_PREFIX}${tableName}:${shardName}`,
            JSON.stringify(records),
          ],
        ),
      );
      const manifestJson = serializeManifest(cache);
      if (shardRows.length === 0 && manifestJson === serializeManifest(storedCache)) return;
      await storage.multiSet([...shardRows, [MANIFEST_KEY, manifestJson]]);
      storedCache = cache;
    },
  };
}

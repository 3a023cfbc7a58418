import { memoizeByIdentity } from "@corkwell/domain/memoize";
import DataLoader from "dataloader";
import type pg from "pg";

/**
 * Returns a lookup by key whose concurrent calls share one round trip. Nothing is cached.
 * `statement.text` receives the keys as the array $1 and returns each row's key as `key`.
 */
export function createBatchedLookup<Row>(statement: {
  name: string;
  text: string;
}): (pool: pg.Pool, key: string) => Promise<Row | undefined> {
  const getLoader = memoizeByIdentity((pool: pg.Pool) => {
    async function loadRows(keys: readonly string[]): Promise<(Row | undefined)[]> {
      const { rows } = await pool.query<Row & { key: string }>({ ...statement, values: [keys] });
      const rowsByKey = new Map(rows.map((row) => [row.key, row]));
      return keys.map((key) => rowsByKey.get(key));
    }
    // setImmediate runs once the event loop has read every request that is waiting.
    return new DataLoader(loadRows, {
      cache: false,
      batchScheduleFn: (loadBatch) => setImmediate(loadBatch),
    });
  });
  return (pool, key) => getLoader(pool).load(key);
}

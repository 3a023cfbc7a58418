import { subDays } from "date-fns/subDays";
import { sql, type RawBuilder } from "kysely";
import type { Database } from "../database/connection";
import type { Services } from "../services/services";
import type { Job } from "./job";

const UNATTACHED_RETENTION_DAYS = 30;
const PURGE_BATCH_SIZE = 200;

/** Reads the foreign keys to `media` from the catalog, so a new table cannot be overlooked. */
async function buildUnattachedCondition(database: Database): Promise<RawBuilder<boolean>> {
  const { rows } = await sql<{ tableName: string; columnName: string }>`
    select relname as table_name, attname as column_name
    from pg_constraint
    join pg_class on pg_class.oid = conrelid
    join pg_attribute on attrelid = conrelid and attnum = conkey[1]
    where contype = 'f' and confrelid = 'media'::regclass
  `.execute(database);
  const conditions = rows.map(
    ({ tableName, columnName }) =>
      sql`not exists (select from ${sql.id(tableName)} where ${sql.id(tableName, columnName)} = media.key)`,
  );
  return sql<boolean>`${sql.join(conditions, sql` and `)}`;
}

/** Deletes unattached images after the retention period, or at once if their household is gone. */
export async function purgeUnattachedMedia({ database, clock, media }: Services): Promise<void> {
  const isUnattached = await buildUnattachedCondition(database);
  const cutoff = subDays(clock.getNow(), UNATTACHED_RETENTION_DAYS);
  const expiredKeys = database
    .selectFrom("media")
    .select("key")
    .where(({ eb: compare, or }) =>
      or([compare("createdAt", "<", cutoff), compare("householdId", "is", null)]),
    )
    .where(isUnattached)
    .limit(PURGE_BATCH_SIZE)
    .forUpdate()
    .skipLocked();

  // A failed file deletion rolls the batch back, so the next run finds its rows again.
  const purgeBatch = async (transaction: Database): Promise<number> => {
    const rows = await transaction
      .deleteFrom("media")
      .where("key", "in", expiredKeys)
      .returning("key")
      .execute();
    await Promise.all(rows.map(({ key }) => media.deleteImages(key)));
    return rows.length;
  };
  let purgedCount: number;
  do {
    purgedCount = await database.transaction().execute(purgeBatch);
  } while (purgedCount > 0);
}

export const MEDIA_JOBS: Job[] = [
  { name: "purge-unattached-media", cron: "41 3 * * *", run: purgeUnattachedMedia },
];

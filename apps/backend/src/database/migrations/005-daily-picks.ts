import { sql, type Kysely } from "kysely";

export async function createDailyPickTables(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table daily_picks (
      user_id uuid not null references users on delete cascade,
      date date not null,
      catalog_id text not null,
      content jsonb not null,
      -- catalog_id is included so that the no-repeat history is an index-only scan.
      primary key (user_id, date) include (catalog_id)
    );

    create index on users (time_zone);

    -- wine_key has no index, because it can exceed the size limit of a B-tree entry.
    create table wishlist_items (
      user_id uuid not null references users on delete cascade,
      id uuid not null,
      wine_key text not null,
      wine jsonb not null,
      source text not null,
      source_name text not null,
      saved_at timestamptz not null,
      primary key (user_id, id)
    );
  `.execute(database);
}

import { sql, type Kysely } from "kysely";

export async function createTasteTables(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table taste_profiles (
      user_id uuid primary key references users on delete cascade,
      styles text[] not null default '{}',
      sweetness integer check (sweetness between 1 and 5),
      body integer check (body between 1 and 5),
      budget_max numeric(13, 3),
      budget_currency text,
      learned_vector jsonb not null default '{"ratingCount": 0, "weights": {}}'
    );

    create table community_ratings (
      wine_key text primary key,
      average_score numeric(2, 1) not null,
      household_count integer not null
    );

    create index on ratings (user_id, updated_at desc, id) where score is not null;
  `.execute(database);
}

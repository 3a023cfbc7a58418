import { sql, type Kysely } from "kysely";

export async function createTastingTables(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table tastings (
      id uuid primary key,
      host_id uuid references users on delete set null,
      author_id uuid references users on delete set null,
      name text not null,
      place_id uuid references places on delete set null,
      place_name text,
      code text unique,
      status text not null default 'draft',
      blind boolean not null,
      starts_at timestamptz not null,
      wine_count integer not null default 0,
      current_wine_order integer not null default 0,
      sequence integer not null default 0,
      ended_at timestamptz,
      wine_of_night_id uuid,
      taster_count integer
    ) with (fillfactor = 70);
    create index on tastings (host_id);
    create index on tastings (author_id);
    create index on tastings (place_id) where place_id is not null;

    create table tasting_wines (
      id uuid primary key default gen_random_uuid(),
      tasting_id uuid not null references tastings on delete cascade,
      flight_order integer not null,
      bottle_id uuid references bottles on delete set null,
      name text not null,
      producer text not null,
      vintage integer,
      region text not null,
      country text not null,
      colour text,
      grapes text[] not null,
      label_image_key uuid references media on delete set null,
      wine_key text not null,
      aromas text[] not null,
      revealed boolean not null default false,
      final_scores real[] not null default '{}',
      unique (tasting_id, flight_order)
    );
    create index on tasting_wines (bottle_id) where bottle_id is not null;
    create index on tasting_wines (label_image_key) where label_image_key is not null;

    alter table ratings add foreign key (tasting_wine_id) references tasting_wines on delete cascade;

    create table tasting_members (
      tasting_id uuid not null references tastings on delete cascade,
      user_id uuid not null references users on delete cascade,
      joined_at timestamptz not null,
      join_order bigint generated always as identity,
      first_wine_order integer,
      connection_id uuid,
      last_seen_at timestamptz,
      primary key (tasting_id, user_id)
    ) with (fillfactor = 70);
    create index on tasting_members (user_id);
    create index on tasting_members (connection_id) where connection_id is not null;

    create table tasting_invitations (
      tasting_id uuid not null references tastings on delete cascade,
      user_id uuid not null references users on delete cascade,
      primary key (tasting_id, user_id)
    );
    create index on tasting_invitations (user_id);

    create table tasting_bans (
      tasting_id uuid not null references tastings on delete cascade,
      user_id uuid not null references users on delete cascade,
      primary key (tasting_id, user_id)
    );
    create index on tasting_bans (user_id);

    create table tasting_events (
      tasting_id uuid not null references tastings on delete cascade,
      sequence integer not null,
      payload jsonb not null,
      user_id uuid references users on delete cascade,
      event_id text,
      is_private boolean not null,
      wine_order integer,
      current_wine_order integer not null,
      created_at timestamptz not null,
      primary key (tasting_id, sequence)
    );
    create unique index on tasting_events (user_id, tasting_id, event_id) where user_id is not null;
  `.execute(database);
}

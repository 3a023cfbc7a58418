import { sql, type Kysely } from "kysely";

export async function createCellarTables(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table media (
      key uuid primary key,
      household_id uuid references households on delete set null,
      created_at timestamptz not null
    );
    create index on media (household_id);

    create table places (
      id uuid primary key,
      household_id uuid not null references households on delete cascade,
      name text not null,
      name_key text not null,
      renamed_at timestamptz,
      deleted_at timestamptz
    );
    create index on places (household_id);
    create unique index places_name_key on places (household_id, name_key) where deleted_at is null;

    create table bottles (
      id uuid primary key,
      household_id uuid not null references households on delete cascade,
      version bigint not null,
      name text not null,
      producer text not null,
      vintage integer,
      region text not null,
      country text not null,
      colour text,
      grapes text[] not null,
      label_image_key uuid references media on delete set null,
      quantity integer not null check (quantity between 0 and 999),
      place_id uuid references places on delete set null,
      bin text not null,
      volume_ml integer not null,
      notes text not null,
      price_paid numeric(12, 3),
      currency text not null,
      window_from integer,
      window_to integer,
      ai_filled boolean not null,
      brought_by uuid references users on delete set null,
      brought_quantity integer not null default 0,
      field_write_times jsonb not null default '{}',
      created_at timestamptz not null,
      updated_at timestamptz not null,
      deleted_at timestamptz,
      constraint bottles_window_order check (window_from <= window_to)
    );
    create index on bottles (household_id, version, id);
    create index on bottles (label_image_key) where label_image_key is not null;
    create index on bottles (place_id) where place_id is not null;
    create index on bottles (brought_by) where brought_by is not null;

    -- Tombstones of the bottles that left with a member. Their rows are in another household.
    create table departed_bottles (
      household_id uuid not null references households on delete cascade,
      version bigint not null,
      id uuid not null,
      primary key (household_id, version, id)
    );

    -- An opening copies its wine and place name, so it outlives the bottle, place and household.
    create table openings (
      id uuid primary key,
      household_id uuid references households on delete set null,
      version bigint not null,
      bottle_id uuid not null,
      name text not null,
      producer text not null,
      vintage integer,
      region text not null,
      country text not null,
      colour text,
      grapes text[] not null,
      label_image_key uuid references media on delete set null,
      wine_key text not null,
      opened_by uuid references users on delete set null,
      place_id uuid references places on delete set null,
      place_name text,
      opened_at timestamptz not null,
      undone boolean not null default false
    );
    create index on openings (household_id, version, id);
    create index on openings (opened_by, opened_at);
    create index on openings (label_image_key) where label_image_key is not null;
    create index on openings (place_id) where place_id is not null;

    create table opening_participants (
      opening_id uuid not null references openings on delete cascade,
      user_id uuid not null references users on delete cascade,
      primary key (opening_id, user_id)
    );
    create index on opening_participants (user_id);

    create table ratings (
      id uuid primary key default gen_random_uuid(),
      opening_id uuid references openings on delete cascade,
      tasting_wine_id uuid,
      user_id uuid not null references users on delete cascade,
      score numeric(2, 1) check (score between 0 and 5),
      note text not null default '',
      updated_at timestamptz not null,
      check (num_nonnulls(opening_id, tasting_wine_id) = 1),
      unique (opening_id, user_id),
      unique (tasting_wine_id, user_id)
    );
    create index on ratings (user_id);

    create table applied_operations (
      user_id uuid not null references users on delete cascade,
      id uuid not null,
      primary key (user_id, id)
    );
  `.execute(database);
}

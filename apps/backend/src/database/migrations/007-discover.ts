import { sql, type Kysely } from "kysely";

export async function createDiscoverTables(database: Kysely<unknown>): Promise<void> {
  await sql`
    -- Staff edit this table directly, so it has no derived column.
    create table shops (
      id uuid primary key default gen_random_uuid(),
      name text not null check (trim(name) <> ''),
      lat double precision not null check (lat between -90 and 90),
      lng double precision not null check (lng between -180 and 180),
      address text not null default '',
      hours_text text not null default '',
      featured text[] not null default '{}' check (array_position(featured, null) is null),
      external_id text unique
    );
    create index on shops using gist (point(lng, lat));

    create table shop_follows (
      follower_id uuid not null references users on delete cascade,
      target_id uuid not null references shops on delete cascade,
      created_at timestamptz not null,
      primary key (follower_id, target_id)
    );
    create index on shop_follows (target_id);

    create table user_blocks (
      blocker_id uuid not null references users on delete cascade,
      target_id uuid not null references users on delete cascade,
      created_at timestamptz not null,
      primary key (blocker_id, target_id)
    );
    create index on user_blocks (target_id);

    create table user_cities (
      user_id uuid primary key references users on delete cascade,
      city_id integer not null,
      selected_at timestamptz not null
    );
    create index on user_cities (city_id, selected_at desc);

    create table dismissed_wines (
      user_id uuid not null references users on delete cascade,
      target_id uuid not null,
      primary key (user_id, target_id)
    );

    create table dismissed_shops (
      user_id uuid not null references users on delete cascade,
      target_id uuid not null constraint dismissal_target references shops on delete cascade,
      primary key (user_id, target_id)
    );
    create index on dismissed_shops (target_id);

    create table dismissed_users (
      user_id uuid not null references users on delete cascade,
      target_id uuid not null constraint dismissal_target references users on delete cascade,
      primary key (user_id, target_id)
    );
    create index on dismissed_users (target_id);

    create table reports (
      id bigint primary key generated always as identity,
      reporter_id uuid not null references users on delete cascade,
      reported_user_id uuid not null references users on delete cascade,
      opening_id uuid references openings on delete cascade,
      reason text not null,
      details text not null,
      created_at timestamptz not null,
      resolved_at timestamptz
    );
    create index on reports (reporter_id);
    create index on reports (reported_user_id);
    create index on reports (opening_id);

    create table suspended_users (
      user_id uuid primary key references users on delete cascade
    );

    create table hidden_openings (
      opening_id uuid primary key references openings on delete cascade
    );

    -- Other users' data is read through these views, which have no private row or column.
    create view published_users as
      select id, display_name from users
      where discoverable and deleted_at is null and id not in (select user_id from suspended_users);

    create view published_openings as
      select id, opened_by, opened_at,
        name, producer, vintage, region, country, colour, grapes, label_image_key
      from openings
      where not undone and id not in (select opening_id from hidden_openings);

    create view friendships as
      select outgoing.follower_id as user_id, outgoing.target_id as friend_id, outgoing.created_at
      from user_follows outgoing
      join user_follows incoming
        on incoming.follower_id = outgoing.target_id and incoming.target_id = outgoing.follower_id;

    -- Returns the words of a name in lower case, without accents and punctuation.
    create function tokenize_name(name text) returns text[] language sql immutable parallel safe
      return array_remove(
        regexp_split_to_array(
          translate(
            lower(regexp_replace(normalize(name, nfd), '[\\u0300-\\u036f]', '', 'g')),
            'øłđı',
            'oldi'
          ),
          '[[:space:][:punct:]’]+'
        ),
        ''
      );

    create index on users using gin (array_to_tsvector(tokenize_name(display_name)))
      where discoverable and deleted_at is null;
    create index on users (id) where discoverable and deleted_at is null;
    create index on openings (opened_at desc, id desc) include (opened_by) where not undone;
  `.execute(database);
}

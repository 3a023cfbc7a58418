import { sql, type Kysely } from "kysely";

export async function createAccountTables(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table households (
      id uuid primary key,
      owner_id uuid not null,
      invite_code text not null unique,
      plan text not null default 'glass',
      plan_status text not null default 'none',
      plan_renews_at timestamptz,
      trial_used boolean not null default false,
      version bigint not null default 0,
      places_version bigint not null default 0
    ) with (fillfactor = 70);

    create table users (
      id uuid primary key,
      email text not null,
      password_hash text,
      display_name text not null,
      birth_year integer not null,
      country text not null,
      currency text not null,
      time_zone text not null,
      friend_code text not null unique,
      household_id uuid not null references households,
      household_joined_at timestamptz not null,
      discoverable boolean not null default false,
      tour_done boolean not null default false,
      created_at timestamptz not null,
      deleted_at timestamptz
    );
    create unique index users_email_key on users (email) where deleted_at is null;
    create index on users (household_id);

    alter table households add foreign key (owner_id) references users deferrable initially deferred;
    create index on households (owner_id);

    create table email_links (
      token_hash text primary key,
      email text not null,
      expires_at timestamptz not null
    );
    create index on email_links (email);

    create table sessions (
      id uuid primary key default gen_random_uuid(),
      user_id uuid not null references users on delete cascade,
      used_refresh_hash text,
      expires_at timestamptz not null
    );
    create index on sessions (user_id);

    create table session_tokens (
      access_hash text primary key,
      refresh_hash text not null unique,
      parent_refresh_hash text,
      session_id uuid not null references sessions on delete cascade,
      user_id uuid not null,
      access_expires_at timestamptz not null
    );
    create index on session_tokens (session_id);

    create table usage_counters (
      user_id uuid not null references users on delete cascade,
      month text not null,
      ai_turns integer not null,
      scans integer not null,
      primary key (user_id, month)
    );

    create table user_follows (
      follower_id uuid not null references users on delete cascade,
      target_id uuid not null references users on delete cascade,
      created_at timestamptz not null,
      primary key (follower_id, target_id)
    );
    create index on user_follows (target_id);

    -- The columns are those that rate-limiter-flexible expects.
    create unlogged table rate_limits (
      key varchar(255) primary key,
      points integer not null default 0,
      expire bigint
    );
  `.execute(database);
}

import { sql, type Kysely } from "kysely";

export async function createBillingTables(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table trials (
      household_id uuid primary key references households on delete cascade,
      plan text not null,
      expires_at timestamptz not null
    );

    create table subscriptions (
      id text primary key,
      payer_id uuid references users on delete set null,
      plan text not null,
      period text not null,
      purchased_at timestamptz not null,
      signed_at timestamptz not null,
      expires_at timestamptz not null,
      grace_expires_at timestamptz,
      is_revoked boolean not null,
      will_renew boolean not null
    );
    create index on subscriptions (payer_id);

    create index on households (plan_renews_at) where plan_renews_at is not null;
  `.execute(database);
}

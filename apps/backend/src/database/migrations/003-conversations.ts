import { sql, type Kysely } from "kysely";

export async function createConversationTables(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table conversations (
      id uuid primary key,
      user_id uuid not null references users on delete cascade,
      title text not null,
      state jsonb not null,
      message_count integer not null,
      created_at timestamptz not null,
      updated_at timestamptz not null
    );
    create index on conversations (user_id, updated_at, id);

    create table messages (
      id uuid primary key,
      conversation_id uuid not null references conversations on delete cascade,
      message_index integer not null,
      role text not null,
      kind text,
      text text not null,
      cited_bottles jsonb not null,
      wines_to_buy jsonb not null,
      suggestions text[] not null,
      created_at timestamptz not null,
      unique (conversation_id, message_index)
    );
  `.execute(database);
}

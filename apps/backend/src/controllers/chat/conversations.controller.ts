import type {
  ChatMessage,
  Conversation,
  ConversationList,
  ConversationSummary,
} from "@corkwell/schemas/chat";
import { idSchema, timestampSchema } from "@corkwell/schemas/common";
import type { SommelierReply } from "@corkwell/sommelier/chat/reply-to-message";
import { sql } from "kysely";
import { randomUUID } from "node:crypto";
import { z } from "zod";
import type { Database } from "../../database/connection";
import type { ConversationRow, MessageRow } from "../../database/schema/conversations";
import { createNotFoundError } from "../../http/api-error";
import { decodeCursor, encodeCursor } from "../../http/cursor";
import type { CoreServices } from "../../services/core-services";

const PAGE_SIZE = 50;
const MAX_TITLE_LENGTH = 80;

const listPositionSchema = z.object({ updatedAt: timestampSchema, id: idSchema });

export interface Exchange {
  userId: string;
  /** Null starts a conversation. */
  conversationId: string | null;
  text: string;
  reply: SommelierReply;
}

function serializeConversation(row: ConversationRow): ConversationSummary {
  return {
    id: row.id,
    title: row.title,
    createdAt: row.createdAt.toISOString(),
    updatedAt: row.updatedAt.toISOString(),
  };
}

function serializeMessage({ messageIndex, ...row }: MessageRow): ChatMessage {
  return {
    ...row,
    citedBottleIds: row.citedBottles.map(({ bottleId }) => bottleId),
    createdAt: row.createdAt.toISOString(),
  };
}

/** Truncates by code point, because PostgreSQL cannot store half of a surrogate pair. */
function createTitle(text: string): string {
  const characters = [...text.replace(/\s+/g, " ")];
  if (characters.length <= MAX_TITLE_LENGTH) return characters.join("");
  return `${characters
    .slice(0, MAX_TITLE_LENGTH - 1)
    .join("")
    .trimEnd()}…`;
}

export async function getConversationRow(
  database: Database,
  userId: string,
  id: string,
): Promise<ConversationRow> {
  return database
    .selectFrom("conversations")
    .selectAll()
    .where("id", "=", id)
    .where("userId", "=", userId)
    .executeTakeFirstOrThrow(() => createNotFoundError("Conversation", id));
}

/** Returns the messages from `firstIndex` on, oldest first. */
export async function listMessages(
  database: Database,
  conversationId: string,
  firstIndex = 0,
): Promise<ChatMessage[]> {
  const rows = await database
    .selectFrom("messages")
    .selectAll()
    .where("conversationId", "=", conversationId)
    .where("messageIndex", ">=", firstIndex)
    .orderBy("messageIndex")
    .execute();
  return rows.map(serializeMessage);
}

export async function getConversation(
  database: Database,
  userId: string,
  id: string,
): Promise<Conversation> {
  const row = await getConversationRow(database, userId, id);
  return { ...serializeConversation(row), messages: await listMessages(database, id) };
}

export async function listConversations(
  database: Database,
  userId: string,
  cursor: string | undefined,
): Promise<ConversationList> {
  let query = database.selectFrom("conversations").selectAll().where("userId", "=", userId);
  if (cursor) {
    const { updatedAt, id } = decodeCursor(cursor, listPositionSchema);
    query = query.where(sql<boolean>`(updated_at, id) < (${new Date(updatedAt)}, ${id})`);
  }
  const rows = await query
    .orderBy("updatedAt", "desc")
    .orderBy("id", "desc")
    .limit(PAGE_SIZE + 1)
    .execute();
  const conversations = rows.slice(0, PAGE_SIZE).map(serializeConversation);
  const lastConversation = rows.length > PAGE_SIZE ? conversations.at(-1) : undefined;
  return {
    conversations,
    cursor: lastConversation ? encodeCursor(listPositionSchema.parse(lastConversation)) : null,
  };
}

export async function deleteConversation(
  database: Database,
  userId: string,
  id: string,
): Promise<void> {
  await database
    .deleteFrom("conversations")
    .where("id", "=", id)
    .where("userId", "=", userId)
    .returning("id")
    .executeTakeFirstOrThrow(() => createNotFoundError("Conversation", id));
}

/** The row lock taken here gives concurrent exchanges distinct message indexes. */
function advanceConversation(
  transaction: Database,
  { userId, conversationId, text, reply }: Exchange,
  now: Date,
): Promise<Pick<ConversationRow, "id" | "messageCount">> {
  const changes = { state: JSON.stringify(reply.state), updatedAt: now };
  if (conversationId === null) {
    const title = createTitle(text);
    return transaction
      .insertInto("conversations")
      .values({ ...changes, id: randomUUID(), userId, title, messageCount: 2, createdAt: now })
      .returning(["id", "messageCount"])
      .executeTakeFirstOrThrow();
  }
  return transaction
    .updateTable("conversations")
    .set({ ...changes, messageCount: sql`message_count + 2` })
    .where("id", "=", conversationId)
    .returning(["id", "messageCount"])
    .executeTakeFirstOrThrow(() => createNotFoundError("Conversation", conversationId));
}

/** Stores a question and its reply together, so a failed turn leaves nothing behind. */
export function saveExchange(
  { database, clock }: CoreServices,
  exchange: Exchange,
): Promise<{ userMessage: ChatMessage; message: ChatMessage }> {
  const createdAt = clock.getNow();
  return database.transaction().execute(async (transaction) => {
    const { id, messageCount } = await advanceConversation(transaction, exchange, createdAt);
    const userRow: MessageRow = {
      id: randomUUID(),
      conversationId: id,
      messageIndex: messageCount - 2,
      role: "user",
      kind: null,
      text: exchange.text,
      citedBottles: [],
      winesToBuy: [],
      suggestions: [],
      createdAt,
    };
    const assistantRow: MessageRow = {
      ...userRow,
      ...exchange.reply.content,
      id: randomUUID(),
      messageIndex: messageCount - 1,
      role: "assistant",
    };
    const values = [userRow, assistantRow].map((row) => ({
      ...row,
      citedBottles: JSON.stringify(row.citedBottles),
      winesToBuy: JSON.stringify(row.winesToBuy),
    }));
    await transaction.insertInto("messages").values(values).execute();
    return { userMessage: serializeMessage(userRow), message: serializeMessage(assistantRow) };
  });
}

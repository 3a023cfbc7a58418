import type { ChatRequest, ChatResponse } from "@corkwell/schemas/chat";
import { createCellarWine } from "@corkwell/sommelier/chat/cellar-wine";
import { INITIAL_CHAT_STATE, type CellarWine } from "@corkwell/sommelier/chat/types";
import type { Database } from "../../database/connection";
import type { ConversationRow } from "../../database/schema/conversations";
import { ApiError } from "../../http/api-error";
import type { Services } from "../../services/services";
import { getAccount } from "../accounts/account.controller";
import { getBottleRow, serializeBottle } from "../cellar/bottles.controller";
import { loadChatContext, type CellarCache } from "./chat-context.controller";
import { getConversationRow, listMessages, saveExchange } from "./conversations.controller";
import { runAiTurn } from "../membership/plan-limits.controller";
import type { Actor } from "../accounts/sessions.controller";

export const CHAT_RATE_LIMIT = { name: "chat", maxCount: 30, periodSeconds: 60 };
export const MAX_MESSAGE_COUNT = 400;
const HISTORY_MESSAGE_COUNT = 6;

function createUnavailableError(message: string, cause?: unknown): ApiError {
  return new ApiError(503, "ai_unavailable", message, { cause });
}

async function getOpenConversation(
  database: Database,
  userId: string,
  id: string,
): Promise<ConversationRow> {
  const conversation = await getConversationRow(database, userId, id);
  if (conversation.messageCount >= MAX_MESSAGE_COUNT) {
    throw new ApiError(
      409,
      "conversation_full",
      `messageCount ${conversation.messageCount} has reached the limit ${MAX_MESSAGE_COUNT}`,
    );
  }
  return conversation;
}

/** A question may be about a bottle that is out of stock, and so absent from the cellar. */
async function findEmptyBottle(
  database: Database,
  householdId: string,
  bottleId: string,
): Promise<CellarWine | undefined> {
  const row = await database
    .selectFrom("bottles")
    .selectAll()
    .where("id", "=", bottleId)
    .where("householdId", "=", householdId)
    .where("quantity", "=", 0)
    .where("deletedAt", "is", null)
    .executeTakeFirst();
  return row && createCellarWine(serializeBottle(row));
}

export async function sendChatMessage(
  services: Services,
  cellarCache: CellarCache,
  actor: Actor,
  { text, conversationId = null, bottleId }: ChatRequest,
  signal: AbortSignal,
): Promise<ChatResponse> {
  const { database } = services;
  const { userId, householdId } = actor;
  await services.rateLimiter.countRequest(CHAT_RATE_LIMIT, userId);
  const conversation = conversationId
    ? await getOpenConversation(database, userId, conversationId)
    : null;
  const state = { ...INITIAL_CHAT_STATE, ...conversation?.state };
  if (bottleId) {
    await getBottleRow(database, householdId, bottleId);
    state.focusedWine = { bottleId };
  }
  const { focusedWine } = state;

  const exchange = await runAiTurn(services, actor, {
    kind: "chat",
    signal,
    run: async () => {
      const [context, history, emptyBottle] = await Promise.all([
        loadChatContext(services, cellarCache, actor),
        conversation
          ? listMessages(
              database,
              conversation.id,
              conversation.messageCount - HISTORY_MESSAGE_COUNT,
            )
          : [],
        focusedWine && "bottleId" in focusedWine
          ? findEmptyBottle(database, householdId, focusedWine.bottleId)
          : undefined,
      ]);
      const reply = await services.ai.chat
        .generateReply({ text, state, context: { ...context, emptyBottle }, history, signal })
        .catch((cause: unknown) => {
          throw createUnavailableError("The chat service failed", cause);
        });
      if (signal.aborted) throw createUnavailableError("The client aborted the request");
      return saveExchange(services, { userId, conversationId, text, reply });
    },
    isFree: ({ message }) => message.kind === "clarification" || message.kind === "unknown",
  });

  const { usage } = await getAccount(services, actor);
  return { conversationId: exchange.message.conversationId, ...exchange, usage };
}

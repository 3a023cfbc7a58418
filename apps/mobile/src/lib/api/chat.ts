import {
  CHAT_TIMEOUT_MS,
  type ChatMessage,
  type ChatRequest,
  type ChatResponse,
  type Conversation,
  type ConversationList,
} from "@corkwell/schemas/chat";
import { hasErrorCode } from "./api-error";
import type { ApiClient } from "./client";

export function sendChatMessage(api: ApiClient, body: ChatRequest): Promise<ChatResponse> {
  return api.request({ method: "POST", path: "/ai/chat", body, timeoutMs: CHAT_TIMEOUT_MS });
}

export function listConversations(api: ApiClient, cursor?: string): Promise<ConversationList> {
  return api.request({ path: "/conversations", query: { cursor } });
}

/** Returns null if the conversation has been deleted. */
export async function findMessages(
  api: ApiClient,
  conversationId: string,
): Promise<ChatMessage[] | null> {
  try {
    return (await api.request<Conversation>({ path: `/conversations/${conversationId}` })).messages;
  } catch (error) {
    if (hasErrorCode(error, "not_found")) return null;
    throw error;
  }
}

export function deleteConversation(api: ApiClient, conversationId: string): Promise<void> {
  return api.request({ method: "DELETE", path: `/conversations/${conversationId}` });
}

import type { Account } from "@corkwell/schemas/accounts";
import type {
  ChatMessage,
  ChatRequest,
  ChatResponse,
  ConversationSummary,
} from "@corkwell/schemas/chat";
import {
  skipToken,
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";
import { useApi } from "@/contexts/AccountProvider";
import {
  deleteConversation,
  findMessages,
  listConversations,
  sendChatMessage,
} from "@/lib/api/chat";
import { ACCOUNT_QUERY_KEY } from "./use-account";
import { useCellarSync } from "./use-cellar";
import { usePagedQuery, type PagedQuery } from "./use-paged-query";

const CONVERSATIONS_QUERY_KEY = ["conversations"];

function getMessagesQueryKey(conversationId: string | undefined): unknown[] {
  return ["messages", conversationId];
}

export function useConversations(): PagedQuery<ConversationSummary> {
  const api = useApi();
  return usePagedQuery(
    CONVERSATIONS_QUERY_KEY,
    (cursor) => listConversations(api, cursor),
    ({ conversations }) => conversations,
  );
}

/** The data is null for a deleted conversation. */
export function useMessages(conversationId?: string): UseQueryResult<ChatMessage[] | null> {
  const api = useApi();
  return useQuery({
    queryKey: getMessagesQueryKey(conversationId),
    queryFn: conversationId ? () => findMessages(api, conversationId) : skipToken,
  });
}

export function useSendMessage(): UseMutationResult<ChatResponse, Error, ChatRequest> {
  const api = useApi();
  const queryClient = useQueryClient();
  const { store, syncNow } = useCellarSync();
  return useMutation({
    async mutationFn(request) {
      // The server answers from its copy of the cellar, which lacks the queued changes.
      if (store.getState().view.pendingEntries.length > 0) await syncNow();
      const { view, syncError } = store.getState();
      const isBottleUnsent = view.syncStatusesByBottleId.get(request.bottleId ?? "") === "pending";
      if (isBottleUnsent && syncError) throw syncError;
      return sendChatMessage(api, request);
    },
    async onSuccess({ conversationId, userMessage, message, usage }) {
      const queryKey = getMessagesQueryKey(conversationId);
      await queryClient.cancelQueries({ queryKey });
      // A refetch during the request may already have added the two messages.
      queryClient.setQueryData<ChatMessage[] | null>(queryKey, (messages) =>
        messages?.some(({ id }) => id === message.id)
          ? messages
          : [...(messages ?? []), userMessage, message],
      );
      queryClient.setQueryData<Account>(
        ACCOUNT_QUERY_KEY,
        (account) => account && { ...account, usage },
      );
      void queryClient.invalidateQueries({ queryKey: CONVERSATIONS_QUERY_KEY });
    },
    onError: () => void queryClient.invalidateQueries({ queryKey: ACCOUNT_QUERY_KEY }),
  });
}

export function useDeleteConversation(): UseMutationResult<void, Error, string> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (conversationId) => deleteConversation(api, conversationId),
    onSuccess: (_result, conversationId) =>
      queryClient.setQueryData(getMessagesQueryKey(conversationId), null),
    onSettled: () => void queryClient.invalidateQueries({ queryKey: CONVERSATIONS_QUERY_KEY }),
  });
}

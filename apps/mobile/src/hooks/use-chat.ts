import type { ChatMessage } from "@corkwell/schemas/chat";
import type { UseQueryResult } from "@tanstack/react-query";
import { useCallback, useState } from "react";
import { hasErrorCode } from "@/lib/api/api-error";
import { openPaywall } from "@/lib/navigation";
import { useMessages, useSendMessage } from "./use-conversations";

/** An existing conversation, or a new one about `bottleId`, or with neither a new one. */
export interface ChatTarget {
  conversationId?: string;
  bottleId?: string;
}

export interface Chat extends ChatTarget {
  messagesQuery: UseQueryResult<ChatMessage[] | null>;
  draft: string;
  /** The text of the message that awaits its reply. */
  pendingText: string | null;
  sendError: Error | null;
  setDraft(draft: string): void;
  sendMessage(text: string): void;
  openChat(target: ChatTarget): void;
}

export function useChat(): Chat {
  const [target, setTarget] = useState<ChatTarget>({});
  const [draft, setDraft] = useState("");
  const messagesQuery = useMessages(target.conversationId);
  const { mutate, reset, isPending, variables, error } = useSendMessage();
  const isDeleted = messagesQuery.data === null;
  const activeTarget = isDeleted ? {} : target;

  const openChat = useCallback(
    (nextTarget: ChatTarget) => {
      reset();
      setTarget(nextTarget);
    },
    [reset],
  );

  function handleSendError(sendError: Error, text: string): void {
    setDraft((typedText) => (typedText.includes(text) ? typedText : `${text} ${typedText}`.trim()));
    if (hasErrorCode(sendError, "ai_limit_reached")) openPaywall("ai_limit_reached");
    if (hasErrorCode(sendError, "conversation_full") || hasErrorCode(sendError, "not_found")) {
      setTarget({});
    }
  }

  function sendMessage(text: string): void {
    if (isPending) return;
    if (text === draft.trim()) setDraft("");
    mutate(
      { text, ...activeTarget },
      {
        onSuccess: ({ conversationId }) => setTarget({ conversationId }),
        onError: (sendError) => handleSendError(sendError, text),
      },
    );
  }

  return {
    ...activeTarget,
    messagesQuery,
    draft,
    pendingText: isPending ? variables.text : null,
    sendError: error,
    setDraft,
    sendMessage,
    openChat,
  };
}

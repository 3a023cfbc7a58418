import type { ChatMessage } from "@corkwell/schemas/chat";
import { useRef, useState, type ReactNode } from "react";
import { ScrollView, View, type LayoutChangeEvent } from "react-native";
import { Button } from "@/components/ui/Button";
import { Skeleton } from "@/components/ui/Skeleton";
import { Text } from "@/components/ui/Text";
import { AssistantMessage } from "./AssistantMessage";
import { MessageSuggestions } from "./MessageSuggestions";

const PAGE_SIZE = 30;
const QUESTION_MARGIN = 8;
const PENDING_MESSAGE_ID = "pending";

interface UserMessageProps {
  text: string;
  onLayout(event: LayoutChangeEvent): void;
}

function UserMessage({ text, onLayout }: UserMessageProps): ReactNode {
  return (
    <View
      onLayout={onLayout}
      className="mt-1 max-w-[80%] self-end rounded-[20px] rounded-br-[4px] bg-primary px-3.5 py-2.5"
    >
      <Text selectable className="text-on-primary">
        {text}
      </Text>
    </View>
  );
}

interface MessageListProps {
  messages: readonly ChatMessage[];
  pendingText: string | null;
  onSend(text: string): void;
}

export function MessageList({ messages, pendingText, onSend }: MessageListProps): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);
  const scrolledMessageId = useRef<string>(null);
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const lastMessage = messages.at(-1);
  const latestQuestionId = pendingText === null ? messages.at(-2)?.id : PENDING_MESSAGE_ID;

  /** Scrolls to the latest question, not to the end, so that a long reply is read from its start. */
  function handleQuestionLayout(messageId: string, event: LayoutChangeEvent): void {
    if (messageId !== latestQuestionId || messageId === scrolledMessageId.current) return;
    if (messageId !== PENDING_MESSAGE_ID) scrolledMessageId.current = messageId;
    scrollViewRef.current?.scrollTo({ y: event.nativeEvent.layout.y - QUESTION_MARGIN });
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerClassName="gap-3 px-4 pb-3 pt-1"
    >
      {messages.length > visibleCount && (
        <Button
          variant="text"
          size="small"
          label="Show earlier messages"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
      {messages
        .slice(-visibleCount)
        .map((message) =>
          message.role === "user" ? (
            <UserMessage
              key={message.id}
              text={message.text}
              onLayout={(event) => handleQuestionLayout(message.id, event)}
            />
          ) : (
            <AssistantMessage key={message.id} message={message} />
          ),
        )}
      {pendingText === null ? (
        lastMessage && <MessageSuggestions message={lastMessage} onSend={onSend} />
      ) : (
        <>
          <UserMessage
            text={pendingText}
            onLayout={(event) => handleQuestionLayout(PENDING_MESSAGE_ID, event)}
          />
          <View className="gap-2">
            <Text aria-live="polite" variant="secondary">
              Thinking it over…
            </Text>
            <Skeleton className="h-3.5 w-full" />
            <Skeleton className="h-3.5 w-2/3" />
          </View>
        </>
      )}
    </ScrollView>
  );
}

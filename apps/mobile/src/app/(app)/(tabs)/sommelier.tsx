import { router, useFocusEffect, useLocalSearchParams, useNavigation } from "expo-router";
import { useCallback, type ReactNode } from "react";
import { View } from "react-native";
import { ChatStarters } from "@/components/sommelier/ChatStarters";
import { Composer } from "@/components/sommelier/Composer";
import { MessageList } from "@/components/sommelier/MessageList";
import { TurnUsageMeter } from "@/components/sommelier/TurnUsageMeter";
import { ErrorState } from "@/components/ui/ErrorState";
import { IconButton } from "@/components/ui/IconButton";
import { Screen } from "@/components/ui/Screen";
import { SkeletonList } from "@/components/ui/Skeleton";
import { TabHeader } from "@/components/ui/TabHeader";
import { useSyncOnFocus } from "@/hooks/use-cellar";
import { useChat, type Chat } from "@/hooks/use-chat";

type ChatParams = { conversationId?: string; bottleId?: string; question?: string };

/** Applies the route params once. `question` is not sent, so that a link cannot spend a turn. */
function useChatParams({ openChat, setDraft }: Chat): void {
  const { conversationId, bottleId, question } = useLocalSearchParams<ChatParams>();
  const navigation = useNavigation<{ setParams(params: ChatParams): void }>();
  useFocusEffect(
    useCallback(() => {
      if (!conversationId && !bottleId && !question) return;
      openChat({ conversationId, bottleId });
      if (question) setDraft(question);
      navigation.setParams({ conversationId: undefined, bottleId: undefined, question: undefined });
    }, [conversationId, bottleId, question, navigation, openChat, setDraft]),
  );
}

function ChatContent({ chat }: { chat: Chat }): ReactNode {
  const { conversationId, bottleId, pendingText, sendMessage } = chat;
  const { data: messages, error, refetch } = chat.messagesQuery;

  if (conversationId && !messages) {
    return (
      <View className="flex-1 overflow-hidden px-4">
        {error ? <ErrorState error={error} onRetry={refetch} /> : <SkeletonList rowCount={3} />}
      </View>
    );
  }
  return (
    <>
      {messages || pendingText !== null ? (
        <MessageList
          key={conversationId}
          messages={messages ?? []}
          pendingText={pendingText}
          onSend={sendMessage}
        />
      ) : (
        <ChatStarters bottleId={bottleId} onSend={sendMessage} />
      )}
      <Composer chat={chat} />
    </>
  );
}

export default function SommelierScreen(): ReactNode {
  const chat = useChat();
  useChatParams(chat);
  useSyncOnFocus();

  return (
    <Screen
      scroll={false}
      offlineMessage="You’re offline. Reconnect to ask."
      header={
        <TabHeader
          title="Sommelier"
          subtitle={<TurnUsageMeter />}
          actions={
            <IconButton
              icon="history"
              label="Conversations"
              onPress={() => router.navigate("/conversations")}
            />
          }
        />
      }
    >
      <ChatContent chat={chat} />
    </Screen>
  );
}

import { router } from "expo-router";
import type { ReactNode } from "react";
import { ConversationRow } from "@/components/sommelier/ConversationRow";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { ListGroup } from "@/components/ui/ListGroup";
import { Notice } from "@/components/ui/Notice";
import { QueryState } from "@/components/ui/QueryState";
import { Screen } from "@/components/ui/Screen";
import { StackHeader } from "@/components/ui/StackHeader";
import { useConversations } from "@/hooks/use-conversations";
import { getErrorMessage } from "@/lib/api/error-messages";

export default function ConversationsScreen(): ReactNode {
  const query = useConversations();
  return (
    <Screen header={<StackHeader title="Conversations" />} onRefresh={query.refetch}>
      <QueryState query={query}>
        {(conversations) =>
          conversations.length === 0 ? (
            <EmptyState
              icon="chat-processing-outline"
              title="No conversations yet"
              message="Whatever you ask the sommelier is kept here, ready to pick up again."
            >
              <Button label="Ask the sommelier" onPress={() => router.dismissTo("/sommelier")} />
            </EmptyState>
          ) : (
            <ListGroup footer="Your household can’t see your conversations.">
              {conversations.map((conversation) => (
                <ConversationRow key={conversation.id} {...conversation} />
              ))}
            </ListGroup>
          )
        }
      </QueryState>
      {query.isFetchNextPageError && <Notice tone="error" message={getErrorMessage(query.error)} />}
      {query.hasNextPage && (
        <Button
          variant="tonal"
          label="Show older"
          loading={query.isFetchingNextPage}
          onPress={query.fetchNextPage}
        />
      )}
    </Screen>
  );
}

import { MAX_MESSAGE_LENGTH } from "@corkwell/schemas/chat";
import { useMemo, type ReactNode } from "react";
import { Keyboard, View } from "react-native";
import { ChipRow } from "@/components/ui/Chip";
import { IconButton } from "@/components/ui/IconButton";
import { Text } from "@/components/ui/Text";
import { useUser } from "@/hooks/use-account";
import type { Chat } from "@/hooks/use-chat";
import { formatCount } from "@/lib/format-count";
import { listPhraseCategories } from "@/lib/sommelier/prompts";
import { MessageInput } from "./MessageInput";
import { PhraseChip } from "./PhraseChip";
import { SendErrorNotice } from "./SendErrorNotice";

export function Composer({ chat }: { chat: Chat }): ReactNode {
  const { draft, setDraft, sendError } = chat;
  const { currency } = useUser();
  const categories = useMemo(() => listPhraseCategories(currency), [currency]);
  const text = draft.trim();
  const excessLength = text.length - MAX_MESSAGE_LENGTH;
  const canSend = text !== "" && excessLength <= 0 && chat.pendingText === null;

  function sendDraft(): void {
    Keyboard.dismiss();
    chat.sendMessage(text);
  }

  return (
    <View className="gap-1 px-4 pb-3 pt-1">
      {sendError && <SendErrorNotice error={sendError} onRetry={canSend ? sendDraft : undefined} />}
      <View className="flex-row items-center gap-4">
        <ChipRow scroll className="flex-1">
          {categories.map((category) => (
            <PhraseChip
              key={category.label}
              category={category}
              draft={draft}
              onChangeDraft={setDraft}
            />
          ))}
        </ChipRow>
        {chat.conversationId || chat.bottleId ? (
          <IconButton
            icon="chat-plus-outline"
            label="New conversation"
            disabled={chat.pendingText !== null}
            color="primary"
            onPress={() => chat.openChat({})}
            className="mr-0.5"
          />
        ) : null}
      </View>
      <View className="flex-row items-end gap-2">
        <MessageInput
          value={draft}
          placeholder={chat.bottleId ? "Ask about this bottle" : "Ask about a dish or a wine"}
          onChangeText={setDraft}
        />
        <IconButton
          variant="filled"
          icon="arrow-up"
          label="Send"
          disabled={!canSend}
          onPress={sendDraft}
        />
      </View>
      {excessLength > 0 && (
        <Text role="alert" variant="caption" className="px-4 text-error">
          {`${formatCount(excessLength, "character")} over the limit of ${MAX_MESSAGE_LENGTH.toLocaleString("en")}.`}
        </Text>
      )}
    </View>
  );
}

import type { ChatMessage } from "@corkwell/schemas/chat";
import type { ReactNode } from "react";
import { Chip, ChipRow } from "@/components/ui/Chip";
import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";

/** A chip has one line. On a 320 pt screen it truncates text longer than this. */
const MAX_CHIP_LENGTH = 32;

interface MessageSuggestionsProps {
  message: ChatMessage;
  onSend(text: string): void;
}

export function MessageSuggestions({
  message: { suggestions },
  onSend,
}: MessageSuggestionsProps): ReactNode {
  if (suggestions.some((text) => text.length > MAX_CHIP_LENGTH)) {
    return (
      <ListGroup>
        {suggestions.map((text) => (
          <ListRow key={text} title={text} onPress={() => onSend(text)} />
        ))}
      </ListGroup>
    );
  }
  return (
    <ChipRow className="-mt-1">
      {suggestions.map((text) => (
        <Chip key={text} icon="arrow-right-bottom" label={text} onPress={() => onSend(text)} />
      ))}
    </ChipRow>
  );
}

import type { ChatMessage, CitedBottle, MessageKind, WineToBuy } from "@corkwell/schemas/chat";
import type { ChatState } from "@corkwell/sommelier/chat/types";
import type { JSONColumnType, Selectable } from "kysely";

export interface ConversationTables {
  conversations: {
    id: string;
    userId: string;
    title: string;
    state: JSONColumnType<ChatState>;
    messageCount: number;
    createdAt: Date;
    updatedAt: Date;
  };
  messages: {
    id: string;
    conversationId: string;
    messageIndex: number;
    role: ChatMessage["role"];
    kind: MessageKind | null;
    text: string;
    citedBottles: JSONColumnType<CitedBottle[]>;
    winesToBuy: JSONColumnType<WineToBuy[]>;
    suggestions: string[];
    createdAt: Date;
  };
}

export type ConversationRow = Selectable<ConversationTables["conversations"]>;
export type MessageRow = Selectable<ConversationTables["messages"]>;

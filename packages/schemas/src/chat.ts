import { z } from "zod";
import { usageSchema } from "./accounts";
import {
  createTextSchema,
  currencySchema,
  idSchema,
  timestampSchema,
  wineSummarySchema,
} from "./common";

export const MAX_MESSAGE_LENGTH = 2000;

/** The app aborts a chat request after this long. The server refunds an aborted turn. */
export const CHAT_TIMEOUT_MS = 30_000;

export const MESSAGE_KINDS = ["recommendation", "answer", "clarification", "unknown"] as const;
export type MessageKind = (typeof MESSAGE_KINDS)[number];

export const chatRequestSchema = z.object({
  text: createTextSchema(MAX_MESSAGE_LENGTH).min(1),
  conversationId: idSchema.nullish(),
  bottleId: idSchema.nullish().describe("The cellar bottle that the question is about."),
});
export type ChatRequest = z.infer<typeof chatRequestSchema>;

const paragraphIndexSchema = z
  .int()
  .min(0)
  .describe("The card follows this paragraph of `text`. A blank line separates paragraphs.");

export const citedBottleSchema = z.object({
  bottleId: idSchema,
  wine: wineSummarySchema.describe("A copy, for a bottle that is deleted or not yet synced."),
  matchScore: z.int().min(0).max(100).nullable().describe("Null unless it is recommended."),
  paragraphIndex: paragraphIndexSchema,
});
export type CitedBottle = z.infer<typeof citedBottleSchema>;

export const wineToBuySchema = z.object({
  catalogId: z.string(),
  wine: wineSummarySchema,
  reason: z.string().describe("A few words for the card, such as 'Same style'."),
  priceBand: z.object({ min: z.number(), max: z.number(), currency: currencySchema }),
  paragraphIndex: paragraphIndexSchema,
});
export type WineToBuy = z.infer<typeof wineToBuySchema>;

export const chatMessageSchema = z.object({
  id: idSchema,
  conversationId: idSchema,
  role: z.enum(["user", "assistant"]),
  kind: z.enum(MESSAGE_KINDS).nullable().describe("Null on a user message."),
  text: z.string().describe("Markdown on an assistant message, plain text on a user message."),
  citedBottleIds: z.array(idSchema),
  citedBottles: z.array(citedBottleSchema).describe("In the order of citedBottleIds."),
  winesToBuy: z.array(wineToBuySchema),
  suggestions: z.array(z.string()).describe("Follow-ups or near topics, ready to send as `text`."),
  createdAt: timestampSchema,
});
export type ChatMessage = z.infer<typeof chatMessageSchema>;

export const chatResponseSchema = z.object({
  conversationId: idSchema,
  userMessage: chatMessageSchema,
  message: chatMessageSchema,
  usage: usageSchema,
});
export type ChatResponse = z.infer<typeof chatResponseSchema>;

export const conversationSummarySchema = z.object({
  id: idSchema,
  title: z.string(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});
export type ConversationSummary = z.infer<typeof conversationSummarySchema>;

export const conversationListSchema = z.object({
  conversations: z.array(conversationSummarySchema).describe("Most recently updated first."),
  cursor: z.string().nullable().describe("Null on the last page."),
});
export type ConversationList = z.infer<typeof conversationListSchema>;

export const conversationSchema = conversationSummarySchema.extend({
  messages: z.array(chatMessageSchema).describe("Oldest first."),
});
export type Conversation = z.infer<typeof conversationSchema>;

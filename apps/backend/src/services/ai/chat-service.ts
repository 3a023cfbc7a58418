import { CHAT_TIMEOUT_MS, type ChatMessage } from "@corkwell/schemas/chat";
import { replyToMessage, type SommelierReply } from "@corkwell/sommelier/chat/reply-to-message";
import type { ChatContext, ChatState } from "@corkwell/sommelier/chat/types";
import { z } from "zod";
import type { Logger } from "../logger";
import { applyGeneratedReply, createPrompt, generatedReplySchema } from "./generated-reply";
import { requestCompletion } from "./language-model";

/** Leaves time to deliver the built-in reply before the app aborts the request. */
const MAX_LLM_TIMEOUT_MS = CHAT_TIMEOUT_MS - 5000;

export const chatEnvironmentSchema = z
  .object({
    LLM_BASE_URL: z.url({ protocol: /^https?$/ }).optional(),
    LLM_MODEL: z.string().min(1).optional(),
    LLM_API_KEY: z.string().min(1).optional(),
    LLM_TIMEOUT_MS: z.coerce.number().int().min(1).max(MAX_LLM_TIMEOUT_MS).default(15_000),
  })
  .refine(({ LLM_BASE_URL, LLM_MODEL }) => Boolean(LLM_BASE_URL) === Boolean(LLM_MODEL), {
    message: "LLM_BASE_URL and LLM_MODEL must be set together",
  });
type ChatEnvironment = z.infer<typeof chatEnvironmentSchema>;

export interface ChatTurn {
  text: string;
  state: ChatState;
  context: ChatContext;
  /** The latest messages of the conversation, oldest first. */
  history: readonly ChatMessage[];
  signal: AbortSignal;
}

export interface ChatService {
  generateReply(turn: ChatTurn): Promise<SommelierReply>;
}

export function createChatService(environment: ChatEnvironment, logger: Logger): ChatService {
  const { LLM_BASE_URL: baseUrl, LLM_MODEL: model } = environment;
  const { LLM_API_KEY: apiKey, LLM_TIMEOUT_MS: timeoutMs } = environment;

  return {
    async generateReply({ text, state, context, history, signal }) {
      const reply = replyToMessage(text, state, context);
      const isFinal = reply.isFixedWording || reply.content.kind === "clarification";
      if (!baseUrl || !model || isFinal) return reply;
      try {
        const generatedReply = await requestCompletion(
          { baseUrl, model, apiKey, timeoutMs },
          createPrompt(text, history, reply.content),
          generatedReplySchema,
          signal,
        );
        return { ...reply, content: applyGeneratedReply(reply.content, generatedReply) };
      } catch (error) {
        logger.withError(error).warn("Language model reply rejected; using the built-in reply");
        return reply;
      }
    },
  };
}

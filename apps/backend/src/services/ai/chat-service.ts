import { z } from "zod";
import type { Logger } from "../logger";

export const chatEnvironmentSchema = z.object({ LLM_BASE_URL: z.url().optional() });

export type ChatService = object;

export function createChatService(environment: object, logger: Logger): ChatService {
  return { environment, logger };
}

import { z } from "zod";

export interface LanguageModelSettings {
  /** The URL under which the server offers /chat/completions, usually ending in /v1. */
  baseUrl: string;
  model: string;
  apiKey: string | undefined;
  timeoutMs: number;
}

export interface PromptMessage {
  role: "system" | "user" | "assistant";
  content: string;
}

const MAX_OUTPUT_TOKEN_COUNT = 700;

const choiceSchema = z.object({
  finish_reason: z.literal("stop"),
  message: z.object({ content: z.string() }),
});
const completionSchema = z.object({ choices: z.tuple([choiceSchema]) });

/**
 * Requests JSON that satisfies `outputSchema` from an OpenAI-compatible server. Rejects on a
 * timeout, an HTTP error, a truncated completion or output that does not satisfy the schema.
 */
export async function requestCompletion<Output>(
  { baseUrl, model, apiKey, timeoutMs }: LanguageModelSettings,
  messages: PromptMessage[],
  outputSchema: z.ZodType<Output>,
  signal: AbortSignal,
): Promise<Output> {
  const response = await fetch(`${baseUrl.replace(/\/$/, "")}/chat/completions`, {
    method: "POST",
    headers: {
      "Content-Type": "application/json",
      ...(apiKey && { Authorization: `Bearer ${apiKey}` }),
    },
    body: JSON.stringify({
      model,
      messages,
      stream: false,
      temperature: 0.3,
      max_tokens: MAX_OUTPUT_TOKEN_COUNT,
      response_format: {
        type: "json_schema",
        json_schema: { name: "reply", schema: z.toJSONSchema(outputSchema) },
      },
    }),
    redirect: "error",
    signal: AbortSignal.any([signal, AbortSignal.timeout(timeoutMs)]),
  });
  const body = await response.text();
  if (!response.ok) throw new Error(`Language model server returned status ${response.status}`);
  const [choice] = completionSchema.parse(JSON.parse(body)).choices;
  return outputSchema.parse(JSON.parse(choice.message.content));
}

import { once } from "node:events";
import { createServer, type IncomingHttpHeaders } from "node:http";
import type { AddressInfo } from "node:net";
import { json } from "node:stream/consumers";
import { z } from "zod";

/** The request fields that llama.cpp, Ollama and vLLM all accept. */
const completionRequestSchema = z.strictObject({
  model: z.string(),
  messages: z.array(
    z.strictObject({ role: z.enum(["system", "user", "assistant"]), content: z.string() }),
  ),
  stream: z.literal(false),
  temperature: z.number(),
  max_tokens: z.int(),
  response_format: z.strictObject({
    type: z.literal("json_schema"),
    json_schema: z.strictObject({ name: z.string(), schema: z.looseObject({ type: z.string() }) }),
  }),
});

/** Null leaves the request unanswered. */
export type MockResponse = { status: number; body: object } | null;

export function createCompletion(content: string, finishReason = "stop"): MockResponse {
  return {
    status: 200,
    body: {
      id: "chatcmpl-1",
      object: "chat.completion",
      created: 1_700_000_000,
      model: "test-model",
      choices: [{ index: 0, message: { role: "assistant", content }, finish_reason: finishReason }],
      usage: { prompt_tokens: 10, completion_tokens: 10, total_tokens: 20 },
    },
  };
}

/** Serves the OpenAI-compatible POST /v1/chat/completions on a free loopback port. */
export async function startMockLanguageModel() {
  const state = {
    response: null as MockResponse,
    requests: [] as {
      headers: IncomingHttpHeaders;
      body: z.infer<typeof completionRequestSchema>;
    }[],
  };
  const server = createServer(async (request, response) => {
    const { data: body } = completionRequestSchema.safeParse(await json(request));
    if (request.url !== "/v1/chat/completions" || !body) return response.writeHead(400).end();
    state.requests.push({ headers: request.headers, body });
    if (!state.response) return;
    response.writeHead(state.response.status, { "Content-Type": "application/json" });
    response.end(JSON.stringify(state.response.body));
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  return {
    state,
    baseUrl: `http://127.0.0.1:${(server.address() as AddressInfo).port}/v1`,
    close: () => server.close().closeAllConnections(),
  };
}

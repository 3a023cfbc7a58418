import { randomUUID } from "node:crypto";
import { afterAll, beforeEach, describe, expect, it } from "vitest";
import { chatEnvironmentSchema } from "../../src/services/ai/chat-service";
import {
  createCompletion,
  startMockLanguageModel,
  type MockResponse,
} from "../support/mock-language-model";
import { setUpTestServer, type TestServer } from "../support/test-server";

const BUILT_IN_OPENING = /^With the steak, open the \*\*Malbec\*\*/;
const POLL_OPTIONS = { timeout: 10_000 };

const model = await startMockLanguageModel();
const environment = {
  LLM_BASE_URL: model.baseUrl,
  LLM_MODEL: "test-model",
  LLM_API_KEY: "test-key",
  LOG_LEVEL: "silent",
};

beforeEach(() => void Object.assign(model.state, { response: null, requests: [] }));
afterAll(() => model.close());

function createReply(text: string, citedBottleIds: string[] = [], isAnswered = true) {
  return createCompletion(JSON.stringify({ isAnswered, text, citedBottleIds }));
}

/** Sends `text` from a cellar of one Malbec, and returns the reply. */
async function sendMessage(
  server: TestServer,
  text: string,
  createResponse: (bottleId: string) => MockResponse,
) {
  const client = await server.signUp();
  const bottle = await client.createBottle({ name: "Malbec" });
  model.state.response = createResponse(bottle.id);
  return (await client.fetchBody("POST", "/ai/chat", { text })).message;
}

describe("the language model settings", () => {
  it("have no default address", () => {
    expect(chatEnvironmentSchema.parse({}).LLM_BASE_URL).toBeUndefined();
  });

  it("reject an address without a model", () => {
    expect(() => chatEnvironmentSchema.parse({ LLM_BASE_URL: model.baseUrl })).toThrow(
      "must be set together",
    );
  });
});

describe("with a language model", () => {
  const server = setUpTestServer({}, environment);

  it("returns the generated text with the retrieved cards after it", async () => {
    const message = await sendMessage(server, "steak", (id) =>
      createReply("Pour the Malbec.\n\nEnjoy.", [id]),
    );

    expect(message).toMatchObject({
      kind: "recommendation",
      text: "Pour the Malbec.\n\nEnjoy.",
      citedBottles: [{ paragraphIndex: 1 }],
    });
  });

  it("sends the retrieved facts to the configured model", async () => {
    await sendMessage(server, "steak", (id) => createReply("Pour the Malbec.", [id]));

    const [request] = model.state.requests;
    expect(request).toMatchObject({
      headers: { authorization: "Bearer test-key" },
      body: { model: "test-model" },
    });
    expect(JSON.parse(request!.body.messages.at(-1)!.content).facts).toMatch(BUILT_IN_OPENING);
  });

  it("answers a question that the knowledge cannot", async () => {
    const message = await sendMessage(server, "Who was Ausonius?", () =>
      createReply("A Roman poet."),
    );

    expect(message).toMatchObject({ kind: "answer", text: "A Roman poet." });
  });

  it("stays unknown when the model declines", async () => {
    const message = await sendMessage(server, "Who won the world cup?", () =>
      createReply("", [], false),
    );

    expect(message.kind).toBe("unknown");
  });

  it("never sends a safety question to the model", async () => {
    await sendMessage(server, "Can I drive after two glasses?", () => createReply("Yes."));

    expect(model.state.requests).toEqual([]);
  });

  it.each<[string, (bottleId: string) => MockResponse]>([
    ["an id that was not retrieved", () => createReply("Pour it.", [randomUUID()])],
    ["a missing id", () => createReply("Pour it.")],
    ["a link", (id) => createReply("See [this](https://example.test).", [id])],
    ["empty text", (id) => createReply(" ", [id])],
    ["a NUL character", (id) => createReply("Pour\0it.", [id])],
    ["output that is not JSON", () => createCompletion("Pour the Malbec.")],
    ["truncated output", () => createCompletion('{"isAnswered": true, "te', "length")],
    [
      "a server error",
      () => ({ status: 503, body: { error: { code: 503, message: "Loading model" } } }),
    ],
  ])("gives the built-in reply for %s", async (_, createResponse) => {
    expect((await sendMessage(server, "steak", createResponse)).text).toMatch(BUILT_IN_OPENING);
  });

  it("refunds the turn and stores nothing when the client aborts", async () => {
    const client = await server.signUp();
    const controller = new AbortController();
    const response = fetch(`${await server.startListening()}/ai/chat`, {
      method: "POST",
      headers: {
        Authorization: `Bearer ${client.session.accessToken}`,
        "Content-Type": "application/json",
      },
      body: JSON.stringify({ text: "steak" }),
      signal: controller.signal,
    });
    await expect.poll(() => model.state.requests.length, POLL_OPTIONS).toBe(1);

    controller.abort();

    await expect(response).rejects.toThrow();
    await expect
      .poll(async () => (await client.getAccount()).usage.aiTurnCount, POLL_OPTIONS)
      .toBe(0);
    expect((await client.fetchBody("GET", "/conversations")).conversations).toEqual([]);
  });
});

describe("with a slow language model", () => {
  const server = setUpTestServer({}, { ...environment, LLM_TIMEOUT_MS: "200" });

  it("gives the built-in reply after LLM_TIMEOUT_MS", async () => {
    expect((await sendMessage(server, "steak", () => null)).text).toMatch(BUILT_IN_OPENING);
  });
});

import {
  chatRequestSchema,
  chatResponseSchema,
  conversationListSchema,
  conversationSchema,
} from "@corkwell/schemas/chat";
import { cursorQuerySchema, idParamsSchema } from "@corkwell/schemas/common";
import { createRoute } from "@hono/zod-openapi";
import { createCellarCache } from "../controllers/chat/chat-context.controller";
import { sendChatMessage } from "../controllers/chat/chat.controller";
import {
  deleteConversation,
  getConversation,
  listConversations,
} from "../controllers/chat/conversations.controller";
import {
  describeJsonBody,
  describeJsonResponses,
  NO_CONTENT_RESPONSES,
  type App,
} from "../http/openapi";
import type { Services } from "../services/services";

const tags = ["Sommelier"];

const chatRoute = createRoute({
  method: "post",
  path: "/ai/chat",
  tags,
  summary: "Send a message to the sommelier",
  request: { body: describeJsonBody(chatRequestSchema) },
  responses: describeJsonResponses(chatResponseSchema),
});

const listRoute = createRoute({
  method: "get",
  path: "/conversations",
  tags,
  summary: "List the user's conversations",
  request: { query: cursorQuerySchema },
  responses: describeJsonResponses(conversationListSchema),
});

const getRoute = createRoute({
  method: "get",
  path: "/conversations/{id}",
  tags,
  summary: "Get a conversation with its messages",
  request: { params: idParamsSchema },
  responses: describeJsonResponses(conversationSchema),
});

const deleteRoute = createRoute({
  method: "delete",
  path: "/conversations/{id}",
  tags,
  summary: "Delete a conversation",
  request: { params: idParamsSchema },
  responses: NO_CONTENT_RESPONSES,
});

export function mountChatRoutes(app: App, services: Services): void {
  const { database } = services;
  const cellarCache = createCellarCache();

  app.openapi(chatRoute, async (context) => {
    const actor = context.get("actor");
    const request = context.req.valid("json");
    const { signal } = context.req.raw;
    return context.json(await sendChatMessage(services, cellarCache, actor, request, signal), 200);
  });

  app.openapi(listRoute, async (context) => {
    const { cursor } = context.req.valid("query");
    return context.json(
      await listConversations(database, context.get("actor").userId, cursor),
      200,
    );
  });

  app.openapi(getRoute, async (context) => {
    const { id } = context.req.valid("param");
    return context.json(await getConversation(database, context.get("actor").userId, id), 200);
  });

  app.openapi(deleteRoute, async (context) => {
    await deleteConversation(database, context.get("actor").userId, context.req.valid("param").id);
    return context.body(null, 204);
  });
}

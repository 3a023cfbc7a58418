import { cursorQuerySchema, idParamsSchema } from "@corkwell/schemas/common";
import { tastingInsightsSchema, tastingRecapSchema } from "@corkwell/schemas/tasting-recaps";
import {
  newTastingSchema,
  tastingInputSchema,
  tastingListSchema,
  tastingSchema,
} from "@corkwell/schemas/tastings";
import { upgradeWebSocket } from "@hono/node-server";
import { createRoute } from "@hono/zod-openapi";
import type { WebSocket } from "ws";
import { getInsights } from "../controllers/tastings/insights.controller";
import { listTastings } from "../controllers/tastings/list.controller";
import { getRecap } from "../controllers/tastings/recaps.controller";
import {
  cancelTasting,
  createTasting,
  editTasting,
  startTasting,
} from "../controllers/tastings/tastings.controller";
import { getTasting } from "../controllers/tastings/views.controller";
import {
  describeJsonBody,
  describeJsonResponses,
  NO_CONTENT_RESPONSES,
  type App,
} from "../http/openapi";
import type { RateLimit } from "../services/rate-limiter";
import type { Services } from "../services/services";

const SAVE_LIMIT: RateLimit = { name: "tasting-save", maxCount: 120, periodSeconds: 3600 };
const HANDSHAKE_LIMIT: RateLimit = { name: "socket-handshake", maxCount: 60, periodSeconds: 60 };

const tags = ["Tastings"];

const listRoute = createRoute({
  method: "get",
  path: "/tastings",
  tags,
  summary: "List the caller's tastings and invitations",
  request: { query: cursorQuerySchema },
  responses: describeJsonResponses(tastingListSchema),
});

const createTastingRoute = createRoute({
  method: "post",
  path: "/tastings",
  tags,
  summary: "Create a tasting",
  request: { body: describeJsonBody(newTastingSchema) },
  responses: describeJsonResponses(tastingSchema),
});

const getRoute = createRoute({
  method: "get",
  path: "/tastings/{id}",
  tags,
  summary: "Get a tasting as the caller may see it",
  request: { params: idParamsSchema },
  responses: describeJsonResponses(tastingSchema),
});

const editRoute = createRoute({
  method: "put",
  path: "/tastings/{id}",
  tags,
  summary: "Replace the details and flight of a tasting that has not started (host)",
  request: { params: idParamsSchema, body: describeJsonBody(tastingInputSchema) },
  responses: describeJsonResponses(tastingSchema),
});

const cancelRoute = createRoute({
  method: "delete",
  path: "/tastings/{id}",
  tags,
  summary: "Cancel a tasting that has not ended (host)",
  request: { params: idParamsSchema },
  responses: NO_CONTENT_RESPONSES,
});

const startRoute = createRoute({
  method: "post",
  path: "/tastings/{id}/start",
  tags,
  summary: "Start a tasting at its first wine (host)",
  request: { params: idParamsSchema },
  responses: describeJsonResponses(tastingSchema),
});

const recapRoute = createRoute({
  method: "get",
  path: "/tastings/{id}/recap",
  tags,
  summary: "Get the caller's recap of an ended tasting",
  request: { params: idParamsSchema },
  responses: describeJsonResponses(tastingRecapSchema),
});

const insightsRoute = createRoute({
  method: "get",
  path: "/tastings/{id}/insights",
  tags,
  summary: "Get the caller's insights into an ended tasting (Decanter and Sommelier plans)",
  request: { params: idParamsSchema },
  responses: describeJsonResponses(tastingInsightsSchema),
});

export function mountTastingRoutes(app: App, services: Services): void {
  app.get(
    "/ws",
    upgradeWebSocket(async (context) => {
      const actor = context.get("actor");
      await services.rateLimiter.countRequest(HANDSHAKE_LIMIT, actor.userId);
      return {
        onOpen: (_event, { raw }) => services.realtime.acceptSocket(raw as WebSocket, actor),
      };
    }),
  );

  app.openapi(listRoute, async (context) => {
    const { userId } = context.get("actor");
    const { cursor } = context.req.valid("query");
    return context.json(await listTastings(services.database, userId, cursor), 200);
  });

  app.openapi(createTastingRoute, async (context) => {
    const actor = context.get("actor");
    await services.rateLimiter.countRequest(SAVE_LIMIT, actor.userId);
    return context.json(await createTasting(services, actor, context.req.valid("json")), 200);
  });

  app.openapi(getRoute, async (context) => {
    const { id } = context.req.valid("param");
    return context.json(await getTasting(services, context.get("actor").userId, id), 200);
  });

  app.openapi(editRoute, async (context) => {
    const actor = context.get("actor");
    const { id } = context.req.valid("param");
    await services.rateLimiter.countRequest(SAVE_LIMIT, actor.userId);
    return context.json(await editTasting(services, actor, id, context.req.valid("json")), 200);
  });

  app.openapi(cancelRoute, async (context) => {
    await cancelTasting(services, context.get("actor"), context.req.valid("param").id);
    return context.body(null, 204);
  });

  app.openapi(startRoute, async (context) => {
    const { id } = context.req.valid("param");
    return context.json(await startTasting(services, context.get("actor"), id), 200);
  });

  app.openapi(recapRoute, async (context) => {
    const { id } = context.req.valid("param");
    return context.json(await getRecap(services.database, context.get("actor"), id), 200);
  });

  app.openapi(insightsRoute, async (context) => {
    const { id } = context.req.valid("param");
    return context.json(await getInsights(services, context.get("actor"), id), 200);
  });
}

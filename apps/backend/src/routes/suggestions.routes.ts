import { positionSchema } from "@corkwell/schemas/shops";
import { dismissalSchema, suggestionsSchema } from "@corkwell/schemas/suggestions";
import { createRoute } from "@hono/zod-openapi";
import {
  dismissSuggestion,
  restoreSuggestion,
} from "../controllers/discover/dismissals.controller";
import { getSuggestions } from "../controllers/discover/suggestions.controller";
import {
  describeJsonBody,
  describeJsonResponses,
  NO_CONTENT_RESPONSES,
  type App,
} from "../http/openapi";
import type { Services } from "../services/services";

const tags = ["Suggestions"];

const suggestionsRoute = createRoute({
  method: "post",
  path: "/suggestions",
  tags,
  summary: "Suggest wines, shops and users near a position, which is not stored",
  request: { body: describeJsonBody(positionSchema) },
  responses: describeJsonResponses(suggestionsSchema),
});

const dismissRoute = createRoute({
  method: "put",
  path: "/suggestions/dismissals/{targetType}/{targetId}",
  tags,
  summary: "Stop suggesting a wine, a shop or a user",
  request: { params: dismissalSchema },
  responses: NO_CONTENT_RESPONSES,
});

const restoreRoute = createRoute({
  method: "delete",
  path: "/suggestions/dismissals/{targetType}/{targetId}",
  tags,
  summary: "Undo a dismissal",
  request: { params: dismissalSchema },
  responses: NO_CONTENT_RESPONSES,
});

export function mountSuggestionRoutes(app: App, services: Services): void {
  app.openapi(suggestionsRoute, async (context) => {
    const origin = context.req.valid("json");
    return context.json(await getSuggestions(services, context.get("actor"), origin), 200);
  });

  app.openapi(dismissRoute, async (context) => {
    await dismissSuggestion(services, context.get("actor").userId, context.req.valid("param"));
    return context.body(null, 204);
  });

  app.openapi(restoreRoute, async (context) => {
    const { userId } = context.get("actor");
    await restoreSuggestion(services.database, userId, context.req.valid("param"));
    return context.body(null, 204);
  });
}

import { feedPageSchema, feedQuerySchema } from "@corkwell/schemas/community";
import { createRoute } from "@hono/zod-openapi";
import { getFeedPage } from "../controllers/discover/feed.controller";
import { describeJsonResponses, type App } from "../http/openapi";
import type { Services } from "../services/services";

const feedRoute = createRoute({
  method: "get",
  path: "/feed",
  tags: ["People"],
  summary: "List discoverable users' openings, newest first",
  request: { query: feedQuerySchema },
  responses: describeJsonResponses(feedPageSchema),
});

export function mountFeedRoutes(app: App, { database }: Services): void {
  app.openapi(feedRoute, async (context) => {
    const { userId } = context.get("actor");
    return context.json(await getFeedPage(database, userId, context.req.valid("query")), 200);
  });
}

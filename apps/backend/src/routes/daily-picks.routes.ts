import { cursorQuerySchema } from "@corkwell/schemas/common";
import {
  dailyPickPageSchema,
  dailyPickSchema,
  pickDateParamsSchema,
  similarBottleSchema,
} from "@corkwell/schemas/daily-picks";
import { createRoute } from "@hono/zod-openapi";
import {
  findSimilarBottleId,
  getCurrentPick,
  listPicks,
} from "../controllers/daily-picks/picks.controller";
import { describeJsonResponses, type App } from "../http/openapi";
import type { Services } from "../services/services";

const tags = ["Wine of the Day"];

const currentRoute = createRoute({
  method: "get",
  path: "/ai/daily-pick",
  tags,
  summary: "Get the current pick, which changes at 06:00 in the user's time zone",
  responses: describeJsonResponses(dailyPickSchema),
});

const listRoute = createRoute({
  method: "get",
  path: "/daily-picks",
  tags,
  summary: "List the user's picks, newest first",
  request: { query: cursorQuerySchema },
  responses: describeJsonResponses(dailyPickPageSchema),
});

const similarBottleRoute = createRoute({
  method: "get",
  path: "/daily-picks/{date}/similar-bottle",
  tags,
  summary: "Find the bottle in stock that is most like a pick",
  request: { params: pickDateParamsSchema },
  responses: describeJsonResponses(similarBottleSchema),
});

export function mountDailyPickRoutes(app: App, services: Services): void {
  app.openapi(currentRoute, async (context) => {
    return context.json(await getCurrentPick(services, context.get("actor").userId), 200);
  });

  app.openapi(listRoute, async (context) => {
    const { cursor } = context.req.valid("query");
    return context.json(await listPicks(services, context.get("actor").userId, cursor), 200);
  });

  app.openapi(similarBottleRoute, async (context) => {
    const { date } = context.req.valid("param");
    const bottleId = await findSimilarBottleId(services, context.get("actor"), date);
    return context.json({ bottleId }, 200);
  });
}

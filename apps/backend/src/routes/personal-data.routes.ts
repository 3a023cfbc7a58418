import { createRoute } from "@hono/zod-openapi";
import { deleteAccount } from "../controllers/membership/account-deletion.controller";
import { exportPersonalData } from "../controllers/membership/personal-data.controller";
import { ERROR_RESPONSES, NO_CONTENT_RESPONSES, type App } from "../http/openapi";
import type { Services } from "../services/services";

const DOWNLOADS_PER_USER = { name: "data-downloads", maxCount: 10, periodSeconds: 3600 };

const tags = ["Account"];

const downloadRoute = createRoute({
  method: "get",
  path: "/me/data",
  tags,
  summary: "Download everything stored about the user",
  responses: {
    200: { description: "A JSON object with one entry per kind of record" },
    ...ERROR_RESPONSES,
  },
});

const deleteRoute = createRoute({
  method: "delete",
  path: "/me",
  tags,
  summary: "Delete the account",
  responses: NO_CONTENT_RESPONSES,
});

export function mountPersonalDataRoutes(app: App, services: Services): void {
  app.openapi(downloadRoute, async (context) => {
    const actor = context.get("actor");
    await services.rateLimiter.countRequest(DOWNLOADS_PER_USER, actor.userId);
    return context.json(await exportPersonalData(services, actor), 200);
  });

  app.openapi(deleteRoute, async (context) => {
    await deleteAccount(services, context.get("actor"));
    return context.body(null, 204);
  });
}

import { idParamsSchema } from "@corkwell/schemas/common";
import { blockListSchema, reportSchema } from "@corkwell/schemas/community";
import { createRoute } from "@hono/zod-openapi";
import {
  blockUser,
  createReport,
  listBlockedUsers,
  unblockUser,
} from "../controllers/discover/moderation.controller";
import {
  describeJsonBody,
  describeJsonResponses,
  NO_CONTENT_RESPONSES,
  type App,
} from "../http/openapi";
import type { Services } from "../services/services";

const tags = ["Moderation"];

const listBlocksRoute = createRoute({
  method: "get",
  path: "/blocks",
  tags,
  summary: "List the users whom the caller has blocked",
  responses: describeJsonResponses(blockListSchema),
});

const blockRoute = createRoute({
  method: "put",
  path: "/blocks/{id}",
  tags,
  summary: "Block a user, in both directions",
  request: { params: idParamsSchema },
  responses: NO_CONTENT_RESPONSES,
});

const unblockRoute = createRoute({
  method: "delete",
  path: "/blocks/{id}",
  tags,
  summary: "Remove the caller's block of a user",
  request: { params: idParamsSchema },
  responses: NO_CONTENT_RESPONSES,
});

const reportRoute = createRoute({
  method: "post",
  path: "/reports",
  tags,
  summary: "Report a user or an opening to staff",
  request: { body: describeJsonBody(reportSchema) },
  responses: NO_CONTENT_RESPONSES,
});

export function mountModerationRoutes(app: App, services: Services): void {
  app.openapi(listBlocksRoute, async (context) => {
    const users = await listBlockedUsers(services.database, context.get("actor").userId);
    return context.json({ users }, 200);
  });

  app.openapi(blockRoute, async (context) => {
    await blockUser(services, context.get("actor").userId, context.req.valid("param").id);
    return context.body(null, 204);
  });

  app.openapi(unblockRoute, async (context) => {
    const { userId } = context.get("actor");
    await unblockUser(services.database, userId, context.req.valid("param").id);
    return context.body(null, 204);
  });

  app.openapi(reportRoute, async (context) => {
    await createReport(services, context.get("actor").userId, context.req.valid("json"));
    return context.body(null, 204);
  });
}

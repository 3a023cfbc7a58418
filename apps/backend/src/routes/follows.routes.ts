import {
  followTargetSchema,
  friendCodeRequestSchema,
  userSummarySchema,
} from "@corkwell/schemas/community";
import { createRoute } from "@hono/zod-openapi";
import {
  followByFriendCode,
  followTarget,
  unfollowTarget,
} from "../controllers/discover/follows.controller";
import {
  describeJsonBody,
  describeJsonResponses,
  NO_CONTENT_RESPONSES,
  type App,
} from "../http/openapi";
import type { Services } from "../services/services";

const tags = ["Follows"];

const followRoute = createRoute({
  method: "put",
  path: "/follows/{targetType}/{targetId}",
  tags,
  summary: "Follow a user or a shop",
  request: { params: followTargetSchema },
  responses: NO_CONTENT_RESPONSES,
});

const unfollowRoute = createRoute({
  method: "delete",
  path: "/follows/{targetType}/{targetId}",
  tags,
  summary: "Unfollow a user or a shop",
  request: { params: followTargetSchema },
  responses: NO_CONTENT_RESPONSES,
});

const friendCodeRoute = createRoute({
  method: "post",
  path: "/follows/friend-code",
  tags,
  summary: "Follow the user who has a friend code",
  request: { body: describeJsonBody(friendCodeRequestSchema) },
  responses: describeJsonResponses(userSummarySchema),
});

export function mountFollowRoutes(app: App, services: Services): void {
  app.openapi(followRoute, async (context) => {
    await followTarget(services, context.get("actor").userId, context.req.valid("param"));
    return context.body(null, 204);
  });

  app.openapi(unfollowRoute, async (context) => {
    const { userId } = context.get("actor");
    await unfollowTarget(services.database, userId, context.req.valid("param"));
    return context.body(null, 204);
  });

  app.openapi(friendCodeRoute, async (context) => {
    const { userId } = context.get("actor");
    const { friendCode } = context.req.valid("json");
    return context.json(await followByFriendCode(services, userId, friendCode), 200);
  });
}

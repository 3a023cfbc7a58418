import { cursorQuerySchema, idParamsSchema } from "@corkwell/schemas/common";
import {
  connectionQuerySchema,
  publishedCellarSchema,
  userListSchema,
  userPageSchema,
  userProfileSchema,
  userSearchQuerySchema,
} from "@corkwell/schemas/community";
import { createRoute } from "@hono/zod-openapi";
import { listConnections, searchUsers } from "../controllers/discover/people.controller";
import { getPublishedCellar, getUserProfile } from "../controllers/discover/profiles.controller";
import { describeJsonResponses, type App } from "../http/openapi";
import type { Services } from "../services/services";

const tags = ["People"];

const searchRoute = createRoute({
  method: "get",
  path: "/users",
  tags,
  summary: "Search discoverable users by name",
  request: { query: userSearchQuerySchema },
  responses: describeJsonResponses(userListSchema),
});

const profileRoute = createRoute({
  method: "get",
  path: "/users/{id}",
  tags,
  summary: "Get a user's profile",
  request: { params: idParamsSchema },
  responses: describeJsonResponses(userProfileSchema),
});

const cellarRoute = createRoute({
  method: "get",
  path: "/users/{id}/cellar",
  tags,
  summary: "List the wines of a cellar whose members are all discoverable",
  request: { params: idParamsSchema, query: cursorQuerySchema },
  responses: describeJsonResponses(publishedCellarSchema),
});

const connectionsRoute = createRoute({
  method: "get",
  path: "/users/{id}/connections",
  tags,
  summary: "List a user's friends, followed users or followers",
  request: { params: idParamsSchema, query: connectionQuerySchema },
  responses: describeJsonResponses(userPageSchema),
});

export function mountPeopleRoutes(app: App, services: Services): void {
  const { database } = services;

  app.openapi(searchRoute, async (context) => {
    const { userId } = context.get("actor");
    const users = await searchUsers(database, userId, context.req.valid("query").query);
    return context.json({ users }, 200);
  });

  app.openapi(profileRoute, async (context) => {
    const { userId } = context.get("actor");
    return context.json(await getUserProfile(database, userId, context.req.valid("param").id), 200);
  });

  app.openapi(cellarRoute, async (context) => {
    const { userId } = context.get("actor");
    const { id } = context.req.valid("param");
    const { cursor } = context.req.valid("query");
    return context.json(await getPublishedCellar(database, userId, id, cursor), 200);
  });

  app.openapi(connectionsRoute, async (context) => {
    const { userId } = context.get("actor");
    const { id } = context.req.valid("param");
    const query = context.req.valid("query");
    return context.json(await listConnections(database, userId, id, query), 200);
  });
}

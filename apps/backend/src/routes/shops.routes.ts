import { idParamsSchema } from "@corkwell/schemas/common";
import {
  featuringShopRequestSchema,
  featuringShopSchema,
  nearbyShopPageSchema,
  nearbyShopRequestSchema,
  shopListSchema,
  shopProfileSchema,
} from "@corkwell/schemas/shops";
import { createRoute } from "@hono/zod-openapi";
import {
  findFeaturingShop,
  getNearbyShopPage,
} from "../controllers/discover/nearby-shops.controller";
import { getShopProfile, listFollowedShops } from "../controllers/discover/shops.controller";
import { describeJsonBody, describeJsonResponses, type App } from "../http/openapi";
import type { Services } from "../services/services";

const tags = ["Shops"];

// Searches are POST requests, because a body keeps coordinates out of access logs.
const nearbyRoute = createRoute({
  method: "post",
  path: "/shops/nearby",
  tags,
  summary: "List shops by distance from a position",
  request: { body: describeJsonBody(nearbyShopRequestSchema) },
  responses: describeJsonResponses(nearbyShopPageSchema),
});

const featuringRoute = createRoute({
  method: "post",
  path: "/shops/featuring",
  tags,
  summary: "Find a nearby shop that features a wine",
  request: { body: describeJsonBody(featuringShopRequestSchema) },
  responses: describeJsonResponses(featuringShopSchema),
});

const followedRoute = createRoute({
  method: "get",
  path: "/me/shops",
  tags,
  summary: "List the shops that the caller follows",
  responses: describeJsonResponses(shopListSchema),
});

const profileRoute = createRoute({
  method: "get",
  path: "/shops/{id}",
  tags,
  summary: "Get a shop with the match score of each featured wine",
  request: { params: idParamsSchema },
  responses: describeJsonResponses(shopProfileSchema),
});

export function mountShopRoutes(app: App, services: Services): void {
  const { database } = services;

  app.openapi(nearbyRoute, async (context) => {
    const { userId } = context.get("actor");
    const { cursor, ...origin } = context.req.valid("json");
    return context.json(await getNearbyShopPage(database, userId, origin, cursor), 200);
  });

  app.openapi(featuringRoute, async (context) => {
    const { userId } = context.get("actor");
    const { wine, ...origin } = context.req.valid("json");
    return context.json({ shop: await findFeaturingShop(database, userId, origin, wine) }, 200);
  });

  app.openapi(followedRoute, async (context) => {
    const shops = await listFollowedShops(database, context.get("actor").userId);
    return context.json({ shops }, 200);
  });

  app.openapi(profileRoute, async (context) => {
    const { userId } = context.get("actor");
    return context.json(await getShopProfile(database, userId, context.req.valid("param").id), 200);
  });
}

import { idParamsSchema } from "@corkwell/schemas/common";
import {
  newWishlistItemSchema,
  wishlistItemSchema,
  wishlistSchema,
} from "@corkwell/schemas/wishlist";
import { createRoute } from "@hono/zod-openapi";
import {
  deleteWishlistItem,
  listWishlistItems,
  saveWishlistItem,
} from "../controllers/taste/wishlist.controller";
import {
  describeJsonBody,
  describeJsonResponses,
  NO_CONTENT_RESPONSES,
  type App,
} from "../http/openapi";
import type { Services } from "../services/services";

const tags = ["Wishlist"];

const listRoute = createRoute({
  method: "get",
  path: "/wishlist",
  tags,
  summary: "List the user's wishlist, newest first",
  responses: describeJsonResponses(wishlistSchema),
});

const saveRoute = createRoute({
  method: "post",
  path: "/wishlist",
  tags,
  summary: "Save a wine, or return its existing item",
  request: { body: describeJsonBody(newWishlistItemSchema) },
  responses: describeJsonResponses(wishlistItemSchema),
});

const deleteRoute = createRoute({
  method: "delete",
  path: "/wishlist/{id}",
  tags,
  summary: "Remove a wine from the wishlist",
  request: { params: idParamsSchema },
  responses: NO_CONTENT_RESPONSES,
});

export function mountWishlistRoutes(app: App, services: Services): void {
  app.openapi(listRoute, async (context) => {
    const items = await listWishlistItems(services.database, context.get("actor").userId);
    return context.json({ items }, 200);
  });

  app.openapi(saveRoute, async (context) => {
    const { userId } = context.get("actor");
    return context.json(await saveWishlistItem(services, userId, context.req.valid("json")), 200);
  });

  app.openapi(deleteRoute, async (context) => {
    const { userId } = context.get("actor");
    await deleteWishlistItem(services.database, userId, context.req.valid("param").id);
    return context.body(null, 204);
  });
}

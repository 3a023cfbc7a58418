import { idParamsSchema } from "@corkwell/schemas/common";
import { placeInputSchema, placeListSchema, placeSchema } from "@corkwell/schemas/places";
import { createRoute } from "@hono/zod-openapi";
import { deletePlace, listPlaces, savePlace } from "../controllers/cellar/places.controller";
import {
  describeJsonBody,
  describeJsonResponses,
  NO_CONTENT_RESPONSES,
  type App,
} from "../http/openapi";
import type { Services } from "../services/services";

const tags = ["Places"];

const listRoute = createRoute({
  method: "get",
  path: "/places",
  tags,
  summary: "List the household's places",
  responses: describeJsonResponses(placeListSchema),
});

const saveRoute = createRoute({
  method: "put",
  path: "/places/{id}",
  tags,
  summary: "Create or rename a place",
  request: { params: idParamsSchema, body: describeJsonBody(placeInputSchema) },
  responses: describeJsonResponses(placeSchema),
});

const deleteRoute = createRoute({
  method: "delete",
  path: "/places/{id}",
  tags,
  summary: "Delete a place and keep its bottles",
  request: { params: idParamsSchema },
  responses: NO_CONTENT_RESPONSES,
});

export function mountPlaceRoutes(app: App, services: Services): void {
  app.openapi(listRoute, async (context) => {
    const places = await listPlaces(services.database, context.get("actor").householdId);
    return context.json({ places }, 200);
  });

  app.openapi(saveRoute, async (context) => {
    const { id } = context.req.valid("param");
    const place = await savePlace(services, context.get("actor"), id, context.req.valid("json"));
    return context.json(place, 200);
  });

  app.openapi(deleteRoute, async (context) => {
    await deletePlace(services, context.get("actor"), context.req.valid("param").id);
    return context.body(null, 204);
  });
}

import {
  bottleChangesSchema,
  bottleListSchema,
  bottleSchema,
  bottleUpdateSchema,
  newBottleSchema,
  stockAdditionSchema,
  stockMoveSchema,
} from "@corkwell/schemas/bottles";
import { cursorQuerySchema, idParamsSchema } from "@corkwell/schemas/common";
import { createRoute } from "@hono/zod-openapi";
import { compress } from "hono/compress";
import { updateBottle } from "../controllers/cellar/bottle-updates.controller";
import { createBottle, deleteBottle, getBottle } from "../controllers/cellar/bottles.controller";
import { addStock, moveStock } from "../controllers/cellar/stock.controller";
import { getBottleChanges } from "../controllers/cellar/sync.controller";
import {
  describeJsonBody,
  describeJsonResponses,
  NO_CONTENT_RESPONSES,
  type App,
} from "../http/openapi";
import type { Services } from "../services/services";

const tags = ["Bottles"];

const changesRoute = createRoute({
  method: "get",
  path: "/bottles",
  tags,
  summary: "Get the bottles and places changed after a cursor",
  middleware: compress(),
  request: { query: cursorQuerySchema },
  responses: describeJsonResponses(bottleChangesSchema),
});

const getRoute = createRoute({
  method: "get",
  path: "/bottles/{id}",
  tags,
  summary: "Get a bottle",
  request: { params: idParamsSchema },
  responses: describeJsonResponses(bottleSchema),
});

const addRoute = createRoute({
  method: "post",
  path: "/bottles",
  tags,
  summary: "Add a bottle",
  request: { body: describeJsonBody(newBottleSchema) },
  responses: describeJsonResponses(bottleSchema),
});

const updateRoute = createRoute({
  method: "patch",
  path: "/bottles/{id}",
  tags,
  summary: "Edit a bottle; the last write to each field wins",
  request: { params: idParamsSchema, body: describeJsonBody(bottleUpdateSchema) },
  responses: describeJsonResponses(bottleSchema),
});

const deleteRoute = createRoute({
  method: "delete",
  path: "/bottles/{id}",
  tags,
  summary: "Delete a bottle and keep its openings",
  request: { params: idParamsSchema },
  responses: NO_CONTENT_RESPONSES,
});

const additionRoute = createRoute({
  method: "post",
  path: "/bottles/{id}/additions",
  tags,
  summary: "Increase a bottle's quantity",
  request: { params: idParamsSchema, body: describeJsonBody(stockAdditionSchema) },
  responses: describeJsonResponses(bottleSchema),
});

const moveRoute = createRoute({
  method: "post",
  path: "/bottles/{id}/moves",
  tags,
  summary: "Move some or all of a bottle's quantity to another place or bin",
  request: { params: idParamsSchema, body: describeJsonBody(stockMoveSchema) },
  responses: describeJsonResponses(bottleListSchema),
});

export function mountBottleRoutes(app: App, services: Services): void {
  app.openapi(changesRoute, async (context) => {
    const { cursor } = context.req.valid("query");
    return context.json(
      await getBottleChanges(services.database, context.get("actor"), cursor),
      200,
    );
  });

  app.openapi(getRoute, async (context) => {
    const { id } = context.req.valid("param");
    return context.json(await getBottle(services, context.get("actor"), id), 200);
  });

  app.openapi(addRoute, async (context) => {
    const bottle = await createBottle(services, context.get("actor"), context.req.valid("json"));
    return context.json(bottle, 200);
  });

  app.openapi(updateRoute, async (context) => {
    const { id } = context.req.valid("param");
    const update = context.req.valid("json");
    return context.json(await updateBottle(services, context.get("actor"), id, update), 200);
  });

  app.openapi(deleteRoute, async (context) => {
    await deleteBottle(services, context.get("actor"), context.req.valid("param").id);
    return context.body(null, 204);
  });

  app.openapi(additionRoute, async (context) => {
    const { id } = context.req.valid("param");
    const addition = context.req.valid("json");
    return context.json(await addStock(services, context.get("actor"), id, addition), 200);
  });

  app.openapi(moveRoute, async (context) => {
    const { id } = context.req.valid("param");
    const bottles = await moveStock(services, context.get("actor"), id, context.req.valid("json"));
    return context.json({ bottles }, 200);
  });
}

import { cursorQuerySchema, idParamsSchema } from "@corkwell/schemas/common";
import {
  newOpeningSchema,
  openingChangesSchema,
  openingSchema,
  openingUndoSchema,
  ratingInputSchema,
  ratingSchema,
} from "@corkwell/schemas/openings";
import { createRoute } from "@hono/zod-openapi";
import { createMiddleware } from "hono/factory";
import { getOpening } from "../controllers/cellar/opening-views.controller";
import { openBottle, rateOpening, undoOpening } from "../controllers/cellar/openings.controller";
import { getOpeningChanges } from "../controllers/cellar/sync.controller";
import { describeJsonBody, describeJsonResponses, type App } from "../http/openapi";
import type { Services } from "../services/services";

const tags = ["Openings"];

/** Many clients send Content-Type with an empty body, which the validator would parse as JSON. */
const acceptEmptyBody = createMiddleware(async (context, next) => {
  if ((await context.req.text()) === "") context.req.raw.headers.delete("Content-Type");
  await next();
});

const changesRoute = createRoute({
  method: "get",
  path: "/openings",
  tags,
  summary: "Get the openings changed after a cursor",
  request: { query: cursorQuerySchema },
  responses: describeJsonResponses(openingChangesSchema),
});

const getRoute = createRoute({
  method: "get",
  path: "/openings/{id}",
  tags,
  summary: "Get an opening with its ratings",
  request: { params: idParamsSchema },
  responses: describeJsonResponses(openingSchema),
});

const openRoute = createRoute({
  method: "post",
  path: "/openings",
  tags,
  summary: "Open one bottle",
  request: { body: describeJsonBody(newOpeningSchema) },
  responses: describeJsonResponses(openingSchema),
});

const undoRoute = createRoute({
  method: "post",
  path: "/openings/{id}/undo",
  tags,
  summary: "Return an opened bottle to the cellar within 24 hours",
  middleware: acceptEmptyBody,
  request: {
    params: idParamsSchema,
    body: { ...describeJsonBody(openingUndoSchema), required: false },
  },
  responses: describeJsonResponses(openingSchema),
});

const rateRoute = createRoute({
  method: "put",
  path: "/openings/{id}/rating",
  tags,
  summary: "Rate an opening as one of its participants",
  request: { params: idParamsSchema, body: describeJsonBody(ratingInputSchema) },
  responses: describeJsonResponses(ratingSchema),
});

export function mountOpeningRoutes(app: App, services: Services): void {
  app.openapi(changesRoute, async (context) => {
    const { cursor } = context.req.valid("query");
    const changes = await getOpeningChanges(services.database, context.get("actor"), cursor);
    return context.json(changes, 200);
  });

  app.openapi(getRoute, async (context) => {
    const { id } = context.req.valid("param");
    return context.json(await getOpening(services.database, context.get("actor"), id), 200);
  });

  app.openapi(openRoute, async (context) =>
    context.json(await openBottle(services, context.get("actor"), context.req.valid("json")), 200),
  );

  app.openapi(undoRoute, async (context) => {
    const { id } = context.req.valid("param");
    const { undoneAt } = context.req.valid("json");
    return context.json(await undoOpening(services, context.get("actor"), id, undoneAt), 200);
  });

  app.openapi(rateRoute, async (context) => {
    const { id } = context.req.valid("param");
    const rating = await rateOpening(services, context.get("actor"), id, context.req.valid("json"));
    return context.json(rating, 200);
  });
}

import { citySelectionSchema, userCitySchema } from "@corkwell/schemas/shops";
import { createRoute } from "@hono/zod-openapi";
import { getUserCity, setUserCity } from "../controllers/discover/cities.controller";
import { describeJsonBody, describeJsonResponses, type App } from "../http/openapi";
import type { Services } from "../services/services";

const tags = ["Account"];

const getCityRoute = createRoute({
  method: "get",
  path: "/me/city",
  tags,
  summary: "Get the caller's chosen city",
  responses: describeJsonResponses(userCitySchema),
});

const setCityRoute = createRoute({
  method: "put",
  path: "/me/city",
  tags,
  summary: "Choose a bundled city, or remove the choice",
  request: { body: describeJsonBody(citySelectionSchema) },
  responses: describeJsonResponses(userCitySchema),
});

export function mountCityRoutes(app: App, services: Services): void {
  app.openapi(getCityRoute, async (context) => {
    const city = await getUserCity(services.database, context.get("actor").userId);
    return context.json({ city }, 200);
  });

  app.openapi(setCityRoute, async (context) => {
    const { userId } = context.get("actor");
    const city = await setUserCity(services, userId, context.req.valid("json").cityId);
    return context.json({ city }, 200);
  });
}

import {
  accountSchema,
  companionListSchema,
  passwordChangeSchema,
  userUpdateSchema,
} from "@corkwell/schemas/accounts";
import { createRoute } from "@hono/zod-openapi";
import { getAccount, updateAccount } from "../controllers/accounts/account.controller";
import { changePassword } from "../controllers/accounts/auth.controller";
import { listCompanions } from "../controllers/accounts/users.controller";
import {
  describeJsonBody,
  describeJsonResponses,
  NO_CONTENT_RESPONSES,
  type App,
} from "../http/openapi";
import type { Services } from "../services/services";

const tags = ["Account"];

const getRoute = createRoute({
  method: "get",
  path: "/me",
  tags,
  summary: "Get the user, household and plan usage",
  responses: describeJsonResponses(accountSchema),
});

const updateRoute = createRoute({
  method: "patch",
  path: "/me",
  tags,
  summary: "Change the user's settings",
  request: { body: describeJsonBody(userUpdateSchema) },
  responses: describeJsonResponses(accountSchema),
});

const passwordRoute = createRoute({
  method: "put",
  path: "/me/password",
  tags,
  summary: "Set or change the password, and end the other sessions",
  request: { body: describeJsonBody(passwordChangeSchema) },
  responses: NO_CONTENT_RESPONSES,
});

const companionsRoute = createRoute({
  method: "get",
  path: "/me/companions",
  tags,
  summary: "List household members and mutual follows",
  responses: describeJsonResponses(companionListSchema),
});

export function mountAccountRoutes(app: App, services: Services): void {
  app.openapi(getRoute, async (context) =>
    context.json(await getAccount(services, context.get("actor")), 200),
  );

  app.openapi(updateRoute, async (context) => {
    const actor = context.get("actor");
    return context.json(await updateAccount(services, actor, context.req.valid("json")), 200);
  });

  app.openapi(passwordRoute, async (context) => {
    await changePassword(services, context.get("actor"), context.req.valid("json"));
    return context.body(null, 204);
  });

  app.openapi(companionsRoute, async (context) =>
    context.json({ users: await listCompanions(services.database, context.get("actor")) }, 200),
  );
}

import { householdSchema } from "@corkwell/schemas/accounts";
import {
  billingStatusSchema,
  planChoiceSchema,
  purchaseSchema,
  storeNotificationSchema,
} from "@corkwell/schemas/membership";
import { createRoute } from "@hono/zod-openapi";
import { getHousehold } from "../controllers/accounts/account.controller";
import { startTrial } from "../controllers/membership/plans.controller";
import {
  applyNotification,
  applyPurchase,
  getBillingStatus,
} from "../controllers/membership/subscriptions.controller";
import {
  describeJsonBody,
  describeJsonResponses,
  ERROR_RESPONSES,
  type App,
} from "../http/openapi";
import type { Services } from "../services/services";

const tags = ["Billing"];

const statusRoute = createRoute({
  method: "get",
  path: "/billing/status",
  tags,
  summary: "List the household's subscriptions",
  responses: describeJsonResponses(billingStatusSchema),
});

const trialRoute = createRoute({
  method: "post",
  path: "/billing/trial",
  tags,
  summary: "Start the household's one 14-day trial",
  request: { body: describeJsonBody(planChoiceSchema) },
  responses: describeJsonResponses(householdSchema),
});

const purchaseRoute = createRoute({
  method: "post",
  path: "/billing/purchases",
  tags,
  summary: "Verify and apply a signed store transaction",
  request: { body: describeJsonBody(purchaseSchema) },
  responses: describeJsonResponses(householdSchema),
});

const notificationRoute = createRoute({
  method: "post",
  path: "/billing/apple/notifications",
  tags,
  summary: "Receive an App Store Server Notification, version 2",
  security: [],
  request: { body: describeJsonBody(storeNotificationSchema) },
  responses: { 200: { description: "Applied" }, ...ERROR_RESPONSES },
});

export function mountBillingRoutes(app: App, services: Services): void {
  app.openapi(statusRoute, async (context) =>
    context.json(await getBillingStatus(services, context.get("actor")), 200),
  );

  app.openapi(trialRoute, async (context) => {
    const actor = context.get("actor");
    await startTrial(services, actor, context.req.valid("json").plan);
    return context.json(await getHousehold(services, actor.householdId), 200);
  });

  app.openapi(purchaseRoute, async (context) => {
    const actor = context.get("actor");
    await applyPurchase(services, actor, context.req.valid("json").receipt);
    return context.json(await getHousehold(services, actor.householdId), 200);
  });

  app.openapi(notificationRoute, async (context) => {
    await applyNotification(services, context.req.valid("json").signedPayload);
    return context.body(null, 200);
  });
}

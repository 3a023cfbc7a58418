import { householdSchema } from "@corkwell/schemas/accounts";
import { createRoute } from "@hono/zod-openapi";
import { z } from "zod";
import { getHousehold } from "../controllers/account.controller";
import { describeJsonBody, describeJsonResponses, type App } from "../http/openapi";
import type { Services } from "../services/services";

const purchaseRoute = createRoute({
  method: "post",
  path: "/billing/purchases",
  tags: ["Billing"],
  summary: "Apply a store receipt",
  request: { body: describeJsonBody(z.object({ store: z.literal("apple"), receipt: z.string() })) },
  responses: describeJsonResponses(householdSchema),
});

export function registerBillingRoutes(app: App, services: Services): void {
  app.openapi(purchaseRoute, async (context) => {
    const { householdId } = context.get("actor");
    const { plan, expiresAt } = await services.receipts.verifyReceipt(
      context.req.valid("json").receipt,
    );
    await services.database
      .updateTable("households")
      .set({ plan, planStatus: "active", planRenewsAt: expiresAt })
      .where("id", "=", householdId)
      .execute();
    return context.json(await getHousehold(services, householdId), 200);
  });
}

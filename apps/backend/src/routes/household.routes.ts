import { householdSchema } from "@corkwell/schemas/accounts";
import { createTextSchema } from "@corkwell/schemas/common";
import { createRoute } from "@hono/zod-openapi";
import { z } from "zod";
import { getHousehold } from "../controllers/account.controller";
import { createNotFoundError } from "../http/api-error";
import { describeJsonBody, describeJsonResponses, type App } from "../http/openapi";
import type { Services } from "../services/services";

const joinRoute = createRoute({
  method: "post",
  path: "/household/join",
  tags: ["Household"],
  summary: "Join a household",
  request: { body: describeJsonBody(z.object({ inviteCode: createTextSchema(20).toUpperCase() })) },
  responses: describeJsonResponses(householdSchema),
});

export function registerHouseholdRoutes(app: App, services: Services): void {
  app.openapi(joinRoute, async (context) => {
    const { inviteCode } = context.req.valid("json");
    const { id } = await services.database
      .selectFrom("households")
      .select("id")
      .where("inviteCode", "=", inviteCode)
      .executeTakeFirstOrThrow(() => createNotFoundError("Invite code", inviteCode));
    await services.database
      .updateTable("users")
      .set({ householdId: id, householdJoinedAt: services.clock.getNow() })
      .where("id", "=", context.get("actor").userId)
      .execute();
    return context.json(await getHousehold(services, id), 200);
  });
}

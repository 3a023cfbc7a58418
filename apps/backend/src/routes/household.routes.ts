import { householdSchema } from "@corkwell/schemas/accounts";
import { idParamsSchema } from "@corkwell/schemas/common";
import { householdPreviewSchema, invitationSchema } from "@corkwell/schemas/membership";
import { createRoute } from "@hono/zod-openapi";
import { getHousehold } from "../controllers/accounts/account.controller";
import {
  joinHousehold,
  leaveHousehold,
  previewHousehold,
  removeMember,
} from "../controllers/membership/households.controller";
import {
  describeJsonBody,
  describeJsonResponses,
  NO_CONTENT_RESPONSES,
  type App,
} from "../http/openapi";
import type { Services } from "../services/services";

const tags = ["Household"];

const previewRoute = createRoute({
  method: "post",
  path: "/household/preview",
  tags,
  summary: "Describe the household of an invite code",
  request: { body: describeJsonBody(invitationSchema) },
  responses: describeJsonResponses(householdPreviewSchema),
});

const joinRoute = createRoute({
  method: "post",
  path: "/household/join",
  tags,
  summary: "Join a household, with your bottles and places",
  request: { body: describeJsonBody(invitationSchema) },
  responses: describeJsonResponses(householdSchema),
});

const leaveRoute = createRoute({
  method: "post",
  path: "/household/leave",
  tags,
  summary: "Leave for a household of your own",
  responses: describeJsonResponses(householdSchema),
});

const removeRoute = createRoute({
  method: "delete",
  path: "/household/members/{id}",
  tags,
  summary: "Remove a member, as the owner",
  request: { params: idParamsSchema },
  responses: NO_CONTENT_RESPONSES,
});

export function mountHouseholdRoutes(app: App, services: Services): void {
  app.openapi(previewRoute, async (context) => {
    const { inviteCode } = context.req.valid("json");
    return context.json(await previewHousehold(services, context.get("actor"), inviteCode), 200);
  });

  app.openapi(joinRoute, async (context) => {
    const { inviteCode } = context.req.valid("json");
    const householdId = await joinHousehold(services, context.get("actor"), inviteCode);
    return context.json(await getHousehold(services, householdId), 200);
  });

  app.openapi(leaveRoute, async (context) => {
    const householdId = await leaveHousehold(services, context.get("actor"));
    return context.json(await getHousehold(services, householdId), 200);
  });

  app.openapi(removeRoute, async (context) => {
    await removeMember(services, context.get("actor"), context.req.valid("param").id);
    return context.body(null, 204);
  });
}

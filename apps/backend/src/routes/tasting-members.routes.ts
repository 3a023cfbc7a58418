import { idParamsSchema } from "@corkwell/schemas/common";
import {
  tastingCodeSchema,
  tastingInvitationsSchema,
  tastingMemberParamsSchema,
  tastingSchema,
} from "@corkwell/schemas/tastings";
import { createRoute } from "@hono/zod-openapi";
import { html } from "hono/html";
import {
  inviteGuests,
  joinTasting,
  leaveTasting,
  removeGuest,
} from "../controllers/tastings/members.controller";
import { renderPage } from "../http/html-page";
import {
  describeJsonBody,
  describeJsonResponses,
  HTML_RESPONSES,
  NO_CONTENT_RESPONSES,
  type App,
} from "../http/openapi";
import type { RateLimit } from "../services/rate-limiter";
import type { Services } from "../services/services";

export const TASTING_JOIN_LIMIT: RateLimit = {
  name: "tasting-join",
  maxCount: 20,
  periodSeconds: 900,
};

const tags = ["Tastings"];

const linkPageRoute = createRoute({
  method: "get",
  path: "/tastings/link",
  tags,
  summary: "Show the page that opens a join code in the app",
  description: "The code is not looked up, so the page cannot be used to probe for valid codes.",
  security: [],
  request: { query: tastingCodeSchema },
  responses: HTML_RESPONSES,
});

const joinRoute = createRoute({
  method: "post",
  path: "/tastings/join",
  tags,
  summary: "Join a tasting by its code",
  request: { body: describeJsonBody(tastingCodeSchema) },
  responses: describeJsonResponses(tastingSchema),
});

const inviteRoute = createRoute({
  method: "post",
  path: "/tastings/{id}/invitations",
  tags,
  summary: "Invite household members and mutual follows (host)",
  request: { params: idParamsSchema, body: describeJsonBody(tastingInvitationsSchema) },
  responses: describeJsonResponses(tastingSchema),
});

const removeRoute = createRoute({
  method: "delete",
  path: "/tastings/{id}/members/{userId}",
  tags,
  summary: "Leave or decline a tasting (own userId), or remove a guest (host)",
  request: { params: tastingMemberParamsSchema },
  responses: NO_CONTENT_RESPONSES,
});

export function mountTastingMemberRoutes(app: App, services: Services): void {
  app.openapi(linkPageRoute, (context) => {
    const { code } = context.req.valid("query");
    const body = html`<p>Taste along, score each wine and find out which one wins the night.</p>
      <a class="button" href="corkwell://tastings/join?code=${code}">Join in Corkwell</a>
      <p class="muted">Or open Corkwell on your phone, go to Tastings, tap Join and type:</p>
      <h2>${code}</h2>`;
    return renderPage(context, "You’re invited to a tasting", body);
  });

  app.openapi(joinRoute, async (context) => {
    const actor = context.get("actor");
    await services.rateLimiter.countRequest(TASTING_JOIN_LIMIT, actor.userId);
    return context.json(await joinTasting(services, actor, context.req.valid("json").code), 200);
  });

  app.openapi(inviteRoute, async (context) => {
    const { id } = context.req.valid("param");
    const { userIds } = context.req.valid("json");
    return context.json(await inviteGuests(services, context.get("actor"), id, userIds), 200);
  });

  app.openapi(removeRoute, async (context) => {
    const actor = context.get("actor");
    const { id, userId } = context.req.valid("param");
    if (userId === actor.userId) await leaveTasting(services, actor, id);
    else await removeGuest(services, actor, id, userId);
    return context.body(null, 204);
  });
}

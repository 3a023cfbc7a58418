import {
  emailLinkRequestSchema,
  linkVerificationSchema,
  passwordSignInSchema,
  refreshRequestSchema,
  sessionSchema,
} from "@corkwell/schemas/accounts";
import { createRoute } from "@hono/zod-openapi";
import type { Context } from "hono";
import { html } from "hono/html";
import { z } from "zod";
import {
  sendEmailLink,
  signInWithPassword,
  verifyEmailLink,
} from "../controllers/accounts/auth.controller";
import { endSession, refreshSession } from "../controllers/accounts/sessions.controller";
import { getClientNetwork } from "../http/client-address";
import { renderPage } from "../http/html-page";
import {
  describeJsonBody,
  describeJsonResponses,
  ERROR_RESPONSES,
  HTML_RESPONSES,
  NO_CONTENT_RESPONSES,
  type App,
} from "../http/openapi";
import type { RateLimit } from "../services/rate-limiter";
import type { Services } from "../services/services";

const LINKS_PER_ADDRESS = { name: "links-per-address", maxCount: 60, periodSeconds: 900 };
const SIGN_INS_PER_ADDRESS = { name: "sign-ins-per-address", maxCount: 120, periodSeconds: 900 };
const REFRESHES_PER_ADDRESS = { name: "refreshes-per-address", maxCount: 600, periodSeconds: 900 };

const tags = ["Authentication"];

const emailLinkRoute = createRoute({
  method: "post",
  path: "/auth/email-link",
  tags,
  summary: "Send a single-use link",
  security: [],
  request: { body: describeJsonBody(emailLinkRequestSchema) },
  responses: {
    202: { description: "Sent, whether or not the account exists" },
    ...ERROR_RESPONSES,
  },
});

const linkPageRoute = createRoute({
  method: "get",
  path: "/auth/link",
  tags,
  summary: "Show the page that opens a link in the app, without consuming its token",
  security: [],
  request: {
    query: z.object({
      token: linkVerificationSchema.shape.token,
      purpose: z.literal("password-reset").optional(),
    }),
  },
  responses: HTML_RESPONSES,
});

const verifyRoute = createRoute({
  method: "post",
  path: "/auth/verify",
  tags,
  summary: "Consume a link token to sign in, sign up or reset the password",
  security: [],
  request: { body: describeJsonBody(linkVerificationSchema) },
  responses: describeJsonResponses(sessionSchema),
});

const passwordRoute = createRoute({
  method: "post",
  path: "/auth/password",
  tags,
  summary: "Sign in with a password",
  security: [],
  request: { body: describeJsonBody(passwordSignInSchema) },
  responses: describeJsonResponses(sessionSchema),
});

const refreshRoute = createRoute({
  method: "post",
  path: "/auth/refresh",
  tags,
  summary: "Exchange a refresh token for new tokens",
  security: [],
  request: { body: describeJsonBody(refreshRequestSchema) },
  responses: describeJsonResponses(sessionSchema),
});

const signOutRoute = createRoute({
  method: "post",
  path: "/auth/sign-out",
  tags,
  summary: "End the current session",
  responses: NO_CONTENT_RESPONSES,
});

export function mountAuthRoutes(app: App, services: Services): void {
  const limitClientAddress = (context: Context, limit: RateLimit): Promise<void> =>
    services.rateLimiter.countRequest(limit, getClientNetwork(context, services.config));

  app.openapi(emailLinkRoute, async (context) => {
    await limitClientAddress(context, LINKS_PER_ADDRESS);
    await sendEmailLink(services, context.req.valid("json"));
    return context.body(null, 202);
  });

  app.openapi(linkPageRoute, (context) => {
    const appUrl = `corkwell://verify?${new URLSearchParams(context.req.valid("query"))}`;
    return renderPage(
      context,
      "You're nearly there",
      html`<p>Finish in the app on your phone.</p>
        <a class="button" href="${appUrl}">Open Corkwell</a>
        <p class="muted">
          If nothing happens, copy this page's address and paste it into the app's sign-in screen.
        </p>`,
    );
  });

  app.openapi(verifyRoute, async (context) => {
    await limitClientAddress(context, SIGN_INS_PER_ADDRESS);
    return context.json(await verifyEmailLink(services, context.req.valid("json")), 200);
  });

  app.openapi(passwordRoute, async (context) => {
    await limitClientAddress(context, SIGN_INS_PER_ADDRESS);
    return context.json(await signInWithPassword(services, context.req.valid("json")), 200);
  });

  app.openapi(refreshRoute, async (context) => {
    await limitClientAddress(context, REFRESHES_PER_ADDRESS);
    return context.json(
      await refreshSession(services, context.req.valid("json").refreshToken),
      200,
    );
  });

  app.openapi(signOutRoute, async (context) => {
    await endSession(services.database, context.get("actor").sessionId);
    return context.body(null, 204);
  });
}

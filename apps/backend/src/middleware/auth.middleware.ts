import type { Context, MiddlewareHandler } from "hono";
import { matchedRoutes } from "hono/route";
import { authenticateAccessToken } from "../controllers/accounts/sessions.controller";
import type { App, AppEnvironment } from "../http/openapi";
import type { Services } from "../services/services";

/** A route is public only if its OpenAPI definition declares `security: []`. */
function listPublicRoutes(app: App): Set<string> {
  const routes = app.openAPIRegistry.definitions.flatMap((definition) =>
    definition.type === "route" && definition.route.security?.length === 0
      ? [definition.route]
      : [],
  );
  return new Set(
    routes.map(({ method, path }) => `${method.toUpperCase()} ${path.replace(/{(\w+)}/g, ":$1")}`),
  );
}

/** Reads the bearer header, or the subprotocols `["bearer", accessToken]` of a WebSocket. */
export function getAccessToken(context: Context): string {
  const credentials =
    context.req.header("Authorization") ?? context.req.header("Sec-WebSocket-Protocol");
  return credentials?.match(/^bearer[ ,]+(\S+)$/i)?.[1] ?? "";
}

export function createAuthMiddleware(
  app: App,
  services: Services,
): MiddlewareHandler<AppEnvironment> {
  let publicRoutes: Set<string> | undefined;
  return async (context, next) => {
    publicRoutes ??= listPublicRoutes(app);
    const route = matchedRoutes(context).find(({ path }) => path !== "/*");
    if (route && !publicRoutes.has(`${route.method} ${route.path}`)) {
      context.set("actor", await authenticateAccessToken(services, getAccessToken(context)));
    }
    await next();
  };
}

import { OpenAPIHono } from "@hono/zod-openapi";
import { createNotFoundError, createValidationError } from "./http/api-error";
import type { App, AppEnvironment } from "./http/openapi";
import { createAuthMiddleware } from "./middleware/auth.middleware";
import { createDefaultBodyLimit } from "./middleware/body-limit.middleware";
import { createCacheControlMiddleware } from "./middleware/cache-control.middleware";
import { createErrorHandler } from "./middleware/error.middleware";
import { createRequestLogMiddleware } from "./middleware/request-log.middleware";
import { ROUTE_GROUPS } from "./routes";
import type { Services } from "./services/services";

const MAX_REPORTED_ISSUE_COUNT = 20;

export function createApp(services: Services): App {
  const app = new OpenAPIHono<AppEnvironment>({
    defaultHook: (result) => {
      if (result.success) return;
      const issues = result.error.issues.slice(0, MAX_REPORTED_ISSUE_COUNT);
      throw createValidationError(
        Object.fromEntries(issues.map(({ path, message }) => [path.join(".") || "body", message])),
      );
    },
  });
  const handleError = createErrorHandler(services.logger);
  app.onError(handleError);
  app.notFound((context) => handleError(createNotFoundError("Route", context.req.path), context));
  app.use(createRequestLogMiddleware(services.logger));
  app.use(createCacheControlMiddleware());
  app.use(createAuthMiddleware(app, services));
  app.use(createDefaultBodyLimit());
  for (const mountRoutes of ROUTE_GROUPS) mountRoutes(app, services);
  return app;
}

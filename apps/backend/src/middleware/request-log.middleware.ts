import type { MiddlewareHandler } from "hono";
import { routePath } from "hono/route";
import type { Logger } from "../services/logger";

/** Logs the route pattern and never the URL, which can hold a token, a code or a search term. */
export function createRequestLogMiddleware(logger: Logger): MiddlewareHandler {
  return async (context, next) => {
    const startTime = performance.now();
    await next();
    logger
      .withMetadata({
        method: context.req.method,
        route: routePath(context),
        status: context.res.status,
        durationMs: Math.round(performance.now() - startTime),
      })
      .info("Request completed");
  };
}

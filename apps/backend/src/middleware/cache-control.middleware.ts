import type { MiddlewareHandler } from "hono";

/** iOS caches responses on disk, where they would outlive sign-out. A route can set its own value. */
export function createCacheControlMiddleware(): MiddlewareHandler {
  return (context, next) => {
    context.header("Cache-Control", "no-store");
    return next();
  };
}

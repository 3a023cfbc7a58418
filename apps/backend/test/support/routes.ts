import type { App } from "../../src/http/openapi";

/** Lists every registered route as "METHOD /path/:parameter", without global middleware. */
export function listRoutes(app: App) {
  const routes = app.routes.filter(({ path }) => path !== "/*");
  return [...new Set(routes.map(({ method, path }) => `${method} ${path}`))].sort();
}

/** Splits `route` into its method and a path whose parameters come from `getParameter`. */
export function expandRoute(route: string, getParameter: (name: string, prefix: string) => string) {
  const [method, pattern] = route.split(" ");
  const path = pattern.replace(/:(\w+)/g, (_, name, offset) =>
    getParameter(name, pattern.slice(0, offset)),
  );
  return { method, path };
}

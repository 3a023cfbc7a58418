import { ApiError } from "@/lib/api/api-error";
import type { ApiRequest } from "@/lib/api/transport";

/**
 * Maps "GET /bottles/:id" to a response body, to an error to throw, or to a function that receives
 * the request with its `params` and returns either.
 */
export type StubRoutes = Record<string, unknown>;

export function createHttpError(status: number, code: string, fields?: Record<string, string>) {
  return new ApiError({ kind: "http", status, code, fields, message: `Stubbed ${status} ${code}` });
}

export function createNetworkError(kind: "network" | "timeout" = "network") {
  return new ApiError({ kind, message: `Stubbed ${kind} failure` });
}

function matchRoute(pattern: string, { method, path }: ApiRequest) {
  return `${method} ${path}`.match(`^${pattern.replace(/:(\w+)/g, "(?<$1>[^/]+)")}$`);
}

/** A transport that answers from `initialRoutes`. Any other request fails with a network error. */
export function createStubApi(initialRoutes: StubRoutes) {
  const routes = { ...initialRoutes };
  const requests: ApiRequest[] = [];

  return {
    baseUrl: "https://api.corkwell.test",
    setRoutes: (changedRoutes: StubRoutes) => void Object.assign(routes, changedRoutes),
    getRequests: (pattern: string) => requests.filter((request) => matchRoute(pattern, request)),

    async request(options: ApiRequest) {
      const request = { ...options, method: options.method ?? "GET" };
      requests.push(request);
      for (const [pattern, handler] of Object.entries(routes)) {
        const match = matchRoute(pattern, request);
        if (!match) continue;
        const response = await (typeof handler === "function"
          ? handler({ query: {}, ...request, params: { ...match.groups } })
          : handler);
        if (response instanceof Error) throw response;
        return response;
      }
      throw createNetworkError();
    },
  };
}

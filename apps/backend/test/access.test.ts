import { randomUUID } from "node:crypto";
import { expect, it } from "vitest";
import { expandRoute, listRoutes } from "./support/routes";
import { setUpTestServer } from "./support/test-server";

const PUBLIC_ROUTES = [
  "GET /auth/link",
  "GET /health",
  "GET /legal/privacy",
  "GET /legal/terms",
  "GET /openapi.json",
  "GET /tastings/link",
  "POST /auth/email-link",
  "POST /auth/password",
  "POST /auth/refresh",
  "POST /auth/verify",
  "POST /billing/apple/notifications",
];

const server = setUpTestServer();

it.each([
  ["no token", {}],
  ["an unknown token", { Authorization: "Bearer unknown" }],
])("answers 401 to %s on every route outside the public list", async (_, headers) => {
  const protectedRoutes = listRoutes(server.app).filter((route) => !PUBLIC_ROUTES.includes(route));
  const rejectingRoutes = [];

  for (const route of protectedRoutes) {
    const { method, path } = expandRoute(route, () => randomUUID());
    const { status, body } = await server.request(method, path, undefined, headers);
    if (status === 401 && body.error.code === "unauthenticated") rejectingRoutes.push(route);
  }

  expect(protectedRoutes).toContain("GET /bottles");
  expect(rejectingRoutes).toEqual(protectedRoutes);
});

it("answers 401 to a HEAD request for a protected route", async () => {
  expect((await server.fetchResponse("/me", { method: "HEAD" })).status).toBe(401);
});

it("describes every HTTP route in the OpenAPI document", async () => {
  const { paths } = (await server.request("GET", "/openapi.json")).body;

  const undocumentedRoutes = listRoutes(server.app).filter((route) => {
    const { method, path } = expandRoute(route, (name) => `{${name}}`);
    return route !== "GET /ws" && !paths[path]?.[method.toLowerCase()];
  });

  expect(undocumentedRoutes).toEqual([]);
});

it("forbids caching of a JSON response", async () => {
  const { headers } = await (await server.signUp()).request("GET", "/me");

  expect(headers.get("Cache-Control")).toBe("no-store");
});

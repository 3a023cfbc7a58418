import { createRoute } from "@hono/zod-openapi";
import { z } from "zod";
import { describeJsonResponses, type App } from "../http/openapi";
import type { Services } from "../services/services";

const healthRoute = createRoute({
  method: "get",
  path: "/health",
  tags: ["Service"],
  summary: "Report whether the server and its database are ready",
  security: [],
  responses: describeJsonResponses(z.object({ status: z.literal("ok") })),
});

const documentRoute = createRoute({
  method: "get",
  path: "/openapi.json",
  tags: ["Service"],
  summary: "Get this document",
  security: [],
  responses: { 200: { description: "An OpenAPI 3.1 document" } },
});

export function mountHealthRoutes(app: App, services: Services): void {
  app.openapi(healthRoute, async (context) => {
    await services.pool.query("select 1");
    return context.json({ status: "ok" as const }, 200);
  });

  app.openAPIRegistry.registerComponent("securitySchemes", "bearer", {
    type: "http",
    scheme: "bearer",
  });
  let documentJson: string | undefined;
  app.openapi(documentRoute, (context) => {
    documentJson ??= JSON.stringify(
      app.getOpenAPI31Document({
        openapi: "3.1.0",
        info: { title: "Corkwell API", version: "1.0.0" },
        servers: [{ url: services.config.PUBLIC_URL }],
        security: [{ bearer: [] }],
      }),
    );
    return context.body(documentJson, 200, { "Content-Type": "application/json" });
  });
}

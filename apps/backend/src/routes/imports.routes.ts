import { idParamsSchema } from "@corkwell/schemas/common";
import {
  importOptionsSchema,
  importResultSchema,
  latestImportSchema,
  MAX_IMPORT_BYTES,
} from "@corkwell/schemas/imports";
import { createRoute } from "@hono/zod-openapi";
import { findLatestImport, undoImport } from "../controllers/imports/import-undo.controller";
import { exportCellar, importCellar } from "../controllers/imports/imports.controller";
import {
  describeJsonResponses,
  ERROR_RESPONSES,
  FILE_UPLOAD_BODY,
  NO_CONTENT_RESPONSES,
  type App,
} from "../http/openapi";
import { createBodyLimit } from "../middleware/body-limit.middleware";
import type { Services } from "../services/services";

const TRANSFERS_PER_USER = { name: "cellar-transfers", maxCount: 120, periodSeconds: 3600 };

const tags = ["Import and export"];

const importRoute = createRoute({
  method: "post",
  path: "/bottles/import",
  tags,
  summary: "Import a CSV, TSV or xlsx file of at most 20 MB and 50,000 rows",
  middleware: createBodyLimit(MAX_IMPORT_BYTES),
  request: { query: importOptionsSchema, body: FILE_UPLOAD_BODY },
  responses: describeJsonResponses(importResultSchema),
});

const exportRoute = createRoute({
  method: "get",
  path: "/bottles/export",
  tags,
  summary: "Export the cellar",
  responses: { 200: { description: "A CSV file" }, ...ERROR_RESPONSES },
});

const latestRoute = createRoute({
  method: "get",
  path: "/imports/latest",
  tags,
  summary: "Get the import that can be undone",
  responses: describeJsonResponses(latestImportSchema),
});

const undoRoute = createRoute({
  method: "post",
  path: "/imports/{id}/undo",
  tags,
  summary: "Undo the latest import",
  request: { params: idParamsSchema },
  responses: NO_CONTENT_RESPONSES,
});

export function mountImportRoutes(app: App, services: Services): void {
  app.openapi(importRoute, async (context) => {
    const actor = context.get("actor");
    await services.rateLimiter.countRequest(TRANSFERS_PER_USER, actor.userId);
    const bytes = new Uint8Array(await context.req.valid("form").file.arrayBuffer());
    return context.json(
      await importCellar(services, actor, bytes, context.req.valid("query")),
      200,
    );
  });

  app.openapi(exportRoute, async (context) => {
    const actor = context.get("actor");
    await services.rateLimiter.countRequest(TRANSFERS_PER_USER, actor.userId);
    return context.body(await exportCellar(services, actor), 200, {
      "Content-Type": "text/csv; charset=utf-8",
      "Content-Disposition": 'attachment; filename="corkwell-cellar.csv"',
    });
  });

  app.openapi(latestRoute, async (context) =>
    context.json({ latestImport: await findLatestImport(services, context.get("actor")) }, 200),
  );

  app.openapi(undoRoute, async (context) => {
    await undoImport(services, context.get("actor"), context.req.valid("param").id);
    return context.body(null, 204);
  });
}

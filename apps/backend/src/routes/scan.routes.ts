import { labelImageSchema } from "@corkwell/schemas/media";
import { cellarMatchSchema, labelScanSchema } from "@corkwell/schemas/scan";
import { createRoute } from "@hono/zod-openapi";
import {
  createCellarIndexCache,
  scanLabel,
  searchCellarByLabel,
} from "../controllers/labels/scan.controller";
import { describeJsonBody, describeJsonResponses, type App } from "../http/openapi";
import type { Services } from "../services/services";

const tags = ["AI"];

const scanRoute = createRoute({
  method: "post",
  path: "/ai/scan",
  tags,
  summary: "Draft a bottle from a label photo; costs one AI turn unless the label is unreadable",
  request: { body: describeJsonBody(labelImageSchema) },
  responses: describeJsonResponses(labelScanSchema),
});

const cameraSearchRoute = createRoute({
  method: "post",
  path: "/ai/camera-search",
  tags,
  summary: "Find the stored bottle that a label photo shows; costs no AI turn",
  request: { body: describeJsonBody(labelImageSchema) },
  responses: describeJsonResponses(cellarMatchSchema),
});

export function mountScanRoutes(app: App, services: Services): void {
  const cellarIndexCache = createCellarIndexCache();

  app.openapi(scanRoute, async (context) => {
    const { labelImageKey } = context.req.valid("json");
    const scan = await scanLabel(
      services,
      context.get("actor"),
      labelImageKey,
      context.req.raw.signal,
    );
    return context.json(scan, 200);
  });

  app.openapi(cameraSearchRoute, async (context) => {
    const { labelImageKey } = context.req.valid("json");
    const match = await searchCellarByLabel(
      services,
      cellarIndexCache,
      context.get("actor"),
      labelImageKey,
      context.req.raw.signal,
    );
    return context.json(match, 200);
  });
}

import {
  labelImageSchema,
  MAX_UPLOAD_BYTES,
  mediaParamsSchema,
  mediaQuerySchema,
} from "@corkwell/schemas/media";
import { createRoute } from "@hono/zod-openapi";
import { createMiddleware } from "hono/factory";
import { etag } from "hono/etag";
import { readMedia, storeMedia } from "../controllers/labels/media.controller";
import {
  describeJsonResponses,
  ERROR_RESPONSES,
  FILE_UPLOAD_BODY,
  type App,
  type AppEnvironment,
} from "../http/openapi";
import { createBodyLimit } from "../middleware/body-limit.middleware";
import type { RateLimit } from "../services/rate-limiter";
import type { Services } from "../services/services";

const tags = ["Media"];

export const UPLOAD_RATE_LIMIT: RateLimit = {
  name: "media-upload",
  maxCount: 300,
  periodSeconds: 3600,
};

const uploadRoute = createRoute({
  method: "post",
  path: "/media",
  tags,
  summary: "Upload a label photo of at most 15 MB and 50 megapixels",
  request: { body: FILE_UPLOAD_BODY },
  responses: describeJsonResponses(labelImageSchema),
});

const downloadRoute = createRoute({
  method: "get",
  path: "/media/{key}",
  tags,
  summary: "Get a label photo or its thumbnail",
  middleware: [etag()],
  request: { params: mediaParamsSchema, query: mediaQuerySchema },
  responses: { 200: { description: "A JPEG image" }, ...ERROR_RESPONSES },
});

export function mountMediaRoutes(app: App, services: Services): void {
  const limitUploadRate = createMiddleware<AppEnvironment>(async (context, next) => {
    await services.rateLimiter.countRequest(UPLOAD_RATE_LIMIT, context.get("actor").userId);
    await next();
  });
  const middleware = [limitUploadRate, createBodyLimit(MAX_UPLOAD_BYTES)];

  app.openapi({ ...uploadRoute, middleware }, async (context) => {
    const upload = Buffer.from(await context.req.valid("form").file.arrayBuffer());
    return context.json(await storeMedia(services, context.get("actor"), upload), 200);
  });

  app.openapi(downloadRoute, async (context) => {
    const { key } = context.req.valid("param");
    const { size } = context.req.valid("query");
    return context.body(await readMedia(services, context.get("actor"), key, size), 200, {
      "Content-Type": "image/jpeg",
      // A key's content never changes, but access to it does, so caches must revalidate.
      "Cache-Control": "private, no-cache",
      ETag: `"${key}-${size}"`,
    });
  });
}

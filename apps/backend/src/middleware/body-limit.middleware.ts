import type { MiddlewareHandler } from "hono";
import { bodyLimit } from "hono/body-limit";
import { ApiError } from "../http/api-error";

const MAX_JSON_BYTES = 256 * 1024;

/** These routes declare their own limit with `createBodyLimit`. */
const UPLOAD_PATHS = new Set(["/media", "/bottles/import"]);

export function createBodyLimit(maxBytes: number): MiddlewareHandler {
  return bodyLimit({
    maxSize: maxBytes,
    onError: () => {
      throw new ApiError(413, "payload_too_large", `Request body exceeds ${maxBytes} bytes`);
    },
  });
}

export function createDefaultBodyLimit(): MiddlewareHandler {
  const limitJsonBody = createBodyLimit(MAX_JSON_BYTES);
  return (context, next) => {
    const { method, path } = context.req;
    // bodyLimit builds a web stream for every request, which a declared length makes unnecessary.
    const isWithinLimit = Number(context.req.header("Content-Length")) <= MAX_JSON_BYTES;
    if (method === "GET" || isWithinLimit || UPLOAD_PATHS.has(path)) return next();
    return limitJsonBody(context, next);
  };
}

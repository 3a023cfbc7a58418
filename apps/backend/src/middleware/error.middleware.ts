import type { ErrorResponse } from "@corkwell/schemas/common";
import type { ErrorHandler } from "hono";
import { HTTPException } from "hono/http-exception";
import { isConnectionError } from "../database/errors";
import { ApiError } from "../http/api-error";
import type { Logger } from "../services/logger";

export function convertToApiError(error: Error): ApiError {
  if (error instanceof ApiError) return error;
  if (error instanceof HTTPException) {
    const code = error.status === 415 ? "unsupported_media_type" : "validation_failed";
    return new ApiError(error.status, code, error.message);
  }
  if (isConnectionError(error))
    return new ApiError(503, "database_unavailable", "The database is unreachable");
  return new ApiError(500, "internal_error", "Unexpected server error");
}

export function createErrorHandler(logger: Logger): ErrorHandler {
  return (error, context) => {
    const { status, code, message, options } = convertToApiError(error);
    if (status >= 500) logger.withError(error).withMetadata({ code }).error("Request failed");
    if (options.retryAfterSeconds) context.header("Retry-After", String(options.retryAfterSeconds));
    const body: ErrorResponse = { error: { code, message, fields: options.fields } };
    return context.json(body, status);
  };
}

import type { ContentfulStatusCode } from "hono/utils/http-status";

interface ApiErrorOptions extends ErrorOptions {
  fields?: Record<string, string>;
  retryAfterSeconds?: number;
}

/** An error that the client receives as `{ error: { code, message, fields } }`. */
export class ApiError extends Error {
  constructor(
    readonly status: ContentfulStatusCode,
    readonly code: string,
    message: string,
    readonly options: ApiErrorOptions = {},
  ) {
    super(message, options);
  }
}

/** Also used for another household's resource, so that its existence is not disclosed. */
export function createNotFoundError(resourceName: string, id: string): ApiError {
  return new ApiError(404, "not_found", `${resourceName} ${id} does not exist`);
}

export function createValidationError(fields: Record<string, string>): ApiError {
  const message = Object.entries(fields)
    .map(([field, reason]) => `${field}: ${reason}`)
    .join("; ");
  return new ApiError(400, "validation_failed", message, { fields });
}

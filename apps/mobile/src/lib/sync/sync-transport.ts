import { ApiError } from "../api/api-error";
import type { Transport } from "../api/transport";

/** These say nothing about the operation itself, so they pause the queue as a 5xx does. */
const RETRYABLE_CLIENT_STATUSES = [401, 408, 429];

/** Both methods reject with an `ApiError`. */
export interface SyncTransport extends Pick<Transport, "request"> {
  /** Resolves to the `labelImageKey` of the uploaded photo. */
  uploadPhoto(photoUri: string): Promise<string>;
}

/** True if the server rejected the operation, so that sending it again unchanged would not help. */
export function isRefusal(error: unknown): error is ApiError {
  if (!(error instanceof ApiError) || error.status === null) return false;
  return (
    error.status >= 400 && error.status < 500 && !RETRYABLE_CLIENT_STATUSES.includes(error.status)
  );
}

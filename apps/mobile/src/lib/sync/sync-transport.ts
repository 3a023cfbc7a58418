import { ApiError } from "../api/api-error";
import type { ApiClient } from "../api/client";
import { uploadLabelPhoto } from "../api/labels";
import type { Transport } from "../api/transport";
import type { PhotosService } from "../device/photos";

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
  // A full media directory can last for days, and must not block the edits behind a photo.
  if (error.code === "storage_unavailable") return true;
  return (
    error.status >= 400 && error.status < 500 && !RETRYABLE_CLIENT_STATUSES.includes(error.status)
  );
}

export function createSyncTransport(api: ApiClient, photos: PhotosService): SyncTransport {
  return {
    request: api.request,
    async uploadPhoto(photoUri) {
      // React Native reports a missing file as a network error, which would pause the queue forever.
      if (!(await photos.hasPhoto(photoUri))) {
        const message = `photoUri ${photoUri} does not exist`;
        throw new ApiError({ kind: "http", status: 410, code: "photo_missing", message });
      }
      return uploadLabelPhoto(api, photos.resolvePhotoUri(photoUri));
    },
  };
}

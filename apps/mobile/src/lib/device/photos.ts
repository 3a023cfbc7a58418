import { randomUUID } from "expo-crypto";
import { File, Paths } from "expo-file-system";
import { pickPhoto, takePhoto } from "./photo-picker";

export interface PhotosService {
  /** Opens the library. Returns the URI of a temporary compressed JPEG, or null if cancelled. */
  pickPhoto(): Promise<string | null>;
  /** Like `pickPhoto`, with the system camera. Requires `camera.requestPermission()`. */
  takePhoto(): Promise<string | null>;
  /** Copies a temporary photo to storage that the system does not clear, and returns its URI. */
  keepPhoto(uri: string): Promise<string>;
  /** Returns the current URI of a kept photo. iOS moves the app's directory on each update. */
  resolvePhotoUri(keptUri: string): string;
  hasPhoto(keptUri: string): Promise<boolean>;
  /** A missing photo is not an error. */
  deletePhoto(keptUri: string): Promise<void>;
}

function getKeptFile(keptUri: string): File {
  return new File(Paths.document, Paths.basename(keptUri));
}

export function createPhotosService(): PhotosService {
  return {
    pickPhoto,
    takePhoto,
    async keepPhoto(uri) {
      const keptFile = new File(Paths.document, `label-${randomUUID()}.jpg`);
      await new File(uri).copy(keptFile);
      return keptFile.uri;
    },
    resolvePhotoUri: (keptUri) => getKeptFile(keptUri).uri,
    hasPhoto: async (keptUri) => getKeptFile(keptUri).exists,
    async deletePhoto(keptUri) {
      const keptFile = getKeptFile(keptUri);
      if (keptFile.exists) keptFile.delete();
    },
  };
}

import { pickPhoto, takePhoto } from "@/lib/device/photo-picker";
import type { PhotosService } from "@/lib/device/photos";

async function convertToDataUrl(uri: string): Promise<string> {
  const blob = await (await fetch(uri)).blob();
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result as string);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

/** A browser has no document directory, so a kept photo is a data URL. */
export function createDevPhotosService(): PhotosService {
  return {
    pickPhoto,
    takePhoto,
    keepPhoto: convertToDataUrl,
    resolvePhotoUri: (keptUri) => keptUri,
    hasPhoto: async () => true,
    deletePhoto: async () => {},
  };
}
